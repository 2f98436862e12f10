import { act, screen, waitFor } from '@testing-library/react-native';
import { randomBytes } from 'node:crypto';
import { Linking, Platform } from 'react-native';
import { ok } from '../../server/test/support/client';
import { nfc } from '../src/services/adapters/nfc';
import { TAG_PROBLEMS } from '../src/services/tagProblems';
import { freshPhone, launch, relaunch, server, setSignal, tap, type } from './support/app';
import { chip, linksOn, reader } from './support/fakes/nfc';

const IOS = Platform.OS === 'ios';
const LINKED = 'Your tag is linked and ready to tap.';

const unusedId = () => randomBytes(12).toString('hex');
const linkTo = (tagId) => `${process.env.TEST_SERVER_URL}/t/${tagId}`;
const tagOf = async (member) => (await ok(member.get('/me/tag'))).tag;
const waiting = () => waitFor(() => expect(reader.request).toBeDefined());

async function memberWithTag() {
  const member = await server.signUp('Noor');
  const tag = await ok(member.put('/me/tag', { tagId: unusedId() }));
  return { member, tag };
}

async function openTagScreen(member) {
  await launch(member);
  await tap(/^Connect(,|$)/);
  await tap(/^(Your tag is|Order or Link a Tag)/);
}

async function hold(button, tag) {
  await tap(button);
  await waiting();
  act(() => reader.present(tag));
}

async function expectOutcome(message) {
  await screen.findByText(message);
  expect(reader.request).toBeUndefined();
}

test('a blank tag is written, tested, paused, replaced and unlinked', async () => {
  const sam = await server.signUp();
  const sticker = chip();
  await openTagScreen(sam);
  await hold('Link a Tag', sticker);
  await expectOutcome(LINKED);
  const first = await tagOf(sam);
  expect(linksOn(sticker)).toEqual([first.url]);
  // One short well-known URI record, with "http://" as its one-byte prefix.
  expect(sticker.bytes.slice(0, 5)).toEqual([0xd1, 1, first.url.length - 6, 0x55, 3]);

  await hold('Test Tag', sticker);
  await expectOutcome("That's your tag, and it works.");
  await hold('Test Tag', chip());
  await expectOutcome(TAG_PROBLEMS.notYours);

  await tap('Pause tag');
  await screen.findAllByText('Your tag is paused');
  expect((await tagOf(sam)).paused).toBe(true);

  await hold('Replace tag', sticker);
  await expectOutcome(LINKED);
  const second = await tagOf(sam);
  expect(second.url).not.toBe(first.url);
  expect(linksOn(sticker)).toEqual([second.url]);

  await tap('Unlink tag');
  await tap('Unlink');
  await screen.findByLabelText('Link a Tag');
  expect(await tagOf(sam)).toBeNull();

  await tap('Link a Tag');
  await waiting();
  screen.unmount();
  await waitFor(() => expect(reader).toMatchObject({ request: undefined, registered: false }));
});

test('each failure has its own message, releases the reader, and leaves the old tag working', async () => {
  const { member, tag } = await memberWithTag();
  const theirs = (await memberWithTag()).tag;
  await openTagScreen(member);
  for (const [problem, traits] of [
    ['readOnly', { writable: false }],
    ['pulledAway', { lostAt: 'connect' }],
    ['notKept', { forgetful: true }],
    ['pulledAway', { lostAt: 'status' }],
    ['readOnly', { writable: false }],
    ['pulledAway', { lostAt: 'idle' }],
    ['tooSmall', { capacity: 30 }],
    ['pulledAway', { lostAt: 'read' }],
    ['unformatted', { formatted: false }],
    ['pulledAway', { lostAt: 'write' }],
    ['notKept', { forgetful: true }],
    ['pulledAway', { lostAt: 'readBack' }],
    ['someoneElses', { link: theirs.url }],
  ]) {
    await hold('Replace tag', chip(traits));
    await expectOutcome(TAG_PROBLEMS[problem]);
    expect(reader.sheetError).toBe(IOS ? TAG_PROBLEMS[problem] : undefined);
  }

  await tap('Replace tag');
  await waiting();
  if (IOS) act(() => reader.endSession(200));
  else await tap('Cancel');
  await expectOutcome(TAG_PROBLEMS.cancelled);

  // Not a Jest spy, which Testing Library would take for fake timers.
  const { setTimeout: schedule } = globalThis;
  let giveUp;
  globalThis.setTimeout = (job, delay, ...rest) => {
    if (delay === 30_000) giveUp = job;
    return schedule(job, delay, ...rest);
  };
  await tap('Replace tag');
  await waiting();
  globalThis.setTimeout = schedule;
  act(() => (IOS ? reader.endSession(201) : giveUp()));
  await expectOutcome(TAG_PROBLEMS.timedOut);

  if (!IOS) {
    act(() => reader.switchNfc(false));
    await tap('Open Settings');
    expect(reader.settingsOpened).toBe(1);
    await tap('Replace tag');
    await expectOutcome(TAG_PROBLEMS.nfcOff);
  }
  expect(await tagOf(member)).toEqual(tag);
});

