import { Refusal, type Problem } from '../../../domain/refusal';

export type Tasks = Record<string, (...args: never[]) => unknown>;

/** An error loses its class between threads, so a refusal travels as a value. */
export type Outcome<T> = { result: T } | { refused: Problem; status: number };

/** The default export of a `*.worker.ts` file, offering these functions to `workerTasks`. */
export function serve<T extends Tasks>(tasks: T) {
  return async ({ name, args }: { name: keyof T; args: never[] }): Promise<Outcome<unknown>> => {
    try {
      return { result: await tasks[name]?.(...args) };
    } catch (error) {
      if (error instanceof Refusal) return { refused: error.toProblem(), status: error.status };
      throw error;
    }
  };
}
