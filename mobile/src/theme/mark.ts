const HEIGHTS = [14, 34, 56, 34, 10, 34, 56, 34, 14];

/** Our mark: two sound waves that meet. The app's icons are drawn from it too. */
export const MARK = {
  barWidth: 8,
  gap: 5,
  bars: HEIGHTS.map((height, index) => ({ height, colour: index > 4 ? 'text' : 'accent' }) as const),
};
