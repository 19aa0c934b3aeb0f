import { memo } from 'react';

import { SketchThumb } from '@/components/sketch/SketchThumb';
import { RIGS } from '@/data/guide/rigs';
import type { RigId } from '@/types/guideIds';

import { drawRigThumb, THUMB_CANVAS } from './drawRigThumb';

/** Without a width it fills its parent's. */
export const RigThumb = memo(function RigThumb({ id, width }: { id: RigId; width?: number }) {
  return <SketchThumb shapes={drawRigThumb(RIGS[id])} canvas={THUMB_CANVAS} width={width} />;
});
