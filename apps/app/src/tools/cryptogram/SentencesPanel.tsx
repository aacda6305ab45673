import { messageOf, UserError } from '@puzzle-book/engine/core/errors';
import { MOST_SENTENCES, type CryptogramPayload } from '@puzzle-book/engine/tools/cryptogram/tool';
import { Fragment, useCallback, useState } from 'react';
import type { Session } from '../../session/session';
import { Button, Links } from '../../ui/Button';
import { Hint } from '../../ui/Card';
import { Column, Fault } from '../../ui/layout';
import { useShowMore } from '../../ui/useShowMore';
import { linesIn, useSentenceImport } from '../shared/useSentenceImport';
import type { PanelProps } from '../toolFront';
import { SentenceRow } from './SentenceRow';

const ROWS_AT_ONCE = 15;

function replace(session: Session<CryptogramPayload>, at: number, lines: string[], field?: string) {
  const { sentences } = session.project().payload;
  const changed = [...sentences.slice(0, at), ...lines, ...sentences.slice(at + 1)];
  if (changed.length > MOST_SENTENCES)
    throw new UserError(
      `That makes ${changed.length} sentences, and the most is ${MOST_SENTENCES}. For more, make a book.`,
    );
  session.set({ sentences: changed }, field);
}

export function SentencesPanel({ session, payload, problems, blocking }: PanelProps<CryptogramPayload>) {
  const { sentences } = payload;
  const [refusal, setRefusal] = useState<string>();
  // A row that shows for its fault stays while it is being mended.
  const [typingAt, setTypingAt] = useState<number>();
  const last = sentences.length - 1;
  const [limit, showMore] = useShowMore(last, ROWS_AT_ONCE);
  // Several pasted lines become a row each, and the last row, emptied, is the new row again.
  const change = useCallback(
    (at: number, text: string | null) => {
      const isLast = at === session.project().payload.sentences.length - 1;
      setTypingAt(text === null ? undefined : at);
      try {
        if (text === null) replace(session, at, []);
        else
          replace(
            session,
            at,
            text.includes('\n') || (isLast && !text) ? linesIn(text) : [text],
            `sentence ${at}`,
          );
        setRefusal(undefined);
      } catch (error) {
        setRefusal(messageOf(error));
      }
    },
    [session],
  );
  const file = useSentenceImport((lines) => replace(session, sentences.length, lines));
  const faultAt = (at: number) =>
    problems.find(
      ({ path, unfinished }) => path === `sentences[${at}]` && (!unfinished || blocking?.path === path),
    )?.message;
  return (
    <Column>
      {[...sentences, undefined].map((sentence, at) =>
        at < limit || at >= last || at === typingAt || faultAt(at) ? (
          <Fragment key={at}>
            {at === last ? showMore : null}
            <SentenceRow at={at} sentence={sentence} fault={faultAt(at)} onChange={change} />
          </Fragment>
        ) : null,
      )}
      <Fault>{refusal}</Fault>
      <Hint>Each makes a puzzle. A name after a dash, as under a quotation, is printed as it is.</Hint>
      <Links>
        {sentences.length === 0 ? (
          <Button kind="link" label="Try an example" onPress={() => session.set(session.tool.example)} />
        ) : null}
        <Button kind="link" label="Import a file" onPress={file.pick} />
      </Links>
      {file.dialog}
    </Column>
  );
}
