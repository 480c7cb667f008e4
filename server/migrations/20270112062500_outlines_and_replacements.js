export async function up(knex) {
  await knex.raw(`
    alter table sops add outline jsonb; -- The parsed outline that the next revision is made from.
    alter table sop_revisions drop constraint sop_revisions_source_check,
      add constraint sop_revisions_source_check
        check (source in ('generated', 'edited', 'restored', 'outlined', 'replaced'));
    alter table uploads drop constraint uploads_sop_id_key,
      add marker_secs jsonb, -- Null for an SOP's first video, whose markers are in sops.
      add received_at timestamptz;
    create index uploads_sop_id_idx on uploads (sop_id)`);
}

/** Fails while an SOP has more than one upload, because the earlier schema cannot hold them. */
export async function down(knex) {
  await knex.raw(`
    drop index uploads_sop_id_idx;
    alter table uploads add unique (sop_id), drop marker_secs, drop received_at;
    update sop_revisions set source = 'edited' where source in ('outlined', 'replaced');
    alter table sop_revisions drop constraint sop_revisions_source_check,
      add constraint sop_revisions_source_check check (source in ('generated', 'edited', 'restored'));
    alter table sops drop outline`);
}
