import { Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/constants/map';
import { RADIUS } from '@/constants/theme';
import { selectTownLabels } from '@/domain/map/selectTownLabels';
import type { MapCamera } from '@/hooks/useMapCamera';
import type { MapTiles } from '@/hooks/useMapTiles';
import { usePhone } from '@/hooks/usePhone';
import { themedStyles, useReducedMotion } from '@/hooks/useTheme';
import type { MapMarker, MapPolyline } from '@/types/map';
import type { Position } from '@/types/measures';

import { MapButton } from './MapButton';
import { createTownMarker } from './markers';
import { ScaleBar } from './ScaleBar';

interface MapCanvasProps {
  /** Spoken by screen readers. */
  label: string;
  style: StyleProp<ViewStyle>;
  camera: MapCamera;
  tiles: MapTiles;
  markers: MapMarker[];
  polylines?: MapPolyline[];
  /** `MapButton`s, shown under the zoom buttons. */
  buttons?: ReactNode;
  onPress?: (position: Position) => void;
}

/** The map with its town names, zoom buttons, scale and status. */
export function MapCanvas({
  label,
  style,
  camera,
  tiles,
  markers,
  polylines = [],
  buttons,
  onPress,
}: MapCanvasProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = usePhone();
  const isAnimated = !useReducedMotion();
  const { center, zoom } = camera.viewport;
  const markerPositions = markers.map(({ position }) => position);
  const towns = selectTownLabels(tiles.townLabels, camera.viewport, markerPositions);
  const hasNoDetail = !tiles.isLoading && !tiles.hasFailed && tiles.sources.length === 0;

  return (
    <View role="group" aria-label={label} style={[styles.frame, style]}>
      <View onLayout={camera.handleLayout} style={styles.map}>
        {tiles.layers && camera.requestedBounds && (
          <Suspense fallback={<Loading />}>
            <MapView
              requestedBounds={camera.requestedBounds}
              isAnimated={isAnimated}
              tileLayers={tiles.layers}
              polylines={polylines}
              markers={[...towns.map(createTownMarker), ...markers]}
              onBoundsChange={camera.handleBoundsChange}
              onPress={onPress}
            />
          </Suspense>
        )}
      </View>
      <View style={styles.status}>
        <ScaleBar viewport={camera.viewport} />
        {tiles.isLoading && <Tag tone="soft" label={t('map.preparing')} />}
        {hasNoDetail && <Tag tone="soft" label={t('map.noDetail')} />}
        {tiles.hasFailed && (
          <Notice kind="error" action={{ label: t('common.tryAgain'), onPress: tiles.retry }}>
            {t('map.unpackFailed')}
          </Notice>
        )}
      </View>
      <View style={styles.buttons}>
        <MapButton
          icon="plus"
          label={t('map.zoomIn')}
          disabled={Math.round(zoom) >= MAX_MAP_ZOOM}
          onPress={() => camera.moveTo({ center, zoom: zoom + 1 })}
        />
        <MapButton
          icon="minus"
          label={t('map.zoomOut')}
          disabled={Math.round(zoom) <= MIN_MAP_ZOOM}
          onPress={() => camera.moveTo({ center, zoom: zoom - 1 })}
        />
        {buttons}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
  map: { flex: 1 },
  // The bottom corners stay free for the logo and legal link that the platform's map view draws.
  status: {
    position: 'absolute',
    top: 8,
    left: 8,
    right: 62,
    alignItems: 'flex-start',
    gap: 4,
    pointerEvents: 'box-none',
  },
  buttons: { position: 'absolute', top: 8, right: 8, gap: 6, pointerEvents: 'box-none' },
}));
