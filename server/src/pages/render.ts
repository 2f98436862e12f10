/** Public pages: server-rendered, with no script, and every value escaped unless a template says otherwise. */
import { APP_NAME, markSvg, type Palette, palettes } from '@music-social/core';
import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';
import { VIEWS_DIR } from '../paths';

const eta = new Eta({ views: VIEWS_DIR, cache: true, rmWhitespace: true });

const variables = (palette: Palette) =>
  Object.entries(palette)
    .map(([role, colour]) => `--${role}:${colour}`)
    .join(';');

const site = {
  name: APP_NAME,
  mark: markSvg({ span: 1, pixels: 36, colours: { accent: 'var(--accent)', text: 'var(--text)' } }),
  light: variables(palettes.light),
  dark: variables(palettes.dark),
};

interface PageHead {
  title: string;
  /** Tags for link previews. */
  preview?: { description: string; url: string; image?: { url: string; width: number; height: number } };
}

/** Renders `server/views/<view>.eta` inside the layout. */
export function sendPage<Data extends PageHead>(reply: FastifyReply, view: string, data: Data) {
  const body = eta.render(view, { ...data, site });
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(eta.render('layout', { ...data, site, body }));
}

export const sendNotice = (reply: FastifyReply, title: string, message: string) =>
  sendPage(reply, 'notice', { title, message });
