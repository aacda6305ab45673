// A folder of records that are never overwritten. A phone has no atomic replace, so each save is a new
// file, `<id>.<revision>.json`, which gets its name only once it is whole.
import { UserError } from '../core/errors';
import { encodeRecord, TooNew } from './format';
import { bestEffort, type Host } from './host';

export const SCRATCH = 'scratch';

/** A new file gets its name only once it is whole. */
export async function writeWhole({ files, newId }: Host, path: string, bytes: Uint8Array): Promise<void> {
  const scratch = `${SCRATCH}/${newId()}`;
  try {
    await files.append(scratch, bytes);
    await files.move(scratch, path);
  } catch (error) {
    await bestEffort(files.remove(scratch));
    throw error;
  }
}

export interface Stored<Value> {
  value: Value;
  revision: number;
}

export interface Shelf<Value> {
  folder: string;
  /** Every record's revisions, newest first. */
  revisions: () => Promise<Map<string, number[]>>;
  /** The newest revision that can be read, or `null` for no such record. Throws if none can be read. */
  load: (id: string, revisions?: number[]) => Promise<Stored<Value> | null>;
  /** Returns the new revision, which is above `after` and any that exists. Given the `revisions`, it need not list the folder. */
  put: (id: string, value: Value, after?: number, revisions?: number[]) => Promise<number>;
  remove: (id: string) => Promise<void>;
}

export function createShelf<Value extends object>(
  host: Host,
  folder: string,
  decode: (bytes: Uint8Array) => Value,
): Shelf<Value> {
  const { files } = host;
  const pathOf = (id: string, revision: number) => `${folder}/${id}.${revision}.json`;

  async function revisions() {
    const byId = new Map<string, number[]>();
    for (const name of await files.list(folder)) {
      const [, id, revision] = /^([\w-]+)\.(\d+)\.json$/.exec(name) ?? [];
      if (id)
        byId.set(
          id,
          [...(byId.get(id) ?? []), Number(revision)].sort((a, b) => b - a),
        );
    }
    return byId;
  }

  const revisionsOf = async (id: string) => (await revisions()).get(id) ?? [];

  // Oldest first, so that a failure never uncovers an older revision.
  async function removeAll(id: string, newestFirst: number[]) {
    for (const revision of [...newestFirst].reverse()) await files.remove(pathOf(id, revision));
  }

  return {
    folder,
    revisions,
    async load(id, known) {
      let damage: unknown;
      for (const revision of known ?? (await revisionsOf(id))) {
        const bytes = await files.read(pathOf(id, revision));
        try {
          if (bytes) return { value: decode(bytes), revision };
        } catch (error) {
          // Going back past a newer release's revision would let the next save erase it.
          if (error instanceof TooNew || !(error instanceof UserError)) throw error;
          damage ??= error;
        }
      }
      if (damage) throw damage;
      return null;
    },
    async put(id, value, after = 0, known) {
      const bytes = encodeRecord(value);
      // What could not be read back must never replace what can.
      decode(bytes);
      const older = known ?? (await revisionsOf(id));
      const revision = Math.max(after, ...older) + 1;
      await writeWhole(host, pathOf(id, revision), bytes);
      await bestEffort(removeAll(id, older));
      return revision;
    },
    remove: async (id) => removeAll(id, await revisionsOf(id)),
  };
}
