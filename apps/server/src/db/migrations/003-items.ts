export const ITEMS_SQL = `
  create table items (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users on delete cascade,
    kind text not null check (kind in ('tag', 'accessory')),
    serial text not null,
    beacon_id text not null unique,
    name text not null,
    emoji text not null,
    public_key text not null,
    key_envelope text not null,
    lost_mode jsonb,
    lost_mode_changed_at timestamptz,
    created_at timestamptz not null
  );
  create index on items (owner_id);

  -- recipient_id is null while the address has no account, or has blocked the owner.
  create table item_shares (
    id uuid primary key default gen_random_uuid(),
    item_id uuid not null references items on delete cascade,
    email text not null,
    recipient_id uuid references users on delete cascade,
    key_envelope text,
    created_at timestamptz not null,
    unique (item_id, email)
  );
  create index on item_shares (email);
  create index on item_shares (recipient_id);

  -- No column can hold a coordinate, a label, a reporter or an arrival time.
  create table item_reports (
    item_id uuid not null references items on delete cascade,
    id uuid not null default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    observed_at timestamptz not null,
    source text not null check (source in ('self', 'network')),
    encrypted_blob text not null check (encrypted_blob ~ '^[A-Za-z0-9+/]+=*$'),
    primary key (item_id, id),
    check (source = 'self' or extract(epoch from observed_at) % 60 = 0)
  );
  create index on item_reports (item_id, observed_at, sequence_number);
  create index on item_reports (item_id, source, observed_at, sequence_number);
  -- A network report has no client id, so a retried upload is recognised by its content.
  create unique index on item_reports (item_id, md5(encrypted_blob), observed_at)
    where source = 'network';

  create table key_requests (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    device_id uuid not null unique references devices on delete cascade,
    public_key text not null,
    key_envelope text,
    created_at timestamptz not null
  );
  create index on key_requests (user_id);
`;
