import { mdiPlus } from '@mdi/js';
import { counted } from '@puzzle-book/engine/core/counted';
import { HOW_SCORED } from '@puzzle-book/engine/research/metrics';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { library } from '../../library';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/Button';
import { Card, Heading, Hint } from '../../ui/Card';
import { Dialog, DialogButtons } from '../../ui/Dialog';
import { Field } from '../../ui/Field';
import { Column, ReadingColumn } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Footer, Header, Screen, Scroller } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useLoaded } from '../../ui/useLoaded';
import { useTask } from '../../ui/useTask';
import { when } from '../../ui/when';
import { NONE } from './figures';
import { NicheTable } from './NicheTable';

function NewNote({ onAdded, onClose }: { onAdded: (id: string) => void; onClose: () => void }) {
  const [keyword, setKeyword] = useState('');
  const task = useTask();
  const add = () => task.start(async () => onAdded((await library.addNote(keyword)).id));
  return (
    <Dialog title="New note" onClose={onClose}>
      <Field
        label="Niche keyword"
        placeholder="Such as “word search for gardeners”"
        autoFocus
        value={keyword}
        fault={task.fault}
        onChangeText={setKeyword}
        onSubmitEditing={add}
      />
      <DialogButtons>
        <Button label="Cancel" onPress={onClose} />
        <Button kind="main" label="Add" onPress={add} />
      </DialogButtons>
    </Dialog>
  );
}

export function ResearchScreen({ navigation }: ScreenProps<'Research'>) {
  const focused = useIsFocused();
  const { value: listing, fault } = useLoaded(
    useCallback(async () => (focused ? library.listNotes() : undefined), [focused]),
  );
  const [adding, setAdding] = useState(false);
  const rows = listing?.rows ?? [];
  const open = (id: string) => {
    setAdding(false);
    navigation.navigate('Note', { id });
  };

  return (
    <Screen>
      <ReadingColumn>
        <Header title="Market Research" onBack={() => navigation.goBack()} />
        <Scroller>
          {fault ? <Notice kind="error" message={`Your notes could not be read. ${fault}`} /> : null}
          {listing?.unreadable.map(({ id, reason }) => (
            <Notice
              key={id}
              kind="error"
              message={`A note cannot be opened, and is kept as it is. ${reason}`}
            />
          ))}
          {listing && rows.length === 0 ? (
            <Column gap={4}>
              <Text size="title">No notes yet</Text>
              <Text tone="secondary">
                Add a note for a niche, and enter the price and reviews of the books that sell there.
                Everything is worked out from your own figures.
              </Text>
            </Column>
          ) : null}
          {rows.length > 1 ? (
            <Column>
              <Heading>Side by side</Heading>
              <NicheTable rows={rows} />
              <Hint>{HOW_SCORED}</Hint>
            </Column>
          ) : null}
          <Column>
            {rows.map(({ id, keyword, count, metrics, updatedAt }) => (
              <Card
                key={id}
                title={keyword}
                detail={`${counted(count, 'competitor')} · ${when(updatedAt)}`}
                aside={metrics ? `${metrics.opportunity} opportunity` : NONE}
                onPress={() => open(id)}
              />
            ))}
          </Column>
        </Scroller>
        <Footer>
          <Button kind="main" icon={mdiPlus} label="Add note" onPress={() => setAdding(true)} />
        </Footer>
      </ReadingColumn>
      {adding ? <NewNote onAdded={open} onClose={() => setAdding(false)} /> : null}
    </Screen>
  );
}
