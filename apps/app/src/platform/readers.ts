// Each kind of file that can be imported.
import {
  readListFile,
  readListsFile,
  readRowsFile,
  readTextFile,
  type FileOptions,
} from '@puzzle-book/engine/words/readListFile';
import { competitorsIn, rowsOfText } from '@puzzle-book/engine/research/spreadsheet';

export const READERS = {
  list: readListFile,
  lists: readListsFile,
  text: async (bytes: Uint8Array, options: FileOptions) => readTextFile(bytes, options),
  async competitors(bytes: Uint8Array, options: FileOptions) {
    const { rows, encoding } = await readRowsFile(bytes, options, rowsOfText);
    return { ...competitorsIn(rows), encoding };
  },
};

export type Readers = typeof READERS;
