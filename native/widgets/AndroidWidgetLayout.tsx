// The library calls these components as plain functions: no hooks, fragments or null results.
import { FlexWidget, TextWidget, type ColorProp } from 'react-native-android-widget';

import { createDeepLink } from '@/constants/links';
import { FONTS } from '@/constants/theme';
import type { WidgetEntry, WidgetForecast, WidgetMessage } from '@/types/widget';

import { getWidgetColors, listBandBars, type WidgetColors, type WidgetTheme } from './widgetColors';

const MIN_MEDIUM_WIDTH_DP = 250;
/** Below this height the chart has no time axis. */
const MIN_AXIS_HEIGHT_DP = { small: 190, medium: 140 };
const FULL_WIDTH = { width: 'match_parent' } as const;
const FULL_SIZE = { width: 'match_parent', height: 'match_parent' } as const;

interface LineProps {
  text: string;
  color: ColorProp;
  size?: number;
  weight?: keyof typeof FONTS;
  maxLines?: number;
}

function Line({ text, color, size = 12, weight = 'regular', maxLines = 1 }: LineProps) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // The widget cannot grow or scroll, so scaled text would push out the window.
      allowFontScaling={false}
      style={{ color, fontSize: size, fontFamily: FONTS[weight] }}
    />
  );
}

interface ForecastProps {
  /** The library serves the drawn image through a content provider that any app can read. */
  content: Omit<WidgetForecast, 'spotName'>;
  colors: WidgetColors;
}

function BandMark({ content, colors }: ForecastProps) {
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'flex-end', marginRight: 3 }}>
        {listBandBars(content).map(({ height, isFilled }) => (
          <FlexWidget
            key={height}
            style={{
              width: 3,
              height,
              marginRight: 2,
              borderRadius: 1,
              backgroundColor: isFilled ? colors.band : colors.track,
            }}
          />
        ))}
      </FlexWidget>
      <Line text={content.bandLabel} color={colors.soft} />
    </FlexWidget>
  );
}

function Chart({ content, colors, axisLabels }: ForecastProps & { axisLabels: string[] }) {
  return (
    <FlexWidget style={{ ...FULL_WIDTH, height: 0, flex: 1, marginVertical: 4 }}>
      <FlexWidget style={{ ...FULL_WIDTH, height: 0, flex: 1, flexDirection: 'row' }}>
        {content.chartScores.map((score, index) => (
          <FlexWidget
            key={index}
            style={{ width: 0, flex: 1, height: 'match_parent', paddingRight: 2 }}
          >
            <FlexWidget style={{ height: 0, flex: 100 - score }} />
            <FlexWidget
              style={{
                ...FULL_WIDTH,
                height: 0,
                flex: score,
                borderRadius: 2,
                backgroundColor: content.chartWindowMask[index] ? colors.accent : colors.bar,
              }}
            />
          </FlexWidget>
        ))}
      </FlexWidget>
      <FlexWidget style={{ ...FULL_WIDTH, flexDirection: 'row' }}>
        {axisLabels.map((label) => (
          <FlexWidget
            key={label}
            style={{
              width: 0,
              flex: 1,
              paddingTop: 2,
              paddingLeft: 4,
              borderLeftWidth: 1,
              borderLeftColor: colors.bar,
            }}
          >
            <Line text={label} color={colors.soft} />
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

function SmallForecast({ content, colors, height }: ForecastProps & { height: number }) {
  const halfLabels = content.axisLabels.filter((_, index) => index % 2 === 0);
  const axisLabels = height >= MIN_AXIS_HEIGHT_DP.small ? halfLabels : [];
  return (
    <FlexWidget style={FULL_SIZE}>
      <Line text={content.speciesName} color={colors.text} size={13} weight="semibold" />
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: 6 }}>
        <Line text={String(content.score)} color={colors.text} size={26} weight="bold" />
        <BandMark content={content} colors={colors} />
      </FlexWidget>
      <Chart content={content} colors={colors} axisLabels={axisLabels} />
      <Line text={content.windowLabel} color={colors.soft} />
      <Line text={content.windowText} color={colors.window} size={14} weight="bold" maxLines={2} />
      <Line text={content.statusText} color={colors.status} />
    </FlexWidget>
  );
}

function MediumForecast({ content, colors, height }: ForecastProps & { height: number }) {
  const axisLabels = height >= MIN_AXIS_HEIGHT_DP.medium ? content.axisLabels : [];
  return (
    <FlexWidget style={FULL_SIZE}>
      <FlexWidget style={{ ...FULL_WIDTH, flexDirection: 'row', alignItems: 'center' }}>
        <FlexWidget style={{ width: 0, flex: 1, paddingRight: 8 }}>
          <Line text={content.speciesName} color={colors.text} size={13} weight="semibold" />
        </FlexWidget>
        <Line text={content.statusText} color={colors.status} />
      </FlexWidget>
      <FlexWidget style={{ ...FULL_WIDTH, flexDirection: 'row', alignItems: 'flex-end' }}>
        <FlexWidget style={{ width: 0, flex: 1 }}>
          <Line text={content.windowLabel} color={colors.soft} />
          <Line
            text={content.windowText}
            color={colors.window}
            size={19}
            weight="bold"
            maxLines={2}
          />
        </FlexWidget>
        <FlexWidget style={{ alignItems: 'flex-end' }}>
          <Line text={String(content.score)} color={colors.text} size={26} weight="bold" />
          <BandMark content={content} colors={colors} />
        </FlexWidget>
      </FlexWidget>
      <Chart content={content} colors={colors} axisLabels={axisLabels} />
    </FlexWidget>
  );
}

function Message({ content, colors }: { content: WidgetMessage; colors: WidgetColors }) {
  return (
    <FlexWidget style={{ ...FULL_SIZE, justifyContent: 'center', flexGap: 4 }}>
      <Line text={content.title} color={colors.accent} size={17} weight="bold" maxLines={2} />
      <Line text={content.message} color={colors.text} size={13} maxLines={5} />
    </FlexWidget>
  );
}

interface AndroidWidgetLayoutProps {
  entry: WidgetEntry;
  theme: WidgetTheme;
  /** In density-independent pixels, as is `height`. */
  width: number;
  height: number;
}

export function AndroidWidgetLayout({ entry, theme, width, height }: AndroidWidgetLayoutProps) {
  const { content, spokenSummary } = entry;
  const isForecast = content.kind === 'forecast';
  const colors = getWidgetColors(theme, isForecast ? content : null);
  const Forecast = width >= MIN_MEDIUM_WIDTH_DP ? MediumForecast : SmallForecast;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: createDeepLink('/') }}
      accessibilityLabel={spokenSummary}
      style={{ ...FULL_SIZE, padding: 12, borderRadius: 20, backgroundColor: colors.background }}
    >
      {isForecast ? (
        <Forecast content={content} colors={colors} height={height} />
      ) : (
        <Message content={content} colors={colors} />
      )}
    </FlexWidget>
  );
}
