/** Draws the app's icons and splash screens from its mark: `npm run icons`. */
import sharp from 'sharp';
import { palettes } from '../core/src/palette.ts';
import { MARK } from '../mobile/src/theme/mark.ts';

const { bars, barWidth, gap } = MARK;
const markWidth = bars.length * (barWidth + gap) - gap;

/** `span` is the share of the picture's width that the mark takes. */
function draw(name, { span, colours = palettes.dark, ground, pixels = 1024 }) {
  const side = markWidth / span;
  const shapes = bars.map(({ height, colour }, index) => {
    const x = (side - markWidth) / 2 + index * (barWidth + gap);
    return `<rect x="${x}" y="${(side - height) / 2}" width="${barWidth}" height="${height}" rx="${barWidth / 2}" fill="${colours[colour]}"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">${shapes.join('')}</svg>`;
  const picture = sharp(Buffer.from(svg));
  return (ground ? picture.flatten({ background: ground }) : picture).toFile(`mobile/assets/${name}.png`);
}

await Promise.all([
  // The App Store refuses an icon with transparency.
  draw('icon', { span: 0.72, ground: palettes.dark.page }),
  // Android may crop to a circle of 61% of the width.
  draw('adaptive-icon', { span: 0.5 }),
  draw('splash-dark', { span: 0.6 }),
  draw('splash-light', { span: 0.6, colours: palettes.light }),
  draw('favicon', { span: 0.9, ground: palettes.dark.page, pixels: 96 }),
]);
