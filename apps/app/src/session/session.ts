// One open project: its changes, undo, draft and saving. The editor and its sheets share it.
import { messageOf } from '@puzzle-book/engine/core/errors';
import type { DraftKey } from '@puzzle-book/engine/library/drafts';
import { automaticName, photosIn, type Project } from '@puzzle-book/engine/library/project';
import type { PageSetup } from '@puzzle-book/engine/page/setup';
import { withSettings } from '@puzzle-book/engine/tools/make';
import { toolOf } from '@puzzle-book/engine/tools/registry';
import type { BasePayload, Tool } from '@puzzle-book/engine/tools/tool';
import { createStore, type StoreApi } from 'zustand';
import type { PrintShop } from '../printShop';
import { createDraftKeeper } from './draftKeeper';
import { record, redo, startHistory, undo, type History } from './history';

export interface SessionState<Payload extends BasePayload> {
  history: History<Project<Payload>>;
  /** The state that has nothing to save. `null` for a recovered draft. */
  clean: Project<Payload> | null;
  /** The stored revision that the changes are made to, or 0 if there is none. */
  base: number;
  /** Text in the entry box that is not yet added. */
  typed: string;
  /** What the last paste or import passed over, and the line that each of its words came from. */
  lastList: { notes: string[]; lines: Map<string, number> } | null;
  draftFault?: string;
}

export interface Opening {
  project: Project;
  base: number;
  draft?: { key: DraftKey; typed: string };
}

export const isDirty = ({ history, clean, typed }: SessionState<BasePayload>): boolean =>
  history.present !== clean || typed.trim() !== '';

/** The members are methods so that a session of any tool can be passed as a plain `Session`. */
export interface Session<Payload extends BasePayload = BasePayload> {
  tool: Tool<Payload>;
  shop: PrintShop;
  store: Omit<StoreApi<SessionState<Payload>>, 'setState'>;
  drafts: ReturnType<typeof createDraftKeeper>;
  project(): Project<Payload>;
  update(state: Partial<SessionState<Payload>>): void;
  setPayload(payload: Payload): void;
  /** `field` makes one undo step of a run of typing. */
  set(settings: Partial<Payload>, field?: string): void;
  setPage(settings: Partial<PageSetup>, field?: string): void;
  /** Ends a run of changes to one field, such as a drag, so that the next is a new step of Undo. */
  endStep(): void;
  /** Keeps a photo at hand until `close`, since Undo may return to it. */
  holdPhoto(uri: string, bytes: Uint8Array): void;
  lacksPhoto(): boolean;
  close(): void;
  undo(): void;
  redo(): void;
  discard(): Promise<void>;
}

export function createSession<Payload extends BasePayload>(
  { base, draft, ...opening }: Opening,
  shop: PrintShop,
): Session<Payload> {
  const opened = opening.project as Project<Payload>;
  const tool = toolOf(opened) as Tool<Payload>;
  const store = createStore<SessionState<Payload>>(() => ({
    history: startHistory(opened),
    clean: draft ? null : opened,
    base,
    typed: draft?.typed ?? '',
    lastList: null,
  }));
  const drafts = createDraftKeeper(draft?.key ?? null, (error) =>
    store.setState({ draftFault: error === undefined ? undefined : messageOf(error) }),
  );
  const releases: (() => void)[] = [];
  const { darkroom } = shop.painter;
  const project = () => store.getState().history.present;

  function update(state: Partial<SessionState<Payload>>) {
    store.setState(state);
    const now = store.getState();
    drafts.keep(isDirty(now) ? { project: project(), base: now.base, typed: now.typed } : null);
  }

  function change(changed: Partial<Project<Payload>>, field?: string) {
    const next = { ...project(), ...changed };
    if (JSON.stringify(next) === JSON.stringify(project())) return;
    update({ history: record(store.getState().history, next, field) });
  }

  function setPayload(payload: Payload, field?: string) {
    const { name, payload: before } = project();
    change(
      { payload, name: name === automaticName(tool, before) ? automaticName(tool, payload) : name },
      field,
    );
  }

  return {
    tool,
    shop,
    store,
    drafts,
    project,
    update,
    setPayload,
    set: (settings, field) => setPayload(withSettings(tool, project().payload, settings), field),
    setPage: (settings, field) => change({ pageSetup: { ...project().pageSetup, ...settings } }, field),
    endStep: () => store.setState({ history: { ...store.getState().history, field: undefined } }),
    holdPhoto: (uri, bytes) => void releases.push(darkroom.hold(uri, bytes)),
    lacksPhoto: () => !photosIn(project()).every(darkroom.has),
    close: () => releases.splice(0).forEach((release) => release()),
    undo: () => update({ history: undo(store.getState().history) }),
    redo: () => update({ history: redo(store.getState().history) }),
    discard(): Promise<void> {
      update({ clean: project(), typed: '' });
      return drafts.flush();
    },
  };
}
