import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdviceWindowCaption } from '@/components/advice/AdviceWindowCaption';
import { formatLocation, formatOffering } from '@/components/advice/formatAdvice';
import { ClarityChoice, IceFreeToggle } from '@/components/advice/WaterObservationInputs';
import { openEntry } from '@/components/guide/openEntry';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Spell } from '@/domain/bite/windows';
import { useFormat } from '@/hooks/useFormat';
import type { SpotSite } from '@/hooks/useOutlook';
import type { Advice } from '@/types/advice';
import { dotted } from '@/utils/dotted';

interface RankingInputsProps {
  spotSite: SpotSite | undefined;
  advice: Advice | null;
  adviceWindow: Spell | null;
}

/** Shows the inputs of today's ranking, or the reason that there is no ranking. */
export function RankingInputs({ spotSite, advice, adviceWindow }: RankingInputsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!spotSite) {
    const action = { label: t('lures.browse.addSpot'), onPress: () => router.push('/spot/new') };
    return <Notice action={action}>{t('lures.browse.needsSpot')}</Notice>;
  }
  if (!advice) return <Notice>{t('lures.browse.notHere', { spot: spotSite.spot.name })}</Notice>;

  const { start, location, conditions } = advice;
  const baitAction = {
    label: formatOffering(start, t, format).title,
    onPress: () => openEntry(start.offering),
  };
  return (
    <>
      <ClarityChoice spotSite={spotSite} />
      <IceFreeToggle spotSite={spotSite} conditions={conditions} />
      <View>
        <AdviceWindowCaption adviceWindow={adviceWindow} timeZone={spotSite.spot.timeZone} />
        <Text variant="small">
          {dotted(spotSite.spot.name, formatLocation(location, t, format))}
        </Text>
        <Text variant="caption" tone="soft">
          {t('advice.caveat')}
        </Text>
      </View>
      {spotSite.isStale && <Notice>{t('lures.browse.stale')}</Notice>}
      {start.kind === 'bait' && <Notice action={baitAction}>{t('lures.browse.baitFirst')}</Notice>}
    </>
  );
}
