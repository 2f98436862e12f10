import { ok } from '../server/test/support/client';
import { checkScreen } from './support/checkScreen';
import { button, expect, openTab, test, text } from './support/test';

test('a tag is linked with another tool, opened by link, paused and unlinked', async ({ server, phone }) => {
  const [sam, alex] = [await server.signUp(), await server.signUp()];
  const page = await phone(sam, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openTab(page, 'Connect');
  await button(page, /^Order or Link a Tag/).click();
  await expect(button(page, 'Link a Tag')).toBeVisible();
  await checkScreen(page, 'tag-none');

  await button(page, 'Order a Tag').click();
  await expect(text(page, 'NTAG213, 215 or 216')).toBeVisible();
  await checkScreen(page, 'tag-order');
  await button(page, 'Close').click();

  await button(page, 'Link a Tag').click();
  await button(page, 'Copy Link').click();
  await expect(button(page, 'Copied')).toBeVisible();
  await checkScreen(page, 'tag-write-elsewhere');
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect((await ok(sam.get('/me/tag'))).tag).toBeNull();
  await button(page, 'Activate Tag').click();
  await expect(text(page, /^Activated/)).toBeVisible();
  await expect(button(page, 'Activate Tag')).toBeHidden();
  expect((await ok(sam.get('/me/tag'))).tag.url).toBe(link);
  await expect(text(page, link)).toBeVisible();
  await checkScreen(page, 'tag-active');

  const other = await phone(alex, { path: `/app/?link=${encodeURIComponent(link)}` });
  await expect(other.getByRole('dialog').getByText(sam.displayName).first()).toBeVisible();
  expect(new URL(other.url()).search).toBe('');
  expect((await ok(alex.get('/connections'))).items).toEqual([]);

  await page.getByRole('switch', { name: 'Pause tag' }).click();
  await expect(page.getByRole('heading', { name: 'Your tag is paused' })).toBeVisible();
  await button(page, 'Unlink tag').click();
  await checkScreen(page, 'tag-unlink');
  await button(page, 'Unlink').click();
  await expect(button(page, 'Link a Tag')).toBeVisible();
  expect((await ok(sam.get('/me/tag'))).tag).toBeNull();
});
