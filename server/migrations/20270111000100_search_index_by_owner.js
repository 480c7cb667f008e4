// Each key of the index starts with the owner's id, so a search reads no entry of another account. Without fastupdate
// there is no list of pending entries either, which every search would read whole.
export async function up(knex) {
  await knex.raw(`
    create function prefix_words(owner_id uuid, words tsvector) returns tsvector language sql immutable cost 10000 as $$
      select array_to_tsvector(array(select owner_id::text || word from unnest(tsvector_to_array(words)) word))
    $$;
    create index on sops using gin (prefix_words(owner_id, search_vector)) with (fastupdate = off);
    drop index sops_search_vector_idx`);
}

export async function down(knex) {
  await knex.raw(`
    create index on sops using gin (search_vector);
    drop function prefix_words cascade`);
}
