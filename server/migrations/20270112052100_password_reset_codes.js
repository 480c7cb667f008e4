export async function up(knex) {
  await knex.raw('alter table sign_in_codes add column is_password_reset boolean not null default false');
}

export async function down(knex) {
  await knex.raw('alter table sign_in_codes drop column is_password_reset');
}
