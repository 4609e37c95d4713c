import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

export const DEFAULT_THREAD_COUNT = Math.min(4, availableParallelism());

/** Calls `callback` with a pool of threads that run the module `workerUrl`, then destroys it. */
export async function withWorkerPool(
  { workerUrl, workerData, threadCount = DEFAULT_THREAD_COUNT },
  callback,
) {
  const pool = new Piscina({
    filename: workerUrl.href,
    workerData,
    minThreads: threadCount,
    maxThreads: threadCount,
  });
  try {
    return await callback(pool);
  } finally {
    await pool.destroy();
  }
}
