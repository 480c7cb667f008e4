const OWNER_COLUMNS = {sops: 'owner_id', attempts: 'owner_id', uploads: 'owner_id', assessments: 'creator_id'};

const TABLES = `
  create table workspaces (
    id uuid primary key default gen_random_uuid(),
    name text not null default '',
    plan text not null check (plan in ('free', 'pro')),
    requires_second_approver boolean not null default false,
    glossary text[] not null default '{}',
    created_at timestamptz not null default now()
  );

  create table members (
    id uuid primary key default gen_random_uuid(), -- Media URLs name it. A user who joins again gets another.
    workspace_id uuid not null references workspaces on delete cascade,
    user_id uuid not null references users on delete cascade,
    role text not null check (role in ('author', 'manager', 'admin')),
    is_default boolean not null default false, -- The user's workspace for a request without Workspace-Id.
    created_at timestamptz not null default now(),
    unique (user_id, workspace_id)
  );
  create index on members (workspace_id);
  create unique index on members (user_id) where is_default;

  create table invitations (
    id uuid primary key default gen_random_uuid(),
    workspace_id uuid not null references workspaces on delete cascade,
    inviter_id uuid not null references members on delete cascade, -- A removed admin's invitations admit nobody.
    email text not null,
    role text not null check (role in ('author', 'manager', 'admin')),
    created_at timestamptz not null default now(),
    expires_at timestamptz not null,
    unique (email, workspace_id)
  );
  create index on invitations (workspace_id);
  create index on invitations (inviter_id)`;

// A workspace gets the id of its user, so the stored owner values stay valid.
const OWN_WORKSPACES = `
  insert into workspaces (id, plan, created_at) select id, plan, created_at from users;
  insert into members (workspace_id, user_id, role, is_default, created_at)
  select id, id, 'admin', true, created_at from users;
  alter table users drop column plan`;

// No foreign keys: what a member made stays when their account is deleted.
const CREATORS = `
  alter table sops add column creator_id uuid;
  update sops set creator_id = workspace_id;
  alter table sops alter column creator_id set not null;

  alter table assessments add column creator_id uuid, add column creator_name text not null default '';
  update assessments set creator_id = users.id, creator_name = display_name from users where users.id = workspace_id;
  alter table assessments alter column creator_id set not null`;

const moveOwnerToWorkspace = (table, column, onDelete) => `
  alter table ${table} rename column ${column} to workspace_id;
  alter table ${table} drop constraint ${table}_${column}_fkey,
    add foreign key (workspace_id) references workspaces on delete ${onDelete}`;

const moveOwnerToUser = (table, column, onDelete) => `
  alter table ${table} rename column workspace_id to ${column};
  alter table ${table} drop constraint ${table}_workspace_id_fkey,
    add foreign key (${column}) references users on delete ${onDelete}`;

export async function up(knex) {
  await knex.raw(TABLES);
  await knex.raw(OWN_WORKSPACES);
  for (const [table, column] of Object.entries(OWNER_COLUMNS)) {
    await knex.raw(moveOwnerToWorkspace(table, column, 'cascade'));
  }
  await knex.raw(moveOwnerToWorkspace('purchases', 'user_id', 'set null'));
  await knex.raw(CREATORS);
}

/** Fails, and changes nothing, when a workspace that holds data has no user of the same id. */
export async function down(knex) {
  await knex.raw(`
    alter table sops drop column creator_id;
    alter table assessments drop column creator_id, drop column creator_name;
    alter table users add column plan text not null default 'free' check (plan in ('free', 'pro'));
    update users set plan = workspaces.plan from workspaces where workspaces.id = users.id`);
  for (const [table, column] of Object.entries(OWNER_COLUMNS)) {
    await knex.raw(moveOwnerToUser(table, column, 'cascade'));
  }
  await knex.raw(moveOwnerToUser('purchases', 'user_id', 'set null'));
  await knex.raw('drop table invitations, members, workspaces');
}
