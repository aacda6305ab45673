import type { Block, Printout } from '../../page/block';
import { figureAlone, figureWithList } from '../../page/figure';
import type { List } from '../../page/list';
import type { Style } from '../../page/style';
import { alphabetical } from '../../words/alphabet';
import { tidyText } from '../../words/entries';
import { gridSpelling } from '../../words/spelling';
import { wordFaults } from '../wordList';
import { gridFigure } from './layoutGrid';
import type { WordSearchPayload } from './settings';

/** Only words that are in the grid are listed: nobody should hunt for one that is not there. */
function wordList(payload: WordSearchPayload): List {
  const { words, gridSize, unplaced, upperCase, language } = payload;
  const faults = wordFaults(words, payload, gridSize);
  const listed = words.filter((word, at) => !faults[at] && !unplaced.includes(gridSpelling(word, payload)));
  const entries = alphabetical(listed, language).map((word) => ({
    text: tidyText(!upperCase && word === word.toUpperCase() ? word.toLowerCase() : word),
  }));
  return { kind: 'words', sections: [{ heading: '', entries }] };
}

export function layoutWordSearch(payload: WordSearchPayload, style: Style): Printout {
  const list = wordList(payload);
  const answer: Block = (area, overflow) => {
    const figure = gridFigure(payload, 'answer', style);
    // A page of its own has room for the list, but an answer is not worth a second page.
    return (overflow && figureWithList(figure, list, style)(area, null)) ?? figureAlone(figure)(area, null);
  };
  const puzzle = figureWithList(gridFigure(payload, 'puzzle', style), list, style);
  return {
    sheets: [{ title: tidyText(payload.title), label: '', note: '', instructions: '', puzzle, answer }],
    puzzlesPerPage: 1,
    answersPerPage: 4,
    remedy: 'choose a smaller grid size',
  };
}
