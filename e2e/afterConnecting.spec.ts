import { addShow, addVenue, CITIES, connect, ok } from '../server/test/support/client';
import { itemsOf, showIn } from '../server/test/support/connecting';
import { checkScreen } from './support/checkScreen';
import { codeOn, pasteLink } from './support/scan';
import { button, expect, field, openTab, test, text } from './support/test';

const goTo = (member, show) => ok(member.put(`/shows/${show.id}/attendance`, { status: 'going' }));
const linkOf = async (member) => (await ok(member.get('/connect/code'))).url;

test('a mutual scan is celebrated as one meeting, and leads to a meetup at the next show in common', async ({
  server,
  phone,
}) => {
  const taste = { favouriteArtists: ['Low'] };
  const [ana, ben] = [await server.signUp('Ana', taste), await server.signUp('Ben', taste)];
  const over = await showIn(-20, ana, { artist: 'Overmono' });
  const venue = await addVenue(ana, { name: 'Astra', lat: 52.5075, lng: 13.4515 });
  const next = await addShow(ana, {
    artist: 'Big Thief',
    venuePlaceId: venue.id,
    startsAt: '2041-07-05T21:00',
  });
  await Promise.all([goTo(ana, await showIn(48, ana)), goTo(ben, await showIn(72, ana))]);
  await Promise.all([goTo(ana, next), goTo(ben, next)]);
  await connect(ben, ana, { showId: over.id });

  const page = await phone(ana);
  await pasteLink(page, await linkOf(ben));
  await expect(button(page, 'Change show: No show')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Correct the show: Overmono')).toBeVisible();
  for (const words of ["You're connected.", 'At Overmono', 'You share Low'])
    await expect(text(page, words)).toBeVisible();
  await expect(text(page, 'No show set')).toBeHidden();
  await checkScreen(page, 'connected');

  await button(page, 'Plan Meetup').click();
  const offer = page.getByRole('checkbox', { name: /^Meet at Big Thief/ });
  await offer.waitFor();
  await checkScreen(page, 'meetup-offer');
  await field(page, 'Title').fill('Warm-up');
  await button(page, 'Choose a Spot').click();
  await expect(text(page, /^At Astra$/)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await offer.click();
  await expect(field(page, 'Spot')).toHaveValue('Astra');
  await button(page, 'Create Meetup').click();
  await expect
    .poll(() => itemsOf(ben, '/meetups'))
    .toMatchObject([
      {
        title: 'Warm-up',
        showId: next.id,
        lat: 52.5075,
        startsAt: expect.stringContaining('2041-07-05T20:30'),
      },
    ]);
});

test('on the smallest phone, a notice and a queued scan leave your whole code in view', async ({
  server,
  phone,
}) => {
  const [ana, ben, cal] = [
    await server.signUp('Ana'),
    await server.signUp('Ben Okafor'),
    await server.signUp('Cal'),
  ];
  await connect(ben, ana, { showId: (await showIn(-1, ana, { artist: 'Overmono' })).id });
  const page = await phone(ana, { viewport: { width: 320, height: 568 } });
  await openTab(page, 'Connect');
  const notice = button(page, 'Ben Okafor connected with you');
  await Promise.all([notice.waitFor(), codeOn(page).waitFor()]);
  await page.context().setOffline(true);
  await pasteLink(page, await linkOf(cal));
  await button(page, 'Save').click();
  await expect(button(page, /1 waiting to send/)).toBeVisible();
  for (const part of [notice, text(page, /^\d+:\d\d left$/), codeOn(page)])
    await expect(part).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'connect-small');
  await notice.click();
  await expect(text(page, 'At Overmono')).toBeVisible();
  await expect(button(page, 'Block Ben Okafor')).toBeVisible();
});

test('a past show is found in another city, and a block made with no signal is listed', async ({
  server,
  phone,
}) => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  await connect(ana, ben);
  const venue = await addVenue(ana, { name: 'Koko', lat: 51.535, lng: -0.138, cityId: CITIES.london });
  await showIn(-72, ben, { artist: 'Caribou', venuePlaceId: venue.id });
  const page = await phone(ana);
  await openTab(page, 'Journal');
  await button(page, 'Add a Past Show').click();
  await button(page, 'City: Berlin').click();
  await field(page, 'Search cities').fill('london');
  await button(page, /^London, .*GB$/)
    .first()
    .click();
  await button(page, /^Mark as attended: Caribou/).click();
  await expect(button(page, /^Caribou, Koko/)).toBeVisible();

  await openTab(page, 'People');
  await button(page, /^Ben/).click();
  await page.waitForFunction(() => localStorage['saved.cache']?.includes('blocked('));
  await page.context().setOffline(true);
  await button(page, 'Block').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await button(page, 'Settings').click();
  await button(page, 'Blocked people').click();
  await expect(text(page, 'The block is sent when you have signal.')).toBeVisible();
  await expect(text(page, /Couldn't reach|haven't blocked/)).toBeHidden();
  await page.context().setOffline(false);
  await expect(button(page, 'Unblock Ben')).toBeVisible();
});
