// expo-file-system in memory. It throws where the real one is documented to.
const ROOT = 'file:///documents';

export const disk = { files: new Map(), folders: new Set([ROOT]), freeBytes: Infinity, openHandles: 0 };

export const FileMode = { ReadOnly: 'r', Append: 'wa' };

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

function need(condition, fault) {
  if (!condition) throw new Error(fault);
}

class Entry {
  constructor(first, ...names) {
    this.uri = [first.uri ?? first, ...names.map(encodeURI)].join('/');
  }
  get name() {
    return decodeURI(this.uri.slice(this.uri.lastIndexOf('/') + 1));
  }
  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }
  delete() {
    need(this.exists, 'It does not exist');
    for (const store of [disk.files, disk.folders]) {
      for (const uri of [...store.keys()]) if (`${uri}/`.startsWith(`${this.uri}/`)) store.delete(uri);
    }
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.folders.has(this.uri);
  }
  get size() {
    return [...disk.files].reduce(
      (sum, [uri, bytes]) => sum + (uri.startsWith(`${this.uri}/`) ? bytes.length : 0),
      0,
    );
  }
  create({ intermediates, idempotent }) {
    need(idempotent || !this.exists, 'It exists');
    need(intermediates || this.parentDirectory.exists, 'No parent');
    for (let uri = this.uri; !disk.folders.has(uri); uri = parentOf(uri)) disk.folders.add(uri);
  }
  list() {
    need(this.exists, 'It does not exist');
    return [...disk.files.keys(), ...disk.folders]
      .filter((uri) => parentOf(uri) === this.uri)
      .map((uri) => new Entry(uri));
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }
  create() {
    need(!this.exists && this.parentDirectory.exists, 'It cannot be created');
    disk.files.set(this.uri, new Uint8Array());
  }
  async bytes() {
    need(this.exists, 'It does not exist');
    return disk.files.get(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }
  open(mode) {
    need(this.exists, 'It does not exist');
    let offset = 0;
    disk.openHandles++;
    return {
      readBytes: async (length) => disk.files.get(this.uri).slice(offset, (offset += length)),
      writeBytes: async (bytes) => {
        need(mode === FileMode.Append, 'It is not open for writing');
        const fitting = bytes.subarray(0, disk.freeBytes);
        disk.files.set(this.uri, Uint8Array.from([...disk.files.get(this.uri), ...fitting]));
        need(fitting.length === bytes.length, 'No space left on device');
      },
      close: () => void disk.openHandles--,
    };
  }
  async move(target) {
    need(!target.exists && target.parentDirectory.exists, 'It cannot be moved there');
    disk.files.set(target.uri, await this.bytes());
    disk.files.delete(this.uri);
  }
}

export const Paths = {
  document: new Directory(ROOT),
  cache: new Directory('file:///cache'),
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
