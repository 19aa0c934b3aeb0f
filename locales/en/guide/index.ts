export const GUIDE_TEXT = {
  fish: () => import('./fish'),
};
