import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScoredOutlook } from '@/components/forecast/OutlookScreen';
import { WindowSummary } from '@/components/forecast/WindowSummary';
import { wordNextWindow } from '@/components/forecast/wordNextWindow';
import { TargetTag } from '@/components/species/TargetTag';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { GAP, PANEL_PADDING } from '@/constants/theme';
import { explainScore } from '@/domain/bite/explainScore';
import { headlineFactors } from '@/domain/bite/headlineFactors';
import { bandOf, scoreAt } from '@/domain/bite/score';
import { nextWindow } from '@/domain/bite/timeline';
import { useFormat } from '@/hooks/useFormat';
import type { Instant } from '@/types/measures';

import { BiteCurve } from './BiteCurve';
import { GeneralLegend } from './GeneralLegend';

interface WindowPanelProps {
  outlook: ScoredOutlook;
  /** The time under the angler's finger on the curve, if it is not now. */
  scrubbedAt: Instant | null;
  onScrub: (at: Instant | null) => void;
}

export function WindowPanel({ outlook, scrubbedAt, onScrub }: WindowPanelProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { site, spot, own, windowed, now } = outlook;
  const next = nextWindow(windowed.timeline, now);
  const { headline, detail } = wordNextWindow(t, format, next, site, now);

  const score = scoreAt(site, own.model, scrubbedAt ?? now);
  const band = t(`forecast.band.${bandOf(score)}`);
  const bandLabel = scrubbedAt
    ? t('home.bandAt', { band, time: format.time(scrubbedAt, spot.timeZone) })
    : t('home.bandNow', { band });

  const peakAt = (next.state === 'none' ? next.bestHour : next.window)?.peak.at ?? now;
  const explanation = explainScore(site, own.model, scrubbedAt ?? Math.max(peakAt, now));
  const reasons = headlineFactors(explanation).map((each) =>
    each.factor === 'pressure'
      ? t(`home.pressureReason.${each.code}`)
      : t(`home.reason.${each.code}`),
  );

  return (
    <Panel
      label={t(windowed.isGeneral ? 'home.generalWindow' : 'home.nextWindow')}
      action={<TargetTag place={spot} />}
    >
      <View style={styles.body}>
        <WindowSummary
          headline={headline}
          detail={detail}
          hasWindow={next.state !== 'none'}
          score={score}
          bandLabel={bandLabel}
        />
        <BiteCurve
          outlook={outlook}
          scrubbedAt={scrubbedAt}
          valueText={`${score}, ${bandLabel}`}
          onScrub={onScrub}
        />
        {windowed.isGeneral && <GeneralLegend target={outlook.target} />}
      </View>
      <View style={styles.foot}>
        <Text variant="small" style={styles.reasons}>
          {reasons.join(' ')}
        </Text>
        {scrubbedAt !== null && (
          <TextLink label={t('common.now')} icon="restore" onPress={() => onScrub(null)} />
        )}
        <TextLink
          label={t('why.title')}
          onPress={() => router.push({ pathname: '/why', params: { at: explanation.at } })}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: PANEL_PADDING, paddingTop: GAP, paddingBottom: 4 },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP,
    paddingHorizontal: PANEL_PADDING,
  },
  reasons: { flexGrow: 1, flexBasis: 130, paddingVertical: 8 },
});
