// The files of the photos in use. They are small beside their pixels, and stay in memory.
import { checkPhotoFile } from './photoFile';

export interface Negatives {
  /** Makes a photo's file known until the function returned is called. Throws if the file is not whole. */
  hold: (uri: string, bytes: Uint8Array) => () => void;
  has: (uri: string) => boolean;
  fileOf: (uri: string) => Uint8Array | undefined;
}

/** `onDropped` hears of a photo that nothing holds any more. */
export function createNegatives(onDropped: (uri: string) => void): Negatives {
  const files = new Map<string, { bytes: Uint8Array; holders: number }>();
  return {
    hold(uri, bytes) {
      checkPhotoFile(bytes);
      const file = files.get(uri) ?? { bytes, holders: 0 };
      files.set(uri, file);
      file.holders++;
      return () => {
        if (--file.holders > 0) return;
        files.delete(uri);
        onDropped(uri);
      };
    },
    has: (uri) => files.has(uri),
    fileOf: (uri) => files.get(uri)?.bytes,
  };
}
