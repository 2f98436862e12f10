import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY } from '@music-social/core';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { connect, ok } from '../../server/test/support/client';
import { linkTag, showIn, tokenOf } from '../../server/test/support/connecting';
import { createAppStore } from '../src/store';
import { api, itemsOf } from '../src/store/api';
import { networkChanged } from '../src/store/device';
import { scanWrite } from '../src/store/features/connect';
import { partWith } from '../src/store/features/parting';
import { noteWrite } from '../src/store/features/people';
import { pulseApi } from '../src/store/features/pulse';
import { reportWrite } from '../src/store/features/reports';
import { settingsApi } from '../src/store/features/settings';
import { CACHE_BUDGET_BYTES } from '../src/store/offlineCache';
import { selectOutbox } from '../src/store/outbox/slice';
import { sessionLost, signedIn } from '../src/store/session';
import { freshPhone, server, setSignal } from './support/app';

async function start() {
  const phone = createAppStore();
  await phone.restored;
  return phone;
}

const FAULTS = [{ drop: 'request' }, { drop: 'reply' }, { status: 503 }, { status: 401 }, { delay: 40 }];

const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ scan: fc.nat(1) }) },
  { weight: 2, arbitrary: fc.record({ editNote: fc.constant(true) }) },
  {
    weight: 4,
    arbitrary: fc.record({
      fault: fc.constantFrom(...FAULTS),
      route: fc.constantFrom('POST /connections', 'PUT /connections/:id/note'),
    }),
  },
  { weight: 2, arbitrary: fc.record({ restart: fc.constant(true) }) },
  { weight: 2, arbitrary: fc.record({ switchAccount: fc.constant(true) }) },
  { weight: 2, arbitrary: fc.record({ pause: fc.nat(30) }) },
);

test('through drops, restarts, 401s and account switches, no scan or note is lost, doubled or sent as someone else', async () => {
  const friend = await server.signUp('Friend');
  const strangers = [await server.signUp('Kim'), await server.signUp('Lee')];
  const codes = await Promise.all(strangers.map((stranger) => ok(stranger.get('/connect/code'))));

  async function newAccount() {
    const member = await server.signUp('Owner');
    return { member, friendship: await connect(member, friend), scanNotes: [[], []], friendNote: null };
  }

  async function play(steps) {
    const accounts = [await newAccount(), await newAccount()];
    let [current, other] = accounts;
    await freshPhone();
    let phone = await start();
    function signIn({ member }) {
      if (phone.store.getState().session.accountId === member.id) return;
      phone.store.dispatch(sessionLost());
      phone.store.dispatch(signedIn({ token: member.token, accountId: member.id, user: null }));
    }

    for (const [index, { scan, editNote, fault, route, restart, switchAccount, pause }] of steps.entries()) {
      const text = `note-${index}`;
      signIn(current);
      if (scan !== undefined) {
        current.scanNotes[scan].push(text);
        void phone.store.dispatch(
          scanWrite.submit({ name: 'Someone', input: { token: codes[scan].token, note: text } }),
        );
      }
      if (editNote) {
        current.friendNote = text;
        void phone.store.dispatch(
          noteWrite.submit({ connectionId: current.friendship.id, name: 'Friend', text }),
        );
      }
      if (fault) await server.misbehave({ ...fault, route, token: current.member.token });
      if (switchAccount) [current, other] = [other, current];
      if (pause !== undefined) await new Promise((resolve) => setTimeout(resolve, pause));
      if (restart) {
        await phone.stop();
        phone = await start();
      }
    }

    for (const account of accounts) {
      await waitFor(() => {
        signIn(account);
        phone.store.dispatch(networkChanged(true));
        expect(selectOutbox(phone.store.getState())).toEqual([]);
      });
    }
    await phone.stop();

    for (const { member, friendship, scanNotes, friendNote } of accounts) {
      const { items } = await ok(member.get('/connections'));
      const noteAbout = async ({ id }) => {
        const row = items.find(({ person }) => person.id === id);
        return row ? (await ok(member.get(`/connections/${row.id}`))).note.split(/\n+/) : [];
      };
      expect(await Promise.all(strangers.map(noteAbout))).toEqual(scanNotes);
      expect((await ok(member.get(`/connections/${friendship.id}`))).note).toBe(friendNote);
    }
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 24 }), play), {
    seed: 2027,
    numRuns: 8,
    endOnFailure: true,
  });
});

