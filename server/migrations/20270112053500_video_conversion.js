export async function up(knex) {
  await knex.raw(`
    alter table videos
      add conversion_status text not null default 'done' check (conversion_status in ('pending', 'done', 'failed')),
      add converted_fingerprint text; -- Null when recording.json has it, because the web video was written first.
    create index on videos (id) where conversion_status = 'pending'`);
}

export async function down(knex) {
  await knex.raw('alter table videos drop conversion_status, drop converted_fingerprint');
}
