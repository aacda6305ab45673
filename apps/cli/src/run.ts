import { setImmediate } from 'node:timers/promises';
import { runJob, type Job } from '@puzzle-book/engine/core/job';

const QUIET_MS = 300;

/** Runs a job, with its progress on a terminal once it has taken long enough to wonder about. */
export async function run<Result>(job: Job<Result>): Promise<Result> {
  const start = performance.now();
  const show = (text: string) => {
    if (process.stderr.isTTY && performance.now() - start > QUIET_MS)
      process.stderr.write(`${text.padEnd(4)}\r`);
  };
  try {
    return await runJob(job, {
      scheduler: { now: () => performance.now(), rest: () => setImmediate() },
      onProgress: (done) => show(`${Math.round(done * 100)}%`),
    });
  } finally {
    show('');
  }
}
