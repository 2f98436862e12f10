import type { Member } from '../../server/test/support/client';

const saved = (state: object) =>
  JSON.stringify(
    Object.fromEntries(Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)])),
  );

/** What a phone holds after `member` has signed in, by storage key. */
export function savedSession({
  token,
  id,
  handle,
  displayName,
  photoUrl,
  bio,
  favouriteArtists,
  email,
  city,
  settings,
}: Member) {
  const me = { id, handle, displayName, photoUrl, bio, favouriteArtists, email, city, settings };
  return { 'saved.session': saved({ accountId: id, me }), 'saved.secrets': saved({ token }) };
}
