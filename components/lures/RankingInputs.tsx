import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdviceWindowCaption } from '@/components/advice/AdviceWindowCaption';
import { formatLocation, formatOffering } from '@/components/advice/formatAdvice';
import { ClarityChoice, IceFreeToggle } from '@/components/advice/WaterObservationInputs';
import { openEntry } from '@/components/guide/openEntry';
import { Notice } from '@/components/ui/Notice';
import { PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import type { Spell } from '@/domain/bite/windows';
import { useFormat } from '@/hooks/useFormat';
import type { SpotSite } from '@/hooks/useOutlook';
import type { Advice } from '@/types/advice';
import { dotted } from '@/utils/dotted';

interface RankingNoticesProps {
  spotSite: SpotSite | undefined;
  advice: Advice | null;
}

/** Shows what limits today's ranking, or the reason that there is no ranking. */
export function RankingNotices({ spotSite, advice }: RankingNoticesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!spotSite) {
    const action = { label: t('lures.browse.addSpot'), onPress: () => router.push('/spot/new') };
    return <Notice action={action}>{t('lures.browse.needsSpot')}</Notice>;
  }
  if (!advice) return <Notice>{t('lures.browse.notHere', { spot: spotSite.spot.name })}</Notice>;

  const { start } = advice;
  const baitAction = {
    label: formatOffering(start, t, format).title,
    onPress: () => openEntry(start.offering),
  };
  return (
    <>
      {spotSite.isStale && <Notice>{t('lures.browse.stale')}</Notice>}
      {start.kind === 'bait' && <Notice action={baitAction}>{t('lures.browse.baitFirst')}</Notice>}
    </>
  );
}

interface RankingInputsProps {
  spotSite: SpotSite;
  advice: Advice;
  adviceWindow: Spell | null;
}

/** A panel section with the spot, depth and water observations that the ranking is based on. */
export function RankingInputs({ spotSite, advice, adviceWindow }: RankingInputsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PanelBody>
      <View>
        <AdviceWindowCaption adviceWindow={adviceWindow} timeZone={spotSite.spot.timeZone} />
        <Text variant="smallStrong">
          {dotted(spotSite.spot.name, formatLocation(advice.location, t, format))}
        </Text>
        <Text variant="caption" tone="soft">
          {t('advice.caveat')}
        </Text>
      </View>
      <ClarityChoice spotSite={spotSite} />
      <IceFreeToggle spotSite={spotSite} conditions={advice.conditions} />
    </PanelBody>
  );
}
