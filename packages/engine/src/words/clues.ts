import { tidyText, type Entry } from './entries';
import { gridSpelling, type Spelling } from './spelling';

const PLAIN: Spelling = { language: 'en', keepAccents: false };
const NOT_LETTERS = /[^\p{L}\p{M}]+/u;
/** RAIN shows in "rainy" and PLANET in "exoplanet", but ANT does not in "antique", nor RAIN in "train". */
const SHORTEST_SEEN = { atTheStart: 4, anywhere: 5 };

/** The cells of each part of a word: "(6)", "(3,5)" or "(1-3)". */
export function enumeration(word: string, spelling: Spelling): string {
  const pieces = tidyText(word).split(/ ?([-\u2010\u2011]) ?|( )/);
  const marks = pieces
    .filter(Boolean)
    .map((piece, at) => (at % 2 === 0 ? gridSpelling(piece, spelling).length : piece === ' ' ? ',' : '-'));
  return `(${marks.join('')})`;
}

/** The clue as it is printed. The no-break space keeps the count from standing alone on a line. */
export const printedClue = ({ word, clue }: Entry, spelling: Spelling): string =>
  [tidyText(clue), enumeration(word, spelling)].filter(Boolean).join('\u00a0');

export function givesAway({ word, clue }: Entry): boolean {
  const answer = gridSpelling(word, PLAIN);
  const parts = clue.split(NOT_LETTERS).map((part) => gridSpelling(part, PLAIN));
  if (answer === '') return false;
  return parts.some((part, first) => {
    if (answer.length >= SHORTEST_SEEN.anywhere && part.includes(answer)) return true;
    let run = part;
    for (let next = first + 1; run.length < answer.length && next < parts.length; next++) run += parts[next];
    if (run === answer || run === `${answer}S` || run === `${answer}ES`) return true;
    return answer.length >= SHORTEST_SEEN.atTheStart && part.startsWith(answer);
  });
}
