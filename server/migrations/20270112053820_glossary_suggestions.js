export async function up(knex) {
  await knex.raw(`
    create table glossary_suggestions (
      id uuid primary key default gen_random_uuid(),
      workspace_id uuid not null references workspaces on delete cascade,
      term text not null,
      term_key text not null, -- term in lower case.
      replaced_text text not null,
      correction_count integer not null default 1,
      is_dismissed boolean not null default false,
      unique (workspace_id, term_key)
    )`);
}

export async function down(knex) {
  await knex.raw('drop table glossary_suggestions');
}
