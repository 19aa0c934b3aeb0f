import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

import type { Ports } from '@/types/ports';

import { locator } from './locator';
import { pickDocument } from './pickDocument';

/** The adapters whose libraries also run in a browser. */
export const commonPorts = {
  clock: { now: () => Date.now() },
  locator,
  // React Native has no crypto.getRandomValues for uuid to find.
  newId: () => v4({ random: getRandomValues(new Uint8Array(16)) }),
  pickDocument,
} satisfies Partial<Ports>;
