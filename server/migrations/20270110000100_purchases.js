export async function up(knex) {
  // A row outlives its account, so that a refund is remembered and a returning customer can restore the purchase.
  await knex.raw(`
    create table purchases (
      store text not null check (store in ('apple', 'google', 'operator')),
      environment text not null,
      purchase_key text not null,
      user_id uuid references users on delete set null,
      is_revoked boolean not null default false,
      signed_at timestamptz not null,
      created_at timestamptz not null default now(),
      primary key (store, environment, purchase_key)
    );
    create index on purchases (user_id)`);
}

export async function down(knex) {
  await knex.raw('drop table purchases');
}
