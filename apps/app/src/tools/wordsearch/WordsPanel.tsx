import { mdiClose } from '@mdi/js';
import type { WordSearchPayload } from '@puzzle-book/engine/tools/wordsearch/settings';
import { tidyText } from '@puzzle-book/engine/words/entries';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Button, IconButton } from '../../ui/Button';
import { Chip, ChipRow } from '../../ui/Choice';
import { Input } from '../../ui/Field';
import { Column, Fault, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { WordBox } from '../shared/WordBox';
import { faultOf, type PanelProps } from '../toolFront';
import { addList, entriesOf, setEntries } from './words';

export function WordsPanel({ session, payload, problems, onImport }: PanelProps<WordSearchPayload>) {
  const lines = useStore(session.store, (state) => state.lastList?.lines);
  const entries = entriesOf(payload);
  // A word being mended stays in its field until the user leaves it, though it may be valid already.
  const [mending, setMending] = useState<{ at: number; text: string }>();
  const words = payload.words.map((word, at) => {
    const fault = faultOf(problems, `words[${at}]`);
    const line = lines?.get(word);
    return {
      word,
      at,
      fault: fault && line ? `Line ${line}: ${fault}` : fault,
      inField: Boolean(fault) || at === mending?.at,
    };
  });

  function mend(at: number, text: string) {
    setMending({ at, text });
    session.set(
      { words: payload.words.map((word, index) => (index === at ? tidyText(text) : word)) },
      `words[${at}]`,
    );
  }

  function remove(at: number) {
    setMending(undefined);
    setEntries(
      session,
      entries.filter((_, index) => index !== at),
    );
  }

  const count = `${words.length} ${words.length === 1 ? 'word' : 'words'}`;

  return (
    <Column>
      <WordBox session={session} addList={addList} />
      {words
        .filter(({ inField }) => inField)
        .map(({ word, at, fault }) => (
          <Column key={at} gap={4}>
            <Row gap={4}>
              <Input
                label={`Fix word ${at + 1}`}
                value={at === mending?.at && tidyText(mending.text) === word ? mending.text : word}
                fault={fault}
                onChangeText={(text) => mend(at, text)}
                onBlur={() => setMending(undefined)}
                style={{ flex: 1 }}
              />
              <IconButton icon={mdiClose} label={`Remove ${word}`} onPress={() => remove(at)} />
            </Row>
            <Fault>{fault}</Fault>
          </Column>
        ))}
      {words.length > 0 ? (
        <ChipRow>
          {words
            .filter(({ inField }) => !inField)
            .map(({ word, at }) => (
              <Chip
                key={word}
                label={`Remove ${word}`}
                text={word}
                icon={mdiClose}
                onPress={() => remove(at)}
              />
            ))}
        </ChipRow>
      ) : null}
      <Text size="small" tone="secondary">
        {words.length === 0
          ? 'From 3 to 40 words, one a line or with commas between.'
          : [count, faultOf(problems, 'words')].filter(Boolean).join(' · ')}
      </Text>
      <Row wrap gap={16} style={{ marginLeft: -4, rowGap: 0 }}>
        {words.length === 0 ? (
          <Button kind="link" label="Try an example" onPress={() => session.set(session.tool.example)} />
        ) : null}
        <Button kind="link" label="Import a file" onPress={onImport} />
        {words.length > 0 ? (
          <Button kind="link" label="Clear all" onPress={() => setEntries(session, [])} />
        ) : null}
      </Row>
    </Column>
  );
}
