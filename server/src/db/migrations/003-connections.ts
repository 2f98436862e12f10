export const connections = /* sql */ `
-- A side is null once that person has deleted their account; the other keeps the chat.
create table connections (
  id uuid primary key default gen_random_uuid(),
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
  member_id uuid not null references users on delete cascade,
  peer_id uuid not null references users on delete cascade,
  connection_id uuid not null references connections on delete cascade,
  primary key (member_id, peer_id)
);
create index on edges (connection_id);
create index on edges (peer_id);

create table meetings (
  id uuid primary key,
  connection_id uuid not null references connections on delete cascade,
  show_id uuid references shows on delete set null,
  met_at timestamptz(3) not null
);
create index on meetings (connection_id);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null,
  primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id);

-- For people who may be strangers, such as a show's attendees. Between connections, edges already answers.
create function blocked_pair(one uuid, other uuid) returns boolean language sql stable
  return exists (select from blocks where (blocker_id, blocked_id) in ((one, other), (other, one)));
`;
