import type { Page } from '@playwright/test';
import { addShow, addVenue, CITIES, connect, ok } from '../server/test/support/client';
import { checkScreen } from './support/checkScreen';
import { button, expect, field, openTab, test, text } from './support/test';

// A Friday: 18:00 in Berlin, noon in New York, and already Saturday in Tokyo.
const NOW = '2027-03-05T17:00:00Z';

test.beforeEach(({ server }) => server.clock.set(NOW));

async function openApp(phone, member, options = {}): Promise<Page> {
  const page: Page = await phone(member, { path: null, ...options });
  await page.clock.setSystemTime(NOW);
  await page.goto('/app/');
  return page;
}

const card = (page: Page, artist: string) => button(page, new RegExp(`^${artist}, `));
const chip = (page: Page, name: string) => page.getByRole('checkbox', { name });
const plan = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const marchDay = (page: Page, day: number) =>
  page.getByRole('checkbox', { name: new RegExp(`day ${day} March 2027$`) });
const attend = (member, show, status = 'going') => ok(member.put(`/shows/${show.id}/attendance`, { status }));

async function setTime(page: Page, label: string, day: number, time: string) {
  await button(page, new RegExp(`^${label} date`)).click();
  await marchDay(page, day).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await field(page, `${label} time`).fill(time);
}

test('acceptance 3: a show that one fan adds is seen by another, and offered when added again', async ({
  server,
  phone,
}) => {
  const [ada, ben] = [await server.signUp('Ada'), await server.signUp('Ben')];
  await addVenue(ada, { name: 'The White Hart', address: 'Oranienstraße 1' });
  await addVenue(ada, { name: 'The White Hart', address: 'Seestraße 90', lat: 52.55, lng: 13.35 });
  const page = await openApp(phone, ada);
  await expect(text(page, 'No shows in Berlin yet. Add the first one.')).toBeVisible();
  await checkScreen(page, 'shows-empty');
  await button(page, 'Add a Show').click();

  await field(page, 'Venue').fill('white hart');
  await expect(button(page, 'The White Hart, Oranienstraße 1')).toBeVisible();
  await button(page, 'The White Hart, Seestraße 90').click();
  await field(page, 'Stage (optional)').fill('Cellar');
  await button(page, /^Start date/).click();
  await marchDay(page, 28).waitFor();
  await checkScreen(page, 'show-form-calendar');
  await marchDay(page, 28).click();
  await field(page, 'Start time').fill('25:00');
  await button(page, 'Add Show').click();
  await expect(field(page, 'Artist')).toHaveAttribute('aria-invalid', 'true');
  await expect(text(page, 'Enter a time like 21:30.')).toBeVisible();
  await expect(field(page, 'Start time')).toHaveValue('25:00');

  await field(page, 'Artist').fill('Björk');
  await field(page, 'Start time').fill('230');
  await setTime(page, 'End', 27, '11pm');
  await button(page, 'Add Show').click();
  await expect(text(page, 'The end must be after the start.')).toBeVisible();
  await expect(field(page, 'End time')).toHaveValue('23:00');
  await checkScreen(page, 'show-form');

  // Berlin's clocks skip 02:30 that night.
  await button(page, 'Remove End').click();
  await button(page, 'Add Show').click();
  await expect(page.getByRole('alert').filter({ hasText: /clock/ })).toBeVisible();
  await expect(field(page, 'Start time')).toHaveValue('02:30');
  await button(page, 'Close').click();
  await checkScreen(page, 'discard');
  await button(page, 'Keep Editing').click();
  await expect(field(page, 'Artist')).toHaveValue('Björk');
  await expect(field(page, 'Stage (optional)')).toHaveValue('Cellar');
  await field(page, 'Start time').fill('21:00');
  await button(page, 'Add Show').click();
  await expect(text(page, '0 going')).toBeVisible();
  await expect(text(page, 'Seestraße 90')).toBeVisible();

  const other = await openApp(phone, ben);
  await expect(card(other, 'Björk')).toHaveAccessibleName(/Cellar, Sun 28 Mar · 21:00$/);
  await button(other, 'Add show').click();
  await field(other, 'Artist').fill('bjo');
  await button(other, 'Use Björk').click();
  await field(other, 'Venue').fill('white hart');
  await button(other, 'The White Hart, Seestraße 90').click();
  await setTime(other, 'Start', 28, '21');
  await expect(text(other, 'Already listed there that night')).toBeVisible();
  await button(other, 'Add Show').click();
  await expect(button(other, "It's a Different Show")).toBeVisible();
  await checkScreen(other, 'show-duplicate');
  await button(other, 'Open That Show').click();
  await expect(plan(other, 'Going')).toBeVisible();
  await expect(button(other, 'Edit Show')).toHaveCount(0);
  expect((await ok(ben.get('/shows'))).items).toMatchObject([{ startsAt: '2027-03-28T21:00:00+02:00' }]);
});

