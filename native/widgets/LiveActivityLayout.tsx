import { HStack, Image, RoundedRectangle, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment } from 'expo-widgets';

import type { LiveActivityProps } from './iosProps';

/** Compiled to a string like `IosWidgetLayout`, so the two cannot share functions. */
export function LiveActivityLayout(props: LiveActivityProps, environment: LiveActivityEnvironment) {
  'widget';
  const session = props.session;
  const summary = session.summary;
  const colors = environment.isStale ? props.staleColors : props.colors;

  function createTextModifiers(color: string, size: number) {
    return [
      font({ size, weight: size > 13 ? 'bold' : 'regular' }),
      foregroundStyle(color),
      monospacedDigit(),
      lineLimit(1),
      minimumScaleFactor(0.7),
    ];
  }

  function renderText(text: string, color: string, size: number) {
    return <Text modifiers={createTextModifiers(color, size)}>{text}</Text>;
  }

  // The system advances this text, so it stays correct after the rest has become stale.
  function renderTimer(size: number) {
    return (
      <Text
        date={new Date(session.startedAt)}
        dateStyle="timer"
        modifiers={createTextModifiers(props.colors.text, size)}
      />
    );
  }

  function renderDetails() {
    return (
      <VStack alignment="leading" spacing={2}>
        <HStack>
          {renderText(session.title, props.colors.text, 14)}
          <Spacer />
          {renderText(session.startText, colors.soft, 13)}
        </HStack>
        <HStack spacing={6}>
          {renderTimer(34)}
          <Spacer />
          <HStack alignment="bottom" spacing={1.5}>
            {props.bandBars.map((bar) => (
              <RoundedRectangle
                key={bar.height}
                cornerRadius={1}
                modifiers={[
                  frame({ width: 3.5, height: bar.height }),
                  foregroundStyle(bar.isFilled ? colors.band : colors.track),
                ]}
              />
            ))}
          </HStack>
          {summary && renderText(summary.bandLabel, colors.soft, 13)}
          {summary && renderText(String(summary.score), colors.text, 34)}
        </HStack>
        {summary && renderText(summary.windowLabel, colors.soft, 13)}
        {summary && (
          <HStack>
            {renderText(summary.windowText, colors.window, 17)}
            <Spacer />
            {renderText(
              environment.isStale ? session.updatedText : summary.statusText,
              colors.status,
              13,
            )}
          </HStack>
        )}
      </VStack>
    );
  }

  function renderBadge() {
    if (summary) return renderText(String(summary.score), colors.band, 15);
    return <Image systemName="fish.fill" size={14} color={colors.accent} />;
  }

  return {
    banner: (
      <VStack modifiers={[padding({ all: 14 }), activityBackgroundTint(colors.background)]}>
        {renderDetails()}
      </VStack>
    ),
    compactLeading: renderBadge(),
    // A timer takes all the width that it is offered.
    compactTrailing: <HStack modifiers={[frame({ width: 56 })]}>{renderTimer(14)}</HStack>,
    minimal: renderBadge(),
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8 })]}>{renderDetails()}</VStack>,
  };
}
