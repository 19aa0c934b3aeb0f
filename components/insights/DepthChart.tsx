import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { AxisText } from '@/components/charts/AxisText';
import { smoothLine } from '@/components/charts/smoothLine';
import type { DepthProfile } from '@/domain/insights/buildDepthProfiles';
import { convert } from '@/domain/units/quantities';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/hooks/useTheme';
import { useWidth } from '@/hooks/useWidth';
import { lerp } from '@/utils/maths';

const HEIGHT = 132;
const MARGIN = { top: 8, right: 5, bottom: 26, left: 44 };
const GRID_SHARES = [0, 0.5, 1];

/** Catches as points over the model's depth band. `summary` is spoken in its place. */
export function DepthChart({ profile, summary }: { profile: DepthProfile; summary: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const [width, onLayout] = useWidth();
  const { band, points, daylight, timeZone } = profile;

  // The axis ends at an even number in the display unit, so that its middle label is whole.
  const unit = format.entryUnit('depthM');
  const maxDepthM = Math.max(
    1,
    ...band.map(({ depthM }) => depthM[1]),
    ...points.map(({ depthM }) => depthM),
  );
  const axisDepthM = convert(2 * Math.ceil(convert(maxDepthM, 'm', unit) / 2), unit, 'm');
  const getX = (dayFraction: number) => lerp(MARGIN.left, width - MARGIN.right, dayFraction);
  const getY = (depthM: number) => lerp(MARGIN.top, HEIGHT - MARGIN.bottom, depthM / axisDepthM);
  const listBandPoints = (bandShare: number) =>
    band.map(
      ({ dayFraction, depthM }) => [getX(dayFraction), getY(lerp(...depthM, bandShare))] as const,
    );
  const lowerEdgePath = smoothLine(listBandPoints(1).reverse()).replace('M', 'L');

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout}>
      <Svg width={width} height={HEIGHT} aria-hidden>
        {GRID_SHARES.map((share) => {
          const y = getY(share * axisDepthM);
          return (
            <Fragment key={share}>
              <Line x1={getX(0)} x2={getX(1)} y1={y} y2={y} stroke={palette.hairline} />
              <AxisText x={0} y={y + 4} anchor="start">
                {format.measure('depthM', share * axisDepthM)}
              </AxisText>
            </Fragment>
          );
        })}
        {band.length > 0 && (
          <>
            <Path
              d={`${smoothLine(listBandPoints(0))}${lowerEdgePath}Z`}
              fill={palette.accent}
              fillOpacity={0.18}
            />
            <Path
              d={smoothLine(listBandPoints(0.5))}
              fill="none"
              stroke={palette.accent}
              strokeWidth={2}
            />
          </>
        )}
        {points.map(({ dayFraction, depthM }, index) => (
          <Circle
            key={index}
            cx={getX(dayFraction)}
            cy={getY(depthM)}
            r={4}
            fill={palette.text}
            stroke={palette.panel}
          />
        ))}
        <AxisText x={getX(0)} y={HEIGHT - 4} anchor="start">
          {format.time(daylight[0], timeZone)}
        </AxisText>
        <AxisText x={getX(0.5)} y={HEIGHT - 4}>
          {t('insights.depth.noon')}
        </AxisText>
        <AxisText x={getX(1)} y={HEIGHT - 4} anchor="end">
          {format.time(daylight[1], timeZone)}
        </AxisText>
      </Svg>
    </View>
  );
}
