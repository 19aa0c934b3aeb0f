import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PICTURES } from '@/assets/guide/fish';
import { openEntry } from '@/components/guide/openEntry';
import { Plate } from '@/components/guide/Plate';
import { useColumnCount } from '@/components/lures/CardGrid';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { GAP } from '@/constants/theme';
import { SPECIES } from '@/data/species';
import {
  getFishPerHour,
  MIN_FISH_COUNT,
  MIN_TRIP_COUNT,
  selectNotableFindings,
  type Finding,
  type PatternAnalysis,
} from '@/domain/insights/findPatterns';
import { useFindingFormat } from '@/hooks/useFindingFormat';
import { useFormat } from '@/hooks/useFormat';
import type { Insights } from '@/hooks/useInsights';

import { LabelledMeter } from './LabelledMeter';

interface FindingProps {
  insights: Insights;
  finding: Finding;
}

/** The strongest finding beside the species' plate, or the reason that there is none. */
export function LeadFindingPanel({ insights }: { insights: Insights }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { patterns, featuredSpeciesId } = insights;
  const [finding] = selectNotableFindings(patterns.findings);
  return (
    <View role="group" aria-label={t('insights.findings.label')}>
      <Panel>
        <PanelBody style={useColumnCount() > 1 && styles.lead}>
          <View style={styles.statement}>
            {finding ? (
              <FindingStatement insights={insights} finding={finding} />
            ) : (
              <NoFinding patterns={patterns} />
            )}
          </View>
          <Tappable
            onPress={() => openEntry({ kind: 'fish', id: featuredSpeciesId })}
            style={styles.plateLink}
          >
            <Plate large picture={PICTURES[featuredSpeciesId]} style={styles.plate}>
              <Text variant="caption" tone="ink" align="center">
                {format.name(SPECIES[featuredSpeciesId])}
              </Text>
            </Plate>
          </Tappable>
        </PanelBody>
        {finding && (
          <PanelBody>
            <FindingEvidence insights={insights} finding={finding} />
          </PanelBody>
        )}
        {patterns.tripCount < MIN_TRIP_COUNT && (
          <PanelBody>
            <LabelledMeter
              label={t('insights.findings.tripProgress', {
                part: patterns.tripCount,
                total: MIN_TRIP_COUNT,
              })}
              share={patterns.tripCount / MIN_TRIP_COUNT}
            />
          </PanelBody>
        )}
        {patterns.excludedTripCount > 0 && (
          <PanelBody>
            <Text variant="small" tone="soft">
              {t('insights.findings.excluded', { count: patterns.excludedTripCount })}
            </Text>
          </PanelBody>
        )}
      </Panel>
    </View>
  );
}

export function OtherFindingsPanel({ insights }: { insights: Insights }) {
  const { t } = useTranslation();
  const findings = selectNotableFindings(insights.patterns.findings).slice(1);
  if (findings.length === 0) return null;
  return (
    <Panel label={t('insights.findings.others')}>
      {findings.map((finding) => (
        <PanelBody key={finding.condition}>
          <FindingStatement insights={insights} finding={finding} />
          <FindingEvidence insights={insights} finding={finding} />
        </PanelBody>
      ))}
    </Panel>
  );
}

function NoFinding({ patterns: { tripCount, fishCount } }: { patterns: PatternAnalysis }) {
  const { t } = useTranslation();
  const missingTripCount = MIN_TRIP_COUNT - tripCount;
  return (
    <View style={styles.lines}>
      <Text variant="title" tone="accent">
        {t(missingTripCount > 0 ? 'insights.findings.logMore' : 'insights.findings.nothingYet')}
      </Text>
      <Text>
        {missingTripCount > 0
          ? t('insights.findings.missingTrips', { count: missingTripCount })
          : t(`insights.findings.${fishCount < MIN_FISH_COUNT ? 'tooFewFish' : 'tooAlike'}`)}
      </Text>
    </View>
  );
}

function FindingStatement({ insights, finding }: FindingProps) {
  const { formatKeyNumber, formatSentence, formatSample } = useFindingFormat(insights);
  return (
    <View accessible style={styles.lines}>
      <Text
        variant={finding.isPattern ? 'display' : 'headline'}
        tone={finding.isPattern ? 'accent' : 'text'}
      >
        {formatKeyNumber(finding)}
      </Text>
      <Text>{formatSentence(finding)}</Text>
      <Text variant="small" tone="soft">
        {formatSample(finding)}
      </Text>
    </View>
  );
}

/** The raw counts of both bands, with bars for their catch rates, and the two verdicts. */
function FindingEvidence({ insights, finding }: FindingProps) {
  const { t } = useTranslation();
  const { formatBand, formatBandTotals, formatBiology } = useFindingFormat(insights);
  const { better, worse, isPattern } = finding;
  return (
    <>
      {[better, worse].map((totals) => (
        <LabelledMeter
          key={totals.band}
          label={formatBand(totals)}
          value={formatBandTotals(totals)}
          share={getFishPerHour(totals) / getFishPerHour(better)}
          tone={totals === better ? 'accent' : 'soft'}
        />
      ))}
      <View style={styles.verdicts}>
        <Tag
          tone={isPattern ? 'accent' : 'soft'}
          label={t(isPattern ? 'insights.findings.isPattern' : 'insights.findings.notPattern')}
        />
        <Text variant="small" tone="soft">
          {formatBiology(finding)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lead: { flexDirection: 'row', alignItems: 'center' },
  statement: { flexGrow: 1, flexShrink: 1 },
  lines: { gap: 2 },
  plateLink: { width: '45%' },
  plate: { minHeight: 108 },
  verdicts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP,
    rowGap: 6,
  },
});
