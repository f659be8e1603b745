export const DEVICES_SQL = `
  -- Every report updates its device's row. With free space in the page and no index on the updated
  -- columns, PostgreSQL does that without touching an index.
  create table devices (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users on delete cascade,
    installation_id text,
    peripheral_id text,
    host_device_id uuid references devices on delete set null,
    kind text not null check (kind in ('phone', 'tablet', 'watch', 'computer', 'earbuds')),
    name text not null,
    capabilities json not null,
    lost_mode jsonb,
    lost_mode_changed_at timestamptz,
    is_lost_mode_delivered boolean not null default true,
    erase_state text not null default 'none' check (erase_state in ('none', 'pending', 'done')),
    created_at timestamptz not null,
    battery smallint,
    last_seen_at timestamptz,
    located_at timestamptz,
    location json,
    unique (owner_id, installation_id),
    unique (peripheral_id, owner_id)
  ) with (fillfactor = 70);
  create index on devices (host_device_id) where host_device_id is not null;

  alter table users add location_device_id uuid references devices on delete set null;
  create index on users (location_device_id);

  create table sessions (
    token_hash text collate "C" primary key,
    user_id uuid not null references users on delete cascade,
    device_id uuid references devices on delete cascade,
    scope text not null check (scope in ('account', 'guest', 'lostDevice')),
    created_at timestamptz not null,
    expires_at timestamptz,
    check ((scope = 'guest') = (device_id is null))
  );
  create index on sessions (user_id);
  create index on sessions (device_id);
  create index on sessions (expires_at) where expires_at is not null;

  create table device_reports (
    device_id uuid not null,
    id uuid not null,
    observed_at timestamptz not null,
    lat double precision not null,
    lng double precision not null,
    accuracy_m double precision not null,
    source text not null,
    label text,
    primary key (device_id, id)
  );
  create index on device_reports (device_id, observed_at);

  -- In place of a foreign key, which would check every inserted row. The one statement that inserts
  -- reports has already locked their devices.
  create function delete_device_reports() returns trigger language plpgsql as $$
    begin
      delete from device_reports where device_id = old.id;
      return null;
    end
  $$;
  create trigger delete_device_reports after delete on devices
    for each row execute function delete_device_reports();
`;
