/** Inserts or updates rows, given as objects with the table's column names. */
export const upsertRows = async (client, table, keyColumns, rows) => {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.keys(rows[0]);
  const valuesOf = source => columns.map(column => `${source}.${column}`);
  await client.query(
    `INSERT INTO ${table} (${columns})
     SELECT ${columns} FROM json_populate_recordset(null::${table}, $1)
     ON CONFLICT (${keyColumns}) DO UPDATE SET (${columns}) = ROW(${valuesOf('excluded')})
     WHERE ROW(${valuesOf(table)}) IS DISTINCT FROM ROW(${valuesOf('excluded')})`,
    [JSON.stringify(rows)],
  );
};
