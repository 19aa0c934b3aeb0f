import { line } from 'd3-shape';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { SVG_FONT_PROPS } from '@/constants/theme';
import { locateCatchesOnTrack, splitTrack } from '@/domain/drift/measureTrack';
import { createTrackProjection, separateMarkers } from '@/domain/drift/projectTrack';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/hooks/useTheme';
import { useWidth } from '@/hooks/useWidth';
import type { Catch, TrackPoint } from '@/types/records';

const HEIGHT = 220;
const PADDING = 36;
const GRID_STEP = 55;
const MARKER_RADIUS = 11;
/** More points than this add no visible detail. */
const MAX_DRAWN_POINTS = 800;

interface TrackPlotProps {
  track: readonly TrackPoint[];
  catches: readonly Catch[];
}

/** Draws a track north-up. A ring marks the start of each drift, a square its end, and a number each catch. */
export function TrackPlot({ track, catches }: TrackPlotProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const [width, onLayout] = useWidth();
  const { projectPosition, metresPerPixel } = createTrackProjection(
    track,
    width - 2 * PADDING,
    HEIGHT - 2 * PADDING,
  );
  const segments = splitTrack(track);
  const locatedCatches = locateCatchesOnTrack(track, catches);
  const markerCentres = separateMarkers(
    locatedCatches.map(({ point }) => projectPosition(point)),
    2 * MARKER_RADIUS,
  );
  const stride = Math.ceil(track.length / MAX_DRAWN_POINTS);
  const labelProps = { ...SVG_FONT_PROPS.semibold, fontSize: 12, fill: palette.soft };
  const gridPath = Array.from({ length: Math.ceil(width / GRID_STEP) }, (_, index) => {
    const offset = 14 + index * GRID_STEP;
    return `M${offset} 0V${HEIGHT}M0 ${HEIGHT - offset}H${width}`;
  }).join('');

  function renderSegment(segment: TrackPoint[], segmentIndex: number) {
    const points = segment
      .filter((_, index) => index % stride === 0 || index === segment.length - 1)
      .map(projectPosition);
    return (
      <G key={segmentIndex}>
        <Path
          d={line()(points) ?? ''}
          fill="none"
          stroke={palette.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle
          transform={`translate(${points.at(0)})`}
          r={5}
          fill={palette.page}
          stroke={palette.accent}
          strokeWidth={2}
        />
        <Rect
          transform={`translate(${points.at(-1)})`}
          x={-4.5}
          y={-4.5}
          width={9}
          height={9}
          fill={palette.accent}
        />
      </G>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('session.drift.plotSummary', {
        drifts: segments.length,
        catches: locatedCatches.length,
      })}
      onLayout={onLayout}
      style={{ height: HEIGHT, backgroundColor: palette.page }}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT} aria-hidden>
          <Path d={gridPath} stroke={palette.hairline} strokeWidth={0.5} />
          <G transform={`translate(${width / 2},${HEIGHT / 2})`}>
            {segments.map(renderSegment)}
            {markerCentres.map((centre, index) => (
              <G key={index} transform={`translate(${centre})`}>
                <Circle
                  r={MARKER_RADIUS}
                  fill={palette.text}
                  stroke={palette.page}
                  strokeWidth={2}
                />
                <SvgText {...labelProps} y={4.3} textAnchor="middle" fill={palette.page}>
                  {index + 1}
                </SvgText>
              </G>
            ))}
          </G>
          <Path
            d={`M14 ${HEIGHT - 19}v5h${GRID_STEP}v-5`}
            fill="none"
            stroke={palette.soft}
            strokeWidth={1.5}
          />
          <SvgText {...labelProps} x={20 + GRID_STEP} y={HEIGHT - 12}>
            {format.measure('distanceKm', (GRID_STEP * metresPerPixel) / 1000)}
          </SvgText>
          <Path d={`M${width - 18} 8l5 12-5-3-5 3z`} fill={palette.soft} />
          <SvgText {...labelProps} x={width - 18} y={33} textAnchor="middle">
            {t('forecast.compass.n')}
          </SvgText>
        </Svg>
      )}
    </View>
  );
}
