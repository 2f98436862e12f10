/** Writes an address from its parts, in the order that its country uses. */
const POSTCODE_LAST = ['US', 'CA', 'GB', 'IE', 'AU', 'NZ', 'ZA', 'IN', 'SG'];
const NUMBER_FIRST = [...POSTCODE_LAST, 'FR', 'LU'];

type Parts = Partial<Record<'street' | 'number' | 'postcode' | 'town', string>>;

const joined = (parts: (string | undefined)[], separator = ' ') => parts.filter(Boolean).join(separator);

export function writeAddress({ street, number, postcode, town }: Parts, country: string): string | undefined {
  if (!street) return undefined;
  const house = NUMBER_FIRST.includes(country) ? [number, street] : [street, number];
  const area = POSTCODE_LAST.includes(country) ? [town, postcode] : [postcode, town];
  return joined([joined(house), joined(area)], ', ');
}
