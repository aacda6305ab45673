import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { readPicked, type PickedFile } from './pickFile';
import { readUri } from './uris';

/** Android turns a HEIC photo into a JPEG only when it is asked for less than full quality. */
const QUALITY = 0.98;

export const isPhotoAccessDenied = async (): Promise<boolean> =>
  (await getMediaLibraryPermissionsAsync()).status === 'denied';

/** `null` if the user cancels. */
export async function pickPhoto(): Promise<PickedFile | 'denied' | null> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: QUALITY,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const [asset] = assets ?? [];
  return asset
    ? readPicked(asset.fileName ?? 'This photo', asset.fileSize ?? 0, () => readUri(asset.uri))
    : null;
}
