import {readdir} from 'node:fs/promises';
import {extname, join, relative, sep} from 'node:path';
import {AnalysisError} from '../../src/base/AnalysisError.js';
import {ApiError, SOP_FAILURE_MESSAGES} from '../../src/base/errors.js';
import {createStorage} from '../../src/base/storage/createStorage.js';
import {readStorageSettings} from '../../src/base/storage/settings.js';
import {importVideoFile} from '../../src/features/sops/fileImport.js';
import {loadUserActor} from '../../src/features/workspaces/actors.js';
import {authorizeWorkspace} from '../../src/features/workspaces/authorization.js';
import {getUser} from './workspaces.js';

const SYSTEM_FILE_PATTERN = /^(\.|~\$|thumbs\.db$|desktop\.ini$)/i;
const UNREADABLE_FILE_CODES = ['EACCES', 'ENOENT', 'EISDIR'];

const isOutline = (name) => extname(name).toLowerCase() === '.txt';
const getStem = (name) =>
  name
    .slice(0, name.length - extname(name).length)
    .normalize()
    .toLowerCase();

/** The paths, relative to `directory`, of the files in it and its subdirectories. */
async function listFileNames(directory) {
  const entries = await readdir(directory, {recursive: true, withFileTypes: true});
  return entries
    .filter((entry) => !entry.isDirectory())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)))
    .filter((name) => !name.split(sep).some((segment) => SYSTEM_FILE_PATTERN.test(segment)))
    .sort(new Intl.Collator('en', {numeric: true}).compare);
}

/** Pairs each video with its outline. An outline without a video has an item of its own, so that it is reported. */
function pairFiles(names) {
  const outlineNamesByStem = new Map(names.filter(isOutline).map((name) => [getStem(name), name]));
  const videoStems = new Set(names.filter((name) => !isOutline(name)).map(getStem));
  return names
    .filter((name) => !isOutline(name) || !videoStems.has(getStem(name)))
    .map((name) => ({name, outlineName: outlineNamesByStem.get(getStem(name))}));
}

/** Resolves with `{result, reason?}`. Rejects when the fault is not the file's, as in a database outage. */
async function importFile(dependencies, member, directory, {name, outlineName}) {
  if (isOutline(name)) {
    return {result: 'refused', reason: 'no video has the name of this outline'};
  }
  const paths = {videoPath: join(directory, name), outlinePath: outlineName && join(directory, outlineName)};
  try {
    return {result: await importVideoFile(dependencies, member, paths)};
  } catch (error) {
    if (error instanceof ApiError || error instanceof AnalysisError || UNREADABLE_FILE_CODES.includes(error.code)) {
      return {result: 'refused', reason: SOP_FAILURE_MESSAGES[error.code] ?? error.message};
    }
    throw error;
  }
}

/** Imports into the account's default workspace. Fails after the last file if any was refused. */
export const importCommand = {
  parameters: ['EMAIL', 'DIRECTORY'],

  async execute({knex, environment}, [emailText, directory]) {
    const user = await getUser(knex, emailText);
    const member = authorizeWorkspace(await loadUserActor(knex, user.id), 'editSops');
    const dependencies = {knex, storage: createStorage(readStorageSettings(environment))};
    const files = pairFiles(await listFileNames(directory));
    const counts = {imported: 0, skipped: 0, refused: 0};
    for (const [index, file] of files.entries()) {
      const {result, reason} = await importFile(dependencies, member, directory, file);
      counts[result] += 1;
      console.log(`${index + 1}/${files.length} ${result} ${file.name}${reason ? `: ${reason}` : ''}`);
    }
    const summary = `${counts.imported} imported, ${counts.skipped} skipped as imported before, ${counts.refused} refused`;
    if (counts.refused > 0) {
      throw new Error(summary);
    }
    return summary;
  },
};
