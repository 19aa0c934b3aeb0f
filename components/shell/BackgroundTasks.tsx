import { useEffect } from 'react';

import { BackgroundSync } from '@/components/account/BackgroundSync';
import { useConditionsBackfill } from '@/hooks/useConditionsBackfill';
import { useDeviceUpdates } from '@/hooks/useDeviceIntegration';
import { useDriftReconciliation } from '@/hooks/useDrift';

/** Runs the work that continues on every screen. It renders nothing visible. */
export function BackgroundTasks() {
  useConditionsBackfill();
  useDriftReconciliation();
  useDeviceUpdates();
  useEffect(preloadRecordSchemas, []);
  return <BackgroundSync />;
}

/** Loading zod and building the schemas would otherwise delay the first form and the first save. */
function preloadRecordSchemas(): void {
  void import('@/domain/records/schemas');
}
