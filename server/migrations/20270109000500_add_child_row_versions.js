const TABLE_NAMES = [
  'punch_items',
  'evidence',
  'vendor_assignments',
  'extension_requests',
  'inspections',
  'inspection_results',
  'activity_entries',
];

export async function up(knex) {
  for (const tableName of TABLE_NAMES) {
    // The default applies to the existing rows only.
    await knex.raw(`
      alter table ${tableName} add column version bigint not null default 0;
      alter table ${tableName} alter column version drop default;
    `);
  }
}

export async function down(knex) {
  for (const tableName of TABLE_NAMES) {
    await knex.raw(`alter table ${tableName} drop column version`);
  }
}
