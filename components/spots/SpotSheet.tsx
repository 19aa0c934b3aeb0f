import { router, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BAND_TONES } from '@/components/forecast/BandMark';
import { Cautions } from '@/components/forecast/Cautions';
import { ForecastCredits } from '@/components/forecast/ForecastCredits';
import { ForecastStamp } from '@/components/forecast/ForecastStamp';
import { Greyed } from '@/components/forecast/Greyed';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Cells, ReadingCell } from '@/components/ui/Cells';
import { Panel } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FactorPanel } from '@/components/why/FactorPanel';
import { explainScore } from '@/domain/bite/explainScore';
import { writeCoordinates } from '@/domain/spots/parseCoordinates';
import type { ScoredSpot } from '@/domain/spots/rankSpots';
import { useFormat } from '@/hooks/useFormat';
import { useSetting } from '@/hooks/useSettings';
import { useSpotRanking } from '@/hooks/useSpotRanking';
import { chooseSpot, useSpots } from '@/hooks/useSpots';
import { chooseTarget, useTarget } from '@/hooks/useTarget';
import { dotted } from '@/utils/dotted';

import { RankingUpgrade } from './RankingUpgrade';
import { SpotRecordPanel } from './SpotRecordPanel';

/** A spot's score today, with its factors and the user's record for Pro. */
export function SpotSheet({ spotId, onClose }: { spotId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const isPro = useSetting('isPro');
  const isFocused = useIsFocused();
  const target = useTarget();
  const spot = useSpots()?.find(({ id }) => id === spotId);
  const scored = useSpotRanking()?.ranked.find((entry) => entry.spot.id === spotId);
  if (!spot || !isFocused) return null;

  const editSpot = () => {
    onClose();
    router.push({ pathname: '/spot/[id]', params: { id: spotId } });
  };
  const showOnHome = () => {
    onClose();
    chooseSpot(spot);
    // The spot may be in the other mode, which has a target of its own.
    if (scored) chooseTarget(target.id);
    router.navigate('/');
  };
  const buttons = (
    <ButtonRow>
      <Button
        variant="outlined"
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={editSpot}
      />
      <Button label={t('spots.details.showOnHome')} onPress={showOnHome} />
    </ButtonRow>
  );
  return (
    <Sheet title={spot.name} footer={buttons} onClose={onClose}>
      <Text variant="small" tone="soft" selectable>
        {dotted(t(`common.water.${spot.water}`), writeCoordinates(spot))}
      </Text>
      {scored && <ScoreDetails scored={scored} showsFactors={isPro} />}
      {isPro ? <SpotRecordPanel spotId={spotId} /> : <RankingUpgrade />}
      {scored && <ForecastCredits forecast={scored.forecast} />}
    </Sheet>
  );
}

function ScoreDetails({ scored, showsFactors }: { scored: ScoredSpot; showsFactors: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const target = useTarget();
  const { spot, site, model, today, bestTime } = scored;
  return (
    <Greyed when={scored.isStale}>
      <Panel label={format.name(target)} action={<ForecastStamp known={scored} />}>
        <Cells>
          <ReadingCell
            across={2}
            label={t('spots.details.today')}
            value={format.number(today.score)}
            tone={BAND_TONES[today.band]}
            note={t(`forecast.band.${today.band}`)}
          />
          <ReadingCell
            across={2}
            label={t('spots.details.bestTime')}
            value={format.timeSpan(bestTime.start, bestTime.end, spot.timeZone)}
            note={t('spots.details.peak', { score: bestTime.peak.score })}
          />
        </Cells>
      </Panel>
      <Cautions cautions={scored.cautions} now={scored.now} timeZone={spot.timeZone} />
      {showsFactors && <FactorPanel explanation={explainScore(site, model, bestTime.peak.at)} />}
    </Greyed>
  );
}
