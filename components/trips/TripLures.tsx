import { useTranslation } from 'react-i18next';

import { openEntry } from '@/components/guide/openEntry';
import { LureThumb } from '@/components/lures/LureThumb';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { countFishByLure } from '@/domain/log/countFishByLure';
import { useLureWords } from '@/hooks/useLureWords';
import { useTackleBox } from '@/hooks/useTackleBox';
import type { StoredTrip } from '@/hooks/useTrip';

export function TripLures({ trip, catches }: StoredTrip) {
  const { t } = useTranslation();
  const lureWords = useLureWords();
  const totals = countFishByLure(trip.luresFished ?? [], catches, useTackleBox() ?? []);
  if (totals.length === 0) return null;
  return (
    <Panel label={t('session.lures.label')}>
      {totals.map(({ lure: { stockId, name }, fishCount }, index) => (
        <Row
          key={index}
          leading={<LureThumb stockId={stockId} />}
          title={lureWords.name({ stockId, name })}
          trailing={t('logbook.fishCount', { count: fishCount })}
          onPress={stockId ? () => openEntry({ kind: 'lure', id: stockId }) : undefined}
        />
      ))}
    </Panel>
  );
}
