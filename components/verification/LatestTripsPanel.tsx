import { useTranslation } from 'react-i18next';

import { BandMark } from '@/components/forecast/BandMark';
import { openTrip } from '@/components/logbook/navigation';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { VerifiedTrip } from '@/domain/insights/verifyForecast';
import { useFormat } from '@/hooks/useFormat';
import { useLogFormat } from '@/hooks/useLogFormat';
import { dotted } from '@/utils/dotted';

export function LatestTripsPanel({ trips }: { trips: readonly VerifiedTrip[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getSpotName } = useLogFormat();
  return (
    <Panel
      label={t('insights.verification.latest')}
      action={t('insights.verification.scoreAtStart')}
    >
      {trips.map(({ trip, score, band, hasCatch }) => (
        <Row
          key={trip.id}
          title={getSpotName(trip.spotId) ?? t('logbook.place.none')}
          detail={
            <>
              <Text variant="small" tone="soft">
                {format.dateAt(trip.start, trip.timeZone, 'withYear')}
              </Text>
              <BandMark
                band={band}
                label={dotted(format.number(score), t(`forecast.band.${band}`))}
              />
            </>
          }
          trailing={
            <Tag
              tone={hasCatch ? 'accent' : 'soft'}
              label={t(`insights.verification.${hasCatch ? 'catch' : 'blank'}`)}
            />
          }
          onPress={() => openTrip({ id: trip.id, state: 'ended' })}
        />
      ))}
    </Panel>
  );
}
