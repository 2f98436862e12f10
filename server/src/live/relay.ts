/**
 * Carries events between nodes by LISTEN and NOTIFY, on one connection a node.
 * Events are not stored. Whenever one may have been lost, clients are made to catch up instead.
 */
import { SECOND } from '@music-social/core';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { connectionTo } from '../db/database';
import type { Log } from '../log';
import type { Events, Notice } from './events';
import { parcelJoiner, toParcels } from './parcels';

const RELAY_NAME = 'music-social relay';
const CHANNEL = 'music_social';
const ROLL_CALL_INTERVAL = 2 * SECOND;
/** Milliseconds between batches, at least. Each NOTIFY takes a lock that the whole database shares. */
const BATCH_GAP = 20;
const RECONNECT_DELAY = SECOND / 2;

interface Batch {
  notices: Notice[];
  /** `rejoined` follows a gap in which this node told the others nothing. */
  status: 'present' | 'rejoined' | 'leaving';
}

export class Relay {
  #outgoing: Notice[] = [];
  #connected = false;
  #closing = false;
  #wake = () => {};
  #running = Promise.resolve();
  /** The other nodes' last words, by the process ID of their connections. */
  readonly #peers = new Map<number, Batch['status']>();

  constructor(
    private readonly databaseUrl: string,
    private readonly log: Log,
  ) {}

  /** Whatever is sent while a batch is on its way goes in the next one. */
  send = (notice: Notice): void => {
    if (this.#connected && this.#outgoing.push(notice) === 1) setImmediate(() => this.#wake());
  };

  /** Resolves once this node hears the others, or has failed to and will keep trying. */
  start(events: Events): Promise<void> {
    return new Promise((started) => {
      this.#running = this.#stayConnected(events, started);
    });
  }

  /** Sends what is still waiting first. */
  async close(): Promise<void> {
    this.#closing = true;
    this.#wake();
    await this.#running;
  }

  async #stayConnected(events: Events, started: () => void) {
    for (let status: Batch['status'] = 'present'; !this.#closing; status = 'rejoined') {
      const client = new pg.Client({
        ...connectionTo(this.databaseUrl),
        query_timeout: 10 * SECOND,
      });
      // The next query reports the same failure.
      client.on('error', () => undefined);
      try {
        await this.#listen(client, events);
        this.#connected = true;
        await this.#notify(client, status);
        if (status === 'rejoined') {
          this.log.warn('live events resumed');
          events.endEveryStream();
        }
        started();
        await this.#work(client, events);
      } catch (error) {
        if (this.#connected) this.log.error({ err: error }, 'live events between nodes interrupted');
        this.#connected = false;
        this.#outgoing = [];
        this.#peers.clear();
        started();
        await sleep(RECONNECT_DELAY);
      } finally {
        void client.end();
      }
    }
  }

  async #listen(client: pg.Client, events: Events) {
    await client.connect();
    // Named here, because a name in DATABASE_URL would win over one in the options.
    const { rows } = await client.query<{ pid: number }>(
      `select pg_backend_pid() as pid, set_config('application_name', $1, false)`,
      [RELAY_NAME],
    );
    const join = parcelJoiner<Batch>();
    client.on('notification', ({ processId, payload = '' }) => {
      const batch = processId !== rows[0]?.pid && join(payload);
      if (!batch) return;
      this.#peers.set(processId, batch.status);
      for (const notice of batch.notices) events.deliver(notice);
      if (batch.status === 'rejoined') events.endEveryStream();
    });
    await client.query(`listen ${CHANNEL}`);
  }

  async #work(client: pg.Client, events: Events) {
    let due = true;
    const rollCalls = setInterval(() => {
      due = true;
      this.#wake();
    }, ROLL_CALL_INTERVAL);
    try {
      while (!this.#closing) {
        if (due) {
          due = false;
          if (await this.#someNodeVanished(client)) events.endEveryStream();
        } else if (this.#outgoing.length)
          await Promise.all([this.#notify(client, 'present'), sleep(BATCH_GAP)]);
        else await new Promise<void>((resolve) => (this.#wake = resolve));
      }
      await this.#notify(client, 'leaving');
    } finally {
      clearInterval(rollCalls);
    }
  }

  async #notify(client: pg.Client, status: Batch['status']) {
    const batch: Batch = { status, notices: this.#outgoing.splice(0) };
    await client.query({
      name: 'notify',
      text: `select count(pg_notify('${CHANNEL}', parcel)) from unnest($1::text[]) parcel`,
      values: [toParcels(batch)],
    });
  }

  /** A node that died may have committed a write and never announced it. This also proves our own connection. */
  async #someNodeVanished(client: pg.Client): Promise<boolean> {
    const known = [...this.#peers.keys()];
    const { rows } = await client.query<{ pid: number }>(
      `select pid from pg_stat_activity
      where application_name = $1 and datname = current_database() and pid <> pg_backend_pid()`,
      [RELAY_NAME],
    );
    for (const { pid } of rows) if (!this.#peers.has(pid)) this.#peers.set(pid, 'present');
    const gone = known.filter((pid) => !rows.some((row) => row.pid === pid));
    const vanished = gone.some((pid) => this.#peers.get(pid) !== 'leaving');
    for (const pid of gone) this.#peers.delete(pid);
    return vanished;
  }
}
