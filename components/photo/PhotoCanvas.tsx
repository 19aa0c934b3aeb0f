import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { IconButton } from '@/components/ui/IconButton';
import { RADIUS } from '@/constants/theme';
import type { Point } from '@/domain/photo/geometry';
import { MAX_ZOOM, type Projection } from '@/domain/photo/viewport';
import { usePhotoGestures, type PhotoHandles } from '@/hooks/usePhotoGestures';
import { themedStyles } from '@/hooks/useTheme';
import { useViewSize } from '@/hooks/useViewSize';
import type { UprightPhoto } from '@/types/photoAnalysis';
import type { PixelSize } from '@/types/photos';

import { Magnifier } from './Magnifier';
import { ProjectedPhoto } from './ProjectedPhoto';

interface PhotoCanvasProps extends PhotoHandles {
  photo: UprightPhoto;
  /** Spoken by screen readers. */
  label: string;
  /** The photo pixel that the magnifier shows and that the zoom buttons centre on. */
  focus?: Point;
  /** Returns SVG elements in view coordinates. */
  renderOverlay: (projection: Projection) => ReactNode;
}

/** A zoomable photo with draggable handles. It fills the free height of its parent. */
export function PhotoCanvas(props: PhotoCanvasProps) {
  const [view, handleLayout] = useViewSize();
  return (
    <View style={useStyles().canvas} onLayout={handleLayout}>
      {view && <CanvasContent view={view} {...props} />}
    </View>
  );
}

function CanvasContent({
  photo,
  view,
  label,
  focus,
  renderOverlay,
  ...handles
}: PhotoCanvasProps & { view: PixelSize }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gesture, projection, zoom, zoomTo } = usePhotoGestures(photo, view, handles);
  const center = focus ?? projection.mapToPhoto({ x: view.width / 2, y: view.height / 2 });
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
          <ProjectedPhoto
            photo={photo}
            scale={projection.scale}
            origin={projection.mapToView({ x: 0, y: 0 })}
          />
          <Svg {...view} style={styles.overlay}>
            {renderOverlay(projection)}
          </Svg>
        </View>
      </GestureDetector>
      {focus && <Magnifier photo={photo} projection={projection} point={focus} />}
      <View style={styles.zoomButtons}>
        <IconButton
          icon="magnify-minus-outline"
          size={22}
          label={t('photo.zoomOut')}
          disabled={zoom <= 1}
          onPress={() => zoomTo(0.5, center)}
        />
        <IconButton
          icon="magnify-plus-outline"
          size={22}
          label={t('photo.zoomIn')}
          disabled={zoom >= MAX_ZOOM}
          onPress={() => zoomTo(2, center)}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  canvas: { flexGrow: 1, minHeight: 180, overflow: 'hidden', backgroundColor: palette.raised },
  overlay: { position: 'absolute', pointerEvents: 'none' },
  zoomButtons: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    flexDirection: 'row',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
}));
