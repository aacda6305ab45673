import { DIRECTIONS, type Direction } from '@puzzle-book/engine/tools/wordsearch/puzzle';
import { GRID_SIZES, type WordSearchPayload } from '@puzzle-book/engine/tools/wordsearch/settings';
import { Chip, ChipRow, Choice } from '../../ui/Choice';
import { Labeled } from '../../ui/layout';
import { LanguageFields } from '../shared/LanguageFields';
import { offeredSizes } from '../shared/offeredSizes';
import { faultOf, type PanelProps } from '../toolFront';

const DIRECTION_NAMES: Record<Direction, string> = {
  horizontal: 'Horizontal',
  vertical: 'Vertical',
  diagonal: 'Diagonal',
  backwards: 'Backwards',
};

export function GridPanel({ session, payload, problems }: PanelProps<WordSearchPayload>) {
  const { directions } = payload;
  const { sizes, hint } = offeredSizes(session, GRID_SIZES, (gridSize) => ({ gridSize }), payload.gridSize);
  const toggle = (toggled: Direction) =>
    session.set({
      directions: DIRECTIONS.filter((each) => directions.includes(each) !== (each === toggled)),
    });

  return (
    <>
      <Choice
        label="Grid size"
        hint={hint}
        options={sizes}
        nameOf={(size) => `${size}×${size}`}
        value={payload.gridSize}
        onChange={(gridSize) => session.set({ gridSize })}
      />
      <Labeled label="Directions" fault={faultOf(problems, 'directions')}>
        <ChipRow role="group" aria-label="Directions">
          {DIRECTIONS.map((direction) => (
            <Chip
              key={direction}
              role="checkbox"
              label={DIRECTION_NAMES[direction]}
              chosen={directions.includes(direction)}
              onPress={() => toggle(direction)}
            />
          ))}
        </ChipRow>
      </Labeled>
      <Choice
        label="Letter case"
        options={[true, false]}
        nameOf={(upperCase) => (upperCase ? 'UPPER CASE' : 'lower case')}
        value={payload.upperCase}
        onChange={(upperCase) => session.set({ upperCase })}
      />
      <LanguageFields session={session} payload={payload} />
    </>
  );
}
