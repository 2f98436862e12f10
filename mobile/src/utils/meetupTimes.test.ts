import { endOnSameNight, meetupAt } from './meetupTimes';

test.each([
  ['23:30', '00:30', '2027-11-01'],
  ['23:00', '07:00', '2027-11-01'],
  ['11:00', '01:00', '2027-11-01'],
  ['01:00', '03:00', '2027-10-31'],
  ['20:30', '19:00', '2027-10-31'],
  ['20:30', '10:00', '2027-10-31'],
  ['02:00', '01:00', '2027-10-31'],
])('after a start at %s on 31 October, an end at %s is on %s', (start, end, date) => {
  expect(endOnSameNight(`2027-10-31T${start}`, `T${end}`)).toBe(`${date}T${end}`);
});

test('at a festival that began before the clocks went forward, the suggested start is still ahead', () => {
  const festival = { startsAt: '2027-03-26T18:00:00+01:00', endsAt: '2027-03-28T23:00:00+02:00' };
  expect(meetupAt(festival, Date.parse('2027-03-28T15:00+02:00')).startsAt).toBe('2027-03-28T15:15');
});
