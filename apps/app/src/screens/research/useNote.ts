import { messageOf } from '@puzzle-book/engine/core/errors';
import type { Note } from '@puzzle-book/engine/research/note';
import { useEffect, useRef, useState } from 'react';
import { library } from '../../library';
import { useCloseGuard } from '../../platform/window';

/** A note is stored as it changes, so it has no Save. */
export function useNote(id: string) {
  const [note, setNote] = useState<Note>();
  const [fault, setFault] = useState<string>();
  const unstored = useRef<Partial<Note> | null>(null);
  const storing = useRef(false);
  useEffect(
    () => void library.openNote(id).then(setNote, (error: unknown) => setFault(messageOf(error))),
    [id],
  );
  useCloseGuard(() => unstored.current !== null);

  /** What is typed during one write goes into the next. */
  async function store() {
    if (storing.current) return;
    storing.current = true;
    try {
      for (let changes = unstored.current; changes; changes = unstored.current) {
        await library.changeNote(id, () => changes);
        if (unstored.current === changes) unstored.current = null;
      }
      setFault(undefined);
    } catch (error) {
      setFault(`Your changes are only in memory. ${messageOf(error)}`);
    } finally {
      storing.current = false;
    }
  }

  return {
    note,
    fault,
    retry: () => void store(),
    set(changes: Partial<Note>) {
      setNote((before) => before && { ...before, ...changes });
      unstored.current = { ...unstored.current, ...changes };
      void store();
    },
    /** Throws if it cannot be stored, and then changes nothing. */
    async changeCompetitors(change: (competitors: Note['competitors']) => Note['competitors']) {
      const { competitors } = await library.changeNote(id, (stored) => ({
        competitors: change(stored.competitors),
      }));
      setNote((before) => before && { ...before, competitors });
    },
  };
}
