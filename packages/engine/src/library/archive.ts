// A backup's ZIP file. Its manifest lists each entry with a checksum, and nothing else in the ZIP is read.
import CRC32 from 'crc-32';
import { unzipSync, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { array, number, object, string } from 'yup';
import { UserError } from '../core/errors';
import { concatenated } from '../core/sink';
import { checked, decodeRecord, encodeRecord, TooNew } from './format';

export const LARGEST_BACKUP_MB = 500;

const MANIFEST = 'backup.json';
/** A system that unpacks a ZIP and packs it again puts a folder round it. */
const MANIFEST_PATH = /^(?!__MACOSX)(?:[^/]+\/)?backup\.json$/;
const ENTRY_NAME = /^(projects|drafts|research|thumbnails|photos)\/[\w-]{1,64}\.(json|png|jpg)$/;
const MOST_ENTRIES = 60_000;
const LARGEST_ENTRY = 100 * 2 ** 20;
/** Entries are unpacked about this many bytes at a time. */
const BATCH_BYTES = 16 * 2 ** 20;

/** Each write waits for the disk. */
const BYTES_A_WRITE = 2 ** 20;

interface Listed {
  name: string;
  crc: number;
}

const manifestSchema = object({
  entries: array(
    object({ name: string().matches(ENTRY_NAME).required(), crc: number().required() }).required(),
  )
    .max(MOST_ENTRIES)
    .required(),
});

export const damagedBackup = (cause: string): UserError =>
  new UserError(`This backup is damaged (${cause}). Copy it again, or use another.`);

const tooLargeBackup = (): UserError =>
  new UserError(`A backup may hold up to ${LARGEST_BACKUP_MB} MB. Back up the projects one at a time.`);

/** Refuses to write what `openArchive` would refuse to read. */
export function createArchive(sink: (bytes: Uint8Array) => Promise<void>) {
  const entries: Listed[] = [];
  const chunks: Uint8Array[] = [];
  let [total, sunk] = [0, 0];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  async function write(name: string, bytes: Uint8Array) {
    total += bytes.length + 200 + 2 * name.length;
    if (total > LARGEST_BACKUP_MB * 2 ** 20 || bytes.length > LARGEST_ENTRY || entries.length > MOST_ENTRIES)
      throw tooLargeBackup();
    const entry = name.endsWith('.json')
      ? new ZipDeflate(name, { level: 1, mem: 2 })
      : new ZipPassThrough(name);
    zip.add(entry);
    entry.push(bytes, true);
    if (name === MANIFEST) zip.end();
    else if (total - sunk < BYTES_A_WRITE) return;
    sunk = total;
    await sink(concatenated(chunks.splice(0)));
  }
  return {
    add(name: string, bytes: Uint8Array): Promise<void> {
      entries.push({ name, crc: CRC32.buf(bytes) });
      return write(name, bytes);
    },
    end: () => write(MANIFEST, encodeRecord({ entries })),
  };
}

export function openArchive(zip: Uint8Array) {
  const sizes = new Map<string, number>();
  function unpack(wanted: (name: string, size: number) => boolean) {
    try {
      return unzipSync(zip, { filter: ({ name, originalSize }) => wanted(name, originalSize) });
    } catch (error) {
      throw error instanceof UserError
        ? error
        : new UserError('This file is not a whole ZIP file. Choose a backup that this app made.');
    }
  }

  let [total, count] = [0, 0];
  unpack((name, size) => {
    if ((total += size) > LARGEST_BACKUP_MB * 2 ** 20 || size > LARGEST_ENTRY || ++count > 3 * MOST_ENTRIES)
      throw tooLargeBackup();
    if (sizes.has(name)) throw damagedBackup('it holds a file twice');
    sizes.set(name, size);
    return false;
  });
  const manifest = [...sizes.keys()].find((name) => MANIFEST_PATH.test(name));
  if (!manifest) throw new UserError('This ZIP file is not a backup of Puzzle Book Creator.');
  const folder = manifest.slice(0, -MANIFEST.length);
  const { entries } = decoded(MANIFEST, () =>
    checked<{ entries: Listed[] }>(
      manifestSchema,
      decodeRecord(unpack((name) => name === manifest)[manifest]),
    ),
  );

  return {
    bytes: total,
    count: entries.length,
    /** Each entry, checked, a batch at a time. */
    *entries(): Generator<{ name: string; bytes: Uint8Array }> {
      for (let start = 0, end = 0; start < entries.length; start = end) {
        for (let size = 0; end < entries.length && size < BATCH_BYTES; end++)
          size += sizes.get(folder + entries[end].name) ?? 0;
        const batch = entries.slice(start, end);
        const names = new Set(batch.map(({ name }) => folder + name));
        const files = unpack((name) => names.has(name));
        for (const { name, crc } of batch) {
          const bytes = files[folder + name] as Uint8Array | undefined;
          if (!bytes || CRC32.buf(bytes) !== crc)
            throw damagedBackup(`${name} is ${bytes ? 'altered' : 'missing'}`);
          yield { name, bytes };
        }
      }
    },
  };
}

/** A record of an archive, or why the whole archive is refused. */
export function decoded<Value>(name: string, decode: () => Value): Value {
  try {
    return decode();
  } catch (error) {
    if (error instanceof TooNew)
      throw new UserError(
        'This backup was made by a newer version of Puzzle Book Creator. Update the app to restore it.',
      );
    throw error instanceof UserError ? damagedBackup(`${name} cannot be read`) : error;
  }
}
