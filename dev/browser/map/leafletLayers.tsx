import { divIcon, marker, polyline, type Layer, type LatLngTuple, type Map } from 'leaflet';
import { useEffect, useMemo, useState } from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';

import { POLYLINE_WIDTH } from '@/constants/map';
import { wrapLongitude } from '@/domain/map/mercator';
import type { MapMarker, MapPolyline, TileLayer } from '@/types/map';
import type { Position } from '@/types/measures';

import { StoredTileLayer } from './StoredTileLayer';

type OnMap<Props> = Props & { map: Map };

/** Leaflet repeats the world but not its overlays, so they go on the copy that is in view. */
function toNearestLatLng(map: Map, { lat, lon }: Position): LatLngTuple {
  return [lat, wrapLongitude(lon, map.getCenter().lng - 180)];
}

function useLayer(map: Map, layer: Layer): void {
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);
}

export function LeafletTiles({
  map,
  pathTemplate,
  maxNativeZoom,
  zIndex,
}: OnMap<TileLayer & { zIndex: number }>) {
  const layer = useMemo(
    () => new StoredTileLayer({ pathTemplate, maxNativeZoom }),
    [pathTemplate, maxNativeZoom],
  );
  useLayer(map, layer);
  useEffect(() => void layer.setZIndex(zIndex), [layer, zIndex]);
  return null;
}

export function LeafletPolyline({ map, positions, color }: OnMap<MapPolyline>) {
  const layer = useMemo(() => {
    const points = positions.map((position) => toNearestLatLng(map, position));
    return polyline(points, { color, weight: POLYLINE_WIDTH, interactive: false });
  }, [map, positions, color]);
  useLayer(map, layer);
  return null;
}

export function LeafletMarker({ map, position, size, content, zIndex, action }: OnMap<MapMarker>) {
  const [element] = useState(() => document.createElement('div'));
  const [lat, lng] = toNearestLatLng(map, position);
  const isInteractive = action !== undefined;
  const layer = useMemo(
    () =>
      marker([lat, lng], {
        icon: divIcon({ html: element, className: '', iconSize: [size.width, size.height] }),
        interactive: isInteractive,
        keyboard: false,
        zIndexOffset: zIndex * 10_000,
      }),
    [element, lat, lng, size, zIndex, isInteractive],
  );
  useLayer(map, layer);

  const style = { ...size, alignItems: 'center' } as const;
  return createPortal(
    action ? (
      <Pressable role="button" aria-label={action.label} onPress={action.onPress} style={style}>
        {content}
      </Pressable>
    ) : (
      <View aria-hidden style={style}>
        {content}
      </View>
    ),
    element,
  );
}
