import {Router} from 'express';
import {getToday} from '../../../base/dates.js';
import {findSop} from '../../sops/queries.js';
import {findTrainee} from '../../trainees/queries.js';
import {authorize, authorizeWorkspace} from '../../workspaces/authorization.js';
import {listQualifications} from '../qualifications/queries.js';
import {listRecords} from '../qualifications/records.js';
import {getAttentionReport} from './attention.js';
import {getMissedSteps} from './missedSteps.js';
import {writeResultsCsv} from './resultsCsv.js';
import {getTrainingMatrix, getTrainingTotals} from './trainingMatrix.js';

export function createReportsRouter({knex}) {
  const router = Router();

  /** A handler that replies with `getReport(knex, workspaceId, today, query)` for the selected workspace. */
  function createReportHandler(getReport) {
    return async ({actor, query}, response) => {
      const member = authorizeWorkspace(actor, 'manageTraining');
      response.json(await getReport(knex, member.workspaceId, getToday(member), query));
    };
  }

  router.get('/reports/attention', createReportHandler(getAttentionReport));
  router.get('/reports/training-matrix', createReportHandler(getTrainingMatrix));
  router.get('/reports/training-totals', createReportHandler(getTrainingTotals));

  router.get('/reports/results.csv', async ({actor}, response) => {
    const member = authorizeWorkspace(actor, 'manageTraining');
    await writeResultsCsv(knex, member, response.attachment('stepwright-results.csv'));
  });

  router.get('/trainees/:id/qualifications', async ({actor, params}, response) => {
    const member = authorize(actor, 'manageTraining', await findTrainee(knex, params.id));
    response.json({items: await listQualifications(knex, params.id, getToday(member)), nextCursor: null});
  });

  router.get('/trainees/:id/records', async ({actor, params}, response) => {
    const member = authorize(actor, 'manageTraining', await findTrainee(knex, params.id));
    response.json({items: await listRecords(knex, params.id, member.timeZone), nextCursor: null});
  });

  router.get('/sops/:id/missed-steps', async ({actor, params}, response) => {
    const sop = await findSop(knex, params.id);
    authorize(actor, 'manageTraining', sop);
    response.json(await getMissedSteps(knex, sop));
  });

  return router;
}
