import { View } from 'react-native';

import { GAP, GUTTER, PANEL_PADDING, RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { showToast, useToast } from '@/hooks/useToast';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** A sheet covers its screen's bar, so it has one of its own for errors. */
export function ToastBar({ errorsOnly }: { errorsOnly?: boolean }) {
  const styles = useStyles();
  const latest = useToast();
  const toast = errorsOnly && !latest?.isError ? null : latest;

  if (!toast) return null;
  const { message, isError, action } = toast;
  return (
    <View role="status" style={[styles.bar, isError && styles.error]}>
      <Icon
        name={isError ? 'alert-circle-outline' : 'check'}
        size={20}
        tone={isError ? 'error' : 'accent'}
      />
      <Text variant="smallStrong" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="quiet"
          label={action.label}
          onPress={() => {
            showToast(null);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingLeft: PANEL_PADDING,
    paddingRight: 4,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.raised,
  },
  error: { borderColor: palette.error },
  message: { flex: 1, paddingVertical: 15 },
}));
