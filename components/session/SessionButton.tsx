import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useSession, useStartSession } from '@/hooks/useSession';
import { useChosenSpot } from '@/hooks/useSpots';
import { useTarget } from '@/hooks/useTarget';

/** Starts a session with Home's spot and target, or opens the running one. */
export function SessionButton() {
  const { t } = useTranslation();
  const session = useSession();
  const spot = useChosenSpot();
  const target = useTarget();
  const startSession = useStartSession();
  if (session)
    return (
      <Button
        icon="timer-outline"
        label={t('session.open')}
        onPress={() => router.navigate('/session')}
      />
    );
  return (
    <Button
      icon="play-circle-outline"
      label={t('home.startSession')}
      busy={startSession.isBusy}
      disabled={spot === undefined}
      onPress={() => startSession.run({ spotId: spot?.id ?? null, targetSpeciesId: target.id })}
    />
  );
}
