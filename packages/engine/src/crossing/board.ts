// The words of a crossword under construction, on a field larger than any grid so that they can slide.
//
// Rows are lines 0 to 31 and columns lines 32 to 63, each with a bit a cell, so one code path serves both
// directions. A slot is `line * 32 + the position where the word starts`. A set of words is two 30-bit
// halves, `low` and `high`.

export const NOWHERE = -1;
export const FIELD = 32;
export const HALF = 30;

export const lowestBit = (bits: number): number => 31 - Math.clz32(bits & -bits);
export const highestBit = (bits: number): number => 31 - Math.clz32(bits);

export interface Board {
  /** Each word's letters, numbered from 0. */
  words: Uint16Array[];
  letterCount: number;
  slots: Int16Array;
  /** By line: the cells that hold a letter, and those of them that a word along the line covers. */
  filled: Int32Array;
  covered: Int32Array;
  /** By slot: the letter there, and the word along the line that covers it. */
  letters: Uint16Array;
  owners: Int8Array;
  /** The rows that hold a letter, then the columns. */
  usedLines: Int32Array;
  /** The set of placed words. */
  placed: Int32Array;
  /** For each word, the set of words that cross it. */
  links: Int32Array;
  placedCount: number;
  placedLetters: number;
  crossings: number;
}

export function createBoard(spellings: readonly string[]): Board {
  const alphabet = [...new Set(spellings.join(''))];
  return {
    words: spellings.map((word) => Uint16Array.from(word, (letter) => alphabet.indexOf(letter))),
    letterCount: alphabet.length,
    slots: new Int16Array(spellings.length).fill(NOWHERE),
    filled: new Int32Array(2 * FIELD),
    covered: new Int32Array(2 * FIELD),
    letters: new Uint16Array(2 * FIELD * FIELD),
    owners: new Int8Array(2 * FIELD * FIELD).fill(NOWHERE),
    usedLines: new Int32Array(2),
    placed: new Int32Array(2),
    links: new Int32Array(2 * spellings.length),
    placedCount: 0,
    placedLetters: 0,
    crossings: 0,
  };
}

/** Puts a word in its slot (`change` 1), or takes it out (-1). Each bit that it touches simply flips. */
function toggle(board: Board, word: number, slot: number, change: 1 | -1): void {
  const { filled, letters, owners, usedLines, links } = board;
  const spelling = board.words[word];
  const length = spelling.length;
  const line = slot >> 5;
  const axis = line >> 5;
  const start = slot & 31;
  const lineBit = 1 << (line & 31);
  const half = word < HALF ? 0 : 1;
  const wordBit = 1 << (word - half * HALF);
  const owner = change > 0 ? word : NOWHERE;
  let own = 0;
  let crossLine = (axis === 0 ? FIELD : 0) + start;
  for (let at = 0; at < length; at++, crossLine++) {
    const crossSlot = (crossLine << 5) | (line & 31);
    const other = owners[crossSlot];
    owners[slot + at] = owner;
    if (other === NOWHERE) {
      letters[slot + at] = letters[crossSlot] = spelling[at];
      own |= 1 << (start + at);
      const left = (filled[crossLine] ^= lineBit);
      if (left === (change > 0 ? lineBit : 0)) usedLines[1 - axis] ^= 1 << (start + at);
    } else {
      board.crossings += change;
      links[2 * other + half] ^= wordBit;
      if (other < HALF) links[2 * word] ^= 1 << other;
      else links[2 * word + 1] ^= 1 << (other - HALF);
    }
  }
  if ((filled[line] ^= own) === 0) usedLines[axis] &= ~lineBit;
  else usedLines[axis] |= lineBit;
  board.covered[line] ^= ((1 << length) - 1) << start;
  board.placed[half] ^= wordBit;
  board.slots[word] = change > 0 ? slot : NOWHERE;
  board.placedCount += change;
  board.placedLetters += change * length;
}

export const put = (board: Board, word: number, slot: number): void => toggle(board, word, slot, 1);

