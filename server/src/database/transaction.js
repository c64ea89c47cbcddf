const transaction = (begin) => async (pool, work) => {
  const client = await pool.connect();
  try {
    await client.query(begin);
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, and works on a broken one too.
    client.release(true);
    throw error;
  }
};

/** Every query in `work(client)` sees the database as it was at one moment. */
export const inSnapshot = transaction('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');

/** Each query in `work(client)` sees all that is committed, as one that waited for a lock must. */
export const inTransaction = transaction('BEGIN ISOLATION LEVEL READ COMMITTED');
