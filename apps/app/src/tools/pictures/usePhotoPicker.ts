import { isPictureTool, type PicturePayload } from '@puzzle-book/engine/tools/pictureTool';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { library } from '../../library';
import { readSamplePhoto } from '../../platform/assets';
import type { PickedFile } from '../../platform/pickFile';
import { isPhotoAccessDenied, pickPhoto } from '../../platform/pickPhoto';
import { loadSkia } from '../../platform/skia';
import { scheduler, useDroppedFile } from '../../platform/window';
import type { Session } from '../../session/session';
import { useTask } from '../../ui/useTask';

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;

async function adoptPhoto(session: Session, file: Uint8Array): Promise<void> {
  // Decoding a large photo holds the screen, so it first shows that it is busy.
  await scheduler.rest();
  const { importPhoto } = await import('@puzzle-book/engine/export/importPhoto');
  const { bytes, extension, size } = await importPhoto(file, loadSkia);
  const sourceUri = await library.addPhoto(bytes, extension);
  const before = session.project().payload as PicturePayload;
  // A photo picked in place of a missing one of its size is most likely the same, so its crop still holds.
  const isSame =
    session.lacksPhoto() &&
    before.sourceSize.width === size.width &&
    before.sourceSize.height === size.height;
  session.holdPhoto(sourceUri, bytes);
  const settings: Partial<PicturePayload> = { sourceUri, sourceSize: size };
  session.set({ ...(!isSame && isPictureTool(session.tool) && session.tool.placedOnPhoto), ...settings });
}

/** It does nothing for a tool that takes no photo. */
export function usePhotoPicker(session: Session) {
  const takesPhotos = isPictureTool(session.tool);
  const task = useTask();
  const [denied, setDenied] = useState(false);

  useEffect(() => {
    if (!takesPhotos) return;
    const check = () => void isPhotoAccessDenied().then(setDenied);
    check();
    // The user may come back from Settings.
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, [takesPhotos]);

  // The task starts only once there is a file: a browser may never report a picker that was closed.
  const take = (picking: Promise<PickedFile | 'denied' | null>) =>
    void picking.then(
      (file) => {
        setDenied(file === 'denied');
        if (file && file !== 'denied') task.start(() => adoptPhoto(session, file.bytes));
      },
      (error: unknown) => task.start(() => Promise.reject(error)),
    );
  useDroppedFile(useIsFocused() && takesPhotos ? take : null);

  return {
    task,
    denied,
    pick: () => take(pickPhoto()),
    trySample: () => task.start(async () => adoptPhoto(session, await readSamplePhoto())),
  };
}
