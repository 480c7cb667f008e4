// What the personal page and the printouts show.
import {getToday} from '../../base/dates.js';
import {getPersonalUrl} from '../trainees/links.js';
import {findPrintout, listCardTrainees} from '../trainees/printouts.js';
import {findLinkedTrainee, findTrainee} from '../trainees/queries.js';
import {listQualifications} from './qualifications/queries.js';
import {listRecords} from './qualifications/records.js';

/** What the holder of a personal link sees, or null when `token` is unknown or revoked. */
export async function findPersonalPage({knex}, token) {
  const trainee = await findLinkedTrainee(knex, token);
  const workspace = trainee && (await knex('workspaces').where({id: trainee.workspaceId}).first('name', 'timeZone'));
  if (!workspace) {
    return null;
  }
  const qualifications = await listQualifications(knex, trainee.id, getToday(workspace))
    .whereNull('archivedAt')
    .select('inviteToken');
  return {
    traineeName: trainee.name,
    traineeLanguage: trainee.language,
    qualifications,
    records: await listRecords(knex, trainee.id, workspace.timeZone),
  };
}

/** A status that was earned by reading must not be printed beside the method of a newer assessment. */
function applyResultMethod(qualification, records) {
  const record = qualification.status !== 'to_review' && records.find(({sopId}) => sopId === qualification.sopId);
  return record ? {...qualification, method: record.method} : qualification;
}

async function describeRecord({knex}, printout) {
  const trainee = await findTrainee(knex, printout.traineeId);
  if (!trainee) {
    return null;
  }
  const today = getToday(printout);
  const qualifications = await listQualifications(knex, trainee.id, today);
  const records = await listRecords(knex, trainee.id, printout.timeZone);
  const printedQualifications = qualifications.map((qualification) => applyResultMethod(qualification, records));
  return {...printout, trainee, today, qualifications: printedQualifications, records};
}

async function describeCardSheet({config, knex}, printout) {
  const cards = (await listCardTrainees(knex, printout)).map(({name, externalId, language, groups, linkToken}) => ({
    name,
    externalId,
    groups,
    language: language ?? printout.language,
    url: getPersonalUrl(config, linkToken),
  }));
  return {...printout, cards};
}

/** What a printout link shows, with its `type` and `language`, or null when the link has ended. */
export async function findPrintoutPage(dependencies, token) {
  const printout = await findPrintout(dependencies, token);
  return printout && (printout.type === 'record' ? describeRecord : describeCardSheet)(dependencies, printout);
}
