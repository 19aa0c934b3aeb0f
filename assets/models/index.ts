import type { PhotoModelName } from '@/types/photoAnalysis';

import classifier from './classifier.tflite';
import locator from './locator.tflite';

export const MODEL_ASSETS: Record<PhotoModelName, number> = { locator, classifier };
