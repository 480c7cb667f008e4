// An earlier result without a link may have been shared and revoked, so it counts as stopped.
export async function up(knex) {
  await knex.raw(`
    alter table attempts add column is_sharing_stopped boolean not null default false;
    update attempts set is_sharing_stopped = true where status = 'scored' and share_token is null`);
}

export async function down(knex) {
  await knex.raw('alter table attempts drop column is_sharing_stopped');
}
