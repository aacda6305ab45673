import { mdiContentCopy } from '@mdi/js';
import { intakeOf, newSection, withCopies, withCount, withSection } from '@puzzle-book/engine/book/sections';
import { counted } from '@puzzle-book/engine/core/counted';
import { findTool } from '@puzzle-book/engine/tools/registry';
import type { Tool } from '@puzzle-book/engine/tools/tool';
import { useState } from 'react';
import { library } from '../../library';
import { FRONTS } from '../../tools/registry';
import { Button } from '../../ui/Button';
import { Card, Hint } from '../../ui/Card';
import { Toggle } from '../../ui/Choice';
import { Dialog, DialogButtons } from '../../ui/Dialog';
import { Column, Fault } from '../../ui/layout';
import { useLoaded } from '../../ui/useLoaded';
import { useTask } from '../../ui/useTask';
import type { BookPanelProps } from './panel';

const FIRST_COUNT = 24;
const SOURCES = {
  lists: 'From themes or your lists',
  photos: 'From your photos',
  lines: 'From your sentences',
  count: 'As many as you like',
};
const COPIES = { icon: mdiContentCopy, colors: { ink: '#3D4457', wash: '#E7E9EF' } };

interface Props extends Pick<BookPanelProps, 'change'> {
  onAdded: (section: number) => void;
  onClose: () => void;
}

export function AddSection({ change, onAdded, onClose }: Props) {
  const [chosen, setChosen] = useState<string[]>();
  const listing = useLoaded(library.listProjects);
  const task = useTask();
  const rows = listing.value?.rows.filter(({ tool }) => findTool(tool)) ?? [];

  function add(tool: Tool) {
    onClose();
    change((book) => {
      const section = newSection(book, tool);
      onAdded(section.id);
      return withSection(book, intakeOf(tool) === 'count' ? withCount(section, FIRST_COUNT) : section);
    });
  }

  async function copy(ids: string[]) {
    const stored = await Promise.all(ids.map((id) => library.loadProject(id)));
    onClose();
    change((book) =>
      withCopies(
        book,
        stored.flatMap((each) => each?.value ?? []),
      ),
    );
  }

  const footer = (
    <DialogButtons>
      <Button label="Cancel" onPress={onClose} />
      {chosen ? (
        <Button
          kind="main"
          label={`Add ${counted(chosen.length, 'copy', 'copies')}`}
          disabled={chosen.length === 0}
          onPress={() => task.start(() => copy(chosen))}
        />
      ) : null}
    </DialogButtons>
  );
  return (
    <Dialog title={chosen ? 'Saved projects' : 'Add section'} footer={footer} onClose={onClose}>
      {chosen ? (
        <Column>
          <Hint>
            {rows.length > 0
              ? 'They join the book in the order that you tick them, and take its look.'
              : 'There are no saved projects yet.'}
          </Hint>
          {rows.map(({ id, name, tool }) => (
            <Toggle
              key={id}
              label={name}
              hint={findTool(tool)?.name}
              value={chosen.includes(id)}
              onChange={(on) => setChosen(on ? [...chosen, id] : chosen.filter((each) => each !== id))}
            />
          ))}
          <Fault>{task.fault ?? listing.fault}</Fault>
        </Column>
      ) : (
        <Column>
          {FRONTS.map((front) => (
            <Card
              key={front.tool.id}
              title={front.tool.name}
              detail={SOURCES[intakeOf(front.tool)]}
              emblem={front}
              onPress={() => add(front.tool)}
            />
          ))}
          <Card
            title="Saved projects"
            detail="Copies of pages that you have made"
            emblem={COPIES}
            onPress={() => setChosen([])}
          />
        </Column>
      )}
    </Dialog>
  );
}