test('acceptance 4: two fans who are going are listed as connections only once they connect', async ({
  server,
  phone,
}) => {
  const [ada, ben] = [await server.signUp('Ada'), await server.signUp('Ben')];
  const venue = await addVenue(ada, { name: 'Astra Kulturhaus', address: 'Revaler Straße 99' });
  const show = await addShow(ada, {
    artist: 'Big Thief',
    venuePlaceId: venue.id,
    startsAt: '2027-03-05T21:00',
  });
  await attend(
    ada,
    await addShow(ben, { artist: 'Mitski', venuePlaceId: venue.id, startsAt: '2027-03-05T22:00' }),
  );
  const [adas, bens] = [await openApp(phone, ada), await openApp(phone, ben)];
  const connections = (page: Page) => page.getByRole('group', { name: 'Connections going' });

  await card(bens, 'Big Thief').click();
  await plan(bens, 'Going').click();
  await button(bens, 'Show My Name and Photo').waitFor();
  await checkScreen(bens, 'show-listing-question');
  await button(bens, 'Show My Name and Photo').click();
  await expect.poll(async () => (await ok(ben.get('/me'))).settings.listedAtShows).toBe(true);
  await card(adas, 'Big Thief').click();
  await plan(adas, 'Going').click();
  await button(adas, 'Only My Connections').click();
  await expect(text(adas, '2 going')).toBeVisible();
  await expect(button(adas, /^Overlaps with Mitski/)).toBeVisible();
  await adas.mouse.move(200, 300);
  await adas.mouse.wheel(0, 2000);
  await expect(text(adas, /^Ben$/)).toBeVisible();
  for (const page of [adas, bens]) await expect(connections(page)).toContainText('None of your people yet');

  await checkScreen(adas, 'show-lower');

  const { id } = await connect(ada, ben);
  await ok(ben.delete(`/notices/${id}`));
  await expect(connections(adas)).toContainText('Ben');
  await expect(connections(bens)).toContainText('Ada');
  await checkScreen(bens, 'show');

  await button(adas, 'Edit Show').click();
  await field(adas, 'Artist').fill('Someone Else');
  await button(adas, 'Save Changes').click();
  await expect(field(adas, 'Artist')).toHaveAttribute('aria-invalid', 'true');
  await checkScreen(adas, 'edit-show');
  await field(adas, 'Artist').fill('Big Thief');
  await field(adas, 'Start time').fill('21:30');
  await button(adas, 'Save Changes').click();
  await expect(text(bens, /^21:30$/)).toBeVisible();

  await button(adas, 'Cancel Show').click();
  await checkScreen(adas, 'show-cancel');
  await button(adas, 'Mark Cancelled').click();
  await expect(text(bens, /^Cancelled$/)).toBeVisible();
  expect(await ok(ben.get(`/shows/${show.id}`))).toMatchObject({ cancelled: true, goingCount: 2 });
});