/** Lifts a word. Words that it alone kept apart go too, since their letters would spell a stray run. */
export function lift(board: Board, word: number): void {
  const slot = board.slots[word];
  const line = slot >> 5;
  toggle(board, word, slot, -1);
  for (;;) {
    const bare = board.filled[line] & ~board.covered[line];
    const touching = bare & (bare >> 1);
    if (touching === 0) return;
    const crossLine = (line < FIELD ? FIELD : 0) + lowestBit(touching) + (word & 1);
    lift(board, board.owners[(crossLine << 5) | (line & 31)]);
  }
}

/** Lifts a set of words that no word outside it crosses. */
function liftAll(board: Board, low: number, high: number): void {
  for (let half = 0, bits = low; half < 2; half++, bits = high) {
    for (; bits !== 0; bits &= bits - 1) {
      const word = lowestBit(bits) + half * HALF;
      toggle(board, word, board.slots[word], -1);
    }
  }
}

/** Lifts every word outside the largest connected piece. */
export function keepLargestPiece(board: Board): void {
  const { links, placed } = board;
  let restLow = placed[0];
  let restHigh = placed[1];
  let restCount = board.placedCount;
  let bestLow = 0;
  let bestHigh = 0;
  let bestCount = 0;
  while (restCount > bestCount) {
    let openLow = restLow & -restLow;
    let openHigh = openLow === 0 ? restHigh & -restHigh : 0;
    let low = 0;
    let high = 0;
    let count = 0;
    for (; (openLow | openHigh) !== 0; count++) {
      const word = openLow !== 0 ? 31 - Math.clz32(openLow) : HALF + 31 - Math.clz32(openHigh);
      if (word < HALF) low |= 1 << word;
      else high |= 1 << (word - HALF);
      openLow = (openLow | links[2 * word]) & ~low;
      openHigh = (openHigh | links[2 * word + 1]) & ~high;
    }
    if (count > bestCount) {
      bestLow = low;
      bestHigh = high;
      bestCount = count;
    }
    restLow &= ~low;
    restHigh &= ~high;
    restCount -= count;
  }
  liftAll(board, placed[0] & ~bestLow, placed[1] & ~bestHigh);
}

/** Moves only the words whose slots differ. */
export function restore(board: Board, slots: Int16Array): void {
  const now = board.slots;
  const count = slots.length;
  for (let word = 0; word < count; word++) {
    const slot = now[word];
    if (slot !== slots[word] && slot !== NOWHERE) toggle(board, word, slot, -1);
  }
  for (let word = 0; word < count; word++) {
    if (now[word] !== slots[word]) toggle(board, word, slots[word], 1);
  }
}

/** The longer side of the box round the words. */
export const sideOf = ({ usedLines: [rows, cols] }: Board): number =>
  1 + Math.max(highestBit(rows) - lowestBit(rows), highestBit(cols) - lowestBit(cols));

const DRIFT_ALLOWED = 3;

/** Slides the words back to the middle of the field once they have drifted. */
export function recenter(board: Board): void {
  const rows = board.usedLines[0];
  const cols = board.usedLines[1];
  const down = (FIELD - lowestBit(rows) - highestBit(rows)) >> 1;
  const right = (FIELD - lowestBit(cols) - highestBit(cols)) >> 1;
  if (down * down + right * right <= DRIFT_ALLOWED * DRIFT_ALLOWED) return;
  const shifts = [down * FIELD + right, right * FIELD + down];
  restore(
    board,
    board.slots.map((slot) => (slot === NOWHERE ? slot : slot + shifts[slot >> 10])),
  );
}

/** Lifts the words along an edge of the box until the rest lie within `size`. */
export function squeeze(board: Board, size: number): void {
  for (let axis = 0; axis < 2; axis++) {
    for (let used; (used = board.usedLines[axis]) !== 0 && highestBit(used) - lowestBit(used) >= size;) {
      const line = axis * FIELD + highestBit(used);
      const position = lowestBit(board.filled[line]);
      const along = board.owners[line * FIELD + position];
      lift(
        board,
        along !== NOWHERE ? along : board.owners[((1 - axis) * FIELD + position) * FIELD + (line & 31)],
      );
    }
  }
  keepLargestPiece(board);
}
