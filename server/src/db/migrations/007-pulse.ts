export const pulse = /* sql */ `
create table posts (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('listening', 'next_show', 'text')),
  body text,
  artist text,
  track text,
  show_id uuid references shows on delete set null,
  created_at timestamptz(3) not null
);
create index on posts (author_id, created_at desc, id desc);
create index on posts (show_id) where show_id is not null;
`;
