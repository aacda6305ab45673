// How puzzles get into a section: by number, from lists, from sentences or from photos.
import { mdiFileUploadOutline, mdiImagePlusOutline, mdiShapeOutline } from '@mdi/js';
import { MOST_PIECES, type Section } from '@puzzle-book/engine/book/book';
import {
  packsIn,
  withAdded,
  withCount,
  withLines,
  withLists,
  withPacks,
  type Intake,
} from '@puzzle-book/engine/book/sections';
import { counted } from '@puzzle-book/engine/core/counted';
import { messageOf, UserError } from '@puzzle-book/engine/core/errors';
import { listsOfTable, type NamedLists } from '@puzzle-book/engine/words/readLists';
import { readTable } from '@puzzle-book/engine/words/table';
import { useState, type ComponentType } from 'react';
import { ThemePicker } from '../../tools/shared/ThemePicker';
import { linesIn, useSentenceImport } from '../../tools/shared/useSentenceImport';
import { usePhotoIntake } from '../../tools/pictures/usePhotoIntake';
import { PhotoNotices } from '../../tools/pictures/PhotoPrompt';
import { Button } from '../../ui/Button';
import { Hint } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Column, Row } from '../../ui/layout';
import { Stepper } from '../../ui/Stepper';
import { useFileImport } from '../editor/FileImport';
import type { BookPanelProps } from './panel';

interface Props extends BookPanelProps {
  section: Section;
  edit: (work: (now: Section) => Section, field?: string) => void;
}

function ByCount({ session, section, edit }: Props) {
  function setCount(count: number) {
    // Typing 300 passes through 3, which must not cost the puzzles after the third.
    const { past, field } = session.store.getState().history;
    const isTyping = field === `section ${section.id} count`;
    const before = isTyping ? past.at(-1)?.payload.sections.find(({ id }) => id === section.id) : undefined;
    edit((now) => withCount(before ?? now, count), 'count');
  }
  return (
    <Stepper
      label="Number of puzzles"
      steps={['Fewer puzzles', 'More puzzles']}
      least={1}
      most={MOST_PIECES.section}
      value={section.pieces.length}
      onChange={setCount}
    />
  );
}

/** Its text is the session's, so that a reload or Back does not lose it. */
function PasteBox({
  session,
  label,
  hint,
  onAdd,
}: Pick<Props, 'session'> & { label: string; hint: string; onAdd: (text: string) => void }) {
  const { typed } = session.store.getState();
  const [fault, setFault] = useState<string>();
  function add() {
    try {
      onAdd(typed);
      session.update({ typed: '' });
      setFault(undefined);
    } catch (error) {
      setFault(messageOf(error));
    }
  }
  return (
    <>
      <Field
        {...{ label, hint, fault }}
        multiline
        numberOfLines={typed ? 6 : 1}
        value={typed}
        onChangeText={(text) => session.update({ typed: text })}
      />
      {typed.trim() ? <Button label="Add these" onPress={add} /> : null}
    </>
  );
}

function FromLists({ session, book, section, edit }: Props) {
  const [picking, setPicking] = useState(false);
  const [notes, setNotes] = useState<string[]>([]);
  const add = ({ lists }: NamedLists) => edit((now) => withLists(now, lists));
  const file = useFileImport<NamedLists>({
    noun: 'list',
    read: (readers) => readers.lists,
    namesOf: ({ lists }) => lists.map(({ title, entries }) => `${title} (${entries.length})`),
    onAdd: add,
  });
  function paste(text: string) {
    const read = listsOfTable(readTable(text), '');
    if (read.lists.length === 0) throw new UserError('There are no words in this.');
    add(read);
    setNotes([`Added ${counted(read.lists.length, 'list')}.`, ...read.notes]);
  }
  const used = packsIn(book);
  return (
    <Column>
      <Row>
        <Button
          icon={mdiShapeOutline}
          label="Pick themes"
          onPress={() => setPicking(true)}
          style={{ flex: 1, paddingHorizontal: 8 }}
        />
        <Button
          icon={mdiFileUploadOutline}
          label="Import lists"
          onPress={file.pick}
          style={{ flex: 1, paddingHorizontal: 8 }}
        />
      </Row>
      <PasteBox
        session={session}
        label="Or paste lists"
        hint="Each list makes a puzzle. Use a column for each, or columns headed Theme, Word and Clue"
        onAdd={paste}
      />
      {notes.length > 0 ? <Hint>{notes.join(' ')}</Hint> : null}
      {picking ? (
        <ThemePicker
          several={{ used, seed: section.template.seed }}
          onPick={(packs) => edit((now) => withPacks(now, packs))}
          onClose={() => setPicking(false)}
        />
      ) : null}
      {file.dialog}
    </Column>
  );
}

function FromLines({ session, edit }: Props) {
  const add = (lines: string[]) => edit((now) => withLines(now, lines));
  const file = useSentenceImport(add);
  return (
    <Column>
      <PasteBox
        session={session}
        label="Type or paste sentences"
        hint="Each line makes a puzzle"
        onAdd={(text) => add(linesIn(text))}
      />
      <Button icon={mdiFileUploadOutline} label="Import a file" onPress={file.pick} />
      {file.dialog}
    </Column>
  );
}

function FromPhotos({ edit }: Props) {
  const picker = usePhotoIntake({
    several: true,
    onPhoto: (photo) => edit((now) => withAdded(now, [photo], () => photo), 'photos'),
  });
  return (
    <Column>
      <Button icon={mdiImagePlusOutline} label="Add photos" onPress={picker.pick} />
      <Hint>Choose as many as you like. Each makes a page.</Hint>
      <PhotoNotices picker={picker} wanted />
    </Column>
  );
}

export const INTAKES: Record<Intake, ComponentType<Props>> = {
  count: ByCount,
  lists: FromLists,
  lines: FromLines,
  photos: FromPhotos,
};
