// What React Native and Expo give an app, and the bare Hermes VM does not.
/* global print */
import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js';
import { toByteArray } from 'base64-js';

class Blob {
  constructor([bytes]) {
    this.bytes = new Uint8Array(bytes);
    this.size = this.bytes.length;
  }
  async arrayBuffer() {
    return this.bytes.slice().buffer;
  }
}

const atob = (text) => Array.from(toByteArray(text), (byte) => String.fromCharCode(byte)).join('');

function at(index) {
  return this[index < 0 ? this.length + index : index];
}

// Today's Hermes has `at`; release 0.12 is older than that.
for (const type of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
  Object.defineProperty(type.prototype, 'at', { value: at, writable: true, configurable: true });
}

Object.assign(globalThis, {
  atob,
  Blob,
  TextDecoder,
  TextEncoder,
  console: { log: print, info: print, warn: print, error: print },
  performance: { now: Date.now },
  queueMicrotask: (task) => void Promise.resolve().then(task),
});
