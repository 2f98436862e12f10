export const shows = /* sql */ `
create extension if not exists pg_trgm;

-- The one-degree square that a point lies in. features/shows/area.ts numbers them the same way.
create function grid_cell(lat double precision, lng double precision) returns integer language sql immutable
  return floor(lat)::integer * 360 + (floor(lng)::integer + 360) % 360;

create function meters_apart(lat_a double precision, lng_a double precision, lat_b double precision, lng_b double precision)
  returns double precision language sql immutable
  return 2 * 6371008.8 * asin(least(1, sqrt(sin(radians(lat_b - lat_a) / 2) ^ 2
    + cos(radians(lat_a)) * cos(radians(lat_b)) * sin(radians(lng_b - lng_a) / 2) ^ 2)));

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
create index on venues (grid_cell(lat, lng));
create index on venues (city_id, grid_cell(lat, lng));
create index on venues (name_key);
create index on venues (created_by);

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
  -- Triggers keep these six from the show and its venue, so that a list reads one index and joins nothing.
  cell integer not null,
  lat double precision not null,
  lng double precision not null,
  city_id text not null,
  search_key text not null,
  -- The members of a Show's JSON that are the same for every viewer, without the braces.
  fixed_json text not null,
  -- The start that others planned for, once the show has been moved. Further moves are measured from it.
  moved_from timestamptz(3),
  -- For an imported event: a digest of its UID, and which date of a repeating one this is.
  import_uid text,
  import_date text,
  created_by uuid references users on delete set null
);
create index on shows (venue_id, starts_at, id);
create index on shows (artist_key, venue_id, starts_at);
-- Long shows are indexed apart, so that finding what is still running looks back only hours for the rest.
create index on shows (cell, (over_at - starts_at > interval '12 hours'), starts_at, id);
create index on shows using gin (artist_key gin_trgm_ops);
create index on shows (artist_key collate "C") include (artist);
create index on shows (created_by);
create index on shows (import_uid) where import_uid is not null;

create function place_show() returns trigger language plpgsql as $$
begin
  select grid_cell(v.lat, v.lng), v.lat, v.lng, city_id, new.artist_key || ' ' || name_key,
    left(substr(row_to_json(fixed)::text, 2), -1)
  into new.cell, new.lat, new.lng, new.city_id, new.search_key, new.fixed_json
  from (select * from venues where id = new.venue_id for share) v, lateral (
    select new.id, new.artist, v.name, v.id, v.lat, v.lng, v.time_zone, new.starts_local, new.ends_local, new.stage,
      new.cancelled
  ) fixed (id, artist, "venueName", "venuePlaceId", lat, lng, "timeZone", "startsAt", "endsAt", stage, cancelled);
  return new;
end $$;
create trigger place_show
  before insert or update of artist, artist_key, venue_id, starts_local, ends_local, stage, cancelled on shows
  for each row execute function place_show();

-- Where a city has had venues added for it, which may be far from its centre.
create table city_cells (city_id text, cell integer, primary key (city_id, cell));

create function follow_venue() returns trigger language plpgsql as $$
begin
  insert into city_cells values (new.city_id, grid_cell(new.lat, new.lng)) on conflict do nothing;
  if tg_op = 'UPDATE' then update shows set venue_id = venue_id where venue_id = new.id; end if;
  return null;
end $$;
create trigger follow_venue after insert or update of name, name_key, lat, lng, time_zone, city_id on venues
  for each row execute function follow_venue();

create table attendance (
  user_id uuid not null references users on delete cascade,
  show_id uuid not null references shows on delete cascade,
  status text not null check (status in ('going', 'interested', 'attended')),
  updated_at timestamptz(3) not null,
  -- Orders the attendee list, so that its cursors say nothing about a stranger.
  ticket uuid not null default gen_random_uuid(),
  primary key (user_id, show_id) include (status)
);
create index on attendance (show_id, user_id) include (status);
create index on attendance (show_id, ticket) where status <> 'interested';

create function count_going() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' then
    update shows set going_count = going_count - gone.people
    from (select show_id, count(*) as people from old_rows where status <> 'interested' group by 1) gone
    where id = gone.show_id;
  end if;
  if tg_op <> 'DELETE' then
    update shows set going_count = going_count + came.people
    from (select show_id, count(*) as people from new_rows where status <> 'interested' group by 1) came
    where id = came.show_id;
  end if;
  return null;
end $$;
create trigger count_inserted after insert on attendance
  referencing new table as new_rows execute function count_going();
create trigger count_updated after update on attendance
  referencing old table as old_rows new table as new_rows execute function count_going();
create trigger count_deleted after delete on attendance
  referencing old table as old_rows execute function count_going();

-- A show in someone's journal because they met a person there, whatever their own status.
create table journal_entries (
  user_id uuid not null references users on delete cascade,
  show_id uuid not null references shows on delete cascade,
  primary key (user_id, show_id)
);
create index on journal_entries (show_id);
`;
