#!/usr/bin/env node
import {normalizeEmail} from '../src/features/accounts/auth/email.js';
import {createDatabase} from '../src/base/database/connection.js';
import {setPlan} from '../src/features/plans/purchases.js';

const USAGE = 'Usage: DATABASE_URL=URL admin.js set-plan EMAIL free|pro';

async function runCommand([command, emailText, plan]) {
  if (command !== 'set-plan' || !['free', 'pro'].includes(plan) || !process.env.DATABASE_URL) {
    throw new Error(USAGE);
  }
  const email = normalizeEmail(emailText);
  const knex = createDatabase(process.env.DATABASE_URL);
  try {
    const user = await knex('users').where({email}).first('id');
    if (!user) {
      throw new Error(`no account has the email ${email}`);
    }
    await setPlan(knex, user.id, plan);
    console.log(`${email} is on the ${plan} plan`);
  } finally {
    await knex.destroy();
  }
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(error.message || error);
  process.exitCode = 1;
}
