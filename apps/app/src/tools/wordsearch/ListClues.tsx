import { entriesOf } from '@puzzle-book/engine/tools/wordsAndClues';
import type { WordSearchPayload } from '@puzzle-book/engine/tools/wordsearch/settings';
import { Toggle } from '../../ui/Choice';
import type { PanelProps } from '../toolFront';

export function ListClues({ session, payload }: PanelProps<WordSearchPayload>) {
  const lacking = payload.listClues ? entriesOf(payload).filter(({ clue }) => !clue).length : 0;
  return (
    <Toggle
      label="Clues in place of words"
      hint={
        lacking > 0 ? `${lacking} still to write, under Words` : 'Each word is worked out before it is found'
      }
      value={payload.listClues}
      onChange={(listClues) => session.set({ listClues })}
    />
  );
}
