import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/iconPaths';
import { themedStyles } from '@/hooks/useTheme';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Low enough to leave the field below it visible above the keyboard. */
export function StepHeading({ icon, title, message }: StepHeadingProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.titleRow}>
        <View style={styles.icon}>
          <Icon name={icon} size={26} tone="accent" />
        </View>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
      </View>
      <Text tone="soft">{message}</Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  container: { gap: 10, paddingVertical: 8 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  icon: { padding: 12, borderRadius: 25, backgroundColor: palette.accentTint },
}));
