import { UserError } from '@puzzle-book/engine/core/errors';
import { MISSING_PHOTO } from '@puzzle-book/engine/page/pictures';
import type { BasePayload } from '@puzzle-book/engine/tools/tool';
import { problemsOf, type Problem } from '@puzzle-book/engine/tools/validation';
import type { ScreenProps } from '../../routes';
import { previewOf } from '../../session/pages';
import { saveSession } from '../../session/save';
import type { Session } from '../../session/session';
import { addTyped } from '../../tools/shared/entries';
import { useQuestion } from '../../ui/Dialog';
import { useTask, type RunJob } from '../../ui/useTask';
import { useGeneration } from './useGeneration';
import { useKeeping } from './useKeeping';

export interface EditorProps extends ScreenProps<'Editor'> {
  session: Session;
}

/** Generate, Save, Export and leaving. `reveal` brings the field of a problem into view. */
export function useEditorActions(
  { session, navigation, route }: EditorProps,
  reveal: (problem: Problem) => void,
) {
  const { tool } = session;
  const task = useTask();
  const [dialog, ask] = useQuestion();
  const generation = useGeneration(session);

  /** Takes in what is still in the entry box, and stops at the first problem that `blocks`. */
  function prepare(blocks: (problem: Problem) => boolean) {
    addTyped(session);
    const problems = problemsOf(tool, session.project().payload).filter(blocks);
    const problem = problems.find(({ unfinished }) => !unfinished) ?? problems.at(0);
    if (!problem) return;
    reveal(problem);
    throw new UserError(problem.unfinished ? problem.message : 'Fix the fault marked in red first.');
  }

  async function generate(run: RunJob, from: 'afresh' | 'where it stopped' = 'afresh') {
    prepare(() => true);
    await generation.make(run, from);
  }

  async function save() {
    prepare(({ unfinished }) => !unfinished);
    await saveSession(session, ask);
  }

  useKeeping(session, { navigation, task, ask, save });

  // A puzzle of a book is kept by the book, so all that is left is to go back to it.
  async function finish() {
    addTyped(session);
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    task,
    dialog,
    making: generation.making,
    carryOn: () => task.start((run) => generate(run, 'where it stopped')),
    save: () => task.startNext(session.isInBook ? finish : save),
    generate(settings: Partial<BasePayload> = {}) {
      session.set(settings);
      task.start(generate);
    },
    openExport: () =>
      task.start(async (run) => {
        prepare(() => true);
        if (!tool.isGenerated(session.project().payload)) await generate(run);
        // A refusal is already on show in place of the page.
        const { refusal } = previewOf(session, session.project());
        if (refusal)
          throw new UserError(refusal === MISSING_PHOTO ? refusal : 'This does not fit the page yet.');
        navigation.navigate('Export', { editor: route.key });
      }),
  };
}
