import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { NO_VALUE } from '@/components/forecast/wordConditions';
import { Button } from '@/components/ui/Button';
import { Cells, ReadingCell } from '@/components/ui/Cells';
import { Notice } from '@/components/ui/Notice';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { summarizeTrack, type Motion } from '@/domain/drift/measureTrack';
import { useAction } from '@/hooks/useAction';
import { useDrift } from '@/hooks/useDrift';
import { useFormat } from '@/hooks/useFormat';
import type { Session } from '@/hooks/useSession';
import { useSetting } from '@/hooks/useSettings';
import type { TrackPoint } from '@/types/records';
import { compassPoint } from '@/utils/compassPoint';

import { TrackPlot } from './TrackPlot';

function LiveReadings({ motion, track }: { motion: Motion | null; track: TrackPoint[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { speedKmh = null, headingDeg = null } = motion ?? {};
  return (
    <Cells>
      <ReadingCell
        across={3}
        tone="accent"
        label={t('session.drift.speed')}
        value={speedKmh === null ? NO_VALUE : format.measure('speedKmh', speedKmh)}
      />
      <ReadingCell
        across={3}
        label={t('session.drift.heading')}
        value={
          headingDeg === null
            ? NO_VALUE
            : `${Math.round(headingDeg) % 360}° ${t(`forecast.compass.${compassPoint(headingDeg)}`)}`
        }
      />
      <ReadingCell
        across={3}
        label={t('session.drift.distance')}
        value={format.measure('distanceKm', summarizeTrack(track).distanceKm)}
      />
    </Cells>
  );
}

export function DriftPanel({ trip, catches }: Pick<Session, 'trip' | 'catches'>) {
  const { t } = useTranslation();
  const isPro = useSetting('isPro');
  const { track, isRecording, motion, failure, start, stop } = useDrift(trip);
  const openSettings = useAction(async () => Linking.openSettings());

  // A recording stays stoppable if Pro ends while it runs.
  if (!isPro && !isRecording) {
    return (
      <Panel>
        <Row
          icon="sail-boat"
          title={t('session.drift.title')}
          detail={t('session.drift.hint')}
          trailing={<Tag label={t('pro.tag')} />}
          onPress={() => router.push('/pro')}
        />
      </Panel>
    );
  }

  return (
    <Panel
      label={t('session.drift.title')}
      action={isRecording && <Tag icon="crosshairs-gps" label={t('session.drift.recording')} />}
    >
      {isRecording && <LiveReadings motion={motion} track={track} />}
      {track.length > 1 && <TrackPlot track={track} catches={catches} />}
      <PanelBody>
        {!motion && (
          <Text variant="small" tone="soft">
            {t(isRecording ? 'session.drift.noSignal' : 'session.drift.hint')}
          </Text>
        )}
        {failure && (
          <Notice
            kind="caution"
            action={{ label: t('common.openSettings'), onPress: openSettings.run }}
          >
            {t(`session.drift.${failure}`)}
          </Notice>
        )}
        {isRecording ? (
          <Button
            variant="outlined"
            icon="pause"
            label={t('session.drift.stop')}
            busy={stop.isBusy}
            onPress={stop.run}
          />
        ) : (
          <Button
            variant="outlined"
            icon="sail-boat"
            label={t('session.drift.start')}
            busy={start.isBusy}
            onPress={start.run}
          />
        )}
      </PanelBody>
    </Panel>
  );
}
