/** Every route in the API's own description gets requests that fit its schema, and the same with one part spoiled. */
import { DAY, parseLink, readToken } from '@music-social/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitting, hostile, hostileText } from './support/badValues';
import { CITIES, ok } from './support/client';
import { readScreens, setScene, TAG_ID } from './support/scene';
import { serverForSuite } from './support/suite';

const settings = { seed: 1, numRuns: Number(process.env.BAD_INPUT_RUNS ?? 40) };

const server = await serverForSuite({ WRITES_PER_MINUTE: '1000000' });
const { mira, jonas, theo } = await setScene(server);
const code = await ok(jonas.get('/connect/code'));
const screens = await readScreens(mira);
const shows = (await ok(mira.get(`/shows?city=${CITIES.berlin}`))).items;
const idsIn = (value) => [...new Set(JSON.stringify(value).match(/(?<="id":")[\da-f-]{36}/g))];
const listed = (path) => screens[path].items.map(({ id }) => id);
const people = screens['/connections'].items.map(({ person }) => person.id);
const inDays = (days) => new Date(Date.now() + days * DAY).toISOString();
const hidden = [...(await ok(server.get(code.url))).matchAll(/type="hidden" name="(\w+)" value="(.*?)"/g)];

const REAL = {
  ...Object.fromEntries(hidden.map(([, name, value]) => [name, [value]])),
  email: [jonas.email, 'new@example.com'],
  visitorEmail: [jonas.email, 'new@example.com'],
  handle: [jonas.handle, 'unclaimed'],
  token: [code.token],
  t: [code.token],
  tagId: [TAG_ID],
  city: [CITIES.berlin],
  cityId: [CITIES.berlin],
  userId: people,
  inviteeIds: people,
  subjectId: idsIn(screens),
  showId: shows.map(({ id }) => id),
  venuePlaceId: shows.map(({ venuePlaceId }) => venuePlaceId),
  slug: screens['/meetups'].items.map(({ shareUrl }) => shareUrl.split('/').pop()),
  startsAt: [inDays(3), inDays(3).slice(0, 16)],
  endsAt: [inDays(4)],
  from: [inDays(0).slice(0, 10)],
  to: [inDays(30).slice(0, 10)],
  lat: ['52.5'],
  lng: ['13.4'],
  meetingId: screens[`/connections/${listed('/connections')[0]}`].meetings.map(({ id }) => id),
  ...Object.fromEntries(['mine', 'connections', 'past'].map((flag) => [flag, ['true', 'false']])),
  cursor: [''],
  before: [''],
};
const RECORDS = {
  shows: REAL.showId,
  journal: screens['/journal'].items.map(({ show }) => show.id),
  posts: listed('/pulse'),
  ...Object.fromEntries(
    ['connections', 'chats', 'meetups', 'visitors'].map((name) => [name, listed(`/${name}`)]),
  ),
};

function requestsFor(route, { parameters = [], requestBody }) {
  const known = (name) => REAL[name];
  const part = (place) => {
    const own = parameters.filter((parameter) => parameter.in === place);
    const properties = Object.fromEntries(own.map(({ name, schema }) => [name, schema]));
    const required = own.filter((parameter) => parameter.required).map(({ name }) => name);
    const records = RECORDS[route.split('/')[1]] ?? idsIn(screens);
    return fitting({ type: 'object', properties, required }, '', (name) =>
      name === 'id' ? records : known(name),
    );
  };
  const [type, { schema } = {}] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const fields = [schema, ...(schema?.anyOf ?? schema?.oneOf ?? [])].flatMap((shape) =>
    Object.keys(shape?.properties ?? {}),
  );
  const spots = [
    ...parameters.map((parameter) => [parameter.in, parameter.name]),
    ...fields.map((name) => ['body', name]),
  ];
  return fc
    .record({
      path: part('path'),
      query: part('query'),
      body: schema ? fitting(schema, '', known) : fc.constant(undefined),
      spot: fc.option(fc.constantFrom(['body'], ...spots, ...spots), { freq: 4 }),
      value: hostile,
    })
    .map(({ spot, value, ...request }) => {
      const [place, name] = spot ?? [];
      return {
        type,
        ...request,
        ...(place && { [place]: name ? { ...request[place], [name]: value } : value }),
      };
    });
}

const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? ''));
const asForm = (values) =>
  new URLSearchParams(Object.entries(values ?? {}).map(([name, value]) => [name, asText(value)]));

async function send(caller, method, route, { path, query, body, type }) {
  const address = route.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(asText(path[name])));
  const sent = type?.includes('form') ? asForm(body) : body;
  return caller.send(method, `${address}?${asForm(query)}`, method === 'GET' ? undefined : sent);
}

const ENDS_SESSION = 4;

// Routes that take things away go last, so that the others have something to work on.
function harm([method, route]) {
  if (['POST /auth/sign-out', 'DELETE /me'].includes(`${method} ${route}`)) return ENDS_SESSION;
  if (method === 'GET') return 0;
  if (/blocks/.test(route)) return 3;
  return method === 'DELETE' || /cancel/.test(route) ? 2 : 1;
}
const operations = Object.entries((await ok(server.get('/openapi.json'))).paths)
  .flatMap(([route, methods]) =>
    Object.entries(methods).map(([method, spec]) => [method.toUpperCase(), route, spec]),
  )
  .filter(([, route]) => route !== '/stream')
  .sort((one, other) => harm(one) - harm(other));

test.each(operations)('%s %s', async (method, route, spec) => {
  const ends = harm([method, route]) === ENDS_SESSION;
  // Between them they own, and are invited to, every kind of record.
  const callers = ends ? [await server.signUp()] : [mira, jonas, mira, theo];
  // Each route starts with its limits unspent.
  await server.db.deleteFrom('rate_limits').execute();
  const takesInput = method !== 'GET' || spec.parameters?.length;
  for (const [index, request] of fc.sample(requestsFor(route, spec), takesInput ? settings : 1).entries()) {
    const { status } = await send(callers[index % callers.length], method, route, request);
    expect(status, JSON.stringify(request).slice(0, 2000)).toBeLessThan(500);
    if (!ends) expect(status).not.toBe(401);
  }
});

test('no route fails on a body that is not what it claims to be', async () => {
  const member = await server.signUp();
  const bodies = [
    ['application/json', '{"a":'],
    ['application/json', '{"__proto__":{"a":1}}'],
    ['application/json', '['.repeat(30_000) + ']'.repeat(30_000)],
    ['text/plain', 'hello'],
    ['application/x-www-form-urlencoded', 'a=%zz&a=1&owner=1&owner=2&visitorName=a&visitorName=b'],
    ['multipart/form-data', 'x'],
    [
      'multipart/form-data; boundary=x',
      '--x\r\ncontent-disposition: form-data; name="a"; filename="a"\r\n\r\ncut',
    ],
  ];
  for (const [method, route] of operations.filter(
    (operation) => operation[0] !== 'GET' && harm(operation) < ENDS_SESSION,
  )) {
    for (const [type, body] of bodies) {
      const headers = { ...member.headers, 'content-type': type };
      const reply = await fetch(server.url + route.replace(/\{\w+\}/g, jonas.id), { method, headers, body });
      expect(reply.status, `${method} ${route} as ${type}: ${await reply.text()}`).toBeLessThan(500);
    }
  }
});

test('a coordinate a hair from zero is taken as zero', async () => {
  const place = await ok(
    theo.post('/places', { name: 'Null Island', lat: 5e-324, lng: 1e-200, cityId: CITIES.berlin }),
  );
  expect(place).toMatchObject({ lat: 0, lng: 0 });
});

test('no path under the web app fails or reaches outside it', async () => {
  for (const file of [
    '%00',
    '..%2f..%2fpackage.json',
    '%2e%2e%5cpackage.json',
    'a'.repeat(5000),
    '%zz',
    '',
  ]) {
    for (const folder of ['/app/', '/app/assets/', '/app/assets/..%2f..%2f']) {
      const { statusCode, body } = await server.app.inject(folder + file);
      expect(statusCode, folder + file).toBeLessThan(500);
      expect(body).not.toContain('"dependencies"');
    }
  }
});

test('the link and token parsers answer any text', () => {
  const spoiled = (text) =>
    fc
      .tuple(fc.nat(text.length), hostileText)
      .map(([at, junk]) => text.slice(0, at) + junk + text.slice(at + 1));
  fc.assert(
    fc.property(spoiled(code.url), spoiled(code.token), (link, token) => {
      expect(parseLink(link, server.url)?.handle ?? 'none').toMatch(/^\w{3,20}$/);
      expect(() => readToken(token)).not.toThrow();
    }),
    { ...settings, numRuns: settings.numRuns * 20 },
  );
});
