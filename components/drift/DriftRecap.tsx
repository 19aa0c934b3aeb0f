import { useTranslation } from 'react-i18next';

import { NO_VALUE } from '@/components/forecast/wordConditions';
import { openCatch } from '@/components/logbook/navigation';
import { Cells, ReadingCell } from '@/components/ui/Cells';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { locateCatchesOnTrack, summarizeTrack } from '@/domain/drift/measureTrack';
import { useFormat } from '@/hooks/useFormat';
import { useLogFormat } from '@/hooks/useLogFormat';
import type { Catch, TrackPoint } from '@/types/records';
import { dotted } from '@/utils/dotted';

import { TrackPlot } from './TrackPlot';

interface DriftRecapProps {
  track: readonly TrackPoint[];
  catches: readonly Catch[];
}

/** Shown without Pro too, because losing Pro never hides a record. */
export function DriftRecap({ track, catches }: DriftRecapProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatCatchTitle, formatSize } = useLogFormat();
  const summary = summarizeTrack(track);
  const formatSpeed = (speedKmh: number | null) =>
    speedKmh === null ? NO_VALUE : format.measure('speedKmh', speedKmh);

  return (
    <Panel label={t('session.drift.title')}>
      <TrackPlot track={track} catches={catches} />
      <Cells>
        <ReadingCell
          across={3}
          label={t('session.drift.distance')}
          value={format.measure('distanceKm', summary.distanceKm)}
        />
        <ReadingCell
          across={3}
          label={t('session.drift.duration')}
          value={format.duration(summary.durationMs)}
        />
        <ReadingCell
          across={3}
          label={t('session.drift.meanSpeed')}
          value={formatSpeed(summary.speedKmh)}
        />
      </Cells>
      {locateCatchesOnTrack(track, catches).map(({ record, speedKmh }, index) => (
        <Row
          key={record.id}
          leading={<Tag tone="soft" label={String(index + 1)} />}
          title={formatCatchTitle(record)}
          detail={dotted(format.time(record.caughtAt, record.timeZone), formatSize(record))}
          trailing={formatSpeed(speedKmh)}
          onPress={() => openCatch(record.id)}
        />
      ))}
    </Panel>
  );
}
