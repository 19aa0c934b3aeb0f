import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listImports } from '@/db/importHistory';
import { FileRefusedError } from '@/domain/transfer/FileRefusedError';
import { commitImport } from '@/services/transfer/commitImport';
import { describeRefusal } from '@/services/transfer/describeImport';
import type { OpenedBackup, OpenedLog } from '@/services/transfer/openImportFile';
import {
  restoreBackup,
  type RestoreOptions,
  type RestoreSummary,
} from '@/services/transfer/restoreBackup';
import { undoImport } from '@/services/transfer/undoImport';
import { settingsStore } from '@/store/settingsStore';
import type { ImportChoices, ImportHistoryEntry } from '@/types/transfer';

import { getDeviceTimeZone } from './deviceCalendar';
import { useAction } from './useAction';
import { useStored } from './useStored';
import { showToast } from './useToast';
import { useTransferTask } from './useTransferTask';

export { describeProblem, describeQuestion } from '@/services/transfer/describeImport';
export type { OpenedBackup, OpenedLog };

type ImportState =
  | { type: 'start'; refusal: string | null }
  | OpenedLog
  | OpenedBackup
  | { type: 'imported'; entry: ImportHistoryEntry }
  | { type: 'restored'; summary: RestoreSummary };

const START_STATE: ImportState = { type: 'start', refusal: null };
/** Phones have no reliable media type for GPX or CSV, so the content decides. */
const ANY_MEDIA_TYPE = '*/*';

const loadImporter = () => import('@/services/transfer/openImportFile');

/** Newest first; `undefined` while loading. */
export function useImportHistory(): ImportHistoryEntry[] | undefined {
  return useStored(['imports'], ['imports'], listImports);
}

/** The steps from picking a file to importing or restoring it. */
export function useImport() {
  const { t } = useTranslation();
  const [state, setState] = useState(START_STATE);
  const { progress, runTask } = useTransferTask();

  const { run: chooseFile } = useAction(async ({ pickDocument }) => {
    const file = await pickDocument([ANY_MEDIA_TYPE]);
    if (!file) return;
    setState(START_STATE);
    await runTask('reading', async (phone, reportProgress) => {
      const { openImportFile } = await loadImporter();
      const { units, mode } = settingsStore.getState();
      const defaults = {
        now: phone.clock.now(),
        timeZone: getDeviceTimeZone(),
        units,
        mode,
      };
      try {
        setState(await openImportFile(phone, file, defaults, reportProgress));
      } catch (error) {
        if (!(error instanceof FileRefusedError)) throw error;
        setState({ type: 'start', refusal: describeRefusal(t, error) });
      }
    });
  });

  return {
    state,
    progress,
    chooseFile: () => chooseFile(),
    closeFile(): void {
      progress?.cancel?.();
      setState(START_STATE);
    },

    changeChoices: (log: OpenedLog, changes: Partial<ImportChoices>) =>
      runTask('updating', async (_phone, reportProgress) => {
        const { applyChoices } = await loadImporter();
        setState(await applyChoices(log, { ...log.choices, ...changes }, reportProgress));
      }),

    importLog: ({ fileName, preview }: OpenedLog) =>
      runTask('importing', async ({ db, haptics }, reportProgress) => {
        setState({
          type: 'imported',
          entry: await commitImport(db, fileName, preview.plan, reportProgress),
        });
        await haptics.play('saved');
      }),

    restoreBackup: ({ backup }: OpenedBackup, options: RestoreOptions) =>
      runTask('restoring', async (phone, reportProgress) => {
        setState({
          type: 'restored',
          summary: await restoreBackup(phone, backup, options, reportProgress),
        });
        await phone.haptics.play('saved');
      }),

    undoImport: (entry: ImportHistoryEntry) =>
      runTask('undoing', async ({ db }, reportProgress) => {
        await undoImport(db, entry, reportProgress);
        setState(START_STATE);
        showToast({ message: t('transfer.import.undone') });
      }),
  };
}

export type ImportFlow = ReturnType<typeof useImport>;
