const CanvasKitInit = require('canvaskit-wasm/bin/full/canvaskit');
const preset = require('jest-expo/src/preset/nativeEnvironment');

/** CanvasKit stands in for the phone's native Skia. */
module.exports = class extends (preset.default ?? preset) {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await CanvasKitInit();
  }
};
