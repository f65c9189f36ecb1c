import path from 'node:path';
import { Piscina } from 'piscina';
import { Refusal } from '../../../domain/refusal';
import type { Outcome, Tasks } from './serve';

const MAX_WAITING = 16;

/** `.js` in the build, where every worker lies beside the server, and `.ts` when run from source. */
const extension = path.extname(new URL(import.meta.url).pathname);

/** A thread does not inherit its parent's TypeScript loader. */
function sourceLoader() {
  const script = `import { register } from "${import.meta.resolve('tsx/esm/api')}"; register();`;
  return ['--import', `data:text/javascript,${encodeURIComponent(script)}`];
}

/** Threads start on first use and end when idle, which gives a large file's memory back. */
const threads = new Piscina({
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 300_000,
  atomics: 'disabled',
  resourceLimits: { maxOldGenerationSizeMb: 1024 },
  execArgv: extension === '.ts' ? sourceLoader() : undefined,
});
threads.on('error', (error: Error) => process.emitWarning(error));

function refuseIfOutOfMemory(error: NodeJS.ErrnoException): never {
  if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
  throw new Refusal('file_too_complex', 'The file holds too much to read at once. Split it up.', undefined, 413);
}

export interface TaskRunner<T extends Tasks> {
  <Name extends keyof T>(name: Name, ...args: Parameters<T[Name]>): Promise<Awaited<ReturnType<T[Name]>>>;
  /** If there is no thread, starts one and loads the worker, as can be done while a file is still arriving. */
  prepare(): void;
}

/**
 * Calls the functions that `<name>.worker.ts`, beside the module at `besideUrl`, passed to `serve`,
 * off the request thread. Arguments and results are copied, so a Buffer arrives as a Uint8Array.
 */
export function workerTasks<T extends Tasks>(besideUrl: string, worker: string): TaskRunner<T> {
  const filename = new URL(`${worker}.worker${extension}`, besideUrl).href;
  let loading: Promise<unknown> | undefined;
  function prepare() {
    if (threads.threads.length) return;
    // A task with no name does nothing. If the worker cannot load, the real task says so.
    loading = threads.run({ args: [] }, { filename }).catch(() => {});
  }
  async function run<Name extends keyof T>(
    name: Name,
    ...args: Parameters<T[Name]>
  ): Promise<Awaited<ReturnType<T[Name]>>> {
    // Otherwise a second thread would start.
    await loading;
    if (threads.queueSize >= MAX_WAITING) {
      throw new Refusal('server_busy', 'The server is reading many files. Try again in a minute.', undefined, 429);
    }
    const outcome: Outcome<Awaited<ReturnType<T[Name]>>> = await threads
      .run({ name, args }, { filename })
      .catch(refuseIfOutOfMemory);
    if ('result' in outcome) return outcome.result;
    const { code, message, params } = outcome.refused;
    throw new Refusal(code, message, params, outcome.status);
  }
  return Object.assign(run, { prepare });
}
