// Stand-ins for the native modules, written from their types. The app's own phone code runs above them.
/* global jest */

jest.mock('expo-file-system', () => require('./fileSystem'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

jest.mock('@shopify/react-native-skia', () => {
  const Skia = require('@shopify/react-native-skia/lib/commonjs/skia/web').JsiSkApi(global.CanvasKit);
  function createPicture(draw, size) {
    const recorder = Skia.PictureRecorder();
    draw(recorder.beginRecording({ x: 0, y: 0, ...size }));
    return recorder.finishRecordingAsPicture();
  }
  return { Skia, createPicture, Canvas: require('react-native').View, Picture: () => null };
});

// Jest turns a font import into a number, with no file behind it.
jest.mock('../platform/faceAssets', () => {
  const { faceModule, FAMILY_IDS } = require('@puzzle-book/engine/page/families');
  const modules = FAMILY_IDS.flatMap((family) =>
    ['regular', 'bold'].map((weight) => faceModule(family, weight)),
  );
  const FACE_ASSETS = Object.fromEntries(modules.map((name) => [/(\w+)\.ttf/.exec(name)[1], name]));
  return { FACE_ASSETS };
});
jest.mock('../platform/assets', () => {
  const readAsset = async (name) => new Uint8Array(require('node:fs').readFileSync(require.resolve(name)));
  return { readAsset, readSamplePhoto: () => readAsset('../../../../examples/coffee.jpg') };
});
