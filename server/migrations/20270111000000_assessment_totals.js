// The assessments list reads stored totals, because counting would take time in proportion to an SOP's attempts.

// No foreign key refers to sops or assessments: its cascade would lock these rows before the attempts, in the opposite
// order to a transaction that changes an attempt.
const TABLES = `
  create table sop_totals (
    sop_id uuid primary key,
    assessment_count integer not null default 0,
    passed_count integer not null default 0,
    to_review_count integer not null default 0,
    missed_counts jsonb not null default '{}', -- By step id.
    most_missed_step json -- As the API returns it.
  );

  -- What sop_totals has counted for each assessment.
  create table assessment_outcomes (
    assessment_id uuid primary key,
    sop_id uuid not null references sop_totals on delete cascade,
    creator_id uuid not null, -- With the next two, a copy of the list order in assessments.
    sop_sequence bigint not null,
    sequence bigint not null,
    has_passed boolean not null,
    to_review boolean not null,
    missed_step_ids uuid[] not null -- One element for each missed verdict.
  );
  create index on assessment_outcomes (sop_id);
  create index on assessment_outcomes (creator_id, sop_sequence, sequence) where to_review;

  create view current_assessment_outcomes as
  select id as assessment_id, sop_id, creator_id, sop_sequence, sequence,
    exists (select from attempts where assessment_id = assessments.id and passed and not to_review) as has_passed,
    exists (select from attempts where assessment_id = assessments.id and to_review) as to_review,
    array(select step_id from attempts join step_verdicts on attempt_id = attempts.id
          where assessment_id = assessments.id and verdict = 'missed') as missed_step_ids
  from assessments`;

const FUNCTIONS = `
  -- factor is 1 to add the outcome to its SOP's totals, and -1 to subtract it.
  create function add_outcome_to_totals(outcome assessment_outcomes, factor integer) returns void language sql as $$
    update sop_totals set
      assessment_count = assessment_count + factor,
      passed_count = passed_count + factor * outcome.has_passed::int,
      to_review_count = to_review_count + factor * outcome.to_review::int,
      missed_counts = missed_counts || (
        select coalesce(jsonb_object_agg(step_id, coalesce((missed_counts -> step_id)::int, 0) + change), '{}')
        from (select step_id::text, factor * count(*) as change
              from unnest(outcome.missed_step_ids) step_id group by 1) changes)
    where sop_id = outcome.sop_id
  $$;

  create function find_most_missed_step(totals sop_totals) returns json language sql stable as $$
    select json_build_object('stepId', steps.id, 'index', index, 'title', steps.title, 'missedCount', missed_count)
    from sops join sop_steps steps on (steps.sop_id, steps.revision) = (sops.id, sops.revision),
      cast(totals.missed_counts -> steps.id::text as integer) missed_count
    where sops.id = totals.sop_id and missed_count > 0 order by missed_count desc, index limit 1
  $$;

  -- Later statements see everything that earlier holders of the lock committed.
  create function lock_sop_totals(sop_id uuid) returns void language sql as $$
    select pg_advisory_xact_lock(hashtextextended('sop_totals ' || sop_id, 0))
  $$;

  -- Replaces one assessment's stored outcome with its current one, or with none if it was deleted.
  create function update_assessment_outcome() returns trigger language plpgsql as $$
  declare
    changed_row record := coalesce(new, old);
    changed_id uuid;
    outcome assessment_outcomes;
  begin
    if not exists (select from sops where id = changed_row.sop_id) then
      return null;
    end if;
    if tg_table_name = 'attempts' then
      changed_id := changed_row.assessment_id;
    else
      changed_id := changed_row.id;
    end if;
    perform lock_sop_totals(changed_row.sop_id);
    insert into sop_totals (sop_id) values (changed_row.sop_id) on conflict do nothing;

    delete from assessment_outcomes where assessment_id = changed_id returning * into outcome;
    if found then
      perform add_outcome_to_totals(outcome, -1);
    end if;
    insert into assessment_outcomes
    select * from current_assessment_outcomes where assessment_id = changed_id returning * into outcome;
    if found then
      perform add_outcome_to_totals(outcome, 1);
    end if;
    update sop_totals set most_missed_step = find_most_missed_step(sop_totals) where sop_id = changed_row.sop_id;
    return null;
  end $$;

  create function update_most_missed_step() returns trigger language plpgsql as $$
  begin
    perform lock_sop_totals(new.id);
    update sop_totals set most_missed_step = find_most_missed_step(sop_totals) where sop_id = new.id;
    return null;
  end $$;

  create function delete_sop_totals() returns trigger language plpgsql as $$
  begin
    delete from sop_totals where sop_id = old.id;
    return null;
  end $$;

  -- For rows that were written without the triggers.
  create function rebuild_sop_totals() returns void language sql as $$
    truncate sop_totals, assessment_outcomes;
    insert into sop_totals (sop_id) select distinct sop_id from assessments;
    insert into assessment_outcomes select * from current_assessment_outcomes;
    update sop_totals set
      (assessment_count, passed_count, to_review_count) = (
        select count(*), count(*) filter (where has_passed), count(*) filter (where to_review)
        from assessment_outcomes where sop_id = sop_totals.sop_id),
      missed_counts = (
        select coalesce(jsonb_object_agg(step_id, missed_count), '{}')
        from (select unnest(missed_step_ids) as step_id, count(*) as missed_count
              from assessment_outcomes where sop_id = sop_totals.sop_id group by 1) misses);
    update sop_totals set most_missed_step = find_most_missed_step(sop_totals)
  $$`;

// The triggers run at commit, so the lock on the totals is a transaction's last and cannot be part of a deadlock, as
// long as a transaction changes the assessments of one SOP only. Each change of a verdict also sets attempts.passed.
const TRIGGERS = `
  create constraint trigger update_assessment_outcome after insert or delete on assessments
    initially deferred for each row execute function update_assessment_outcome();
  create constraint trigger update_assessment_outcome after insert or delete or update of passed, to_review on attempts
    initially deferred for each row execute function update_assessment_outcome();
  create constraint trigger update_most_missed_step after update of revision on sops
    initially deferred for each row execute function update_most_missed_step();
  create constraint trigger delete_sop_totals after delete on sops
    initially deferred for each row execute function delete_sop_totals()`;

export async function up(knex) {
  for (const statements of [TABLES, FUNCTIONS, TRIGGERS, 'select rebuild_sop_totals()']) {
    await knex.raw(statements);
  }
  await knex.raw(`
    drop index attempts_owner_id_assessment_id_idx, attempts_sop_id_revision_id_assessment_id_passed_to_review_idx;
    create index on attempts (sop_id, revision)`);
}

export async function down(knex) {
  await knex.raw(`
    drop index attempts_sop_id_revision_idx;
    create index on attempts (sop_id, revision) include (id, assessment_id, passed, to_review);
    create index on attempts (owner_id, assessment_id) where to_review;
    drop function rebuild_sop_totals, delete_sop_totals, update_most_missed_step, update_assessment_outcome,
      lock_sop_totals, find_most_missed_step, add_outcome_to_totals cascade;
    drop view current_assessment_outcomes;
    drop table assessment_outcomes, sop_totals`);
}