test("the list keeps each venue's clock, and its filters find what they should", async ({
  server,
  phone,
}) => {
  const [ada, ben] = [await server.signUp('Ada'), await server.signUp('Ben Okafor')];
  await connect(ada, ben);
  const at = async (artist: string, name: string, startsAt: string, more = {}) =>
    addShow(ben, { artist, startsAt, venuePlaceId: (await addVenue(ben, { name })).id, ...more });
  const festival = await at('CTM Festival', 'Radialsystem', '2027-03-04T14:00', {
    endsAt: '2027-03-07T23:00',
  });
  await attend(ben, festival);
  await attend(ada, festival);
  await at('Helena Hauff', 'Tresor', '2027-03-06T01:00');
  await attend(ada, await at('Björk', 'Tempodrom', '2027-03-06T20:00'), 'interested');
  await at('Low', 'Lido', '2027-03-10T20:00');
  await attend(ada, await at('Slowdive', 'Columbiahalle', '2027-03-01T20:00'));
  const bowery = await addVenue(ben, { name: 'Bowery', lat: 40.72, lng: -73.99, cityId: CITIES.newYork });
  await addShow(ben, { artist: 'Geese', venuePlaceId: bowery.id, startsAt: '2027-03-05T20:00' });
  await addShow(ben, { artist: 'Wet', venuePlaceId: bowery.id, startsAt: '2027-03-06T20:00' });

  const page = await openApp(phone, ada);
  const listed = page.getByRole('button', { name: / · \d\d:\d\d/ });
  const expectListed = async (...artists: string[]) => {
    await expect(listed).toHaveCount(artists.length);
    for (const artist of artists) await expect(card(page, artist)).toBeVisible();
  };
  await expect(text(page, 'Did you go to Slowdive?')).toBeVisible();
  await button(page, 'I Went').click();
  await expect
    .poll(async () => (await ok(ada.get('/journal'))).items)
    .toMatchObject([{ show: { artist: 'Slowdive' } }]);
  await expect(text(page, 'Did you go to Slowdive?')).toHaveCount(0);
  await checkScreen(page, 'shows');

  await chip(page, 'Tonight').click();
  await expectListed('CTM Festival', 'Helena Hauff');
  await expect(page.getByRole('heading', { name: /Tonight|Tomorrow|Mar/ })).toHaveText(['Tonight']);
  await expect(card(page, 'Helena Hauff')).toContainText('Sat 6 Mar · 01:00');
  await chip(page, 'This weekend').click();
  await expectListed('CTM Festival', 'Helena Hauff', 'Björk');
  await chip(page, 'My plans').click();
  await expectListed('CTM Festival', 'Björk');
  await chip(page, 'Connections going').click();
  await expectListed('CTM Festival');
  await field(page, 'Search artists and venues').fill('bjork');
  await button(page, 'Clear Filters').click();
  await field(page, 'Search artists and venues').fill('tempo');
  await expectListed('Björk');

  const tokyo = await openApp(phone, ada, { timezoneId: 'Asia/Tokyo' });
  await button(tokyo, 'City: Berlin').click();
  await field(tokyo, 'Search cities').fill('new york');
  await button(tokyo, /^New York City, /).click();
  await expect(card(tokyo, 'Wet')).toBeVisible();
  await chip(tokyo, 'Dates').click();
  await marchDay(tokyo, 5).click();
  await expect(marchDay(tokyo, 5)).toHaveAccessibleName('Friday 5 March 2027');
  await expect(marchDay(tokyo, 5)).toBeChecked();
  await expect(marchDay(tokyo, 6)).not.toBeChecked();
  await checkScreen(tokyo, 'shows-dates');
  await button(tokyo, 'Show Fri 5 Mar').click();
  await expect(card(tokyo, 'Wet')).toHaveCount(0);
  await expect(card(tokyo, 'Geese')).toHaveAccessibleName(/Fri 5 Mar · 20:00 · New York time/);
  await chip(tokyo, 'Fri 5 Mar').click();
  await field(tokyo, 'Last day').fill('2027-03-07');
  await expect(button(tokyo, 'Show Fri 5 Mar – Sun 7 Mar')).toBeVisible();
  expect((await ok(ada.get('/me'))).city.id).toBe(CITIES.berlin);
});

