export const shows = /* sql */ `
create extension if not exists pg_trgm;

create table venues (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  name_key text not null,
  address text,
  lat double precision not null,
  lng double precision not null,
  time_zone text not null,
  city_id text not null,
  created_by uuid references users on delete set null
);

create table shows (
  id uuid primary key default gen_random_uuid(),
  artist text not null,
  artist_key text not null,
  venue_id uuid not null references venues,
  starts_at timestamptz(3) not null,
  -- The stated end, or six hours after the start.
  over_at timestamptz(3) not null,
  -- The start and the stated end as replies carry them, with the venue's offset.
  starts_local text not null,
  ends_local text,
  stage text,
  cancelled boolean not null default false,
  going_count integer not null default 0,
  created_by uuid references users on delete set null
);
create index on shows (venue_id, starts_at, id);

create table attendance (
  user_id uuid not null references users on delete cascade,
  show_id uuid not null references shows on delete cascade,
  status text not null check (status in ('going', 'interested', 'attended')),
  updated_at timestamptz(3) not null,
  primary key (user_id, show_id)
);
create index on attendance (show_id, user_id);

-- A show in someone's journal because they met a person there, whatever their own status.
create table journal_entries (
  user_id uuid not null references users on delete cascade,
  show_id uuid not null references shows on delete cascade,
  primary key (user_id, show_id)
);
`;
