// sops and attempts share the columns that src/jobs/processingState.js reads and writes.
const PROCESSING_COLUMNS = `
  owner_id uuid not null references users on delete cascade,
  sequence bigint generated always as identity,
  phase text,
  progress real,
  error_code text,
  run_id uuid,
  video_id uuid,
  marker_secs jsonb not null default '[]',
  share_token text unique,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now()`;

const ACCOUNTS = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    display_name text not null default '',
    language text not null default 'en',
    plan text not null default 'free' check (plan in ('free', 'pro')),
    password_hash text,
    created_at timestamptz not null default now()
  );

  create table sessions (
    token_hash text primary key,
    user_id uuid not null references users on delete cascade,
    email_verified_at timestamptz,
    last_used_at timestamptz not null default now()
  );
  create index on sessions (user_id);
  create index on sessions (last_used_at);

  create table sign_in_codes (
    link_token_hash text primary key,
    email text not null,
    code_hash text not null,
    language text not null,
    attempt_count integer not null default 0,
    expires_at timestamptz not null
  );
  create index on sign_in_codes (email);

  create table rate_limits (key varchar(255) primary key, points integer not null default 0, expire bigint);`;

const SOPS = `
  create table sops (
    id uuid primary key,
    title text not null,
    description text,
    status text not null default 'uploading' check (status in ('uploading', 'processing', 'ready', 'failed')),
    revision integer not null default 0,
    search_vector tsvector not null,
    ${PROCESSING_COLUMNS}
  );
  create index on sops (owner_id, sequence);
  create index on sops (video_id);
  create index on sops using gin (search_vector);
  create index on sops (status, owner_id) where status in ('uploading', 'processing');

  create table sop_revisions (
    sop_id uuid references sops on delete cascade,
    revision integer,
    source text not null check (source in ('generated', 'edited', 'restored')),
    restored_from integer,
    title text not null,
    description text,
    purpose text not null,
    tools text[] not null,
    step_count integer not null,
    reviewed_at timestamptz,
    reviewed_by text,
    created_at timestamptz not null default now(),
    primary key (sop_id, revision)
  );

  create table sop_steps (
    sop_id uuid,
    revision integer,
    id uuid,
    index integer not null,
    title text not null,
    detail text not null,
    caution text,
    start_sec double precision,
    end_sec double precision,
    image_sec double precision,
    is_critical boolean not null,
    needs_review boolean not null,
    primary key (sop_id, revision, id),
    foreign key (sop_id, revision) references sop_revisions on delete cascade
  );`;

const ASSESSMENTS = `
  create table assessments (
    id uuid primary key,
    sequence bigint generated always as identity,
    sop_id uuid not null references sops on delete cascade,
    sop_sequence bigint not null, -- Copy of sops.sequence, so that one index gives the list order.
    creator_id uuid not null references users on delete cascade,
    trainee_name text not null,
    trainee_key text not null, -- Normalized trainee_name.
    pass_mark integer not null check (pass_mark between 0 and 100),
    invite_token text unique,
    created_at timestamptz not null default now()
  );
  create index on assessments (creator_id, sop_sequence, sequence);
  create index on assessments (creator_id, sequence);
  create index on assessments (creator_id, trainee_key);
  create index on assessments (sop_id);

  create table attempts (
    id uuid primary key,
    assessment_id uuid not null references assessments on delete cascade,
    sop_id uuid not null,
    revision integer not null,
    number integer not null,
    invite_token text not null, -- The invite that created the attempt; the trainee's access ends with it.
    trainee_user_id uuid references users on delete set null,
    status text not null default 'uploading' check (status in ('uploading', 'processing', 'scored', 'failed')),
    score integer,
    original_score integer,
    passed boolean,
    summary text,
    critical_miss_count integer not null default 0,
    needs_review boolean not null default false,
    manager_note text,
    reviewed_at timestamptz,
    reviewed_by text,
    is_superseded boolean not null default false,
    to_review boolean generated always as (case status
      when 'scored' then reviewed_at is null
      when 'failed' then not is_superseded and (video_id is not null or error_code = 'processing_failed')
      else false end is true) stored,
    include_media boolean not null default false,
    ${PROCESSING_COLUMNS},
    unique (assessment_id, number),
    foreign key (sop_id, revision) references sop_revisions on delete cascade
  );
  create index on attempts (sop_id, revision) include (id, assessment_id, passed, to_review);
  create index on attempts (owner_id);
  create index on attempts (owner_id, assessment_id) where to_review;
  create index on attempts (trainee_user_id, sequence) where trainee_user_id is not null;
  create index on attempts (video_id);
  create index on attempts (status, owner_id) where status in ('uploading', 'processing');

  create table step_verdicts (
    attempt_id uuid references attempts on delete cascade,
    step_id uuid,
    verdict text not null check (verdict in ('done', 'partly', 'missed', 'out_of_order')),
    comment text not null,
    original_verdict text,
    original_comment text,
    trainee_sec double precision,
    trainee_end_sec double precision,
    needs_review boolean not null default false,
    basis text not null default 'none',
    quote text,
    reference_frame_sec double precision,
    trainee_frame_sec double precision,
    primary key (attempt_id, step_id)
  );
  create index on step_verdicts (attempt_id, step_id) where verdict = 'missed';`;

const MEDIA = `
  create table uploads (
    id uuid primary key,
    asset_id uuid not null unique default gen_random_uuid(), -- Names the files. Unlike id, it is never reused.
    owner_id uuid not null references users on delete cascade,
    sop_id uuid unique references sops on delete cascade,
    attempt_id uuid unique references attempts on delete cascade,
    size_bytes integer not null,
    received_bytes integer not null default 0,
    status text not null default 'receiving' check (status in ('receiving', 'received', 'stored', 'rejected')),
    error_code text,
    updated_at timestamptz not null default now(),
    check ((sop_id is null) <> (attempt_id is null))
  );
  create index on uploads (owner_id, status);

  create table upload_chunks (
    asset_id uuid references uploads (asset_id) on delete cascade,
    start_offset integer,
    storage_key text not null,
    primary key (asset_id, start_offset)
  );

  create table videos (
    id uuid primary key references uploads (asset_id) on delete cascade,
    duration_sec double precision not null,
    frame_secs jsonb not null,
    narration_status text not null,
    captions jsonb not null
  );
  alter table sops add foreign key (video_id) references videos on delete set null;
  alter table attempts add foreign key (video_id) references videos on delete set null;

  -- A trigger also sees cascaded deletions. The second job removes what a request or job in flight wrote after the first.
  create function enqueue_file_deletion() returns trigger language plpgsql as $$
  begin
    perform graphile_worker.add_job(
      'deleteFiles', json_build_object('prefix', 'assets/' || old.asset_id), run_at := now() + delay
    ) from unnest(array[interval '0', interval '3 hours']) delay;
    return null;
  end $$;
  create trigger enqueue_file_deletion after delete on uploads for each row execute function enqueue_file_deletion();

  create table worker_heartbeats (pool_id text primary key, seen_at timestamptz not null default now());`;

export async function up(knex) {
  for (const statements of [ACCOUNTS, SOPS, ASSESSMENTS, MEDIA]) {
    await knex.raw(statements);
  }
}

export async function down(knex) {
  await knex.raw(`
    drop table worker_heartbeats, upload_chunks, videos, uploads, step_verdicts, attempts, assessments, sop_steps,
      sop_revisions, sops, rate_limits, sign_in_codes, sessions, users;
    drop function enqueue_file_deletion`);
}
