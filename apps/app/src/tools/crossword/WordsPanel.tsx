import type { CrosswordPayload } from '@puzzle-book/engine/tools/crossword/settings';
import { Column } from '../../ui/layout';
import { EntryRows } from '../shared/EntryRows';
import { ListFooter } from '../shared/ListFooter';
import { WordBox } from '../shared/WordBox';
import type { PanelProps } from '../toolFront';

export function WordsPanel(props: PanelProps<CrosswordPayload>) {
  return (
    <Column gap={4}>
      <WordBox session={props.session} label="Paste lines of WORD – clue" />
      <EntryRows {...props} pathOf={(at, field) => `entries[${at}].${field}`} />
      <ListFooter {...props} field="entries" help="From 2 to 60 words, each with a clue." />
    </Column>
  );
}
