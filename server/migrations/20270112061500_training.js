const ROSTER = `
  create table trainees (
    id uuid primary key,
    workspace_id uuid not null references workspaces on delete cascade,
    name text not null,
    name_key text not null, -- The name without case and accents.
    sort_key text collate "C" generated always as (name_key || ' ' || id::text) stored,
    external_id text,
    email text,
    language text,
    is_active boolean not null default true,
    link_token text unique,
    link_mailed_at timestamptz,
    created_at timestamptz not null default now()
  );
  create index on trainees (workspace_id, is_active, sort_key);
  create index on trainees (workspace_id, name_key);
  create unique index on trainees (workspace_id, lower(external_id)) where external_id is not null;

  create table trainee_groups (
    id uuid primary key default gen_random_uuid(),
    workspace_id uuid not null references workspaces on delete cascade,
    name text not null,
    name_key text not null,
    unique (workspace_id, name_key)
  );

  create table group_members (
    group_id uuid references trainee_groups on delete cascade,
    trainee_id uuid references trainees on delete cascade,
    primary key (group_id, trainee_id)
  );
  create index on group_members (trainee_id);

  create table group_assignments (
    group_id uuid references trainee_groups on delete cascade,
    sop_id uuid references sops on delete cascade,
    method text not null,
    pass_mark integer not null,
    due_on date,
    assigned_on date not null,
    primary key (group_id, sop_id)
  );
  create index on group_assignments (sop_id)`;

// One trainee for each trainee_key, under the spelling of their newest assessment.
const TRAINEES = String.raw`
  create temporary table named_trainees on commit drop as
  select gen_random_uuid() as id, workspace_id, trainee_key, min(created_at) as created_at,
    (array_agg(trainee_name order by sequence desc))[1] as name
  from assessments group by workspace_id, trainee_key;

  insert into trainees (id, workspace_id, name, name_key, link_token, created_at)
  select id, workspace_id, name, regexp_replace(normalize(trainee_key, nfd), '[\u0300-\u036f]', '', 'g'),
    translate(left(encode(sha256(uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid())), 'base64'), 21), '+/', '-_'),
    created_at
  from named_trainees;

  alter table assessments
    add column trainee_id uuid,
    add column method text not null default 'video' check (method in ('video', 'observed', 'read')),
    add column due_on date,
    add column assigned_at timestamptz not null default now(), -- When due_on was last set.
    add column last_reminder text check (last_reminder in ('before', 'after')),
    add column is_in_digest boolean not null default false; -- Otherwise each result is mailed at once.
  update assessments set trainee_id = named.id, assigned_at = assessments.created_at from named_trainees named
  where (named.workspace_id, named.trainee_key) = (assessments.workspace_id, assessments.trainee_key);
  alter table assessments drop column trainee_name, drop column trainee_key, alter column trainee_id set not null,
    add foreign key (trainee_id) references trainees on delete cascade;
  create index on assessments (trainee_id, sop_id)`;

const setEventTypes = (addedTypes) => `
  alter table attempt_events drop constraint attempt_events_type_check, add constraint attempt_events_type_check
    check (type in ('verdict_changed', 'verdict_checked', 'scored_manually', 'confirmed', 'reopened' ${addedTypes}))`;

const RECORDS = `
  alter table workspaces add column time_zone text, add column training_mailed_at timestamptz;
  alter table sops add column validity_months integer;
  alter table attempts alter column invite_token drop not null;
  create index attempts_review_order_idx on attempts (workspace_id, sequence) where to_review;
  ${setEventTypes(", 'observed'")};

  create table acknowledgements (
    assessment_id uuid not null references assessments on delete cascade,
    sequence bigint generated always as identity,
    revision integer not null,
    created_at timestamptz not null default now(),
    primary key (assessment_id, sequence)
  );

  -- Derived by updateQualifications. The two day numbers are sort keys, counted from 2000-01-01.
  create table qualifications (
    trainee_id uuid references trainees on delete cascade,
    sop_id uuid references sops on delete cascade,
    workspace_id uuid not null,
    sequence bigint generated always as identity,
    assessment_id uuid not null,
    attempt_id uuid,
    score integer,
    status text not null,
    due_on date,
    valid_until date,
    is_active boolean not null, -- The trainee is active, and the SOP is not archived.
    updated_at timestamptz not null default now(),
    due_day integer generated always as (due_on - date '2000-01-01') stored,
    retraining_day integer generated always as
      (case status when 'retraining_required' then 0 else valid_until - date '2000-01-01' end) stored,
    primary key (trainee_id, sop_id)
  );
  create index on qualifications (sop_id, status) include (trainee_id, due_on, valid_until, is_active);
  create index on qualifications (workspace_id, due_day, sequence) where is_active and due_day is not null;
  create index on qualifications (workspace_id, retraining_day, sequence) where is_active and retraining_day is not null`;

const QUALIFICATIONS = `
  insert into qualifications (trainee_id, sop_id, workspace_id, assessment_id, attempt_id, score, status, is_active)
  select trainee_id, newest.sop_id, newest.workspace_id, newest.id, result.id, score,
    case
      when result.id is null then 'not_started'
      when result.reviewed_at is null then 'to_review'
      when outcome <> 'passed' then 'not_qualified'
      when exists (
        select from sop_revisions later where later.sop_id = newest.sop_id and later.revision > result.revision
          and requires_retraining and later.reviewed_at is not null) then 'retraining_required'
      else 'qualified' end,
    archived_at is null
  from (select distinct on (trainee_id, sop_id) * from assessments order by trainee_id, sop_id, sequence desc) newest
    join sops on sops.id = newest.sop_id
    left join lateral (
      select attempts.* from assessments join attempts on assessment_id = assessments.id
      where (assessments.trainee_id, assessments.sop_id) = (newest.trainee_id, newest.sop_id) and status = 'scored'
      order by attempts.created_at desc, attempts.sequence desc limit 1) result on true
  order by newest.sequence`;

export async function up(knex) {
  for (const statements of [ROSTER, TRAINEES, RECORDS, QUALIFICATIONS]) {
    await knex.raw(statements);
  }
}

/** Fails, and changes nothing, when there is an observed attempt. */
export async function down(knex) {
  await knex.raw(`
    ${setEventTypes('')};
    drop index attempts_review_order_idx;
    alter table attempts alter column invite_token set not null;
    alter table sops drop column validity_months;
    alter table workspaces drop column time_zone, drop column training_mailed_at;

    alter table assessments add column trainee_name text, add column trainee_key text;
    update assessments set trainee_name = name, trainee_key = lower(name) from trainees where trainees.id = trainee_id;
    alter table assessments alter column trainee_name set not null, alter column trainee_key set not null,
      drop column trainee_id, drop column method, drop column due_on, drop column assigned_at,
      drop column last_reminder, drop column is_in_digest;
    create index on assessments (workspace_id, trainee_key);
    drop table qualifications, acknowledgements, group_assignments, group_members, trainee_groups, trainees`);
}
