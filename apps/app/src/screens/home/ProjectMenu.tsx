import { mdiContentCopy, mdiPencilOutline, mdiTrashCanOutline, mdiTrayArrowDown } from '@mdi/js';
import type { ProjectRow } from '@puzzle-book/engine/library/projects';
import { useState } from 'react';
import { library } from '../../library';
import { Button } from '../../ui/Button';
import { Dialog, DialogButtons } from '../../ui/Dialog';
import { Field } from '../../ui/Field';
import { Column, Fault } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTask } from '../../ui/useTask';
import { backUp } from '../settings/backUp';

/** One dialog for all three steps, since iOS cannot open a second while the first is closing. */
export function ProjectMenu({ row, onClose }: { row: ProjectRow; onClose: () => void }) {
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const [name, setName] = useState(row.name);
  const [outcome, setOutcome] = useState('');
  const task = useTask();
  const perform = (work: () => Promise<unknown>) => () => task.start(() => work().then(onClose));
  const rename = perform(() => library.renameProject(row.id, name));
  const confirm = (label: string, onPress: () => void) => (
    <DialogButtons>
      <Button label="Cancel" onPress={onClose} />
      <Button kind="main" label={label} onPress={onPress} />
    </DialogButtons>
  );

  return (
    <Dialog
      title={{ menu: row.name, rename: 'Rename project', delete: `Delete “${row.name}”?` }[step]}
      onClose={onClose}
    >
      {step === 'menu' ? (
        <Column>
          <Button icon={mdiPencilOutline} label="Rename" onPress={() => setStep('rename')} />
          <Button
            icon={mdiContentCopy}
            label="Duplicate"
            onPress={perform(() => library.duplicateProject(row.id))}
          />
          <Button
            icon={mdiTrayArrowDown}
            label="Back up"
            onPress={() => task.start(async (run) => setOutcome(await backUp(run, row)))}
          />
          <Button icon={mdiTrashCanOutline} label="Delete" onPress={() => setStep('delete')} />
          {outcome ? (
            <Text role="status" size="small" selectable>
              {outcome}
            </Text>
          ) : null}
          <Fault>{task.fault}</Fault>
        </Column>
      ) : step === 'rename' ? (
        <>
          <Field
            label="Name"
            autoFocus
            selectTextOnFocus
            value={name}
            fault={task.fault}
            onChangeText={setName}
            onSubmitEditing={rename}
          />
          {confirm('Rename', rename)}
        </>
      ) : (
        <>
          <Text tone="secondary">
            The project and its exports are removed from the app. This cannot be undone.
          </Text>
          <Fault>{task.fault}</Fault>
          {confirm(
            'Delete',
            perform(() => library.deleteProject(row.id)),
          )}
        </>
      )}
    </Dialog>
  );
}
