import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/iconPaths';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface TextLinkProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
}

export function TextLink({ label, onPress, icon = 'chevron-right' }: TextLinkProps) {
  return (
    <Tappable onPress={onPress} style={styles.link}>
      <Text variant="smallStrong" tone="accent">
        {label}
      </Text>
      <Icon name={icon} size={16} tone="accent" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%' },
});
