import { isPictureTool, type PicturePayload } from '@puzzle-book/engine/tools/pictureTool';
import { dequal } from 'dequal/lite';
import type { Session } from '../../session/session';
import { usePhotoIntake } from './usePhotoIntake';

/** For the one photo of a project. It does nothing for a tool that takes none. */
export function usePhotoPicker(session: Session) {
  const { tool } = session;
  return usePhotoIntake(
    isPictureTool(tool)
      ? {
          several: false,
          async onPhoto(photo) {
            // A photo picked in place of a missing one of its size is most likely the same, so its crop still holds.
            const isSame =
              session.lacksPhoto() &&
              dequal((session.project().payload as PicturePayload).sourceSize, photo.sourceSize);
            await session.fetchPhotos([photo.sourceUri]);
            const settings: Partial<PicturePayload> = { ...(!isSame && tool.placedOnPhoto), ...photo };
            session.set(settings);
          },
        }
      : null,
  );
}
