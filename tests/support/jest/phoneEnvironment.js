// React Native's test environment, plus Skia's compiled wasm and a folder to be the phone's disk.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const WASM_FILE = require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm');

let compiledWasm;

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    compiledWasm ??= await WebAssembly.compile(fs.readFileSync(WASM_FILE));
    this.folder = fs.mkdtempSync(path.join(os.tmpdir(), 'social-drawing-phone-'));
    this.global.testPhone = { compiledWasm, folder: this.folder };
  }

  async teardown() {
    fs.rmSync(this.folder, { recursive: true, force: true });
    await super.teardown();
  }
};
