import type { Schema } from 'yup';
import type { Job, Soon } from '../core/job';
import type { Printout } from '../page/block';
import type { FramedPhoto } from '../page/framing';
import type { Page, Size } from '../page/model';
import type { Style, StyleSettings } from '../page/style';
import type { Option } from './options';

/** What every payload holds. A tool adds its own settings, and the fields of its finished puzzle. */
export interface BasePayload extends StyleSettings {
  title: string;
  seed: number;
}

/** Something that the user should know of a finished puzzle, with changes that may put it right. */
export interface Warning<Payload> {
  message: string;
  /** `label` is for a button, and `flag` says the same to the command's user. */
  remedies: { label: string; flag: string; change: Partial<Payload> }[];
}

export interface Report<Payload> {
  summary: string;
  warnings: Warning<Payload>[];
}

/** How a tool sees a stored photo: framed, at a size, four bytes a pixel. */
export interface Lens {
  pixelsOf: (photo: FramedPhoto, size: Size) => Soon<Uint8Array>;
}

/**
 * What a project can be: one of the tools, or a book. Undo, drafts and saving are written once, against this.
 * The members are methods so that a registry can hold kinds of different payloads.
 */
export interface Kind<Payload extends BasePayload = BasePayload> {
  /** Stored in projects. */
  id: string;
  name: string;
  defaults: Payload;
  /** The puzzle's fields as they are before it is generated. */
  blank: Partial<Payload>;
  /** The only validation: the shape of a payload, and the tests made with `rule`. */
  schema: Schema;
  /** The settings that the puzzle is made from, the seed aside. A change to them clears the puzzle. */
  recipe(payload: Payload): unknown;
  /** The stored photos that a payload names. With `printed`, only those that its pages show. */
  photos?(payload: Payload, printed?: boolean): string[];
}

/** What a book needs of a tool. It keeps each puzzle as a payload of its own. */
export interface InBooks<Payload> {
  /** Of a section, in the payload's language. */
  heading(payload: Payload): string;
  /** May be empty. */
  howToPlay(payload: Payload): string;
  /** For a tool that needs no input: the settings of one puzzle out of `count`. */
  nth?(payload: Payload, at: number, count: number): Partial<Payload>;
  /** For a tool whose payload can hold several puzzles: one for each. */
  singles?(payload: Payload): Payload[];
}

/** One kind of puzzle or picture. Pagination, solutions, export and books are written once, against this. */
export interface Tool<Payload extends BasePayload = BasePayload> extends Kind<Payload> {
  /** Its command, and its name in a recipe. */
  keyword: string;
  /** Settings for "Try an example". */
  example: Partial<Payload>;
  /** Its own settings, beside those that every tool has. */
  options: Option<Payload>[];
  inBooks: InBooks<Payload>;
  isGenerated(payload: Payload): boolean;
  /** For a tool that makes a puzzle of each of the user's sentences. */
  withLines?(lines: readonly string[]): Partial<Payload>;
  /** For a tool that makes many puzzles. Its `generate` adds the next one, whose seed is its own. */
  batch?(payload: Payload): { made: number; wanted: number };
  generate(payload: Payload, lens?: Lens): Job<Payload>;
  /**
   * The puzzle's faults, found without the generator's code. Standards that may rise in a later release,
   * such as the blocked words, apply only to a `new` puzzle, so that a stored one always prints.
   */
  verify(payload: Payload, age: 'new' | 'stored'): string[];
  report(payload: Payload): Report<Payload>;
  /** What only the laid-out pages can tell. */
  printWarnings?(pages: Page[]): string[];
  /** Also lays out a payload that is not generated yet, as an empty form of the page. */
  layout(payload: Payload, style: Style): Printout;
}
