// The user's work. Each call runs alone, and completes or changes nothing.
import { createDrafts } from './drafts';
import { createExports, EXPORTED } from './exports';
import { bestEffort, type Host } from './host';
import { createPhotos } from './photos';
import { photosIn } from './project';
import { createProjects, THUMBNAILS } from './projects';
import { SCRATCH } from './shelf';

export type Library = ReturnType<typeof createLibrary>;

export function createLibrary(host: Host) {
  const { files } = host;
  const projects = createProjects(host);
  const drafts = createDrafts(host);
  const exports = createExports(host);
  const photos = createPhotos(host);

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
    const [{ rows, unreadable }, unsaved] = [await projects.list(), await drafts.list()];
    if (unreadable.length > 0 || unsaved.length < (await drafts.shelf.revisions()).size) return;
    const used = new Set([
      ...rows.flatMap((row) => row.photos),
      ...unsaved.flatMap(({ project }) => photosIn(project)),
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
    listDrafts: alone(drafts.list),
    keepDraft: alone(drafts.keep),
    discardDraft: alone(drafts.discard),
    listExports: alone(async (projectId: string) => {
      const exists = (await projects.shelf.revisions()).has(projectId);
      return exists ? (await exports.list()).filter((record) => record.projectId === projectId) : [];
    }),
    addExport: alone(exports.add),
    deleteExport: alone(exports.remove),
    sweep: alone(() => bestEffort(sweep())),
  };
}
