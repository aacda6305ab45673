import { finishPuzzle, sameRecipe } from '@puzzle-book/engine/tools/make';
import type { BasePayload } from '@puzzle-book/engine/tools/tool';
import { useState } from 'react';
import { painter } from '../../platform/painter';
import { scheduler } from '../../platform/window';
import { freshSeed } from '../../session/freshSeed';
import type { Session } from '../../session/session';
import type { RunJob } from '../../ui/useTask';

/** Drawing a page takes longer than making a puzzle, so a growing batch is shown only this often. */
const SHOW_EVERY_MS = 400;

/** Makes a session's puzzle. `making` is the batch so far, which is no step of Undo until it ends. */
export function useGeneration(session: Session) {
  const { tool } = session;
  const [making, setMaking] = useState<BasePayload>();

  /** Settings may have changed meanwhile: a new style is kept, and a new recipe makes the puzzle void. */
  function keep(before: BasePayload, made: BasePayload) {
    const { payload } = session.project();
    if (!sameRecipe(tool, payload, before)) return;
    const puzzle = Object.entries(made).filter(
      ([field, value]) => field in tool.blank || value !== before[field as keyof BasePayload],
    );
    session.setPayload({ ...payload, ...Object.fromEntries(puzzle) });
  }

  async function make(run: RunJob, from: 'afresh' | 'where it stopped') {
    const before = session.project().payload;
    const seed = freshSeed(before.seed);
    let latest: BasePayload | undefined;
    let shownAt = scheduler.now();
    function onMade(made: BasePayload) {
      latest = made;
      if (scheduler.now() - shownAt < SHOW_EVERY_MS) return;
      shownAt = scheduler.now();
      setMaking(made);
    }
    try {
      const start = from === 'afresh' ? { ...before, ...tool.blank, seed } : before;
      await run(
        finishPuzzle(tool, start, {
          watcher: { now: scheduler.now, onMade },
          lens: painter,
        }),
      );
    } finally {
      // A batch that is cancelled keeps its finished puzzles.
      if (latest) keep(before, latest);
      setMaking(undefined);
    }
  }

  return { making, make };
}
