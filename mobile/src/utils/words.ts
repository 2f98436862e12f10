export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

/** Dot-separated details, without those that are missing. */
export const dotted = (...details: (string | false | null | undefined)[]) =>
  details.filter(Boolean).join(' · ');
