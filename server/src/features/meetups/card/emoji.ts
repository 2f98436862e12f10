/** Emoji as pictures, from Twemoji (CC BY 4.0). */
import { createRequire } from 'node:module';

interface IconSet {
  icons: Record<string, { body: string }>;
  aliases: Record<string, { parent: string }>;
}

const require = createRequire(import.meta.url);

// These three read as text, and their pictures are too dark for the card.
const EMOJI = /^(?![©®™])\p{Extended_Pictographic}|\p{Emoji_Presentation}|\u20e3/u;

const keyOf = (grapheme: string) =>
  Array.from(grapheme.replaceAll('\ufe0f', ''), (character) =>
    character.codePointAt(0)?.toString(16).padStart(4, '0'),
  ).join('-');

/** A data URL, or nothing for a grapheme that has no picture. The set is read when first needed. */
export function emojiPicture(grapheme: string): string | undefined {
  if (!EMOJI.test(grapheme)) return undefined;
  const names: Record<string, string> = require('@iconify-json/twemoji/chars.json');
  const name = names[keyOf(grapheme)];
  if (!name) return undefined;
  const { icons, aliases }: IconSet = require('@iconify-json/twemoji/icons.json');
  const icon = icons[aliases[name]?.parent ?? name];
  if (!icon) return undefined;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 36 36">${icon.body}</svg>`;
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}
