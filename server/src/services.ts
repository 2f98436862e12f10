import type { Config } from './config';
import { type Database, openDatabase } from './db/database';
import type { Embedded } from './db/embedded';
import { Events } from './live/events';
import { createMailer, type Mailer } from './mail/mailer';
import { type Clock, systemClock } from './time/clock';

/** Everything that routes and commands work with. */
export interface Services extends Database {
  config: Config;
  clock: Clock;
  mailer: Mailer;
  events: Events;
}

interface Replacements {
  clock?: Clock;
  mailer?: Mailer;
  embedded?: Embedded;
}

export async function openServices(config: Config, replacements: Replacements = {}): Promise<Services> {
  const { clock = systemClock, mailer = createMailer(config), embedded } = replacements;
  return { ...(await openDatabase(config, embedded)), config, clock, mailer, events: new Events() };
}
