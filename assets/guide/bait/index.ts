// Written by `npm run art`.
export const PICTURES = {
  earthworm: { full: require('./earthworm.webp'), thumb: require('./earthworm-thumb.webp') },
  maggot: { full: require('./maggot.webp'), thumb: require('./maggot-thumb.webp') },
  caster: { full: require('./caster.webp'), thumb: require('./caster-thumb.webp') },
  bloodworm: { full: require('./bloodworm.webp'), thumb: require('./bloodworm-thumb.webp') },
  sweetcorn: { full: require('./sweetcorn.webp'), thumb: require('./sweetcorn-thumb.webp') },
  bread: { full: require('./bread.webp'), thumb: require('./bread-thumb.webp') },
  boilie: { full: require('./boilie.webp'), thumb: require('./boilie-thumb.webp') },
  pellet: { full: require('./pellet.webp'), thumb: require('./pellet-thumb.webp') },
  'luncheon-meat': {
    full: require('./luncheon-meat.webp'),
    thumb: require('./luncheon-meat-thumb.webp'),
  },
  'cheese-paste': {
    full: require('./cheese-paste.webp'),
    thumb: require('./cheese-paste-thumb.webp'),
  },
  deadbait: { full: require('./deadbait.webp'), thumb: require('./deadbait-thumb.webp') },
  minnow: { full: require('./minnow.webp'), thumb: require('./minnow-thumb.webp') },
  lugworm: { full: require('./lugworm.webp'), thumb: require('./lugworm-thumb.webp') },
  ragworm: { full: require('./ragworm.webp'), thumb: require('./ragworm-thumb.webp') },
  'peeler-crab': {
    full: require('./peeler-crab.webp'),
    thumb: require('./peeler-crab-thumb.webp'),
  },
  'mackerel-strip': {
    full: require('./mackerel-strip.webp'),
    thumb: require('./mackerel-strip-thumb.webp'),
  },
  squid: { full: require('./squid.webp'), thumb: require('./squid-thumb.webp') },
  'sand-eel': { full: require('./sand-eel.webp'), thumb: require('./sand-eel-thumb.webp') },
  mussel: { full: require('./mussel.webp'), thumb: require('./mussel-thumb.webp') },
  prawn: { full: require('./prawn.webp'), thumb: require('./prawn-thumb.webp') },
};
