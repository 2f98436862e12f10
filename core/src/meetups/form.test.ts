import { expect, test } from 'vitest';
import { MEETUP_PROBLEMS, meetupForm } from './form';

// 20:30:40 in Berlin.
const clock = { now: () => Date.parse('2031-07-04T18:30:40Z'), offsetMinutes: 120 };
const valid = {
  title: 'Pints',
  lat: 52.5,
  lng: 13.4,
  placeLabel: 'Bar',
  startsAt: '2031-07-04T23:30',
  endsAt: '2031-07-05T00:30',
};

function problems(changes, savedStart?) {
  const { error } = meetupForm({ ...clock, savedStart }).safeParse({ ...valid, ...changes });
  return Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []);
}

test('an hour across midnight, and a title of 80 emoji, are fine', () => {
  expect(problems({ title: '🎸'.repeat(80) })).toEqual({});
});

test('every problem is reported at once, beside its field', () => {
  expect(
    problems({ title: ' ', lat: undefined, startsAt: '2031-07-04T20:00', endsAt: '2031-07-04T20:00' }),
  ).toEqual({
    title: 'Give the meetup a title.',
    lat: 'Choose a spot.',
    startsAt: MEETUP_PROBLEMS.startInPast,
    endsAt: MEETUP_PROBLEMS.endNotAfterStart,
  });
});

test("the past is judged by the spot's clock, to the minute", () => {
  expect(problems({ startsAt: '2031-07-04T20:30' })).toEqual({});
  expect(problems({ startsAt: '2031-07-04T20:29' })).toEqual({ startsAt: MEETUP_PROBLEMS.startInPast });
});

test('an edit may keep a start that has passed', () => {
  expect(problems({ startsAt: '2031-07-04T20:00' }, '2031-07-04T20:00:00+02:00')).toEqual({});
});
