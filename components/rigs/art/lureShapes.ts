import type { LureId } from '@/types/guideIds';
import type { HookPart } from '@/types/rig';

import { FLIES } from './flies';
import { HARD_LURES, type LureArt } from './hardLures';
import { mountSoftBody, SOFT_BODIES } from './softLures';

type Draw = (part: HookPart) => LureArt;

const hard =
  (shape: keyof typeof HARD_LURES): Draw =>
  ({ hook }) => ({ ...HARD_LURES[shape](hook.type), comesHooked: true });
const soft =
  (shape: keyof typeof SOFT_BODIES): Draw =>
  (part) =>
    mountSoftBody(SOFT_BODIES[shape], part);
const fly =
  (shape: keyof typeof FLIES, length = 40): Draw =>
  () => ({
    shapes: FLIES[shape],
    hangDeg: 32,
    middle: [length, -3],
    lowest: [length, 10],
    comesHooked: true,
  });

/** A rig diagram shows the kind of lure. Its own page has its portrait. */
// prettier-ignore
export const LURE_SHAPES: Record<LureId, Draw> = {
  'casting-spoon': hard('spoon'), 'weedless-spoon': hard('spoon'), 'trout-spoon': hard('spoon'),
  'slender-spoon': hard('slimSpoon'), 'trolling-spoon': hard('slimSpoon'),
  'coastal-spoon': hard('slimSpoon'), 'coastal-wobbler': hard('slimSpoon'),
  'inline-spinner': hard('spinner'), 'weight-forward-spinner': hard('spinner'),
  'bucktail-spinner': hard('spinner'), 'sleeved-spinner': hard('spinner'),
  'devon-minnow': hard('slimSpoon'), spinnerbait: hard('spinnerbait'), buzzbait: hard('spinnerbait'),
  'floating-minnow': hard('minnow'), 'suspending-minnow': hard('minnow'),
  'sinking-minnow': hard('minnow'), 'deep-diving-minnow': hard('minnow'),
  'jointed-minnow': hard('minnow'), 'sea-minnow': hard('minnow'),
  'squarebill-crankbait': hard('crank'), 'deep-crankbait': hard('crank'),
  'micro-crankbait': hard('crank'),
  'lipless-crankbait': hard('lipless'), 'blade-bait': hard('lipless'), 'tail-spinner': hard('lipless'),
  'glide-bait': hard('stick'), 'pull-bait': hard('stick'), 'tail-bait': hard('stick'),
  'hard-swimbait': hard('stick'), 'walking-bait': hard('stick'), 'prop-bait': hard('stick'),
  popper: hard('popper'), 'surface-crawler': hard('popper'), 'hollow-frog': hard('frog'),
  'skirted-jig': hard('skirtedJig'), 'bladed-jig': hard('skirtedJig'),
  'bucktail-jig': hard('skirtedJig'), 'marabou-jig': hard('skirtedJig'),
  'balance-jig': hard('balance'), mormyshka: hard('mormyshka'),
  'ice-flasher': hard('flasher'), 'flatfish-spoon': hard('flasher'),
  pirk: hard('pirk'), 'slow-jig': hard('pirk'), 'casting-jig': hard('pirk'),
  'jigging-spoon': hard('pirk'), 'ice-spoon': hard('pirk'),
  'paddle-tail-shad': soft('shad'), 'giant-shad': soft('shad'), 'soft-swimbait': soft('shad'),
  underspin: soft('shad'), 'curly-tail-grub': soft('grub'), 'soft-craw': soft('craw'),
  'pin-tail': soft('pinTail'), 'soft-jerkbait': soft('pinTail'), 'soft-sand-eel': soft('pinTail'),
  'stick-worm': soft('worm'), 'ribbon-worm': soft('worm'), 'finesse-stick': soft('worm'),
  'soft-larva': soft('worm'), 'soft-tube': soft('tube'), 'octopus-skirt': soft('tube'),
  'rubber-eel': soft('rubberEel'),
  'mackerel-feathers': fly('feather'), sabiki: fly('feather'),
  'parachute-dun': fly('dryFly'), 'deer-hair-sedge': fly('dryFly'), 'foam-beetle': fly('dryFly'),
  'pheasant-tail-nymph': fly('nymph'), 'gold-head-nymph': fly('nymph'),
  'caddis-grub': fly('nymph'), buzzer: fly('nymph'),
  'soft-hackle-spider': fly('wetFly'), 'hairwing-salmon-fly': fly('wetFly'), 'tube-fly': fly('wetFly'),
  'woolly-bugger': fly('streamer', 62), 'pike-streamer': fly('streamer', 62),
  'baitfish-streamer': fly('streamer', 62), 'shrimp-fly': fly('shrimpFly', 52),
};
