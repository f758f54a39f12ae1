export async function up(knex) {
  await knex.raw(`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      name text not null,
      password_hash text,
      locale text not null default 'en' check (locale in ('en', 'es')),
      email_verified_at timestamptz,
      last_member_id uuid,
      created_at timestamptz not null
    );

    create table workspaces (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      created_at timestamptz not null,
      trial_ends_at timestamptz not null,
      subscription_state text not null default 'trial'
        check (subscription_state in ('trial', 'active', 'lapsed')),
      paid_until timestamptz,
      version bigint not null default 0
    );

    create table workspace_versions (
      workspace_id uuid primary key references workspaces on delete cascade,
      version bigint not null,
      commit_id uuid not null
    );

    create table workspace_commits (
      workspace_id uuid not null references workspaces on delete cascade,
      version bigint not null,
      commit_id uuid not null,
      committed_at timestamptz not null default now(),
      primary key (workspace_id, version)
    );
    create index on workspace_commits (committed_at);

    create table vendors (
      workspace_id uuid not null references workspaces on delete cascade,
      id text collate "C" not null,
      name text not null,
      trade text not null check (trade in ('cleaning', 'carpet', 'paint', 'pest', 'hvac', 'other')),
      contact_email text not null,
      phone text not null,
      deleted boolean not null,
      field_writes jsonb,
      version bigint not null,
      primary key (workspace_id, id)
    );

    create table members (
      id uuid primary key default gen_random_uuid(),
      workspace_id uuid not null references workspaces on delete cascade,
      user_id uuid references users on delete set null,
      name text not null,
      email text,
      role text not null check (role in ('PM', 'SM', 'RM', 'Tech', 'Vendor')),
      property_ids text[] not null default '{}',
      vendor_id text collate "C",
      active boolean not null default true,
      version bigint not null,
      unique (workspace_id, id),
      unique (user_id, workspace_id),
      foreign key (workspace_id, vendor_id) references vendors on delete cascade,
      check ((role = 'Vendor') = (vendor_id is not null))
    );

    create table invites (
      id uuid primary key default gen_random_uuid(),
      workspace_id uuid not null references workspaces on delete cascade,
      email text not null,
      role text not null check (role in ('PM', 'SM', 'RM', 'Tech', 'Vendor')),
      property_ids text[] not null default '{}',
      vendor_id text collate "C",
      token_hash text unique,
      status text not null check (status in ('pending', 'accepted', 'expired', 'revoked')),
      expires_at timestamptz not null,
      version bigint not null,
      foreign key (workspace_id, vendor_id) references vendors on delete cascade,
      check ((role = 'Vendor') = (vendor_id is not null))
    );
    create index on invites (workspace_id, version);

    create table session_tokens (
      id uuid primary key default gen_random_uuid(),
      session_id uuid not null,
      predecessor_id uuid,
      -- A token outlives its user and its workspace, so that its phone is told to wipe itself.
      user_id uuid references users on delete set null,
      member_id uuid not null,
      access_token_hash text not null unique,
      access_expires_at timestamptz not null,
      refresh_token_hash text not null unique,
      refresh_expires_at timestamptz not null
    );
    create index on session_tokens (session_id);
    create index on session_tokens (user_id);
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop table session_tokens, invites, members, vendors, workspace_commits, workspace_versions,
      workspaces, users;
  `);
}
