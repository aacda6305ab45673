import { messageOf } from '@puzzle-book/engine/core/errors';
import type { StoredDraft } from '@puzzle-book/engine/library/drafts';
import type { ProjectRow } from '@puzzle-book/engine/library/projects';
import type { Listing } from '@puzzle-book/engine/library/rows';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { library } from '../../library';

export type Shelves = Listing<ProjectRow> & { drafts: StoredDraft[] };

/** What Home lists. It is read again whenever Home comes back into view, since another tab may have saved. */
export function useShelves() {
  const [shelves, setShelves] = useState<Shelves>();
  const [fault, setFault] = useState<string>();
  const refresh = useCallback(() => {
    Promise.all([library.listProjects(), library.listDrafts()]).then(
      ([listing, drafts]) => {
        setShelves({ ...listing, drafts });
        setFault(undefined);
      },
      (error: unknown) => setFault(messageOf(error)),
    );
  }, []);
  useFocusEffect(
    useCallback(() => {
      refresh();
      const subscription = AppState.addEventListener('change', (state) => state === 'active' && refresh());
      return () => subscription.remove();
    }, [refresh]),
  );
  return { shelves, fault, refresh };
}
