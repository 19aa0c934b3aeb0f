import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { EntryThumb } from '@/components/guide/EntryThumb';
import { openEntry } from '@/components/guide/openEntry';
import { useColumnCount } from '@/components/lures/CardGrid';
import { LureThumb } from '@/components/lures/LureThumb';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import {
  MIN_CATCH_COUNT,
  MIN_LURE_COUNT,
  type BelowGateResult,
  type LuckyLureResult,
  type TestedResult,
  type UntestedResult,
} from '@/domain/insights/findLuckyLure';
import { useLureWords } from '@/hooks/useLureWords';

import { LabelledMeter } from './LabelledMeter';

export function LuckyLurePanel({ result }: { result: LuckyLureResult }) {
  return result.status === 'belowGate' ? (
    <GatePanel result={result} />
  ) : (
    <LeaderPanel result={result} />
  );
}

function GatePanel({
  result: { fishCount, lureCount, unnamedFishCount },
}: {
  result: BelowGateResult;
}) {
  const { t } = useTranslation();
  const missingCatchCount = MIN_CATCH_COUNT - fishCount;
  const missingLureCount = MIN_LURE_COUNT - lureCount;
  return (
    <Panel label={t('insights.lure.title')}>
      <PanelBody>
        {missingCatchCount > 0 && (
          <LabelledMeter
            label={
              <Text variant="strong">
                {t('insights.lure.missingCatches', { count: missingCatchCount })}
              </Text>
            }
            value={t('insights.lure.catchProgress', { part: fishCount, total: MIN_CATCH_COUNT })}
            share={fishCount / MIN_CATCH_COUNT}
          />
        )}
        {missingLureCount > 0 && (
          <LabelledMeter
            label={
              <Text variant="strong">
                {t('insights.lure.missingLures', { count: missingLureCount })}
              </Text>
            }
            value={t('insights.lure.lureProgress', { part: lureCount, total: MIN_LURE_COUNT })}
            share={lureCount / MIN_LURE_COUNT}
          />
        )}
        <Text variant="small" tone="soft">
          {t('insights.lure.gate', { catches: MIN_CATCH_COUNT, lures: MIN_LURE_COUNT })}
          {unnamedFishCount > 0 && ` ${t('insights.lure.unnamed', { count: unnamedFishCount })}`}
        </Text>
      </PanelBody>
    </Panel>
  );
}

function describeLeader(t: TFunction, result: TestedResult | UntestedResult) {
  if (result.status === 'untested') {
    return {
      counts: t('insights.lure.leaderCounts', {
        part: result.leaderFishCount,
        total: result.fishCount,
        runnerUp: result.runnerUpFishCount,
      }),
      reasons: [
        t('insights.lure.untestedReason', {
          needed: MIN_CATCH_COUNT,
          recorded: result.recordedFishCount,
        }),
      ],
    };
  }
  const { status, leader, rest, testedLureCount, unrecordedTripCount } = result;
  const reasons: string[] = [t(`insights.lure.${status}Reason`, { lures: testedLureCount })];
  if (unrecordedTripCount > 0)
    reasons.push(t('insights.lure.unrecorded', { count: unrecordedTripCount }));
  return {
    counts: t('insights.lure.record', {
      count: leader.trialCount,
      successes: leader.successCount,
      restOutings: rest.trialCount,
      restSuccesses: rest.successCount,
    }),
    reasons,
  };
}

function LeaderPanel({ result }: { result: TestedResult | UntestedResult }) {
  const { t } = useTranslation();
  const lureName = useLureWords().name(result.lure);
  const hasRoomForPlate = useColumnCount() > 1;
  const { stockId } = result.lure;
  const entry = stockId && ({ kind: 'lure', id: stockId } as const);
  const { counts, reasons } = describeLeader(t, result);
  const isPattern = result.status === 'pattern';
  return (
    <Panel
      label={t('insights.lure.title')}
      action={
        <Tag
          tone={isPattern ? 'accent' : 'soft'}
          label={t(isPattern ? 'insights.lure.pattern' : 'insights.lure.chance')}
        />
      }
    >
      <Row
        leading={
          entry && hasRoomForPlate ? (
            <EntryThumb entry={entry} width={108} />
          ) : (
            <LureThumb stockId={stockId} />
          )
        }
        title={lureName}
        detail={<Text variant="small">{counts}</Text>}
        onPress={entry ? () => openEntry(entry) : undefined}
      />
      <PanelBody>
        <Text variant="small" tone="soft">
          {reasons.join(' ')}
        </Text>
      </PanelBody>
    </Panel>
  );
}
