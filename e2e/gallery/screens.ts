/** Every screen and the main sheets, with the taps that reach each from launch. */
import type { Page } from '@playwright/test';
import { connect, ok } from '../../server/test/support/client';
import { aimCamera, pasteLink } from '../support/scan';
import { fillProfile, signIn } from '../support/signUp';
import { button, field, openTab } from '../support/test';
import type { TestServer } from '../../server/test/support/server';
import type { Scene } from './scenes';

export type State = 'full' | 'names' | 'empty' | 'loading' | 'failed' | 'offline';

export interface Visit extends Scene {
  page: Page;
  server: TestServer;
}

/** The start of a button's label, or anything else to do. */
export type Step = string | ((visit: Visit) => Promise<unknown>);

export interface GalleryScreen {
  name: string;
  steps: Step[];
  /** The routes to delay and fail. A screen with none has no loading or failed picture. */
  calls?: string[];
  /** Every state unless given. */
  only?: State[];
  /** Who holds the phone: nobody yet, or the member whose data leads here. */
  as?: 'guest' | 'member';
}

export const tap = (page: Page, label: string) =>
  page
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .first()
    .click();

const tab =
  (name: string): Step =>
  ({ page }) =>
    openTab(page, name);
const open =
  (part: 'friend' | 'artist' | 'meetup' | 'visitor'): Step =>
  (visit) =>
    tap(visit.page, visit[part]!);
const type =
  (label: string, words: string): Step =>
  ({ page }) =>
    field(page, label).fill(words);
const scrollDown: Step = async ({ page }) => {
  await page.waitForTimeout(600);
  await page.mouse.move(12, 400);
  await page.mouse.wheel(0, 640);
};
const findShow: Step = async ({ page, artist }) => {
  await field(page, 'Search artists and venues').fill(artist);
  await tap(page, artist);
};
const shrink: Step = ({ page }) => page.setViewportSize({ width: 320, height: 568 });
const join: Step = ({ page, server }) => signIn(page, server, `${crypto.randomUUID()}@example.com`);
const scanStranger: Step = async ({ page, stranger }) =>
  pasteLink(page, (await ok(stranger.get('/connect/code'))).url);
const beScanned: Step = async ({ member, stranger }) => {
  const [show] = (await ok(member.get('/shows'))).items;
  await connect(stranger, member, { showId: show?.id });
};
const loseSignal: Step = async ({ page }) => {
  await page.getByRole('img', { name: 'Your QR code' }).waitFor();
  await page.context().setOffline(true);
};

const openMeetupLink: Step = ({ page, server }) =>
  page.goto(`${server.url}/app/?link=${encodeURIComponent(`${server.url}/m/${'x'.repeat(22)}`)}`);

const SHOW = [tab('Shows'), findShow];
const CONNECTION = [tab('People'), open('friend')];
const MEETUP = [tab('Shows'), open('meetup')];
const WORDY: State[] = ['full', 'names'];
const ONLINE: State[] = ['full', 'names', 'empty'];

