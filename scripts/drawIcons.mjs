/** Draws the app's icons and splash screens from its mark: `npm run icons`. */
import sharp from 'sharp';
import { markSvg } from '../core/src/mark.ts';
import { palettes } from '../core/src/palette.ts';

function draw(name, { span, colours = palettes.dark, ground, pixels = 1024 }) {
  const picture = sharp(Buffer.from(markSvg({ span, colours, pixels })));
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
