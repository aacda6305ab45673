import type { Printout } from '../../page/block';
import { figureWithList, figureWithListIfRoom } from '../../page/figure';
import type { List, ListEntry } from '../../page/list';
import type { Style } from '../../page/style';
import { alphabetical } from '../../words/alphabet';
import { printedClue } from '../../words/clues';
import { tidyText } from '../../words/entries';
import { gridSpelling } from '../../words/spelling';
import { wordFaults } from '../wordList';
import { worksheets, type Worksheet } from '../worksheet';
import { instructionsOf } from './instructions';
import { gridFigure } from './layoutGrid';
import { entriesOf, type WordSearchPayload } from './settings';

const listOf = (kind: List['kind'], entries: ListEntry[]): List => ({
  kind,
  sections: [{ heading: '', entries }],
});
const numbered = (texts: string[]) => texts.map((text, at) => ({ text, number: String(at + 1) }));

function layOut(payload: WordSearchPayload, style: Style): Worksheet {
  const { gridSize, unplaced, upperCase, language, listClues } = payload;
  const faults = wordFaults(payload.words, payload, gridSize);
  // Only words that are in the grid are listed: nobody should hunt for one that is not there.
  const hidden = entriesOf(payload)
    .filter(({ word }, at) => !faults[at] && !unplaced.includes(gridSpelling(word, payload)))
    .map(({ word, clue }) => ({
      word: tidyText(!upperCase && word === word.toUpperCase() ? word.toLowerCase() : word),
      clue,
    }));
  const words = hidden.map(({ word }) => word);
  const answers = listOf(
    'words',
    listClues ? numbered(words) : alphabetical(words, language).map((text) => ({ text })),
  );
  const list = listClues
    ? listOf('sentences', numbered(hidden.map((entry) => printedClue(entry, payload))))
    : answers;
  return {
    puzzle: figureWithList(gridFigure(payload, 'puzzle', style), list, style),
    answer: (area, overflow) =>
      figureWithListIfRoom(gridFigure(payload, 'answer', style), answers, style)(area, overflow),
    sought: listClues ? hidden : [],
  };
}

export const layoutWordSearch = (payload: WordSearchPayload, style: Style): Printout => ({
  sheets: worksheets(payload, style, instructionsOf(payload), (version) => layOut(version, style)),
  puzzlesPerPage: 1,
  answersPerPage: 4,
  remedy: 'choose a smaller grid size',
});
