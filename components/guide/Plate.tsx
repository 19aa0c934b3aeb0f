import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SMALL_RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface PlateProps {
  /** An entry of `PICTURES` in assets/guide. */
  picture: { full: number; thumb: number };
  /** A large plate uses the full picture; others use the thumbnail. */
  large?: boolean;
  /** Without it the plate fills its parent's width. */
  width?: number;
  /** Leave out where the name stands beside the picture. */
  alt?: string;
  style?: StyleProp<ViewStyle>;
  /** A caption on the paper. */
  children?: ReactNode;
}

/** A drawing on its paper. */
export function Plate({ picture, large, width, alt = '', style, children }: PlateProps) {
  const styles = useStyles();
  return (
    <Paper large={large} width={width} style={style}>
      <Image
        source={large ? picture.full : picture.thumb}
        accessibilityLabel={alt}
        accessible={alt !== ''}
        contentFit="contain"
        style={styles.picture}
      />
      {children}
    </Paper>
  );
}

/** The paper alone, for a diagram that is drawn on the phone. */
export function Paper({ large, width, style, children }: Omit<PlateProps, 'picture' | 'alt'>) {
  const styles = useStyles();
  return <View style={[styles.paper, large && styles.large, { width }, style]}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  paper: {
    maxWidth: '100%',
    justifyContent: 'center',
    padding: 3,
    borderRadius: SMALL_RADIUS,
    overflow: 'hidden',
    backgroundColor: palette.paper,
  },
  large: {
    padding: 8,
    borderRadius: RADIUS,
    borderWidth: palette.isDark ? 0 : 1,
    borderColor: palette.hairline,
  },
  picture: { width: '100%', aspectRatio: 2 },
}));
