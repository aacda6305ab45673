import { createRequire } from 'node:module';
import { PNG } from 'pngjs';

const require = createRequire(import.meta.url);
const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');

export const graphics = {
  skia: JsiSkApi(await require('canvaskit-wasm/bin/full/canvaskit')()),
  isNative: false,
};

export const pngOf = ({ width, height, rgba }) => PNG.sync.write({ width, height, data: Buffer.from(rgba) });
