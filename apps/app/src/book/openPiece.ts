import { piecesFrom, withPiecesAt, type Place } from '@puzzle-book/engine/book/sections';
import { lookOf } from '@puzzle-book/engine/book/sheets';
import { trimInches } from '@puzzle-book/engine/book/kdp';
import { UserError } from '@puzzle-book/engine/core/errors';
import { newProject } from '@puzzle-book/engine/library/project';
import { toolOf } from '@puzzle-book/engine/tools/registry';
import { shapeFault } from '@puzzle-book/engine/tools/validation';
import { createSession, type AnySession } from '../session/session';
import type { BookSession } from './workshop';

/** One puzzle of a book, for its tool's own editor. Each change goes straight into the book, as one step of its Undo. */
export function openPiece(owner: BookSession, place: Place): AnySession {
  const { id, updatedAt, payload: book } = owner.project();
  const section = book.sections[place.section];
  const tool = toolOf(section);
  const payload = { ...section.pieces[place.at].payload, ...lookOf(book, section) };
  if (shapeFault(tool.schema, payload))
    throw new UserError('This puzzle is damaged. Remove it from the book.');
  const project = newProject(tool, id, updatedAt, payload);
  const size = trimInches(book.trim).width < 7 ? '6x9' : '8_5x11';
  const session = createSession(
    {
      project: { ...project, pageSetup: { ...project.pageSetup, size, marginMm: book.marginMm } },
      base: 0,
      owner,
    },
    owner.fonts,
  );
  let count = 1;
  owner.endStep();
  session.store.subscribe(({ history }, before) => {
    if (history.present.payload === before.history.present.payload) return;
    const pieces = piecesFrom(tool, history.present.payload);
    owner.set(withPiecesAt(owner.project().payload, place, count, pieces), 'piece');
    count = pieces.length;
  });
  return session;
}
