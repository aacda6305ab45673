// List rows, cached under a key so that a list need not open every file. The files are the truth: a row
// is filed under its record's revision, so a stale one is never found.
import { UserError } from '../core/errors';
import { FORMAT_VERSION } from './format';
import { bestEffort, type KeyStore } from './host';
import type { Shelf } from './shelf';

export interface Unreadable {
  id: string;
  reason: string;
}

export interface Listing<Row> {
  rows: Row[];
  /** Damaged or too new. Their files are left as they are. */
  unreadable: Unreadable[];
}

async function readCache<Row>(keys: KeyStore, key: string): Promise<Map<string, Row>> {
  try {
    const { formatVersion, rows } = JSON.parse((await keys.getItem(key)) ?? '');
    return new Map(formatVersion === FORMAT_VERSION ? rows : []);
  } catch {
    return new Map();
  }
}

export async function listRows<Value, Row extends { id: string }>(
  shelf: Shelf<Value>,
  keys: KeyStore,
  rowOf: (value: Value) => Row,
): Promise<Listing<Row>> {
  const cached = await readCache<Row>(keys, shelf.folder);
  const rows = new Map<string, Row>();
  const unreadable: Unreadable[] = [];
  let changed = false;
  for (const [id, revisions] of await shelf.revisions()) {
    const name = `${id}.${revisions[0]}`;
    const row = cached.get(name);
    if (row?.id === id) {
      rows.set(name, row);
      continue;
    }
    try {
      const stored = await shelf.load(id, revisions);
      if (stored) rows.set(name, rowOf(stored.value));
      changed = true;
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      unreadable.push({ id, reason: error.message });
    }
  }
  if (changed || rows.size !== cached.size) {
    await bestEffort(
      keys.setItem(shelf.folder, JSON.stringify({ formatVersion: FORMAT_VERSION, rows: [...rows] })),
    );
  }
  return { rows: [...rows.values()], unreadable };
}

export const newestFirst = <Row>(rows: Row[], timeOf: (row: Row) => string): Row[] =>
  rows.sort((a, b) => Number(timeOf(a) < timeOf(b)) - Number(timeOf(a) > timeOf(b)));
