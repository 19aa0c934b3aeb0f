import type { ReactNode } from 'react';

import { useSetting } from '@/hooks/useSettings';

import { Paywall } from './Paywall';
import type { ProFeature } from './ProFeatures';

/** Wraps a whole Pro screen. A free angler meets the Paywall there, and the screen once they buy. */
export function ProOnly({ feature, children }: { feature: ProFeature; children: ReactNode }) {
  return useSetting('isPro') ? children : <Paywall feature={feature} />;
}
