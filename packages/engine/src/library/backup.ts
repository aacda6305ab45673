// Work into one ZIP file, and back.
import { dequal } from 'dequal/lite';
import { UserError } from '../core/errors';
import { wait, type Job } from '../core/job';
import type { Note } from '../research/note';
import { createArchive, damagedBackup, decoded, openArchive } from './archive';
import { decodeDraft, type createDrafts, type Draft } from './drafts';
import { encodeRecord } from './format';
import { StorageFull, type Host } from './host';
import { decodeNote, type createNotes } from './notes';
import type { createPhotos } from './photos';
import { decodeProject, photosIn, shortened, type Project } from './project';
import type { createProjects } from './projects';
import type { Shelf } from './shelf';

export interface Shelves {
  host: Host;
  projects: ReturnType<typeof createProjects>;
  drafts: ReturnType<typeof createDrafts>;
  notes: ReturnType<typeof createNotes>;
  photos: ReturnType<typeof createPhotos>;
}

/** One project, or else all of them with the unsaved work and the notes. Gives how many records it could not read. */
export function* writeBackup(
  { projects, drafts, notes, photos }: Shelves,
  only: string | null,
  sink: (bytes: Uint8Array) => Promise<void>,
): Job<number> {
  const archive = createArchive(sink);
  const uris = new Set<string>();
  let unreadable = 0;

  function* addShelf<Value extends object>(
    shelf: Shelf<Value>,
    projectOf?: (value: Value) => Project,
  ): Job<void> {
    const all = [...(yield* wait(shelf.revisions()))].filter(([id]) => only === null || id === only);
    for (const [at, [id, revisions]] of all.entries()) {
      yield (0.5 * at) / all.length;
      const stored = yield* wait(
        shelf
          .load(id, revisions)
          .catch((error: unknown) => (error instanceof UserError ? null : Promise.reject(error))),
      );
      if (!stored) {
        unreadable++;
        continue;
      }
      yield* wait(archive.add(`${shelf.folder}/${id}.json`, encodeRecord(stored.value)));
      const project = projectOf?.(stored.value);
      for (const uri of project ? photosIn(project) : []) uris.add(uri);
      const thumbnail = project === stored.value && (yield* wait(projects.thumbnailOf(project)));
      if (thumbnail) yield* wait(archive.add(`thumbnails/${id}.png`, thumbnail));
    }
  }

  yield* addShelf(projects.shelf, (project) => project);
  if (only === null) {
    yield* addShelf(drafts.shelf, ({ project }) => project);
    yield* addShelf(notes.shelf);
  }
  for (const [at, uri] of [...uris].entries()) {
    yield 0.5 + (0.5 * at) / uris.size;
    const bytes = yield* wait(photos.read(uri));
    if (bytes) yield* wait(archive.add(uri, bytes));
  }
  yield* wait(archive.end());
  return unreadable;
}

export interface Restored {
  added: number;
  /** The backup's was newer. The one that was here is kept beside it. */
  updated: number;
  /** The same, or newer here. */
  left: number;
}

const OLDER = ' (before restore)';

/** Checks all of the archive before it changes anything. Each record then goes in whole, so it can be run again after a failure. */
export function* restoreBackup(
  { host, projects, drafts, notes, photos }: Shelves,
  zip: Uint8Array,
): Job<Restored> {
  const archive = openArchive(zip);
  const found = {
    projects: [] as Project[],
    drafts: [] as Draft[],
    notes: [] as Note[],
    thumbnails: new Map<string, Uint8Array>(),
  };
  let seen = 0;
  for (const { name, bytes } of archive.entries()) {
    if (name.startsWith('projects/')) found.projects.push(decoded(name, () => decodeProject(bytes)));
    if (name.startsWith('drafts/')) found.drafts.push(decoded(name, () => decodeDraft(bytes)));
    if (name.startsWith('research/')) found.notes.push(decoded(name, () => decodeNote(bytes)));
    if (name.startsWith('thumbnails/')) found.thumbnails.set(name, bytes);
    yield (0.3 * ++seen) / archive.count;
  }
  for (const records of [found.projects, found.notes])
    if (new Set(records.map(({ id }) => id)).size < records.length)
      throw damagedBackup('it holds a record twice');
  if ((yield* wait(host.files.freeBytes())) < archive.bytes) throw new StorageFull();

  const present = new Set(yield* wait(photos.paths()));
  for (const { name, bytes } of archive.entries()) {
    if (name.startsWith('photos/') && !present.has(name)) yield* wait(photos.put(name, bytes));
    present.add(name);
    yield (0.3 * ++seen) / archive.count;
  }

  const restored: Restored = { added: 0, updated: 0, left: 0 };
  function* merge<Value extends { id: string; updatedAt: string }>(
    shelf: Shelf<Value>,
    values: Value[],
    put: (value: Value, revisions: number[]) => Promise<unknown>,
    setAside: (here: Value) => Promise<unknown>,
  ): Job<void> {
    const revisions = yield* wait(shelf.revisions());
    for (const [at, value] of values.entries()) {
      const known = revisions.get(value.id) ?? [];
      // One that cannot be read here may be newer, so it stays, and the backup's comes in beside it.
      const here = yield* wait(
        shelf
          .load(value.id, known)
          .catch((error: unknown) =>
            error instanceof UserError ? ('unreadable' as const) : Promise.reject(error),
          ),
      );
      const outcome =
        !here || here === 'unreadable'
          ? 'added'
          : here.value.updatedAt < value.updatedAt
            ? 'updated'
            : 'left';
      if (outcome === 'updated' && typeof here === 'object' && here) yield* wait(setAside(here.value));
      if (outcome !== 'left')
        yield* wait(here === 'unreadable' ? put({ ...value, id: host.newId() }, []) : put(value, known));
      restored[outcome]++;
      yield 0.6 + (0.4 * at) / values.length;
    }
  }

  yield* merge(
    projects.shelf,
    found.projects,
    (project, revisions) =>
      projects.putAsItIs(project, found.thumbnails.get(`thumbnails/${project.id}.png`) ?? null, 0, revisions),
    async (here) =>
      projects.putAsItIs(
        { ...here, id: host.newId(), name: shortened(here.name, 60 - OLDER.length) + OLDER },
        await projects.thumbnailOf(here),
        0,
        [],
      ),
  );
  const putNote = (note: Note, revisions: number[] = []) => notes.shelf.put(note.id, note, 0, revisions);
  yield* merge(notes.shelf, found.notes, putNote, (here) =>
    putNote({ ...here, id: host.newId(), keyword: shortened(here.keyword, 80 - OLDER.length) + OLDER }),
  );

  const [unsaved, { rows }] = [yield* wait(drafts.list()), yield* wait(projects.list())];
  for (const { project, typed } of found.drafts) {
    const isOutdated = rows.some(({ id, updatedAt }) => id === project.id && updatedAt >= project.updatedAt);
    const isHere = unsaved.some(
      (draft) =>
        draft.project.id === project.id &&
        (draft.project.updatedAt > project.updatedAt || dequal(draft.project, project)),
    );
    // Revisions are counted by each device, so as far as this one knows the draft has no base, and saving it asks first.
    if (!isOutdated && !isHere) yield* wait(drafts.shelf.put(host.newId(), { project, typed, base: 0 }));
    restored[isOutdated || isHere ? 'left' : 'added']++;
  }
  return restored;
}
