import { MOST_WORDS_HELD } from '@puzzle-book/engine/tools/wordList';
import type { Problem } from '@puzzle-book/engine/tools/validation';
import type { Entry } from '@puzzle-book/engine/words/entries';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Session } from '../../session/session';
import { Text } from '../../ui/Text';
import { setEntries, useFaultWithLine, wordPuzzleOf } from './entries';
import { EntryRow, type RowActions } from './EntryRow';

const EMPTY: Entry = { word: '', clue: '' };

interface Props {
  session: Session;
  problems: Problem[];
  blocking?: Problem;
  /** Where the tool's problems say that a field of a row is. */
  pathOf: (at: number, field: keyof Entry) => string;
}

/** Words with their clues. A row is open while it is being edited, has a fault or lacks something. */
export function EntryRows({ session, problems, blocking, pathOf }: Props) {
  const { entries, payload } = wordPuzzleOf(session);
  const withLine = useFaultWithLine(session);
  const [editing, setEditing] = useState<{ at: number; focus?: keyof Entry }>();
  const faults = new Map(
    problems.flatMap(({ path, message, unfinished }) => (unfinished ? [] : [[path, message]])),
  );

  // The cursor goes to the field that stopped the user, which brings it into view.
  const [answered, setAnswered] = useState<Problem>();
  if (blocking !== answered) {
    setAnswered(blocking);
    for (const focus of ['word', 'clue'] as const) {
      const at = entries.findIndex((_, index) => pathOf(index, focus) === blocking?.path);
      if (at >= 0) setEditing({ at, focus });
    }
  }

  const actions = useMemo((): RowActions => {
    const current = () => wordPuzzleOf(session).entries;
    return {
      edit(at, change) {
        const changed = [...current()];
        changed[at] = { ...(changed[at] ?? EMPTY), ...change };
        // The last row, emptied, is the new row again.
        if (at === changed.length - 1 && !changed[at].word && !changed[at].clue) changed.pop();
        setEntries(session, changed, `entry ${at} ${Object.keys(change)}`);
      },
      remove(at) {
        setEditing(undefined);
        setEntries(
          session,
          current().filter((_, index) => index !== at),
        );
      },
      open: (at, focus) => setEditing({ at, focus }),
      finish(at) {
        const next = current().at(at + 1);
        if (next?.clue) setEditing(undefined);
        else setEditing({ at: Math.min(at + 1, current().length), focus: next ? 'clue' : 'word' });
      },
    };
  }, [session]);

  return (
    <View>
      {entries.length === 0 ? (
        <Text size="small" tone="secondary" style={{ marginTop: 4 }}>
          Or type each word and its clue:
        </Text>
      ) : null}
      {(entries.length < MOST_WORDS_HELD ? [...entries, EMPTY] : entries).map(({ word, clue }, at) => {
        const wordFault = withLine(word, faults.get(pathOf(at, 'word')));
        const clueFault = withLine(word, faults.get(pathOf(at, 'clue')));
        return (
          <EntryRow
            key={at}
            {...{ at, word, clue, wordFault, clueFault, actions }}
            suggests={payload.language === 'en'}
            isNew={at === entries.length}
            isOpen={at === editing?.at || !word || !clue || Boolean(wordFault ?? clueFault)}
            focus={at === editing?.at ? editing.focus : undefined}
          />
        );
      })}
    </View>
  );
}
