import { Asset } from 'expo-asset';
import samplePhoto from '../../../../examples/coffee.jpg';
import { readUri } from './uris';

export async function readAsset(module: number): Promise<Uint8Array> {
  const asset = await Asset.fromModule(module).downloadAsync();
  return readUri(asset.localUri ?? asset.uri);
}

export const readSamplePhoto = (): Promise<Uint8Array> => readAsset(samplePhoto);
