import { UserError } from '../core/errors';
import { shapeFault } from '../tools/validation';
import { bestEffort, type Host } from './host';
import { decodeProject, LONGEST_NAME, nameField, photosIn, shortened, type Project } from './project';
import { listRows, newestFirst, type Listing } from './rows';
import { createShelf, type Stored } from './shelf';

export type ProjectRow = Pick<
  Project,
  'id' | 'name' | 'tool' | 'createdAt' | 'updatedAt' | 'thumbnailUri'
> & {
  photos: string[];
};

/** Someone else, such as another tab, has saved the project since this copy was opened. */
export class SaveConflict extends Error {
  constructor(readonly revision: number) {
    super('This project was saved again after you began these changes.');
  }
}

export const THUMBNAILS = 'thumbnails';

const COPY_SUFFIX = ' copy';

export const copyName = (name: string): string =>
  shortened(name, LONGEST_NAME - COPY_SUFFIX.length) + COPY_SUFFIX;

export function createProjects(host: Host) {
  const { files, keys, now, newId } = host;
  const shelf = createShelf(host, 'projects', decodeProject);

  async function open(id: string): Promise<Stored<Project>> {
    const stored = await shelf.load(id);
    if (!stored) throw new UserError('This project no longer exists.');
    return stored;
  }

  const put = async (value: Project, after = 0, revisions?: number[]): Promise<Stored<Project>> => ({
    value,
    revision: await shelf.put(value.id, value, after, revisions),
  });
  const thumbnailOf = async ({ id, thumbnailUri }: Project) =>
    thumbnailUri?.startsWith(`${THUMBNAILS}/${id}/`) ? files.read(thumbnailUri) : null;

  async function putWithThumbnail(
    project: Project,
    thumbnail: Uint8Array | null,
    after = 0,
    revisions?: number[],
  ) {
    const folder = `${THUMBNAILS}/${project.id}`;
    const older = await files.list(folder);
    const thumbnailUri = thumbnail && `${folder}/${newId()}.png`;
    if (thumbnail && thumbnailUri) await files.append(thumbnailUri, thumbnail);
    const stored = await put({ ...project, thumbnailUri }, after, revisions);
    for (const name of older) await bestEffort(files.remove(`${folder}/${name}`));
    return stored;
  }

  return {
    shelf,
    thumbnailOf,
    /** With the time that it has, as from a backup. */
    putAsItIs: putWithThumbnail,
    async list(): Promise<Listing<ProjectRow>> {
      const { rows, unreadable } = await listRows(shelf, keys, (project) => {
        const { id, name, tool, createdAt, updatedAt, thumbnailUri } = project;
        return { id, name, tool, createdAt, updatedAt, thumbnailUri, photos: photosIn(project) };
      });
      return { rows: newestFirst(rows, (row) => row.updatedAt), unreadable };
    },
    /** `base` is the revision that the changes were made to, or 0 for a new project. */
    async save(project: Project, base: number, thumbnail: Uint8Array | null) {
      const current = await shelf.load(project.id);
      if (current && current.revision !== base) throw new SaveConflict(current.revision);
      return putWithThumbnail({ ...project, updatedAt: now() }, thumbnail, base);
    },
    async rename(id: string, name: string) {
      const fault = shapeFault(nameField, name.trim());
      if (fault) throw new UserError(fault);
      return put({ ...(await open(id)).value, name: name.trim(), updatedAt: now() });
    },
    async duplicate(id: string) {
      const { value } = await open(id);
      return putWithThumbnail(
        { ...value, id: newId(), name: copyName(value.name), createdAt: now(), updatedAt: now() },
        await thumbnailOf(value),
      );
    },
  };
}
