import { useTranslation } from 'react-i18next';

import { BandMark } from '@/components/forecast/BandMark';
import { openEntry } from '@/components/guide/openEntry';
import { Cells, ReadingCell } from '@/components/ui/Cells';
import { FactRow } from '@/components/ui/FactRow';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { SPECIES } from '@/data/species';
import { bandOf } from '@/domain/bite/score';
import { summarizeCatches } from '@/domain/log/summarizeCatches';
import { useFormat } from '@/hooks/useFormat';
import { useLogFormat } from '@/hooks/useLogFormat';
import type { StoredTrip } from '@/hooks/useTrip';
import { dotted } from '@/utils/dotted';

export function TripSummary({ trip, catches }: StoredTrip) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getSpotName, formatTripTimes, formatForeignZone } = useLogFormat();
  const { state, start, timeZone, targetSpeciesId, predictedScore, notes } = trip;
  const { fishCount, maxLengthCm, maxWeightKg } = summarizeCatches(catches);
  const isBlank = state === 'ended' && fishCount === 0;
  const headlines = {
    planned: t('session.trip.planned'),
    active: t('session.running'),
    ended: isBlank ? t('session.trip.blank') : t('logbook.fishCount', { count: fishCount }),
  };
  const band = predictedScore === null ? null : bandOf(predictedScore);

  return (
    <Panel label={format.dateAt(start, timeZone, 'full')}>
      <PanelBody>
        <Text variant="display" tone={fishCount > 0 ? 'accent' : 'text'}>
          {headlines[state]}
        </Text>
        {isBlank && <Text tone="soft">{t('session.trip.blankHint')}</Text>}
      </PanelBody>
      {(maxLengthCm !== null || maxWeightKg !== null) && (
        <Cells>
          {maxLengthCm !== null && (
            <ReadingCell
              across={2}
              label={t('session.trip.longest')}
              value={format.measure('lengthCm', maxLengthCm)}
            />
          )}
          {maxWeightKg !== null && (
            <ReadingCell
              across={2}
              label={t('session.trip.heaviest')}
              value={format.measure('fishKg', maxWeightKg)}
            />
          )}
        </Cells>
      )}
      <FactRow
        label={t('session.spot')}
        value={getSpotName(trip.spotId) ?? t('logbook.place.none')}
      />
      <FactRow
        label={t('logbook.field.time')}
        value={formatTripTimes(trip)}
        note={formatForeignZone(start, timeZone)}
      />
      {targetSpeciesId && (
        <FactRow
          label={t('session.target')}
          value={format.name(SPECIES[targetSpeciesId])}
          onPress={() => openEntry({ kind: 'fish', id: targetSpeciesId })}
        />
      )}
      {band && (
        <FactRow
          label={t('session.trip.predicted')}
          value={
            <BandMark
              band={band}
              label={dotted(String(predictedScore), t(`forecast.band.${band}`))}
            />
          }
        />
      )}
      {notes !== '' && <FactRow label={t('logbook.field.notes')} value={notes} />}
    </Panel>
  );
}
