import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { clampPoint, findNearestIndex, type Point } from '@/domain/photo/geometry';
import { createProjection, MAX_ZOOM, WHOLE_PHOTO } from '@/domain/photo/viewport';
import type { PixelSize } from '@/types/photos';
import { clamp } from '@/utils/maths';

/** A touch within this many view units of a handle grabs it. */
const HANDLE_RADIUS = 26;

/** All points are in photo pixels. */
export interface PhotoHandles {
  handles: readonly Point[];
  onSelectHandle: (index: number) => void;
  onMoveHandle: (index: number, point: Point) => void;
  /** `handleIndex` is the handle that was tapped, if any. */
  onTap: (point: Point, handleIndex: number | null) => void;
}

/** Tap, drag a handle, pan and pinch on a photo that is shown in a view of size `view`. */
export function usePhotoGestures(
  photo: PixelSize,
  view: PixelSize,
  { handles, onSelectHandle, onMoveHandle, onTap }: PhotoHandles,
) {
  const [viewport, setViewport] = useState(WHOLE_PHOTO);
  const [grab, setGrab] = useState<{ index: number; offset: Point } | null>(null);
  const projection = createProjection(viewport, photo, view);
  const findHandle = (touch: Point) =>
    findNearestIndex(handles.map(projection.mapToView), touch, HANDLE_RADIUS);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((touch) => onTap(clampPoint(projection.mapToPhoto(touch), photo), findHandle(touch)));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(6)
    .onBegin((touch) => {
      const index = findHandle(touch) ?? -1;
      const handle = handles[index];
      const { x, y } = projection.mapToPhoto(touch);
      // The offset keeps a handle from jumping under the finger.
      setGrab(handle ? { index, offset: { x: handle.x - x, y: handle.y - y } } : null);
    })
    .onStart(() => grab && onSelectHandle(grab.index))
    .onChange((touch) => {
      if (grab && touch.numberOfPointers === 1) {
        const { x, y } = projection.mapToPhoto(touch);
        onMoveHandle(grab.index, clampPoint({ x: x + grab.offset.x, y: y + grab.offset.y }, photo));
      } else {
        const offset = { x: touch.changeX, y: touch.changeY };
        setViewport((current) => createProjection(current, photo, view).panBy(offset));
      }
    });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => setGrab(null))
    .onChange(({ scaleChange, focalX, focalY }) =>
      setViewport((current) =>
        createProjection(current, photo, view).zoomBy(scaleChange, { x: focalX, y: focalY }),
      ),
    );

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap),
    projection,
    zoom: viewport.zoom,
    /** Zooms by `factor` and centres the view on the photo pixel `center`. */
    zoomTo: (factor: number, center: Point) =>
      setViewport({ zoom: clamp(viewport.zoom * factor, 1, MAX_ZOOM), center }),
  };
}
