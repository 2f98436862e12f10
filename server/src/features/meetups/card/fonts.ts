/** The bundled fonts. Each family comes in many small files, and a card reads only those that its text needs. */
import { create } from 'fontkit';
import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Font } from 'satori';
import subsetFont from 'subset-font';

// In order of preference.
const FAMILIES = [
  'inter',
  'noto-sans-jp',
  'noto-sans-sc',
  'noto-sans-kr',
  'noto-sans-arabic',
  'noto-sans-hebrew',
  'noto-sans-thai',
  'noto-sans-devanagari',
];
const WEIGHT = 600;

function filesOf(family: string) {
  const stylesheet = createRequire(import.meta.url).resolve(`@fontsource-variable/${family}/wght.css`);
  const faces = readFileSync(stylesheet, 'utf8').matchAll(/url\((.+?)\).*?unicode-range: (.+?);/gs);
  return Array.from(faces, ([, file = '', ranges = '']) => {
    const members = ranges
      .replace(/U\+|[, ]/g, ' ')
      .replace(/[\da-f]+/gi, '\\u{$&}')
      .replaceAll(' ', '');
    return { file: path.join(path.dirname(stylesheet), file), range: new RegExp(`[${members}]`, 'u') };
  });
}

const FILES = FAMILIES.flatMap(filesOf);

/** Fonts for `text`, and the characters that none of them can draw. */
export async function fontsFor(text: string): Promise<{ fonts: Font[]; missing: Set<string> }> {
  const missing = new Set(text);
  const fonts: Font[] = [];
  for (const { file, range } of FILES) {
    const wanted = [...missing].filter((character) => range.test(character) && character !== ' ');
    if (!wanted.length) continue;
    // Satori would draw a variable font at its default weight, which for some of these is hairline.
    const data = await subsetFont(await readFile(file), text, {
      targetFormat: 'sfnt',
      variationAxes: { wght: WEIGHT },
    });
    // A file's stated range has gaps, so only the font itself can say what it holds.
    const font = create(data);
    if (!('characterSet' in font)) throw new Error(`${file} is not a single font`);
    for (const character of missing) {
      if (font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) missing.delete(character);
    }
    fonts.push({ name: path.basename(file), data, weight: WEIGHT });
  }
  return { fonts, missing };
}
