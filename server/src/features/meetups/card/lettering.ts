import { emojiPicture } from './emoji';
import { fontsFor } from './fonts';

const segmenter = new Intl.Segmenter();

// A font may put anything at these code points, and never what the writer saw.
const PRIVATE_USE = /\p{Co}/u;

// Invisible ones go, since most fonts would draw a box for them.
const withoutInvisibles = (text: string) => text.replace(/\p{Default_Ignorable_Code_Point}/gu, '');

// Compatibility forms go back to plain letters, so that 𝕗𝕒𝕟𝕔𝕪 names can be drawn.
const plain = (grapheme: string) => withoutInvisibles(grapheme).normalize('NFKC');

const graphemesOf = (text: string) => Array.from(segmenter.segment(text), ({ segment }) => segment);

/** Gathers the fonts and emoji that `texts` need. Pass each through `drawable`, and no empty box can appear. */
export async function letteringFor(texts: string[]) {
  const graphemeImages: Record<string, string> = Object.create(null);
  let letters = '… ';
  for (const grapheme of new Set(texts.flatMap(graphemesOf))) {
    const picture = emojiPicture(grapheme);
    if (picture) graphemeImages[grapheme] = picture;
    else letters += grapheme + plain(grapheme);
  }
  const { fonts, missing } = await fontsFor(withoutInvisibles(letters));
  const canDraw = (form: string) =>
    !PRIVATE_USE.test(form) && !Array.from(form).some((character) => missing.has(character));

  const bestForm = (grapheme: string) =>
    graphemeImages[grapheme]
      ? grapheme
      : ([withoutInvisibles(grapheme), plain(grapheme)].find(canDraw) ?? '…');

  /** An ellipsis stands for each run that no font covers. */
  const drawable = (text: string) =>
    graphemesOf(text)
      .map(bestForm)
      .join('')
      .replace(/…(\s*…)+/g, '…');

  return { fonts, graphemeImages, drawable };
}
