import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatchRow } from '@/components/logbook/CatchRow';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { summarizeCatches } from '@/domain/log/summarizeCatches';
import type { Catch } from '@/types/records';

const ROWS_PER_PAGE = 8;

export function TripCatches({ catches }: { catches: readonly Catch[] }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  if (catches.length === 0) return null;
  return (
    <Panel
      label={t('logbook.view.catches')}
      action={t('logbook.fishCount', { count: summarizeCatches(catches).fishCount })}
    >
      {catches.slice(0, rowCount).map((record) => (
        <CatchRow key={record.id} record={record} />
      ))}
      {catches.length > rowCount && (
        <Button
          variant="quiet"
          label={t('session.trip.showEarlier')}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </Panel>
  );
}
