import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CatchThumb } from '@/components/catches/CatchThumb';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { writeCoordinates } from '@/domain/spots/parseCoordinates';
import type { ImportedCatch, ImportedTrip } from '@/domain/transfer/records/buildRecords';
import { countFishByTrip, type ImportPlan } from '@/domain/transfer/records/planImport';
import { useFormat } from '@/hooks/useFormat';
import { useLogFormat } from '@/hooks/useLogFormat';
import { useLureWords } from '@/hooks/useLureWords';
import { dotted } from '@/utils/dotted';

import { ListPanel } from './ListPanel';

/** The new records as the log will show them, so that a misread column or unit stands out. */
export function RecordSamples({ plan }: { plan: ImportPlan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatCatchTitle, formatSize, formatTripTimes, getSpotName } = useLogFormat();
  const lureWords = useLureWords();
  const fishCountsByTripId = useMemo(() => countFishByTrip(plan), [plan]);
  const findSpotName = (spotId: string | null) =>
    getSpotName(spotId) ?? plan.spots.find(({ id }) => id === spotId)?.name;

  const renderCatch = ({ fields }: ImportedCatch) => (
    <Row
      leading={<CatchThumb speciesId={fields.speciesId} />}
      title={
        (fields.speciesId ?? fields.speciesName)
          ? formatCatchTitle(fields)
          : t('transfer.import.unknownSpecies')
      }
      detail={
        <>
          {formatSize(fields) !== '' && (
            <Text variant="smallStrong" tone="accent">
              {formatSize(fields)}
            </Text>
          )}
          <Text variant="small" tone="soft">
            {dotted(
              format.dateAt(fields.caughtAt, fields.timeZone, 'withYear'),
              !fields.isTimeUnknown && format.time(fields.caughtAt, fields.timeZone),
              findSpotName(fields.spotId),
              fields.lure && lureWords.name(fields.lure),
            )}
          </Text>
        </>
      }
    />
  );

  function renderTrip({ id, fields }: ImportedTrip) {
    const count = fishCountsByTripId.get(id);
    return (
      <Row
        icon="calendar-outline"
        title={format.dateAt(fields.start, fields.timeZone, 'full')}
        detail={dotted(
          count ? t('logbook.fishCount', { count }) : t('transfer.import.blankTrip'),
          fields.end > fields.start && formatTripTimes(fields),
          findSpotName(fields.spotId),
        )}
      />
    );
  }

  return (
    <>
      <ListPanel label={t('transfer.kind.catches')} items={plan.catches} renderItem={renderCatch} />
      <ListPanel
        label={t('transfer.kind.trips')}
        items={plan.trips}
        visibleCount={3}
        renderItem={renderTrip}
      />
      <ListPanel
        label={t('transfer.kind.spots')}
        items={plan.spots}
        visibleCount={3}
        renderItem={(spot) => (
          <Row
            icon="map-marker-outline"
            title={spot.name}
            detail={dotted(t(`common.water.${spot.water}`), writeCoordinates(spot))}
          />
        )}
      />
    </>
  );
}
