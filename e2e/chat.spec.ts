import { removeContent } from '../server/src/features/moderation/review';
import { connect, ok } from '../server/test/support/client';
import { checkScreen } from './support/checkScreen';
import { button, expect, field, openTab, test, text } from './support/test';

test('a chat is live, survives lost signal with no gap or double, and outlasts a deleted account', async ({
  phone,
  server,
}) => {
  const [ana, ben] = await Promise.all([server.signUp('Ana'), server.signUp('Ben')]);
  const { id } = await connect(ana, ben);
  const path = `/connections/${id}/messages`;
  const benSays = (body) => ok(ben.post(path, { body }));
  for (let count = 1; count <= 55; count++) await benSays(`Song ${count}`);
  const page = await phone(ana);
  const bubble = (words) => page.getByTestId('message').filter({ hasText: words });
  const unread = async () => (await ok(ana.get('/chats'))).items[0].unreadCount;
  const setTab = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  async function say(words) {
    await field(page, 'Message').fill(words);
    await button(page, 'Send').click();
  }
  async function openChat() {
    await openTab(page, 'People');
    await button(page, /^Ben/).click();
    await button(page, /^Message/).click();
  }

  await expect(page.getByRole('tab', { name: 'People, 55 unread messages' })).toBeVisible();
  await openChat();
  await expect(bubble('Song 55')).toBeInViewport();
  await expect.poll(unread).toBe(0);
  await expect(async () => {
    await page.getByTestId('message').last().scrollIntoViewIfNeeded();
    await expect(page.getByText('Song 1', { exact: true })).toBeAttached({ timeout: 300 });
  }).toPass();

  await say('x'.repeat(2001));
  await expect(page.getByRole('alert').filter({ hasText: /2,?000/ })).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('x'.repeat(2001));
  await say('مرحبا 👩🏽‍🎤');
  await expect(bubble('مرحبا 👩🏽‍🎤')).toContainText('Sent');
  await expect(bubble('مرحبا')).toBeInViewport();
  await expect(page.getByText('مرحبا')).toHaveCSS('text-align', 'start');

  await setTab('hidden');
  await benSays('Front left?');
  await expect(bubble('Front left?')).toBeInViewport();
  expect(await unread()).toBe(1);
  await setTab('visible');
  await expect.poll(unread).toBe(0);

  await page.context().setOffline(true);
  await say('Never mind');
  await button(page, 'Delete message').click();
  await say('By the bar');
  await expect(button(page, 'Retry message')).toBeVisible();
  await checkScreen(page, 'chat');
  const composerHeight = () => field(page, 'Message').evaluate((input) => input.clientHeight);
  expect(await composerHeight()).toBeLessThan(52);
  await field(page, 'Message').fill('One\nTwo\nThree');
  expect(await composerHeight()).toBeGreaterThan(70);
  await field(page, 'Message').clear();
  // Going offline does not cut a stream that is already open.
  server.app.server.closeAllConnections();
  await expect(() => benSays('Missed this one')).toPass();
  await ok(ben.put(`/connections/${id}/read`, { seq: 56 }));
  const [rude] = (await ok(ana.get(`${path}?after=54`))).items.slice(-1);
  const report = await ok(ana.post('/reports', { subject: 'message', subjectId: rude.id, reason: 'spam' }));
  await removeContent(server.services, report.id);
  await expect(bubble('Song 55')).toHaveCount(1);
  await expect(bubble('Missed this one')).toHaveCount(0);
  await server.misbehave({ route: 'POST /connections/:id/messages', token: ana.token, drop: 'reply' });
  const caughtUp = page.waitForRequest(/messages\?after=/);
  await page.context().setOffline(false);
  await caughtUp;
  await expect(bubble('By the bar')).toContainText('Sent');
  await expect(bubble('Missed this one')).toHaveCount(1);
  await expect(bubble('مرحبا')).toContainText('Read');
  await expect(bubble('Song 55')).toHaveCount(0);
  await expect(bubble('Song 54')).toHaveCount(1);
  const { items } = await ok(ben.get(`${path}?after=57`));
  expect(items.map(({ body }) => body)).toEqual(['By the bar', 'Missed this one']);

  await button(page, /^Ben: Front left/).click();
  await button(page, 'Report Message').click();
  await page.getByRole('radio', { name: 'Something else' }).click();
  await button(page, 'Send Report').click();
  await expect(text(page, 'Report sent.')).toBeVisible();

  await expect.poll(() => page.evaluate(() => localStorage['saved.cache'])).toContain('By the bar');
  await page.route(/\/(chats|connections|stream)/, (route) => route.abort());
  await page.reload();
  await openChat();
  await expect(bubble('Missed this one')).toBeVisible();
  await page.unrouteAll();
  await page.reload();

  await openTab(page, 'People');
  await ok(ben.delete('/me'));
  await button(page, /^Deleted user/).click();
  await expect(button(page, /^Deleted user: Missed this one/)).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage['saved.cache'])).not.toContain(ben.id);
  await expect(field(page, 'Message')).toBeHidden();
  await checkScreen(page, 'chat-closed');
  await button(page, 'Delete chat').click();
  await checkScreen(page, 'chat-delete');
  await button(page, 'Delete Chat').click();
  await expect(page.getByRole('tab', { name: 'People' })).toBeVisible();
  await expect(button(page, /^Deleted user/)).toBeHidden();
});

test('an open chat becomes unavailable when the other person blocks you', async ({ phone, server }) => {
  const [ana, ben] = await Promise.all([server.signUp('Ana'), server.signUp('Ben')]);
  const { id } = await connect(ana, ben);
  await ok(ben.post(`/connections/${id}/messages`, { body: 'Good set.' }));
  const page = await phone(ana);
  await openTab(page, 'People');
  await button(page, /^Ben.*1 unread/).click();
  await button(page, /^Message/).click();
  await expect(text(page, 'Good set.')).toBeVisible();
  await ok(ben.put(`/blocks/${ana.id}`));
  await expect(text(page, 'This chat is unavailable.')).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage['saved.cache'])).not.toContain('Good set.');
});
