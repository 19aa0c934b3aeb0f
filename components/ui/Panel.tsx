import { Children, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { GAP, PANEL_PADDING, RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Text } from './Text';

interface PanelProps {
  label?: string;
  /** Right of the label: a `TextLink`, a `Tag` or a short note. */
  action?: ReactNode;
  /** Each child is a section, with a hairline above it. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Panel({ label, action, children, style }: PanelProps) {
  const styles = useStyles();
  return (
    <View role={label ? 'group' : undefined} aria-label={label} style={[styles.panel, style]}>
      {label !== undefined && (
        <View style={styles.header}>
          <Text variant="label" tone="soft" role="heading" aria-level={2} style={styles.label}>
            {label}
          </Text>
          {typeof action === 'string' ? (
            <Text variant="small" tone="soft" style={styles.label}>
              {action}
            </Text>
          ) : (
            action && <View style={styles.action}>{action}</View>
          )}
        </View>
      )}
      {Children.toArray(children).map((section, index) => (
        <View
          key={isValidElement(section) ? section.key : index}
          style={(index > 0 || label !== undefined) && styles.ruled}
        >
          {section}
        </View>
      ))}
    </View>
  );
}

/** A padded section of a panel. */
export function PanelBody({ children, style }: Pick<PanelProps, 'children' | 'style'>) {
  return <View style={[useStyles().body, style]}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  panel: {
    backgroundColor: palette.panel,
    borderColor: palette.hairline,
    borderWidth: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: 7,
  },
  label: { paddingVertical: 4 },
  // A touch target extends into the header's padding.
  action: { minHeight: 38, maxWidth: '100%', justifyContent: 'center', marginVertical: -7 },
  ruled: { borderTopWidth: 1, borderTopColor: palette.hairline },
  body: { padding: PANEL_PADDING, gap: GAP },
}));
