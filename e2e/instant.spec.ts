/** What "instant" means in counts: of round trips, of mounted and redrawn rows, and of bytes. */
import fs from 'node:fs';
import { connect, ok } from '../server/test/support/client';
import { CROWD, gatherCrowd, serveShowsAtOnce, untilSaved } from './support/crowd';
import { codeOn, scan } from './support/scan';
import { button, expect, field, openTab, test, text } from './support/test';

const isApiCall = (url) => url.protocol === 'http:' && !/^\/(app|photos)\//.test(url.pathname);
const nameOf = (request) => `${request.method()} ${new URL(request.url()).pathname}`;

/** From now on no request is ever answered, except `allowed`. Returns the list of those that were. */
async function stall(page, allowed?) {
  const answered = [];
  await page.context().route(isApiCall, (route) => {
    if (nameOf(route.request()) !== allowed) return;
    answered.push(allowed);
    return route.continue();
  });
  return answered;
}

/** React gives an element new props whenever it renders it again. */
async function countRedrawn(rows, change) {
  await expect(rows.nth(5)).toBeAttached();
  await rows.evaluateAll((elements) => {
    window.propsOf = (element) => element[Object.keys(element).find((key) => key.startsWith('__reactProps'))];
    window.before = new Set(elements.map(window.propsOf));
  });
  await change();
  return rows.evaluateAll(
    (elements) => elements.filter((row) => !window.before.has(window.propsOf(row))).length,
  );
}

test('with 2,000 connections, shows and messages, the app waits for nothing and draws only what is in view', async ({
  phone,
  server,
}) => {
  const [hub, kim] = [await gatherCrowd(server), await server.signUp('Kim Sato')];
  const { id } = await connect(hub, kim);
  const say = (body) => ok(kim.post(`/connections/${id}/messages`, { id: crypto.randomUUID(), body }));
  const first = await say('First');
  const page = await phone(hub, { path: null });
  const people = button(page, /^(Freya Fan|Kim Sato)/);
  const messages = page.getByTestId('message');

  await test.step('Shows and People mount a screenful, and a message redraws one row', async () => {
    await serveShowsAtOnce(page.context(), hub, CROWD);
    await page.goto('/app/');
    await openTab(page, 'Shows');
    await expect(text(page, 'Velvet Static').first()).toBeVisible();
    expect(await button(page, /^The Band/).count()).toBeLessThan(25);
    await openTab(page, 'Pulse');
    await openTab(page, 'People');
    await expect(text(page, '2,001 connections')).toBeVisible();
    await untilSaved(page, ['pulse(', 'First', `Freya Fan ${CROWD}`, 'The Band 500']);
    expect(await people.count()).toBeLessThan(30);
    const redrawn = await countRedrawn(button(page, /^(Freya Fan [1-5],|Kim Sato)/), async () => {
      await say('Second');
      await expect(button(page, /^Kim Sato, 2 unread/)).toBeVisible();
    });
    expect(redrawn).toBe(1);
  });

  await test.step("the saved copy fits Android's limits, with room for the outbox", async () => {
    const sizes = await page.evaluate(() => Object.values(localStorage).map((row) => new Blob([row]).size));
    expect(Math.max(...sizes)).toBeGreaterThan(1_000_000);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(2_000_000);
  });

  await test.step('catching up brings only what changed, and drops someone who left meanwhile', async () => {
    await page.context().setOffline(true);
    await server.db.deleteFrom('accounts').where('email', '=', 'fan2@example.com').execute();
    const later = Array.from({ length: CROWD }, (_, index) => ({
      id: crypto.randomUUID(),
      connection_id: id,
      seq: index + 3,
      sender_id: kim.id,
      body: `Message ${index + 1}`,
      sent_at: new Date(first.sentAt),
      read_at: new Date(first.sentAt),
    }));
    await server.db.insertInto('messages').values(later).execute();
    await server.db
      .updateTable('chats')
      .set({ last_seq: CROWD + 2 })
      .execute();
    const caughtUp = page.waitForResponse(/catch-up\?list=(%2F|\/)connections/);
    await page.context().setOffline(false);
    const { runs } = await (await caughtUp).json();
    expect(runs.filter(Array.isArray).length).toBeLessThanOrEqual(3);
    await expect(text(page, '2,000 connections')).toBeVisible();
    await expect(button(page, /^Freya Fan 2,/)).toBeHidden();
  });

  await test.step('a chat mounts a few screenfuls, and a message redraws one row', async () => {
    await button(page, /^Kim Sato/).click();
    await button(page, /^Message/).click();
    await expect(text(page, `Message ${CROWD}`)).toBeVisible();
    const redrawn = await countRedrawn(messages.filter({ hasText: /Message 199[4-9]|Newest/ }), async () => {
      await say('Newest');
      await expect(text(page, 'Newest')).toBeVisible();
    });
    expect(redrawn).toBe(1);
    expect(await messages.count()).toBeLessThan(70);
  });

  const owner = await phone(await server.signUp('Omar Owner'), { path: null });
  await Promise.all([owner.waitForResponse('**/stream'), owner.goto('/app/')]);
  await openTab(owner, 'Connect');
  await expect(codeOn(owner)).toBeVisible();

  await test.step('every tab, your code and the Confirm sheet show with no reply from the server', async () => {
    const answered = await stall(page, 'POST /connections');
    await page.reload();
    const rows = {
      Shows: /^The Band 1,/,
      Pulse: /^Report Freya/,
      People: /^Kim Sato/,
      Journal: /^Delete entry/,
    };
    for (const [tab, row] of Object.entries(rows)) {
      await openTab(page, tab);
      await expect(button(page, row).first()).toBeVisible();
    }
    await openTab(page, 'Connect');
    await expect(codeOn(page)).toBeVisible();
    await scan(page, owner);
    await expect(button(page, 'Save')).toBeEnabled();

    // The owner's open stream is now all that reaches them.
    await stall(owner);
    await button(page, 'Save').click();
    await expect(text(owner, 'Hana Hub connected with you').first()).toBeVisible();
    expect(answered).toEqual(['POST /connections']);
  });
});

test("the visitor's form is usable after one request", async ({ phone, server }) => {
  const { url } = await ok((await server.signUp('Bea')).get('/connect/code'));
  const page = await phone(undefined, { path: null });
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await page.goto(url);
  await field(page, 'Your name').fill('Vic');
  await expect(button(page, 'Save this connection')).toBeEnabled();
  expect(requests).toEqual([url]);
});

test('the first visit stays within its bytes, and leaves maps and calendars for later', async ({ phone }) => {
  const page = await phone(undefined, { path: null, serviceWorkers: 'block' });
  const files = [];
  page.on('request', (request) => files.push(new URL(request.url()).pathname));
  await page.goto('/app/');
  await expect(field(page, 'Email')).toBeVisible();
  const sentSize = (file) =>
    fs.statSync(new URL(`../mobile/dist/web${file.slice(4)}.br`, import.meta.url)).size;
  const bytesOf = (pattern) =>
    files.filter((file) => pattern.test(file)).reduce((sum, file) => sum + sentSize(file), 0);
  expect(files.filter((file) => /Map|Calendars|countries/.test(file))).toEqual([]);
  expect(bytesOf(/\.js$/)).toBeLessThan(800_000);
  expect(bytesOf(/\.ttf$/)).toBeLessThan(400_000);
});
