import { zoneName } from './placeTime';

test('a zone is named by its city, or at sea by its true offset', () => {
  expect(['America/Argentina/Buenos_Aires', 'Etc/GMT+4', 'Etc/GMT-10'].map(zoneName)).toEqual([
    'Buenos Aires time',
    'UTC-4',
    'UTC+10',
  ]);
});
