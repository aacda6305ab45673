import { newProject } from '@puzzle-book/engine/library/project';
import { TOOLS } from '@puzzle-book/engine/tools/registry';
import type { Problem } from '@puzzle-book/engine/tools/validation';
import { carriedOver, isWordTool, type WordTool } from '@puzzle-book/engine/tools/wordTool';
import { useNavigation } from '@react-navigation/native';
import { library } from '../../library';
import { host } from '../../platform/host';
import type { ScreenProps } from '../../routes';
import type { Session } from '../../session/session';
import { Button } from '../../ui/Button';
import { Fault, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTask } from '../../ui/useTask';
import { faultOf } from '../toolFront';
import { addTyped, setEntries, wordPuzzleOf } from './entries';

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
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const task = useTask();
  const { length } = wordPuzzleOf(session).entries;
  const others = TOOLS.filter(isWordTool).filter((tool) => tool !== session.tool);

  // The new project opens above this one, so Back returns here with nothing lost.
  async function carryTo(to: WordTool) {
    addTyped(session);
    const { tool, payload } = wordPuzzleOf(session);
    const started = newProject(to, host.newId(), host.now(), carriedOver(tool, payload, to));
    const project = { ...started, pageSetup: session.project().pageSetup };
    await library.keepDraft({ project, base: 0, typed: '' }, null);
    navigation.push('Editor', { id: project.id, tool: to.id });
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
      <Row wrap gap={16} style={{ marginLeft: -4, rowGap: 0 }}>
        {length === 0 ? (
          <Button kind="link" label="Try an example" onPress={() => session.set(session.tool.example)} />
        ) : null}
        <Button kind="link" label="Import a file" onPress={onImport} />
        {length > 0 ? <Button kind="link" label="Clear all" onPress={() => setEntries(session, [])} /> : null}
        {(length > 0 ? others : []).map((to) => (
          <Button
            key={to.id}
            kind="link"
            label={`Make a ${to.name.toLowerCase()} from these words`}
            onPress={() => task.start(() => carryTo(to))}
          />
        ))}
      </Row>
      <Fault>{task.fault}</Fault>
    </>
  );
}
