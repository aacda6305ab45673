// expo-file-system in memory. It throws where the real one is documented to.
const ROOT = 'file:///documents';

export const disk = { files: new Map(), folders: new Set([ROOT]), freeBytes: Infinity };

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
  async write(bytes, { append }) {
    need(bytes.length <= disk.freeBytes, 'No space left on device');
    disk.files.set(this.uri, Uint8Array.from([...(append ? await this.bytes() : []), ...bytes]));
  }
  async move(target) {
    need(!target.exists && target.parentDirectory.exists, 'It cannot be moved there');
    disk.files.set(target.uri, await this.bytes());
    disk.files.delete(this.uri);
  }
}

export const Paths = {
  document: new Directory(ROOT),
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
