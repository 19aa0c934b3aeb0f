import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALES, TYPE, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'text', align, style, ...rest }: TextProps) {
  const color = usePalette()[tone];
  const isReading = variant === 'display' || variant === 'figure';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles.text,
        styles[variant],
        isReading && styles.reading,
        { color, textAlign: align },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  text: { flexShrink: 1, maxWidth: '100%' },
  reading: { fontVariant: ['tabular-nums'] },
});
