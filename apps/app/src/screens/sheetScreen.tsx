import { useEffect, type ComponentType } from 'react';
import type { ScreenProps } from '../routes';
import { openSessions } from '../session/open';
import type { AnySession } from '../session/session';

export interface SheetProps {
  session: AnySession;
  onClose: () => void;
}

/** A modal screen over an editor. If that editor is gone, as after the browser's Forward button, it closes. */
export const sheetScreen = (Content: ComponentType<SheetProps>) =>
  function SheetScreen({ navigation, route }: ScreenProps<'PageSetup' | 'Export'>) {
    const session = openSessions.get(route.params.editor);
    useEffect(() => {
      if (!session) navigation.goBack();
    }, [session, navigation]);
    return session ? (
      <Content session={session} onClose={() => navigation.isFocused() && navigation.goBack()} />
    ) : null;
  };
