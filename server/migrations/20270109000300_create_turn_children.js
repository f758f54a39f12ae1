function createChildTable(tableName, definitions) {
  return `
    create table ${tableName} (
      workspace_id uuid not null,
      id text collate "C" not null,
      turn_id text collate "C" not null,
      ${definitions},
      primary key (id, workspace_id),
      foreign key (workspace_id, turn_id) references turns on delete cascade
    );
    create index on ${tableName} (workspace_id, turn_id);`;
}

function referenceMember(columnName) {
  return `foreign key (workspace_id, ${columnName}) references members (workspace_id, id) on delete cascade`;
}

const TABLE_DEFINITIONS = {
  punch_items: `
    area text not null,
    label text not null,
    photo_required boolean not null,
    "order" integer not null,
    done boolean not null,
    done_by uuid check ((done_by is not null) = done),
    done_at timestamptz check ((done_at is not null) = done),
    evidence_id text collate "C" check (evidence_id is not null or not (done and photo_required)),
    source_result_id text collate "C",
    reopen_count integer not null,
    deleted boolean not null,
    ${referenceMember('done_by')}`,

  evidence: `
    item_id text collate "C" not null,
    type text not null check (type in ('photo', 'reason')),
    photo_path text,
    upload_state text check (upload_state in ('local', 'uploaded', 'failed')),
    reason_code text
      check (reason_code in ('doneBeforeTurn', 'notAccessible', 'notApplicable', 'other')),
    note text not null,
    created_by uuid not null,
    created_at timestamptz not null,
    deleted boolean not null,
    check ((reason_code is not null) = (type = 'reason')),
    check ((upload_state is not null) = (type = 'photo')),
    ${referenceMember('created_by')}`,

  vendor_assignments: `
    vendor_id text collate "C" not null,
    trade text not null check (trade in ('cleaning', 'carpet', 'paint', 'pest', 'hvac', 'other')),
    status text not null check (status in ('notContacted', 'contacted', 'confirmed', 'completed')),
    scheduled_date date,
    note text not null,
    status_changed_at timestamptz not null,
    stalled boolean not null,
    deleted boolean not null,
    field_writes jsonb,
    foreign key (workspace_id, vendor_id) references vendors on delete cascade`,

  extension_requests: `
    previous_date date not null,
    proposed_date date not null,
    reason text not null,
    status text not null
      check (status in ('pending', 'escalated', 'approved', 'rejected', 'withdrawn')),
    requested_by uuid not null,
    requested_at timestamptz not null,
    escalated_by uuid,
    decided_by uuid,
    decided_at timestamptz,
    decision_note text not null,
    ${referenceMember('requested_by')},
    ${referenceMember('escalated_by')},
    ${referenceMember('decided_by')}`,

  inspections: `
    kind text not null check (kind in ('final', 'moveOut')),
    "order" integer not null,
    state text not null check (state in ('draft', 'finished')),
    started_by uuid not null,
    started_at timestamptz not null,
    finished_by uuid,
    finished_at timestamptz check ((finished_at is not null) = (state = 'finished')),
    deleted boolean not null,
    ${referenceMember('started_by')},
    ${referenceMember('finished_by')}`,

  inspection_results: `
    inspection_id text collate "C" not null,
    area text not null,
    label text not null,
    photo_required boolean not null,
    "order" integer not null,
    result text not null check (result in ('pass', 'fail', 'na', 'unset')),
    note text not null,
    carried_from_result_id text collate "C",
    field_writes jsonb,
    foreign key (inspection_id, workspace_id) references inspections on delete cascade`,

  activity_entries: `
    actor_id uuid not null,
    actor_name text not null,
    actor_role text not null,
    type text not null,
    payload jsonb not null,
    at timestamptz not null,
    received_at timestamptz not null,
    ${referenceMember('actor_id')}`,
};

export async function up(knex) {
  for (const [tableName, definitions] of Object.entries(TABLE_DEFINITIONS)) {
    await knex.raw(createChildTable(tableName, definitions));
  }

  await knex.raw(`
    alter table punch_items
      add foreign key (evidence_id, workspace_id) references evidence on delete cascade,
      add foreign key (source_result_id, workspace_id)
        references inspection_results on delete cascade;
    create index on punch_items (evidence_id) where evidence_id is not null;
    create index on punch_items (source_result_id) where source_result_id is not null;
    create index on inspection_results (inspection_id);
    create index on vendor_assignments (vendor_id);

    create function reject_activity_change() returns trigger language plpgsql as $$
    begin
      if tg_op = 'DELETE' and not exists (select from workspaces where id = old.workspace_id) then
        return old;
      end if;
      raise exception 'activity_entries is append-only: % of row % is not allowed', tg_op, old.id;
    end $$;

    create trigger activity_entries_append_only before update or delete on activity_entries
      for each row execute function reject_activity_change();
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop table ${Object.keys(TABLE_DEFINITIONS).join(', ')};
    drop function reject_activity_change;
  `);
}
