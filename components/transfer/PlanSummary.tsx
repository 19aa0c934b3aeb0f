import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import type { ImportPlan } from '@/domain/transfer/records/planImport';

import { CountCells } from './CountCells';

export function isEmptyPlan({ catches, trips, spots, updates }: ImportPlan): boolean {
  return catches.length + trips.length + spots.length + updates.length === 0;
}

export function PlanSummary({ plan }: { plan: ImportPlan }) {
  const { t } = useTranslation();
  const { catches, trips, spots, updates, duplicateCount } = plan;
  const untimedCount = useMemo(
    () => catches.filter(({ fields }) => fields.isTimeUnknown).length,
    [catches],
  );
  const notes = isEmptyPlan(plan)
    ? [t(duplicateCount > 0 ? 'transfer.import.nothingNew' : 'transfer.import.nothingFound')]
    : [
        duplicateCount > 0 && t('transfer.import.duplicates', { count: duplicateCount }),
        updates.length > 0 && t('transfer.import.updates', { count: updates.length }),
        untimedCount > 0 && t('transfer.import.untimed', { count: untimedCount }),
      ].filter((note) => note !== false);

  return (
    <Panel label={t('transfer.import.toAdd')}>
      <CountCells counts={{ catches: catches.length, trips: trips.length, spots: spots.length }} />
      {notes.length > 0 && (
        <PanelBody>
          {notes.map((note) => (
            <Text key={note} variant="small">
              {note}
            </Text>
          ))}
        </PanelBody>
      )}
    </Panel>
  );
}
