import { clamp } from '../../core/clamp';
import { blankRows } from '../../page/blanks';
import type { Block, Printout } from '../../page/block';
import { figureWithList, figureWithListIfRoom } from '../../page/figure';
import type { List, ListEntry } from '../../page/list';
import { withFooting } from '../../page/parts';
import { column, paragraph } from '../../page/prose';
import { SMALLEST_TYPE, type Style } from '../../page/style';
import { alphabetical } from '../../words/alphabet';
import { printedClue } from '../../words/clues';
import { tidyText } from '../../words/entries';
import { isLetter, spelledWords } from '../../words/sentences';
import { entriesInPuzzle } from '../wordsAndClues';
import { worksheets, type Worksheet } from '../worksheet';
import { instructionsOf } from './instructions';
import { gridFigure } from './layoutGrid';
import type { WordSearchPayload } from './settings';

const listOf = (kind: List['kind'], entries: ListEntry[]): List => ({
  kind,
  sections: [{ heading: '', entries }],
});
const numbered = (texts: string[]) => texts.map((text, at) => ({ text, number: String(at + 1) }));

/** The puzzle has a blank for each letter of the message, and the answer has the message. */
function withMessage(
  { puzzle, answer }: Record<'puzzle' | 'answer', Block>,
  payload: WordSearchPayload,
  style: Style,
) {
  const blanks = spelledWords(payload.message, payload).map((word) =>
    word.map((each) => (isLetter(each) ? {} : { sign: each })),
  );
  const type = { face: style.regular, size: Math.max(10, style.smallestType) };
  const toFind = (width: number) =>
    column(
      [
        ...paragraph(style.labels.message, type, width, 'center'),
        ...blankRows(blanks, type.size * 1.1, width, style, 0.5),
      ],
      width,
    );
  const found = (width: number) =>
    column(
      paragraph(
        tidyText(payload.message),
        { face: style.bold, size: clamp(SMALLEST_TYPE, width / 30, 14) },
        width,
        'center',
      ),
      width,
    );
  return { puzzle: withFooting(puzzle, toFind, 6), answer: withFooting(answer, found, 3) };
}

function layOut(payload: WordSearchPayload, style: Style): Worksheet {
  const { gridSize, upperCase, language, listClues } = payload;
  const hidden = entriesInPuzzle(payload, gridSize).map(({ word, clue }) => ({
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
  const puzzle = figureWithList(gridFigure(payload, 'puzzle', style), list, style);
  const answer: Block = (area, overflow) =>
    figureWithListIfRoom(gridFigure(payload, 'answer', style), answers, style)(area, overflow);
  return {
    ...(tidyText(payload.message) ? withMessage({ puzzle, answer }, payload, style) : { puzzle, answer }),
    sought: listClues ? hidden : [],
  };
}

export const layoutWordSearch = (payload: WordSearchPayload, style: Style): Printout => ({
  sheets: worksheets(payload, style, instructionsOf(payload), (version) => layOut(version, style)),
  puzzlesPerPage: 1,
  answersPerPage: 4,
  remedy: 'choose a smaller grid size',
});
