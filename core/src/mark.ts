/** Our mark: two sound waves that meet. The app, its icons and the public pages all draw it from here. */
const HEIGHTS = [14, 34, 56, 34, 10, 34, 56, 34, 14];

export const MARK = {
  barWidth: 8,
  gap: 5,
  bars: HEIGHTS.map((height, index) => ({ height, colour: index > 4 ? 'text' : 'accent' }) as const),
};

interface Drawing {
  /** The share of the width that the mark takes. */
  span: number;
  colours: { accent: string; text: string };
  pixels: number;
}

/** The mark in the middle of a square. */
export function markSvg({ span, colours, pixels }: Drawing): string {
  const { bars, barWidth, gap } = MARK;
  const markWidth = bars.length * (barWidth + gap) - gap;
  const side = markWidth / span;
  const shapes = bars.map(({ height, colour }, index) => {
    const x = (side - markWidth) / 2 + index * (barWidth + gap);
    return `<rect x="${x}" y="${(side - height) / 2}" width="${barWidth}" height="${height}" rx="${barWidth / 2}" fill="${colours[colour]}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" aria-hidden="true" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">${shapes.join('')}</svg>`;
}
