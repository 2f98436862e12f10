/** Signing in, profiles and account settings. */
import { z } from 'zod';
import { City, cityId } from './cities';
import { distinctNames } from './fold';
import { line, paragraph } from './text';

export const MAX_FAVOURITE_ARTISTS = 20;
export const MAX_BIO_LENGTH = 160;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const PHOTO_TOO_LARGE = 'That photo is over 15 MB. Choose a smaller one.';

const NOT_AN_EMAIL = 'Enter an email address like sam@example.com.';

export const email = z
  .string({ error: NOT_AN_EMAIL })
  .trim()
  .toLowerCase()
  .max(254, { error: NOT_AN_EMAIL, abort: true })
  .regex(z.regexes.html5Email, { error: NOT_AN_EMAIL, abort: true })
  .regex(/@.+\./, NOT_AN_EMAIL);

export const emailedCode = z
  .string({ error: 'Enter the six digits from the email.' })
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the email.');

export const handle = z
  .string({ error: 'Choose a handle.' })
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9_]{3,20}$/, 'Use 3 to 20 letters, digits or underscores.');

export const personName = line({ max: 60, required: 'Enter your name.' });
export const artistName = line({ max: 200, required: 'Enter an artist.' });

export const CodeRequest = z.object({ email });
export const VerifyRequest = z.object({ email, code: emailedCode });

export const ProfileInput = z.object({
  handle,
  displayName: personName,
  bio: paragraph({ max: MAX_BIO_LENGTH }).default(''),
  cityId,
  favouriteArtists: z
    .array(artistName)
    .max(MAX_FAVOURITE_ARTISTS, `Pick at most ${MAX_FAVOURITE_ARTISTS} artists.`)
    .overwrite(distinctNames)
    .default([]),
});
export type ProfileInput = z.infer<typeof ProfileInput>;

export const Person = z.object({
  id: z.string(),
  handle: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
});
export type Person = z.infer<typeof Person>;

export const Profile = Person.extend({ bio: z.string(), favouriteArtists: z.array(z.string()) });
export type Profile = z.infer<typeof Profile>;

export const Settings = z.object({
  listedAtShows: z
    .boolean()
    .nullable()
    .describe('Whether strangers may see you among attendees; null until asked'),
  notifyMessages: z.boolean(),
  notifyConnections: z.boolean(),
  notifyInvitations: z.boolean(),
  notifyReminders: z.boolean(),
});
export type Settings = z.infer<typeof Settings>;

export const SettingsInput = Settings.extend({ listedAtShows: z.boolean() }).partial();
export type SettingsInput = z.infer<typeof SettingsInput>;

export const Me = Profile.extend({ email: z.string(), city: City, settings: Settings });
export type Me = z.infer<typeof Me>;

export const SignedIn = z.object({ token: z.string(), accountId: z.string(), user: Me.nullable() });
export type SignedIn = z.infer<typeof SignedIn>;

/** What the operator has set that the app needs to know. */
export const ServerInfo = z.object({
  publicUrl: z.string(),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
  contactUrl: z.string().nullable(),
  tagShopUrl: z.string().nullable(),
  mapTileUrl: z.string().nullable(),
  mapAttribution: z.string().nullable(),
});
export type ServerInfo = z.infer<typeof ServerInfo>;
