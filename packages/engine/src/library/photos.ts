// The photos of projects. A file is never changed, so a duplicate or a draft can share it.
import type { Host } from './host';
import { writeWhole } from './shelf';

const PHOTOS = 'photos';
/** A project names its photos, and may have come from elsewhere, so a name is checked before it is a path. */
const OWN_PHOTO = new RegExp(`^${PHOTOS}/[\\w-]+\\.(jpg|png)$`);

export function createPhotos(host: Host) {
  const { files, newId } = host;
  return {
    /** Returns its path. */
    async add(bytes: Uint8Array, extension: 'jpg' | 'png'): Promise<string> {
      const path = `${PHOTOS}/${newId()}.${extension}`;
      await writeWhole(host, path, bytes);
      return path;
    },
    /** Under the name that it has in a backup. */
    put: async (path: string, bytes: Uint8Array) =>
      void (OWN_PHOTO.test(path) && (await writeWhole(host, path, bytes))),
    read: async (path: string) => (OWN_PHOTO.test(path) ? files.read(path) : null),
    paths: async () => (await files.list(PHOTOS)).map((name) => `${PHOTOS}/${name}`),
  };
}
