import { button, expect, field, test, text } from './support/test';

test("a desktop shows a splash, then a phone's column, and its Back button closes a screen", async ({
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

  await button(page, 'Settings').click();
  await button(page, 'Blocked people').click();
  await expect(page.getByRole('heading', { name: 'Blocked people' })).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Edit Profile')).toBeVisible();
  await page.goBack();

  await button(page, 'Add show').click();
  await field(page, 'Artist').fill('Low');
  await page.goBack();
  await button(page, 'Keep Editing').click();
  await expect(field(page, 'Artist')).toHaveValue('Low');
  await page.goBack();
  await button(page, 'Discard').click();
  await expect(text(page, /^No shows in Berlin/)).toBeVisible();
  expect(page.url()).toBe(`${server.url}/app/`);
});
