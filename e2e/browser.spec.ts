import { button, expect, field, test, text } from './support/test';

test("a desktop shows a splash, then a phone's column, and its Back button closes one thing at a time", async ({
  phone,
  server,
}) => {
  const page = await phone(await server.signUp(), { path: null, viewport: { width: 1280, height: 800 } });
  await page.route('**/index-*.js', (route) => route.abort(), { times: 1 });
  await page.goto('/app/');
  await expect(page.locator('#root')).toHaveCSS('background-color', 'rgb(6, 8, 15)');
  await expect(page.locator('#root')).toHaveCSS('background-image', /svg/);

  await page.reload();
  expect(await page.getByRole('tablist').boundingBox()).toMatchObject({ x: 360, width: 560 });

  const untilOpen = (count) => page.waitForFunction((depth) => (history.state?.depth ?? 0) >= depth, count);
  const back = (open) => untilOpen(open).then(() => page.goBack());

  await button(page, 'Settings').click();
  await button(page, 'Blocked people').click();
  await expect(page.getByRole('heading', { name: 'Blocked people' })).toBeVisible();
  await back(2);
  await expect(button(page, 'Edit Profile')).toBeVisible();
  await back(1);

  await button(page, 'Add show').click();
  await field(page, 'Artist').fill('Low');
  await button(page, 'Pick the start time').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await back(2);
  await expect(page.getByRole('dialog')).toBeHidden();
  await back(1);
  await button(page, 'Keep Editing').click();
  await expect(field(page, 'Artist')).toHaveValue('Low');
  await expect(page.getByRole('dialog')).toBeHidden();
  await back(1);
  await button(page, 'Discard').click();
  await expect(text(page, /^No shows in Berlin/)).toBeVisible();

  await button(page, 'Settings').click();
  await untilOpen(1);
  await page.reload();
  await expect(page.getByRole('tablist')).toBeVisible();
  await page.evaluate(() => history.back());
  await expect(page).toHaveURL('about:blank');
});
