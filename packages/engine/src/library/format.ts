// Stored records: JSON that carries the version of its format.
import { strFromU8, strToU8 } from 'fflate';
import { string, type Schema } from 'yup';
import { UserError } from '../core/errors';
import { shapeFault } from '../tools/validation';
import { MIGRATIONS } from './migrations';

/** Raise this with any change that an older release could not read, and add to `migrations.ts`. */
export const FORMAT_VERSION = 2;

export class TooNew extends UserError {
  constructor() {
    super('It was saved by a newer version of Puzzle Book Creator. Update the app to open it.');
  }
}

class Damaged extends UserError {
  constructor(cause: string) {
    super(`It is damaged, or is not a project file (${cause}).`);
  }
}

/** Ids become file names, so they hold nothing that a path could mistake. */
export const idField = string()
  .matches(/^[\w-]{1,64}$/)
  .required();

export const timeField = string().datetime().required();

export const encodeRecord = (record: object): Uint8Array =>
  strToU8(JSON.stringify({ formatVersion: FORMAT_VERSION, ...record }));

export function checked<Value>(schema: Schema, value: unknown): Value {
  const fault = shapeFault(schema, value);
  if (fault) throw new Damaged(fault);
  return value as Value;
}

/** The record in today's format, still to be checked against its schema. */
export function decodeRecord(bytes: Uint8Array): object {
  let parsed: unknown;
  try {
    parsed = JSON.parse(strFromU8(bytes));
  } catch {
    throw new Damaged('not valid JSON');
  }
  const { formatVersion, ...record } = Object(parsed) as { formatVersion?: unknown };
  if (typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION) throw new TooNew();
  if (!Number.isInteger(formatVersion) || Number(formatVersion) < 1) throw new Damaged('no formatVersion');
  return MIGRATIONS.slice(Number(formatVersion) - 1).reduce((older, migrate) => migrate(older), record);
}
