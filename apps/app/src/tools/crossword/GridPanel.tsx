import { GRID_SIZES, type CrosswordPayload } from '@puzzle-book/engine/tools/crossword/settings';
import { Choice, Toggle } from '../../ui/Choice';
import { LanguageFields } from '../shared/LanguageFields';
import { offeredSizes } from '../shared/offeredSizes';
import type { PanelProps } from '../toolFront';

const settingsFor = (gridSize: number | null) =>
  gridSize ? { autoSize: false, gridSize } : { autoSize: true };

export function GridPanel({ session, payload }: PanelProps<CrosswordPayload>) {
  const chosen = payload.autoSize ? null : payload.gridSize;
  const { sizes, hint } = offeredSizes(session, GRID_SIZES, settingsFor, chosen);
  return (
    <>
      <Choice
        label="Grid size"
        hint={hint ?? 'Auto is the smallest grid that holds every word.'}
        options={[null, ...sizes]}
        nameOf={(size) => (size ? `${size}×${size}` : 'Auto')}
        value={chosen}
        onChange={(size) => session.set(settingsFor(size))}
      />
      <LanguageFields session={session} payload={payload} />
      <Toggle
        label="Longer search"
        hint="Takes ten times as long, and may fit a word or two more"
        value={payload.longSearch}
        onChange={(longSearch) => session.set({ longSearch })}
      />
    </>
  );
}
