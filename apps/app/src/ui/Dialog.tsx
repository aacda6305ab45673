// Our own dialogs, because Alert.alert does nothing in a browser.
import { useCallback, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal } from 'react-native';
import { Button } from './Button';
import { Column, Row, useCardStyle } from './layout';
import { Footer, Scrim, Scroller } from './Screen';
import { Text } from './Text';

export const ANY_ORIENTATION = ['portrait' as const, 'landscape' as const];

interface Props {
  title: string;
  /** Keeps its height while its content changes. */
  tall?: boolean;
  /** Then a stray tap outside does not close it. */
  holdsText?: boolean;
  /** Stays in view under what scrolls. */
  footer?: ReactNode;
  /** Escape, Android's Back button and a tap outside all call it. */
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ title, tall, holdsText, footer, onClose, children }: Props) {
  return (
    <Modal transparent aria-label={title} supportedOrientations={ANY_ORIENTATION} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}
      >
        <Scrim onPress={holdsText ? undefined : onClose} />
        <Column
          style={[
            useCardStyle(),
            { width: '90%', maxWidth: 440, maxHeight: '85%', padding: 4 },
            tall && { height: '85%', maxWidth: 560 },
          ]}
          gap={0}
        >
          <Scroller>
            <Text role="heading" size="title">
              {title}
            </Text>
            {children}
          </Scroller>
          {footer ? <Footer>{footer}</Footer> : null}
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export const DialogButtons = ({ children }: { children: ReactNode }) => (
  <Row wrap style={{ justifyContent: 'flex-end' }}>
    {children}
  </Row>
);

interface Question<Answer extends string> {
  title: string;
  message: string;
  /** The first changes nothing, and is the answer when the dialog is closed. The last is the main one. */
  answers: readonly Answer[];
}

export type Ask = <const Answer extends string>(question: Question<Answer>) => Promise<Answer>;

/** Returns the dialog to render, and a function that asks with it. */
export function useQuestion(): [ReactNode, Ask] {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const ask: Ask = useCallback(
    ({ title, message, answers }) =>
      new Promise((resolve) => {
        const answerWith = (answer: (typeof answers)[number]) => () => {
          setDialog(null);
          resolve(answer);
        };
        setDialog(
          <Dialog title={title} onClose={answerWith(answers[0])}>
            <Text tone="secondary">{message}</Text>
            <DialogButtons>
              {answers.map((answer, at) => (
                <Button
                  key={answer}
                  label={answer}
                  kind={at === answers.length - 1 ? 'main' : 'plain'}
                  onPress={answerWith(answer)}
                />
              ))}
            </DialogButtons>
          </Dialog>,
        );
      }),
    [],
  );
  return [dialog, ask];
}
