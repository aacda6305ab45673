// What a file holds is shown before it is used, because its encoding is a guess.
import { counted } from '@puzzle-book/engine/core/counted';
import { ENCODINGS } from '@puzzle-book/engine/words/encodings';
import type * as Reader from '@puzzle-book/engine/words/readListFile';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { pickFiles, type Picked } from '../../platform/pickFile';
import type { Readers } from '../../platform/readers';
import { useDroppedFiles } from '../../platform/window';
import { withReaders } from '../../platform/withReaders';
import { Button } from '../../ui/Button';
import { Hint } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { Dialog, DialogButtons } from '../../ui/Dialog';
import { Fault } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTask } from '../../ui/useTask';

const NAMES_SHOWN = 60;

type Decoded<Content> = Reader.Decoded<Content> & { notes?: string[] };

interface Import<Content> {
  /** What the file is a list of. */
  noun: string;
  read: (readers: Readers) => (bytes: Uint8Array, options: Reader.FileOptions) => Promise<Decoded<Content>>;
  namesOf: (content: Content) => string[];
  onAdd: (content: Content) => Promise<void> | void;
}

/** With `null`, it takes no file. */
export function useFileImport<Content>(how: Import<Content> | null) {
  const task = useTask();
  const [reading, setReading] = useState<{ file: Picked; content: Decoded<Content> }>();
  const [choosingEncoding, setChoosingEncoding] = useState(false);

  async function read(file: Picked, encoding?: string) {
    if (!how) return;
    const bytes = await file.read();
    const content = await withReaders((readers) => how.read(readers)(bytes, { name: file.name, encoding }));
    setReading({ file, content });
  }

  function close() {
    setReading(undefined);
    setChoosingEncoding(false);
    task.dismiss();
  }

  const take = ([file]: Picked[]) => file && task.start(() => read(file));
  useDroppedFiles(useIsFocused() && how ? take : null);

  const content = reading?.content;
  const names = (content && how?.namesOf(content)) ?? [];
  const more = names.length > NAMES_SHOWN ? ` and ${names.length - NAMES_SHOWN} more` : '';
  const footer = (
    <DialogButtons>
      <Button label={names.length > 0 ? 'Cancel' : 'Close'} onPress={close} />
      {how && content && names.length > 0 ? (
        <Button
          kind="main"
          label={`Add ${counted(names.length, how.noun)}`}
          onPress={() =>
            task.start(async () => {
              await how.onAdd(content);
              close();
            })
          }
        />
      ) : null}
    </DialogButtons>
  );
  const dialog = (reading || task.fault || task.done !== null) && (
    <Dialog
      title={reading?.file.name ?? (task.fault ? 'This file cannot be imported' : 'Reading the file…')}
      footer={footer}
      onClose={close}
    >
      {content ? (
        <Text>{names.slice(0, NAMES_SHOWN).join(', ') + more || `This file has no ${how?.noun}s.`}</Text>
      ) : null}
      {content?.notes?.slice(0, NAMES_SHOWN).map((note) => (
        <Hint key={note}>{note}</Hint>
      ))}
      {!reading?.content.encoding ? null : choosingEncoding ? (
        <Choice
          label="Text encoding"
          options={ENCODINGS}
          nameOf={({ label }) => label}
          value={ENCODINGS.find(({ id }) => content?.encoding?.startsWith(id)) ?? ENCODINGS[0]}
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
    </Dialog>
  );
  // The task starts only once there is a file: a browser may never report a picker that was closed.
  const pick = () => void pickFiles().then(take, (error: unknown) => task.start(() => Promise.reject(error)));
  return { dialog: dialog || null, pick };
}
