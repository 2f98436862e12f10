import { deriveToken, MINUTE, profileLink } from '@music-social/core';
import sharp from 'sharp';
import { writeBarcode } from 'zxing-wasm/full';
import { connect, ok } from '../server/test/support/client';
import { itemsOf, showIn } from '../server/test/support/connecting';
import { checkScreen } from './support/checkScreen';
import { aimCamera, codeOn, decode, pasteLink, photographCode, scan } from './support/scan';
import { button, expect, field, openTab, test, text } from './support/test';

test('acceptance 5: a scan at a show connects both people, and the note stays private', async ({
  server,
  phone,
}) => {
  const ana = await server.signUp('Ana Reyes', { favouriteArtists: ['Björk', 'Bicep', 'Low'] });
  const ben = await server.signUp('Ben Okafor', { favouriteArtists: ['Björk', 'Bicep'] });
  const show = await showIn(-1, ana, { artist: 'Floating Points' });
  await showIn(-2, ana, { artist: 'Overmono' });
  await ok(ana.put(`/shows/${show.id}/attendance`, { status: 'going' }));
  const [a, b] = await Promise.all([phone(ana), phone(ben)]);
  const bensScreen = await photographCode(b);
  await checkScreen(b, 'connect');

  const { image } = await writeBarcode('https://elsewhere.example/u/ben', { format: 'QRCode', scale: 8 });
  await aimCamera(a, Buffer.from(await image!.arrayBuffer()));
  await openTab(a, 'Connect');
  await button(a, 'Scan').click();
  await expect(text(a, "That isn't a Music Social code")).toBeVisible();
  await checkScreen(a, 'scan');
  await aimCamera(a, bensScreen);

  await expect(a.getByRole('dialog').getByText('Ben Okafor')).toBeVisible();
  await button(a, /^Change show: Floating Points/).click();
  await expect(a.getByRole('radio', { name: /^Overmono/ })).toBeVisible();
  await checkScreen(a, 'confirm-choosing');
  await a.getByRole('radio', { name: 'No show' }).click();
  await button(a, 'Change show: No show').click();
  await a.getByRole('radio', { name: /^Floating Points/ }).click();
  await field(a, 'Private note').fill('Lent me earplugs');
  await checkScreen(a, 'confirm');
  await a.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(text(a, 'Leave and lose your note?')).toBeVisible();
  expect(await itemsOf(ben, '/connections')).toEqual([]);
  await button(a, 'Save').click();

  await expect(text(b, 'Ana Reyes connected with you')).toBeVisible();
  await expect(text(b, /^You share (Björk and Bicep|Bicep and Björk)$/)).toBeVisible();
  await expect(text(b, 'At Floating Points')).toBeVisible();
  await checkScreen(b, 'notice');
  await expect.poll(async () => (await decode(await b.screenshot()))?.text).toContain(ben.handle);
  await b.reload();
  await expect(button(b, '1 new connection')).toBeVisible();
  await checkScreen(b, 'notice-strip');
  await button(b, '1 new connection').click();
  await button(b, 'View Ana Reyes').click();
  await expect.poll(() => itemsOf(ben, '/notices')).toEqual([]);

  const [{ id }] = await itemsOf(ana, '/connections');
  expect(await ok(ana.get(`/connections/${id}`))).toMatchObject({
    shows: [{ id: show.id }],
    note: 'Lent me earplugs',
  });
  expect(await ok(ben.get(`/connections/${id}`))).toMatchObject({ shows: [{ id: show.id }], note: null });
  for (const page of [a, b]) {
    await expect(button(page, 'Correct the show: Floating Points')).toBeVisible();
    await expect(text(page, 'Lent me earplugs')).toHaveCount(page === a ? 1 : 0);
  }

  // A detail screen covers the notices, so it has to tell of a new one itself.
  await Promise.all([
    expect(text(b, 'Cal connected with you.').first()).toBeVisible(),
    server.signUp('Cal').then((cal) => connect(cal, ben)),
  ]);
});

test('acceptance 6: your own code connects nobody, and it reads from a poor picture', async ({
  server,
  phone,
}) => {
  const ana = await server.signUp('Ana', { handle: 'a_twenty_char_handle' });
  const page = await phone(ana);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const picture = await photographCode(page);
    const half = () => sharp(picture).resize({ width: 195 });
    const spoiled = [
      half(),
      sharp(picture).blur(1.5),
      sharp(picture).linear(0.3, 0),
      half().blur(0.6).linear(0.4, 0),
    ];
    for (const version of [picture, ...(await Promise.all(spoiled.map((image) => image.png().toBuffer())))])
      expect((await decode(version))?.text).toMatch(`${profileLink(server.url, ana.handle)}?t=`);

    const { position, version } = await decode(picture);
    const module = (position.topRight.x - position.topLeft.x) / (17 + 4 * Number(version));
    expect((position.topLeft.x - (await codeOn(page).boundingBox())!.x) / module).toBeGreaterThanOrEqual(4);
  }

  await scan(page, page);
  await expect(text(page, "That's your own code.")).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();
  await checkScreen(page, 'own-code');
  expect(await itemsOf(ana, '/connections')).toEqual([]);
});

