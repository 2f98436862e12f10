/** Draws the preview card. Text goes in as data and comes out as outlines, so it is never read as markup. */
import { APP_NAME, palettes } from '@music-social/core';
import satori from 'satori';
import sharp from 'sharp';
import { CARD_SIZE, type CardContent } from './content';
import { letteringFor } from './lettering';

const colours = palettes.dark;

type Style = Record<string, string | number>;

const element = (style: Style, children?: unknown) => ({
  type: 'div',
  key: null,
  props: { style, children },
});

const group = (style: Style, ...children: unknown[]) => element({ display: 'flex', ...style }, children);

const text = (words: string, style: Style) =>
  element({ display: 'block', lineClamp: 1, wordBreak: 'break-word', ...style }, words);

const WIDE = /[\p{Lu}mw@\u2600-\u{10ffff}]/u;

/** Short titles are large, and long ones shrink to fit three lines. */
function titleSize(title: string): number {
  const ems = Array.from(title).reduce((sum, letter) => sum + (WIDE.test(letter) ? 1 : 0.55), 0);
  return ems < 18 ? 92 : Math.max(36, Math.min(72, Math.floor(2600 / ems)));
}

export async function drawCard({ title, time, place, host, cancelled }: CardContent): Promise<Buffer> {
  const brand = APP_NAME.toUpperCase();
  const badge = cancelled ? 'CANCELLED' : 'MEETUP';
  const hosted = `Hosted by ${host}`;
  const { fonts, graphemeImages, drawable } = await letteringFor([brand, badge, title, time, place, hosted]);
  const tone = cancelled ? colours.danger : colours.accent;
  const heading = drawable(title);

  const card = group(
    {
      ...CARD_SIZE,
      boxSizing: 'border-box',
      flexDirection: 'column',
      padding: '52px 72px 56px',
      background: colours.page,
      borderLeft: `16px solid ${tone}`,
      color: colours.text,
      fontWeight: 600,
    },
    group(
      { justifyContent: 'space-between', alignItems: 'center', fontSize: 26, letterSpacing: 3 },
      element({ color: colours.muted }, brand),
      element(
        {
          padding: '10px 24px',
          borderRadius: 12,
          background: cancelled ? tone : colours.accentTint,
          color: cancelled ? colours.onFill : tone,
        },
        badge,
      ),
    ),
    group(
      { flexGrow: 1, flexDirection: 'column', justifyContent: 'center' },
      text(heading, {
        fontSize: titleSize(heading),
        lineHeight: 1.18,
        lineClamp: 3,
        color: cancelled ? colours.secondary : colours.text,
      }),
    ),
    text(time, {
      fontSize: time.length > 48 ? 32 : 40,
      color: tone,
      textDecoration: cancelled ? 'line-through' : 'none',
    }),
    text(drawable(place), { fontSize: 36, marginTop: 10 }),
    text(drawable(hosted), { fontSize: 28, marginTop: 14, color: colours.secondary }),
  );
  const svg = await satori(card, { ...CARD_SIZE, fonts, graphemeImages });
  // A palette keeps even a card full of emoji well under the 300 KB that chat apps accept.
  return sharp(Buffer.from(svg)).png({ palette: true, effort: 2, dither: 0 }).toBuffer();
}
