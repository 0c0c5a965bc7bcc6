// Encodes a Skia image on a thread of its own, so that the screen stays alive.
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

let worker;

function encode(image, format) {
  'worklet';
  return image.encodeToBytes(format);
}

export function encodeOnWorker(image, format) {
  // Its event loop would wake every frame for as long as the app runs.
  worker ??= createWorkletRuntime({ name: 'encoder', enableEventLoop: false });
  return runOnRuntimeAsync(worker, encode, image, format);
}
