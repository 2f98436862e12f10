export const chat = /* sql */ `
-- A thread's counter, so that a number is never reused after the operator removes a message.
create table chats (
  connection_id uuid primary key references connections on delete cascade,
  last_seq integer not null,
  last_sent_at timestamptz(3) not null,
  removed_seqs integer[] not null default '{}'
);

create table messages (
  id uuid primary key,
  connection_id uuid not null references connections on delete cascade,
  seq integer not null,
  sender_id uuid references users on delete set null,
  body text not null,
  sent_at timestamptz(3) not null,
  read_at timestamptz(3),
  unique (connection_id, seq)
);
create index on messages (sender_id);
create index on messages (connection_id, sender_id) where read_at is null;

create table device_tokens (
  session_id uuid primary key references sessions on delete cascade,
  push_token text not null,
  platform text not null check (platform in ('ios', 'android', 'web'))
);
create index on device_tokens using hash (push_token);
`;
