// The list of an open word puzzle.
import { UserError } from '@puzzle-book/engine/core/errors';
import { MOST_WORDS_HELD } from '@puzzle-book/engine/tools/wordList';
import { isWordTool, type WordPayload } from '@puzzle-book/engine/tools/wordTool';
import { mergeEntries, type Entry } from '@puzzle-book/engine/words/entries';
import { wordsFrom, type Pack } from '@puzzle-book/engine/words/packs/pack';
import { readList, type WordList } from '@puzzle-book/engine/words/readList';
import { useStore } from 'zustand';
import type { Session } from '../../session/session';

export function wordPuzzleOf({ tool, project }: Session) {
  if (!isWordTool(tool)) throw new Error(`${tool.name} has no list of words.`);
  const payload = project().payload as WordPayload;
  return { tool, payload, entries: tool.entriesOf(payload) };
}

export function setEntries(session: Session, entries: readonly Entry[], field?: string): void {
  session.set(wordPuzzleOf(session).tool.withEntries(entries), field);
}

/** Adds a list that was typed, pasted or imported. */
export function addList(session: Session, list: WordList): void {
  const { payload, entries: before } = wordPuzzleOf(session);
  const { entries, repeats } = mergeEntries(before, list.entries, payload);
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

/** Adds the words of a pack that suit the grid. An untitled puzzle takes its name. */
export function addPack(session: Session, pack: Pack): void {
  const { tool, payload, entries } = wordPuzzleOf(session);
  const added = wordsFrom(pack, tool.appetite(payload), payload.seed);
  session.set({
    title: payload.title || pack.name,
    ...tool.withEntries(mergeEntries(entries, added, payload).entries.slice(0, MOST_WORDS_HELD)),
  });
}

/** Moves the text of the entry box into the list. If it cannot be read, it throws and stays in the box. */
export function addTyped(session: Session): void {
  const { typed } = session.store.getState();
  if (typed === '') return;
  if (typed.trim() !== '') addList(session, readList(typed));
  session.update({ typed: '' });
}

/** Puts to a fault the line of the last list that its word came from. */
export function useFaultWithLine(session: Session) {
  const lines = useStore(session.store, (state) => state.lastList?.lines);
  return (word: string, fault: string | undefined) =>
    fault && lines?.has(word) ? `Line ${lines.get(word)}: ${fault}` : fault;
}
