import { UserError } from '@puzzle-book/engine/core/errors';
import { MISSING_PHOTO } from '@puzzle-book/engine/page/pictures';
import type { BasePayload } from '@puzzle-book/engine/tools/tool';
import { problemsOf, type Problem } from '@puzzle-book/engine/tools/validation';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useCloseGuard } from '../../platform/window';
import type { ScreenProps } from '../../routes';
import { previewOf } from '../../session/pages';
import { saveSession } from '../../session/save';
import { isDirty, type Session } from '../../session/session';
import { addTyped } from '../../tools/shared/entries';
import { useQuestion } from '../../ui/Dialog';
import { useTask, type RunJob } from '../../ui/useTask';
import { useGeneration } from './useGeneration';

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

  usePreventRemove(useStore(session.store, isDirty), ({ data }) => {
    task.cancel();
    void ask({
      title: 'Save your changes?',
      message: `“${session.project().name}” has changes that are not saved.`,
      answers: ['Stay', 'Discard', 'Save'],
    }).then((answer) => {
      if (answer === 'Stay') return;
      task.start(async () => {
        await (answer === 'Save' ? save() : session.discard());
        navigation.dispatch(data.action);
      });
    });
  });

  useCloseGuard(session.drafts.isBehind);
  useEffect(() => {
    // A phone may kill the app at any time once it is out of sight.
    const subscription = AppState.addEventListener('change', () => void session.drafts.flush());
    return () => subscription.remove();
  }, [session]);

  return {
    task,
    dialog,
    making: generation.making,
    carryOn: () => task.start((run) => generate(run, 'where it stopped')),
    save: () => task.start(save),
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
