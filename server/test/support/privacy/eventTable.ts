/** How to cause each stream event, and who in the scene hears it. The type fails when an event is missing. */
import type { StreamEventName } from '@music-social/core';
import { removeContent } from '../../../src/features/moderation/review';
import { connect, ok } from '../client';
import { MEETUP } from '../meetups';
import { leaveDetails, missScan, type Scene } from './scene';

interface Cause {
  act(scene: Scene): Promise<unknown>;
  heardBy: ('ana' | 'friend' | 'neighbour' | keyof Scene['outsiders'])[];
}

/** They run in this order. */
export const EVENT_TABLE: Record<Exclude<StreamEventName, 'ping'>, Cause> = {
  message: { act: (s) => ok(s.ana.post(s.thread, { body: 'Hi' })), heardBy: ['ana', 'friend'] },
  chatRead: {
    act: (s) => ok(s.ana.put(`/connections/${s.connectionId}/read`, { seq: 9 })),
    heardBy: ['ana', 'friend'],
  },
  messageDeleted: {
    async act({ server, ana, reply }) {
      const { id } = await ok(
        ana.post('/reports', { subject: 'message', subjectId: reply.id, reason: 'spam' }),
      );
      await removeContent(server.services, id);
    },
    heardBy: ['ana', 'friend'],
  },
  post: { act: (s) => ok(s.ana.post('/posts', { kind: 'text', body: 'Hi' })), heardBy: ['friend'] },
  postDeleted: { act: (s) => ok(s.ana.delete(`/posts/${s.post.id}`)), heardBy: ['friend'] },
  rsvp: {
    act: (s) => ok(s.friend.put(`/meetups/${s.meetupId}/rsvp`, { rsvp: 'yes' })),
    heardBy: ['ana', 'friend'],
  },
  meetup: { act: (s) => ok(s.ana.put(`/meetups/${s.meetupId}`, MEETUP)), heardBy: ['ana', 'friend'] },
  // Shows are open to every member, and all of these plan to go.
  show: {
    act: (s) => ok(s.ana.patch(`/shows/${s.show.id}`, { cancelled: true })),
    heardBy: ['ana', 'friend', 'stranger', 'removed', 'blocked', 'blocker'],
  },
  noticeSeen: { act: (s) => ok(s.ana.delete(`/notices/${s.connectionId}`)), heardBy: ['ana'] },
  connection: { act: (s) => connect(s.friend, s.ana), heardBy: ['ana', 'friend'] },
  missedScan: {
    async act({ server, ana, neighbour, outsiders }) {
      for (const scanner of [neighbour, ...Object.values(outsiders)]) await missScan(server, scanner, ana);
    },
    heardBy: ['ana'],
  },
  visitor: { act: (s) => ok(s.ana.put(`/visitors/${s.visitorId}/note`, { text: 'Hat' })), heardBy: ['ana'] },
  claim: {
    async act({ server, ana, outsiders }) {
      for (const { email } of Object.values(outsiders)) await leaveDetails(server, ana, email, 'Someone');
    },
    heardBy: ['stranger'],
  },
  connectionEnded: { act: (s) => ok(s.ana.put(`/blocks/${s.friend.id}`)), heardBy: ['ana', 'friend'] },
};
