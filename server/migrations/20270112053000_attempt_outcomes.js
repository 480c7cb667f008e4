import * as assessmentTotals from './20270111000000_assessment_totals.js';

const createToReviewColumn = (scoredCondition) => `
  alter table attempts drop column to_review;
  alter table attempts add column to_review boolean generated always as (case status
    when 'scored' then ${scoredCondition}
    when 'failed' then not is_superseded and (video_id is not null or error_code = 'processing_failed')
    else false end is true) stored`;

const DROP_TOTALS = `
  drop function rebuild_sop_totals, delete_sop_totals, update_most_missed_step, update_assessment_outcome,
    lock_sop_totals, find_most_missed_step, add_outcome_to_totals cascade;
  drop view current_assessment_outcomes;
  drop table assessment_outcomes, sop_totals`;

const OUTCOMES = `
  alter table attempts
    add column outcome text check (outcome in ('not_passed', 'critical_step_missed', 'needs_review', 'passed')),
    add column is_current boolean not null default false;

  update attempts set
    outcome = case
      when not passed then 'not_passed'
      when critical_miss_count > 0 then 'critical_step_missed'
      when reviewed_at is null and (has_doubtful_critical_step or certain_score < pass_mark) then 'needs_review'
      else 'passed' end
  from assessments, (
    select attempt_id, bool_or(is_critical and verdicts.needs_review) as has_doubtful_critical_step,
      round(25.0 * sum(case when verdicts.needs_review then 0
        else case verdict when 'done' then 4 when 'out_of_order' then 3 when 'partly' then 2 else 0 end end) / count(*))
        as certain_score
    from step_verdicts verdicts
      join attempts on attempts.id = attempt_id
      join sop_steps steps on (steps.sop_id, steps.revision, steps.id) = (attempts.sop_id, attempts.revision, step_id)
    group by attempt_id) doubts
  where assessments.id = assessment_id and attempt_id = attempts.id;

  update attempts set
    is_current = number = last_scored_number,
    is_superseded = number < case status when 'scored' then last_confirmed_number else last_scored_number end
  from (
    select assessment_id, max(number) as last_scored_number,
      coalesce(max(number) filter (where reviewed_at is not null), 0) as last_confirmed_number
    from attempts where status = 'scored' group by assessment_id) results
  where results.assessment_id = attempts.assessment_id`;

const INDEXES = `
  create index attempts_to_review_idx on attempts (owner_id, assessment_id) where to_review;
  create index attempts_sop_totals_idx on attempts (sop_id) include (id, assessment_id, is_current, outcome, to_review)`;

const COMMENTS = `
  alter table step_verdicts rename column comment to manager_comment;
  alter table step_verdicts alter column manager_comment drop not null, add column facts jsonb;
  update step_verdicts set manager_comment = null where verdict = original_verdict and manager_comment = original_comment`;

// user_id has no foreign key: the record names the user as they were, also after their account is deleted.
const EVENTS = `
  create table attempt_events (
    attempt_id uuid references attempts on delete cascade,
    sequence bigint generated always as identity,
    type text not null
      check (type in ('verdict_changed', 'verdict_checked', 'scored_manually', 'confirmed', 'reopened')),
    step_id uuid,
    previous_verdict text,
    verdict text,
    user_id uuid not null,
    user_name text not null,
    created_at timestamptz not null default now(),
    primary key (attempt_id, sequence)
  );
  insert into attempt_events (attempt_id, type, user_id, user_name, created_at)
  select id, case when original_score is null then 'scored_manually' else 'confirmed' end, owner_id,
    coalesce(reviewed_by, ''), reviewed_at
  from attempts where reviewed_at is not null`;

export async function up(knex) {
  const toReviewColumn = createToReviewColumn('reviewed_at is null and not is_superseded');
  for (const statements of [DROP_TOTALS, OUTCOMES, toReviewColumn, INDEXES, COMMENTS, EVENTS]) {
    await knex.raw(statements);
  }
}

export async function down(knex) {
  await knex.raw(`
    drop table attempt_events;
    update step_verdicts set manager_comment = coalesce(case when verdict = original_verdict then original_comment end, '')
    where manager_comment is null;
    alter table step_verdicts alter column manager_comment set not null, drop column facts;
    alter table step_verdicts rename column manager_comment to comment;
    ${createToReviewColumn('reviewed_at is null')};
    alter table attempts drop column outcome, drop column is_current;

    -- The earlier migration starts from the indexes of the initial schema.
    drop index attempts_sop_id_revision_idx;
    create index on attempts (sop_id, revision) include (id, assessment_id, passed, to_review);
    create index on attempts (owner_id, assessment_id) where to_review`);
  await assessmentTotals.up(knex);
}
