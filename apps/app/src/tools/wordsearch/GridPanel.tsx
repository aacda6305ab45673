import { keepsAccentsByDefault, LANGUAGE_NAMES, LANGUAGES } from '@puzzle-book/engine/core/language';
import { fitsPage } from '@puzzle-book/engine/page/paginate';
import { createStyle } from '@puzzle-book/engine/page/style';
import { DIRECTIONS, type Direction } from '@puzzle-book/engine/tools/wordsearch/puzzle';
import { BLANK, GRID_SIZES, type WordSearchPayload } from '@puzzle-book/engine/tools/wordsearch/settings';
import { withPrintableTitle } from '../../session/pages';
import { Chip, ChipRow, Choice, Toggle } from '../../ui/Choice';
import { Labeled } from '../../ui/layout';
import { faultOf, type PanelProps } from '../toolFront';

const DIRECTION_NAMES: Record<Direction, string> = {
  horizontal: 'Horizontal',
  vertical: 'Vertical',
  diagonal: 'Diagonal',
  backwards: 'Backwards',
};

export function GridPanel({ session, payload, problems }: PanelProps<WordSearchPayload>) {
  const { directions } = payload;
  const style = createStyle(payload, session.shop.fonts);
  const pageHolds = (gridSize: number) =>
    fitsPage(
      session.tool.layout({ ...withPrintableTitle(payload), ...BLANK, gridSize }, style),
      session.project().pageSetup,
      style,
    );
  const sizes = GRID_SIZES.filter(
    (size) => size === payload.gridSize || !payload.largePrint || pageHolds(size),
  );
  const toggle = (toggled: Direction) =>
    session.set({
      directions: DIRECTIONS.filter((each) => directions.includes(each) !== (each === toggled)),
    });

  return (
    <>
      <Choice
        label="Grid size"
        hint={
          sizes.length < GRID_SIZES.length ? 'Larger grids do not fit this page in large print.' : undefined
        }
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
      <Choice
        label="Language"
        options={LANGUAGES}
        nameOf={(language) => LANGUAGE_NAMES[language]}
        value={payload.language}
        onChange={(language) => session.set({ language, keepAccents: keepsAccentsByDefault(language) })}
      />
      <Toggle
        label="Keep accents"
        hint="Off, the grid follows the language’s custom, such as E for É"
        value={payload.keepAccents}
        onChange={(keepAccents) => session.set({ keepAccents })}
      />
    </>
  );
}
