// One open project: its changes, undo, draft and saving. The editor and its sheets share it.
import { messageOf } from '@puzzle-book/engine/core/errors';
import type { DraftKey } from '@puzzle-book/engine/library/drafts';
import { kindOf } from '@puzzle-book/engine/library/kinds';
import { automaticName, photosIn, type Project } from '@puzzle-book/engine/library/project';
import type { Fonts } from '@puzzle-book/engine/page/fonts';
import type { PageSetup } from '@puzzle-book/engine/page/setup';
import { withSettings } from '@puzzle-book/engine/tools/make';
import type { BasePayload, Kind, Tool } from '@puzzle-book/engine/tools/tool';
import { dequal } from 'dequal/lite';
import { createStore, type StoreApi } from 'zustand';
import { painter } from '../platform/painter';
import { createDraftKeeper } from './draftKeeper';
import { record, redo, startHistory, undo, type History } from './history';
import { borrowPhotos } from './photos';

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
  /** The book that this is a puzzle of, which does the keeping. */
  owner?: Pick<Session, 'drafts'>;
}

export const isDirty = ({ history, clean, typed }: SessionState<BasePayload>): boolean =>
  history.present !== clean || typed.trim() !== '';

/** The members are methods so that a session of any tool can be passed as a plain `Session`. */
export interface Session<
  Payload extends BasePayload = BasePayload,
  Of extends Kind<Payload> = Tool<Payload>,
> {
  tool: Of;
  isInBook: boolean;
  fonts: Fonts;
  store: Omit<StoreApi<SessionState<Payload>>, 'setState'>;
  drafts: ReturnType<typeof createDraftKeeper>;
  project(): Project<Payload>;
  update(state: Partial<SessionState<Payload>>): void;
  setPayload(payload: Payload): void;
  /** For work that follows from the last change, and so is no step of Undo. */
  amend(payload: Payload): void;
  /** `field` makes one undo step of a run of typing. */
  set(settings: Partial<Payload>, field?: string): void;
  setPage(settings: Partial<PageSetup>, field?: string): void;
  /** Ends a run of changes to one field, such as a drag, so that the next is a new step of Undo. */
  endStep(): void;
  /** Keeps photos at hand until `close`, since Undo may return to them. */
  fetchPhotos(uris: readonly string[]): Promise<void>;
  lacksPhoto(): boolean;
  close(): void;
  undo(): void;
  redo(): void;
  discard(): Promise<void>;
}

export type AnySession = Session<BasePayload, Kind>;

export function createSession({ project: opened, base, draft, owner }: Opening, fonts: Fonts): AnySession {
  const tool = kindOf(opened);
  const store = createStore<SessionState<BasePayload>>(() => ({
    history: startHistory(opened),
    clean: draft ? null : opened,
    base,
    typed: draft?.typed ?? '',
    lastList: null,
  }));
  const drafts =
    owner?.drafts ??
    createDraftKeeper(draft?.key ?? null, (error) =>
      store.setState({ draftFault: error === undefined ? undefined : messageOf(error) }),
    );
  const fetched = new Set<string>();
  const releases: (() => void)[] = [];
  const project = () => store.getState().history.present;

  function update(state: Partial<SessionState<BasePayload>>) {
    store.setState(state);
    const now = store.getState();
    if (!owner) drafts.keep(isDirty(now) ? { project: project(), base: now.base, typed: now.typed } : null);
  }

  function change(changed: Partial<Project<BasePayload>>, field?: string) {
    const next = { ...project(), ...changed };
    if (dequal(next, project())) return;
    update({ history: record(store.getState().history, next, field) });
  }

  function setPayload(payload: BasePayload, field?: string) {
    const { name, payload: before } = project();
    change(
      { payload, name: name === automaticName(tool, before) ? automaticName(tool, payload) : name },
      field,
    );
  }

  return {
    tool,
    isInBook: owner !== undefined,
    fonts,
    store,
    drafts,
    project,
    update,
    setPayload,
    amend(payload) {
      const { history } = store.getState();
      if (payload !== project().payload)
        update({ history: { ...history, present: { ...project(), payload } } });
    },
    set: (settings, field) => setPayload(withSettings(tool, project().payload, settings), field),
    setPage: (settings, field) => change({ pageSetup: { ...project().pageSetup, ...settings } }, field),
    endStep: () => store.setState({ history: { ...store.getState().history, field: undefined } }),
    async fetchPhotos(uris) {
      const wanted = uris.filter((uri) => !fetched.has(uri));
      for (const uri of wanted) fetched.add(uri);
      releases.push(await borrowPhotos(wanted));
    },
    lacksPhoto: () => !photosIn(project()).every(painter.has),
    close: () => releases.splice(0).forEach((release) => release()),
    undo: () => update({ history: undo(store.getState().history) }),
    redo: () => update({ history: redo(store.getState().history) }),
    discard(): Promise<void> {
      update({ clean: project(), typed: '' });
      return drafts.flush();
    },
  };
}
