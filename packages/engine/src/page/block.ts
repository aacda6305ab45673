// What a tool hands to pagination.
import type { Item, Size } from './model';

/** A measured piece of a page. It draws from its own top left. */
export interface Part extends Size {
  draw: () => Item[];
}

/**
 * Sets a puzzle or an answer into `area`, and what is left over into further areas of size `overflow`:
 * one part for each. A block that shares its page gets no overflow. `null` means that it does not fit.
 */
export type Block = (area: Size, overflow: Size | null) => Part[] | null;

/** One puzzle with its answer. */
export interface Sheet {
  title: string;
  /** What tells this puzzle from the others of its batch, such as its number. May be empty. */
  label: string;
  /** Printed with the label, such as a level. May be empty. */
  note: string;
  instructions: string;
  /** It is lines of text, so several on a page go one under another. */
  wide?: boolean;
  puzzle: Block;
  /** A picture has none. */
  answer: Block | null;
}

export const ANSWER_DENSITIES = [12, 9, 6, 4, 2, 1];

export interface Printout {
  sheets: Sheet[];
  puzzlesPerPage: number;
  /** At most this many. Answers drop to fewer by themselves when they would be too small. */
  answersPerPage: number;
  /** What to change in the tool when a page is too small, such as "choose a smaller grid size". */
  remedy: string;
}