/** Queues the writes with no signal, then sends them. */
async function sendLater(member, writes) {
  await freshPhone(member);
  const { store, stop } = await start();
  setSignal(false);
  for (const write of writes) await store.dispatch(write);
  setSignal(true);
  store.dispatch(networkChanged(true));
  await waitFor(() => expect(selectOutbox(store.getState())).toEqual([]));
  await stop();
}

test('a queued edit of a note keeps the note of a scan that overtakes it', async () => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const { id } = await connect(ana, ben, { note: 'Red hat' });
  await sendLater(ana, [
    noteWrite.submit({ connectionId: id, name: 'Ben', text: 'Green hat', replaces: 'Red hat' }),
    scanWrite.submit({ name: 'Ben', input: { token: await tokenOf(ben), note: 'Drummer' } }),
  ]);
  expect((await ok(ana.get(`/connections/${id}`))).note).toBe('Green hat\n\nDrummer');
});

test('a queued tap still connects when its show has been postponed', async () => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const show = await showIn(1, ben);
  await ok(ben.patch(`/shows/${show.id}`, { startsAt: new Date(Date.now() + 5 * DAY).toISOString() }));
  const input = { tagId: await linkTag(ben), showId: show.id, note: 'Drummer' };
  await sendLater(ana, [scanWrite.submit({ name: 'Ben', input })]);
  const [{ id }] = (await ok(ana.get('/connections'))).items;
  expect(await ok(ana.get(`/connections/${id}`))).toMatchObject({ shows: [], note: 'Drummer' });
});

test("a cache far too large is cut to fit Android's limits, and keeps the first pages of every list", async () => {
  await freshPhone(await server.signUp());
  const phone = await start();
  const row = (n) => ({ id: `row-${n}`, person: { id: `person-${n}`, displayName: '邓丽君'.repeat(60) } });
  const pages = Array.from({ length: 60 }, (_, page) => ({
    items: Array.from({ length: 100 }, (_, n) => row(page * 100 + n)),
    next: 'more',
  }));
  const lists = ['people', 'plans'].map((endpointName) => ({
    endpointName,
    arg: undefined,
    value: { pages, pageParams: pages.map(() => 'more') },
  }));
  phone.store.dispatch(api.util.upsertQueryEntries(lists));
  await phone.stop();

  const bytes = Buffer.byteLength(await AsyncStorage.getItem('saved.cache'));
  expect(bytes).toBeGreaterThan(CACHE_BUDGET_BYTES / 2);
  expect(bytes).toBeLessThanOrEqual(CACHE_BUDGET_BYTES);
  const reopened = await start();
  for (const { endpointName } of lists) {
    expect(api.endpoints[endpointName].select()(reopened.store.getState()).data.pages[0]).toEqual(pages[0]);
  }
  await reopened.stop();
});

test('a request that hangs does not keep Pulse empty after an Unblock', async () => {
  const [ana, dee] = [await server.signUp('Ana'), await server.signUp('Dee')];
  await connect(ana, dee);
  await ok(dee.post('/posts', { kind: 'text', body: 'Still here' }));
  await ok(ana.put(`/blocks/${dee.id}`));
  await freshPhone(ana);
  const { store, stop } = await start();
  const { endpoints } = api.injectEndpoints({
    endpoints: (build) => ({ hanging: build.query({ queryFn: () => new Promise(() => {}) }) }),
  });
  const posts = () => itemsOf(pulseApi.endpoints.pulse.select()(store.getState()).data);

  await store.dispatch(pulseApi.endpoints.pulse.initiate());
  expect(posts()).toEqual([]);
  void store.dispatch(endpoints.hanging.initiate());
  await store.dispatch(settingsApi.endpoints.unblock.initiate(dee.id));
  await waitFor(() => expect(posts()).toMatchObject([{ body: 'Still here' }]));
  await stop();
});

test('a queued report is filed before the block that follows it hides the message', async () => {
  const [ana, troll] = [await server.signUp('Ana'), await server.signUp('Troll')];
  const { id } = await connect(ana, troll);
  const message = await ok(troll.post(`/connections/${id}/messages`, { body: 'Rude' }));
  await freshPhone(ana);
  const { store, stop } = await start();

  void store.dispatch(reportWrite.submit({ subject: 'message', subjectId: message.id, reason: 'spam' }));
  store.dispatch(partWith({ action: 'block', person: { id: troll.id, displayName: 'Troll' } }));
  await waitFor(() => expect(selectOutbox(store.getState()).filter(({ refusal }) => !refusal)).toEqual([]));
  expect(await ok(ana.get('/me/export'))).toMatchObject({
    reports: [{ subjectId: message.id }],
    blocked: [{ person: { id: troll.id } }],
  });
  await stop();
});
