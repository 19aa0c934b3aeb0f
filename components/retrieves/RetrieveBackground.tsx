import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { FONTS, SVG_FONT_PROPS } from '@/constants/theme';
import { bedY, FRAME } from '@/data/guide/retrieveDiagrams';
import type { RetrieveTrace } from '@/domain/lures/traceRetrieve';
import { usePalette } from '@/hooks/useTheme';
import type { RetrieveDiagram } from '@/types/retrieve';

const { width: WIDTH, height: HEIGHT, surfaceY: SURFACE_Y } = FRAME;
const FONT_SIZE_PX = 12;
const BED_PATH = `M0 ${bedY(0)} L${WIDTH} ${bedY(WIDTH)} V${HEIGHT} H0 Z`;
const BANK_PATH = `M0 ${SURFACE_Y - 5} H10 Q18 ${SURFACE_Y - 4} 19 ${SURFACE_Y + 14} Q22 ${bedY(0)} 62 ${bedY(62) + 1} H0 Z`;
const HULL_PATH = 'M-96 -12 H-22 L-24 7 H-76 Q-90 3 -96 -12 Z';
const ICE_PATH = `M${-WIDTH} -10 H-9 V4 H${-WIDTH} Z M9 -10 H${WIDTH} V4 H9 Z`;
const WEED_PATH = 'M-10 0 q-6 -12 -1 -24 M-3 0 q5 -16 -1 -34 M4 0 q-4 -16 3 -31 M11 0 q6 -10 2 -20';
const ARROW_PATHS = { left: 'M34 0 H0 M6 -4 L0 0 L6 4', right: 'M0 0 H34 M28 -4 L34 0 L28 4' };
const DOTTED_STROKE = {
  fill: 'none',
  strokeWidth: 2,
  strokeDasharray: '1.5 4.5',
  strokeLinecap: 'round',
} as const;

interface LayerProps {
  diagram: RetrieveDiagram;
  /** In diagram units. */
  fontSize: number;
}

function SceneryLayer({ diagram: { from, rodTip, weedX } }: { diagram: RetrieveDiagram }) {
  const palette = usePalette();
  const [tipX, tipY] = rodTip;
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Rect y={SURFACE_Y} width={WIDTH} height={HEIGHT - SURFACE_Y} fill={palette.raised} />
      <Line x2={WIDTH} y1={SURFACE_Y} y2={SURFACE_Y} stroke={palette.good} strokeWidth={1.2} />
      {weedX !== undefined && (
        <Path
          d={WEED_PATH}
          transform={`translate(${weedX} ${bedY(weedX) + 2})`}
          fill="none"
          stroke={palette.soft}
          strokeWidth={1.5}
          opacity={0.6}
        />
      )}
      <Path d={BED_PATH} fill={palette.hairline} />
      {from === 'bank' ? (
        <Path d={BANK_PATH} fill={palette.hairline} />
      ) : (
        <Path
          d={from === 'boat' ? HULL_PATH : ICE_PATH}
          transform={`translate(${tipX} ${SURFACE_Y})`}
          fill={palette.hairline}
          stroke={palette.soft}
        />
      )}
      <Path
        d={`M${tipX - 34} ${SURFACE_Y - 11} Q${tipX - 16} ${tipY} ${tipX} ${tipY}`}
        fill="none"
        stroke={palette.text}
        strokeWidth={1.8}
      />
    </G>
  );
}

function AnnotationLayer({ diagram: { from, direction, topView }, fontSize }: LayerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const captionProps = { fontSize, fontFamily: FONTS.regular, fill: palette.soft };
  return (
    <G>
      {direction && (
        <G transform="translate(186 130)">
          <Path d={ARROW_PATHS[direction]} fill="none" stroke={palette.soft} strokeWidth={1.2} />
          <SvgText x={40} y={fontSize * 0.35} {...captionProps}>
            {t(from === 'boat' ? 'lures.retrieve.boat' : 'lures.retrieve.current')}
          </SvgText>
        </G>
      )}
      {topView && (
        <G transform={`translate(${topView.origin.join(' ')})`}>
          <Rect width={100} height={58} rx={5} fill={palette.panel} stroke={palette.hairline} />
          <SvgText x={50} y={14} textAnchor="middle" {...captionProps}>
            {t('lures.retrieve.above')}
          </SvgText>
          <Path
            d={topView.path}
            transform="translate(8 19)"
            stroke={palette.accent}
            {...DOTTED_STROKE}
          />
        </G>
      )}
    </G>
  );
}

function PathLayer({ diagram, fontSize, trace }: LayerProps & { trace: RetrieveTrace }) {
  const palette = usePalette();
  return (
    <G>
      <Path d={trace.path} stroke={palette.accent} {...DOTTED_STROKE} />
      {trace.pauses.map(([x, y], index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={4}
          fill={palette.raised}
          stroke={palette.accent}
          strokeWidth={1.6}
        />
      ))}
      {diagram.marks.map(([x, y], index) => (
        <G key={index}>
          <Circle cx={x} cy={y} r={fontSize * 0.8} fill={palette.accent} />
          <SvgText
            x={x}
            y={y + fontSize * 0.36}
            textAnchor="middle"
            fontSize={fontSize}
            {...SVG_FONT_PROPS.bold}
            fill={palette.onAccent}
          >
            {index + 1}
          </SvgText>
        </G>
      ))}
    </G>
  );
}

interface RetrieveBackgroundProps {
  diagram: RetrieveDiagram;
  trace: RetrieveTrace;
  /** Pixels per diagram unit. */
  scale: number;
}

/** The static layers of a retrieve's diagram. */
export function RetrieveBackground({ diagram, trace, scale }: RetrieveBackgroundProps) {
  const fontSize = FONT_SIZE_PX / scale;
  return (
    <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <SceneryLayer diagram={diagram} />
      <AnnotationLayer diagram={diagram} fontSize={fontSize} />
      <PathLayer diagram={diagram} trace={trace} fontSize={fontSize} />
    </Svg>
  );
}
