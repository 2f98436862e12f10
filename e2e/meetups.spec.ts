import fs from 'node:fs';
import { addShow, addVenue, connect, ok } from '../server/test/support/client';
import { PHONE } from './support/browser';
import { checkScreen } from './support/checkScreen';
import { button, expect, field, openTab, test, text } from './support/test';

const DAY = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);

async function scene(server) {
  const [ana, ben, cleo] = await Promise.all(['Ana', 'Ben', 'Cleo'].map((name) => server.signUp(name)));
  await connect(ana, ben);
  await connect(ana, cleo);
  const venue = await addVenue(ana, { name: 'Astra', lat: 52.5075, lng: 13.4515 });
  await addVenue(ana, { name: 'Cassiopeia <b>', lat: 52.5085, lng: 13.4548 });
  const show = await addShow(ana, { artist: 'Big Thief', venuePlaceId: venue.id, startsAt: `${DAY}T21:00` });
  await ok(ben.put(`/shows/${show.id}/attendance`, { status: 'going' }));
  return { ana, ben, cleo, show };
}

const onlyMeetup = async (member) => (await ok(member.get('/meetups'))).items[0];

test('acceptance 10: a meetup needs valid times, goes in the calendar, and its link unfolds', async ({
  server,
  phone,
}) => {
  const { ana, ben, cleo } = await scene(server);
  const page = await phone(ana, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openTab(page, 'Shows');
  await button(page, /Big Thief/)
    .first()
    .click();
  await button(page, 'Plan Meetup').click();
  await expect(field(page, 'Spot')).toHaveValue('Astra');
  await expect(field(page, 'Start time')).toHaveValue('20:30');

  await field(page, 'End time').fill('19:00');
  // As short as with the keyboard up.
  await page.setViewportSize({ width: 390, height: 420 });
  await field(page, 'Title').fill('One');
  await button(page, 'Create Meetup').click();
  await expect(text(page, 'The end must be after the start.')).toBeInViewport();
  await field(page, 'Title').fill('');
  await expect(text(page, 'Give the meetup a title.')).toBeInViewport();
  await field(page, 'Title').fill('One');
  await button(page, 'Create Meetup').click();
  await expect(text(page, 'The end must be after the start.')).toBeInViewport();
  await page.setViewportSize(PHONE.viewport);
  expect(await onlyMeetup(ana)).toBeUndefined();

  await button(page, 'Pick the start time').click();
  await page.getByRole('radio', { name: 'Hour 23' }).click();
  await checkScreen(page, 'time-picker');
  await page.getByRole('radio', { name: 'Minute 30' }).click();
  await expect(field(page, 'Start time')).toHaveValue('23:30');
  await expect(field(page, 'End time')).toHaveValue('00:30');
  await page.getByRole('checkbox', { name: /^Cleo/ }).click();
  await field(page, 'Title').fill('One more');
  await checkScreen(page, 'plan-meetup');

  // The first reply is lost, and what is changed before the second try still counts.
  await server.misbehave({ route: 'POST /meetups', drop: 'reply', times: 100 });
  await button(page, 'Create Meetup').click();
  await expect(text(page, /^Couldn't reach the server/)).toBeVisible();
  await server.behave();
  for (const name of [/^Cleo/, 'Ben, Going to this show']) await page.getByRole('checkbox', { name }).click();
  await field(page, 'Title').fill('One more round');
  await button(page, 'Create Meetup').click();
  await expect(text(page, '23:30–00:30').last()).toBeVisible();
  await expect.poll(() => onlyMeetup(cleo)).toBeUndefined();

  const download = page.waitForEvent('download');
  await button(page, 'Add to Calendar').click();
  expect(fs.readFileSync(await (await download).path(), 'utf8')).toContain('SUMMARY:One more round');
  await checkScreen(page, 'meetup-host');

  await button(page, 'Share Link').click();
  await expect(text(page, 'Link copied.')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe((await onlyMeetup(ben)).shareUrl);
  const visitor = await phone(undefined, { path: link });
  const tag = (name) => visitor.locator(`meta[property="og:${name}"]`).getAttribute('content');
  expect(await tag('title')).toMatch(/One more round.*(23:30|11:30)/);
  expect((await visitor.request.get(await tag('image'))).headers()['content-type']).toBe('image/png');
  await expect(visitor.getByRole('heading', { name: 'One more round' })).toBeVisible();
  await expect(visitor.locator('body')).not.toContainText('Ben');
});

test('a guest answers with no signal, and hears the spot move and the meetup end', async ({
  server,
  phone,
}) => {
  const { ana, ben, cleo, show } = await scene(server);
  const times = { startsAt: `${DAY}T20:00`, endsAt: `${DAY}T21:00` };
  await ok(
    ana.post('/meetups', {
      title: 'Warm-up',
      lat: 52.5075,
      lng: 13.4515,
      placeLabel: 'Sound desk',
      showId: show.id,
      inviteeIds: [ben.id],
      ...times,
    }),
  );
  const host = await phone(ana);
  const guest = await phone(ben, {
    permissions: ['geolocation'],
    geolocation: { latitude: 52.5066, longitude: 13.4515 },
  });
  for (const page of [host, guest]) {
    await openTab(page, 'Shows');
    await button(page, /^Warm-up/).click();
  }

  await expect(text(guest, '100 m north of you')).toBeVisible();
  await guest.context().setOffline(true);
  await button(guest, "I'm Going").click();
  const toast = await text(guest, 'Your answer will be sent when you have signal.').boundingBox();
  const back = await button(guest, 'Back').boundingBox();
  expect(toast.y).toBeGreaterThan(back.y + back.height);
  await checkScreen(guest, 'meetup-guest');
  await guest.context().setOffline(false);
  await expect(text(host, 'Who · 2 going')).toBeVisible();

  await button(host, 'Edit Meetup').click();
  await button(host, 'Move the Pin').click();
  const picker = host.getByRole('dialog');
  await expect(text(host, 'At Astra')).toBeVisible();
  await button(host, 'Move 10 metres north').click();
  await expect(text(host, '10 m north of Astra')).toBeVisible();
  const map = picker.getByRole('group', { name: 'Map' });
  const { x, y, width, height } = await map.boundingBox();
  await host.mouse.move(x + width / 2, y + height / 2);
  await host.mouse.down();
  await host.mouse.move(x + width / 2 + 100, y + height / 2, { steps: 4 });
  await host.mouse.up();
  await expect(text(host, /^1\d\d m west of Astra/)).toBeVisible();
  await map.click({ position: { x: width / 2 + 100, y: height / 2 + 100 } });
  await expect(text(host, /^1\d\d m south of Astra/)).toBeVisible();
  await field(host, 'Search venues').fill('cass');
  await button(host, /^Cassiopeia <b>/).click();
  await expect(text(host, /m north-east of Astra/)).toBeVisible();
  await expect(map).toContainText('Cassiopeia <b>');
  await expect(field(host, 'Name this spot')).toHaveValue('Sound desk');
  await field(host, 'Name this spot').fill('Beer garden');
  await checkScreen(host, 'spot-picker');
  await button(host, 'Use This Spot').click();
  await button(host, 'Save Changes').click();
  await expect(text(guest, /^Beer garden$/)).toBeVisible();
  expect(await onlyMeetup(ben)).toMatchObject({ lat: 52.5085, lng: 13.4548, myRsvp: 'yes' });

  await button(host, 'Invite More').click();
  await host.getByRole('checkbox', { name: /^Cleo/ }).click();
  await checkScreen(host, 'meetup-invite');
  await button(host, 'Send Invitations').click();
  await expect(text(guest, /^Cleo$/)).toBeVisible();
  await button(host, 'Uninvite Cleo').click();
  await checkScreen(host, 'meetup-uninvite');
  await button(host, 'Uninvite').click();
  await expect(text(guest, /^Cleo$/)).toBeHidden();
  expect(await onlyMeetup(cleo)).toBeUndefined();
  const link = encodeURIComponent((await onlyMeetup(ben)).shareUrl);
  const outsider = await phone(cleo, { path: `/app/?link=${link}` });
  await button(outsider, 'Open the Page').waitFor();
  await checkScreen(outsider, 'meetup-uninvited');

  await button(host, 'Cancel Meetup').click();
  await checkScreen(host, 'meetup-cancel');
  await button(host, 'Call It Off').click();
  await expect(text(guest, 'Ana called this meetup off.')).toBeVisible();
  await expect(button(guest, /I'm Going/)).toBeHidden();
});
