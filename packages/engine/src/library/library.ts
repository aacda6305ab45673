// The user's work. Each call runs alone, and completes or changes nothing.
import { dequal } from 'dequal/lite';
import { strToU8 } from 'fflate';
import type { Job } from '../core/job';
import { restoreBackup, writeBackup } from './backup';
import { createDrafts, type StoredDraft } from './drafts';
import { createExports, EXPORTED } from './exports';
import { bestEffort, type Host } from './host';
import { createNotes } from './notes';
import { createPhotos } from './photos';
import { photosIn, type Project } from './project';
import { createProjects, THUMBNAILS } from './projects';
import { SCRATCH } from './shelf';

type Run = <Result>(job: Job<Result>) => Promise<Result>;

/** Files on their way out, which no record names. */
const OUTBOX = 'outbox';
const LAST_BACKUP = 'lastBackup';

export type Library = ReturnType<typeof createLibrary>;

export function createLibrary(host: Host) {
  const { files } = host;
  const projects = createProjects(host);
  const drafts = createDrafts(host);
  const exports = createExports(host);
  const photos = createPhotos(host);
  const notes = createNotes(host);
  const shelves = { host, projects, drafts, notes, photos };

  const alone =
    <Args extends unknown[], Result>(work: (...args: Args) => Promise<Result>) =>
    (...args: Args): Promise<Result> =>
      host.exclusive(() => work(...args));

  async function removeUnowned(folder: string, owners: Map<string, unknown>) {
    for (const name of await files.list(folder))
      if (!owners.has(name)) await files.remove(`${folder}/${name}`);
  }

  /** A record that cannot be read may name any photo, so while there is one, all stay. */
  async function removeUnusedPhotos() {
    const paths = await photos.paths();
    if (paths.length === 0) return;
    const [{ rows, unreadable }, unsaved] = [await projects.list(), await drafts.read()];
    if (unreadable.length + unsaved.unreadable.length > 0) return;
    const used = new Set([
      ...rows.flatMap((row) => row.photos),
      ...unsaved.drafts.flatMap(({ project }) => photosIn(project)),
    ]);
    for (const path of paths) if (!used.has(path)) await files.remove(path);
  }

  /** Removes what a deleted project, a failure or a kill left behind. */
  async function sweep() {
    const existing = await projects.shelf.revisions();
    const orphans = (await exports.list()).filter(({ projectId }) => !existing.has(projectId));
    for (const { id } of orphans) await exports.remove(id);
    if (orphans.length > 0) await exports.list();
    await removeUnowned(EXPORTED, await exports.shelf.revisions());
    await removeUnowned(THUMBNAILS, existing);
    await removeUnusedPhotos();
    await files.remove(SCRATCH);
    await files.remove(OUTBOX);
  }

  /** It takes the place of the last, which has been handed over by now. */
  async function inOutbox<Result>(
    name: string,
    write: (append: (bytes: Uint8Array) => Promise<void>) => Promise<Result>,
  ) {
    await files.remove(OUTBOX);
    const path = `${OUTBOX}/${name}`;
    try {
      return { path, result: await write((bytes) => files.append(path, bytes)) };
    } catch (error) {
      await bestEffort(files.remove(OUTBOX));
      throw error;
    }
  }

  const lastBackup = () => host.keys.getItem(LAST_BACKUP).catch(() => null);

  /** A kill just after a save leaves its draft behind, which is no unsaved work and no conflict. */
  async function isSpent({ project, base, typed }: StoredDraft, revisions: number[] = []): Promise<boolean> {
    const contentOf = ({ name, pageSetup, payload }: Project) => [name, pageSetup, payload];
    const [revision = 0] = revisions;
    if (revision <= base || typed.trim()) return false;
    const saved = await projects.shelf.load(project.id, revisions).catch(() => null);
    return saved !== null && dequal(contentOf(saved.value), contentOf(project));
  }

  async function readDrafts() {
    const found = await drafts.read();
    if (found.drafts.length === 0) return found;
    const saves = await projects.shelf.revisions();
    const unsaved: StoredDraft[] = [];
    for (const draft of found.drafts) {
      if (await isSpent(draft, saves.get(draft.project.id))) await bestEffort(drafts.discard(draft.key));
      else unsaved.push(draft);
    }
    return { ...found, drafts: unsaved };
  }

  async function discardDraftsOf(id: string) {
    for (const { project, key } of await drafts.list()) if (project.id === id) await drafts.discard(key);
  }

  return {
    listProjects: alone(projects.list),
    loadProject: alone((id: string) => projects.shelf.load(id)),
    saveProject: alone(projects.save),
    renameProject: alone(projects.rename),
    duplicateProject: alone(projects.duplicate),
    deleteProject: alone(async (id: string) => {
      await projects.shelf.remove(id);
      await bestEffort(discardDraftsOf(id));
      await bestEffort(sweep());
    }),
    addPhoto: alone(photos.add),
    readPhoto: alone(photos.read),
    readDrafts: alone(readDrafts),
    listDrafts: alone(async () => (await readDrafts()).drafts),
    keepDraft: alone(drafts.keep),
    discardDraft: alone(drafts.discard),
    listExports: alone(async (projectId: string) => {
      const exists = (await projects.shelf.revisions()).has(projectId);
      return exists ? (await exports.list()).filter((record) => record.projectId === projectId) : [];
    }),
    addExport: alone(exports.add),
    deleteExport: alone(exports.remove),
    listNotes: alone(notes.list),
    openNote: alone(notes.open),
    addNote: alone(notes.add),
    changeNote: alone(notes.change),
    deleteNote: alone(notes.shelf.remove),
    putInOutbox: alone(
      async (name: string, text: string) => (await inOutbox(name, (append) => append(strToU8(text)))).path,
    ),
    backUp: alone(async (projectId: string | null, name: string, run: Run) => {
      const { path, result } = await inOutbox(name, (append) => run(writeBackup(shelves, projectId, append)));
      return { path, unreadable: result };
    }),
    restore: alone((zip: Uint8Array, run: Run) => run(restoreBackup(shelves, zip))),
    /** `time` is when a backup of everything began. */
    noteBackup: (time: string) => bestEffort(host.keys.setItem(LAST_BACKUP, time)),
    lastBackup,
    usage: async () => ({ bytes: await files.usedBytes(), lastBackup: await lastBackup() }),
    sweep: alone(() => bestEffort(sweep())),
  };
}
