import type { Draft, DraftKey } from '@puzzle-book/engine/library/drafts';
import { library } from '../library';

const PAUSE_MS = 250;
/** A long book takes a while to write, and is then written less often. */
const PAUSE_PER_WRITING_MS = 4;

/** Stores the first change at once, and those that follow a few times a second. */
export function createDraftKeeper(key: DraftKey | null, onOutcome: (error: unknown) => void) {
  /** `null` is "there should be no draft", and `undefined` that storage is up to date. */
  let wanted: Draft | null | undefined;
  let writing: Promise<void> = Promise.resolve();
  let unfinished = 0;
  let failed = false;
  let writingMs = 0;
  let pause: ReturnType<typeof setTimeout> | undefined;

  async function write(draft: Draft | null) {
    const start = Date.now();
    if (draft) key = await library.keepDraft(draft, key);
    else if (key) await library.discardDraft(key).then(() => (key = null));
    writingMs = Date.now() - start;
  }

  function settle(error?: unknown) {
    unfinished--;
    failed = error !== undefined;
    onOutcome(error);
  }

  function flush(): Promise<void> {
    const draft = wanted;
    if (draft === undefined) return writing;
    wanted = undefined;
    unfinished++;
    clearTimeout(pause);
    pause = setTimeout(
      () => {
        pause = undefined;
        void flush();
      },
      Math.max(PAUSE_MS, PAUSE_PER_WRITING_MS * writingMs),
    );
    return (writing = writing.then(() => write(draft)).then(() => settle(), settle));
  }

  return {
    keep(draft: Draft | null) {
      wanted = draft;
      if (!pause) void flush();
    },
    flush,
    isBehind: () => wanted !== undefined || unfinished > 0 || failed,
  };
}
