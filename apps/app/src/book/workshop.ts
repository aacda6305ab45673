// Keeps an open book made, laid out and checked, in the background, as it is edited.
import { bookKind, type Book } from '@puzzle-book/engine/book/book';
import type { Finding } from '@puzzle-book/engine/book/findings';
import { fillBook, waitingCount, withMade } from '@puzzle-book/engine/book/pieces';
import { hasSameInterior, preflight, proofOf, type Proof } from '@puzzle-book/engine/book/proof';
import { Cancelled, messageOf } from '@puzzle-book/engine/core/errors';
import { runJob } from '@puzzle-book/engine/core/job';
import { remembered } from '@puzzle-book/engine/core/remembered';
import type { Kind } from '@puzzle-book/engine/tools/tool';
import { createStore } from 'zustand';
import { painter } from '../platform/painter';
import { scheduler } from '../platform/window';
import { borrowPhotos } from '../session/photos';
import type { Session } from '../session/session';

export type BookSession = Session<Book, Kind<Book>>;

export interface WorkshopState {
  /** It may be a moment behind the book. */
  proof?: Proof;
  /** Of the book as it was last checked. */
  findings?: Finding[];
  /** The proof and the findings are those of the book as it is now. */
  settled: boolean;
  waiting: number;
  paused: boolean;
  fault?: string;
}

/** New puzzles join the book this often, since each time it is stored and laid out. */
const JOIN_EVERY_MS = 600;

function createWorkshop(session: BookSession) {
  const store = createStore<WorkshopState>(() => ({ settled: false, waiting: 0, paused: false }));
  const book = () => session.project().payload;
  const lanes: Partial<Record<'making' | 'proofing', { aborted: boolean }>> = {};
  let active = false;
  let joining = false;
  let stale = true;
  /** Kept while only the cover or the price changes. */
  let interior: Proof | undefined;

  /** One run of `work` at a time. When it ends, whatever has come up meanwhile is started. */
  function inLane(lane: keyof typeof lanes, work: (signal: { aborted: boolean }) => Promise<unknown>) {
    if (lanes[lane]) return;
    void work((lanes[lane] = { aborted: false }))
      .catch((error: unknown) => error instanceof Cancelled || store.setState({ fault: messageOf(error) }))
      .finally(() => {
        lanes[lane] = undefined;
        wake();
      });
  }

  function join() {
    joining = true;
    session.amend(withMade(book()));
    joining = false;
  }

  async function make(signal: { aborted: boolean }) {
    let joinedAt = scheduler.now();
    function onMade() {
      if (scheduler.now() - joinedAt < JOIN_EVERY_MS) return;
      join();
      joinedAt = scheduler.now();
    }
    try {
      await runJob(fillBook(book(), { lens: painter, borrow: borrowPhotos }, onMade), { scheduler, signal });
    } finally {
      // A piece that failed changes nothing in the book, but does in its proof.
      stale = true;
      interior = undefined;
      if (active) join();
    }
  }

  async function prove(signal: { aborted: boolean }) {
    stale = false;
    const proved = book();
    await session.fetchPhotos(bookKind.photos?.(proved, true) ?? []);
    const proof = await runJob(proofOf(proved, session.fonts, painter.has, interior), { scheduler, signal });
    store.setState({ proof });
    if (lanes.making) return;
    if (!stale) interior = proof;
    // The page shows before it is checked.
    await scheduler.rest();
    const untilChanged = {
      get aborted() {
        return stale || signal.aborted;
      },
    };
    const findings = await runJob(preflight(proved, proof), { scheduler, signal: untilChanged });
    store.setState({ findings });
  }

  function wake() {
    const { paused, fault } = store.getState();
    const waiting = waitingCount(book());
    if (active && !fault) {
      if (waiting > 0 && !paused) inLane('making', make);
      if (stale) inLane('proofing', prove);
    }
    store.setState({ waiting, settled: !stale && !lanes.making && !lanes.proofing });
  }

  function stop(lane: keyof typeof lanes) {
    if (lanes[lane]) lanes[lane].aborted = true;
  }

  session.store.subscribe(({ history }, before) => {
    if (history.present.payload === before.history.present.payload) return;
    stale = true;
    if (!hasSameInterior(history.present.payload, before.history.present.payload)) interior = undefined;
    if (!joining) stop('making');
    wake();
  });

  return {
    store,
    /** It works only while its editor is in view. */
    setActive(inView: boolean) {
      active = inView;
      if (!inView && (lanes.making || lanes.proofing)) {
        stale = true;
        stop('making');
        stop('proofing');
      }
      wake();
    },
    setPaused(paused: boolean) {
      store.setState({ paused, fault: undefined });
      if (paused) stop('making');
      else stale = true;
      wake();
    },
    /** Resolves once nothing is left to do, or nothing can be done. */
    rested: () =>
      new Promise<WorkshopState>((resolve) => {
        const check = (state: WorkshopState) => {
          if (!state.settled && !state.fault && active) return;
          unsubscribe();
          resolve(state);
        };
        const unsubscribe = store.subscribe(check);
        check(store.getState());
      }),
  };
}

export const workshopOf = remembered(createWorkshop);

export const isBookSession = (session: { tool: Kind }): session is BookSession => session.tool === bookKind;