test('a plan made with no signal waits and is sent, and a refused one rolls back', async ({
  server,
  phone,
}) => {
  const ada = await server.signUp('Ada');
  const show = await addShow(ada, { artist: 'Low', startsAt: '2027-03-05T21:00' });
  await addShow(ada, { artist: 'Wet', startsAt: '2027-03-09T21:00' });
  await server.misbehave({ route: 'GET /shows', status: 503, times: 100 });
  const page = await openApp(phone, ada);
  await button(page, 'Try Again').waitFor();
  await expect(text(page, /No shows/)).toHaveCount(0);
  await server.behave();
  await page.reload();
  await card(page, 'Low').waitFor();

  await page.context().setOffline(true);
  await chip(page, 'Tonight').click();
  await expect(card(page, 'Wet')).toHaveCount(0);
  await card(page, 'Low').click();
  await plan(page, 'Going').click();
  await button(page, 'Only My Connections').click();
  await expect(plan(page, 'Going')).toBeChecked();
  await button(page, 'Back').click();
  await expect(card(page, 'Low')).toHaveAccessibleName(/1 going, You: Going$/);
  expect((await ok(ada.get(`/shows/${show.id}`))).myStatus).toBeNull();
  await page.context().setOffline(false);
  await expect.poll(async () => (await ok(ada.get('/me'))).settings.listedAtShows).toBe(false);
  expect(await ok(ada.get(`/shows/${show.id}`))).toMatchObject({ myStatus: 'going', goingCount: 1 });

  await card(page, 'Low').click();
  await server.misbehave({ route: 'PUT /shows/:id/attendance', status: 403, delay: 1500 });
  await plan(page, 'Not Going').click();
  await expect(text(page, '0 going')).toBeVisible();
  await expect(text(page, /^Low · Not going: /)).toBeVisible();
  await expect(plan(page, 'Going')).toBeChecked();
  await expect(text(page, '1 going')).toBeVisible();

  // A saved list whose shows have all ended does not mean that the city has none.
  await page.waitForFunction(
    () => navigator.serviceWorker.controller && localStorage['saved.cache']?.includes('Wet'),
  );
  await page.context().setOffline(true);
  await page.clock.setSystemTime('2027-03-20T17:00:00Z');
  await page.reload();
  await openTab(page, 'Shows');
  await expect(button(page, 'Try Again')).toBeVisible();
  await expect(text(page, /No shows/)).toHaveCount(0);
});

test('a missing venue is added by name and pin, and a long list loads a page at a time', async ({
  server,
  phone,
}) => {
  const ada = await server.signUp('Ada');
  const grounds = await addVenue(ada);
  for (let set = 10; set < 50; set++)
    await addShow(ada, { artist: `Set ${set}`, venuePlaceId: grounds.id, startsAt: `2027-03-06T14:${set}` });
  await attend(
    ada,
    await addShow(ada, { artist: 'Headliner', venuePlaceId: grounds.id, startsAt: '2027-03-06T22:00' }),
  );
  const page = await openApp(phone, ada);

  // With no signal, your plans are listed even when their page of the list never loaded.
  await page.waitForFunction(() => localStorage['saved.cache']?.includes('Headliner'));
  await page.context().setOffline(true);
  await chip(page, 'My plans').click();
  await expect(card(page, 'Headliner')).toBeVisible();
  await page.context().setOffline(false);
  await chip(page, 'My plans').click();

  await card(page, 'Set 10').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(card(page, 'Set 49')).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(card(page, 'Set 10')).toHaveCount(0);

  // The list changes while it is covered, and still keeps its place.
  await card(page, 'Set 48').click();
  await plan(page, 'Interested').press('Space');
  await expect.poll(async () => (await ok(ada.get('/me/plans'))).items).toHaveLength(2);
  await button(page, 'Back').click();
  await expect(card(page, 'Set 48')).toBeInViewport();
  await expect(card(page, 'Set 10')).toHaveCount(0);

  await button(page, 'Add show').click();
  await field(page, 'Artist').fill('Low');
  await field(page, 'Venue').fill('Garage');
  await button(page, 'Add “Garage” as a new venue').click();
  await field(page, 'Address (optional)').fill('Hinterhof 3');
  await checkScreen(page, 'show-new-venue');
  await button(page, 'Pin It on the Map').click();
  await button(page, 'Use This Spot').click();
  await expect(button(page, 'Venue: Garage · Hinterhof 3')).toBeVisible();
  await button(page, /^Start date/).press('Enter');
  await field(page, /^Type a date/).fill('2027-02-30');
  await expect(text(page, 'Enter a date like 2027-10-31.')).toBeVisible();
  await field(page, /^Type a date/).fill('2027-03-12');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await field(page, 'End time').fill('1am');
  await field(page, 'Start time').fill('8.30pm');
  await button(page, 'Add Show').click();
  await plan(page, 'Going').waitFor();
  expect((await ok(ada.get('/shows?q=garage'))).items).toMatchObject([
    {
      artist: 'Low',
      venueName: 'Garage',
      startsAt: '2027-03-12T20:30:00+01:00',
      endsAt: '2027-03-13T01:00:00+01:00',
    },
  ]);
});
