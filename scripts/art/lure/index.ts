import type { LureId } from '@/types/guideIds';

import type { Drawing } from '../ink/drawing';
import * as bigBaits from './bigBaits';
import * as crankbaits from './crankbaits';
import * as dryFlies from './dryFlies';
import * as ice from './ice';
import * as jigs from './jigs';
import * as minnows from './minnows';
import * as nymphs from './nymphs';
import * as seaMetals from './seaMetals';
import * as seaRigs from './seaRigs';
import * as seaSoftBaits from './seaSoftBaits';
import * as softBaits from './softBaits';
import * as spinners from './spinners';
import * as spoons from './spoons';
import * as streamers from './streamers';
import * as topwater from './topwater';
import * as wireBaits from './wireBaits';

/** Every lure is drawn with its line tie at the left. */
export const DRAWINGS: Record<LureId, Drawing> = {
  'casting-spoon': spoons.castingSpoon,
  'slender-spoon': spoons.slenderSpoon,
  'weedless-spoon': spoons.weedlessSpoon,
  'trout-spoon': spoons.troutSpoon,
  'trolling-spoon': spoons.trollingSpoon,
  'jigging-spoon': spoons.jiggingSpoon,
  'inline-spinner': spinners.inlineSpinner,
  'weight-forward-spinner': spinners.weightForwardSpinner,
  'bucktail-spinner': spinners.bucktailSpinner,
  'sleeved-spinner': spinners.sleevedSpinner,
  'devon-minnow': spinners.devonMinnow,
  spinnerbait: wireBaits.spinnerbait,
  buzzbait: wireBaits.buzzbait,
  'tail-spinner': spinners.tailSpinner,
  'floating-minnow': minnows.floatingMinnow,
  'suspending-minnow': minnows.suspendingMinnow,
  'sinking-minnow': minnows.sinkingMinnow,
  'deep-diving-minnow': minnows.deepDivingMinnow,
  'jointed-minnow': minnows.jointedMinnow,
  'squarebill-crankbait': crankbaits.squarebillCrankbait,
  'deep-crankbait': crankbaits.deepCrankbait,
  'micro-crankbait': crankbaits.microCrankbait,
  'lipless-crankbait': crankbaits.liplessCrankbait,
  'glide-bait': bigBaits.glideBait,
  'pull-bait': bigBaits.pullBait,
  'tail-bait': bigBaits.tailBait,
  'hard-swimbait': bigBaits.hardSwimbait,
  'soft-swimbait': bigBaits.softSwimbait,
  popper: topwater.popper,
  'walking-bait': topwater.walkingBait,
  'prop-bait': topwater.propBait,
  'hollow-frog': topwater.hollowFrog,
  'surface-crawler': topwater.surfaceCrawler,
  'paddle-tail-shad': softBaits.paddleTailShad,
  'curly-tail-grub': softBaits.curlyTailGrub,
  'pin-tail': softBaits.pinTail,
  'soft-jerkbait': softBaits.softJerkbait,
  'stick-worm': softBaits.stickWorm,
  'ribbon-worm': softBaits.ribbonWorm,
  'soft-craw': softBaits.softCraw,
  'soft-tube': softBaits.softTube,
  'soft-larva': softBaits.softLarva,
  'finesse-stick': softBaits.finesseStick,
  'skirted-jig': jigs.skirtedJig,
  'bladed-jig': jigs.bladedJig,
  'bucktail-jig': jigs.bucktailJig,
  'marabou-jig': jigs.marabouJig,
  'blade-bait': jigs.bladeBait,
  underspin: jigs.underspin,
  'balance-jig': ice.balanceJig,
  'ice-spoon': ice.iceSpoon,
  mormyshka: ice.mormyshka,
  'ice-flasher': ice.iceFlasher,
  pirk: seaMetals.pirk,
  'slow-jig': seaMetals.slowJig,
  'casting-jig': seaMetals.castingJig,
  'mackerel-feathers': seaRigs.mackerelFeathers,
  sabiki: seaRigs.sabiki,
  'soft-sand-eel': seaSoftBaits.softSandEel,
  'rubber-eel': seaSoftBaits.rubberEel,
  'giant-shad': seaSoftBaits.giantShad,
  'octopus-skirt': seaSoftBaits.octopusSkirt,
  'coastal-spoon': seaMetals.coastalSpoon,
  'coastal-wobbler': minnows.coastalWobbler,
  'sea-minnow': minnows.seaMinnow,
  'flatfish-spoon': seaMetals.flatfishSpoon,
  'parachute-dun': dryFlies.parachuteDun,
  'deer-hair-sedge': dryFlies.deerHairSedge,
  'foam-beetle': dryFlies.foamBeetle,
  'pheasant-tail-nymph': nymphs.pheasantTailNymph,
  'gold-head-nymph': nymphs.goldHeadNymph,
  'caddis-grub': nymphs.caddisGrub,
  buzzer: nymphs.buzzer,
  'soft-hackle-spider': nymphs.softHackleSpider,
  'woolly-bugger': streamers.woollyBugger,
  'pike-streamer': streamers.pikeStreamer,
  'baitfish-streamer': streamers.baitfishStreamer,
  'hairwing-salmon-fly': streamers.hairwingSalmonFly,
  'tube-fly': streamers.tubeFly,
  'shrimp-fly': streamers.shrimpFly,
};
