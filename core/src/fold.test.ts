import { expect, test } from 'vitest';
import { foldName } from './fold';

test.each([
  ['bjork', 'Björk'],
  ['dodheimsgard', 'Dødheimsgard'],
  ['strasse', 'Große Straße'],
  ['丽君', '邓丽君'],
  ['acdc', 'AC/DC'],
  ['!!!', '!!!'],
  ['istanbul', 'İSTANBUL'],
])('%s finds %s', (query, name) => {
  expect(foldName(name)).toContain(foldName(query));
});

test.each([
  ['!!!', '???'],
  ['バンド', 'ハント'],
  ['काला', 'कल'],
])('%s and %s stay distinct', (one, other) => {
  expect(foldName(one)).not.toBe(foldName(other));
});
