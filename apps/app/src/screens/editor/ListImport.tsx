// A file's words are shown before they are used, because its encoding is a guess.
import { ENCODINGS } from '@puzzle-book/engine/words/encodings';
import type { WordList } from '@puzzle-book/engine/words/readList';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { pickFile, type PickedFile } from '../../platform/pickFile';
import { scheduler, useDroppedFile } from '../../platform/window';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Dialog, DialogButtons } from '../../ui/Dialog';
import { Fault } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTask } from '../../ui/useTask';

const WORDS_SHOWN = 60;

type Reading = WordList & { file: PickedFile; encoding: string | null };

/** Without `onAdd`, the tool takes no list. */
export function useListImport(onAdd: ((list: WordList) => void) | null) {
  const listening = useIsFocused() && onAdd !== null;
  const task = useTask();
  const [reading, setReading] = useState<Reading>();
  const [choosingEncoding, setChoosingEncoding] = useState(false);

  async function read(file: PickedFile, encoding?: string) {
    // The encoding detector is over a megabyte, and on a phone takes seconds to unpack: say so first.
    await scheduler.rest();
    const { readListFile } = await import('@puzzle-book/engine/words/readListFile');
    setReading({ ...(await readListFile(file.bytes, { name: file.name, encoding })), file });
  }

  function close() {
    setReading(undefined);
    setChoosingEncoding(false);
    task.dismiss();
  }

  // The task starts only once there is a file: a browser may never report a picker that was closed.
  const take = (picking: Promise<PickedFile | null>) =>
    void picking.then(
      (file) => file && task.start(() => read(file)),
      (error: unknown) => task.start(() => Promise.reject(error)),
    );
  useDroppedFile(listening ? take : null);

  const words = reading?.entries.map(({ word }) => word) ?? [];
  const more = words.length > WORDS_SHOWN ? ` and ${words.length - WORDS_SHOWN} more` : '';
  const dialog = (reading || task.fault || task.done !== null) && (
    <Dialog
      title={reading?.file.name ?? (task.fault ? 'This file cannot be imported' : 'Reading the file…')}
      onClose={close}
    >
      {reading ? (
        <Text>{words.slice(0, WORDS_SHOWN).join(', ') + more || 'This file has no words.'}</Text>
      ) : null}
      {reading?.notes.map((note) => (
        <Text key={note} size="small" tone="secondary">
          {note}
        </Text>
      ))}
      {!reading?.encoding ? null : choosingEncoding ? (
        <Choice
          label="Text encoding"
          options={ENCODINGS}
          nameOf={({ label }) => label}
          value={ENCODINGS.find(({ id }) => reading.encoding?.startsWith(id)) ?? ENCODINGS[0]}
          onChange={({ id }) => task.start(() => read(reading.file, id))}
        />
      ) : (
        <Button
          kind="link"
          label="Letters look wrong?"
          onPress={() => setChoosingEncoding(true)}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
      <Fault>{task.fault}</Fault>
      <DialogButtons>
        <Button label={words.length > 0 ? 'Cancel' : 'Close'} onPress={close} />
        {reading && words.length > 0 ? (
          <Button
            kind="main"
            label={`Add ${words.length} ${words.length === 1 ? 'word' : 'words'}`}
            onPress={() =>
              task.start(async () => {
                onAdd?.(reading);
                close();
              })
            }
          />
        ) : null}
      </DialogButtons>
    </Dialog>
  );
  return { dialog: dialog || null, pick: () => take(pickFile()) };
}
