import { APP_NAME, avatarColour, initials, type Profile, type VisitorInput } from '@music-social/core';
import type { FastifyReply } from 'fastify';
import type { Config } from '../../config';
import { sendPage } from '../../pages/render';
import { PHOTO_SIDE } from '../profiles/reencode';

// Few enough that the form is still in reach on a phone.
const TOP_ARTISTS = 5;

interface FormState {
  /** What "Open in the app" leads to. */
  appUrl: string;
  pass?: string;
  staleCode?: boolean;
  typed?: VisitorInput;
  errors?: Partial<Record<keyof VisitorInput, string>>;
  problem?: string;
}

/** What `person.eta` and the install link need. */
export const personView = (config: Config, owner: Profile) => ({
  owner,
  avatar: { colour: avatarColour(owner.displayName), initials: initials(owner.displayName) },
  installUrl: config.installUrl,
});

export function sendProfile(reply: FastifyReply, config: Config, owner: Profile, form: FormState) {
  return sendPage(reply, 'profile', {
    title: owner.displayName,
    preview: {
      description: owner.bio || `Keep in touch with @${owner.handle} on ${APP_NAME}.`,
      url: `${config.publicUrl}/u/${owner.handle}`,
      image: owner.photoUrl ? { url: owner.photoUrl, width: PHOTO_SIDE, height: PHOTO_SIDE } : undefined,
    },
    ...personView(config, owner),
    artists: owner.favouriteArtists.slice(0, TOP_ARTISTS),
    pass: '',
    typed: { visitorName: '', visitorEmail: '' },
    errors: {},
    ...form,
  });
}
