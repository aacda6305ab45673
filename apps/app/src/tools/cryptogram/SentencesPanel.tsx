import { mdiClose } from '@mdi/js';
import { messageOf, UserError } from '@puzzle-book/engine/core/errors';
import { MOST_SENTENCES, type CryptogramPayload } from '@puzzle-book/engine/tools/cryptogram/tool';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../ui/Button';
import { Hint } from '../../ui/Card';
import { Input } from '../../ui/Field';
import { Column, Fault, Row } from '../../ui/layout';
import { TOUCH } from '../../ui/theme';
import { linesIn, useSentenceImport } from '../shared/useSentenceImport';
import type { PanelProps } from '../toolFront';

export function SentencesPanel({ session, payload, problems, blocking }: PanelProps<CryptogramPayload>) {
  const { sentences } = payload;
  const [refusal, setRefusal] = useState<string>();

  function replace(at: number, lines: string[], field?: string) {
    const changed = [...sentences.slice(0, at), ...lines, ...sentences.slice(at + 1)];
    if (changed.length > MOST_SENTENCES)
      throw new UserError(
        `That makes ${changed.length} sentences, and the most is ${MOST_SENTENCES}. For more, make a book.`,
      );
    session.set({ sentences: changed }, field);
  }

  // Several pasted lines become a row each, and the last row, emptied, is the new row again.
  function type(at: number, text: string) {
    try {
      replace(
        at,
        text.includes('\n') ? linesIn(text) : text === '' && at === sentences.length - 1 ? [] : [text],
        `sentence ${at}`,
      );
      setRefusal(undefined);
    } catch (error) {
      setRefusal(messageOf(error));
    }
  }

  const file = useSentenceImport((lines) => replace(sentences.length, lines));

  return (
    <Column>
      {[...sentences, ''].map((sentence, at) => {
        const fault = problems.find(
          ({ path, unfinished }) => path === `sentences[${at}]` && (!unfinished || blocking?.path === path),
        )?.message;
        return (
          <Column key={at} gap={4}>
            <Row gap={4}>
              <Input
                label={`Sentence ${at + 1}`}
                placeholder={at > 0 ? 'Another sentence' : 'Type or paste sentences'}
                multiline
                numberOfLines={sentence ? 3 : 1}
                value={sentence}
                fault={fault}
                onChangeText={(text) => type(at, text)}
                style={{ flex: 1 }}
              />
              {at < sentences.length ? (
                <IconButton
                  icon={mdiClose}
                  label={`Remove sentence ${at + 1}`}
                  onPress={() => replace(at, [])}
                />
              ) : (
                <View style={{ width: TOUCH }} />
              )}
            </Row>
            <Fault>{fault}</Fault>
          </Column>
        );
      })}
      <Fault>{refusal}</Fault>
      <Hint>Each makes a puzzle. A name after a dash, as under a quotation, is printed as it is.</Hint>
      <Row wrap gap={16} style={{ marginLeft: -4 }}>
        {sentences.length === 0 ? (
          <Button kind="link" label="Try an example" onPress={() => session.set(session.tool.example)} />
        ) : null}
        <Button kind="link" label="Import a file" onPress={file.pick} />
      </Row>
      {file.dialog}
    </Column>
  );
}
