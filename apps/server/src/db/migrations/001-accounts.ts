export const ACCOUNTS_SQL = `
  -- The format of JavaScript's toISOString.
  create function format_timestamp(value timestamptz) returns text language sql stable as $$
    select to_char(value at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  $$;

  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    display_name text not null,
    is_profile_complete boolean not null default false,
    contact_phone text,
    home_place jsonb,
    is_sharing_location boolean not null default true,
    account_public_key text,
    last_satellite_report_id uuid,
    last_satellite_report_at timestamptz,
    created_at timestamptz not null
  );

  create table sign_in_codes (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    email text not null,
    requester_hash text not null,
    code_hash text not null,
    is_usable boolean not null default false,
    attempt_count smallint not null default 0,
    created_at timestamptz not null
  );
  create index on sign_in_codes (email);
  create index on sign_in_codes (created_at);

  create table notifications (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    user_id uuid not null references users on delete cascade,
    title text not null,
    body text not null,
    link jsonb,
    linked_id text generated always as (link ->> 'id') stored,
    created_at timestamptz not null
  );
  create index on notifications (user_id, created_at);
  create index on notifications (linked_id) where linked_id is not null;
  create index on notifications (created_at);

  create table saved_locations (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    name text not null,
    lat double precision not null,
    lng double precision not null,
    radius_m integer not null
  );
  create index on saved_locations (user_id);

  -- email is null while the blocked account is deleted. email_hash keeps the block in force.
  create table blocks (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    email text,
    email_hash text not null,
    unique (user_id, email_hash)
  );
  create index on blocks (email_hash);

  -- One row for each invitation of any kind, so that cancelling one does not reset the rate limit.
  create table sent_invitations (
    user_id uuid not null references users on delete cascade,
    created_at timestamptz not null
  );
  create index on sent_invitations (user_id);
`;
