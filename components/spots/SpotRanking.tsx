import { useTranslation } from 'react-i18next';

import { SignInOffer } from '@/components/account/SignInOffer';
import { ForecastCredits } from '@/components/forecast/ForecastCredits';
import { ForecastStamp } from '@/components/forecast/ForecastStamp';
import { TargetTag } from '@/components/species/TargetTag';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { ScoredSpot } from '@/domain/spots/rankSpots';
import { useForecastRefresh } from '@/hooks/useForecastRefresh';
import { useFormat } from '@/hooks/useFormat';
import { useSetting } from '@/hooks/useSettings';
import { useSpotRanking } from '@/hooks/useSpotRanking';
import { useTarget } from '@/hooks/useTarget';
import type { Spot } from '@/types/records';

import { RankingUpgrade } from './RankingUpgrade';
import { ScoredSpotRow } from './ScoredSpotRow';
import { SpotList, type SpotSection } from './SpotList';
import { createUnrankedRow } from './SpotRow';

const getFetchTime = ({ forecast }: ScoredSpot) => forecast?.weather?.fetchedAt ?? Number.MAX_VALUE;

export function SpotRanking({ spots }: { spots: Spot[] }) {
  const { t } = useTranslation();
  const species = useFormat().name(useTarget());
  const isPro = useSetting('isPro');
  const { isRefreshing, hasFailed } = useForecastRefresh(spots);
  const ranking = useSpotRanking();
  if (!ranking) return <Loading />;

  const { ranked, unranked, withoutModel } = ranking;
  const hasWeather = ranked[0]?.today.basis === 'weather';
  const [oldest] = [...ranked].sort((a, b) => getFetchTime(a) - getFetchTime(b));
  const sections: SpotSection[] = [
    {
      heading: t('spots.ranking.heading'),
      action: <TargetTag />,
      rows: ranked.map((scored, index) => ({
        spotId: scored.spot.id,
        render: (onPress) => (
          <ScoredSpotRow
            rank={index + 1}
            scored={scored}
            lacksWeather={hasWeather && scored.today.basis === 'seasonal'}
            onPress={onPress}
          />
        ),
      })),
    },
    { heading: t('spots.ranking.others'), rows: unranked.map(createUnrankedRow) },
    {
      heading: t('spots.ranking.noModel', { species }),
      action: ranked.length === 0 && <TargetTag />,
      rows: withoutModel.map(createUnrankedRow),
    },
  ];

  const header = hasFailed && (
    <Notice icon="cloud-off-outline">{t('spots.ranking.refreshFailed')}</Notice>
  );
  const footer = (
    <>
      {!isPro && <RankingUpgrade />}
      <SignInOffer message={t('spots.ranking.signIn')} />
      {isRefreshing ? (
        <Text variant="small" tone="soft">
          {t('spots.ranking.refreshing')}
        </Text>
      ) : (
        oldest && <ForecastStamp known={oldest} />
      )}
      <Text variant="caption" tone="soft">
        {t('spots.ranking.method')}
      </Text>
      <ForecastCredits forecast={{ weather: oldest?.forecast?.weather }} />
    </>
  );
  return <SpotList sections={sections} header={header} footer={footer} />;
}
