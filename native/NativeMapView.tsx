import { Paths } from 'expo-file-system';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  UrlTile,
  type LatLng,
  type MapPressEvent,
} from 'react-native-maps';

import { MAX_MAP_ZOOM, MIN_MAP_ZOOM, POLYLINE_WIDTH } from '@/constants/map';
import type { MapViewProps, TileLayer } from '@/types/map';
import type { Position } from '@/types/measures';

import { convertToBounds, convertToRegion } from './mapRegion';

const MOVE_DURATION_MS = 250;
/** The library crops whole pixels to enlarge a tile, which fails beyond this many zoom levels. */
const MAX_OVERZOOM = 8;

// On iOS `shouldReplaceMapContent` hides the base map, and a zoom limit is a camera distance.
const IOS_PROPS = { cameraZoomRange: { minCenterCoordinateDistance: 400 } };
const ANDROID_PROPS = {
  mapType: 'none',
  minZoomLevel: MIN_MAP_ZOOM,
  maxZoomLevel: MAX_MAP_ZOOM,
} as const;

const toLatLng = ({ lat, lon }: Position): LatLng => ({ latitude: lat, longitude: lon });
const toPosition = ({ latitude, longitude }: LatLng): Position => ({
  lat: latitude,
  lon: longitude,
});

/**
 * Apple Maps ignores `zIndex` and stacks overlays in the order that they mount. A key made of all
 * the layers below an overlay remounts it whenever one of them changes.
 */
function getStackKey(layers: TileLayer[]): string {
  return layers.map(({ pathTemplate }) => pathTemplate).join();
}

export function NativeMapView({
  requestedBounds,
  isAnimated,
  tileLayers,
  polylines,
  markers,
  onBoundsChange,
  onPress,
}: MapViewProps) {
  const map = useRef<MapView>(null);
  const container = useRef<View>(null);
  const lastTouch = useRef({ pageX: 0, pageY: 0 });
  const [initialBounds] = useState(requestedBounds);
  const [isReady, setReady] = useState(false);

  const moveToRequestedBounds = useEffectEvent(() => {
    if (!isReady || requestedBounds === initialBounds) return;
    const durationMs = isAnimated ? MOVE_DURATION_MS : 0;
    map.current?.animateToRegion(convertToRegion(requestedBounds), durationMs);
  });
  useEffect(() => moveToRequestedBounds(), [isReady, requestedBounds]);

  function handleMapPress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action !== 'marker-press') onPress?.(toPosition(nativeEvent.coordinate));
  }

  /** A marker consumes a tap and reports its own coordinate, so the touch point is converted. */
  function forwardPressToMap() {
    container.current?.measure(async (_x, _y, _width, _height, pageX, pageY) => {
      const point = { x: lastTouch.current.pageX - pageX, y: lastTouch.current.pageY - pageY };
      const coordinate = await map.current?.coordinateForPoint(point);
      if (coordinate) onPress?.(toPosition(coordinate));
    });
  }

  function recordTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    lastTouch.current = { pageX, pageY };
  }

  return (
    <View ref={container} onTouchStart={recordTouch} style={StyleSheet.absoluteFill}>
      <MapView
        ref={map}
        {...(Platform.OS === 'ios' ? IOS_PROPS : ANDROID_PROPS)}
        style={StyleSheet.absoluteFill}
        initialRegion={convertToRegion(initialBounds)}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={(region) => onBoundsChange(convertToBounds(region))}
        onPress={handleMapPress}
      >
        {tileLayers.map((layer, index) => (
          // `minimumZ` stays unset: below it, the Android tile provider dereferences a null URL.
          <UrlTile
            key={getStackKey(tileLayers.slice(0, index + 1))}
            urlTemplate={Paths.document.uri + layer.pathTemplate}
            tileSize={layer.tileSize}
            maximumNativeZ={layer.maxNativeZoom}
            maximumZ={layer.maxNativeZoom + MAX_OVERZOOM}
            shouldReplaceMapContent={index === 0}
            zIndex={index}
          />
        ))}
        {polylines.map(({ id, positions, color }) => (
          <Polyline
            key={`${getStackKey(tileLayers)}:${id}`}
            coordinates={positions.map(toLatLng)}
            strokeColor={color}
            strokeWidth={POLYLINE_WIDTH}
            zIndex={tileLayers.length}
          />
        ))}
        {markers.map(({ id, position, size, content, zIndex, action }) => (
          <Marker
            key={id}
            coordinate={toLatLng(position)}
            anchor={{ x: 0.5, y: 0.5 }}
            zIndex={zIndex}
            stopPropagation
            accessible={action !== undefined}
            accessibilityRole={action ? 'button' : 'none'}
            accessibilityLabel={action?.label}
            onPress={action?.onPress ?? forwardPressToMap}
          >
            <View collapsable={false} aria-hidden style={[styles.marker, size]}>
              {content}
            </View>
          </Marker>
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ marker: { alignItems: 'center' } });