test('other content is overwritten only once agreed, and an unused ID is linked as it is', async () => {
  const sam = await server.signUp();
  const [menu, poster] = ['menu', 'poster'].map((page) => chip({ link: `https://bar.example/${page}` }));
  await openTagScreen(sam);
  await hold('Link a Tag', menu);
  await expectOutcome('https://bar.example/menu');
  await hold('Overwrite', poster);
  await expectOutcome('https://bar.example/poster');
  await hold('Overwrite', poster);
  await expectOutcome(LINKED);
  expect(linksOn(poster)).toEqual([(await tagOf(sam)).url]);
  expect(linksOn(menu)).toEqual(['https://bar.example/menu']);

  const tagId = unusedId();
  await hold('Replace tag', chip({ link: linkTo(tagId), writable: false }));
  await expectOutcome(LINKED);
  expect((await tagOf(sam)).tagId).toBe(tagId);
});

test('with no signal the working tag is left alone, and a new one is finished later', async () => {
  const { member, tag } = await memberWithTag();
  const [working, spare] = [chip({ link: tag.url }), chip()];
  await openTagScreen(member);
  await screen.findByLabelText('Replace tag');
  setSignal(false);
  await hold('Replace tag', working);
  await waitFor(() => expect(screen.getByRole('alert', { name: /Couldn't reach/ })).toBeOnTheScreen());
  expect(linksOn(working)).toEqual([tag.url]);
  expect(reader.sheetError).toBe(IOS ? TAG_PROBLEMS.failed : undefined);
  await hold('Replace tag', spare);
  await expectOutcome(TAG_PROBLEMS.notActivated);
  expect(await tagOf(member)).toEqual(tag);

  setSignal(true);
  await hold('Replace tag', spare);
  await expectOutcome(LINKED);
  expect(linksOn(spare)).toEqual([(await tagOf(member)).url]);
});

test('a reader that closes between reading and writing says why, and the tag is untouched', async () => {
  const sticker = chip();
  const outcome = nfc.withTag((held) => {
    reader.endSession(200);
    return held.write(linkTo(unusedId()));
  });
  await waiting();
  reader.present(sticker);
  await expect(outcome).rejects.toMatchObject({ kind: IOS ? 'cancelled' : 'pulledAway' });
  expect(sticker.bytes).toEqual([]);
});

test('a phone with no NFC gets the link to write elsewhere', async () => {
  reader.supported = false;
  await openTagScreen(await server.signUp());
  await screen.findByText(TAG_PROBLEMS.noNfc);
  await tap('Link a Tag');
  expect(await screen.findByText(/\/t\/[0-9a-f]{24}$/)).toBeOnTheScreen();
});

async function expectConfirmSheet(me, them) {
  await screen.findAllByText(new RegExp(them.displayName));
  expect((await ok(me.get('/connections'))).items).toEqual([]);
  await tap('Save');
  await waitFor(async () => expect((await ok(me.get('/connections'))).items).toHaveLength(1));
}

test('tapping their tag on the Connect tab leads to the Confirm sheet', async () => {
  const [sam, { member, tag }] = [await server.signUp(), await memberWithTag()];
  async function tapTag(link) {
    if (IOS) return hold('Tap a Tag', chip({ link }));
    await waitFor(() => expect(reader.registered).toBe(true));
    act(() => reader.present(chip({ link })));
  }
  await launch(sam);
  await tap(/^Connect(,|$)/);
  await tapTag('https://bar.example/menu');
  await expectOutcome(TAG_PROBLEMS.notOurs);
  await tapTag(tag.url);
  await expectConfirmSheet(sam, member);
  // The new connection now covers the Connect tab, so it stops listening.
  await waitFor(() => expect(reader).toMatchObject({ request: undefined, registered: false }));
});

test('a tap while the app is in the background leads there too', async () => {
  const [sam, { member, tag }] = [await server.signUp(), await memberWithTag()];
  Linking.addEventListener.mockClear();
  await launch(sam);
  act(() => Linking.addEventListener.mock.calls.forEach(([, hear]) => hear({ url: tag.url })));
  await expectConfirmSheet(sam, member);
});

test('a tap that starts the app signed out is kept through sign-in', async () => {
  const [sam, { member, tag }] = [await server.signUp(), await memberWithTag()];
  await freshPhone();
  Linking.getInitialURL.mockResolvedValue(tag.url);
  relaunch();
  await type('Email', sam.email);
  await tap('Send Code');
  await screen.findByLabelText('Six-digit code');
  await type('Six-digit code', await server.latestCode(sam.email));
  await tap('Sign In');
  await expectConfirmSheet(sam, member);
});
