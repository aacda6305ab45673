import { mdiRedo, mdiUndo } from '@mdi/js';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShortcuts } from '../../platform/window';
import type { ScreenProps } from '../../routes';
import { isDirty, type AnySession } from '../../session/session';
import { Button, IconButton } from '../../ui/Button';
import { Header } from '../../ui/Screen';
import { Text } from '../../ui/Text';

interface Props {
  session: AnySession;
  onSave: () => void;
  children?: ReactNode;
}

export function EditorHeader({ session, onSave, children }: Props) {
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const state = useStore(session.store);
  const { past, present: project, future } = state.history;
  useShortcuts(useIsFocused() ? { save: onSave, undo: session.undo, redo: session.redo } : null);
  useEffect(() => navigation.setParams({ id: project.id }), [navigation, project.id]);
  return (
    <Header title={project.name} onBack={session.isInBook ? onSave : () => navigation.goBack()}>
      <IconButton icon={mdiUndo} label="Undo" disabled={past.length === 0} onPress={session.undo} />
      <IconButton icon={mdiRedo} label="Redo" disabled={future.length === 0} onPress={session.redo} />
      {children}
      {state.base > 0 && !isDirty(state) ? (
        <Text role="status" tone="secondary" style={{ minWidth: 56, textAlign: 'center' }}>
          Saved
        </Text>
      ) : session.isInBook ? null : (
        <Button kind="link" label="Save" onPress={onSave} style={{ minWidth: 56 }} />
      )}
    </Header>
  );
}
