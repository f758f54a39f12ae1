export async function up(knex) {
  await knex.raw(`
    create table one_time_codes (
      email text primary key,
      code_hash text not null,
      failure_count integer not null,
      expires_at timestamptz not null
    );

    -- rate-limiter-flexible defines these columns and their order. expire is in epoch milliseconds.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table push_tokens (
      token text primary key,
      user_id uuid not null references users on delete cascade,
      session_id uuid not null
    );
    create index on push_tokens (user_id);

    create table purchases (
      id text primary key,
      workspace_id uuid not null references workspaces on delete cascade,
      platform text not null check (platform in ('ios', 'android')),
      purchase_token text not null,
      expires_at timestamptz not null
    );
    create index on purchases (workspace_id);
  `);
}

export async function down(knex) {
  await knex.raw('drop table purchases, push_tokens, rate_limits, one_time_codes');
}
