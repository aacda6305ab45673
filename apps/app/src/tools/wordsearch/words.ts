import { UserError } from '@puzzle-book/engine/core/errors';
import { MOST_WORDS_HELD } from '@puzzle-book/engine/tools/wordList';
import type { WordSearchPayload } from '@puzzle-book/engine/tools/wordsearch/settings';
import { mergeEntries, type Entry } from '@puzzle-book/engine/words/entries';
import type { WordList } from '@puzzle-book/engine/words/readList';
import type { Session } from '../../session/session';

type WordSearchSession = Session<WordSearchPayload>;

export const entriesOf = ({ words, clues }: WordSearchPayload): Entry[] =>
  words.map((word, at) => ({ word, clue: clues[at] ?? '' }));

export function setEntries(session: WordSearchSession, entries: Entry[]): void {
  session.set({ words: entries.map(({ word }) => word), clues: entries.map(({ clue }) => clue) });
}

export function addList(session: WordSearchSession, list: WordList): void {
  const { payload } = session.project();
  const { entries, repeats } = mergeEntries(entriesOf(payload), list.entries, payload);
  if (entries.length > MOST_WORDS_HELD) {
    throw new UserError(
      `That makes ${entries.length} words, far more than one puzzle takes. Add a part of the list.`,
    );
  }
  setEntries(session, entries);
  const repeated = [...new Set(repeats.map(({ word }) => word))].join(', ');
  session.update({
    lastList: {
      notes: repeated ? [...list.notes, `Already in the list: ${repeated}`] : list.notes,
      lines: new Map(list.entries.length > 1 ? list.entries.map(({ word, line }) => [word, line]) : []),
    },
  });
}
