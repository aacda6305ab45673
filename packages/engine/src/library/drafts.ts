// Unsaved work, kept as it is typed.
import { number, object, string } from 'yup';
import { UserError } from '../core/errors';
import { checked, decodeRecord } from './format';
import type { Host } from './host';
import { checkedProject, type Project } from './project';
import { newestFirst } from './rows';
import { createShelf } from './shelf';

export interface Draft {
  project: Project;
  /** The revision that the changes were made to, or 0 if the project was never saved. */
  base: number;
  /** Text that is typed but not yet added to the project. */
  typed: string;
}

/** Names one revision of one draft. */
export interface DraftKey {
  id: string;
  revision: number;
}

export type StoredDraft = Draft & { key: DraftKey };

const draftSchema = object({ base: number().integer().min(0).required(), typed: string().defined() });

export function decodeDraft(bytes: Uint8Array): Draft {
  const draft = checked<Draft>(draftSchema, decodeRecord(bytes));
  checkedProject(draft.project);
  return draft;
}

export function createDrafts(host: Host) {
  const shelf = createShelf(host, 'drafts', decodeDraft);
  const isNewest = async ({ id, revision }: DraftKey) => (await shelf.revisions()).get(id)?.[0] === revision;

  /** Newest first. One that cannot be read is left for the release that can. */
  async function read() {
    const drafts: StoredDraft[] = [];
    const unreadable: { key: DraftKey; reason: string }[] = [];
    for (const [id, revisions] of await shelf.revisions()) {
      const key = { id, revision: revisions[0] };
      try {
        const stored = await shelf.load(id, revisions);
        if (stored) drafts.push({ ...stored.value, key });
      } catch (error) {
        if (!(error instanceof UserError)) throw error;
        unreadable.push({ key, reason: error.message });
      }
    }
    return { drafts: newestFirst(drafts, (draft) => draft.project.updatedAt), unreadable };
  }

  return {
    shelf,
    read,
    list: async () => (await read()).drafts,
    /** Replaces the draft at `previous`, unless another tab has carried that one on: then both are kept. */
    async keep(draft: Draft, previous: DraftKey | null): Promise<DraftKey> {
      const id = previous && (await isNewest(previous)) ? previous.id : host.newId();
      const project = { ...draft.project, updatedAt: host.now() };
      return { id, revision: await shelf.put(id, { ...draft, project }) };
    },
    async discard(key: DraftKey): Promise<void> {
      if (await isNewest(key)) await shelf.remove(key.id);
    },
  };
}
