export const inTransaction = async (db, work) => {
  const client = await db.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, even in the middle of a COPY.
    client.release(true);
    throw error;
  }
};

/** Holds a named lock until the transaction ends. */
export const lock = (client, name, { shared = false } = {}) =>
  client.query(
    `SELECT pg_advisory_xact_lock${shared ? '_shared' : ''}(hashtextextended($1, 0))`,
    [name],
  );
