import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Text, View, type TextStyle, type ViewStyle } from 'react-native';
import {
  FlexWidget,
  TextWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  type TextWidgetProps,
} from 'react-native-android-widget';

import { usePalette } from '@/hooks/useTheme';
import { AndroidWidgetLayout } from '@/native/widgets/AndroidWidgetLayout';
import type { WidgetEntry } from '@/types/widget';

const SIZES = [
  { width: 290, height: 160 },
  { width: 160, height: 160 },
];

function convertStyle({ width, height, flexGap, ...style }: FlexWidgetStyle = {}) {
  const convertSize = (size: typeof width) => (size === 'match_parent' ? '100%' : size);
  return {
    ...style,
    width: convertSize(width),
    height: convertSize(height),
    gap: flexGap,
  } as TextStyle & ViewStyle;
}

/** Converts a widget element to React Native views, which approximate Android's linear layouts. */
function convertElement(element: ReactNode): ReactNode {
  if (!isValidElement(element)) return null;
  if (element.type === TextWidget) {
    const { text, maxLines, style } = element.props as TextWidgetProps;
    return (
      <Text numberOfLines={maxLines} style={convertStyle(style)}>
        {text}
      </Text>
    );
  }
  if (element.type === FlexWidget) {
    const { children, style } = element.props as FlexWidgetProps;
    return <View style={convertStyle(style)}>{Children.map(children, convertElement)}</View>;
  }
  const renderComponent = element.type as (props: unknown) => ReactElement;
  return convertElement(renderComponent(element.props));
}

export default function WidgetPreview({ entry }: { entry: WidgetEntry }) {
  const theme = usePalette().isDark ? 'night' : 'daylight';
  return SIZES.map((size) => (
    <View key={size.width} style={{ ...size, marginBottom: 8 }}>
      {convertElement(<AndroidWidgetLayout entry={entry} theme={theme} {...size} />)}
    </View>
  ));
}
