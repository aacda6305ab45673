// The words in a grid, kept as one bit mask a row, so that a shift and an AND test every column at once.
import type { Step } from './puzzle';

export const NOWHERE = -1;
export const EMPTY = 0;

/** A slot is a start cell and a direction: `cell << 3 | direction`. */
export interface Board {
  size: number;
  steps: readonly Step[];
  /** For each direction, the distance between a word's cells. */
  strides: Int32Array;
  /** For each direction, a bit that it shares with its reverse only. */
  axes: Uint8Array;
  /** Character codes. */
  words: Uint16Array[];
  /** For each letter of each word, where its masks start in `rowsWith`. */
  maskStarts: Int32Array[];
  slots: Int32Array;
  letters: Uint16Array;
  /** How many words pass through each cell. */
  users: Uint8Array;
  /** The axes along which a word runs from this cell to a later one. Two words never share such a link. */
  links: Uint8Array;
  rowsUsed: Int32Array;
  rowsWith: Int32Array;
  directionUses: Int32Array;
  /** In a shaped grid, how many letters each slot has room for. */
  reach: Uint8Array | null;
  usedCells: number;
  /** Where `findSlots` puts its results. */
  found: Int32Array;
  /** Steps taken. This, not the clock, bounds the search, so that a seed gives one puzzle everywhere. */
  work: number;
}

function reachIn(cells: readonly boolean[], size: number, steps: readonly Step[]): Uint8Array {
  const reach = new Uint8Array(cells.length << 3);
  cells.forEach((_, cell) =>
    steps.forEach(([dr, dc], direction) => {
      let [row, col] = [Math.floor(cell / size), cell % size];
      for (; col >= 0 && col < size && cells[row * size + col]; row += dr, col += dc)
        reach[(cell << 3) | direction]++;
    }),
  );
  return reach;
}

export function createBoard(
  words: readonly string[],
  size: number,
  steps: readonly Step[],
  cells?: readonly boolean[],
): Board {
  const alphabet = [...new Set(words.join(''))];
  const strides = Int32Array.from(steps, ([dr, dc]) => dr * size + dc);
  return {
    size,
    steps,
    strides,
    axes: Uint8Array.from(strides, (stride) => 1 << [1, size - 1, size, size + 1].indexOf(Math.abs(stride))),
    words: words.map((word) => Uint16Array.from([...word], (letter) => letter.charCodeAt(0))),
    maskStarts: words.map((word) => Int32Array.from([...word], (letter) => alphabet.indexOf(letter) * size)),
    slots: new Int32Array(words.length).fill(NOWHERE),
    letters: new Uint16Array(size * size),
    users: new Uint8Array(size * size),
    links: new Uint8Array(size * size),
    rowsUsed: new Int32Array(size),
    rowsWith: new Int32Array(alphabet.length * size),
    directionUses: new Int32Array(steps.length),
    reach: cells ? reachIn(cells, size, steps) : null,
    usedCells: 0,
    found: new Int32Array(size * size * steps.length),
    work: 0,
  };
}

/** `change` is 1 to lay the word in the slot, and -1 to lift it. */
function mark(board: Board, word: number, slot: number, change: number): void {
  const { size, letters, users, links, rowsUsed, rowsWith } = board;
  const codes = board.words[word];
  const maskStarts = board.maskStarts[word];
  const stride = board.strides[slot & 7];
  const axis = board.axes[slot & 7];
  const length = codes.length;
  for (let at = 0, cell = slot >> 3; at < length; at++, cell += stride) {
    if (at > 0) links[stride > 0 ? cell - stride : cell] ^= axis;
    const before = users[cell];
    users[cell] = before + change;
    if (before !== 0 && before + change !== 0) continue;
    const row = (cell / size) | 0;
    const bit = 1 << (cell - row * size);
    rowsUsed[row] ^= bit;
    rowsWith[maskStarts[at] + row] ^= bit;
    letters[cell] = change > 0 ? codes[at] : EMPTY;
    board.usedCells += change;
  }
  board.directionUses[slot & 7] += change;
  board.work += 2 * length;
}

export function place(board: Board, word: number, slot: number): void {
  mark(board, word, slot, 1);
  board.slots[word] = slot;
}

export function lift(board: Board, word: number): void {
  if (board.slots[word] !== NOWHERE) mark(board, word, board.slots[word], -1);
  board.slots[word] = NOWHERE;
}

export function restore(board: Board, slots: Int32Array): void {
  const current = board.slots;
  const count = slots.length;
  for (let word = 0; word < count; word++) if (current[word] !== slots[word]) lift(board, word);
  for (let word = 0; word < count; word++) if (current[word] !== slots[word]) place(board, word, slots[word]);
  board.work += count;
}

export function covers(board: Board, word: number, cell: number): boolean {
  const slot = board.slots[word];
  if (slot === NOWHERE) return false;
  const at = (cell - (slot >> 3)) / board.strides[slot & 7];
  return at >= 0 && at < board.words[word].length && at % 1 === 0;
}

/** Lists in `board.found` the slots where the word meets at most `clashes` (0 to 2) wrong letters. */
export function findSlots(board: Board, word: number, clashes: number): number {
  const { size, steps, rowsUsed, rowsWith, found, reach } = board;
  const maskStarts = board.maskStarts[word];
  const length = maskStarts.length;
  const fitting = (1 << (size - length + 1)) - 1;
  let count = 0;
  let work = 0;
  for (let direction = 0; direction < steps.length; direction++) {
    const dr = steps[direction][0];
    const dc = steps[direction][1];
    const columns = dc === 0 ? (1 << size) - 1 : dc > 0 ? fitting : fitting << (length - 1);
    const lastRow = dr > 0 ? size - length : size - 1;
    for (let start = dr < 0 ? length - 1 : 0; start <= lastRow; start++) {
      // The start columns that can still take two more clashes, one more, and none.
      let spareTwo = clashes > 1 ? columns : 0;
      let spareOne = clashes > 0 ? columns : 0;
      let open = columns;
      let at = 0;
      for (let row = start; at < length && open !== 0; at++, row += dr) {
        const wrong = rowsUsed[row] ^ rowsWith[maskStarts[at] + row];
        const clear = ~(dc === 0 ? wrong : dc > 0 ? wrong >> at : wrong << at);
        open = (open & clear) | spareOne;
        spareOne = (spareOne & clear) | spareTwo;
        spareTwo &= clear;
      }
      work += at + 1;
      for (let cell = start * size; open !== 0; open >>>= 1, cell++, work++) {
        if (open & 1 && (reach === null || reach[(cell << 3) | direction] >= length))
          found[count++] = (cell << 3) | direction;
      }
    }
  }
  board.work += work;
  return count;
}

export const UNUSABLE = -1000;

/** The letters that the word would share in a slot, less `clashCost` for each wrong one. */
export function sharedLetters(board: Board, word: number, slot: number, clashCost: number): number {
  const { letters, links } = board;
  const codes = board.words[word];
  const length = codes.length;
  const stride = board.strides[slot & 7];
  const axis = board.axes[slot & 7];
  let shared = 0;
  let clashes = 0;
  let followsShared = false;
  board.work += length + 4;
  for (let at = 0, cell = slot >> 3; at < length; at++, cell += stride) {
    const letter = letters[cell];
    const same = letter === codes[at];
    if (same && followsShared && links[stride > 0 ? cell - stride : cell] & axis) return UNUSABLE;
    if (same) shared++;
    else if (letter !== EMPTY) clashes++;
    followsShared = same;
  }
  return shared === length ? UNUSABLE : shared - clashes * clashCost;
}
