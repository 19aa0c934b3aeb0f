import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line, Path } from 'react-native-svg';

import { buildSeriesPath, getValueRange, scaleY } from '@/components/charts/buildSeriesPath';
import type { WordedReading } from '@/components/forecast/wordConditions';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/hooks/useTheme';
import { dotted } from '@/utils/dotted';

import { Lane, type LanePlotProps } from './Lane';

const HEIGHT = 32;
const MIN_SPAN_DEG = 60;

const MoonPlot = memo(function MoonPlot({ chart, width }: LanePlotProps) {
  const palette = usePalette();
  const range = getValueRange([...chart.moonAltitudeDeg, 0], MIN_SPAN_DEG);
  const horizonY = scaleY(0, range, HEIGHT);
  const path = buildSeriesPath(chart.moonAltitudeDeg, range, width, HEIGHT);
  return (
    <Svg width={width} height={HEIGHT}>
      <Line x2={width} y1={horizonY} y2={horizonY} stroke={palette.hairline} />
      <Path d={path} fill="none" stroke={palette.soft} strokeWidth={2} />
    </Svg>
  );
});

interface MoonLaneProps extends LanePlotProps {
  timeZone: string;
  phase: WordedReading;
}

/** The moon's altitude against the horizon. */
export function MoonLane({ timeZone, phase, ...plot }: MoonLaneProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { moonrise, moonset, always } = plot.chart.moon;

  function formatEvent() {
    if (moonrise !== null)
      return t('forecast.day.moonrise', { time: format.time(moonrise, timeZone) });
    if (moonset !== null)
      return t('forecast.day.moonset', { time: format.time(moonset, timeZone) });
    return always && t(`forecast.day.moonStays.${always}`);
  }
  return (
    <Lane label={phase.label} reading={dotted(`${phase.value}, ${phase.note}`, formatEvent())}>
      <MoonPlot {...plot} />
    </Lane>
  );
}
