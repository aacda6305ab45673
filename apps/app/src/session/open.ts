import { UserError } from '@puzzle-book/engine/core/errors';
import { idField } from '@puzzle-book/engine/library/format';
import { newProject, photosIn } from '@puzzle-book/engine/library/project';
import { findTool } from '@puzzle-book/engine/tools/registry';
import { library } from '../library';
import { host } from '../platform/host';
import { loadPrintShop } from '../printShop';
import type { Routes } from '../routes';
import { createSession, type Opening, type Session } from './session';

/** By the key of the editor's route, so that its sheets find it. */
export const openSessions = new Map<string, Session>();

async function find({ id, tool: toolId, draft: draftId }: Routes['Editor']): Promise<Opening> {
  const drafts = (await library.listDrafts()).filter(({ project }) => project.id === id);
  const draft = drafts.find(({ key }) => key.id === draftId) ?? drafts.at(0);
  if (draft) return { project: draft.project, base: draft.base, draft };
  const stored = await library.loadProject(id);
  if (stored) return { project: stored.value, base: stored.revision };
  const tool = findTool(toolId);
  if (!tool || !idField.isValidSync(id))
    throw new UserError('It is not on this device. It may have been deleted.');
  return { project: newProject(tool, id, host.now()), base: 0 };
}

/** A project opens with its unsaved changes, if it has any. */
export async function openSession(route: Routes['Editor']): Promise<Session> {
  const session = createSession(...(await Promise.all([find(route), loadPrintShop()])));
  for (const uri of photosIn(session.project())) {
    const bytes = await library.readPhoto(uri);
    try {
      if (bytes) session.holdPhoto(uri, bytes);
    } catch (error) {
      // A damaged photo is as good as a missing one, and the editor asks for it again.
      if (!(error instanceof UserError)) throw error;
    }
  }
  return session;
}
