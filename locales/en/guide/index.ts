export const GUIDE_TEXT = {
  fish: () => import('./fish'),
  lure: () => import('./lure'),
  retrieve: () => import('./retrieve'),
};
