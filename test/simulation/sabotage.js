import pg from 'pg';

// Loaded ahead of a test's own backend, to take one safeguard out of its SQL.

const sabotage = {
  lock: (sql) => sql.replace('FOR NO KEY UPDATE', ''),
  idempotency: (sql) => (sql.startsWith('INSERT INTO receipts') ? `${sql} LIMIT 0` : sql),
}[new URL(import.meta.url).search.slice(1)];

const { query } = pg.Client.prototype;
pg.Client.prototype.query = function (sql, ...rest) {
  return query.call(this, typeof sql === 'string' ? sabotage(sql) : sql, ...rest);
};
