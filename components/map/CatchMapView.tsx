import { useIsFocused } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpotSheet } from '@/components/spots/SpotSheet';
import { MAX_MAP_ZOOM } from '@/constants/map';
import { createClusterIndex, type CatchCluster } from '@/domain/map/createClusterIndex';
import { suggestAreaName } from '@/domain/map/suggestAreaName';
import { containsPosition, getEnclosingBounds } from '@/domain/map/viewport';
import type { CatchMapData } from '@/hooks/useCatchMap';
import { useMapCamera, type CameraTarget } from '@/hooks/useMapCamera';
import { useMapTiles } from '@/hooks/useMapTiles';
import { usePalette } from '@/hooks/useTheme';

import { CatchListSheet } from './CatchListSheet';
import { getDefaultCameraTarget } from './getDefaultCameraTarget';
import { LegendSheet } from './LegendSheet';
import { MapButton } from './MapButton';
import { MapCanvas } from './MapCanvas';
import { MapCaption } from './MapCaption';
import { createCatchMarker, createSpotMarker } from './markers';
import { OfflineAreasSheet } from './OfflineAreasSheet';

/** The overview still shows shores at this zoom. */
const MAX_FIT_ZOOM = 9;
/** A cluster that splits only after more zoom levels than this is one place, so a tap lists it. */
const MAX_EXPANSION_STEP = 4;
/** An import can bring thousands of spots, and each marker is a native view. */
const MAX_SPOT_MARKER_COUNT = 80;

type OpenSheet =
  | { kind: 'legend' | 'offline-areas' }
  | { kind: 'catches'; catchIds: Set<string> }
  | { kind: 'spot'; spotId: string };

function getOverviewTarget({ pins, spots }: CatchMapData): CameraTarget {
  const bounds = getEnclosingBounds(pins) ?? getEnclosingBounds(spots);
  return bounds ? { bounds, maxZoom: MAX_FIT_ZOOM } : getDefaultCameraTarget();
}

export function CatchMapView({ data, filters }: { data: CatchMapData; filters: ReactNode }) {
  const { pins, spots, tracks } = data;
  const { t } = useTranslation();
  const trackColor = usePalette().good;
  const [visibility, setVisibility] = useState({ depth: true, spots: true, tracks: true });
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  // A sheet would cover the screen that it links to, so it hides until this one has focus again.
  const sheet = useIsFocused() ? openSheet : null;
  const closeSheet = () => setOpenSheet(null);

  const camera = useMapCamera(() => getOverviewTarget(data));
  const { viewport } = camera;
  // The first pins can arrive while the map is open, from a sync or a changed filter.
  const hasPins = pins.length > 0;
  const [hadPins, setHadPins] = useState(hasPins);
  if (hasPins !== hadPins) {
    setHadPins(hasPins);
    if (hasPins) camera.moveTo(getOverviewTarget(data));
  }

  const tiles = useMapTiles(viewport, visibility.depth);
  const listClusters = useMemo(() => createClusterIndex(pins, MAX_MAP_ZOOM), [pins]);
  const polylines = useMemo(
    () => tracks.map(({ tripId, positions }) => ({ id: tripId, positions, color: trackColor })),
    [tracks, trackColor],
  );
  const pinsInView = pins.filter((pin) => containsPosition(viewport.bounds, pin));
  const spotsInView = spots.filter((spot) => containsPosition(viewport.bounds, spot));

  const listCatches = (ids: string[]) => setOpenSheet({ kind: 'catches', catchIds: new Set(ids) });

  function openCluster({ position, getExpansionZoom, listCatchIds }: CatchCluster) {
    const zoom = getExpansionZoom();
    if (zoom === null || zoom - viewport.zoom > MAX_EXPANSION_STEP) listCatches(listCatchIds());
    else camera.moveTo({ center: position, zoom });
  }

  const spotMarkers = spotsInView.slice(0, MAX_SPOT_MARKER_COUNT).map((spot) =>
    createSpotMarker(spot, {
      label: t('map.catches.spot', { name: spot.name }),
      onPress: () => setOpenSheet({ kind: 'spot', spotId: spot.id }),
    }),
  );
  const catchMarkers = listClusters(viewport).map((cluster) =>
    createCatchMarker(cluster, {
      label: t('map.catches.cluster', { count: cluster.catchCount }),
      onPress: () => openCluster(cluster),
    }),
  );

  const buttons = (
    <>
      <MapButton
        icon="map-marker-radius-outline"
        label={t('map.catches.showAll')}
        onPress={() => camera.moveTo(getOverviewTarget(data))}
      />
      <MapButton
        icon="layers-outline"
        label={t('map.legend.title')}
        onPress={() => setOpenSheet({ kind: 'legend' })}
      />
    </>
  );

  return (
    <>
      <View style={styles.toolbar}>
        <View style={styles.filters}>{filters}</View>
        <MapButton
          icon="format-list-text"
          label={t('map.catches.list', { count: pinsInView.length })}
          disabled={pinsInView.length === 0}
          onPress={() => listCatches(pinsInView.map(({ id }) => id))}
        />
        <MapButton
          icon="download-outline"
          label={t('map.offline.title')}
          onPress={() => setOpenSheet({ kind: 'offline-areas' })}
        />
      </View>
      <MapCanvas
        label={t('map.catches.label')}
        style={styles.map}
        camera={camera}
        tiles={tiles}
        markers={visibility.spots ? [...spotMarkers, ...catchMarkers] : catchMarkers}
        polylines={visibility.tracks ? polylines : []}
        buttons={buttons}
      />
      <MapCaption tiles={tiles} />
      {sheet?.kind === 'catches' && (
        <CatchListSheet
          catchIds={pins.map(({ id }) => id).filter((id) => sheet.catchIds.has(id))}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'spot' && <SpotSheet spotId={sheet.spotId} onClose={closeSheet} />}
      {sheet?.kind === 'legend' && (
        <LegendSheet
          depthBands={tiles.depthBands}
          visibility={visibility}
          onChange={setVisibility}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'offline-areas' && (
        <OfflineAreasSheet
          bounds={viewport.bounds}
          name={suggestAreaName(
            viewport,
            spotsInView.length === 1 ? spotsInView : tiles.townLabels,
          )}
          onShowArea={(bounds) => {
            closeSheet();
            camera.moveTo({ bounds, maxZoom: MAX_MAP_ZOOM });
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  filters: { flex: 1 },
  map: { flexGrow: 1, minHeight: 260 },
});
