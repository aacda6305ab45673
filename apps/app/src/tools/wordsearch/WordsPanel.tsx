import { mdiClose } from '@mdi/js';
import { entriesOf, type WordSearchPayload } from '@puzzle-book/engine/tools/wordsearch/settings';
import { tidyText } from '@puzzle-book/engine/words/entries';
import { useState } from 'react';
import { IconButton } from '../../ui/Button';
import { Chip, ChipRow } from '../../ui/Choice';
import { Input } from '../../ui/Field';
import { Column, Fault, Row } from '../../ui/layout';
import { setEntries, useFaultWithLine } from '../shared/entries';
import { EntryRows } from '../shared/EntryRows';
import { ListFooter } from '../shared/ListFooter';
import { WordBox } from '../shared/WordBox';
import { faultOf, type PanelProps } from '../toolFront';

function WordChips({ session, payload, problems }: PanelProps<WordSearchPayload>) {
  const withLine = useFaultWithLine(session);
  const entries = entriesOf(payload);
  // A word being mended stays in its field until the user leaves it, though it may be valid already.
  const [mending, setMending] = useState<{ at: number; text: string }>();
  const words = payload.words.map((word, at) => {
    const fault = faultOf(problems, `words[${at}]`);
    return {
      word,
      at,
      fault: withLine(word, fault),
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

  return (
    <>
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
    </>
  );
}

export function WordsPanel(props: PanelProps<WordSearchPayload>) {
  const { session, payload } = props;
  return (
    <Column>
      <WordBox session={session} label="Type or paste words" />
      {payload.listClues ? (
        <EntryRows {...props} pathOf={(at, field) => `${field}s[${at}]`} />
      ) : (
        <WordChips {...props} />
      )}
      <ListFooter {...props} field="words" help="From 3 to 40 words, one a line or with commas between." />
    </Column>
  );
}
