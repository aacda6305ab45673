import { mdiClose } from '@mdi/js';
import { entriesOf, type WordsAndClues } from '@puzzle-book/engine/tools/wordsAndClues';
import type { WordPayload } from '@puzzle-book/engine/tools/wordTool';
import { tidyText } from '@puzzle-book/engine/words/entries';
import { useState } from 'react';
import { IconButton } from '../../ui/Button';
import { Chip, ChipRow } from '../../ui/Choice';
import { Input } from '../../ui/Field';
import { Column, Fault, Row } from '../../ui/layout';
import { setEntries, useFaultWithLine, wordPuzzleOf } from './entries';
import { EntryRows } from './EntryRows';
import { ListFooter } from './ListFooter';
import { WordBox } from './WordBox';
import { faultOf, setterOf, type PanelProps, type Tab } from '../toolFront';

type ListPayload = WordPayload & WordsAndClues;

function WordChips<Payload extends ListPayload>({ session, payload, problems }: PanelProps<Payload>) {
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
    setterOf<ListPayload>(session)(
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

/** For a list whose words need clues only when the page shows them. */
export const wordsTab = <Payload extends ListPayload>({
  least,
  most,
}: {
  least: number;
  most: number;
}): Tab<Payload> => ({
  name: 'Words',
  fields: ['words', 'clues'],
  Panel: (props) => (
    <Column>
      <WordBox session={props.session} label="Type or paste words" />
      {wordPuzzleOf(props.session).tool.showsClues(props.payload) ? (
        <EntryRows {...props} pathOf={(at, field) => `${field}s[${at}]`} />
      ) : (
        <WordChips {...props} />
      )}
      <ListFooter
        {...props}
        field="words"
        help={`From ${least} to ${most} words, one a line or with commas between.`}
      />
    </Column>
  ),
});
