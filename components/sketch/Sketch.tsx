import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { Shape } from './shapes';

interface SketchProps {
  shapes: readonly Shape[];
  /** The drawing's own size. It is scaled to fill its parent. */
  canvas: { width: number; height: number };
  children?: ReactNode;
}

export function Sketch({ shapes, canvas, children }: SketchProps) {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${canvas.width} ${canvas.height}`} aria-hidden>
      <G strokeLinecap="round" strokeLinejoin="round">
        {shapes.map((shape, index) => (
          <Path key={index} {...shape} />
        ))}
      </G>
      {children}
    </Svg>
  );
}
