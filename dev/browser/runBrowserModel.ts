import { Asset } from 'expo-asset';

import { MODEL_ASSETS } from '@/assets/models';

import { createLiteRtRunner } from '../createLiteRtRunner';

export const runBrowserModel = createLiteRtRunner({
  // dev/metro.config.js copies the runtime here from node_modules.
  prepareRuntime: () => '/litert/',
  getModelSource: (name) => Asset.fromModule(MODEL_ASSETS[name]).uri,
});
