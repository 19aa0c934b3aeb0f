import { HStack, RoundedRectangle, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  opacity,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetForecast } from '@/types/widget';

import type { IosWidgetProps } from './iosProps';

/**
 * Babel compiles this function to a string that the widget extension evaluates. It can use only
 * its arguments and the exports of @expo/ui. WidgetKit passes empty `props` for its placeholder.
 */
export function IosWidgetLayout(props: IosWidgetProps, environment: WidgetEnvironment) {
  'widget';
  if (!props.content) return <Spacer />;

  const content = props.content;
  const colors = environment.colorScheme === 'dark' ? props.darkColors : props.lightColors;
  // A tinted or clear home screen replaces every color with one, and keeps only opacity.
  const trackOpacity = environment.widgetRenderingMode === 'fullColor' ? 1 : 0.3;

  // The extension applies a Text's modifiers twice, so padding or opacity cannot go here.
  function renderText(text: string, color: string, size: number, isBold?: boolean) {
    return (
      <Text
        modifiers={[
          font({ size, weight: isBold ? 'bold' : 'regular' }),
          foregroundStyle(color),
          lineLimit(content.kind === 'message' ? 5 : 1),
          minimumScaleFactor(0.7),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderBar(index: number, size: { width?: number; height: number }, color: string) {
    return (
      <RoundedRectangle
        key={index}
        cornerRadius={1.5}
        modifiers={[
          frame(size),
          foregroundStyle(color),
          opacity(color === colors.track ? trackOpacity : 1),
        ]}
      />
    );
  }

  function renderBand(forecast: WidgetForecast) {
    return (
      <HStack spacing={4}>
        <HStack alignment="bottom" spacing={1.5}>
          {props.bandBars.map((bar, index) =>
            renderBar(
              index,
              { width: 3.5, height: bar.height },
              bar.isFilled ? colors.band : colors.track,
            ),
          )}
        </HStack>
        {renderText(forecast.bandLabel, colors.soft, 12)}
      </HStack>
    );
  }

  function renderChart(forecast: WidgetForecast, height: number) {
    return (
      <HStack alignment="bottom" spacing={2} modifiers={[frame({ height, alignment: 'bottom' })]}>
        {forecast.chartScores.map((score, index) =>
          renderBar(
            index,
            { height: (height * score) / 100 },
            forecast.chartWindowMask[index] ? colors.accent : colors.bar,
          ),
        )}
      </HStack>
    );
  }

  function renderSmall(forecast: WidgetForecast) {
    return (
      <VStack alignment="leading" spacing={0}>
        {renderText(forecast.spotName, colors.text, 13, true)}
        <HStack spacing={6}>
          {renderText(String(forecast.score), colors.text, 26, true)}
          {renderBand(forecast)}
        </HStack>
        {renderChart(forecast, 28)}
        <Spacer minLength={2} />
        {renderText(forecast.windowLabel, colors.soft, 12)}
        {renderText(forecast.windowText, colors.window, 14, true)}
        {renderText(forecast.statusText, colors.status, 12)}
      </VStack>
    );
  }

  function renderMedium(forecast: WidgetForecast) {
    return (
      <VStack alignment="leading" spacing={1}>
        <HStack>
          {renderText(forecast.spotName + ' · ' + forecast.speciesName, colors.text, 13, true)}
          <Spacer />
          {renderText(forecast.statusText, colors.status, 12)}
        </HStack>
        <HStack alignment="bottom">
          <VStack alignment="leading" spacing={0}>
            {renderText(forecast.windowLabel, colors.soft, 12)}
            {renderText(forecast.windowText, colors.window, 20, true)}
          </VStack>
          <Spacer />
          <VStack alignment="trailing" spacing={0}>
            {renderText(String(forecast.score), colors.text, 26, true)}
            {renderBand(forecast)}
          </VStack>
        </HStack>
        <Spacer minLength={0} />
        {renderChart(forecast, 42)}
        <HStack spacing={0}>
          {forecast.axisLabels.map((label) => (
            <HStack
              key={label}
              spacing={3}
              modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
            >
              {renderBar(0, { width: 1, height: 14 }, colors.bar)}
              {renderText(label, colors.soft, 12)}
            </HStack>
          ))}
        </HStack>
      </VStack>
    );
  }

  function renderContent() {
    if (content.kind === 'message') {
      return (
        <VStack alignment="leading" spacing={4}>
          {renderText(content.title, colors.accent, 17, true)}
          {renderText(content.message, colors.text, 13)}
        </VStack>
      );
    }
    const isSmall = environment.widgetFamily === 'systemSmall';
    return isSmall ? renderSmall(content) : renderMedium(content);
  }

  return (
    <VStack
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
        padding({ horizontal: 14, vertical: 12 }),
        containerBackground(colors.background, 'widget'),
        accessibilityElement('ignore'),
        accessibilityLabel(props.spokenSummary),
        widgetURL(props.url),
      ]}
    >
      {renderContent()}
    </VStack>
  );
}
