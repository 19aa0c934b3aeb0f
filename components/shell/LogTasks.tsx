import { useDriftReconciliation } from '@/hooks/useDrift';

/** Runs the log's background work for as long as the app is mounted. */
export function LogTasks() {
  useDriftReconciliation();
  return null;
}
