import { MINUTE } from '@fole/core';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * MINUTE;

/** Chance spreads the retries out, so that a server coming back is not met by everyone at once. */
function retryDelay(failures, error) {
  const backoff = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1));
  const asked = (error.details?.retryAfterSeconds ?? 0) * 1000;
  return Math.max(asked, backoff * (0.75 + Math.random() / 4));
}

/** Runs `work` one call at a time. After a failure it tries again, ever later. */
export function createJob(work) {
  let timer;
  let dueAt = Infinity;
  let failures = 0;
  let isRunning = false;
  let isWantedAgain = false;
  let isStopped = false;

  function schedule(delay) {
    if (isStopped || Date.now() + delay >= dueAt) return;
    clearTimeout(timer);
    dueAt = Date.now() + delay;
    timer = setTimeout(run, delay);
  }

  async function run() {
    dueAt = Infinity;
    isWantedAgain = isRunning;
    if (isRunning) return;
    isRunning = true;
    try {
      await work();
      failures = 0;
      if (isWantedAgain) schedule(0);
    } catch (error) {
      failures += 1;
      schedule(retryDelay(failures, error));
    }
    isRunning = false;
  }

  return {
    /** Runs within `delay`, unless it is backing off. */
    runWithin(delay) {
      if (failures === 0) schedule(delay);
      else isWantedAgain = true;
    },
    runNow() {
      failures = 0;
      schedule(0);
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
