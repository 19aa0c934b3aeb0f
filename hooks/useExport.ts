import { getLocales } from 'expo-localization';
import { useState } from 'react';

import { countRecords } from '@/db/recordPages';
import { RECORD_KINDS } from '@/domain/sync/recordKinds';
import type { Phone } from '@/services/phone';
import { settingsStore } from '@/store/settingsStore';
import type { RecordKind } from '@/types/records';
import { localDateOf } from '@/utils/localTime';

import { getDeviceTimeZone } from './deviceCalendar';
import { useStored } from './useStored';
import { useTransferTask } from './useTransferTask';

const getToday = ({ clock }: Phone) => localDateOf(clock.now(), getDeviceTimeZone());

/** The number of live records of each kind; `undefined` while loading. */
export function useRecordCounts(): Partial<Record<RecordKind, number>> | undefined {
  return useStored(['record-counts'], RECORD_KINDS, async (db) => {
    const entries = RECORD_KINDS.map(async (kind) => [kind, await countRecords(db, kind)] as const);
    return Object.fromEntries(await Promise.all(entries));
  });
}

export function useExport() {
  const { progress, runTask } = useTransferTask();
  const [missingFileCount, setMissingFileCount] = useState(0);

  return {
    progress,
    /** The photos and documents that the last backup had to leave out. */
    missingFileCount,

    exportCsv: () =>
      runTask('exporting', async (phone, reportProgress) => {
        const { encodeCsv, getCsvDialect } = await import('@/services/transfer/exportCsv');
        const { language, units } = settingsStore.getState();
        // Excel follows the region, whatever the app's language is.
        const [{ decimalSeparator, regionCode }] = getLocales();
        const options = { language, units, ...getCsvDialect(decimalSeparator, regionCode) };
        await phone.shareFile({
          name: `evenrise-log-${getToday(phone)}.csv`,
          mimeType: 'text/csv',
          chunks: encodeCsv(phone.db, options, reportProgress),
        });
      }),

    exportBackup: () =>
      runTask('exporting', async (phone, reportProgress) => {
        const { encodeBackup } = await import('@/services/transfer/exportBackup');
        setMissingFileCount(0);
        await phone.shareFile({
          name: `evenrise-backup-${getToday(phone)}.tar`,
          mimeType: 'application/x-tar',
          chunks: encodeBackup(phone, reportProgress, () =>
            setMissingFileCount((count) => count + 1),
          ),
        });
      }),
  };
}
