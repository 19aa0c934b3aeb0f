import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { MODEL_ASSETS } from '@/assets/models';
import type { PhotoModelName, RunModel } from '@/types/photoAnalysis';
import { memoizeAsync } from '@/utils/memoizeAsync';

const loadModel = memoizeAsync(async (name: PhotoModelName) => {
  // The library's Android loader cannot read a resource, so the asset is first copied to a file.
  const { localUri } = await Asset.fromModule(MODEL_ASSETS[name]).downloadAsync();
  if (!localUri) throw new Error(`The asset of model "${name}" has no localUri.`);
  return loadTensorflowModel({ url: localUri }, []);
});

let previousRun: Promise<unknown> = Promise.resolve();

/** Runs are serialized and their outputs copied, because a model reuses its buffers. */
export const runModel: RunModel = (name, input) => {
  const run = Promise.allSettled([previousRun]).then(async () => {
    const model = await loadModel(name);
    const outputs = await model.run([input.buffer]);
    return outputs.map((buffer) => new Float32Array(buffer).slice());
  });
  previousRun = run;
  return run;
};
