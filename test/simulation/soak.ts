import { randomInt } from 'node:crypto';
import { simulate } from './simulate';

const seed = Number(process.argv[2] ?? randomInt(2 ** 31));
console.log(`Seed ${seed}. Repeat it with: npm run test:soak -- ${seed}`);
console.table(await simulate({ seed, scenarios: 250, steps: 400 }));
