import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '@/components/logbook/LoadingScreen';
import { SessionButton } from '@/components/session/SessionButton';
import { SessionScreen } from '@/components/session/SessionScreen';
import { SupersededNotices } from '@/components/session/SupersededNotices';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/useSession';

export default function SessionRoute() {
  const { t } = useTranslation();
  const session = useSession();
  if (session === undefined) return <LoadingScreen title={t('session.title')} />;
  if (session) return <SessionScreen key={session.trip.id} session={session} />;
  return (
    <Screen title={t('session.title')}>
      <SupersededNotices />
      <EmptyState
        icon="timer-outline"
        title={t('session.none.title')}
        message={t('session.none.message')}
      >
        <SessionButton />
      </EmptyState>
    </Screen>
  );
}
