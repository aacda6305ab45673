// Ruin and rebuild: lift a few neighboring words, grow the rest again, and keep or undo it by annealing.
import type { Job } from '../core/job';
import type { Random } from '../core/random';
import { FIELD, keepLargestPiece, lift, NOWHERE, put, recenter, restore, type Board } from './board';
import { createGrower } from './grow';

/** In crossings. Long words are harder to fit, and without a worth of their own would always be left out. */
const WORD_WORTH = 1;
const LETTER_WORTH = 0.15;
/** More than twice the worth of any layout, so that the best layout is one with the most words. */
const RANK_OF_A_WORD = 2000;
const MOST_LIFTED = 3;
/** The loss, in crossings, that is kept about one time in three: at the start, and at the end. */
const HOT = 1.5;
const COLD = 0.8;
const WORK_A_ROUND = 60;
const WORK_A_YIELD = 20_000;

export interface Goal {
  size: number;
  /** The search ends after this much work. */
  work: number;
  /** It also ends as soon as this many words are in a layout that is not taken. */
  enough?: number;
}

/** Goes on from the words on the board, and leaves there the best layout that it met. */
export type Improve = (goal: Goal) => Job<void>;

/** A layout that `isTaken` is kept only when no other has as many words. */
export function createSearch(board: Board, random: Random, isTaken: () => boolean): Improve {
  const { words, slots, owners } = board;
  const { below, fraction } = random;
  const grow = createGrower(board, random);
  const kept = slots.slice();
  const worth = () => WORD_WORTH * board.placedCount + LETTER_WORTH * board.placedLetters + board.crossings;

  function startAfresh() {
    const word = below(words.length);
    // On any line, or a long word could never cross it near its own end.
    const line = below(2) * FIELD + 1 + below(FIELD - 2);
    put(board, word, line * FIELD + ((FIELD - words[word].length) >> 1));
  }

  function ruin() {
    let word = below(words.length);
    while (slots[word] === NOWHERE) word = below(words.length);
    const line = slots[word] >> 5;
    const position = (slots[word] & 31) + below(words[word].length);
    const row = line < FIELD ? line : position;
    const col = line < FIELD ? position : line - FIELD;
    lift(board, word);
    for (let more = below(MOST_LIFTED), reach = 2; more > 0 && reach < 6; reach += 0.25) {
      const nearRow = (row + 0.5 + reach * (2 * fraction() - 1)) & 31;
      const nearCol = (col + 0.5 + reach * (2 * fraction() - 1)) & 31;
      const across = owners[nearRow * FIELD + nearCol];
      const other = across !== NOWHERE ? across : owners[(FIELD + nearCol) * FIELD + nearRow];
      if (other === NOWHERE) continue;
      lift(board, other);
      more--;
    }
    keepLargestPiece(board);
  }

  function* improve({ size, work, enough = Infinity }: Goal): Job<void> {
    const best = slots.slice();
    let bestRank = -Infinity;
    let bestCount = 0;
    let keptWorth = -Infinity;
    for (let done = 0, nextYield = WORK_A_YIELD; done < work && bestCount < enough;) {
      if (keptWorth > -Infinity) ruin();
      if (board.placedCount === 0) startAfresh();
      done += grow(size) + WORK_A_ROUND + words.length;
      const now = worth();
      let rank = RANK_OF_A_WORD * board.placedCount + now;
      const taken = rank > bestRank && isTaken();
      if (taken) rank -= RANK_OF_A_WORD / 2;
      if (rank > bestRank) {
        best.set(slots);
        bestRank = rank;
        bestCount = taken ? 0 : board.placedCount;
      }
      // (1 + x / 8) ^ 8 stands in for e ^ x, which differs between JavaScript engines.
      let odds = Math.max(0, 1 + (now - keptWorth) / (8 * (HOT + ((COLD - HOT) * done) / work)));
      odds *= odds;
      odds *= odds;
      if (fraction() < odds * odds) {
        recenter(board);
        kept.set(slots);
        keptWorth = now;
      } else restore(board, kept);
      if (done > nextYield) {
        nextYield += WORK_A_YIELD;
        yield done / work;
      }
    }
    restore(board, best);
  }

  return improve;
}
