import { readListFile } from '@puzzle-book/engine/words/readListFile';

export const readEach = (files) =>
  Promise.all(files.map(({ name, bytes }) => readListFile(Uint8Array.from(bytes), { name })));
