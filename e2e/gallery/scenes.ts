/** The data behind the gallery's pictures. Every scene has the same parts, so one path reaches a screen in each. */
import { DAY, HOUR } from '@music-social/core';
import { seedDemo } from '../../server/demo/seed';
import { sendTo } from '../../server/demo/target';
import {
  addShow,
  addVenue,
  Caller,
  CITIES,
  connect,
  type Member,
  ok,
} from '../../server/test/support/client';
import { linkTag } from '../../server/test/support/connecting';
import { planMeetup } from '../../server/test/support/meetups';
import type { TestServer } from '../../server/test/support/server';

export interface Scene {
  member: Member;
  /** Opens the screens that need no data to reach, in place of `member`. */
  newcomer?: Member;
  /** Someone whom `member` has yet to meet. */
  stranger: Member;
  friend: string;
  artist: string;
  meetup: string;
  visitor?: string;
}

const fromNow = (milliseconds: number) => new Date(Date.now() + milliseconds).toISOString();
const goTo = (member: Caller, show: { id: string }) =>
  ok(member.put(`/shows/${show.id}/attendance`, { status: 'going' }));

async function addPartings(server: TestServer, member: Member, blockedName: string, removedName: string) {
  const [blocked, removed] = [await server.signUp(blockedName), await server.signUp(removedName)];
  await ok(member.put(`/blocks/${blocked.id}`));
  await ok(member.delete(`/connections/${(await connect(member, removed)).id}`));
}

export async function fullScene(server: TestServer): Promise<Scene> {
  const { mira } = await seedDemo(
    { send: sendTo(server.url), latestCode: (email) => server.latestCode(email) },
    new Date(),
  );
  const member = Object.assign(new Caller(server.url, mira.token), mira);
  await linkTag(member);
  await addPartings(server, member, 'Rex Pushy', 'Olga Berg');
  return {
    member,
    stranger: await server.signUp('Ana Reyes', {
      handle: 'ana',
      bio: 'Barrier or nothing.',
      favouriteArtists: ['Glass Orchard', 'Paper Comets', 'Moth Parade'],
    }),
    friend: 'Jonas Brandt',
    artist: 'Paper Comets',
    meetup: 'Dumplings',
    visitor: 'Noor Aziz',
  };
}

/** A newcomer with nothing at all, and a member with the least that leads to each detail screen. */
export async function emptyScene(server: TestServer): Promise<Scene> {
  const [member, friend] = [await server.signUp('Sam'), await server.signUp('Kim')];
  await connect(member, friend);
  await addShow(member, { artist: 'Low', startsAt: fromNow(2 * DAY) });
  await planMeetup(member);
  return {
    member,
    newcomer: await server.signUp('Lou', { cityId: CITIES.london }),
    stranger: await server.signUp('Ana'),
    friend: 'Kim',
    artist: 'Low',
    meetup: 'Pre-show',
  };
}

const WORD = 'Donaudampfschifffahrtselektrizitaetenhauptbetriebe';
const JAPANESE = '東京スカパラダイスオーケストラと仲間たち';
const ARABIC = 'فرقة مشروع ليلى والأصدقاء من بيروت';
const EMOJI = '🎸🔥 DJ 👩🏽‍🎤✨';

export async function longNamesScene(server: TestServer): Promise<Scene> {
  const names = [WORD, JAPANESE, ARABIC, EMOJI];
  const taste = { favouriteArtists: names, bio: names.slice(0, 3).join(' ') };
  const member = await server.signUp('María de los Ángeles Fernández-Castellanos', taste);
  const friends: Member[] = [];
  for (const name of names) friends.push(await server.signUp(name, taste));

  const shows = [];
  for (const [index, artist] of names.entries()) {
    const venue = await addVenue(member, {
      name: names.at(index - 1),
      address: artist,
      lat: 52.5 + index / 99,
    });
    const at = (milliseconds: number) =>
      addShow(member, { artist, venuePlaceId: venue.id, stage: EMOJI, startsAt: fromNow(milliseconds) });
    const [past, next] = [await at(-(index + 2) * DAY), await at(2 * HOUR + index * DAY)];
    for (const fan of [member, ...friends]) await goTo(fan, next);
    const { id } = await connect(member, friends[index], { showId: past.id, note: `${ARABIC} ${WORD}` });
    for (const [turn, body] of names.entries())
      await ok((turn % 2 ? member : friends[index]).post(`/connections/${id}/messages`, { body }));
    for (const author of [member, friends[index]])
      await ok(author.post('/posts', { kind: 'listening', artist, track: ARABIC, body: artist }));
    shows.push(next);
  }
  await planMeetup(member, friends, { title: `${EMOJI} ${WORD}`, placeLabel: JAPANESE, showId: shows[0].id });
  await addPartings(server, member, WORD, ARABIC);
  return {
    member,
    stranger: await server.signUp(WORD, taste),
    friend: WORD,
    artist: WORD,
    meetup: '🎸🔥 DJ 👩🏽‍🎤✨ D',
  };
}
