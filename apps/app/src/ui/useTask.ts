import { Cancelled, messageOf } from '@puzzle-book/engine/core/errors';
import { runJob, type Job } from '@puzzle-book/engine/core/job';
import { useEffect, useRef, useState } from 'react';
import { scheduler } from '../platform/window';

export type RunJob = <Result>(job: Job<Result>) => Promise<Result>;

/** One piece of work at a time, so that a double tap does it once. Leaving the screen cancels its jobs. */
export function useTask() {
  const running = useRef<AbortController | null>(null);
  const [done, setDone] = useState<number | null>(null);
  const [fault, setFault] = useState<string>();
  useEffect(() => () => running.current?.abort(), []);

  async function start(work: (run: RunJob) => Promise<unknown>): Promise<void> {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    setFault(undefined);
    setDone(0);
    try {
      await work((job) => runJob(job, { scheduler, signal, onProgress: setDone }));
    } catch (error) {
      if (!(error instanceof Cancelled)) setFault(messageOf(error));
    } finally {
      running.current = null;
      setDone(null);
    }
  }

  return {
    start: (work: Parameters<typeof start>[0]) => void start(work),
    cancel: () => running.current?.abort(),
    /** From 0 to 1, or `null` when idle. */
    done,
    fault,
    dismiss: () => setFault(undefined),
  };
}
