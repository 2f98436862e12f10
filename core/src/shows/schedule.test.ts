import { expect, test } from 'vitest';
import {
  awaitsAttendance,
  isTonight,
  nightOf,
  nightSpan,
  showPhase,
  showsClash,
  venueClock,
  venueNow,
} from './schedule';

const lateSet = { startsAt: '2027-03-06T01:00:00-05:00', endsAt: null };

test("a time's own offset gives the venue's clock", () => {
  expect(venueClock(lateSet.startsAt)).toBe('01:00');
  expect(venueNow(lateSet.startsAt, Date.parse('2027-03-06T10:00+09:00'))).toBe('2027-03-05T20:00');
  expect(venueNow('2027-03-06T20:00:00+05:45', Date.parse('2027-03-06T00:00Z'))).toBe('2027-03-06T05:45');
});

test("a set at 01:00 on Saturday is part of Friday's night", () => {
  expect(nightOf(lateSet.startsAt)).toBe('2027-03-05');
  const tonightAt = (time) => isTonight(lateSet, Date.parse(`2027-03-${time}-05:00`));
  expect(['04T20:00', '05T20:00', '06T06:30', '06T07:00'].map(tonightAt)).toEqual([false, true, true, false]);
});

test.each(['2027-03-01T06:00', '2027-03-05T20:00', '2027-03-08T05:59'])('the weekend seen from %s', (now) => {
  expect(nightSpan('weekend', now)).toEqual({ from: '2027-03-05T06:00:00', until: '2027-03-08T06:00:00' });
});

test('a show runs from its start to its end, and then asks whether you went', () => {
  const show = { ...lateSet, endsAt: '2027-03-06T02:00:00-05:00', myStatus: 'going', cancelled: false };
  const moments = ['00:59', '01:00', '02:00'].map((time) => Date.parse(`2027-03-06T${time}-05:00`));
  expect(moments.map((now) => showPhase(show, now))).toEqual(['upcoming', 'running', 'over']);
  expect(moments.map((now) => awaitsAttendance(show, now))).toEqual([false, false, true]);
});

test('sets that overlap clash with each other, but not with their festival', () => {
  const at = (venuePlaceId, stage, start, end?) => ({
    venuePlaceId,
    stage,
    startsAt: `2027-07-${start}:00+02:00`,
    endsAt: end ? `2027-07-${end}:00+02:00` : null,
  });
  const set = at('field', 'Main', '03T20:00', '03T21:00');
  const festival = at('field', null, '02T12:00', '04T23:00');
  expect(showsClash(set, at('field', 'Tent', '03T20:59'))).toBe(true);
  expect(showsClash(set, at('field', 'Tent', '03T21:00'))).toBe(false);
  expect(showsClash(set, at('field', 'Tent', '03T14:00', '03T23:00'))).toBe(true);
  expect([showsClash(set, festival), showsClash(festival, set)]).toEqual([false, false]);
  expect(showsClash(festival, at('club', null, '03T20:00'))).toBe(true);
});
