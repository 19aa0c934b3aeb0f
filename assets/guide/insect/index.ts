// Written by `npm run art`.
export const PICTURES = {
  'green-drake': {
    full: require('./green-drake.webp'),
    thumb: require('./green-drake-thumb.webp'),
  },
  'blue-winged-olive': {
    full: require('./blue-winged-olive.webp'),
    thumb: require('./blue-winged-olive-thumb.webp'),
  },
  'large-dark-olive': {
    full: require('./large-dark-olive.webp'),
    thumb: require('./large-dark-olive-thumb.webp'),
  },
  'march-brown': {
    full: require('./march-brown.webp'),
    thumb: require('./march-brown-thumb.webp'),
  },
  'pond-olive': { full: require('./pond-olive.webp'), thumb: require('./pond-olive-thumb.webp') },
  'claret-dun': { full: require('./claret-dun.webp'), thumb: require('./claret-dun-thumb.webp') },
  caenis: { full: require('./caenis.webp'), thumb: require('./caenis-thumb.webp') },
  grannom: { full: require('./grannom.webp'), thumb: require('./grannom-thumb.webp') },
  'cinnamon-sedge': {
    full: require('./cinnamon-sedge.webp'),
    thumb: require('./cinnamon-sedge-thumb.webp'),
  },
  'great-red-sedge': {
    full: require('./great-red-sedge.webp'),
    thumb: require('./great-red-sedge-thumb.webp'),
  },
  'large-stonefly': {
    full: require('./large-stonefly.webp'),
    thumb: require('./large-stonefly-thumb.webp'),
  },
  'yellow-sally': {
    full: require('./yellow-sally.webp'),
    thumb: require('./yellow-sally-thumb.webp'),
  },
  midge: { full: require('./midge.webp'), thumb: require('./midge-thumb.webp') },
  blackfly: { full: require('./blackfly.webp'), thumb: require('./blackfly-thumb.webp') },
  'crane-fly': { full: require('./crane-fly.webp'), thumb: require('./crane-fly-thumb.webp') },
  'hawthorn-fly': {
    full: require('./hawthorn-fly.webp'),
    thumb: require('./hawthorn-fly-thumb.webp'),
  },
  damselfly: { full: require('./damselfly.webp'), thumb: require('./damselfly-thumb.webp') },
  'water-boatman': {
    full: require('./water-boatman.webp'),
    thumb: require('./water-boatman-thumb.webp'),
  },
  'flying-ant': { full: require('./flying-ant.webp'), thumb: require('./flying-ant-thumb.webp') },
  grasshopper: { full: require('./grasshopper.webp'), thumb: require('./grasshopper-thumb.webp') },
};
