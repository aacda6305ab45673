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

interface RejectedProps {
  word: string;
  fault: string;
  onChange: (word: string) => void;
}

/** It joins the list only when the user has finished typing, not at the first letter that makes it valid. */
function RejectedWord({ word, fault, onChange }: RejectedProps) {
  const [text, setText] = useState(word);
  return (
    <Column gap={4}>
      <Row gap={4}>
        <Input
          label={`Fix ${word}`}
          value={text}
          fault={fault}
          onChangeText={setText}
          onBlur={() => text !== word && onChange(tidyText(text))}
          style={{ flex: 1 }}
        />
        <IconButton icon={mdiClose} label={`Remove ${word}`} onPress={() => onChange('')} />
      </Row>
      <Fault>{fault}</Fault>
    </Column>
  );
}

export function WordsPanel({ session, payload, problems, onImport }: PanelProps<WordSearchPayload>) {
  const lines = useStore(session.store, (state) => state.lastList?.lines);
  const entries = entriesOf(payload);
  const words = payload.words.map((word, at) => ({ word, at, fault: faultOf(problems, `words[${at}]`) }));
  const replace = (index: number, word: string) =>
    setEntries(
      session,
      entries.flatMap((entry, at) => (at !== index ? [entry] : word ? [{ ...entry, word }] : [])),
    );
  const count = `${words.length} ${words.length === 1 ? 'word' : 'words'}`;

  return (
    <Column>
      <WordBox session={session} addList={addList} />
      {words.map(({ word, at, fault }) =>
        fault ? (
          <RejectedWord
            key={`${at} ${word}`}
            word={word}
            fault={lines?.has(word) ? `Line ${lines.get(word)}: ${fault}` : fault}
            onChange={(mended) => replace(at, mended)}
          />
        ) : null,
      )}
      {words.length > 0 ? (
        <ChipRow>
          {words.map(({ word, at, fault }) =>
            fault ? null : (
              <Chip
                key={word}
                label={`Remove ${word}`}
                text={word}
                icon={mdiClose}
                onPress={() => replace(at, '')}
              />
            ),
          )}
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
