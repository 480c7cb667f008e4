// A null `transcript` stands for the captions of the revision's video, as they were recognized.
export async function up(knex) {
  await knex.raw(`
    alter table sop_steps add column annotation jsonb;
    alter table sop_revisions add column transcript jsonb`);
}

export async function down(knex) {
  await knex.raw(`
    alter table sop_steps drop column annotation;
    alter table sop_revisions drop column transcript`);
}
