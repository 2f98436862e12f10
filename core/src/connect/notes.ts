import { countCharacters } from '../text';

export const MAX_NOTE_LENGTH = 1000;

/** A later meeting's note goes below the earlier one. The same words sent again are not repeated. */
export function joinNotes(earlier?: string | null, later?: string | null): string | null {
  if (!earlier || !later) return earlier || later || null;
  return `\n\n${earlier}`.endsWith(`\n\n${later}`) ? earlier : `${earlier}\n\n${later}`;
}

/** What later meetings have put below `earlier` to make `joined`. Empty if that is not how it changed. */
export function notesAddedTo(earlier: string, joined: string | null): string {
  const start = earlier && `${earlier}\n\n`;
  return joined?.startsWith(start) ? joined.slice(start.length) : '';
}

/** Joined notes can pass the limit, and editing them must not force a cut. */
export const noteLimit = (current?: string | null) =>
  Math.max(MAX_NOTE_LENGTH, countCharacters(current ?? ''));
