import { UserError } from '@puzzle-book/engine/core/errors';
import { idField } from '@puzzle-book/engine/library/format';
import { isBook, newProject, photosIn } from '@puzzle-book/engine/library/project';
import { findTool } from '@puzzle-book/engine/tools/registry';
import { openPiece } from '../book/openPiece';
import { isBookSession } from '../book/workshop';
import { library } from '../library';
import { host } from '../platform/host';
import { startPainter } from '../platform/painter';
import type { Routes } from '../routes';
import { loadFonts } from './fonts';
import { createSession, type AnySession, type Opening } from './session';

/** By the key of the editor's route, so that its sheets find it. */
export const openSessions = new Map<string, AnySession>();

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

async function create(route: Routes['Editor']): Promise<AnySession> {
  if (!route.piece) {
    const [opening, fonts] = await Promise.all([find(route), loadFonts(), startPainter()]);
    return createSession(opening, fonts);
  }
  const owner = openSessions.get(route.piece.book);
  if (!owner || !isBookSession(owner)) throw new UserError('Its book is no longer open.');
  return openPiece(owner, route.piece);
}

/** A project opens with its unsaved changes, if it has any. A book fetches each photo only when it needs it. */
export async function openSession(route: Routes['Editor']): Promise<AnySession> {
  const session = await create(route);
  await session.fetchPhotos(isBook(session.project()) ? [] : photosIn(session.project()));
  return session;
}
