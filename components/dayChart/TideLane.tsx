import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';

import { AxisText } from '@/components/charts/AxisText';
import {
  buildSeriesPath,
  getValueRange,
  isDrawable,
  scaleY,
} from '@/components/charts/buildSeriesPath';
import { SCALE_WIDTH } from '@/components/forecast/ScorePlot';
import type { TideReading } from '@/domain/tide/tideAt';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/hooks/useTheme';
import { dotted } from '@/utils/dotted';

import { Lane, scaleX, type LanePlotProps } from './Lane';

const HEIGHT = 38;
const LABEL_HEIGHT = 16;
/** Fits a 12-hour time. */
const LABEL_WIDTH = 56;
const MIN_SPAN_M = 1;

interface TidePlotProps extends LanePlotProps {
  timeZone: string;
}

const TidePlot = memo(function TidePlot({ timeZone, ...plot }: TidePlotProps) {
  const format = useFormat();
  const palette = usePalette();
  const { tideLevelM, tideTurns } = plot.chart;
  const range = getValueRange(tideLevelM, MIN_SPAN_M);
  const path = buildSeriesPath(tideLevelM, range, plot.width, HEIGHT);
  const markers = tideTurns.map(({ at, levelM }) => ({
    at,
    x: scaleX(at, plot),
    y: scaleY(levelM, range, HEIGHT),
    labelX: Math.max(scaleX(at, plot), LABEL_WIDTH / 2),
  }));
  return (
    <Svg width={plot.width + SCALE_WIDTH} height={HEIGHT + LABEL_HEIGHT}>
      <Path d={path} fill="none" stroke={palette.good} strokeWidth={2} />
      {markers.map(({ at, x, y, labelX }, index) => {
        // The turns of a double tide are too close together for a label each.
        const hasRoom = x - (markers[index - 1]?.x ?? -Infinity) >= LABEL_WIDTH;
        return (
          <Fragment key={at}>
            <Circle cx={x} cy={y} r={3} fill={palette.good} />
            {hasRoom && (
              <AxisText x={labelX} y={HEIGHT + LABEL_HEIGHT - 2}>
                {format.time(at, timeZone)}
              </AxisText>
            )}
          </Fragment>
        );
      })}
    </Svg>
  );
});

export function TideLane({ tide, ...plot }: TidePlotProps & { tide: TideReading | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const reading = tide
    ? dotted(t(`forecast.tide.${tide.state}`), format.measure('heightM', tide.levelM))
    : t('forecast.noTide');
  return (
    <Lane label={t('forecast.reading.tide')} reading={reading}>
      {isDrawable(plot.chart.tideLevelM) && <TidePlot {...plot} />}
    </Lane>
  );
}
