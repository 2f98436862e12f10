export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Keeps an Arabic or Hebrew name from turning the words around it back to front. */
export const isolated = (name: string) => (RIGHT_TO_LEFT.test(name) ? `\u2068${name}\u2069` : name);

/** Dot-separated details, without those that are missing. */
export const dotted = (...details: (string | false | null | undefined)[]) =>
  details.flatMap((detail) => (detail ? isolated(detail) : [])).join(' · ');
