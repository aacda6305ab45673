// Places the words. With room to spare they are spread out. Otherwise they are packed, and while any is
// missing it is forced in, what it displaces is placed again, and the result is kept or undone by annealing.
import type { Job } from '../../core/job';
import type { Random } from '../../core/random';
import {
  covers,
  EMPTY,
  findSlots,
  lift,
  NOWHERE,
  place,
  restore,
  sharedLetters,
  UNUSABLE,
  type Board,
} from './board';
import type { FindStrays } from './strays';

/** About two seconds on Hermes. */
const WORK_LIMIT = 20_000_000;
const WORK_PER_YIELD = 100_000;
/** A long word can get shut out for good, so the search starts afresh now and then. */
const WORK_PER_START = 4_000_000;
/** Letters to cells, up to which words are spread out. */
const ROOMY = 0.7;
const SLOTS_TRIED = { spread: 48, packed: 160 };
const CLASH_COST = 0.5;
const MISSING_COST = 1;
const MISSING_LETTER_COST = 1.5;
const TEMPERATURE = 1;

/** The best of a sample of the slots found, or `NOWHERE` if none can be used. */
function bestSlot(
  board: Board,
  count: number,
  sample: number,
  random: Random,
  score: (slot: number) => number,
): number {
  let best = NOWHERE;
  let bestScore = UNUSABLE / 2;
  for (let at = 0; at < count && at < sample; at++) {
    const slot = board.found[count > sample ? random.below(count) : at];
    const value = score(slot) + random.fraction();
    if (value > bestScore) {
      best = slot;
      bestScore = value;
    }
  }
  return best;
}

/** The used cells next to a slot, and in the quarter of the grid that it lies in, for each of its letters. */
function crowding(
  { size, strides, users, words }: Board,
  word: number,
  slot: number,
  quarters: Int32Array,
): number {
  const length = words[word].length;
  let crowd = 0;
  for (let at = 0, cell = slot >> 3; at < length; at++, cell += strides[slot & 7]) {
    const col = cell % size;
    const beside = (col > 0 ? users[cell - 1] : 0) + (col < size - 1 ? users[cell + 1] : 0);
    const near =
      beside +
      (cell >= size ? users[cell - size] : 0) +
      (cell + size < users.length ? users[cell + size] : 0);
    crowd += near + quarters[quarterOf(cell, size)] / 4;
  }
  return crowd / length;
}

function quarterOf(cell: number, size: number): number {
  return (cell % size < size / 2 ? 0 : 1) + (((cell / size) | 0) < size / 2 ? 0 : 2);
}

function spread(board: Board, word: number, random: Random): void {
  const quarters = new Int32Array(4);
  for (let cell = 0; cell < board.users.length; cell++)
    if (board.users[cell]) quarters[quarterOf(cell, board.size)]++;
  const slot = bestSlot(board, findSlots(board, word, 0), SLOTS_TRIED.spread, random, (each) => {
    const shared = sharedLetters(board, word, each, 0);
    return (
      Math.min(shared, 1) * 1.5 - board.directionUses[each & 7] * 2 - crowding(board, word, each, quarters)
    );
  });
  if (slot !== NOWHERE) place(board, word, slot);
}

function pack(board: Board, word: number, random: Random): void {
  const score = (slot: number) => sharedLetters(board, word, slot, 0) - board.directionUses[slot & 7] / 16;
  const slot = bestSlot(board, findSlots(board, word, 0), SLOTS_TRIED.packed, random, score);
  if (slot !== NOWHERE) place(board, word, slot);
}

/** Lays the word where it clashes least, and lifts the words that it clashes with. */
function force(board: Board, word: number, random: Random): void {
  const count = findSlots(board, word, 1) || findSlots(board, word, 2);
  const slot = bestSlot(
    board,
    count,
    SLOTS_TRIED.packed,
    random,
    (each) => sharedLetters(board, word, each, CLASH_COST) / 2,
  );
  if (slot === NOWHERE) return;
  const codes = board.words[word];
  for (let at = 0, cell = slot >> 3; at < codes.length; at++, cell += board.strides[slot & 7]) {
    for (let other = 0; board.letters[cell] !== EMPTY && board.letters[cell] !== codes[at]; other++) {
      if (covers(board, other, cell)) lift(board, other);
      board.work += 3;
    }
  }
  place(board, word, slot);
}

/** Lifts one of the words that pass through these cells. Returns whether there was one. */
export function liftOneOf(board: Board, cells: number[], random: Random): boolean {
  const through = board.words.flatMap((_, word) =>
    cells.some((cell) => covers(board, word, cell)) ? [word] : [],
  );
  board.work += 10 * board.words.length;
  if (through.length > 0) lift(board, through[random.below(through.length)]);
  return through.length > 0;
}

/** `room` is the number of cells that the words may have. */
export function* arrange(board: Board, room: number, findStrays: FindStrays, random: Random): Job<void> {
  const { words, slots, size } = board;
  const longestFirst = words
    .map((_, word) => word)
    .sort((a, b) => words[b].length - words[a].length || a - b);
  const missing = () => longestFirst.filter((word) => slots[word] === NOWHERE);
  const energy = (absent: number[]) =>
    absent.reduce(
      (sum, word) => sum + MISSING_COST + words[word].length * MISSING_LETTER_COST,
      board.usedCells,
    );

  function liftStrays() {
    for (let strays = findStrays(board.letters); strays.length > 0; strays = findStrays(board.letters)) {
      for (const cells of strays)
        if (cells.every((cell) => board.letters[cell] !== EMPTY)) liftOneOf(board, cells, random);
    }
  }

  const roomy = words.reduce((sum, word) => sum + word.length, 0) <= ROOMY * room;
  const lay = roomy ? spread : pack;
  const before = slots.slice();
  let best = { slots: slots.slice(), absent: words.length };
  let absent = longestFirst;

  /** The missing words. A state becomes the best only once it is free of strays. */
  function takeStock(): number[] {
    const stillMissing = missing();
    if (stillMissing.length >= best.absent) return stillMissing;
    liftStrays();
    const clean = missing();
    if (clean.length < best.absent) best = { slots: slots.slice(), absent: clean.length };
    return clean;
  }

  function startAfresh() {
    for (const word of longestFirst) lift(board, word);
    for (const word of longestFirst) lay(board, word, random);
    absent = takeStock();
  }

  function improve() {
    const energyBefore = energy(absent);
    const forced = absent[random.below(absent.length)];
    before.set(slots);
    for (let extra = random.below(3); extra > 0; extra--) lift(board, random.below(words.length));
    force(board, forced, random);
    for (const word of missing()) {
      // Of the words that were missing already, a few are enough to try.
      const worthTrying = before[word] !== NOWHERE || random.below(absent.length) < 3;
      if (worthTrying) lay(board, word, random);
    }
    const after = takeStock();
    // A polynomial in place of exp, whose last bits differ between JavaScript engines.
    const rise = Math.max(0, energy(after) - energyBefore) / TEMPERATURE / 4 + 1;
    if (random.fraction() * rise * rise * rise * rise < 1) absent = after;
    else restore(board, before);
    board.work += words.length * words.length + (roomy ? size * size : 0);
  }

  for (let starts = 0; best.absent > 0 && board.work < WORK_LIMIT;) {
    if (board.work >= starts * WORK_PER_START) {
      startAfresh();
      starts++;
    }
    for (const pause = board.work + WORK_PER_YIELD; best.absent > 0 && board.work < pause;) improve();
    yield Math.min(1, board.work / WORK_LIMIT);
  }
  restore(board, best.slots);
}
