export const GUIDE_TEXT = {
  fish: () => import('./fish'),
  lure: () => import('./lure'),
  retrieve: () => import('./retrieve'),
  bait: () => import('./bait'),
  prey: () => import('./prey'),
  insect: () => import('./insect'),
  term: () => import('./term'),
};
