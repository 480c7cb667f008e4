/** The first release stored trimmed videos with their cut packets. These jobs run after every other job of their pool. */
export async function up(knex) {
  await knex.raw(`
    select graphile_worker.add_job('removeCutFootage', json_build_object('videoId', id), priority := 32767)
    from videos where conversion_status = 'done'`);
}

export async function down(knex) {
  await knex.raw(`
    select graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where task_identifier = 'removeCutFootage'))`);
}
