import type { Parts } from '../../backend/src/http/context';
import { seedFarms } from './farm';
import { seedCatalogue } from './catalogue';
import { seedLayers } from './layers';
import { seedPrecision } from './precision';
import { seedLibrary } from './library';
import { seedJobs } from './jobs';

/** Fills an empty database with the demo. One that has any user is left alone. */
export async function seedDemo(parts: Parts) {
  if ((await parts.pool.query('SELECT FROM users LIMIT 1')).rowCount) return;
  const demo = await seedFarms(parts);
  await seedJobs(demo);
  await seedCatalogue(demo);
  await seedLayers(demo);
  await seedPrecision(demo);
  await seedLibrary(demo);
}
