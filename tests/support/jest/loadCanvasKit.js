// Starts Skia inside the test's sandbox, so that its `instanceof` checks know the test's arrays.
const startCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

module.exports = async () => {
  global.CanvasKit = await startCanvasKit({
    instantiateWasm(imports, onReady) {
      WebAssembly.instantiate(global.testPhone.compiledWasm, imports).then(onReady);
      return {};
    },
  });
};
