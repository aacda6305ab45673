// Which letters must be written in for a fill-in to have one solution.
import type { Job } from '../../core/job';
import { shuffle, type Random } from '../../core/random';
import { FIELD } from '../../crossing/board';
import type { Placement } from '../../crossing/puzzle';

export interface Starter {
  row: number;
  col: number;
}

/** A search that takes longer has proved nothing, and its puzzle would be a slog for a person too. */
const MOST_STEPS = 20_000;

/** Where some other filling of the grid differs from the true one. `null` if there is none. */
function findRival(
  layout: readonly Placement[],
  slots: number[][],
  truth: Map<number, string>,
  given: readonly number[],
): number[] | null {
  const letters = Array<string>(FIELD * FIELD).fill('');
  for (const cell of given) letters[cell] = truth.get(cell) ?? '';
  const isUsed = layout.map(() => false);
  const isFilled = layout.map(() => false);
  const sameLength = layout.map(({ word }) =>
    [...layout.keys()].filter((other) => layout[other].word.length === word.length),
  );
  const fits = (word: number, cells: number[]) =>
    !isUsed[word] && cells.every((cell, at) => !letters[cell] || letters[cell] === layout[word].word[at]);
  let steps = 0;

  function search(): number[] | null {
    let [slot, words]: [number, number[] | null] = [-1, null];
    for (let each = 0; each < slots.length && (!words || words.length > 1); each++) {
      const fitting = isFilled[each] ? null : sameLength[each].filter((word) => fits(word, slots[each]));
      if (fitting && (!words || fitting.length < words.length)) [slot, words] = [each, fitting];
      steps++;
    }
    if (!words) {
      const differing = [...truth.keys()].filter((cell) => letters[cell] !== truth.get(cell));
      return differing.length > 0 ? differing : null;
    }
    if (steps > MOST_STEPS) return [...truth.keys()].filter((cell) => !given.includes(cell));
    const before = slots[slot].map((cell) => letters[cell]);
    for (const word of words) {
      isUsed[word] = isFilled[slot] = true;
      slots[slot].forEach((cell, at) => (letters[cell] = layout[word].word[at]));
      const found = search();
      if (found) return found;
      isUsed[word] = isFilled[slot] = false;
      slots[slot].forEach((cell, at) => (letters[cell] = before[at]));
    }
    return null;
  }

  return search();
}

/** Gives a letter against each rival filling, then takes back each that the others make needless. */
export function* startersFor(layout: readonly Placement[], random: Random): Job<Starter[]> {
  const slots = layout.map(({ word, row, col, dir }) =>
    Array.from(word, (_, at) => row * FIELD + col + at * (dir === 'down' ? FIELD : 1)),
  );
  const truth = new Map(
    slots.flatMap((cells, slot) => cells.map((cell, at) => [cell, layout[slot].word[at]] as const)),
  );
  let given: number[] = [];
  for (
    let rival = findRival(layout, slots, truth, given);
    rival;
    rival = findRival(layout, slots, truth, given)
  ) {
    given.push(rival[random.below(rival.length)]);
    yield 0;
  }
  for (const cell of shuffle([...given], random)) {
    const others = given.filter((each) => each !== cell);
    if (!findRival(layout, slots, truth, others)) given = others;
    yield 0.5;
  }
  return given
    .sort((one, other) => one - other)
    .map((cell) => ({ row: Math.floor(cell / FIELD), col: cell % FIELD }));
}
