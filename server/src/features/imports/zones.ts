import { IANAZone } from 'luxon';

// Luxon takes these too, but reads BST as Bangladesh's time, and EST with no summer time.
const ABBREVIATION = /^(?!UTC|GMT|CET)[A-Z]{3}$/i;

/** Whether a file's name for a time zone, such as `Europe/London`, can mean only one thing. */
export const isZoneName = (name: string): boolean =>
  !ABBREVIATION.test(name) && IANAZone.create(name).isValid;
