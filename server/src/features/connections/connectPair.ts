import type { Connection, TokenClaims } from '@music-social/core';
import { randomUUID } from 'node:crypto';
import { idInUse } from '../../http/errors';
import type { Services } from '../../services';
import { recordScan } from './recordScans';

interface NewMeeting {
  /** Given again, it returns the first result and changes nothing. */
  id?: string;
  scannerId: string;
  ownerId: string;
  method: Connection['method'];
  showId?: string | null;
  /** Who chose the show, and so is marked as being there. Nobody, unless given. */
  chooserId?: string;
  scannerNote?: string | null;
  ownerNote?: string | null;
  metAt?: Date;
  /** The token that was scanned. Without one, a person whom the owner removed is refused. */
  claims?: Pick<TokenClaims, 'issuedAt' | 'edition'>;
}

export interface Connected {
  created: boolean;
  /** As the scanner sees it. */
  connection: Connection;
}

/**
 * Connects two members, or adds a meeting to their connection, and tells both. Resolves to undefined when
 * a block or removal stands between them. It is its own transaction, so call it outside one.
 */
export async function connectPair(
  { pool, clock, events }: Services,
  meeting: NewMeeting,
): Promise<Connected | undefined> {
  const { scannerId, ownerId, claims } = meeting;
  const result = await recordScan(pool, {
    id: meeting.id ?? randomUUID(),
    scanner: scannerId,
    owner: ownerId,
    method: meeting.method,
    show: meeting.showId,
    chooser: meeting.chooserId,
    scanner_note: meeting.scannerNote,
    owner_note: meeting.ownerNote,
    met_at: meeting.metAt,
    issued_at: claims?.issuedAt,
    edition: claims?.edition,
    now: clock.now(),
  });
  if (result?.outcome === 'id_in_use') throw idInUse();
  if (!result?.scanner_view) return undefined;
  // A repeat has no owner's view, because it changed nothing.
  if (result.owner_view) {
    events.publish([ownerId], 'connection', result.owner_view);
    events.publish([scannerId], 'connection', result.scanner_view);
  }
  return { created: result.outcome === 'created', connection: result.scanner_view };
}
