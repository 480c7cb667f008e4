// The assessments list counts an SOP's missed steps from one index, without reading each attempt's verdicts.
const createTotalsIndex = (lastColumns) => `
  drop index attempts_sop_totals_idx;
  create index attempts_sop_totals_idx on attempts (sop_id) include (assessment_id, is_current, outcome, ${lastColumns})`;

export async function up(knex) {
  await knex.raw(`
    alter table attempts add column missed_step_ids uuid[] not null default '{}';
    update attempts set missed_step_ids = step_ids
    from (select attempt_id, array_agg(step_id) as step_ids from step_verdicts where verdict = 'missed' group by 1) misses
    where attempt_id = attempts.id`);
  await knex.raw(`${createTotalsIndex('to_review, missed_step_ids')}; drop index step_verdicts_attempt_id_step_id_idx`);
}

export async function down(knex) {
  await knex.raw(`
    ${createTotalsIndex('to_review, id')};
    alter table attempts drop column missed_step_ids;
    create index on step_verdicts (attempt_id, step_id) where verdict = 'missed'`);
}
