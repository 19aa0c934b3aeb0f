import { useEffect } from 'react';

import { BackgroundSync } from '@/components/account/BackgroundSync';
import { useConditionsBackfill } from '@/hooks/useConditionsBackfill';
import { useDeviceUpdates } from '@/hooks/useDeviceIntegration';
import { useDriftReconciliation } from '@/hooks/useDrift';
import { useGuideTextPreload } from '@/hooks/useGuideText';
import { usePhone } from '@/hooks/usePhone';
import { useTabPrefetch } from '@/hooks/useTabPrefetch';
import { waitForIdle } from '@/hooks/waitForIdle';

/** Runs the work that continues on every screen. It renders nothing visible. */
export function BackgroundTasks() {
  const { crashes } = usePhone();
  useConditionsBackfill();
  useDriftReconciliation();
  useDeviceUpdates();
  useTabPrefetch();
  useGuideTextPreload('fish');
  useEffect(() => void preloadModules().catch(crashes.record), [crashes]);
  return <BackgroundSync />;
}

/** Evaluates modules that would otherwise delay the first form, save and visit to the Guide. */
async function preloadModules(): Promise<void> {
  await waitForIdle();
  await import('@/domain/records/schemas');
  await waitForIdle();
  await import('@/domain/sync/mediaKeysOf');
  await waitForIdle();
  await import('@/data/guide/entries');
}
