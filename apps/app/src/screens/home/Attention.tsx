import { mdiTrashCanOutline } from '@mdi/js';
import { chunks } from '@puzzle-book/engine/core/chunks';
import type { DraftKey } from '@puzzle-book/engine/library/drafts';
import { library } from '../../library';
import type { Routes } from '../../routes';
import { Button, IconButton } from '../../ui/Button';
import { Hint } from '../../ui/Card';
import { useQuestion } from '../../ui/Dialog';
import { Column, EvenRow, Fault, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { RADIUS, TOUCH, usePalette } from '../../ui/theme';
import { useTask } from '../../ui/useTask';
import { when } from '../../ui/when';
import { backUp } from '../settings/backUp';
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
  const { warningWash } = usePalette();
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
            <Row
              key={key.id}
              gap={4}
              style={{
                flexGrow: 1,
                backgroundColor: warningWash,
                borderRadius: RADIUS,
                paddingLeft: 14,
                paddingVertical: 8,
              }}
            >
              <Column grow gap={0}>
                <Text strong numberOfLines={1}>
                  {project.name}
                </Text>
                <Hint>Unsaved · {when(project.updatedAt)}</Hint>
              </Column>
              <Button
                label="Continue"
                onPress={() => onOpen({ id: project.id, draft: key.id })}
                style={{ minHeight: TOUCH, paddingHorizontal: 12 }}
              />
              <IconButton icon={mdiTrashCanOutline} {...discarding(key)} />
            </Row>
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
