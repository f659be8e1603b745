export const PEOPLE_SQL = `
  create table family_groups (
    id uuid primary key default gen_random_uuid(),
    organiser_id uuid not null unique references users on delete cascade
  );

  alter table users add family_id uuid references family_groups on delete set null;
  create index on users (family_id) where family_id is not null;

  -- In both tables, recipient_id is null while the address has no account, or has blocked the sender.
  create table family_invitations (
    id uuid primary key default gen_random_uuid(),
    family_id uuid not null references family_groups on delete cascade,
    email text not null,
    recipient_id uuid references users on delete cascade,
    unique (family_id, email)
  );
  create index on family_invitations (email);
  create index on family_invitations (recipient_id);

  -- Stopping a share deletes its row, and with it the geofences that depend on it.
  create table location_shares (
    id uuid primary key default gen_random_uuid(),
    sender_id uuid not null references users on delete cascade,
    email text not null,
    recipient_id uuid references users on delete cascade,
    state text not null check (state in ('pending', 'active')),
    until timestamptz,
    unique (sender_id, email),
    check (state = 'pending' or recipient_id is not null)
  );
  create index on location_shares (email);
  create index on location_shares (recipient_id);
  create index on location_shares (until) where until is not null;

  create function list_unexpired_shares(reference_time timestamptz) returns setof location_shares
  language sql stable as $$
    select * from location_shares where until is null or until > reference_time
  $$;

  -- The one rule for who may see whose location. PostgreSQL inlines it into each query.
  create function list_location_viewers(reference_time timestamptz)
  returns table (share_id uuid, subject_id uuid, viewer_id uuid)
  language sql stable as $$
    select shares.id, shares.sender_id, shares.recipient_id
    from list_unexpired_shares(reference_time) shares
    join users subjects on subjects.id = shares.sender_id
    where shares.state = 'active' and subjects.is_sharing_location
  $$;

  -- Only a report observed after evaluated_until can change last_state.
  create table geofences (
    id uuid primary key default gen_random_uuid(),
    share_id uuid not null references location_shares on delete cascade,
    watcher_id uuid not null,
    subject_id uuid not null,
    name text,
    lat double precision not null,
    lng double precision not null,
    radius_m integer not null,
    trigger text not null check (trigger in ('arrive', 'leave')),
    last_state text not null check (last_state in ('inside', 'outside', 'unknown')),
    evaluated_until timestamptz,
    last_fired_at timestamptz,
    created_at timestamptz not null
  );
  create index on geofences (share_id);
  create index on geofences (watcher_id);
  create index on geofences (subject_id);
`;
