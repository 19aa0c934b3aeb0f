import { filled, outlined, stroked } from '../../fish/engine/burin';
import { travel } from '../../fish/engine/trace';
import { INK } from '../../ink/drawing';
import { polyline, shares, spline, type Point } from '../../ink/geometry';
import type { Marking } from './engraving';
import { girth, groove } from './markings';
import { RED, WHITE, YELLOW } from './palette';
import { sheet } from './surface';
import { blurred, ellipse, placed } from './svg';

export function eye(centre: Point, radius: number, iris = YELLOW): string {
  const rays = shares(26).map((turn) =>
    polyline([0.5, 0.8].map((reach) => travel(centre, turn * 360, radius * reach))),
  );
  return [
    outlined(ellipse(centre, radius + 3.5), WHITE, 1.2),
    outlined(ellipse(centre, radius), iris, 2.4),
    stroked(rays.join(''), 0.7, INK, 0.55),
    filled(ellipse(travel(centre, 180, radius * 0.06), radius * 0.55), INK),
    filled(ellipse(travel(centre, -125, radius * 0.38), radius * 0.19), WHITE),
  ].join('');
}

/** The moulded mouth and gill covers of a head that ends at `along`. */
export function gills(along: number): Marking {
  return (surface) => {
    const bow = surface.width * 0.17;
    const mouth = spline([
      surface.at(0, 0.6),
      surface.at(along * 0.14, 0.63),
      surface.at(along * 0.3, 0.7),
    ]);
    const cover = girth(surface, along, bow, [0.16, 0.98]);
    return [
      placed(
        [6, 0],
        0,
        blurred(2.5, stroked(girth(surface, along * 1.04, bow * 0.75, [0.34, 0.94]), 7, RED, 0.8)),
      ),
      groove(cover + mouth),
      groove(girth(surface, along * 0.76, bow * 0.7, [0.34, 0.96]), 1.5),
    ].join('');
  };
}

/** A rayed fin between its first and last ray, both drawn from root to tip. */
export function fin(firstRay: string, lastRay: string, colour: string, fork = -0.12): string {
  const { at, width } = sheet(firstRay, lastRay);
  const ray = (across: number, reach = 1): Point[] => {
    const [rootX, rootY] = at(0, across);
    const scale = 1 - fork * Math.sin(across * Math.PI) ** (fork > 0 ? 3 : 0.7);
    return shares(8).map((share) => {
      const [x, y] = at(share * reach, across);
      return [rootX + (x - rootX) * scale, rootY + (y - rootY) * scale];
    });
  };
  const count = Math.ceil(width / 11);
  const rim = shares(40).flatMap((across) => ray(across).slice(-1));
  const rays = (total: number, reach: number) =>
    shares(total)
      .map((across) => polyline(ray(across, reach)))
      .join('');
  return [
    outlined(`${polyline([...ray(0), ...rim, ...ray(1).reverse()])}Z`, colour, 2.4),
    stroked(rays(count, 1), 1.4),
    stroked(rays(count * 2, 0.6), 0.7),
  ].join('');
}
