import { Cancelled, UserError } from '@puzzle-book/engine/core/errors';
import { copyName, SaveConflict } from '@puzzle-book/engine/library/projects';
import { problemsOf } from '@puzzle-book/engine/tools/validation';
import { isBookSession, workshopOf } from '../book/workshop';
import { library } from '../library';
import { host } from '../platform/host';
import { painter } from '../platform/painter';
import type { Ask } from '../ui/Dialog';
import { startHistory } from './history';
import { previewOf } from './pages';
import { isDirty, type AnySession, type Session } from './session';

const THUMBNAIL_DPI = 24;

async function store(session: AnySession, base: number): Promise<void> {
  const project = session.project();
  const page = isBookSession(session)
    ? workshopOf(session).store.getState().proof?.cover.front
    : previewOf(session as Session, project).pages.at(0);
  const thumbnail = page ? await painter.pngOf(page, THUMBNAIL_DPI) : null;
  // A draft that outlives the save, by a kill, is then the same as it, and is known to be spent.
  await session.drafts.flush();
  const { revision } = await library.saveProject(project, base, thumbnail);
  // The next change starts a new undo step, so that Undo can return to what was saved.
  session.endStep();
  session.update({ clean: project, base: revision });
  // Not awaited: the screen already says “Saved”, and the next tap must not find the editor busy.
  void session.drafts.flush();
}

/** Throws `Cancelled` if the user backs out of a conflict. Whatever fails, the draft stays. */
export async function saveSession(session: AnySession, ask: Ask): Promise<void> {
  const state = session.store.getState();
  if (state.base > 0 && !isDirty(state) && (await library.loadProject(session.project().id))) return;
  const problem = problemsOf(session.tool, session.project().payload).find(({ unfinished }) => !unfinished);
  if (problem) throw new UserError(`Not saved. Fix this first: ${problem.message}`);
  try {
    await store(session, state.base);
  } catch (error) {
    if (!(error instanceof SaveConflict)) throw error;
    const answer = await ask({
      title: 'There is a newer save',
      message: 'This project was saved again, perhaps in another tab, after you began these changes.',
      answers: ['Cancel', 'Replace it', 'Keep both'],
    });
    if (answer === 'Cancel') throw new Cancelled();
    if (answer === 'Replace it') return store(session, error.revision);
    const project = session.project();
    const copy = { ...project, id: host.newId(), name: copyName(project.name), createdAt: host.now() };
    session.update({ history: startHistory(copy), base: 0 });
    await store(session, 0);
  }
}
