import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AxisText } from '@/components/charts/AxisText';
import { Scrubber } from '@/components/charts/Scrubber';
import type { ScoredOutlook } from '@/components/forecast/OutlookScreen';
import { SCALE_WIDTH, ScorePlot } from '@/components/forecast/ScorePlot';
import { WhenIdle } from '@/components/shell/WhenIdle';
import { startOfStep, STEP_MS } from '@/domain/bite/site';
import { scoreCurve } from '@/domain/bite/timeline';
import { bestHour, STEPS_AN_HOUR } from '@/domain/bite/windows';
import { useFormat } from '@/hooks/useFormat';
import { useWidth } from '@/hooks/useWidth';
import type { BiteModel } from '@/types/bite';
import type { Instant } from '@/types/measures';
import { wallClock } from '@/utils/localTime';
import { HOUR_MS } from '@/utils/time';

const LAST_STEP = 12 * STEPS_AN_HOUR;
const PLOT_HEIGHT = 88;
const AXIS_HEIGHT = 20;
/** The room that "Now" takes at the start of the axis. */
const NOW_WIDTH = 56;

interface BiteCurveProps {
  outlook: ScoredOutlook;
  scrubbedAt: Instant | null;
  valueText: string;
  onScrub: (at: Instant | null) => void;
}

/** The next twelve hours. */
export function BiteCurve({
  outlook: {
    site,
    spot: { timeZone },
    own,
    windowed,
    now,
  },
  scrubbedAt,
  valueText,
  onScrub,
}: BiteCurveProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [fullWidth, onLayout] = useWidth();
  const width = fullWidth - SCALE_WIDTH;

  const start = startOfStep(now);
  const curveOf = (model: BiteModel) =>
    scoreCurve(site, model, start, start + (LAST_STEP + 1) * STEP_MS);
  const stepOf = (at: Instant) => (at - start) / STEP_MS;
  const points = curveOf(own.model);
  const peak = bestHour(points)?.peak;
  const ticks = points
    .map(({ at }) => ({ at, x: (stepOf(at) / LAST_STEP) * width }))
    .filter(
      ({ at, x }) => x > NOW_WIDTH && wallClock(at, timeZone).getTime() % (3 * HOUR_MS) === 0,
    );

  return (
    <View onLayout={onLayout} style={{ height: PLOT_HEIGHT + AXIS_HEIGHT }}>
      {width > 0 && peak && (
        <>
          <View>
            <ScorePlot
              points={points}
              general={windowed.isGeneral ? curveOf(windowed.model) : undefined}
              windows={windowed.timeline.windows}
              dot={scrubbedAt ? points[stepOf(scrubbedAt)] : peak}
              width={width}
              height={PLOT_HEIGHT}
            />
            {/* The scrubber loads Reanimated and Gesture Handler. */}
            <WhenIdle>
              <Scrubber
                label={t('home.curveSummary', {
                  score: peak.score,
                  time: format.time(peak.at, timeZone),
                })}
                valueText={valueText}
                width={width}
                lastStep={LAST_STEP}
                step={scrubbedAt && stepOf(scrubbedAt)}
                stride={STEPS_AN_HOUR}
                onChange={(step) => onScrub(start + step * STEP_MS)}
              />
            </WhenIdle>
          </View>
          <Svg width={fullWidth} height={AXIS_HEIGHT} aria-hidden>
            <AxisText x={0} y={15} anchor="start">
              {t('common.now')}
            </AxisText>
            {ticks.map(({ at, x }) => (
              <AxisText key={at} x={x} y={15}>
                {format.hour(at, timeZone)}
              </AxisText>
            ))}
          </Svg>
        </>
      )}
    </View>
  );
}
