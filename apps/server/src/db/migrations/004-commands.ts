export const COMMANDS_SQL = `
  create table commands (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    device_id uuid references devices on delete cascade,
    item_id uuid references items on delete cascade,
    target_id uuid generated always as (coalesce(device_id, item_id)) stored,
    owner_id uuid not null,
    sender_id uuid not null references users on delete cascade,
    type text not null check (type in ('sound', 'lost', 'erase')),
    state text not null check (state in ('queued', 'delivered', 'done', 'failed')),
    reason text,
    lost_mode jsonb,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    check (num_nonnulls(device_id, item_id) = 1)
  );
  create index on commands (target_id, created_at);
  create index on commands (device_id, state);
  create index on commands (item_id) where item_id is not null;
  create index on commands (owner_id);
  create index on commands (sender_id);
  create index on commands (created_at) where state = 'queued';
  create index on commands (created_at) where type = 'sound';

  create table found_alerts (
    user_id uuid not null references users on delete cascade,
    device_id uuid references devices on delete cascade,
    item_id uuid references items on delete cascade,
    target_id uuid generated always as (coalesce(device_id, item_id)) stored,
    primary key (target_id, user_id),
    check (num_nonnulls(device_id, item_id) = 1)
  );
  create index on found_alerts (user_id);
  create index on found_alerts (device_id);
  create index on found_alerts (item_id);

  -- The Socket.IO adapter passes messages that exceed the size limit of NOTIFY through this table.
  create unlogged table socket_io_attachments (
    id bigserial primary key,
    created_at timestamptz not null default now(),
    payload bytea
  );
  -- Uncompressed, because a row lives for seconds.
  alter table socket_io_attachments alter payload set storage external;
`;
