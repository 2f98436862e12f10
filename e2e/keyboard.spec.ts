import { addVenue, ok } from '../server/test/support/client';
import { itemsOf } from '../server/test/support/connecting';
import { choose, tabTo, typeInto } from './support/keyboard';
import { watchMotion } from './support/motion';
import { button, expect, field, test, text } from './support/test';

const DAY = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);

test('connecting, adding a show and planning a meetup take only a keyboard, and with reduced motion nothing moves', async ({
  server,
  phone,
}) => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  await addVenue(ana, { name: 'Astra', lat: 52.5075, lng: 13.4515 });
  const page = await phone(ana, { path: null });
  const motion = await watchMotion(page);
  await page.goto('/app/');
  const tab = (name: string) => page.getByRole('tab', { name });
  const sheet = page.getByRole('dialog');
  const expectTitle = (name: string | RegExp) =>
    expect(page.locator('h1:focus'), 'the title has the focus').toHaveText(name);

  await expectTitle('Shows');
  await choose(tab('Connect'));
  await expectTitle('Connect');
  await choose(button(page, 'Paste a Link'));
  await expect(field(page, 'Their link')).toBeFocused();
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let stop = 0; stop < 4; stop++) {
      await page.keyboard.press(key);
      await expect(sheet.locator(':focus')).toHaveCount(1);
    }
  }
  await page.keyboard.press('Escape');
  await expect(sheet).toHaveCount(0);
  await expect(button(page, 'Paste a Link')).toBeFocused();

  await page.keyboard.press('Enter');
  await typeInto(field(page, 'Their link'), (await ok(ben.get('/connect/code'))).url);
  await page.keyboard.press('Enter');
  await expectTitle('Save this connection');
  await typeInto(field(page, 'Private note'), 'Front left');
  await choose(button(page, 'Save'));
  await expect(sheet).toHaveCount(0);
  await expectTitle(/Ben|Connection/);
  expect(await itemsOf(ben, '/connections')).toHaveLength(1);
  await choose(button(page, 'Back'));
  await expect(button(page, 'Paste a Link')).toBeFocused();

  await choose(tab('Shows'));
  await expectTitle('Shows');
  await choose(button(page, 'Add show'));
  await expectTitle(/^Add/);
  await typeInto(field(page, 'Artist'), 'Big Thief');
  await typeInto(field(page, 'Venue'), 'astra');
  await choose(button(page, /^Astra/));
  await choose(button(page, /^Start date/));
  await expectTitle('Start date');
  // The calendar never ends, and must still let Tab through.
  await tabTo(button(page, /^Jump to/).last());
  await typeInto(field(page, /^Type a date/), DAY);
  await expect(button(page, /^Start date/)).toBeFocused();
  await typeInto(field(page, 'Start time'), '21:00');
  await choose(button(page, 'Add Show'));

  await choose(page.getByRole('radio', { name: 'Going', exact: true }), 'Space');
  await choose(button(page, 'Only My Connections'));
  await expect(page.getByRole('radio', { name: 'Going', exact: true })).toBeFocused();
  await expect(text(page, '1 going')).toBeVisible();

  await choose(button(page, 'Plan Meetup'));
  await typeInto(field(page, 'Title'), 'Before the show');
  await choose(button(page, 'Move the Pin'));
  await tabTo(sheet.getByRole('group', { name: 'Map' }));
  await page.keyboard.press('ArrowUp');
  await expect(text(page, /^1\d\d m north of Astra/)).toBeVisible();
  await choose(button(page, 'Move 10 metres south'));
  await choose(button(page, 'Use This Spot'));
  await expect(button(page, 'Move the Pin')).toBeFocused();
  await choose(page.getByRole('checkbox', { name: /^Ben/ }), 'Space');
  await choose(button(page, 'Create Meetup'));
  await expectTitle('Meetup');
  const [meetup] = await itemsOf(ben, '/meetups');
  expect(meetup.title).toBe('Before the show');
  expect(meetup.lat).toBeGreaterThan(52.508);
  await choose(button(page, 'Back'));
  await expect(button(page, 'Plan Meetup')).toBeFocused();

  // Skeletons stay up while their list is held back.
  await page.route(/\/pulse/, () => {});
  await choose(button(page, 'Back'));
  await choose(tab('Pulse'));
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await choose(tab('Connect'));
  expect(motion()).toEqual([]);

  // The watcher is not blind: with motion allowed, it sees a sheet slide.
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await expect(async () => {
    await choose(button(page, 'Paste a Link'));
    await sheet.waitFor();
    await page.keyboard.press('Escape');
    await expect(sheet).toHaveCount(0);
    expect(motion()).toContain('script: Paste a link');
  }).toPass();
});
