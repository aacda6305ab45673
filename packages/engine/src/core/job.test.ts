import { expect, test } from 'vitest';
import { Cancelled } from './errors';
import { runJob, step, wait } from './job';
import { childSeed, createRandom } from './random';

function slowScheduler(msPerLook) {
  let time = 0;
  const scheduler = { rests: 0, now: () => (time += msPerLook), rest: async () => void scheduler.rests++ };
  return scheduler;
}

function* count(to) {
  for (let done = 1; done <= to; done++) yield done / to;
  return to;
}

test('a job rests and reports only when its slice is used up', async () => {
  const scheduler = slowScheduler(10);
  const reports = [];
  expect(await runJob(count(9), { scheduler, onProgress: (done) => reports.push(done) })).toBe(9);
  expect(reports).toEqual([3 / 9, 6 / 9, 1]);
  expect(scheduler.rests).toBe(3);
});

test('steps share the progress of the whole', () => {
  expect([...step(count(2), 1, 4)]).toEqual([0.375, 0.5]);
});

test('a cancel reaches an inner job, which cleans up', async () => {
  const signal = { aborted: false };
  let cleaned = false;
  function* inner() {
    try {
      yield* count(100);
    } finally {
      cleaned = true;
    }
  }
  const running = runJob(step(inner(), 0, 1), {
    scheduler: slowScheduler(30),
    signal,
    onProgress: () => (signal.aborted = true),
  });
  await expect(running).rejects.toBeInstanceOf(Cancelled);
  expect(cleaned).toBe(true);
});

test('a job gets what it waits for, or the failure', async () => {
  function* job() {
    const value = yield* wait(Promise.resolve(2));
    try {
      return yield* wait(Promise.reject(new Error('no')));
    } catch (error) {
      return `${value} ${error.message}`;
    }
  }
  expect(await runJob(step(job(), 0, 1), { scheduler: slowScheduler(0) })).toBe('2 no');
});

test('neighboring seeds give an even spread', () => {
  const counts = Array(10).fill(0);
  for (let index = 0; index < 10_000; index++) counts[createRandom(childSeed(1, index)).below(10)]++;
  expect(Math.min(...counts)).toBeGreaterThan(900);
});
