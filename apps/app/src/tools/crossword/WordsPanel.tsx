import type { CrosswordPayload } from '@puzzle-book/engine/tools/crossword/settings';
import { Column } from '../../ui/layout';
import { EntryRows } from '../shared/EntryRows';
import { ListFooter } from '../shared/ListFooter';
import { WordBox } from '../shared/WordBox';
import type { PanelProps } from '../toolFront';

export function WordsPanel(props: PanelProps<CrosswordPayload>) {
  const isEmpty = props.payload.entries.length === 0;
  const footer = <ListFooter {...props} field="entries" help="From 2 to 60 words, each with a clue." />;
  return (
    <Column gap={4}>
      <WordBox session={props.session} label="Paste lines of WORD – clue" />
      {/* Under the empty row, a small phone would hide the quick ways to start. */}
      {isEmpty ? footer : null}
      <EntryRows {...props} pathOf={(at, field) => `entries[${at}].${field}`} />
      {isEmpty ? null : footer}
    </Column>
  );
}
