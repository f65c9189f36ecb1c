import type { Parts } from '../../backend/src/http/context';
import { seedFarms } from './farm';
import { seedJobs } from './jobs';

/** Fills an empty database with the demo. One that has any user is left alone. */
export async function seedDemo(parts: Parts) {
  if ((await parts.pool.query('SELECT FROM users LIMIT 1')).rowCount) return;
  const demo = await seedFarms(parts);
  await seedJobs(demo);
}
