import { Image, type ImageContentFit } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SMALL_RADIUS } from '@/constants/theme';
import { useMediaUri } from '@/hooks/useMediaUri';
import { themedStyles } from '@/hooks/useTheme';

interface StoredPhotoProps {
  mediaKey: string;
  /** Omit where adjacent text describes the photo. */
  alt?: string;
  contentFit?: ImageContentFit;
  /** Must set the size. */
  style: StyleProp<ViewStyle>;
}

/** Shows a user's photo, or a placeholder until its file is on this phone. */
export function StoredPhoto({ mediaKey, alt = '', contentFit = 'cover', style }: StoredPhotoProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const uri = useMediaUri(mediaKey);
  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={mediaKey}
          accessibilityLabel={alt}
          accessible={alt !== ''}
          contentFit={contentFit}
          // A disk cache would keep a copy after the user's data has been wiped.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri === null && (
        <View accessible role="img" aria-label={t('media.unavailable')}>
          <Icon name="cloud-off-outline" tone="soft" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: SMALL_RADIUS,
    backgroundColor: palette.raised,
  },
}));
