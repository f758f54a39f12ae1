/**
 * Migration `index` upgrades a database from `user_version` `index` to `index + 1`. Released
 * migrations never change: append a new one.
 */
export const MIGRATIONS = [
  `
  create table sync_cursor (id integer primary key check (id = 1), cursor text not null);
  create table workspace_collections (name text primary key, rows_json text not null);
  create table turns (id text primary key, state_json text not null);

  create table outbox (
    position integer primary key autoincrement,
    id text not null unique,
    type text not null,
    args_json text not null,
    created_at text not null,
    description_json text not null,
    status text not null check (status in ('queued', 'acknowledged', 'rejected')),
    error_json text not null
  );

  create table photo_uploads (
    position integer primary key autoincrement,
    evidence_id text not null unique,
    file_name text not null,
    description_json text not null,
    status text not null check (status in ('blocked', 'queued', 'rejected', 'uploaded')),
    error_code text
  );
  `,
];
