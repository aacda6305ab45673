import { concatenated } from '../../core/sink';
import { createQueue } from '../host';

let ids = 0;
let seconds = 0;

/** A device in memory. Hosts made from one `disk` share it, as tabs and restarts do. */
export function memoryHost(disk = { files: new Map(), keys: new Map(), exclusive: createQueue() }) {
  const under = (path) => [...disk.files.keys()].filter((key) => key.startsWith(`${path}/`));
  return {
    disk,
    exclusive: disk.exclusive,
    now: () => new Date(Date.UTC(2027, 0, 1, 0, 0, ++seconds)).toISOString(),
    newId: () => `id-${++ids}`,
    keys: {
      getItem: async (key) => disk.keys.get(key) ?? null,
      setItem: async (key, value) => void disk.keys.set(key, value),
    },
    files: {
      list: async (folder) => [
        ...new Set(under(folder).map((key) => key.slice(folder.length + 1).split('/')[0])),
      ],
      read: async (path) => disk.files.get(path) ?? null,
      append: async (path, bytes) =>
        void disk.files.set(path, concatenated([disk.files.get(path) ?? [], bytes])),
      async move(from, to) {
        if (disk.files.has(to)) throw new Error(`${to} exists`);
        disk.files.set(to, disk.files.get(from));
        disk.files.delete(from);
      },
      async remove(path) {
        for (const key of [path, ...under(path)]) disk.files.delete(key);
      },
      usedBytes: async () => [...disk.files.values()].reduce((sum, { length }) => sum + length, 0),
      freeBytes: async () => Infinity,
    },
  };
}
