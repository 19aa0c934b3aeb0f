import { G } from 'react-native-svg';

import type { Point } from '@/domain/photo/geometry';
import { MARK_TARGETS, type MarkingState } from '@/domain/photo/marks';
import { traceCurve } from '@/domain/photo/traceCurve';
import type { Projection } from '@/domain/photo/viewport';

import { formatPolyline, OutlinedPath, OVERLAY_PALETTE } from './OutlinedPath';

const COLORS = { reference: OVERLAY_PALETTE.fair, fish: OVERLAY_PALETTE.accent };

function formatCircle({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

interface MarksOverlayProps {
  marking: MarkingState;
  projection: Projection;
}

/** The reference as a dashed line and the fish as a solid one. The selected point has two rings. */
export function MarksOverlay({ marking, projection }: MarksOverlayProps) {
  return MARK_TARGETS.map((target) => {
    const points = marking.marks[target].map(projection.mapToView);
    if (points.length === 0) return null;
    const color = COLORS[target];
    const selected = target === marking.target ? points[marking.selectedIndex] : undefined;
    return (
      <G key={target}>
        <OutlinedPath
          path={formatPolyline(traceCurve(points))}
          color={color}
          width={1.5}
          dashed={target === 'reference'}
        />
        <OutlinedPath
          path={points.map((point) => formatCircle(point, 5)).join('')}
          color={color}
          width={1.5}
        />
        {selected && <OutlinedPath path={formatCircle(selected, 17)} color={color} />}
      </G>
    );
  });
}
