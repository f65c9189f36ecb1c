import pg from 'pg';

/** The pool, or one connection inside a transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;

export function openPool(connectionString: string): pg.Pool {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A cut connection fails its query, if it has one, and is replaced. Unheard, these events would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export async function inTransaction<T>(pool: pg.Pool, work: (tx: Queryable) => Promise<T>): Promise<T> {
  const client = await pool.connect();
  try {
    // The planner overestimates lookups by tag, and would spend far longer compiling them than running them.
    await client.query('BEGIN; SET LOCAL jit = off');
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    await client.query('ROLLBACK').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

/** The row of a query that always gives exactly one. */
export function onlyRow<T extends pg.QueryResultRow>({ rows: [row] }: pg.QueryResult<T>): T {
  if (!row) throw new Error('The query returned no row');
  return row;
}
