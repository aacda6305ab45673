import { object } from 'yup';
import { UserError } from '../core/errors';
import { metricsOf, type Metrics } from '../research/metrics';
import { keywordField, newNote, noteSchema, type Note } from '../research/note';
import { shapeFault } from '../tools/validation';
import { checked, decodeRecord, idField, timeField } from './format';
import type { Host } from './host';
import { listRows, newestFirst } from './rows';
import { createShelf } from './shelf';

export type NoteRow = Pick<Note, 'id' | 'keyword' | 'createdAt' | 'updatedAt' | 'market'> & {
  count: number;
  metrics: Metrics | null;
};

const recordSchema = object({ id: idField, createdAt: timeField, updatedAt: timeField }).concat(noteSchema);

export const decodeNote = (bytes: Uint8Array): Note => checked<Note>(recordSchema, decodeRecord(bytes));

function rowOf(note: Note): NoteRow {
  const { id, keyword, createdAt, updatedAt, market, competitors } = note;
  return { id, keyword, createdAt, updatedAt, market, count: competitors.length, metrics: metricsOf(note) };
}

export function createNotes(host: Host) {
  const shelf = createShelf(host, 'research', decodeNote);

  async function open(id: string): Promise<Note> {
    const stored = await shelf.load(id);
    if (!stored) throw new UserError('This note no longer exists.');
    return stored.value;
  }

  async function put(note: Note): Promise<Note> {
    const fault = shapeFault(keywordField, note.keyword);
    if (fault) throw new UserError(fault);
    await shelf.put(note.id, note);
    return note;
  }

  return {
    shelf,
    open,
    async list() {
      const { rows, unreadable } = await listRows(shelf, host.keys, rowOf);
      return { rows: newestFirst(rows, (row) => row.updatedAt), unreadable };
    },
    add: (keyword: string) => put(newNote(keyword, host.newId(), host.now())),
    /** The change is made to the note as it is stored, so that one tab does not undo another's. */
    async change(id: string, changesTo: (note: Note) => Partial<Note>): Promise<Note> {
      const note = await open(id);
      return put({ ...note, ...changesTo(note), updatedAt: host.now() });
    },
  };
}
