import { messageOf } from '@puzzle-book/engine/core/errors';
import type { ProjectRow } from '@puzzle-book/engine/library/projects';
import type { Listing } from '@puzzle-book/engine/library/rows';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { library } from '../../library';

export type Shelves = Listing<ProjectRow> & {
  unsaved: Awaited<ReturnType<typeof library.readDrafts>>;
  needsBackup: boolean;
};

const LONG_WITHOUT_BACKUP_MS = 7 * 24 * 60 * 60 * 1000;

/** Only in a browser, where clearing the site's data erases the library. */
async function needsBackup(projects: ProjectRow[]): Promise<boolean> {
  if (Platform.OS !== 'web') return false;
  const last = (await library.lastBackup()) ?? '';
  const longAgo = new Date(Date.now() - LONG_WITHOUT_BACKUP_MS).toISOString();
  if (last >= longAgo) return false;
  const work = [...projects, ...(await library.listNotes()).rows];
  return work.some(({ createdAt, updatedAt }) => updatedAt > last && createdAt < longAgo);
}

async function readShelves(): Promise<Shelves> {
  const [listing, unsaved] = await Promise.all([library.listProjects(), library.readDrafts()]);
  return { ...listing, unsaved, needsBackup: await needsBackup(listing.rows) };
}

/** What Home lists. It is read again whenever Home comes back into view, since another tab may have saved. */
export function useShelves() {
  const [shelves, setShelves] = useState<Shelves>();
  const [fault, setFault] = useState<string>();
  const refresh = useCallback(() => {
    readShelves().then(
      (read) => {
        setShelves(read);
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
