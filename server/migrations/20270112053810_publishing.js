// The ids of people have no foreign keys: a revision keeps the name recorded at the time when an account is deleted.
const COLUMNS = `
  alter table workspaces add column last_document_number integer not null default 0;

  alter table sops
    add column document_number text,
    add column next_review_on date,
    add column published_revision integer, -- What links show. While it is null, they show the latest revision.
    add column publishing_state text not null default 'draft' -- Of the latest revision.
      check (publishing_state in ('draft', 'waiting', 'published')),
    add column archived_at timestamptz,
    add column is_sharing_stopped boolean not null default false,
    add column requester_id uuid, -- Who last asked for steps to be generated, and so is their author.
    add column requester_name text not null default '';

  alter table sop_revisions
    add column video_id uuid references videos on delete set null,
    add column author_id uuid,
    add column author_name text not null default '',
    add column is_ai_draft boolean not null default false,
    add column was_shown boolean not null default true, -- By a link or invite, so an attempt can refer to it.
    add column change_note text,
    add column requires_retraining boolean not null default false, -- In force once reviewed_at is set.
    add column submitted_at timestamptz,
    add column returned_at timestamptz,
    add column returned_by text,
    add column return_comment text;
  create index on sop_revisions (video_id)`;

const AUTHORS = `
  update sops set requester_id = creator_id, is_sharing_stopped = (share_token is null and revision > 0),
    requester_name = coalesce((select display_name from users where users.id = creator_id), '');
  update sop_revisions set video_id = sops.video_id, author_id = requester_id, author_name = requester_name
  from sops where sops.id = sop_id;
  alter table sops alter column requester_id set not null;
  alter table sop_revisions alter column author_id set not null`;

// A link keeps showing the latest revision. A review that is older than its revision was carried over from another,
// and is removed: a published revision without a review is labelled "edited since the review".
const REVIEWS = `
  update sop_revisions set is_ai_draft = true
  where reviewed_at is null and exists (
    select from sop_steps steps
    join sop_steps generated_steps on generated_steps.sop_id = steps.sop_id
      and (generated_steps.title = steps.title or generated_steps.detail = nullif(steps.detail, ''))
    join sop_revisions generated on (generated.sop_id, generated.revision) = (steps.sop_id, generated_steps.revision)
    where (steps.sop_id, steps.revision) = (sop_revisions.sop_id, sop_revisions.revision)
      and generated.source = 'generated' and generated.revision <= steps.revision);

  update sops set published_revision = sops.revision,
    publishing_state = case when reviewed_at < latest.created_at then 'draft' else 'published' end
  from sop_revisions latest where (latest.sop_id, latest.revision) = (sops.id, sops.revision) and reviewed_at is not null;

  update sop_revisions set reviewed_at = null, reviewed_by = null where reviewed_at < created_at`;

const DOCUMENT_NUMBERS = `
  update sops set document_number = 'SOP-' || digits, search_vector = search_vector || array_to_tsvector(array['sop', digits])
  from (
    select id, lpad(number, greatest(3, length(number)), '0') as digits
    from (select id, row_number() over (partition by workspace_id order by sequence)::text as number from sops) numbered
  ) padded where padded.id = sops.id;
  update workspaces set last_document_number = (select count(*) from sops where workspace_id = workspaces.id);
  alter table sops alter column document_number set not null, add unique (workspace_id, document_number)`;

const SEARCH_INDEX = `
  drop function prefix_words cascade;
  create index on sops using gin (search_vector) with (fastupdate = off)`;

export async function up(knex) {
  for (const statements of [SEARCH_INDEX, COLUMNS, AUTHORS, REVIEWS, DOCUMENT_NUMBERS]) {
    await knex.raw(statements);
  }
}

export async function down(knex) {
  await knex.raw(`
    alter table workspaces drop column last_document_number;
    alter table sops drop column document_number, drop column next_review_on, drop column published_revision,
      drop column publishing_state, drop column archived_at, drop column is_sharing_stopped, drop column requester_id,
      drop column requester_name;
    alter table sop_revisions drop column video_id, drop column author_id, drop column author_name,
      drop column is_ai_draft, drop column was_shown, drop column change_note, drop column requires_retraining,
      drop column submitted_at, drop column returned_at, drop column returned_by, drop column return_comment;

    drop index sops_search_vector_idx;
    create function prefix_words(owner_id uuid, words tsvector) returns tsvector language sql immutable cost 10000 as $$
      select array_to_tsvector(array(select owner_id::text || word from unnest(tsvector_to_array(words)) word))
    $$;
    create index on sops using gin (prefix_words(workspace_id, search_vector)) with (fastupdate = off)`);
}
