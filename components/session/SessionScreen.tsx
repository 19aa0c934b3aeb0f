import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StartHere } from '@/components/advice/StartHere';
import { DriftPanel } from '@/components/drift/DriftPanel';
import { Cautions } from '@/components/forecast/Cautions';
import { ConditionsPanel } from '@/components/forecast/ConditionsPanel';
import { ForecastCredits } from '@/components/forecast/ForecastCredits';
import { Greyed } from '@/components/forecast/Greyed';
import { openTripForm } from '@/components/logbook/navigation';
import { ClosedSeasonNotice } from '@/components/rules/ClosedSeasonNotice';
import { WhenIdle } from '@/components/shell/WhenIdle';
import { TripCatches } from '@/components/trips/TripCatches';
import { Button, ButtonRow } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { SPECIES } from '@/data/species';
import { cautionsFor } from '@/domain/bite/cautions';
import { useFormat } from '@/hooks/useFormat';
import { useLogFormat } from '@/hooks/useLogFormat';
import { useOutlook } from '@/hooks/useOutlook';
import type { Session } from '@/hooks/useSession';
import { useRepeatCatch } from '@/hooks/useSessionActions';
import { useSpots } from '@/hooks/useSpots';
import { useTarget } from '@/hooks/useTarget';
import { dotted } from '@/utils/dotted';
import { HOUR_MS } from '@/utils/time';

import { EndSessionSheet } from './EndSessionSheet';
import { ForgottenSession } from './ForgottenSession';
import { SessionScore } from './SessionScore';
import { SessionTimer } from './SessionTimer';
import { SupersededNotices } from './SupersededNotices';

const CAUTION_LOOKAHEAD_MS = 6 * HOUR_MS;

function CatchButtons({ session: { catches, isForgotten } }: { session: Session }) {
  const { t } = useTranslation();
  const { formatSpecies } = useLogFormat();
  const repeatCatch = useRepeatCatch();
  const [latestCatch] = catches;
  return (
    <ButtonRow>
      {latestCatch && !isForgotten && (
        <Button
          variant="outlined"
          label={t('session.repeat', { species: formatSpecies(latestCatch) })}
          onPress={() => repeatCatch.run(latestCatch)}
        />
      )}
      <Button
        icon="plus"
        label={t('common.logCatch')}
        onPress={() => router.navigate('/catch/new')}
      />
    </ButtonRow>
  );
}

export function SessionScreen({ session }: { session: Session }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { trip, catches, isForgotten } = session;
  const spots = useSpots();
  const spot = spots?.find(({ id }) => id === trip.spotId);
  const homeTarget = useTarget();
  const target = trip.targetSpeciesId ? SPECIES[trip.targetSpeciesId] : homeTarget;
  const outlook = useOutlook(spot, target);
  const [isEnding, setEnding] = useState(false);
  const [editedNotes, setEditedNotes] = useState<string | null>(null);

  return (
    <Screen
      title={t('session.title')}
      subtitle={dotted(spot?.name, format.name(target))}
      action={
        <IconButton
          icon="pencil-outline"
          tone="soft"
          label={t('session.edit')}
          onPress={() => openTripForm(trip.id)}
        />
      }
      footer={<CatchButtons session={session} />}
    >
      <SupersededNotices />
      {isForgotten && <ForgottenSession session={session} onEnd={() => setEnding(true)} />}
      <Panel
        label={t('session.elapsed')}
        action={t('session.trip.from', { time: format.time(trip.start, trip.timeZone) })}
      >
        <PanelBody style={styles.timer}>
          <SessionTimer start={trip.start} />
          <Button
            variant="danger"
            icon="stop-circle-outline"
            label={t('session.end.title')}
            onPress={() => setEnding(true)}
          />
        </PanelBody>
      </Panel>
      {spots && !spot && (
        <Notice action={{ label: t('home.chooseSpot'), onPress: () => openTripForm(trip.id) }}>
          {t('session.noSpot')}
        </Notice>
      )}
      {outlook && (
        <>
          <ClosedSeasonNotice place={outlook.spot} species={target} dates={[outlook.site.today]} />
          <Cautions
            cautions={cautionsFor(
              outlook.site,
              target,
              outlook.now,
              outlook.now + CAUTION_LOOKAHEAD_MS,
            )}
            now={outlook.now}
            timeZone={trip.timeZone}
          />
          <Greyed when={outlook.isStale}>
            <SessionScore outlook={outlook} />
            <ConditionsPanel known={outlook} at={outlook.now} />
          </Greyed>
        </>
      )}
      <TripCatches catches={catches} />
      <WhenIdle>
        {outlook && <StartHere outlook={outlook} />}
        <DriftPanel trip={trip} catches={catches} />
        {outlook && <ForecastCredits forecast={outlook.forecast} />}
      </WhenIdle>
      {isEnding && (
        <EndSessionSheet
          session={session}
          notes={editedNotes ?? trip.notes}
          onNotesChange={setEditedNotes}
          onClose={() => setEnding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  timer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
