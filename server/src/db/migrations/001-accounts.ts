export const accounts = /* sql */ `
-- An account is a proven email. It becomes a user, under the same ID, when onboarding ends.
create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  created_at timestamptz(3) not null,
  suspended_at timestamptz(3)
);

create table photos (
  id uuid primary key,
  account_id uuid not null unique references accounts on delete cascade,
  jpeg bytea not null
);

create table users (
  id uuid primary key references accounts on delete cascade,
  handle text not null unique,
  display_name text not null,
  name_key text not null,
  bio text not null,
  photo_id uuid,
  city jsonb not null,
  favourite_artists text[] not null,
  -- The same artists, folded, in the same order.
  artist_keys text[] not null,
  listed_at_shows boolean,
  -- Goes into connect tokens, and up with each removal, to tell the codes before one from those after.
  code_edition integer not null default 0,
  notify_messages boolean not null default true,
  notify_connections boolean not null default true,
  notify_invitations boolean not null default true,
  notify_reminders boolean not null default true,
  created_at timestamptz(3) not null
);

-- Every handle ever taken. It stays after a rename or a deletion, so that an old link never leads to a stranger.
create table handles (
  handle text primary key,
  account_id uuid references accounts on delete set null
);
create index on handles (account_id);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash text not null unique,
  account_id uuid not null references accounts on delete cascade,
  -- The phone derives its rotating connect tokens from these two.
  connect_key_id text not null unique,
  connect_secret text not null,
  created_at timestamptz(3) not null
);
create index on sessions (account_id);

create table emailed_codes (
  email text not null,
  purpose text not null,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz(3) not null,
  primary key (email, purpose)
);

-- Unlogged, so that counting a write doesn't wait for the disk a second time. Only a crash resets the counts.
create unlogged table rate_limits (
  key text primary key,
  used integer not null,
  resets_at timestamptz(3) not null
);

create function photo_url(photo_id uuid) returns text language sql stable
  return current_setting('app.origin') || '/photos/' || photo_id::text || '.jpg';

create function person_json(u users) returns json language sql stable
  return json_build_object('id', u.id, 'handle', u.handle, 'displayName', u.display_name,
    'photoUrl', photo_url(u.photo_id));

create function profile_json(u users) returns json language sql stable
  return json_build_object('id', u.id, 'handle', u.handle, 'displayName', u.display_name,
    'photoUrl', photo_url(u.photo_id), 'bio', u.bio, 'favouriteArtists', u.favourite_artists);
`;
