import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const entries = { built: ['dist/backend/server.js'], source: ['--import', 'tsx', 'backend/src/server.ts'] };

/** The release backend in a process of its own. `built` needs `npm run build` first. */
export async function spawnBackend(
  env: Record<string, string>,
  from: keyof typeof entries = 'built',
  nodeOptions: string[] = [],
) {
  const child = spawn(process.execPath, [...nodeOptions, ...entries[from]], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close');
  const output: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        output.push(line);
        const address = /^Fieldfare is listening at (\S+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    void exited.then(() => reject(new Error(output.join('\n'))));
  });
  return {
    url,
    pid: child.pid,
    output,
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
