import { ANSWER_DENSITIES } from '@puzzle-book/engine/page/block';
import { PER_PAGE, type SudokuPayload } from '@puzzle-book/engine/tools/sudoku/settings';
import { Choice } from '../../ui/Choice';
import { LanguageChoice } from '../shared/LanguageFields';
import { NameLine } from '../shared/NameLine';
import type { PanelProps } from '../toolFront';

const RISING_DENSITIES = [...ANSWER_DENSITIES].reverse();

export function LayoutPanel({ session, payload }: PanelProps<SudokuPayload>) {
  return (
    <>
      <Choice
        label="Puzzles per page"
        options={PER_PAGE}
        nameOf={String}
        value={payload.perPage}
        onChange={(perPage) => session.set({ perPage })}
      />
      <Choice
        label="Answers per page"
        hint="At most. A few answers, or a small page, get more room."
        options={RISING_DENSITIES}
        nameOf={String}
        value={payload.answersPerPage}
        onChange={(answersPerPage) => session.set({ answersPerPage })}
      />
      <LanguageChoice value={payload.language} onChange={(language) => session.set({ language })} />
      <NameLine session={session} payload={payload} />
    </>
  );
}
