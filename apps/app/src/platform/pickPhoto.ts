import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { picked, type Picked } from './pickFile';
import { readUri } from './uris';

/** Android turns a HEIC photo into a JPEG only when it is asked for less than full quality. */
const QUALITY = 0.98;

export const isPhotoAccessDenied = async (): Promise<boolean> =>
  (await getMediaLibraryPermissionsAsync()).status === 'denied';

/** Empty if the user cancels. */
export async function pickPhotos(several: boolean): Promise<Picked[] | 'denied'> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: several,
    orderedSelection: several,
    quality: QUALITY,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map(({ fileName, fileSize = 0, uri }) =>
    picked(fileName ?? 'A photo', fileSize, () => readUri(uri)),
  );
}
