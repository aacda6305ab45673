import { counted } from '@puzzle-book/engine/core/counted';
import { messageOf } from '@puzzle-book/engine/core/errors';
import type { Competitor } from '@puzzle-book/engine/research/note';
import { competitorsIn, rowsOfText, type Rows } from '@puzzle-book/engine/research/spreadsheet';
import { useDeferredValue, useMemo, useState } from 'react';
import { Button } from '../../ui/Button';
import { Dialog, DialogButtons } from '../../ui/Dialog';
import { Field } from '../../ui/Field';
import { Fault } from '../../ui/layout';
import { useTask } from '../../ui/useTask';

const FAULTS_SHOWN = 5;

function read(text: string): Rows {
  try {
    return competitorsIn(rowsOfText(text));
  } catch (error) {
    return { competitors: [], notes: [messageOf(error)] };
  }
}

/** A faulty row is named while it can still be mended in place. */
export function PasteRows({
  onAdd,
  onClose,
}: {
  onAdd: (competitors: Competitor[]) => Promise<void>;
  onClose: () => void;
}) {
  const [text, setText] = useState('');
  const settled = useDeferredValue(text);
  const { competitors, notes } = useMemo(() => read(settled), [settled]);
  const task = useTask();
  const label = `Add ${counted(competitors.length, 'competitor')}${notes.length > 0 && competitors.length > 0 ? `, skip ${notes.length}` : ''}`;
  const footer = (
    <DialogButtons>
      <Button label="Cancel" onPress={onClose} />
      <Button
        kind="main"
        label={label}
        disabled={competitors.length === 0 || settled !== text}
        onPress={() => task.start(() => onAdd(competitors).then(onClose))}
      />
    </DialogButtons>
  );
  return (
    <Dialog title="Paste rows" footer={footer} onClose={onClose} holdsText={text !== ''}>
      <Field
        label="Rows from a spreadsheet"
        hint="Title, price, reviews, rating and pages, in that order or under a header"
        autoFocus
        multiline
        numberOfLines={6}
        value={text}
        fault={notes.slice(0, FAULTS_SHOWN).join('\n')}
        onChangeText={setText}
        style={{ maxHeight: 180 }}
      />
      <Fault>{task.fault}</Fault>
    </Dialog>
  );
}
