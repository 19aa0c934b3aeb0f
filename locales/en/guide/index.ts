export const GUIDE_TEXT = {
  fish: () => import('./fish'),
  knot: () => import('./knot'),
  lure: () => import('./lure'),
  retrieve: () => import('./retrieve'),
  bait: () => import('./bait'),
  prey: () => import('./prey'),
  insect: () => import('./insect'),
  term: () => import('./term'),
  rig: () => import('./rig'),
};
