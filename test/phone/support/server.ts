import { readSettings } from '../../../backend/src/settings';
import { seedDemo } from '../../../dev/demo';
import { startTestBackend } from '../../support/backend';
import { makeFarm, PASSWORD } from '../../support/farm';

// The real backend with the demo and one test farm. Jest would load it as phone code, so it has a process of its own.

const backend = await startTestBackend();
await seedDemo({ pool: backend.pool, settings: readSettings(backend.env) });
const farm = await makeFarm(backend);
process.on('message', async (entity) => process.send(await farm.stored(entity)));
process.on('disconnect', () => backend.stop());
process.send({ url: backend.url, farm, password: PASSWORD });
