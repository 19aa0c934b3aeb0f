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
import * as softCreatures from './softCreatures';
import * as softFish from './softFish';
import * as softWorms from './softWorms';
import * as spinners from './spinners';
import * as spoons from './spoons';
import * as streamers from './streamers';
import * as topwater from './topwater';
import * as wireBaits from './wireBaits';

/** Every lure is drawn with its line tie at the left. */
export const DRAWINGS: Record<LureId, Drawing> = {
  'casting-spoon': spoons.drawCastingSpoon,
  'slender-spoon': spoons.drawSlenderSpoon,
  'weedless-spoon': spoons.drawWeedlessSpoon,
  'trout-spoon': spoons.drawTroutSpoon,
  'trolling-spoon': spoons.drawTrollingSpoon,
  'jigging-spoon': spoons.drawJiggingSpoon,
  'inline-spinner': spinners.drawInlineSpinner,
  'weight-forward-spinner': spinners.drawWeightForwardSpinner,
  'bucktail-spinner': spinners.drawBucktailSpinner,
  'sleeved-spinner': spinners.drawSleevedSpinner,
  'devon-minnow': spinners.drawDevonMinnow,
  spinnerbait: wireBaits.drawSpinnerbait,
  buzzbait: wireBaits.drawBuzzbait,
  'tail-spinner': spinners.drawTailSpinner,
  'floating-minnow': minnows.drawFloatingMinnow,
  'suspending-minnow': minnows.drawSuspendingMinnow,
  'sinking-minnow': minnows.drawSinkingMinnow,
  'deep-diving-minnow': minnows.drawDeepDivingMinnow,
  'jointed-minnow': minnows.drawJointedMinnow,
  'squarebill-crankbait': crankbaits.drawSquarebillCrankbait,
  'deep-crankbait': crankbaits.drawDeepCrankbait,
  'micro-crankbait': crankbaits.drawMicroCrankbait,
  'lipless-crankbait': crankbaits.drawLiplessCrankbait,
  'glide-bait': bigBaits.drawGlideBait,
  'pull-bait': bigBaits.drawPullBait,
  'tail-bait': bigBaits.drawTailBait,
  'hard-swimbait': bigBaits.drawHardSwimbait,
  'soft-swimbait': bigBaits.drawSoftSwimbait,
  popper: topwater.drawPopper,
  'walking-bait': topwater.drawWalkingBait,
  'prop-bait': topwater.drawPropBait,
  'hollow-frog': topwater.drawHollowFrog,
  'surface-crawler': topwater.drawSurfaceCrawler,
  'paddle-tail-shad': softFish.drawPaddleTailShad,
  'curly-tail-grub': softWorms.drawCurlyTailGrub,
  'pin-tail': softFish.drawPinTail,
  'soft-jerkbait': softFish.drawSoftJerkbait,
  'stick-worm': softWorms.drawStickWorm,
  'ribbon-worm': softWorms.drawRibbonWorm,
  'soft-craw': softCreatures.drawSoftCraw,
  'soft-tube': softCreatures.drawSoftTube,
  'soft-larva': softCreatures.drawSoftLarva,
  'finesse-stick': softWorms.drawFinesseStick,
  'skirted-jig': jigs.drawSkirtedJig,
  'bladed-jig': jigs.drawBladedJig,
  'bucktail-jig': jigs.drawBucktailJig,
  'marabou-jig': jigs.drawMarabouJig,
  'blade-bait': jigs.drawBladeBait,
  underspin: jigs.drawUnderspin,
  'balance-jig': ice.drawBalanceJig,
  'ice-spoon': ice.drawIceSpoon,
  mormyshka: ice.drawMormyshka,
  'ice-flasher': ice.drawIceFlasher,
  pirk: seaMetals.drawPirk,
  'slow-jig': seaMetals.drawSlowJig,
  'casting-jig': seaMetals.drawCastingJig,
  'mackerel-feathers': seaRigs.drawMackerelFeathers,
  sabiki: seaRigs.drawSabiki,
  'soft-sand-eel': seaSoftBaits.drawSoftSandEel,
  'rubber-eel': seaSoftBaits.drawRubberEel,
  'giant-shad': seaSoftBaits.drawGiantShad,
  'octopus-skirt': seaSoftBaits.drawOctopusSkirt,
  'coastal-spoon': seaMetals.drawCoastalSpoon,
  'coastal-wobbler': minnows.drawCoastalWobbler,
  'sea-minnow': minnows.drawSeaMinnow,
  'flatfish-spoon': seaMetals.drawFlatfishSpoon,
  'parachute-dun': dryFlies.drawParachuteDun,
  'deer-hair-sedge': dryFlies.drawDeerHairSedge,
  'foam-beetle': dryFlies.drawFoamBeetle,
  'pheasant-tail-nymph': nymphs.drawPheasantTailNymph,
  'gold-head-nymph': nymphs.drawGoldHeadNymph,
  'caddis-grub': nymphs.drawCaddisGrub,
  buzzer: nymphs.drawBuzzer,
  'soft-hackle-spider': nymphs.drawSoftHackleSpider,
  'woolly-bugger': streamers.drawWoollyBugger,
  'pike-streamer': streamers.drawPikeStreamer,
  'baitfish-streamer': streamers.drawBaitfishStreamer,
  'hairwing-salmon-fly': streamers.drawHairwingSalmonFly,
  'tube-fly': streamers.drawTubeFly,
  'shrimp-fly': streamers.drawShrimpFly,
};
