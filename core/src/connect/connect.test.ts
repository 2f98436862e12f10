import { createHmac } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE } from '../time';
import { deriveToken, joinNotes, parseLink, pickDefaultShow, profileLink, readToken } from '.';

const now = Date.parse('2027-05-01T21:00:30Z');

describe('tokens', () => {
  const key = { keyId: 'AQIDBAUG', secret: Buffer.alloc(32, 7).toString('base64url'), edition: 258 };

  test('follow the documented format', () => {
    const claims = Buffer.from([1, 2, 3, 4, 5, 6, 0, 0, 0, 0, 2]);
    claims.writeUInt32BE(Math.floor(now / MINUTE), 6);
    const signature = createHmac('sha256', Buffer.alloc(32, 7)).update(claims).digest().subarray(0, 10);
    expect(deriveToken(key, now)).toBe(Buffer.concat([claims, signature]).toString('base64url'));
  });

  test('change each minute and last ten minutes past its end', () => {
    expect(deriveToken(key, now + 29_999)).toBe(deriveToken(key, now));
    expect(deriveToken(key, now + 30_000)).not.toBe(deriveToken(key, now));
    expect(readToken(deriveToken(key, now))).toMatchObject({
      keyId: key.keyId,
      issuedAt: new Date('2027-05-01T21:00:00Z'),
      expiresAt: new Date('2027-05-01T21:11:00Z'),
    });
  });

  test('fit 84 bytes with a 30-character origin and the longest handle', () => {
    expect(profileLink('o'.repeat(30), 'h'.repeat(20), deriveToken(key, now))).toHaveLength(84);
  });

  test.each(['', 'short', '='.repeat(28), 'A'.repeat(29)])('%j is not one', (text) => {
    expect(readToken(text)).toBeUndefined();
  });
});

describe('links', () => {
  const origin = 'https://gigs.example';
  const tagId = 'abcdEFGH1234-_xy';

  test.each([
    [`${origin}/u/sam?t=Ab-_`, { kind: 'profile', handle: 'sam', token: 'Ab-_' }],
    [' HTTPS://Gigs.Example/u/Sam/?from=mail&t=Ab#top\n', { kind: 'profile', handle: 'sam', token: 'Ab' }],
    [`${origin}/u/sam?at=1`, { kind: 'profile', handle: 'sam' }],
    [`${origin}/t/${tagId}`, { kind: 'tag', tagId }],
    ['musicsocial://u/sam?t=Ab', { kind: 'profile', handle: 'sam', token: 'Ab' }],
    [`musicsocial:///t/${tagId}`, { kind: 'tag', tagId }],
    ['musicsocial://m/Slug_1', { kind: 'meetup', slug: 'Slug_1' }],
  ])('%j is ours', (text, link) => expect(parseLink(text, origin)).toEqual(link));

  test.each([
    `${origin}.evil.example/u/sam`,
    `${origin}@evil.example/u/sam`,
    `${origin}:8443/u/sam`,
    `https://evil.example/${origin}/u/sam`,
    'http://gigs.example/u/sam',
    `${origin}/t/short`,
    `${origin}/u/sam/more`,
    'WIFI:S:Venue;;',
    '',
  ])('%j is not', (text) => expect(parseLink(text, origin)).toBeUndefined());
});

describe('the default show', () => {
  const here = { lat: 52.5, lng: 13.4 };
  const show = (hours, myStatus = null, details = {}) => ({
    ...here,
    startsAt: new Date(now + hours * HOUR).toISOString(),
    endsAt: null,
    cancelled: false,
    myStatus,
    ...details,
  });
  const festival = { endsAt: new Date(now + HOUR).toISOString() };

  test.each([
    ['running before upcoming', show(-3, 'interested'), show(1, 'going')],
    ['Going before Interested', show(5, 'going'), show(1, 'interested')],
    ['the closest start', show(-1, 'going'), show(-2, 'attended')],
    ['a plan far away before a stranger show here', show(11, 'interested', { lat: 40 }), show(-1)],
    ["a festival's third day", show(-60, 'going', festival), show(2, 'going')],
    ['the nearer venue', show(-2, null, { lat: 52.501 }), show(-1, null, { lat: 52.51 })],
    ['a show that is on before a cancelled one', show(3), show(-1, 'going', { cancelled: true })],
  ])('is %s', (_, winner, loser) => {
    expect(pickDefaultShow([loser, winner], now, here)).toBe(winner);
    expect(pickDefaultShow([winner, loser], now, here)).toBe(winner);
  });

  test('is none beyond 12 hours or 2 km, or with no plan and no position', () => {
    const shows = [show(12.1, 'going'), show(-12.1, 'going'), show(0, null, { lat: 52.519 })];
    expect(pickDefaultShow(shows, now, here)).toBeUndefined();
    expect(pickDefaultShow([show(0)], now)).toBeUndefined();
  });
});

test.each([
  ['Red hat', 'Tall', 'Red hat\n\nTall'],
  ['Red hat\n\nTall', 'Tall', 'Red hat\n\nTall'],
  ['Red hat', 'hat', 'Red hat\n\nhat'],
  [null, 'Tall', 'Tall'],
  ['', '', null],
])('notes %j and %j join as %j', (earlier, later, joined) => expect(joinNotes(earlier, later)).toBe(joined));
