import { TECHNIQUES } from '@puzzle-book/engine/tools/sudoku/grade';
import { BATCH_LABELS, COUNT, DIFFICULTIES } from '@puzzle-book/engine/tools/levels';
import { hasLevels, KIND_IDS, KINDS, standardOf } from '@puzzle-book/engine/tools/sudoku/puzzle';
import { levelsOf, type SudokuPayload } from '@puzzle-book/engine/tools/sudoku/settings';
import { Choice } from '../../ui/Choice';
import { Column, Labeled, Row } from '../../ui/layout';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import type { PanelProps } from '../toolFront';

const NAMES = { ...BATCH_LABELS.en, mixed: 'Mixed' };

/** By the hardest technique that a level allows. */
const NEEDS: Record<string, string> = {
  boxSingle: 'Scanning the boxes is enough',
  nakedSingle: 'Solved without pencil marks',
  hiddenTriple: 'Needs pencil marks: locked candidates, pairs or triples',
  chain: 'Needs pencil marks and advanced patterns, but never a guess',
};

function describeLevel(payload: SudokuPayload): string {
  if (payload.difficulty === 'mixed' && hasLevels(payload.kind)) return 'Rises from Easy to Expert.';
  const { clues, techniques } = standardOf(payload.kind, levelsOf(payload)[0]);
  return `${clues.join(' to ')} clues. ${NEEDS[techniques[1]]}.`;
}

export function PuzzlesPanel({ session, payload }: PanelProps<SudokuPayload>) {
  const { kind, puzzles } = payload;
  return (
    <>
      <Choice
        label="Grid"
        hint={hasLevels(kind) ? undefined : `One level, for small children. ${describeLevel(payload)}`}
        options={KIND_IDS}
        nameOf={(id) => KINDS[id].name}
        value={kind}
        onChange={(chosen) => session.set({ kind: chosen })}
      />
      {hasLevels(kind) ? (
        <Choice
          label="Difficulty"
          hint={describeLevel(payload)}
          options={DIFFICULTIES}
          nameOf={(id) => NAMES[id]}
          value={payload.difficulty}
          onChange={(difficulty) => session.set({ difficulty })}
        />
      ) : null}
      <Stepper
        label="Number of puzzles"
        steps={['Fewer puzzles', 'More puzzles']}
        {...COUNT}
        value={payload.count}
        onChange={(count) => session.set({ count }, 'count')}
      />
      {puzzles.length > 0 ? (
        <Labeled label="The hardest technique in each">
          <Column role="list" gap={4}>
            {puzzles.map(({ givens, difficulty, technique }, at) => (
              <Row key={at} role="listitem" style={{ justifyContent: 'space-between' }}>
                <Text size="small" tone="secondary">
                  {`No. ${at + 1} · ${NAMES[difficulty]} · ${givens.flat().filter(Boolean).length} clues`}
                </Text>
                <Text size="small">{TECHNIQUES[technique].name}</Text>
              </Row>
            ))}
          </Column>
        </Labeled>
      ) : null}
    </>
  );
}
