import { mdiTrashCanOutline } from '@mdi/js';
import { PRICE } from '@puzzle-book/engine/book/money';
import { shortened } from '@puzzle-book/engine/library/project';
import { keywordField, LONGEST_NOTES } from '@puzzle-book/engine/research/note';
import { capitalized } from '@puzzle-book/engine/tools/options';
import { shapeFault } from '@puzzle-book/engine/tools/validation';
import { useState } from 'react';
import { library } from '../../library';
import type { ScreenProps } from '../../routes';
import { Button, IconButton } from '../../ui/Button';
import { useQuestion } from '../../ui/Dialog';
import { Field } from '../../ui/Field';
import { Fault, ReadingColumn } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Header, Screen, Scroller } from '../../ui/Screen';
import { useTask } from '../../ui/useTask';
import { Competitors } from './Competitors';
import { Findings, Headline } from './Findings';
import { useNote } from './useNote';

export function NoteScreen({ navigation, route }: ScreenProps<'Note'>) {
  const { id } = route.params;
  const { note, fault, retry, set, changeCompetitors } = useNote(id);
  // A keyword that is being retyped is stored only while it is valid.
  const [typed, setTyped] = useState<string>();
  const [dialog, ask] = useQuestion();
  const task = useTask();

  async function remove() {
    const answer = await ask({
      title: `Delete “${note?.keyword}”?`,
      message: 'The note and its competitors are removed. This cannot be undone.',
      answers: ['Cancel', 'Delete'],
    });
    if (answer === 'Delete') await library.deleteNote(id).then(() => navigation.goBack());
  }

  return (
    <Screen>
      <ReadingColumn>
        <Header title={note?.keyword ?? 'Note'} onBack={() => navigation.goBack()}>
          {note ? (
            <IconButton icon={mdiTrashCanOutline} label="Delete note" onPress={() => task.start(remove)} />
          ) : null}
        </Header>
        <Scroller>
          {fault ? (
            <Notice kind="error" message={fault}>
              {note ? <Button label="Retry" onPress={retry} /> : null}
            </Notice>
          ) : null}
          <Fault>{task.fault}</Fault>
          {note ? (
            <>
              <Headline note={note} />
              <Competitors note={note} change={changeCompetitors} />
              <Findings
                note={note}
                onChange={set}
                onStartBook={(price) =>
                  navigation.navigate('NewBook', {
                    title: capitalized(shortened(note.keyword)),
                    market: note.market,
                    ...(price && { price: Math.min(PRICE.most, price) }),
                  })
                }
              />
              <Field
                label="Niche keyword"
                value={typed ?? note.keyword}
                fault={shapeFault(keywordField, typed ?? note.keyword)}
                onChangeText={(keyword) => {
                  setTyped(keyword);
                  if (!shapeFault(keywordField, keyword)) set({ keyword: keyword.trim() });
                }}
              />
              <Field
                label="Notes"
                multiline
                numberOfLines={5}
                maxLength={LONGEST_NOTES}
                value={note.notes}
                onChangeText={(notes) => set({ notes })}
              />
            </>
          ) : null}
        </Scroller>
      </ReadingColumn>
      {dialog}
    </Screen>
  );
}
