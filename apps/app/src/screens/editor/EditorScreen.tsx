import { messageOf } from '@puzzle-book/engine/core/errors';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { isBookSession } from '../../book/workshop';
import type { ScreenProps } from '../../routes';
import { openSession, openSessions } from '../../session/open';
import type { AnySession, Session } from '../../session/session';
import { Notice } from '../../ui/Notice';
import { Header, Screen, Scroller } from '../../ui/Screen';
import { usePalette } from '../../ui/theme';
import { BookEditor } from '../book/BookEditor';
import { Editor } from './Editor';

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>) {
  // The route follows the project when it is saved as a copy. That must not open it again.
  const [opening] = useState(route.params);
  const [session, setSession] = useState<AnySession>();
  const [fault, setFault] = useState<string>();
  const { secondary } = usePalette();

  useEffect(() => {
    openSession(opening).then(setSession, (error: unknown) => setFault(messageOf(error)));
  }, [opening]);

  useEffect(() => {
    if (!session) return;
    openSessions.set(route.key, session);
    return () => {
      openSessions.delete(route.key);
      session.close();
    };
  }, [session, route.key]);

  return (
    <Screen>
      {session && isBookSession(session) ? (
        <BookEditor session={session} navigation={navigation} route={route} />
      ) : session ? (
        <Editor session={session as Session} navigation={navigation} route={route} />
      ) : (
        <>
          <Header title={fault ? 'Project' : 'Opening…'} onBack={() => navigation.goBack()} />
          <Scroller>
            {fault ? (
              <Notice kind="error" message={`This project cannot be opened. ${fault}`} />
            ) : (
              <ActivityIndicator aria-label="Opening" color={secondary} />
            )}
          </Scroller>
        </>
      )}
    </Screen>
  );
}
