import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CatchForm } from '@/components/catches/CatchForm';
import { LoadingScreen } from '@/components/logbook/LoadingScreen';
import { useCatchDraft } from '@/hooks/useCatchDraft';
import { FISH_IDS, LURE_IDS } from '@/types/guideIds';

type RouteParams = { species?: string; lure?: string; boxLure?: string; trip?: string };

export default function NewCatchRoute() {
  const { t } = useTranslation();
  const { species, lure, boxLure, trip } = useLocalSearchParams<RouteParams>();
  const { loaded, reloadDraft } = useCatchDraft({
    speciesId: FISH_IDS.find((id) => id === species),
    stockLureId: LURE_IDS.find((id) => id === lure),
    boxLureId: boxLure,
    tripId: trip,
  });
  if (!loaded) return <LoadingScreen title={t('common.logCatch')} />;

  return <CatchForm key={loaded.draft.catchId} {...loaded} onRestart={() => reloadDraft()} />;
}
