import { useTranslation } from 'react-i18next';

import { BAND_TONES, BandMark } from '@/components/forecast/BandMark';
import { Greyed } from '@/components/forecast/Greyed';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { ScoredSpot } from '@/domain/spots/rankSpots';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/utils/dotted';

import { RankedRow } from './SpotRow';

interface ScoredSpotRowProps {
  rank: number;
  scored: ScoredSpot;
  /** Set if other spots in the list have live weather and this one has none. */
  lacksWeather: boolean;
  onPress: () => void;
}

export function ScoredSpotRow({ rank, scored, lacksWeather, onPress }: ScoredSpotRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { spot, today, bestTime, now, isStale } = scored;
  const bestTimeText = t(
    bestTime.end > now ? 'spots.ranking.bestTime' : 'spots.ranking.bestTimePassed',
    {
      time: format.timeSpan(bestTime.start, bestTime.end, spot.timeZone),
    },
  );
  const detailText = dotted(
    t(`common.water.${spot.water}`),
    lacksWeather ? t('spots.ranking.seasonal') : isStale && t('forecast.stamp.stale'),
  );
  const cautionText = dotted(
    ...scored.cautions.map(({ code }) => t(`forecast.caution.${code}.name`)),
  );
  const summary = t('spots.ranking.spoken', {
    rank,
    name: spot.name,
    score: today.score,
    band: t(`forecast.band.${today.band}`),
  });
  const score = (
    <>
      <Text variant="headline" tone={BAND_TONES[today.band]}>
        {today.score}
      </Text>
      <BandMark band={today.band} />
    </>
  );
  return (
    <Greyed when={isStale}>
      <RankedRow
        rank={rank}
        name={spot.name}
        result={score}
        spoken={dotted(summary, bestTimeText, detailText, cautionText)}
        onPress={onPress}
      >
        <Text variant="small">{bestTimeText}</Text>
        <Text variant="small" tone="soft">
          {detailText}
        </Text>
        {cautionText !== '' && <Tag tone="fair" icon="alert-outline" label={cautionText} />}
      </RankedRow>
    </Greyed>
  );
}
