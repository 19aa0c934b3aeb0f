import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Point } from '@/domain/photo/geometry';
import type { Projection } from '@/domain/photo/viewport';
import type { UprightPhoto } from '@/types/photoAnalysis';

import { OutlinedPath, OVERLAY_PALETTE } from './OutlinedPath';
import { ProjectedPhoto } from './ProjectedPhoto';

const RADIUS = 50;
const INSET = 8;
const MAGNIFICATION = 3;
const CROSSHAIR_PATH = `M${RADIUS - 22} ${RADIUS}h18m8 0h18M${RADIUS} ${RADIUS - 22}v18m0 8v18`;

interface MagnifierProps {
  photo: UprightPhoto;
  projection: Projection;
  /** In photo pixels. */
  point: Point;
}

/** Shows the photo enlarged around `point`, in a top corner that the point is not in. */
export function Magnifier({ photo, projection, point }: MagnifierProps) {
  const scale = projection.scale * MAGNIFICATION;
  const { x, y } = projection.mapToView(point);
  const isPointAtTopLeft = Math.max(x, y) < 3 * RADIUS;
  return (
    <View aria-hidden style={[styles.lens, isPointAtTopLeft ? { right: INSET } : { left: INSET }]}>
      <ProjectedPhoto
        photo={photo}
        scale={scale}
        origin={{ x: RADIUS - point.x * scale, y: RADIUS - point.y * scale }}
      />
      <Svg width={2 * RADIUS} height={2 * RADIUS} style={StyleSheet.absoluteFill}>
        <OutlinedPath path={CROSSHAIR_PATH} color={OVERLAY_PALETTE.text} width={1} />
        <Circle
          cx={RADIUS}
          cy={RADIUS}
          r={RADIUS - 1}
          fill="none"
          stroke={OVERLAY_PALETTE.text}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    top: INSET,
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: OVERLAY_PALETTE.page,
    pointerEvents: 'none',
  },
});
