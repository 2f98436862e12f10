import fc from 'fast-check';
import ICAL from 'ical.js';
import scrape from 'open-graph-scraper';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { letteringFor } from '../src/features/meetups/card/lettering';
import { connect, ok } from './support/client';
import { MEETUP, planMeetup } from './support/meetups';
import { serverForSuite } from './support/suite';

const server = await serverForSuite();
const host = await server.signUp('Zoë');

async function previewOf({ shareUrl }) {
  // The scraper fetches only public addresses, so it is given the page that the server sent.
  const { result } = await scrape({ html: await ok(server.get(shareUrl)) });
  return { ...result, imageUrl: result.ogImage?.[0]?.url ?? '' };
}
async function cardOf(meetup) {
  const response = await fetch((await previewOf(meetup)).imageUrl);
  expect(response.headers.get('content-type')).toBe('image/png');
  return Buffer.from(await response.arrayBuffer());
}
async function eventOf({ calendarUrl }) {
  const file = await ok(server.get(calendarUrl));
  for (const line of file.split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
  const event = new ICAL.Component(ICAL.parse(file)).getFirstSubcomponent('vevent');
  return Object.fromEntries(
    event?.getAllProperties().map((entry) => [entry.name, String(entry.getFirstValue())]) ?? [],
  );
}

test("a scraper reads the title, the spot's time and the card from a server in another zone", async () => {
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('Pacific/Auckland');
  const meetup = await planMeetup(host);
  expect(await previewOf(meetup)).toMatchObject({
    ogTitle: 'Pre-show pints · Fri 5 Jul, 21:00',
    ogDescription: 'Friday 5 July 2041, 21:00 – 22:00 at Left of the sound desk. Hosted by Zoë.',
    ogUrl: meetup.shareUrl,
    ogImage: [{ width: '1200', height: '630' }],
    twitterCard: 'summary_large_image',
  });
  expect(await sharp(await cardOf(meetup)).metadata()).toMatchObject({ width: 1200, height: 630 });
});

test('the page dates an end on another day, and leads a visitor to the spot', async () => {
  const page = await ok(server.get((await planMeetup(host, [], { endsAt: '2041-07-06T20:00' })).shareUrl));
  expect(page).toContain('21:00 – Sat 6 Jul, 20:00');
  expect(page).toContain(`href="${server.url}/app/">Get the app`);
  expect(page).toContain(
    'href="https://www.google.com/maps/dir/?api=1&amp;destination=52.511,13.443" rel="noreferrer"',
  );
});

test('the page names no invitee, stays out of search, and keeps markup as text', async () => {
  const guest = await server.signUp('Quentin');
  await connect(host, guest);
  const title = '"><script>alert(1)</script>';
  const meetup = await planMeetup(host, [guest], { title, placeLabel: '<img src=x>' });
  const page = await ok(server.get(meetup.shareUrl));
  expect(page + (await ok(server.get(meetup.calendarUrl)))).not.toMatch(
    new RegExp(`quentin|${guest.id}`, 'i'),
  );
  expect(page).not.toMatch(/<script|<img/);
  expect(await ok(server.get(`${meetup.shareUrl}/`))).toContain('Hosted by');
  expect(page).toContain('<meta name="robots" content="noindex">');
  expect(page).toContain(`href="musicsocial://m/${meetup.shareUrl.split('/').pop()}"`);
  expect((await previewOf(meetup)).ogTitle).toContain(title);
});

test.each(['nope', '%00', 'A'.repeat(22)])(
  'the link /m/%s gets a page that says what to do',
  async (slug) => {
    const { status, body } = await server.get(`/m/${slug}`);
    expect(status).toBe(404);
    expect(body).toContain('Ask the host for the new one.');
  },
);

test('an independent parser reads the calendar file back unchanged', async () => {
  const title = `${'a'.repeat(65)}🎸`;
  const meetup = await planMeetup(host, [], { title, placeLabel: 'Bar, Gate 2; left' });
  expect(await eventOf(meetup)).toMatchObject({
    summary: title,
    location: 'Bar, Gate 2; left',
    dtstart: '2041-07-05T19:00:00Z',
    dtend: '2041-07-05T20:00:00Z',
    geo: '52.511,13.443',
    url: meetup.shareUrl,
  });
});

test('any title and place survive the calendar file', async () => {
  const unit = fc.constantFrom(...'an ,;:\\"é語🎸');
  const text = fc.string({ unit, minLength: 1, maxLength: 79, size: 'max' }).map((rest) => `x${rest}`.trim());
  const survives = fc.asyncProperty(text, text, async (title, placeLabel) => {
    const event = await eventOf(await planMeetup(host, [], { title, placeLabel }));
    expect(event).toMatchObject({ summary: title, location: placeLabel });
  });
  await fc.assert(survives, { seed: 5, numRuns: 25 });
});

test('the page, card and calendar file follow an edit and a cancellation', async () => {
  const meetup = await planMeetup(host);
  const look = async () => ({
    ...(await previewOf(meetup)),
    event: await eventOf(meetup),
    card: (await cardOf(meetup)).toString('base64'),
  });
  const planned = await look();
  await ok(host.put(`/meetups/${meetup.id}`, { ...MEETUP, startsAt: '2041-07-05T21:30' }));
  const edited = await look();
  await ok(host.post(`/meetups/${meetup.id}/cancel`));
  const cancelled = await look();

  const stages = [planned, edited, cancelled];
  expect(stages.map(({ event }) => [event.uid, event.sequence, event.status])).toEqual([
    [meetup.id, '0', 'CONFIRMED'],
    [meetup.id, '1', 'CONFIRMED'],
    [meetup.id, '2', 'CANCELLED'],
  ]);
  expect(new Set(stages.map(({ imageUrl }) => imageUrl)).size).toBe(3);
  expect(new Set(stages.map(({ card }) => card)).size).toBe(3);
  expect(cancelled.ogTitle).toBe('Cancelled: Pre-show pints · Fri 5 Jul, 21:30');
  expect(await ok(server.get(meetup.shareUrl))).toContain('The host has called this meetup off.');
});

const run = (first, step) =>
  Array.from({ length: 80 }, (_, index) => String.fromCodePoint(first + index * step)).join('');

test.each([
  ['one wide word', 'W'.repeat(80)],
  ['Japanese', 'フジロック前夜祭、グリーンステージ左側で乾杯しましょう！'],
  ['rare ideographs', run(0x4e00, 211)],
  ['emoji', run(0x1f330, 1)],
  ['HTML', '<img src=x onerror=alert(1)> & </svg> constructor __proto__'],
  ['mixed directions', 'لقاء قبل الحفلة שלום \u202eabc नमस्ते'],
  ['a script with no font', 'ሰላም ዓለም'],
])('a card of %s is under 300 KB and keeps its margins clear', async (_kind, title) => {
  const card = await cardOf(await planMeetup(host, [], { title, placeLabel: title + title }));
  expect(card.length).toBeLessThan(300_000);
  for (const margin of [
    { left: 1150, top: 0, width: 50, height: 630 },
    { left: 30, top: 590, width: 1170, height: 40 },
  ]) {
    const pixels = await sharp(card).extract(margin).greyscale().raw().toBuffer();
    expect(new Set(pixels).size).toBe(1);
  }
});

test('cards draw the common scripts and emoji, and leave out only what no font has', async () => {
  const covered = 'Łódź Việt Кино Ελληνικά 苗場スキー 邓丽君 鄧麗君 김민준 שלום لقاء สวัสดี नमस्ते 🇯🇵👍🏽❤️1️⃣👨‍🎤™';
  const { drawable, graphemeImages } = await letteringFor([covered, 'ሰላም ዓለም \ue000 𝕓𝕒𝕣\u200b']);
  expect(drawable(covered)).toBe(covered);
  expect(Object.keys(graphemeImages)).toEqual(['🇯🇵', '👍🏽', '❤️', '1️⃣', '👨‍🎤']);
  expect(drawable('ሰላም ዓለም \ue000 𝕓𝕒𝕣\u200b')).toBe('… bar');
});