test('acceptance 9: a scan with no signal is queued, and connects when the network returns', async ({
  server,
  phone,
}) => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const [a, b] = await Promise.all([phone(ana), phone(ben)]);
  await Promise.all([photographCode(a), photographCode(b)]);
  await a.evaluate(() => navigator.serviceWorker.ready);
  await Promise.all([a, b].map((page) => page.context().setOffline(true)));

  await scan(a, b);
  await expect(a.getByRole('dialog').getByText(`@${ben.handle}`)).toBeVisible();
  await field(a, 'Private note').fill('By the bar');
  await button(a, 'Save').click();
  await expect(text(a, /^(9|10):\d\d left$/)).toBeVisible();
  await expect(text(a, 'Have them scan you too')).toBeVisible();
  await checkScreen(a, 'scan-queue');
  await a.reload();
  await openTab(a, 'Connect');
  await expect(codeOn(a)).toBeVisible();
  await expect(text(a, `Connect with @${ben.handle}`)).toBeVisible();
  expect(await itemsOf(ana, '/connections')).toEqual([]);

  server.clock.advance(8 * MINUTE);
  await Promise.all([a, b].map((page) => page.context().setOffline(false)));
  await expect(text(b, 'Ana connected with you')).toBeVisible();
  await expect(text(a, 'Have them scan you too')).toBeHidden();
  const [{ id }] = await itemsOf(ana, '/connections');
  expect(await ok(ana.get(`/connections/${id}`))).toMatchObject({ note: 'By the bar', meetings: [{}] });
});

test('late scans keep their notes, and connect two people who scanned each other', async ({
  server,
  phone,
}) => {
  const [ana, ben, cal] = [
    await server.signUp('Ana'),
    await server.signUp('Ben', { bio: 'Front left' }),
    await server.signUp('Cal'),
  ];
  const [anas, bens, cals] = await Promise.all(
    [ana, ben, cal].map((member) => ok(member.get('/connect/code'))),
  );
  const page = await phone(ana);
  await photographCode(page);
  await page.context().setOffline(true);
  await pasteLink(page, 'https://elsewhere.example');
  await expect(text(page, "That isn't a Music Social link")).toBeVisible();
  await checkScreen(page, 'paste');
  await field(page, 'Their link').fill(`Here you go: ${bens.url} see you!`);
  await button(page, 'Continue').click();
  await field(page, 'Private note').fill('Has the setlist');
  await button(page, 'Save').click();
  await expect(text(page, 'Have them scan you too')).toBeVisible();

  server.clock.advance(30 * MINUTE);
  const calsNext = deriveToken(await ok(cal.get('/connect/key')), Date.now() + 5 * MINUTE);
  await ana.post('/connections', { token: cals.token, note: 'Tall' });
  await ana.post('/connections', { token: calsNext, note: 'Drummer' });
  // The toast about it stays in the header, clear of the code.
  const [toast] = await Promise.all([
    page
      .getByRole('status')
      .getByText("Ben's code has expired")
      .evaluate((words) => words.getBoundingClientRect().bottom),
    page.context().setOffline(false),
  ]);
  expect(toast).toBeLessThan(72);
  await expect(text(page, 'Has the setlist')).toBeVisible();
  await expect(button(page, 'Connect with Ben')).toBeHidden();
  await expect(text(page, /^“Tall\s+Drummer”$/)).toBeVisible();
  await button(page, 'Dismiss Cal').click();
  await expect.poll(() => itemsOf(ana, '/missed-scans')).toHaveLength(1);

  await pasteLink(page, bens.url);
  await expect(text(page, 'Ask them for a fresh code to connect.')).toBeVisible();
  await expect(text(page, 'Front left')).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();
  await checkScreen(page, 'expired-link');
  // Pulling a sheet down closes it.
  const heading = page.getByRole('heading', { name: 'This code has expired' });
  await heading.hover();
  const { x, y } = (await heading.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 120, { steps: 8 });
  await page.mouse.up();
  await expect(heading).toBeHidden();

  // The phone's clock is now half an hour behind the server's, and its code must still work.
  const token = new URL((await decode(await photographCode(page))).text).searchParams.get('t');
  await ok(cal.post('/connections', { token }));
  await button(page, 'Got it').click();

  await ben.post('/connections', { token: anas.token });
  await expect(button(page, 'Connect with Ben')).toBeVisible();
  await checkScreen(page, 'missed-scan');
  await openTab(page, 'People');
  await button(page, '1 scan to finish').click();
  await button(page, 'Finish the scan of Ben').click();
  await expect.poll(() => itemsOf(ben, '/connections')).toHaveLength(1);
  const [{ id }] = await itemsOf(ben, '/connections');
  expect((await ok(ana.get(`/connections/${id}`))).note).toBe('Has the setlist');
});

test('acceptance 11: after a block, their scan fails with a generic message and the chat is unavailable', async ({
  server,
  phone,
}) => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const { id } = await connect(ben, ana);
  const [a, b] = await Promise.all([phone(ana), phone(ben)]);
  await openTab(b, 'People');
  await button(b, /^Ana/).click();
  await button(b, 'Message').click();
  await openTab(a, 'Connect');
  await button(a, 'Block Ben').click();
  await button(a, 'Block').click();
  await expect(text(a, 'Ben connected with you')).toBeHidden();
  await expect.poll(() => itemsOf(ana, '/blocks')).toHaveLength(1);
  await expect(text(b, 'This chat is unavailable.')).toBeVisible();
  expect((await ben.post(`/connections/${id}/messages`, { body: 'Hello?' })).status).toBe(404);

  await b.goto('/app/');
  await scan(b, a);
  await field(b, 'Private note').fill('Still here');
  await button(b, 'Save').click();
  await expect(b.getByRole('dialog').getByRole('alert')).toHaveText("Couldn't connect.");
  await expect(field(b, 'Private note')).toHaveValue('Still here');
  await expect(text(b, /block/i)).toBeHidden();
  expect(await itemsOf(ben, '/connections')).toEqual([]);
});
