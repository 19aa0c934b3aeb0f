import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

export function MapButton(props: ComponentProps<typeof IconButton>) {
  return (
    <View style={useStyles().button}>
      <IconButton size={22} {...props} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
}));
