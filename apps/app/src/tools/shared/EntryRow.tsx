import { mdiClose } from '@mdi/js';
import { givesAway } from '@puzzle-book/engine/words/clues';
import { tidyText, type Entry } from '@puzzle-book/engine/words/entries';
import { memo, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { IconButton, Touch } from '../../ui/Button';
import { Input, type InputHandle } from '../../ui/Field';
import { Column, Fault, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TOUCH, usePalette } from '../../ui/theme';
import { ClueSuggestions } from './ClueSuggestions';

export interface RowActions {
  edit: (at: number, change: Partial<Entry>) => void;
  remove: (at: number) => void;
  /** Opens a row. With `focus`, the cursor goes to that field. */
  open: (at: number, focus?: keyof Entry) => void;
  /** Enter was pressed in the row's clue. */
  finish: (at: number) => void;
}

interface Props extends Entry {
  at: number;
  /** The empty row at the end, which becomes an entry when it is typed in. */
  isNew: boolean;
  isOpen: boolean;
  focus?: keyof Entry;
  /** Suggestions are in English only. */
  suggests: boolean;
  wordFault?: string;
  clueFault?: string;
  actions: RowActions;
}

const GIVEN_AWAY = 'This clue contains its own answer';

function Fields({ at, word, clue, isNew, focus, suggests, wordFault, clueFault, actions }: Props) {
  // The list holds tidy text. A field keeps what was typed, or no space could ever be entered.
  const [typed, setTyped] = useState<Entry>({ word, clue });
  const wordField = useRef<InputHandle>(null);
  const clueField = useRef<InputHandle>(null);
  useEffect(() => {
    if (focus) (focus === 'word' ? wordField : clueField).current?.focus();
  }, [focus]);

  const fieldProps = (field: keyof Entry, value: string) => ({
    value: tidyText(typed[field]) === value ? typed[field] : value,
    submitBehavior: 'submit' as const,
    blurOnSubmit: false,
    returnKeyType: 'next' as const,
    onFocus: () => actions.open(at),
    onChangeText(text: string) {
      setTyped({ ...typed, [field]: text });
      actions.edit(at, { [field]: tidyText(text) });
    },
  });

  return (
    <Column gap={6} style={{ paddingVertical: 8 }}>
      <Row gap={4}>
        <Input
          ref={wordField}
          label={`Word ${at + 1}`}
          placeholder={isNew && at > 0 ? 'Another word' : 'Word'}
          fault={wordFault}
          {...fieldProps('word', word)}
          onSubmitEditing={() => clueField.current?.focus()}
          style={{ flex: 1 }}
        />
        {isNew ? (
          <View style={{ width: TOUCH }} />
        ) : (
          <IconButton
            icon={mdiClose}
            label={`Remove ${word || `row ${at + 1}`}`}
            onPress={() => actions.remove(at)}
          />
        )}
      </Row>
      <Fault>{wordFault}</Fault>
      <Input
        ref={clueField}
        label={`Clue ${at + 1}`}
        placeholder={word ? `Clue for ${word}` : 'Clue'}
        fault={clueFault}
        {...fieldProps('clue', clue)}
        onSubmitEditing={() => actions.finish(at)}
        style={{ marginRight: TOUCH + 4 }}
      />
      <Fault>{clueFault}</Fault>
      {suggests && word.length > 1 && !wordFault ? (
        <ClueSuggestions word={word} onPick={(picked) => actions.edit(at, { clue: picked })} />
      ) : null}
    </Column>
  );
}

/** A word with its clue: fields while it is open, and otherwise text, which shows a long clue whole. */
export const EntryRow = memo(function EntryRow(props: Props) {
  const { at, word, clue, isNew, isOpen, actions } = props;
  const { hairline } = usePalette();
  return (
    <View style={{ borderBottomWidth: isNew ? 0 : 1, borderColor: hairline }}>
      {isOpen ? (
        <Fields {...props} />
      ) : (
        <Row gap={4}>
          <Touch
            label={`Edit ${word}: ${clue}`}
            onPress={() => actions.open(at, 'clue')}
            style={{ flex: 1, justifyContent: 'center', paddingVertical: 6 }}
          >
            <Text strong>{word}</Text>
            <Text size="small" tone="secondary">
              {clue}
            </Text>
          </Touch>
          <IconButton icon={mdiClose} label={`Remove ${word}`} onPress={() => actions.remove(at)} />
        </Row>
      )}
      {givesAway({ word, clue }) ? (
        <Text size="small" tone="accent" style={{ paddingBottom: 6 }}>
          {GIVEN_AWAY}
        </Text>
      ) : null}
    </View>
  );
});
