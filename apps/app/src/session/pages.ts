import { UserError } from '@puzzle-book/engine/core/errors';
import type { Project } from '@puzzle-book/engine/library/project';
import type { Page } from '@puzzle-book/engine/page/model';
import { MISSING_PHOTO, picturesOn } from '@puzzle-book/engine/page/pictures';
import { pagesOf } from '@puzzle-book/engine/tools/make';
import { withoutFaultyTexts } from '@puzzle-book/engine/tools/validation';
import { painter } from '../platform/painter';
import type { Session } from './session';

export interface Preview {
  pages: Page[];
  /** Why there are no pages. */
  refusal?: string;
}

const previews = new WeakMap<Project, Preview>();

function layOut({ tool, fonts }: Session, { payload, pageSetup }: Project): Preview {
  try {
    const { pages, answerPages } = pagesOf(tool, withoutFaultyTexts(tool, payload), pageSetup, fonts);
    const lacksPhoto =
      tool.photos && pages.flatMap(picturesOn).some(({ photo }) => !painter.has(photo.sourceUri));
    return lacksPhoto ? { pages: [], refusal: MISSING_PHOTO } : { pages: [...pages, ...answerPages] };
  } catch (error) {
    if (error instanceof UserError) return { pages: [], refusal: error.message };
    throw error;
  }
}

/** Every page of a project, laid out once however many screens show it. */
export function previewOf(session: Session, project: Project): Preview {
  const preview = previews.get(project) ?? layOut(session, project);
  previews.set(project, preview);
  return preview;
}
