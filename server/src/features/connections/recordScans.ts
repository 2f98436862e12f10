/** Scans that arrive together are saved in one transaction. Each is answered only after its commit. */
import type { Connection } from '@music-social/core';
import type pg from 'pg';
import { batched } from '../../db/batched';
import { isLockTimeout, isPassingFailure } from '../../db/failures';
import { prepared } from '../../db/prepared';

/** Larger groups save little more, and leave the database's other cores idle. */
export const MAX_GROUP_SIZE = 8;

/** SQL's type `scan`, and the time. */
interface Scan {
  id: string;
  scanner: string;
  owner: string;
  method: Connection['method'];
  show?: string | null;
  chooser?: string;
  scanner_note?: string | null;
  owner_note?: string | null;
  met_at?: Date;
  issued_at?: Date;
  edition?: number;
  now: Date;
}

interface Result {
  meeting: string;
  outcome: 'created' | 'existing' | 'refused' | 'id_in_use';
  scanner_view: Connection | null;
  owner_view: Connection | null;
}

/** The second of the two statements behind POST /connections. It takes a list of scans, as JSON. */
export const connectPairs = prepared<Result, [scans: string, now: Date | undefined]>(
  'connect-pairs',
  'select * from connect_pairs($1, $2)',
);

/** Groups in which no member or ID comes twice, so that no scan depends on another in its group. */
function independentGroups(scans: Scan[]): Scan[][] {
  const groups: Scan[][] = [];
  const nextGroupOf = new Map<string, number>();
  let firstWithRoom = 0;
  for (const scan of scans) {
    const names = [scan.id, scan.scanner, scan.owner];
    const place = Math.max(firstWithRoom, ...names.map((name) => nextGroupOf.get(name) ?? 0));
    if ((groups[place] ??= []).push(scan) === MAX_GROUP_SIZE) firstWithRoom = place + 1;
    for (const name of names) nextGroupOf.set(name, place + 1);
  }
  return groups;
}

/** Each scan of the group, with its result to come. */
function saveGroup(pool: pg.Pool, group: Scan[]): [Scan, Promise<Result | undefined>][] {
  const saving = connectPairs(pool, JSON.stringify(group), group.at(-1)?.now);
  async function resultOf(scan: Scan) {
    try {
      return (await saving).find(({ meeting }) => meeting === scan.id);
    } catch (error) {
      if (group.length === 1 || (isPassingFailure(error) && !isLockTimeout(error))) throw error;
      // One scan's fault, such as a show that is locked or has just been deleted, must not fail the others.
      return saveGroup(pool, [scan])[0]?.[1];
    }
  }
  return group.map((scan) => [scan, resultOf(scan)]);
}

// No scan waits for another group, so events go out in the order of the commits.
export const recordScan = batched<Scan, Promise<Result | undefined>>(async (pool, scans) => {
  const results = new Map(independentGroups(scans).flatMap((group) => saveGroup(pool, group)));
  return scans.map((scan) => results.get(scan));
});
