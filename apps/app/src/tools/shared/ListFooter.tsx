import { TOOLS } from '@puzzle-book/engine/tools/registry';
import type { Problem } from '@puzzle-book/engine/tools/validation';
import { carriedOver, isWordTool, type WordTool } from '@puzzle-book/engine/tools/wordTool';
import { useState } from 'react';
import type { Session } from '../../session/session';
import { useStartFrom } from '../../session/startFrom';
import { Button, Links } from '../../ui/Button';
import { Chip, ChipRow } from '../../ui/Choice';
import { Fault, Labeled } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTask } from '../../ui/useTask';
import { faultOf } from '../toolFront';
import { addPack, addTyped, setEntries, wordPuzzleOf } from './entries';
import { ThemePicker } from './ThemePicker';

interface Props {
  session: Session;
  problems: Problem[];
  /** The payload's field that holds the list. */
  field: string;
  /** Shown while the list is empty. */
  help: string;
  onImport: () => void;
}

/** The count of a list, and what can be done with all of it. */
export function ListFooter({ session, problems, field, help, onImport }: Props) {
  const startFrom = useStartFrom(session);
  const task = useTask();
  const [picking, setPicking] = useState(false);
  const { length } = wordPuzzleOf(session).entries;
  const others = TOOLS.filter(isWordTool).filter((tool) => tool !== session.tool);

  async function carryTo(to: WordTool) {
    addTyped(session);
    const { tool, payload } = wordPuzzleOf(session);
    await startFrom(to, carriedOver(tool, payload, to));
  }

  return (
    <>
      <Text size="small" tone="secondary">
        {length === 0
          ? help
          : [`${length} ${length === 1 ? 'word' : 'words'}`, faultOf(problems, field)]
              .filter(Boolean)
              .join(' · ')}
      </Text>
      <Links>
        {length === 0 ? (
          <Button kind="link" label="Try an example" onPress={() => session.set(session.tool.example)} />
        ) : null}
        <Button kind="link" label="Pick a theme" onPress={() => setPicking(true)} />
        <Button kind="link" label="Import a file" onPress={onImport} />
        {length > 0 ? <Button kind="link" label="Clear all" onPress={() => setEntries(session, [])} /> : null}
      </Links>
      {length > 0 ? (
        <Labeled label="Make another puzzle from these words">
          <ChipRow>
            {others.map((to) => (
              <Chip
                key={to.id}
                text={to.name}
                label={`Make a ${to.name.toLowerCase()} from these words`}
                onPress={() => task.start(() => carryTo(to))}
              />
            ))}
          </ChipRow>
        </Labeled>
      ) : null}
      <Fault>{task.fault}</Fault>
      {picking ? (
        <ThemePicker
          onPick={([pack]) => task.start(async () => addPack(session, pack))}
          onClose={() => setPicking(false)}
        />
      ) : null}
    </>
  );
}
