import { mdiPlus } from '@mdi/js';
import { messageOf } from '@puzzle-book/engine/core/errors';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { Session } from '../../session/session';
import { IconButton } from '../../ui/Button';
import { Input } from '../../ui/Field';
import { Column, Fault, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { addTyped } from './entries';

interface Props {
  session: Session;
  label: string;
}

/** Words are added on Enter, and at once when several lines are pasted. */
export function WordBox({ session, label }: Props) {
  const typed = useStore(session.store, (state) => state.typed);
  const notes = useStore(session.store, (state) => state.lastList?.notes);
  const [fault, setFault] = useState<string>();

  function add() {
    try {
      addTyped(session);
      setFault(undefined);
    } catch (error) {
      setFault(messageOf(error));
    }
  }

  function type(text: string) {
    session.update({ typed: text });
    // Text that was refused stays put while it is being mended.
    if (text.includes('\n') && !fault) add();
    if (text === '') setFault(undefined);
  }

  return (
    <Column gap={6}>
      <Row gap={4}>
        <Input
          label={label}
          placeholder={label}
          multiline
          numberOfLines={fault ? 6 : 1}
          autoCapitalize="sentences"
          value={typed}
          fault={fault}
          onChangeText={type}
          style={{ flex: 1, maxHeight: 160 }}
        />
        <IconButton icon={mdiPlus} label="Add words" disabled={typed.trim() === ''} onPress={add} />
      </Row>
      <Fault>{fault}</Fault>
      {notes?.map((note) => (
        <Text key={note} role="status" size="small" tone="secondary">
          {note}
        </Text>
      ))}
    </Column>
  );
}
