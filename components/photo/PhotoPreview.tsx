import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createProjection, fitViewport } from '@/domain/photo/viewport';
import { themedStyles } from '@/hooks/useTheme';
import { useViewSize } from '@/hooks/useViewSize';
import type { PixelRect, UprightPhoto } from '@/types/photoAnalysis';

import { ProjectedPhoto } from './ProjectedPhoto';

export interface PhotoPreviewProps {
  photo: UprightPhoto;
  /** The part of the photo that is enlarged to fill the preview. */
  subject: PixelRect;
}

export function PhotoPreview({ photo, subject }: PhotoPreviewProps) {
  const { t } = useTranslation();
  const [view, handleLayout] = useViewSize();
  const projection = view && createProjection(fitViewport(subject, photo, view), photo, view);
  return (
    <View
      accessible
      role="img"
      aria-label={t('photo.identify.yourPhoto')}
      style={useStyles().preview}
      onLayout={handleLayout}
    >
      {projection && (
        <ProjectedPhoto
          photo={photo}
          scale={projection.scale}
          origin={projection.mapToView({ x: 0, y: 0 })}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  preview: {
    aspectRatio: 2,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: palette.raised,
  },
}));
