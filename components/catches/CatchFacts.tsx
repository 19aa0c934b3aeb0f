import { useTranslation } from 'react-i18next';

import { openEntry } from '@/components/guide/openEntry';
import { openTrip } from '@/components/logbook/navigation';
import { AddToBox } from '@/components/lures/AddToBox';
import { ChipRow } from '@/components/ui/Chip';
import { FactRow } from '@/components/ui/FactRow';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { RETRIEVES } from '@/data/guide/retrieves';
import { findInBox } from '@/domain/lures/lureUse';
import type { StoredCatch } from '@/hooks/useCatch';
import { useFormat } from '@/hooks/useFormat';
import { useLogFormat } from '@/hooks/useLogFormat';
import { useLureWords } from '@/hooks/useLureWords';
import { useTackleBox } from '@/hooks/useTackleBox';
import { dotted } from '@/utils/dotted';

export function CatchFacts({ record, trip }: Pick<StoredCatch, 'record' | 'trip'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatSpecies, formatPlace, formatForeignZone, formatTripTimes } = useLogFormat();
  const lureWords = useLureWords();
  const box = useTackleBox();
  const { speciesId, caughtAt, timeZone, lure, retrieve, depthM, fate, notes } = record;
  const stockLureId = lure?.stockId;

  return (
    <Panel>
      <FactRow
        label={t('logbook.field.species')}
        value={formatSpecies(record)}
        onPress={speciesId ? () => openEntry({ kind: 'fish', id: speciesId }) : undefined}
      />
      <FactRow
        label={t('logbook.field.time')}
        value={dotted(
          format.dateAt(caughtAt, timeZone, 'full'),
          record.isTimeUnknown ? t('logbook.timeUnknown') : format.time(caughtAt, timeZone),
        )}
        note={formatForeignZone(caughtAt, timeZone)}
      />
      <FactRow label={t('logbook.place.label')} value={formatPlace(record)} />
      {trip && (
        <FactRow
          label={t('session.trip.title')}
          value={formatTripTimes(trip)}
          onPress={() => openTrip(trip)}
        />
      )}
      {lure && (
        <FactRow
          label={t('logbook.field.lure')}
          value={lureWords.name(lure)}
          onPress={stockLureId ? () => openEntry({ kind: 'lure', id: stockLureId }) : undefined}
        />
      )}
      {lure && box && !findInBox(lure, box) && (
        <PanelBody>
          <ChipRow>
            <AddToBox lure={lure} />
          </ChipRow>
        </PanelBody>
      )}
      {retrieve && (
        <FactRow
          label={t('logbook.field.retrieve')}
          value={format.name(RETRIEVES[retrieve])}
          onPress={() => openEntry({ kind: 'retrieve', id: retrieve })}
        />
      )}
      {depthM !== null && (
        <FactRow label={t('logbook.field.depth')} value={format.measure('depthM', depthM)} />
      )}
      {fate && <FactRow label={t('logbook.field.fate')} value={t(`logbook.fate.${fate}`)} />}
      {notes !== '' && <FactRow label={t('logbook.field.notes')} value={notes} />}
    </Panel>
  );
}
