import sharp from 'sharp';
import { PHONE } from '../support/browser';

export interface Column {
  caption: string;
  /** Dark, then light. */
  pictures: Buffer[];
}

const { width, height } = PHONE.viewport;
const [GAP, CAPTION] = [10, 36];

/** Sets captioned columns side by side in one file. */
export function saveContactSheet(columns: Column[], file: string) {
  const layers = columns.flatMap(({ caption, pictures }, index) => {
    const left = index * (width + GAP);
    const words = `<svg width="${width}" height="${CAPTION}"><text x="6" y="26" font-size="22" font-family="sans-serif" fill="white">${caption}</text></svg>`;
    return [
      { input: Buffer.from(words), left, top: 0 },
      ...pictures.map((input, row) => ({ input, left, top: CAPTION + row * (height + GAP) })),
    ];
  });
  const size = { width: columns.length * (width + GAP), height: CAPTION + 2 * height + GAP };
  return sharp({ create: { ...size, channels: 3, background: '#56627B' } })
    .composite(layers)
    .toFile(file);
}
