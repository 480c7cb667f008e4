import {fetchPage} from '../../../base/database/paging.js';
import {groupRows} from '../../../base/database/rows.js';
import {filterTrainees, TRAINEE_SORT_KEY} from '../../trainees/queries.js';
import {COUNT_COLUMNS} from '../qualifications/queries.js';
import {IS_OVERDUE_SQL, STATUS_SQL, STATUSES} from '../qualifications/status.js';

const JOIN_ROW_CELLS = `
  cross join lateral (
    select count(*)::int as assigned_count, count(*) filter (where ${STATUS_SQL} = 'qualified')::int as qualified_count,
      coalesce(json_agg(json_build_object(
        'sopId', sop_id, 'status', ${STATUS_SQL}, 'isOverdue', ${IS_OVERDUE_SQL}, 'assessmentId', assessment_id))
        filter (where sop_id = any(:sopIds)), '[]') as cells
    from qualifications where trainee_id = trainees.id and qualifications.is_active) row_cells`;

function selectMatchingCells(knex, {status, today}) {
  const query = knex('qualifications').whereRaw('qualifications.is_active');
  if (status) {
    query.whereRaw(status === 'overdue' ? IS_OVERDUE_SQL : `${STATUS_SQL} = :status`, {status, today});
  }
  return query;
}

/** `exists` lets PostgreSQL read all matching cells first. This form is checked row by row, until the page is full. */
function filterByMatch(query, cells) {
  query.whereRaw('? is not null', [cells.select('sopId').limit(1)]);
}

function filterByGroup(query, groupId) {
  if (groupId) {
    query.whereRaw('trainee_id in (select trainee_id from group_members where group_id = ?)', [groupId]);
  }
}

function fetchColumns(knex, workspaceId, filters, page) {
  const cells = selectMatchingCells(knex, filters).whereRaw('sop_id = sops.id').modify(filterByGroup, filters.groupId);
  const query = knex('sops')
    .where({workspaceId, archivedAt: null})
    .modify(filterByMatch, cells)
    .select('id', 'title', 'documentNumber', 'sequence');
  return fetchPage(query, page, {columns: ['sequence'], order: 'asc'});
}

function fetchRows(knex, workspaceId, filters, sopIds, page) {
  const query = knex('trainees')
    .joinRaw(knex.raw(JOIN_ROW_CELLS, {today: filters.today, sopIds}))
    .where({workspaceId, isActive: true})
    .modify(filterTrainees, filters)
    .select('id as traineeId', 'name', 'assignedCount', 'qualifiedCount', 'cells', 'sortKey');
  if (filters.status) {
    filterByMatch(query, selectMatchingCells(knex, filters).whereRaw('trainee_id = trainees.id'));
  }
  return fetchPage(query, page, TRAINEE_SORT_KEY);
}

/** The OpenAPI `TrainingMatrix`. */
export async function getTrainingMatrix(knex, workspaceId, today, {cursor, limit, sopCursor, sopLimit, ...parameters}) {
  const filters = {...parameters, today};
  const columnPage = await fetchColumns(knex, workspaceId, filters, {cursor: sopCursor, limit: sopLimit});
  const sopIds = columnPage.rows.map(({id}) => id);
  const rowPage = await fetchRows(knex, workspaceId, filters, sopIds, {cursor, limit});
  return {
    sops: columnPage.rows.map(({id, title, documentNumber}) => ({id, title, documentNumber})),
    nextSopCursor: columnPage.nextCursor,
    items: rowPage.rows.map(({sortKey, ...row}) => row),
    nextCursor: rowPage.nextCursor,
  };
}

const sumColumn = (rows, column) => rows.reduce((sum, row) => sum + row[column], 0);

/** The OpenAPI `TrainingTotals`. It reads every cell, so it is not part of each page of the matrix. */
export async function getTrainingTotals(knex, workspaceId, today, {groupId}) {
  const [{count}] = await knex('trainees')
    .where({workspaceId, isActive: true})
    .modify(filterTrainees, {groupId})
    .count();
  const rows = await knex('qualifications')
    .whereIn('sopId', knex('sops').where({workspaceId}).select('id'))
    .where({isActive: true})
    .modify(filterByGroup, groupId)
    .groupByRaw('1, 2')
    .select('sopId', knex.raw(`${STATUS_SQL} as status, ${COUNT_COLUMNS}`, {today}));
  const rowsByStatus = groupRows(rows, 'status');
  return {
    traineeCount: Number(count),
    assignedCount: sumColumn(rows, 'assignedCount'),
    overdueCount: sumColumn(rows, 'overdueCount'),
    statusCounts: Object.fromEntries(
      STATUSES.map((status) => [status, sumColumn(rowsByStatus.get(status) ?? [], 'assignedCount')]),
    ),
    sops: [...groupRows(rows, 'sopId')].map(([sopId, sopRows]) => ({
      sopId,
      assignedCount: sumColumn(sopRows, 'assignedCount'),
      qualifiedCount: sumColumn(sopRows, 'qualifiedCount'),
    })),
  };
}
