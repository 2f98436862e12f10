import type { Config } from './config';
import { type Database, type DatabaseOptions, openDatabase } from './db/database';
import { Events } from './live/events';
import { Relay } from './live/relay';
import { createLog, type Log } from './log';
import { createMailer, type Mailer } from './mail/mailer';
import { type Clock, systemClock } from './time/clock';

/** Everything that routes and commands work with. */
export interface Services extends Database {
  config: Config;
  clock: Clock;
  log: Log;
  mailer: Mailer;
  events: Events;
}

interface Options extends DatabaseOptions {
  clock?: Clock;
  log?: Log;
  mailer?: Mailer;
}

export async function openServices(config: Config, options: Options = {}): Promise<Services> {
  const {
    clock = systemClock,
    log = createLog(config.logLevel),
    mailer = createMailer(config, log),
  } = options;
  const database = await openDatabase(config, options);
  const relay = config.databaseUrl ? new Relay(config.databaseUrl, log) : undefined;
  const events = new Events(relay?.send);
  await relay?.start(events);
  async function close() {
    await relay?.close();
    await database.close();
  }
  return { ...database, close, config, clock, log, mailer, events };
}
