export const visitors = /* sql */ `
create table pending_connections (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  visitor_name text not null,
  visitor_email text not null,
  method text not null check (method in ('qr', 'nfc')),
  show_id uuid references shows on delete set null,
  -- The owner's own.
  note text,
  -- A live code or tag, or the owner's Keep, vouches for the meeting. Nothing else can be claimed.
  kept boolean not null,
  -- The secret in the mail's "that wasn't me" link. Null while no mail has gone out.
  disown_hash text unique,
  claimed_by uuid references users on delete cascade,
  created_at timestamptz(3) not null,
  expires_at timestamptz(3) not null
);
create unique index on pending_connections (visitor_email, owner_id) where claimed_by is null;
create index on pending_connections (owner_id, created_at, id);
create index on pending_connections (claimed_by) where claimed_by is not null;
create index on pending_connections (show_id) where show_id is not null;
create index on pending_connections (expires_at);

-- Signs the forms on a member's page. It lives here so that any node can check what another signed.
create table visitor_form_keys (
  owner_id uuid primary key references users on delete cascade,
  secret text not null
);
`;
