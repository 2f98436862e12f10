import { underDayHeadings } from './showList';

const set = (id, start, end?) => ({
  id,
  startsAt: `2020-03-${start}:00+01:00`,
  endsAt: end ? `2020-03-${end}:00+01:00` : null,
});

const listAt = (now, shows) =>
  underDayHeadings(shows, Date.parse(`2020-03-${now}+01:00`))
    .map(({ show, heading }) => show?.id ?? `${heading.title}:`)
    .join(' ');

test('in the small hours, the coming day lies between tonight and tomorrow', () => {
  const shows = [set('late', '07T03:00'), set('matinee', '07T15:00'), set('closing', '08T20:00')];
  expect(listAt('07T01:00', shows)).toBe('Tonight: late Later today: matinee Tomorrow: closing');
});

test('headings keep their order when finished sets lie among running ones', () => {
  const shows = [
    set('festival', '05T12:00', '08T23:00'),
    set('finished', '06T18:00', '06T19:00'),
    set('long', '06T18:30', '06T23:00'),
    set('short', '06T19:00', '06T20:00'),
    set('running', '06T19:30', '06T21:00'),
    set('late', '07T05:59'),
    set('breakfast', '07T06:00'),
    set('closing', '08T20:00'),
  ];
  expect(listAt('06T20:00', shows)).toBe(
    'Thu 5 Mar 2020: festival Fri 6 Mar 2020: finished long short Tonight: running late ' +
      'Tomorrow: breakfast Sun 8 Mar 2020: closing',
  );
});
