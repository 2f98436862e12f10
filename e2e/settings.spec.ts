import fs from 'node:fs';
import { connect, ok } from '../server/test/support/client';
import { checkScreen } from './support/checkScreen';
import { button, expect, field, openTab, test, text } from './support/test';

test('Settings edits the profile, keeps choices, blocks and unblocks, exports, and deletes the account', async ({
  phone,
  server,
}) => {
  const [ana, ben, cy] = await Promise.all([
    server.signUp('Ana', { bio: 'Front left.', favouriteArtists: ['Björk', 'Little Simz'] }),
    server.signUp('Ben'),
    server.signUp('Cy'),
  ]);
  for (const former of [ben, cy]) await ok(ana.delete(`/connections/${(await connect(ana, former)).id}`));
  const page = await phone(ana);
  await button(page, 'Settings').click();
  await checkScreen(page, 'settings');

  await button(page, 'Edit Profile').click();
  await field(page, 'Name').fill('Ana Lúcia');
  await checkScreen(page, 'edit-profile');
  await button(page, 'Save').click();
  await expect(page.getByTestId('profile-card')).toContainText(/Ana Lúcia.*Front left/);
  const fromTablet = {
    handle: ana.handle,
    displayName: 'Ana Lúcia',
    bio: 'At the back.',
    cityId: ana.city.id,
  };
  await ok(ana.put('/me', fromTablet));
  await button(page, /^Home city, Berlin/).click();
  await field(page, 'Search cities').fill('london');
  await button(page, /^London, England/).click();
  await page.getByRole('switch', { name: /^List me at shows/ }).click();
  await page.getByRole('switch', { name: 'Messages' }).click();
  await expect
    .poll(() => ok(ana.get('/me')))
    .toMatchObject({
      displayName: 'Ana Lúcia',
      bio: 'At the back.',
      city: { name: 'London' },
      settings: { listedAtShows: true, notifyMessages: false },
    });
  await server.misbehave({ route: 'PATCH /me/settings', status: 500 });
  await page.getByRole('switch', { name: 'Reminders' }).click();
  await expect(text(page, 'Something went wrong on our side.')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Reminders' })).toBeChecked();

  await button(page, 'Recently ended connections').click();
  await expect(button(page, 'Report Cy')).toBeVisible();
  await connect(ana, cy);
  await expect(button(page, 'Report Cy')).toBeHidden();
  await checkScreen(page, 'ended');
  await button(page, 'Block Ben').click();
  await checkScreen(page, 'block');
  await button(page, 'Block').click();
  await button(page, 'Back').click();
  await button(page, 'Blocked people').click();
  await expect(button(page, 'Unblock Ben')).toBeVisible();
  await checkScreen(page, 'blocked');
  await button(page, 'Report Ben').click();
  await page.getByRole('radio', { name: 'Something else' }).click();
  await button(page, 'Send Report').click();
  await expect(text(page, 'Report sent.')).toBeVisible();
  await button(page, 'Unblock Ben').click();
  await expect(text(page, "You haven't blocked anyone.")).toBeVisible();
  await button(page, 'Back').click();

  const download = page.waitForEvent('download');
  await button(page, /^Export your data/).click();
  expect(JSON.parse(fs.readFileSync(await (await download).path(), 'utf8'))).toMatchObject({
    profile: { handle: ana.handle },
    reports: [{ subject: 'member', subjectId: ben.id }],
  });
  await checkScreen(page, 'settings-end');

  await button(page, 'Delete account').click();
  await checkScreen(page, 'delete-account-first');
  await button(page, 'Continue').click();
  await button(page, 'Delete Forever').click();
  await expect(page.getByRole('alert').filter({ hasText: ana.handle })).toBeVisible();
  await checkScreen(page, 'delete-account');
  await field(page, 'Your handle').fill(ana.handle);
  await button(page, 'Delete Forever').click();
  await expect(field(page, 'Email')).toBeVisible();
  expect((await server.get(`/users/${ana.handle}`)).status).toBe(404);

  await page.goto('/delete-account');
  await checkScreen(page, 'delete-account-page');
});

test('signing out warns about what is unsent, clears the account, and keeps the appearance', async ({
  phone,
  server,
}) => {
  const ana = await server.signUp('Ana');
  const page = await phone(ana);
  await openTab(page, 'Pulse');
  await page.context().setOffline(true);
  await field(page, 'Your post').fill('Written in the queue.');
  await button(page, 'Post').click();
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await button(page, /^Sign out/).click();
  await expect(text(page, 'You have 1 unsent item.')).toBeVisible();
  await checkScreen(page, 'sign-out');
  await button(page, 'Sign Out').click();
  await expect(text(page, 'Keep the people you meet.')).toHaveCSS('color', 'rgb(14, 18, 25)');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`Written in the queue|${ana.handle}|${ana.token}`));
});
