import { expect, test } from 'vitest';
import { AVATAR_COLOURS, palettes } from './palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ['page', 'sheet', 'card', 'field', 'accentTint', 'dangerTint'];
const FILLS = ['accent', 'danger', 'warning', 'live'];

const below = (palette, inks, grounds, least) =>
  inks.flatMap((ink) =>
    grounds
      .filter((ground) => contrast(palette[ink], palette[ground]) < least)
      .map((ground) => `${ink} on ${ground}`),
  );

test.each(Object.entries(palettes))('in %s, text has 4.5:1 and control borders 3:1', (_name, palette) => {
  expect(below(palette, ['text', 'secondary', 'muted', ...FILLS], GROUNDS, 4.5)).toEqual([]);
  expect(below(palette, ['onFill'], FILLS, 4.5)).toEqual([]);
  expect(below(palette, ['border'], GROUNDS, 3)).toEqual([]);
});

test('initials have 4.5:1 on every avatar colour', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(AVATAR_COLOURS.filter((colour) => contrast('#FFFFFF', colour) < 4.5)).toEqual([]);
});
