import { Asset } from 'expo-asset';
import samplePhoto from '../../../../examples/coffee.jpg';
import { readUri } from './uris';

export async function readAsset(module: number): Promise<Uint8Array> {
  // In an Android release, `fromModule` marks an image as downloaded, with a resource's name in place of a file.
  const asset = await new Asset(Asset.fromModule(module)).downloadAsync();
  return readUri(asset.localUri ?? asset.uri);
}

export const readSamplePhoto = (): Promise<Uint8Array> => readAsset(samplePhoto);
