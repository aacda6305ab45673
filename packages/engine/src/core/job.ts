import { Cancelled } from './errors';

/**
 * Long work, as a generator. It yields how far it has come, from 0 to 1, often enough that a phone can
 * draw in between. It yields a promise, through `wait`, to wait for it.
 */
export type Job<Result> = Generator<number | Promise<unknown>, Result, unknown>;

/** From a host that may do the work on another thread. */
export type Soon<Value> = Promise<Value> | Value;

/** What the engine needs of its host to keep a screen alive. */
export interface Scheduler {
  /** Milliseconds since any fixed moment. */
  now: () => number;
  /** Resolves once the host has had a turn. */
  rest: () => Promise<void>;
}

export interface RunOptions {
  scheduler: Scheduler;
  signal?: { readonly aborted: boolean };
  onProgress?: (done: number) => void;
}

const SLICE_MS = 25;

/** `await`, for jobs: `const bytes = yield* wait(read())`. */
export function* wait<Value>(value: Soon<Value>): Job<Value> {
  return value instanceof Promise ? ((yield value) as Value) : value;
}

/** Runs `job` as step `index` of `count` equal steps of a larger job. */
export function* step<Result>(job: Job<Result>, index: number, count: number): Job<Result> {
  let next = job.next();
  while (!next.done) {
    let reply: unknown;
    try {
      reply = yield typeof next.value === 'number' ? (index + next.value) / count : next.value;
    } catch (error) {
      next = job.throw(error);
      continue;
    }
    next = job.next(reply);
  }
  return next.value;
}

/** Runs a job in slices. A cancel is thrown into the job, so that it can clean up after itself. */
export async function runJob<Result>(job: Job<Result>, options: RunOptions): Promise<Result> {
  const { scheduler, signal, onProgress } = options;
  let sliceStart = scheduler.now();
  let next = job.next();
  while (!next.done) {
    const { value } = next;
    if (typeof value !== 'number') {
      next = await value.then(
        (reply) => job.next(reply),
        (error: unknown) => job.throw(error),
      );
      continue;
    }
    if (scheduler.now() - sliceStart >= SLICE_MS) {
      onProgress?.(value);
      await scheduler.rest();
      sliceStart = scheduler.now();
    }
    next = signal?.aborted ? job.throw(new Cancelled()) : job.next();
  }
  // What the caller does with the result must not add to a slice that is used up.
  if (scheduler.now() - sliceStart >= SLICE_MS) await scheduler.rest();
  return next.value;
}

/** Runs a job that never waits to its end, in one go. */
export function finish<Result>(job: Job<Result>): Result {
  for (;;) {
    const next = job.next();
    if (next.done) return next.value;
    if (typeof next.value !== 'number') throw new Error('A job that waits must be run with runJob.');
  }
}
