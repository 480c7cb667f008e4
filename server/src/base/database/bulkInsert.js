/**
 * Inserts any number of rows in one statement, with one array parameter a column. Knex's `insert` takes one parameter
 * a value, and PostgreSQL allows 65,535.
 * @param {Record<string, string>} columnTypes The SQL type of each column.
 * @param {string} [conflictClause] An `on conflict` clause.
 */
export async function insertRows(knex, table, columnTypes, rows, conflictClause = '') {
  const columns = Object.keys(columnTypes);
  const arrays = columns.map((column) => `?::${columnTypes[column]}[]`);
  await knex.raw(`insert into ?? (${columns.map(() => '??')}) select * from unnest(${arrays}) ${conflictClause}`, [
    table,
    ...columns,
    ...columns.map((column) => rows.map((row) => row[column] ?? null)),
  ]);
}
