import { randomCode } from '../../secrets';

export const newSlug = () => randomCode(16);

export const isSlug = (text: string) => /^[\w-]{22}$/.test(text);

export const shareUrl = (publicUrl: string, slug: string) => `${publicUrl}/m/${slug}`;

export const calendarUrl = (publicUrl: string, slug: string) => `${shareUrl(publicUrl, slug)}/event.ics`;
