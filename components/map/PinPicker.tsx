import { getDistance } from 'geolib';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useMapCamera } from '@/hooks/useMapCamera';
import { useMapTiles } from '@/hooks/useMapTiles';
import { useSpots } from '@/hooks/useSpots';
import type { Position } from '@/types/measures';

import { getDefaultCameraTarget } from './getDefaultCameraTarget';
import { MapCanvas } from './MapCanvas';
import { createPinMarker } from './markers';

const PIN_ZOOM = 9;
const REGION_ZOOM = 7;
/** A tap on a map that is zoomed out is imprecise, so each one zooms in by this many levels. */
const TAP_ZOOM_STEP = 3;
/** A parent may round the position that it is given. */
const SAME_POSITION_M = 5;

interface PinPickerProps {
  position: Position | null;
  /** Where the map opens while `position` is `null`. Defaults to the newest spot. */
  defaultCenter?: Position;
  onChange: (position: Position) => void;
}

/** A map on which a tap places one pin. Offer typed coordinates beside it, for screen readers. */
export function PinPicker(props: PinPickerProps) {
  const { t } = useTranslation();
  const spots = useSpots();
  return (
    <View style={styles.field}>
      <View style={styles.frame}>
        {spots && <PinMap {...props} defaultCenter={props.defaultCenter ?? spots.at(-1)} />}
      </View>
      <Text variant="small" tone="soft">
        {t(props.position ? 'map.picker.moveHint' : 'map.picker.placeHint')}
      </Text>
    </View>
  );
}

function PinMap({ defaultCenter, position, onChange }: PinPickerProps) {
  const { t } = useTranslation();
  const camera = useMapCamera(() => {
    if (position) return { center: position, zoom: PIN_ZOOM };
    return defaultCenter ? { center: defaultCenter, zoom: REGION_ZOOM } : getDefaultCameraTarget();
  });
  const { zoom } = camera.viewport;
  const tiles = useMapTiles(camera.viewport);

  // The map follows a position that was typed or located, and not tapped.
  const [shownPosition, setShownPosition] = useState(position);
  if (position && (!shownPosition || getDistance(shownPosition, position) > SAME_POSITION_M)) {
    setShownPosition(position);
    camera.moveTo({ center: position, zoom: Math.max(zoom, PIN_ZOOM) });
  }

  function placePin(tapped: Position) {
    setShownPosition(tapped);
    onChange(tapped);
    if (Math.round(zoom) >= PIN_ZOOM) return;
    camera.moveTo({ center: tapped, zoom: Math.min(zoom + TAP_ZOOM_STEP, PIN_ZOOM) });
  }

  const markers = position ? [createPinMarker(position)] : [];
  return (
    <MapCanvas
      label={t('map.picker.label')}
      style={styles.map}
      camera={camera}
      tiles={tiles}
      markers={markers}
      onPress={placePin}
    />
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, frame: { height: 260 }, map: { flex: 1 } });
