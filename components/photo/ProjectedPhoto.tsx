import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { Point } from '@/domain/photo/geometry';
import type { UprightPhoto } from '@/types/photoAnalysis';

interface ProjectedPhotoProps {
  photo: UprightPhoto;
  /** View units per photo pixel. */
  scale: number;
  /** The position of the photo's top left corner in the parent. */
  origin: Point;
}

/** The photo is laid out once at this width and then transformed, so zooming never reloads it. */
const LAYOUT_WIDTH = 400;

export function ProjectedPhoto({ photo, scale, origin }: ProjectedPhotoProps) {
  const layoutScale = LAYOUT_WIDTH / photo.width;
  const transform = [
    { translateX: origin.x },
    { translateY: origin.y },
    { scale: scale / layoutScale },
  ];
  return (
    <View style={[styles.frame, { height: photo.height * layoutScale, transform }]}>
      <Image
        source={{ uri: photo.uri }}
        accessibilityLabel=""
        accessible={false}
        contentFit="fill"
        allowDownscaling={false}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: LAYOUT_WIDTH,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
