export const meetups = /* sql */ `
create table meetups (
  id uuid primary key,
  creator_id uuid not null references users on delete cascade,
  title text not null,
  lat double precision not null,
  lng double precision not null,
  place_label text not null,
  time_zone text not null,
  starts_at timestamptz(3) not null,
  ends_at timestamptz(3) not null,
  show_id uuid references shows on delete set null,
  share_slug text not null unique,
  status text not null default 'active' check (status in ('active', 'cancelled')),
  -- The calendar file's SEQUENCE.
  revision integer not null default 0,
  revised_at timestamptz(3) not null,
  check (ends_at > starts_at)
);
create index on meetups (creator_id);
create index on meetups (show_id);

create table meetup_invites (
  meetup_id uuid not null references meetups on delete cascade,
  user_id uuid not null references users on delete cascade,
  rsvp text not null default 'pending' check (rsvp in ('pending', 'yes', 'no')),
  primary key (meetup_id, user_id)
);
create index on meetup_invites (user_id);
`;
