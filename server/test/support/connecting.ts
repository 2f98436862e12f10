import { HOUR } from '@music-social/core';
import { addShow, type Caller, ok } from './client';

export const tokenOf = async (member: Caller): Promise<string> =>
  (await ok(member.get('/connect/code'))).token;

export const itemsOf = async (member: Caller, path: string) => (await ok(member.get(path))).items;

export const showIn = (hours: number, member: Caller, details: object = {}) =>
  addShow(member, { startsAt: new Date(Date.now() + hours * HOUR).toISOString(), ...details });

export async function linkTag(member: Caller): Promise<string> {
  return (await ok(member.put('/me/tag', { tagId: crypto.randomUUID().slice(0, 24) }))).tagId;
}
