import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useCloseGuard } from '../../platform/window';
import type { ScreenProps } from '../../routes';
import { isDirty, type AnySession } from '../../session/session';
import type { Ask } from '../../ui/Dialog';
import type { Task } from '../../ui/useTask';

interface Keeping {
  navigation: ScreenProps<'Editor'>['navigation'];
  task: Task;
  ask: Ask;
  save: () => Promise<void>;
}

/** Sees that no way of leaving an editor loses its work. */
export function useKeeping(session: AnySession, { navigation, task, ask, save }: Keeping): void {
  usePreventRemove(useStore(session.store, isDirty) && !session.isInBook, ({ data }) => {
    task.cancel();
    void ask({
      title: 'Save your changes?',
      message: `“${session.project().name}” has changes that are not saved.`,
      answers: ['Stay', 'Discard', 'Save'],
    }).then((answer) => {
      if (answer === 'Stay') return;
      task.startNext(async () => {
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
}
