// Read only with SIGN_UP=invited. Existing workspaces keep their right to invite.
export async function up(knex) {
  await knex.raw('alter table workspaces add column can_invite boolean not null default true');
}

export async function down(knex) {
  await knex.raw('alter table workspaces drop column can_invite');
}
