import type { Printout } from '../../page/block';
import { figureAlone } from '../../page/figure';
import type { Style } from '../../page/style';
import { tidyText } from '../../words/entries';
import { BATCH_LABELS } from '../levels';
import { gridFigure } from './layoutGrid';
import { geometryOf, hasLevels } from './puzzle';
import { levelsOf, type SudokuPayload } from './settings';

export function layoutSudoku(payload: SudokuPayload, style: Style): Printout {
  const { kind, puzzles, perPage, answersPerPage } = payload;
  const labels = BATCH_LABELS[payload.language];
  const geometry = geometryOf(kind);
  const emptyPage = () =>
    levelsOf(payload)
      .slice(0, perPage)
      .map((difficulty) => ({ difficulty, givens: [], solution: [] }));
  return {
    sheets: (puzzles.length > 0 ? puzzles : emptyPage()).map(({ difficulty, givens, solution }, at) => ({
      title: tidyText(payload.title),
      label: `${labels.number} ${at + 1}`,
      note: hasLevels(kind) ? labels[difficulty] : '',
      instructions: '',
      puzzle: figureAlone(gridFigure(geometry, givens, null, style)),
      answer: figureAlone(gridFigure(geometry, givens, solution, style)),
    })),
    puzzlesPerPage: perPage,
    answersPerPage,
    remedy: perPage > 1 ? 'put fewer puzzles on a page' : 'choose a smaller grid',
  };
}
