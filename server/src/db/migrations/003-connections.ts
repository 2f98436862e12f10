import { connecting, scanType } from './003-connections/connecting';
import { edgeUpkeep } from './003-connections/edgeUpkeep';
import { effects } from './003-connections/effects';
import { history } from './003-connections/history';
import { views } from './003-connections/views';

const tables = /* sql */ `
-- Begins with the time, so that new rows share the last page of each index in place of dirtying any page.
create function ordered_id(moment timestamptz) returns uuid language sql
  return encode(overlay(uuid_send(gen_random_uuid())
    placing substring(int8send((date_part('epoch', moment) * 1000)::bigint) from 3) from 1), 'hex')::uuid;

-- A side is null once that person has deleted their account; the other keeps the chat.
create table connections (
  id uuid primary key,
  user_a uuid references users on delete set null,
  user_b uuid references users on delete set null,
  method text not null check (method in ('qr', 'nfc')),
  created_at timestamptz(3) not null,
  unique (user_a, user_b),
  check (user_a < user_b)
);
create index on connections (user_b);

-- Who may see whom: one row each way, present only while a pair is connected and unblocked.
create table edges (
  member_id uuid not null,
  peer_id uuid not null,
  connection_id uuid not null references connections on delete cascade,
  -- The peer scanned the member, who has not yet seen the notice.
  unseen boolean not null default false,
  -- Triggers keep these three, so that the People list reads one page and no more.
  shared_artist_count integer not null,
  last_met_at timestamptz(3) not null,
  last_show_id uuid,
  primary key (member_id, peer_id)
);
create index on edges (connection_id);
create index on edges (member_id, last_met_at, connection_id);

-- Its ID is the scan's. It outlives a removal, so that a retried scan cannot bring the connection back.
create table meetings (
  id uuid primary key,
  connection_id uuid references connections on delete set null,
  show_id uuid references shows on delete set null,
  met_at timestamptz(3) not null,
  scanner_id uuid not null,
  owner_id uuid not null,
  began_connection boolean not null default false,
  -- Who chose the show, and their status there until then, so that a correction can undo it.
  chooser_id uuid,
  status_before text
);
create index on meetings (connection_id) include (show_id);
create index on meetings (show_id) where show_id is not null;
create index on meetings (scanner_id) where connection_id is null;
create index on meetings (owner_id) where connection_id is null;

create function meetings_of(member uuid) returns setof meetings language sql stable as $$
  select m.* from connections c join meetings m on m.connection_id = c.id where user_a = member or user_b = member
  union all
  select * from meetings where connection_id is null and (scanner_id = member or owner_id = member)
$$;

-- In place of foreign keys to users, which would cost each scan six checks and four more index entries.
create function forget_member() returns trigger language plpgsql as $$
begin
  delete from meetings where id = any(array(select id from meetings_of(old.id)));
  delete from edges where connection_id = any(array(select connection_id from edges where member_id = old.id));
  return old;
end $$;
create trigger forget_member before delete on users for each row execute function forget_member();

-- Keyed by people and not by connection, so that a note comes back when a pair reconnects.
create table notes (
  author_id uuid not null references users on delete cascade,
  about_id uuid not null references users on delete cascade,
  text text not null,
  primary key (author_id, about_id)
);
create index on notes (about_id);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null,
  primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id);

-- Kept until the pair reconnects.
create table removals (
  remover_id uuid not null references users on delete cascade,
  removed_id uuid not null references users on delete cascade,
  connection_id uuid not null,
  removed_at timestamptz(3) not null,
  -- Earlier, if it waited for signal. The remover's own scans count as fresh from then.
  chosen_at timestamptz(3),
  -- The edition of the remover's codes from then on.
  code_edition integer not null,
  primary key (remover_id, removed_id)
);
create index on removals (removed_id);
create index on removals (connection_id);

create table missed_scans (
  id uuid primary key,
  scanner_id uuid not null references users on delete cascade,
  owner_id uuid not null references users on delete cascade,
  show_id uuid references shows on delete set null,
  note text,
  scanned_at timestamptz(3) not null,
  code_edition integer not null default 0,
  lapses_at timestamptz(3) not null,
  unique (scanner_id, owner_id, scanned_at)
);
create index on missed_scans (owner_id);

-- Every tag ID ever linked, so that a lost tag never leads to a stranger.
create table tags (
  id text primary key,
  owner_id uuid references users on delete set null,
  state text not null check (state in ('active', 'paused', 'unlinked'))
);
create index on tags (owner_id);
create unique index on tags (owner_id) where state <> 'unlinked';

-- For people who may be strangers, such as a show's attendees. Between connections, edges already answers.
create function blocked_pair(one uuid, other uuid) returns boolean language plpgsql stable as $$
begin
  return exists (select from blocks where (blocker_id, blocked_id) in ((one, other), (other, one)));
end $$;
`;

export const connections = tables + edgeUpkeep + views + effects + scanType + history + connecting;
