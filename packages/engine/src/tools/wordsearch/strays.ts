// Finds listed and blocked words that can be read where they were not put.
import { covers, EMPTY, type Board } from './board';
import { DIRECTIONS, stepsOf } from './puzzle';

interface Trie {
  isWord: boolean;
  next: Map<number, Trie>;
}

const ALL_STEPS = stepsOf(DIRECTIONS);
const tries = new WeakMap<readonly string[], Trie>();

function trieOf(words: readonly string[]): Trie {
  const known = tries.get(words);
  if (known) return known;
  const root: Trie = { isWord: false, next: new Map() };
  for (const word of words) {
    let node = root;
    for (let at = 0; at < word.length; at++) {
      const child = node.next.get(word.charCodeAt(at)) ?? { isWord: false, next: new Map() };
      node.next.set(word.charCodeAt(at), child);
      node = child;
    }
    node.isWord = true;
  }
  tries.set(words, root);
  return root;
}

/** Returns each stray's cells: in the whole grid, or only those that pass through one cell. */
export type FindStrays = (letters: Uint16Array, through?: number) => number[][];

export function strayFinder(board: Board, lists: (readonly string[])[]): FindStrays {
  const { size } = board;
  const roots = lists.map(trieOf);

  function withinOneWord(first: number, last: number): boolean {
    board.work += 5 * board.words.length;
    return board.words.some((_, word) => covers(board, word, first) && covers(board, word, last));
  }

  function readFrom(
    letters: Uint16Array,
    first: Trie,
    row: number,
    col: number,
    dr: number,
    dc: number,
    strays: number[][],
  ) {
    const start = row * size + col;
    let node: Trie | undefined = first;
    for (let length = 2; node; length++) {
      row += dr;
      col += dc;
      if (row < 0 || col < 0 || row >= size || col >= size) return;
      node = node.next.get(letters[row * size + col]);
      if (node?.isWord && !withinOneWord(start, row * size + col)) {
        strays.push(Array.from({ length }, (_, at) => start + at * (dr * size + dc)));
      }
    }
  }

  return (letters, through) => {
    const strays: number[][] = [];
    for (const root of roots) {
      if (through === undefined) {
        for (let cell = 0; cell < letters.length; cell++) {
          const first = letters[cell] === EMPTY ? undefined : root.next.get(letters[cell]);
          if (!first) continue;
          for (let way = 0; way < ALL_STEPS.length; way++) {
            readFrom(
              letters,
              first,
              (cell / size) | 0,
              cell % size,
              ALL_STEPS[way][0],
              ALL_STEPS[way][1],
              strays,
            );
          }
          board.work += 60;
        }
        continue;
      }
      for (const [dr, dc] of ALL_STEPS) {
        let [row, col] = [(through / size) | 0, through % size];
        for (; row >= 0 && col >= 0 && row < size && col < size; row -= dr, col -= dc) {
          const first = root.next.get(letters[row * size + col]);
          if (first) readFrom(letters, first, row, col, dr, dc, strays);
        }
      }
      board.work += 40 * size;
    }
    return through === undefined ? strays : strays.filter((cells) => cells.includes(through));
  };
}
