import { useEffect, useRef, useState } from 'react';

import type { Phone } from '@/services/phone';
import { roundTo } from '@/utils/maths';
import { createProgressReporter, yieldToEventLoop, type ReportProgress } from '@/utils/progress';

import { useAction } from './useAction';

type TaskKind = 'reading' | 'updating' | 'exporting' | 'importing' | 'undoing' | 'restoring';
type Task = (phone: Phone, reportProgress: ReportProgress) => Promise<void>;

/** These write no records, so they can stop at any point. The others finish even if the user leaves. */
const CANCELLABLE_KINDS: TaskKind[] = ['reading', 'updating', 'exporting'];

export interface TaskProgress {
  kind: TaskKind;
  share: number;
  cancel?: () => void;
}

/** Runs one long import or export task at a time. `progress` is `null` while there is none to show. */
export function useTransferTask() {
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const cancelRef = useRef<TaskProgress['cancel']>(undefined);
  useEffect(() => () => cancelRef.current?.(), []);

  const { run: runTask } = useAction(async (phone, kind: TaskKind, task: Task) => {
    const controller = new AbortController();
    const cancel = CANCELLABLE_KINDS.includes(kind) ? () => controller.abort() : undefined;
    cancelRef.current = cancel;
    function showProgress(exactShare: number) {
      // Whole percents limit a task to a hundred renders.
      const share = roundTo(exactShare, 2);
      setProgress((shown) => (shown?.share === share ? shown : { kind, share, cancel }));
    }
    // Most updates finish within a frame, and a progress bar for them would only flicker.
    if (kind !== 'updating') {
      showProgress(0);
      await yieldToEventLoop();
    }
    try {
      await task(phone, createProgressReporter(showProgress, controller.signal));
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      setProgress(null);
    }
  });

  return { progress, runTask };
}