/** Those that change the scene come last. */
export const SCREENS: GalleryScreen[] = [
  { name: 'welcome', as: 'guest', only: ['full', 'offline'], steps: [] },
  {
    name: 'code',
    as: 'guest',
    only: ['full', 'loading', 'failed', 'offline'],
    calls: ['POST /auth/code'],
    steps: [type('Email', 'new@example.com'), 'Send Code'],
  },
  { name: 'onboarding', as: 'guest', only: ['empty'], steps: [join] },
  {
    name: 'onboarding-preview',
    as: 'guest',
    only: WORDY,
    steps: [join, ({ page, friend }) => fillProfile(page, friend, 'joiner'), 'Preview Public'],
  },
  { name: 'shows', calls: ['GET /shows'], steps: [] },
  { name: 'shows-lower', only: WORDY, steps: [scrollDown] },
  { name: 'shows-dates', only: ['full'], steps: [({ page }) => page.getByLabel('Dates').click()] },
  {
    name: 'city',
    only: ['full', 'loading', 'failed', 'offline'],
    calls: ['GET /cities'],
    steps: ['City', type('Search cities', 'port')],
  },
  { name: 'show', as: 'member', calls: ['GET /shows/:id', 'GET /shows/:id/attendees'], steps: SHOW },
  {
    name: 'show-lower',
    as: 'member',
    calls: ['GET /shows/:id', 'GET /shows/:id/attendees'],
    steps: [...SHOW, scrollDown],
  },
  { name: 'add-show', calls: ['GET /places'], steps: ['Add show', type('Venue', 'a')] },
  { name: 'edit-show', as: 'member', only: ['names', 'empty'], steps: [...SHOW, 'Edit Show'] },
  { name: 'plan-meetup', as: 'member', calls: ['GET /shows/:id'], steps: [...SHOW, 'Plan Meetup'] },
  { name: 'plan-meetup-with', as: 'member', steps: [...CONNECTION, 'Plan Meetup'] },
  {
    name: 'spot-picker',
    as: 'member',
    only: [...ONLINE, 'offline'],
    steps: [...MEETUP, 'Edit Meetup', 'Move the Pin'],
  },
  { name: 'meetup', as: 'member', calls: ['GET /meetups/:id'], steps: MEETUP },
  { name: 'meetup-lower', as: 'member', only: ONLINE, steps: [...MEETUP, scrollDown] },
  {
    name: 'meetup-link',
    only: ['full', 'loading', 'failed', 'offline'],
    calls: ['GET /meetups/by-link/:slug'],
    steps: [openMeetupLink],
  },
  { name: 'pulse', calls: ['GET /pulse'], steps: [tab('Pulse')] },
  { name: 'my-posts', calls: ['GET /me/posts'], steps: [tab('Pulse'), 'Your Posts'] },
  { name: 'people', calls: ['GET /connections'], steps: [tab('People')] },
  { name: 'visitor', only: ['full'], steps: [tab('People'), open('visitor')] },
  { name: 'connection', as: 'member', calls: ['GET /connections/:id'], steps: CONNECTION },
  { name: 'connection-lower', as: 'member', only: WORDY, steps: [...CONNECTION, scrollDown] },
  { name: 'block', only: WORDY, steps: [...CONNECTION, 'Block'] },
  { name: 'report', only: ['full'], steps: [...CONNECTION, 'Report'] },
  { name: 'chat', as: 'member', calls: ['GET /connections/:id/messages'], steps: [...CONNECTION, 'Message'] },
  { name: 'journal', calls: ['GET /journal'], steps: [tab('Journal')] },
  {
    name: 'journal-map',
    as: 'member',
    only: [...WORDY, 'loading', 'failed', 'offline'],
    calls: ['GET /journal/venues'],
    steps: [tab('Journal'), ({ page }) => page.getByRole('checkbox', { name: 'Map' }).click()],
  },
  { name: 'past-show', calls: ['GET /shows'], steps: [tab('Journal'), 'Add a Past Show'] },
  { name: 'settings', only: [...WORDY, 'offline'], steps: ['Settings'] },
  { name: 'settings-lower', only: ['full'], steps: ['Settings', scrollDown] },
  { name: 'edit-profile', only: ONLINE, steps: ['Settings', 'Edit Profile'] },
  { name: 'blocked', calls: ['GET /blocks'], steps: ['Settings', 'Blocked people'] },
  { name: 'ended', calls: ['GET /ended-connections'], steps: ['Settings', 'Recently ended'] },
  { name: 'tag', calls: ['GET /me/tag'], steps: [tab('Connect'), '(Your tag|Order or Link)'] },
  { name: 'connect', calls: ['GET /connect/key'], steps: [tab('Connect')] },
  { name: 'scan', only: ['full'], steps: [({ page }) => aimCamera(page), tab('Connect'), 'Scan'] },
  { name: 'confirm', calls: ['GET /users/:handle'], steps: [scanStranger] },
  { name: 'confirm-choosing', only: ONLINE, steps: [scanStranger, 'Change show'] },
  {
    name: 'unsent',
    only: ['offline'],
    steps: [...CONNECTION, 'Message', type('Message', 'By the bar'), 'Send', 'No signal'],
  },
  { name: 'connected', calls: ['POST /connections'], steps: [scanStranger, 'Save'] },
  { name: 'scanned', only: ONLINE, steps: [tab('Connect'), beScanned] },
  {
    name: 'scanned-small',
    only: WORDY,
    steps: [
      shrink,
      tab('Connect'),
      beScanned,
      ({ page }) => button(page, 'Got it').waitFor(),
      loseSignal,
      scanStranger,
      'Save',
    ],
  },
];
