/** Starts the real server on a free port, with temporary storage, captured mail and a clock that tests can move. */
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { buildApp } from '../../src/app';
import { readConfig } from '../../src/config';
import { connectDatabase, type Db } from '../../src/db/database';
import { isPoolClosed } from '../../src/db/failures';
import { Refusal } from '../../src/http/errors';
import type { App } from '../../src/http/routes';
import type { Mail } from '../../src/mail/mailer';
import { openServices } from '../../src/services';
import { Visitor } from './client';
import { inMemoryDatabase, postgresDatabase } from './database';
import { checkReplies } from './replyCheck';
import { addStandIn } from './standIn';

class MovableClock {
  #ahead = 0;
  now = () => new Date(Date.now() + this.#ahead);
  advance = (milliseconds: number) => void (this.#ahead += milliseconds);
  /** Jumps to a moment, and keeps ticking from there. */
  set = (moment: Date | string) => void (this.#ahead = new Date(moment).getTime() - Date.now());
  reset = () => void (this.#ahead = 0);
}

/** Holds a free port while the server gets ready, since links need it before the server listens. */
export async function reservePort() {
  const holder = createServer().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  const { port } = holder.address() as AddressInfo;
  return { port, release: () => new Promise((resolve) => holder.close(resolve)) };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** `fill` works on the database before any migration has run. */
export async function startServer(
  settings: Record<string, string> = {},
  inFront?: (app: App) => void,
  fill?: (db: Db) => Promise<unknown>,
) {
  const { port, release } = await reservePort();
  const cluster = settings.DATABASE_URL ? undefined : process.env.TEST_DATABASE_URL;
  const postgres = cluster ? await postgresDatabase(cluster) : undefined;
  const url = `http://127.0.0.1:${port}`;
  const config = readConfig({
    PORT: String(port),
    PUBLIC_URL: url,
    LOG_LEVEL: 'error',
    DATABASE_URL: postgres?.url,
    ...settings,
  });
  const embedded = config.databaseUrl || settings.DATA_DIR ? undefined : await inMemoryDatabase();
  if (fill) {
    const { db, pool } = await connectDatabase(config, embedded);
    await fill(db).finally(() => pool.end());
  }
  const mail: Mail[] = [];
  const clock = new MovableClock();
  const services = await openServices(config, {
    clock,
    serving: true,
    mailer: settings.SMTP_URL ? undefined : { send: async (message) => void mail.push(message) },
    embedded,
  });
  const app = await buildApp(services, (front) => {
    addStandIn(front, mail);
    checkReplies(front);
    // The server's own log leaves out error messages, which may quote what a person typed.
    front.addHook('onError', async (_request, _reply, error) => {
      if (
        !(error instanceof Refusal) &&
        !error.statusCode &&
        !isPoolClosed(error) &&
        config.logLevel !== 'silent'
      )
        console.error(error);
    });
    inFront?.(front);
  });
  await app.ready();
  await release();
  await app.listen({ port, host: '127.0.0.1' });

  async function stop() {
    const closed = app.close();
    app.server.closeAllConnections();
    await closed;
    await services.close();
    await postgres?.drop();
  }
  return Object.assign(new Visitor(url), { app, services, db: services.db, clock, mail, stop });
}
