/** Metro asset ids of the archives that `npm run tiles` writes. */
export const OVERVIEW_ARCHIVES = {
  world: require('./world.zip'),
  europe: require('./europe.zip'),
  'north-america': require('./north-america.zip'),
};
