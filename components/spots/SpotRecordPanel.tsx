import { useTranslation } from 'react-i18next';

import { Cells, ReadingCell } from '@/components/ui/Cells';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { getCatchRate, MIN_RELIABLE_TRIP_COUNT } from '@/domain/spots/spotRecords';
import { useFormat } from '@/hooks/useFormat';
import { useSpotRecords } from '@/hooks/useSpotRecords';

export function SpotRecordPanel({ spotId }: { spotId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const records = useSpotRecords();
  if (!records) return null;

  const record = records.get(spotId);
  const hasFewTrips = record && record.tripCount < MIN_RELIABLE_TRIP_COUNT;
  return (
    <Panel label={t('spots.record.heading')} action={hasFewTrips && t('spots.comparison.fewTrips')}>
      {record ? (
        <Cells>
          <ReadingCell
            across={4}
            label={t('spots.record.trips')}
            value={format.number(record.tripCount)}
          />
          <ReadingCell
            across={4}
            label={t('spots.record.blank')}
            value={format.number(record.blankTripCount)}
          />
          <ReadingCell
            across={4}
            label={t('spots.record.catches')}
            value={format.number(record.fishCount)}
          />
          <ReadingCell
            across={4}
            label={t('spots.record.rate')}
            value={format.number(getCatchRate(record), 1)}
          />
        </Cells>
      ) : (
        <PanelBody>
          <Text tone="soft">{t('spots.record.none')}</Text>
        </PanelBody>
      )}
    </Panel>
  );
}
