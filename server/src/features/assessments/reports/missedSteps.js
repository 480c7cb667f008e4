const MISSED_STEPS = `
  select steps.id as step_id, index, title, is_critical,
    count(*) filter (where verdict = 'missed')::int as missed_count,
    count(*) filter (where verdict = 'partly')::int as partly_count
  from sop_steps steps
    left join (attempts join step_verdicts on attempt_id = attempts.id)
      on attempts.sop_id = steps.sop_id and step_id = steps.id
  where steps.sop_id = ? and steps.revision = ?
  group by steps.id, index, title, is_critical
  order by missed_count desc, partly_count desc, index`;

/** The OpenAPI `MissedSteps`, over all scored attempts. A step keeps its id, and so its counts, across revisions. */
export async function getMissedSteps(knex, {id: sopId, revision, publishedRevision}) {
  const [{count}] = await knex('attempts').where({sopId, status: 'scored'}).count();
  const {rows} = await knex.raw(MISSED_STEPS, [sopId, publishedRevision ?? revision]);
  return {resultCount: Number(count), items: rows};
}
