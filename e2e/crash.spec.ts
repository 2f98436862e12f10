import { checkScreen } from './support/checkScreen';
import { button, expect, test, text } from './support/test';

test('a screen that crashes says so, and the rest of the app still works', async ({ phone, server }) => {
  const page = await phone(await server.signUp(), { serviceWorkers: 'block' });
  await page.route(/\/blocks/, (route) => route.fulfill({ json: { items: [null], next: null } }));
  await button(page, 'Settings').click();
  await button(page, /^Blocked people/).click();
  await expect(text(page, 'Something broke')).toBeVisible();
  await checkScreen(page, 'crash');

  await button(page, 'Back').click();
  await expect(button(page, 'Edit Profile')).toBeVisible();
});
