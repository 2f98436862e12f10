/** Talks to a test server over HTTP. API, app and browser tests all set their scenes with it. */
import type { Me } from '@music-social/core';

export const CITIES = {
  berlin: '2950159',
  newYork: '5128581',
  london: '2643743',
  portlandOregon: '5746545',
  portlandMaine: '4975802',
};

export interface Fault {
  /** The method and the route as declared: `POST /connections/:id/messages`. */
  route: string;
  /** Only this session's requests. */
  token?: string;
  /** One unless given. */
  times?: number;
  delay?: number;
  status?: number;
  /** Cut the connection before the route runs, or after it has committed. */
  drop?: 'request' | 'reply';
}

// Tests read replies freely.
type Json = ReturnType<typeof JSON.parse>;

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed when the reply is JSON, and text otherwise. */
  body: Json;
}

// Taken now, because Expo's test set-up replaces the global.
const { fetch } = globalThis;

const unique = () => Math.random().toString(36).slice(2, 10);

export class Caller {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  get headers(): Record<string, string> {
    return this.token ? { authorization: `Bearer ${this.token}` } : {};
  }

  /** Sends forms as they are, and anything else as JSON. */
  async send(method: string, path: string, body?: unknown): Promise<Reply> {
    const isForm = body instanceof FormData || body instanceof URLSearchParams;
    const response = await fetch(new URL(path, this.url).href, {
      method,
      headers: {
        ...this.headers,
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  get = (path: string) => this.send('GET', path);
  post = (path: string, body?: unknown) => this.send('POST', path, body);
  put = (path: string, body?: unknown) => this.send('PUT', path, body);
  patch = (path: string, body?: unknown) => this.send('PATCH', path, body);
  delete = (path: string) => this.send('DELETE', path);
}

/** The body of a reply that must have succeeded. */
export async function ok(pending: Promise<Reply>): Promise<Json> {
  const { status, body } = await pending;
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

export type Member = Caller & Me & { token: string };

/** Someone with no session, who can also read the server's mail and arrange its faults. */
export class Visitor extends Caller {
  async mailTo(email: string): Promise<{ to: string; subject: string; text: string }[]> {
    return (await ok(this.get('/__test/mail'))).filter(({ to }: { to: string }) => to === email);
  }

  async latestCode(email: string): Promise<string> {
    const code = (await this.mailTo(email))
      .map(({ subject }) => /^\d{6}/.exec(subject)?.[0])
      .findLast(Boolean);
    if (!code) throw new Error(`No code was mailed to ${email}`);
    return code;
  }

  async signIn(email: string): Promise<Caller> {
    await ok(this.post('/auth/code', { email }));
    const { token } = await ok(this.post('/auth/verify', { email, code: await this.latestCode(email) }));
    return new Caller(this.url, token);
  }

  async signUp(
    displayName = 'Sam',
    details: Record<string, unknown> & { email?: string } = {},
  ): Promise<Member> {
    const handle = `${displayName
      .toLowerCase()
      .replace(/[^a-z]/g, '')
      .slice(0, 10)}_${unique()}`;
    const { email = `${handle}@example.com`, ...profile } = details;
    const caller = await this.signIn(email);
    const me = await ok(caller.put('/me', { handle, displayName, cityId: CITIES.berlin, ...profile }));
    return Object.assign(caller, me);
  }

  misbehave = (fault: Fault) => ok(this.post('/__test/faults', fault));
  behave = () => ok(this.delete('/__test/faults'));
}

/** `scanner` scans `owner`'s code. Resolves to the connection as the scanner sees it. */
export async function connect(scanner: Caller, owner: Caller, details: object = {}): Promise<Json> {
  const { token } = await ok(owner.get('/connect/code'));
  return ok(scanner.post('/connections', { token, ...details }));
}

export function addVenue(member: Caller, details: object = {}): Promise<Json> {
  return ok(
    member.post('/places', {
      name: `Club ${unique()}`,
      lat: 52.511,
      lng: 13.443,
      cityId: CITIES.berlin,
      ...details,
    }),
  );
}

/** A show at a new Berlin venue, an hour from now, unless `details` says otherwise. */
export async function addShow(member: Caller, details: Record<string, unknown> = {}): Promise<Json> {
  const venuePlaceId = details.venuePlaceId ?? (await addVenue(member)).id;
  const startsAt = new Date(Date.now() + 3_600_000).toISOString();
  return ok(member.post('/shows', { artist: `Band ${unique()}`, startsAt, ...details, venuePlaceId }));
}
