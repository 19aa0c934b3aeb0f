const POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export function compassPoint(bearingDeg: number): (typeof POINTS)[number] {
  return POINTS[Math.round(bearingDeg / 45) % POINTS.length] ?? 'n';
}
