import { chunks } from '@puzzle-book/engine/core/chunks';
import type { DraftKey } from '@puzzle-book/engine/library/drafts';
import { library } from '../../library';
import type { Routes } from '../../routes';
import { Button } from '../../ui/Button';
import { useQuestion } from '../../ui/Dialog';
import { EvenRow, Fault } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useTask } from '../../ui/useTask';
import { backUp } from '../settings/backUp';
import { DraftCard } from './DraftCard';
import type { Shelves } from './useShelves';

interface Props {
  shelves: Shelves;
  columns: number;
  onOpen: (route: Routes['Editor']) => void;
  onChange: () => void;
}

/** Unsaved work to take up again, and projects that cannot be opened. */
export function Attention({ shelves, columns, onOpen, onChange }: Props) {
  const [dialog, ask] = useQuestion();
  const task = useTask();
  const removing = (verb: string, what: string, remove: () => Promise<void>) => ({
    label: verb,
    onPress: () =>
      task.start(async () => {
        const answer = await ask({
          title: `${verb} ${what}?`,
          message: 'This cannot be undone.',
          answers: ['Cancel', verb],
        });
        if (answer === verb) await remove().then(onChange);
      }),
  });
  const discarding = (key: DraftKey) =>
    removing('Discard', 'the unsaved work', () => library.discardDraft(key));

  return (
    <>
      {chunks(shelves.unsaved.drafts, columns).map((drafts) => (
        <EvenRow key={drafts[0].key.id} columns={columns}>
          {drafts.map(({ key, project }) => (
            <DraftCard
              key={key.id}
              project={project}
              onOpen={() => onOpen({ id: project.id, draft: key.id })}
              onDiscard={discarding(key).onPress}
            />
          ))}
        </EvenRow>
      ))}
      {shelves.unsaved.unreadable.map(({ key, reason }) => (
        <Notice
          key={key.id}
          kind="error"
          message={`Some unsaved work cannot be opened, and is kept as it is. ${reason}`}
        >
          <Button {...discarding(key)} />
        </Notice>
      ))}
      {shelves.unreadable.map(({ id, reason }) => (
        <Notice key={id} kind="error" message={`A project cannot be opened, and is kept as it is. ${reason}`}>
          <Button {...removing('Delete', 'this project', () => library.deleteProject(id))} />
        </Notice>
      ))}
      {shelves.needsBackup ? (
        <Notice message="Your work has gone over a week without a backup. Clearing this site’s data would erase it.">
          <Button label="Back up now" onPress={() => task.start((run) => backUp(run).then(onChange))} />
        </Notice>
      ) : null}
      <Fault>{task.fault}</Fault>
      {dialog}
    </>
  );
}
