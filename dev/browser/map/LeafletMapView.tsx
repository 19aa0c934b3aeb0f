import 'leaflet/dist/leaflet.css';

import { Map } from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/constants/map';
import type { Bounds, MapViewProps } from '@/types/map';

import { LeafletMarker, LeafletPolyline, LeafletTiles } from './leafletLayers';

const CONTAINER_STYLE = { position: 'absolute', inset: 0, zIndex: 0, background: 'none' } as const;

function showBounds(map: Map, { west, south, east, north }: Bounds): void {
  map.fitBounds(
    [
      [south, west],
      [north, east],
    ],
    { animate: false },
  );
}

function readBounds(map: Map): Bounds {
  const bounds = map.getBounds();
  return {
    west: bounds.getWest(),
    south: bounds.getSouth(),
    east: bounds.getEast(),
    north: bounds.getNorth(),
  };
}

export default function LeafletMapView({
  requestedBounds,
  tileLayers,
  polylines,
  markers,
  onBoundsChange,
  onPress,
}: MapViewProps) {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  // Not animated, because Leaflet drops a move that is requested during a zoom animation.
  const showRequestedBounds = useEffectEvent((target: Map) => showBounds(target, requestedBounds));
  const reportBounds = useEffectEvent((target: Map) => onBoundsChange(readBounds(target)));
  const reportPress = useEffectEvent((lat: number, lon: number) => onPress?.({ lat, lon }));

  useEffect(() => {
    const element = container.current;
    if (!element) return;
    const created = new Map(element, {
      attributionControl: false,
      zoomControl: false,
      fadeAnimation: false,
      zoomAnimation: false,
      trackResize: false,
      zoomSnap: 0,
      minZoom: MIN_MAP_ZOOM,
      maxZoom: MAX_MAP_ZOOM,
    });
    created.once('load', () => setMap(created));
    showRequestedBounds(created);
    created.on('moveend', () => reportBounds(created));
    created.on('click', ({ latlng }) => reportPress(latlng.lat, latlng.wrap().lng));
    const resizeObserver = new ResizeObserver(() => {
      if (element.clientWidth > 0) created.invalidateSize();
    });
    resizeObserver.observe(element);
    return () => {
      resizeObserver.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    if (map) showRequestedBounds(map);
  }, [map, requestedBounds]);

  return (
    <div ref={container} style={CONTAINER_STYLE}>
      {map && (
        <>
          {tileLayers.map((layer, index) => (
            <LeafletTiles key={layer.pathTemplate} map={map} zIndex={index} {...layer} />
          ))}
          {polylines.map((line) => (
            <LeafletPolyline key={line.id} map={map} {...line} />
          ))}
          {markers.map((marker) => (
            <LeafletMarker key={marker.id} map={map} {...marker} />
          ))}
        </>
      )}
    </div>
  );
}
