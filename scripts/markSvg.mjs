import { MARK } from '../mobile/src/theme/mark.ts';

const { bars, barWidth, gap } = MARK;
const markWidth = bars.length * (barWidth + gap) - gap;

/** The app's mark in the middle of a square. `span` is the share of the width that it takes. */
export function markSvg({ span, colours, pixels }) {
  const side = markWidth / span;
  const shapes = bars.map(({ height, colour }, index) => {
    const x = (side - markWidth) / 2 + index * (barWidth + gap);
    return `<rect x="${x}" y="${(side - height) / 2}" width="${barWidth}" height="${height}" rx="${barWidth / 2}" fill="${colours[colour]}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">${shapes.join('')}</svg>`;
}
