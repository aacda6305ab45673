import { messageOf, UserError } from '@puzzle-book/engine/core/errors';
import { wait, type Job } from '@puzzle-book/engine/core/job';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { readSamplePhoto } from '../../platform/assets';
import type { Picked } from '../../platform/pickFile';
import { isPhotoAccessDenied, pickPhotos } from '../../platform/pickPhoto';
import { useDroppedFiles } from '../../platform/window';
import { keepPhoto } from '../../session/photos';
import { useTask } from '../../ui/useTask';

export type PhotoPicker = ReturnType<typeof usePhotoIntake>;

interface Intake {
  several: boolean;
  /** Hears of each photo once it is in the library. */
  onPhoto: (photo: Awaited<ReturnType<typeof keepPhoto>>) => Promise<void> | void;
}

/** Of several files, those that can be read are taken, and the others are named. */
function* takeAll(files: Picked[], { onPhoto }: Intake): Job<void> {
  const faults: string[] = [];
  for (const [at, { name, read }] of files.entries()) {
    yield at / files.length;
    try {
      yield* wait(onPhoto(yield* wait(read().then(keepPhoto))));
    } catch (error) {
      if (files.length === 1 || !(error instanceof UserError)) throw error;
      faults.push(`${name}: ${messageOf(error)}`);
    }
  }
  if (faults.length > 0) throw new UserError(faults.join('\n'));
}

/** Picking and dropping photos. With `null`, it takes none. */
export function usePhotoIntake(intake: Intake | null) {
  const listening = intake !== null;
  const task = useTask();
  const [denied, setDenied] = useState(false);
  const [asked, setAsked] = useState(false);

  useEffect(() => {
    if (!listening) return;
    const check = () => void isPhotoAccessDenied().then(setDenied);
    check();
    // The user may come back from Settings.
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, [listening]);

  function take(files: Picked[]) {
    if (intake && files.length > 0)
      task.start((run) => run(takeAll(intake.several ? files : files.slice(0, 1), intake)));
  }
  useDroppedFiles(useIsFocused() && listening ? take : null);

  return {
    task,
    denied,
    asked,
    // The task starts only once there is a file: a browser may never report a picker that was closed.
    pick() {
      setAsked(true);
      pickPhotos(intake?.several ?? false).then(
        (files) => {
          setDenied(files === 'denied');
          if (files !== 'denied') take(files);
        },
        (error: unknown) => task.start(() => Promise.reject(error)),
      );
    },
    trySample: () => take([{ name: 'The example', read: readSamplePhoto }]),
  };
}
