#!/usr/bin/env node
// Commands for the operator. Each module of commands/ exports a `Command`.
import {createDatabase} from '../src/base/database/connection.js';
import {importCommand} from './commands/import.js';
import {setPlanCommand, setWorkspacePlanCommand} from './commands/setPlan.js';
import {addAdminCommand, createAccountCommand, listWorkspacesCommand} from './commands/workspaces.js';
import {backupCommand, restoreCommand, sweepFilesCommand} from './commands/backup.js';

/**
 * @typedef {object} Command
 * @property {string[]} parameters As shown in the usage text. One with `|` accepts only the values that it lists.
 * @property {(context: {knex, environment: object}, commandArguments: string[]) => Promise<string>} execute Resolves to
 *   the text to print.
 */

const COMMANDS = {
  'create-account': createAccountCommand,
  'list-workspaces': listWorkspacesCommand,
  'add-admin': addAdminCommand,
  import: importCommand,
  backup: backupCommand,
  restore: restoreCommand,
  'sweep-files': sweepFilesCommand,
  'set-plan': setPlanCommand,
  'set-workspace-plan': setWorkspacePlanCommand,
};

function formatUsage() {
  const lines = Object.entries(COMMANDS).map(([name, {parameters}]) => `  ${[name, ...parameters].join(' ')}`);
  return ['Usage: DATABASE_URL=URL admin.js COMMAND', ...lines].join('\n');
}

function matchesParameters({parameters}, commandArguments) {
  const isAccepted = (value, index) => !parameters[index].includes('|') || parameters[index].split('|').includes(value);
  return commandArguments.length === parameters.length && commandArguments.every(isAccepted);
}

async function runCommand([name, ...commandArguments], environment) {
  const isValid = Object.hasOwn(COMMANDS, name) && matchesParameters(COMMANDS[name], commandArguments);
  if (!isValid || !environment.DATABASE_URL) {
    throw new Error(formatUsage());
  }
  const knex = createDatabase(environment.DATABASE_URL, {timeoutMs: 0});
  try {
    return await COMMANDS[name].execute({knex, environment}, commandArguments);
  } finally {
    await knex.destroy();
  }
}

try {
  console.log(await runCommand(process.argv.slice(2), process.env));
} catch (error) {
  console.error(error.message || error);
  process.exitCode = 1;
}
