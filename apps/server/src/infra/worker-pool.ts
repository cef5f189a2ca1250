import { MINUTE } from '@airline/domain/time';
import type { Piscina } from 'piscina';
import { Problem } from './http/problem.ts';
import { workerFile } from './worker-file.ts';

type Exports = Record<string, (task: never) => unknown>;

export interface WorkerPool<Worker extends Exports> {
  /** Calls one of the worker's exports. Refuses with 503 `busy` when too much is waiting already. */
  run<Name extends keyof Worker & string>(
    name: Name,
    task: Parameters<Worker[Name]>[0],
  ): Promise<Awaited<ReturnType<Worker[Name]>>>;
  close(): Promise<void>;
}

const MOST_WAITING = 200;

/** A thread for work that would stall other requests. It starts, with its libraries, at the first call, and ends when idle. */
export function createWorkerPool<Worker extends Exports>(source: URL): WorkerPool<Worker> {
  let started: Promise<Piscina> | undefined;
  const start = async (): Promise<Piscina> => {
    const { Piscina } = await import('piscina');
    return new Piscina({ filename: workerFile(source), minThreads: 0, maxThreads: 1, idleTimeout: MINUTE });
  };
  return {
    async run(name, task) {
      const pool = await (started ??= start());
      if (pool.queueSize >= MOST_WAITING) {
        throw new Problem(503, 'busy', 'Too many documents are being made.', { retryAfterSeconds: 10 });
      }
      return pool.run(task, { name });
    },
    close: async () => (await started)?.destroy(),
  };
}
