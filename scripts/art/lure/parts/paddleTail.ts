import { stroked } from '../../fish/engine/burin';
import { travel } from '../../fish/engine/trace';
import type { Point } from '../../ink/geometry';
import { engraved, SOFT, type Finish } from './engraving';
import { sheet, tube, type Surface } from './surface';

/** Draws `body` with a paddle of the given `height`, rotated to show its flat face. */
export function drawPaddleTailBody(body: Surface, height: number, finish: Finish): string {
  const tailStart = 1 - (height * 0.45) / body.length;
  const [top, bottom, end] = [body.at(tailStart, 0), body.at(tailStart, 1), body.at(1, 0.5)];
  const paddleTop: Point = [end[0] + height * 0.12, top[1] - height * 0.07];
  const paddleBottom = travel(paddleTop, 72, height);
  const lowerEdge = `M${bottom}C${end[0] - height * 0.05} ${bottom[1] - 4} ${travel(paddleBottom, -150, height * 0.36)} ${paddleBottom}`;
  const upperEdge = `M${top}Q${end[0] - height * 0.1} ${top[1] + 5} ${paddleTop}`;
  const paddleFace = tube(
    `M${paddleTop}L${paddleBottom}`,
    [0.06, 0.14, 0.17, 0.11].map((fraction) => fraction * height),
  );
  return [
    engraved(body, finish),
    engraved(sheet(upperEdge, lowerEdge), { wash: finish.wash, tone: finish.tone, edgeWidth: 0 }),
    stroked(upperEdge + lowerEdge, 3),
    engraved(paddleFace, { wash: finish.wash, tone: SOFT }),
  ].join('');
}
