import { memo } from 'react';

import { moved } from '@/components/sketch/shapes';
import { SketchThumb } from '@/components/sketch/SketchThumb';
import type { KnotId } from '@/types/guideIds';

import { KNOT_ART } from './drawings';
import { drawKnot } from './drawKnot';

const CANVAS = { width: 360, height: 180 };

/** Without a width it fills its parent's. */
export const KnotThumb = memo(function KnotThumb({ id, width }: { id: KnotId; width?: number }) {
  const { steps, thumbStep, thumbTop = 30 } = KNOT_ART[id];
  const step = steps[thumbStep];
  const shapes = step ? drawKnot({ cords: step.cords, tackle: step.tackle }) : [];
  return <SketchThumb shapes={moved(shapes, 0, -thumbTop)} canvas={CANVAS} width={width} />;
});
