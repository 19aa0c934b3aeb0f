import type { Locale } from '../locale';

export const fr: Locale = {
  screens: () => import('./screens.json'),
  guide: {
    fish: () => import('./guide/fish.json'),
    knot: () => import('./guide/knot.json'),
    lure: () => import('./guide/lure.json'),
    retrieve: () => import('./guide/retrieve.json'),
    bait: () => import('./guide/bait.json'),
    prey: () => import('./guide/prey.json'),
    insect: () => import('./guide/insect.json'),
    term: () => import('./guide/term.json'),
    rig: () => import('./guide/rig.json'),
  },
};
