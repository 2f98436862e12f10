/** The share link: its page, its calendar file and its preview card. */
import { APP_SCHEME, directionsUrl } from '@music-social/core';
import { calendarFile } from '@music-social/core/calendarFile';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Routes } from '../../http/routes';
import { sendPage } from '../../pages/render';
import { CARD_SIZE, type CardContent, cardContent, cardVersion } from './card/content';
import { calendarUrl, shareUrl } from './links';
import { describeTime, readPublicMeetup } from './publicMeetup';

const CARD_CACHE_BYTES = 32 * 1024 * 1024;

const config = { access: 'public', page: true } as const;
const params = z.object({ slug: z.string() });

export const publicMeetupRoutes: Routes = (app, { db, config: { publicUrl, installUrl } }) => {
  // Requests that arrive together share one drawing. The fonts load with the first card, not at start.
  const cards = new LRUCache<string, Buffer, CardContent>({
    maxSize: CARD_CACHE_BYTES,
    sizeCalculation: (png) => png.length,
    ignoreFetchAbort: true,
    fetchMethod: async (_version, _stale, { context }) => (await import('./card/draw')).drawCard(context),
  });

  app.get(
    '/m/:slug',
    { config, schema: { summary: "A meetup's public page", params } },
    async (request, reply) => {
      const { slug } = request.params;
      const meetup = await readPublicMeetup(db, slug);
      const time = describeTime(meetup);
      const cancelled = meetup.status === 'cancelled';
      const url = shareUrl(publicUrl, slug);
      // The link is the only key to this page, so it must not travel to the next site.
      reply.header('referrer-policy', 'no-referrer');
      return sendPage(reply, 'meetup', {
        title: `${cancelled ? 'Cancelled: ' : ''}${meetup.title} · ${time.start}`,
        preview: {
          description: `${time.date}, ${time.hours} at ${meetup.place_label}. Hosted by ${meetup.host}.`,
          url,
          image: { url: `${url}/card.png?v=${cardVersion(meetup)}`, ...CARD_SIZE },
        },
        meetup,
        time,
        cancelled,
        directionsUrl: directionsUrl(meetup),
        appUrl: `${APP_SCHEME}://m/${slug}`,
        installUrl,
        calendarUrl: calendarUrl(publicUrl, slug),
      });
    },
  );

  app.get(
    '/m/:slug/event.ics',
    { config, schema: { summary: "A meetup's calendar file", params } },
    async (request, reply) => {
      const meetup = await readPublicMeetup(db, request.params.slug);
      const event = {
        ...meetup,
        placeLabel: meetup.place_label,
        startsAt: meetup.starts_at,
        endsAt: meetup.ends_at,
        shareUrl: shareUrl(publicUrl, meetup.share_slug),
      };
      return reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', 'attachment; filename="meetup.ics"')
        .header('cache-control', 'no-store')
        .send(calendarFile(event, meetup.revised_at));
    },
  );

  app.get(
    '/m/:slug/card.png',
    { config, schema: { summary: "A meetup's preview card", params } },
    async (request, reply) => {
      const meetup = await readPublicMeetup(db, request.params.slug);
      const png = await cards.forceFetch(cardVersion(meetup), { context: cardContent(meetup) });
      return reply
        .type('image/png')
        .header('cache-control', 'private, max-age=300')
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(png);
    },
  );
};
