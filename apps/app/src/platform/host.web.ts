import { concatenated } from '@puzzle-book/engine/core/sink';
import { StorageFull, type FileStore, type Host } from '@puzzle-book/engine/library/host';
import { openDB, type DBSchema, type IDBPObjectStore } from 'idb';

interface Schema extends DBSchema {
  /** A file is its pieces, keyed by path and number, so that appending copies nothing. */
  pieces: { key: [string, number]; value: Uint8Array };
  keys: { key: string; value: string };
}

const NAME = 'puzzle-book-creator';

const database = openDB<Schema>(NAME, 1, {
  upgrade(created) {
    created.createObjectStore('pieces');
    created.createObjectStore('keys');
  },
});

const piecesOf = (path: string) => IDBKeyRange.bound([path, 0], [path, Infinity]);
// '0' is the character after '/'.
const piecesUnder = (folder: string) => IDBKeyRange.bound([`${folder}/`], [`${folder}0`], false, true);

let askedToPersist = false;

async function change(
  work: (store: IDBPObjectStore<Schema, ['pieces'], 'pieces', 'readwrite'>) => Promise<unknown>,
) {
  const transaction = (await database).transaction('pieces', 'readwrite', { durability: 'strict' });
  try {
    await Promise.all([work(transaction.store), transaction.done]);
  } catch (error) {
    const full = [error, transaction.error].some(
      (cause) => (cause as Error | null)?.name === 'QuotaExceededError',
    );
    throw full ? new StorageFull() : error;
  }
}

const files: FileStore = {
  async list(folder) {
    const keys = await (await database).getAllKeys('pieces', piecesUnder(folder));
    return [...new Set(keys.map(([path]) => path.slice(folder.length + 1).split('/')[0]))];
  },
  async read(path) {
    const pieces = await (await database).getAll('pieces', piecesOf(path));
    return pieces.length > 0 ? concatenated(pieces) : null;
  },
  append(path, bytes) {
    // Not at start-up: some browsers ask the user, which makes sense only once there is work to keep.
    if (!askedToPersist) void navigator.storage.persist();
    askedToPersist = true;
    return change(async (store) => store.add(bytes, [path, await store.count(piecesOf(path))]));
  },
  move: (from, to) =>
    change(async (store) => {
      const pieces = await store.getAll(piecesOf(from));
      await Promise.all([
        ...pieces.map((piece, at) => store.add(piece, [to, at])),
        store.delete(piecesOf(from)),
      ]);
    }),
  remove: (path) =>
    change((store) => Promise.all([store.delete(piecesOf(path)), store.delete(piecesUnder(path))])),
  usedBytes: async () => (await navigator.storage.estimate()).usage ?? 0,
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};

export const host: Host = {
  files,
  keys: {
    getItem: async (key) => (await (await database).get('keys', key)) ?? null,
    setItem: async (key, value) => void (await (await database).put('keys', value, key)),
  },
  exclusive: async (work) => navigator.locks.request(NAME, work),
  now: () => new Date().toISOString(),
  newId: () => crypto.randomUUID(),
};
