// Written by `npm run art`.
export const PICTURES = {
  minnow: { full: require('./minnow.webp'), thumb: require('./minnow-thumb.webp') },
  bleak: { full: require('./bleak.webp'), thumb: require('./bleak-thumb.webp') },
  stickleback: { full: require('./stickleback.webp'), thumb: require('./stickleback-thumb.webp') },
  smelt: { full: require('./smelt.webp'), thumb: require('./smelt-thumb.webp') },
  bullhead: { full: require('./bullhead.webp'), thumb: require('./bullhead-thumb.webp') },
  goby: { full: require('./goby.webp'), thumb: require('./goby-thumb.webp') },
  crayfish: { full: require('./crayfish.webp'), thumb: require('./crayfish-thumb.webp') },
  'freshwater-shrimp': {
    full: require('./freshwater-shrimp.webp'),
    thumb: require('./freshwater-shrimp-thumb.webp'),
  },
  'water-flea': { full: require('./water-flea.webp'), thumb: require('./water-flea-thumb.webp') },
  'pond-snail': { full: require('./pond-snail.webp'), thumb: require('./pond-snail-thumb.webp') },
  frog: { full: require('./frog.webp'), thumb: require('./frog-thumb.webp') },
  'sand-eel': { full: require('./sand-eel.webp'), thumb: require('./sand-eel-thumb.webp') },
  sprat: { full: require('./sprat.webp'), thumb: require('./sprat-thumb.webp') },
  menhaden: { full: require('./menhaden.webp'), thumb: require('./menhaden-thumb.webp') },
  'shore-crab': { full: require('./shore-crab.webp'), thumb: require('./shore-crab-thumb.webp') },
  'brown-shrimp': {
    full: require('./brown-shrimp.webp'),
    thumb: require('./brown-shrimp-thumb.webp'),
  },
  krill: { full: require('./krill.webp'), thumb: require('./krill-thumb.webp') },
  ragworm: { full: require('./ragworm.webp'), thumb: require('./ragworm-thumb.webp') },
  'blue-mussel': {
    full: require('./blue-mussel.webp'),
    thumb: require('./blue-mussel-thumb.webp'),
  },
  squid: { full: require('./squid.webp'), thumb: require('./squid-thumb.webp') },
};
