import { newProject } from '@puzzle-book/engine/library/project';
import type { BasePayload, Tool } from '@puzzle-book/engine/tools/tool';
import { useNavigation } from '@react-navigation/native';
import { library } from '../library';
import { host } from '../platform/host';
import type { ScreenProps } from '../routes';
import type { Session } from './session';

/** Opens a new project, on the same paper, above this one, so that Back returns here with nothing lost. */
export function useStartFrom(session: Session) {
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  return async <Payload extends BasePayload>(tool: Tool<Payload>, payload: Payload) => {
    const project = {
      ...newProject(tool, host.newId(), host.now(), payload),
      pageSetup: session.project().pageSetup,
    };
    await library.keepDraft({ project, base: 0, typed: '' }, null);
    navigation.push('Editor', { id: project.id, tool: tool.id });
  };
}
