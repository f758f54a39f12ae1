export async function up(knex) {
  await knex.raw(`
    create table properties (
      workspace_id uuid not null references workspaces on delete cascade,
      id text collate "C" not null,
      name text not null,
      unit_count integer not null check (unit_count >= 0),
      time_zone text not null,
      address text not null,
      default_turn_days integer not null check (default_turn_days > 0),
      skips_stall_for_future_bookings boolean not null,
      created_at timestamptz not null,
      deleted boolean not null,
      field_writes jsonb,
      version bigint not null,
      primary key (workspace_id, id)
    );

    create table template_items (
      workspace_id uuid not null,
      id text collate "C" not null,
      property_id text collate "C" not null,
      kind text not null check (kind in ('punch', 'inspection')),
      area text not null,
      label text not null,
      photo_required boolean not null,
      "order" integer not null,
      deleted boolean not null,
      field_writes jsonb,
      version bigint not null,
      primary key (workspace_id, id),
      foreign key (workspace_id, property_id) references properties on delete cascade
    );
    create index on template_items (workspace_id, version);

    create table turns (
      workspace_id uuid not null,
      id text collate "C" not null,
      property_id text collate "C" not null,
      unit text not null,
      move_out_date date not null,
      ready_date date not null check (ready_date >= move_out_date),
      original_ready_date date not null,
      move_in_date date,
      access_note text not null,
      phase text not null
        check (phase in ('notStarted', 'inProgress', 'punch', 'inspection', 'ready', 'cancelled')),
      last_active_phase text
        check (last_active_phase in ('notStarted', 'inProgress', 'punch', 'inspection')),
      closed_at timestamptz check ((closed_at is not null) = (phase in ('ready', 'cancelled'))),
      ready_at timestamptz check ((ready_at is not null) = (phase = 'ready')),
      outcome jsonb,
      tech_id uuid,
      previous_tech_id uuid,
      earlier_tech_ids uuid[] not null,
      tech_assigned_at timestamptz,
      created_by uuid not null,
      updated_at timestamptz not null,
      field_writes jsonb,
      version bigint not null,
      primary key (workspace_id, id),
      foreign key (workspace_id, property_id) references properties on delete cascade,
      foreign key (workspace_id, tech_id) references members (workspace_id, id) on delete cascade,
      foreign key (workspace_id, previous_tech_id)
        references members (workspace_id, id) on delete cascade,
      foreign key (workspace_id, created_by) references members (workspace_id, id) on delete cascade
    );
    create index on turns (workspace_id, version, id);

    create table notifications (
      workspace_id uuid not null,
      id text collate "C" not null,
      member_id uuid not null,
      turn_id text collate "C" not null,
      type text not null,
      payload jsonb not null,
      created_at timestamptz not null,
      read_at timestamptz,
      version bigint not null,
      primary key (workspace_id, id),
      foreign key (workspace_id, member_id) references members (workspace_id, id) on delete cascade,
      foreign key (workspace_id, turn_id) references turns on delete cascade
    );
    create index on notifications (member_id, version);
    create index on notifications (workspace_id, turn_id);

    create table mutation_results (
      workspace_id uuid not null,
      id text collate "C" not null,
      member_id uuid not null,
      status text not null check (status in ('applied', 'rejected')),
      error jsonb check ((error is not null) = (status = 'rejected')),
      primary key (workspace_id, id),
      foreign key (workspace_id, member_id) references members (workspace_id, id) on delete cascade
    );
  `);
}

export async function down(knex) {
  await knex.raw('drop table mutation_results, notifications, turns, template_items, properties');
}
