import { Asset } from 'expo-asset';
import { disk } from '../testing/fileSystem';

test('an image that an Android release holds as a resource is copied out before it is read', async () => {
  const resource = new Asset({ name: 'coffee', type: 'jpg', uri: 'examples_coffee' });
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue(Object.assign(resource, { downloaded: true, localUri: resource.uri }));
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function () {
    return this.downloaded ? this : Object.assign(this, { localUri: `file:///cache/${this.uri}.jpg` });
  });
  disk.files.set('file:///cache/examples_coffee.jpg', Uint8Array.of(1, 2, 3));
  expect([...(await jest.requireActual('./assets').readSamplePhoto())]).toEqual([1, 2, 3]);
});
