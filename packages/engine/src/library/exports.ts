import { object, string } from 'yup';
import { checked, decodeRecord, idField, timeField } from './format';
import { bestEffort, StorageFull, type Host } from './host';
import { listRows, newestFirst } from './rows';
import { createShelf } from './shelf';

export interface ExportRecord {
  id: string;
  projectId: string;
  format: 'pdf' | 'png';
  /** Relative to the library. Its last part is the file's name. */
  fileUri: string;
  /** The answers, when they are a file of their own. */
  answersUri: string | null;
  createdAt: string;
}

export interface FileToStore {
  name: string;
  bytesAtMost: number;
  write: (append: (bytes: Uint8Array) => Promise<void>) => Promise<void>;
}

export const EXPORTED = 'exported';

const recordSchema = object({
  id: idField,
  projectId: idField,
  format: string().oneOf(['pdf', 'png']).required(),
  fileUri: string().required(),
  answersUri: string().nullable().defined(),
  createdAt: timeField,
});

export function createExports(host: Host) {
  const { files, keys, now, newId } = host;
  const shelf = createShelf(host, 'exports', (bytes) =>
    checked<ExportRecord>(recordSchema, decodeRecord(bytes)),
  );

  return {
    shelf,
    list: async () =>
      newestFirst((await listRows(shelf, keys, (record) => record)).rows, (row) => row.createdAt),
    /** The record comes last, so an export that fails or is cancelled is never listed. */
    async add(projectId: string, format: ExportRecord['format'], main: FileToStore, answers?: FileToStore) {
      if ((await files.freeBytes()) < main.bytesAtMost + (answers?.bytesAtMost ?? 0)) throw new StorageFull();
      const id = newId();
      async function store({ name, write }: FileToStore) {
        const path = `${EXPORTED}/${id}/${name}`;
        await write((bytes) => files.append(path, bytes));
        return path;
      }
      try {
        const fileUri = await store(main);
        const answersUri = answers ? await store(answers) : null;
        const record: ExportRecord = { id, projectId, format, fileUri, answersUri, createdAt: now() };
        await shelf.put(id, record);
        return record;
      } catch (error) {
        await bestEffort(files.remove(`${EXPORTED}/${id}`));
        throw error;
      }
    },
    async remove(id: string): Promise<void> {
      await shelf.remove(id);
      await bestEffort(files.remove(`${EXPORTED}/${id}`));
    },
  };
}
