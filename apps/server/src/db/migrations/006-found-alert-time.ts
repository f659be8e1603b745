export const FOUND_ALERT_TIME_SQL = `
  alter table found_alerts add created_at timestamptz not null default now();
`;
