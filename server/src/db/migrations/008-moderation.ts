export const moderation = /* sql */ `
create table reports (
  id uuid primary key,
  reporter_id uuid references users on delete set null,
  subject text not null check (subject in ('member', 'post', 'message', 'show')),
  subject_id uuid not null,
  -- Whose profile, post, message or show it is.
  author_id uuid references users on delete set null,
  reason text not null,
  details text,
  -- The subject as it was when reported, so that editing or deleting it hides nothing.
  copy jsonb not null,
  created_at timestamptz(3) not null,
  outcome text check (outcome in ('dismissed', 'removed', 'suspended')),
  closed_at timestamptz(3)
);
create index on reports (reporter_id);
create index on reports (author_id);
create index on reports (subject_id);

-- Left by a suspended account that was deleted, so that deleting is no way back in.
create table suspended_emails (
  email_hash text primary key,
  handle text not null
);
`;
