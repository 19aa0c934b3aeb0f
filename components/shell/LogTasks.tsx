import { useConditionsBackfill } from '@/hooks/useConditionsBackfill';
import { useDriftReconciliation } from '@/hooks/useDrift';

/** Runs the log's background work for as long as the app is mounted. */
export function LogTasks() {
  useConditionsBackfill();
  useDriftReconciliation();
  return null;
}
