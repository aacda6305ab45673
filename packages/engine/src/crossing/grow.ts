// Adds words to a board while any fits. Every waiting word is tested against a place at once, as a bit set.
import type { Random } from '../core/random';
import { FIELD, HALF, highestBit, lowestBit, NOWHERE, put, type Board } from './board';

/** What a place is worth, in crossings: a little for each letter, and chance. */
const LETTER_WORTH = 0.07;
const NOISE = 1;

/** Returns the work that it took, in letters looked at. The box round the words stays within `size`. */
export type Grow = (size: number) => number;

export function createGrower(board: Board, random: Random): Grow {
  const { words, filled, covered, letters, usedLines, placed } = board;
  const { fraction } = random;
  // Sets of words: those with a letter at an offset, and those up to a length.
  const withLetter = new Int32Array(2 * board.letterCount * FIELD);
  const upToLength = new Int32Array(2 * FIELD);
  const worths = Float64Array.from(words, ({ length }) => length * LETTER_WORTH);
  words.forEach((spelling, word) => {
    const half = word < HALF ? 0 : 1;
    const bit = 1 << (word - half * HALF);
    spelling.forEach((letter, offset) => (withLetter[2 * (letter * FIELD + offset) + half] |= bit));
    for (let length = spelling.length; length < FIELD; length++) upToLength[2 * length + half] |= bit;
  });
  let work = 0;

  function addBestWord(size: number): boolean {
    const waitingLow = upToLength[2 * size] & ~placed[0];
    const waitingHigh = upToLength[2 * size + 1] & ~placed[1];
    if ((waitingLow | waitingHigh) === 0) return false;
    let bestWorth = 0;
    let bestWord = NOWHERE;
    let bestSlot = NOWHERE;
    let steps = 0;
    for (let axis = 0; axis < 2; axis++) {
      const along = usedLines[1 - axis];
      const first = Math.max(1, highestBit(along) - size + 1);
      const last = Math.min(FIELD - 2, lowestBit(along) + size - 1);
      const inBounds = ((1 << (last - first + 1)) - 1) << first;
      const lastLine = axis * FIELD + highestBit(usedLines[axis]);
      for (let line = axis * FIELD + lowestBit(usedLines[axis]); line <= lastLine; line++) {
        const taken = covered[line];
        const crossable = filled[line] & ~taken;
        const free = inBounds & ~(filled[line - 1] | filled[line + 1] | taken | (taken << 1) | (taken >> 1));
        const base = line << 5;
        steps++;
        // Each place is found once, from the first letter that it crosses.
        for (let anchors = crossable & ((free << 1) | (free >> 1)); anchors !== 0;) {
          const anchor = 31 - Math.clz32(anchors);
          anchors ^= 1 << anchor;
          let firstGap = anchor + 1;
          while ((free >> firstGap) & 1) firstGap++;
          let index = 2 * FIELD * letters[base + anchor];
          for (let start = anchor; ((crossable >> (start - 1)) & 1) === 0; start--, index += 2) {
            let low = withLetter[index] & waitingLow;
            let high = withLetter[index + 1] & waitingHigh;
            steps++;
            for (let crossings = 1, gap = firstGap; (low | high) !== 0; crossings++) {
              // A word may not end just before another's letter.
              const meets = (crossable >> gap) & 1;
              const room = 2 * (gap - start - meets);
              let fitLow = low & upToLength[room];
              let fitHigh = high & upToLength[room + 1];
              while ((fitLow | fitHigh) !== 0) {
                const word = fitLow !== 0 ? 31 - Math.clz32(fitLow) : HALF + 31 - Math.clz32(fitHigh);
                if (word < HALF) fitLow ^= 1 << word;
                else fitHigh ^= 1 << (word - HALF);
                const worth = crossings + worths[word] + NOISE * fraction();
                steps += 2;
                if (worth > bestWorth) {
                  bestWorth = worth;
                  bestWord = word;
                  bestSlot = base + start;
                }
              }
              if (meets === 0) break;
              const next = 2 * (FIELD * letters[base + gap] + gap - start);
              low &= withLetter[next];
              high &= withLetter[next + 1];
              do gap++;
              while ((free >> gap) & 1);
            }
            if (((free >> (start - 1)) & 1) === 0) break;
          }
        }
      }
    }
    work += steps;
    if (bestWord !== NOWHERE) put(board, bestWord, bestSlot);
    return bestWord !== NOWHERE;
  }

  return (size) => {
    work = 0;
    while (addBestWord(size));
    return work;
  };
}
