import { library } from '../../library';
import type { Routes } from '../../routes';
import { Button } from '../../ui/Button';
import { useQuestion } from '../../ui/Dialog';
import { Fault } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useTask } from '../../ui/useTask';
import { when } from '../../ui/when';
import { backUp } from '../settings/backUp';
import type { Shelves } from './useShelves';

interface Props {
  shelves: Shelves;
  onOpen: (route: Routes['Editor']) => void;
  onChange: () => void;
}

/** Unsaved work to take up again, and projects that cannot be opened. */
export function Attention({ shelves, onOpen, onChange }: Props) {
  const [dialog, ask] = useQuestion();
  const task = useTask();
  const removal = (verb: string, what: string, remove: () => Promise<void>) => (
    <Button
      label={verb}
      onPress={() =>
        task.start(async () => {
          const answer = await ask({
            title: `${verb} ${what}?`,
            message: 'This cannot be undone.',
            answers: ['Cancel', verb],
          });
          if (answer === verb) await remove().then(onChange);
        })
      }
    />
  );

  return (
    <>
      {shelves.unsaved.drafts.map(({ key, project }) => (
        <Notice key={key.id} message={`Unsaved work: “${project.name}” · ${when(project.updatedAt)}`}>
          <Button label="Continue" onPress={() => onOpen({ id: project.id, draft: key.id })} />
          {removal('Discard', 'the unsaved work', () => library.discardDraft(key))}
        </Notice>
      ))}
      {shelves.unsaved.unreadable.map(({ key, reason }) => (
        <Notice
          key={key.id}
          kind="error"
          message={`Some unsaved work cannot be opened, and is kept as it is. ${reason}`}
        >
          {removal('Discard', 'the unsaved work', () => library.discardDraft(key))}
        </Notice>
      ))}
      {shelves.unreadable.map(({ id, reason }) => (
        <Notice key={id} kind="error" message={`A project cannot be opened, and is kept as it is. ${reason}`}>
          {removal('Delete', 'this project', () => library.deleteProject(id))}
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
