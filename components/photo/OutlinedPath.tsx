import { Path } from 'react-native-svg';

import { PALETTES } from '@/constants/theme';
import type { Point } from '@/domain/photo/geometry';

/** What lies over a photo keeps the night colours in both themes. */
export const OVERLAY_PALETTE = PALETTES.night.normal;

interface OutlinedPathProps {
  path: string;
  color: string;
  width?: number;
  dashed?: boolean;
}

export function formatPolyline(points: readonly Point[]): string {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}

/** A bright line with a dark edge, which shows on any photo. */
export function OutlinedPath({ path, color, width = 2, dashed }: OutlinedPathProps) {
  return (
    <>
      <Path
        d={path}
        fill="none"
        stroke={OVERLAY_PALETTE.page}
        strokeOpacity={0.7}
        strokeWidth={width + 2}
        strokeLinejoin="round"
      />
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeDasharray={dashed ? [6, 4] : undefined}
        strokeLinejoin="round"
      />
    </>
  );
}
