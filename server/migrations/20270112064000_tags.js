export async function up(knex) {
  await knex.raw(`
    create table tags (
      id uuid primary key default gen_random_uuid(),
      workspace_id uuid not null references workspaces on delete cascade,
      name text not null,
      name_key text not null,
      share_token text unique,
      unique (workspace_id, name_key)
    );
    create table sop_tags (
      id uuid primary key default gen_random_uuid(),
      tag_id uuid not null references tags on delete cascade,
      sop_id uuid not null references sops on delete cascade,
      unique (tag_id, sop_id)
    );
    create index sop_tags_sop_id_idx on sop_tags (sop_id);

    -- The SOPs that a tag's link may show. Its pages and its media URLs both read this view.
    create view shareable_sop_tags as
      select sop_tags.id, tag_id, sop_tags.sop_id
      from sop_tags
      join sops on sops.id = sop_tags.sop_id
      join sop_revisions on sop_revisions.sop_id = sops.id and sop_revisions.revision = published_revision
      where reviewed_at is not null and archived_at is null and not is_sharing_stopped`);
}

export async function down(knex) {
  await knex.raw('drop view shareable_sop_tags; drop table sop_tags, tags');
}
