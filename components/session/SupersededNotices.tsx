import { useTranslation } from 'react-i18next';

import { openTripForm } from '@/components/logbook/navigation';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';
import { useSupersededTrips } from '@/hooks/useTrip';
import type { Trip } from '@/types/records';

export function SupersededNotice({ trip: { id, start, timeZone } }: { trip: Trip }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Notice
      kind="caution"
      action={{ label: t('session.superseded.action'), onPress: () => openTripForm(id) }}
    >
      {t('session.superseded.message', {
        date: format.dateAt(start, timeZone, 'medium'),
        time: format.time(start, timeZone),
      })}
    </Notice>
  );
}

/** Lists the sessions that count as ended only because a later trip started. */
export function SupersededNotices() {
  return useSupersededTrips()?.map((trip) => <SupersededNotice key={trip.id} trip={trip} />);
}
