import type { Language } from '../../core/language';
import type { Printout } from '../../page/block';
import { figureWithList, figureWithListIfRoom } from '../../page/figure';
import type { List } from '../../page/list';
import type { Style } from '../../page/style';
import { printedClue } from '../../words/clues';
import { tidyText, type Entry } from '../../words/entries';
import { gridSpelling } from '../../words/spelling';
import { wordFaults } from '../wordList';
import { worksheets, type Worksheet } from '../worksheet';
import { emptyGrid, gridFigure } from '../../crossing/layoutGrid';
import { DIRS, type Placement } from '../../crossing/puzzle';
import { largestSize, type CrosswordPayload } from './settings';

const INSTRUCTIONS: Record<Language, string> = {
  en: 'Solve the clues and write the answers in the grid, one letter in each square.',
  es: 'Resuelve las pistas y escribe las respuestas, una letra en cada casilla.',
  fr: 'Lis les définitions et écris les réponses dans la grille, une lettre par case.',
  de: 'Lies die Hinweise und trage die Lösungen ein, einen Buchstaben pro Kästchen.',
};

export const instructionsOf = ({ language }: CrosswordPayload): string => INSTRUCTIONS[language];

function layOutPuzzle(payload: CrosswordPayload, layout: Placement[], style: Style): Worksheet {
  const bySpelling = new Map(payload.entries.map((entry) => [gridSpelling(entry.word, payload), entry]));
  const placed = layout.flatMap(({ word, dir, number }) => {
    const entry = bySpelling.get(word);
    return entry ? [{ ...entry, dir, number }] : [];
  });
  const listOf = (kind: List['kind'], textOf: (entry: Entry) => string): List => ({
    kind,
    sections: DIRS.map((dir) => ({
      heading: style.labels[dir],
      entries: placed
        .filter((entry) => entry.dir === dir)
        .sort((one, other) => one.number - other.number)
        .map((entry) => ({ number: String(entry.number), text: textOf(entry) })),
    })),
  });
  const clues = listOf('sentences', (entry) => printedClue(entry, payload));
  const answers = listOf('words', ({ word }) => tidyText(word));
  return {
    puzzle: figureWithList(
      gridFigure(layout, { given: payload.starterLetters ? layout : [], numbered: true }, style),
      clues,
      style,
    ),
    answer: (area, overflow) =>
      figureWithListIfRoom(
        gridFigure(layout, { given: 'all', numbered: true }, style),
        answers,
        style,
      )(area, overflow),
    sought: placed,
  };
}

/** Before there is a grid, the clues have no numbers and no direction. */
function layOutForm(payload: CrosswordPayload, style: Style): Worksheet {
  const words = payload.entries.map(({ word }) => word);
  const faults = wordFaults(words, payload, largestSize(payload));
  const sought = payload.entries.filter((_, at) => !faults[at]);
  const entries = sought.map((entry) => ({ number: '·', text: printedClue(entry, payload) }));
  const list: List = { kind: 'sentences', sections: [{ heading: '', entries }] };
  const puzzle = figureWithList(emptyGrid(payload.autoSize ? null : payload.gridSize, style), list, style);
  return { puzzle, answer: puzzle, sought };
}

export const layoutCrossword = (payload: CrosswordPayload, style: Style): Printout => ({
  sheets: worksheets(payload, style, instructionsOf(payload), (version) =>
    version.layout ? layOutPuzzle(version, version.layout, style) : layOutForm(version, style),
  ),
  puzzlesPerPage: 1,
  answersPerPage: 4,
  remedy: payload.autoSize ? 'use fewer words' : 'choose a smaller grid size',
});
