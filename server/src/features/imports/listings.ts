/** What a file says about one event, whatever its format. */
import type { Point } from '@music-social/core';

export interface ListedDate {
  /** As the API takes them: with an offset, or with none for the venue's wall clock. */
  startsAt: string;
  endsAt?: string;
  /** For a repeating event, the date that the series gives this one. It stays the same when the show is moved. */
  seriesDate?: string;
}

export interface Listing {
  artist: string;
  venue?: string;
  address?: string;
  point?: Point;
  stage?: string;
  uid?: string;
  /** Undefined when the file doesn't say. */
  cancelled?: boolean;
  dates(venueZone: string, now: Date): ListedDate[];
}

export interface ListingRow {
  line: number;
  /** Throws a Skip when the row is malformed. */
  read(): Listing;
}
