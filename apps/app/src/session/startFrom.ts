import { newProject } from '@puzzle-book/engine/library/project';
import { DEFAULT_PAGE_SETUP } from '@puzzle-book/engine/page/setup';
import type { BasePayload, Kind } from '@puzzle-book/engine/tools/tool';
import { useNavigation } from '@react-navigation/native';
import { library } from '../library';
import { host } from '../platform/host';
import type { Routes, ScreenProps } from '../routes';
import type { Session } from './session';

/** Keeps a new project as a draft, and gives the route that opens it. */
export async function startDraft<Payload extends BasePayload>(
  kind: Kind<Payload>,
  payload: Payload,
  pageSetup = DEFAULT_PAGE_SETUP,
): Promise<Routes['Editor']> {
  const project = { ...newProject(kind, host.newId(), host.now(), payload), pageSetup };
  await library.keepDraft({ project, base: 0, typed: '' }, null);
  return { id: project.id, tool: kind.id };
}

/** Opens a new project, on the same paper, above this one, so that Back returns here with nothing lost. */
export function useStartFrom(session: Session) {
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  return async <Payload extends BasePayload>(tool: Kind<Payload>, payload: Payload) =>
    navigation.push('Editor', await startDraft(tool, payload, session.project().pageSetup));
}
