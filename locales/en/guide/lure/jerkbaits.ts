import type { LureText } from '@/types/lure';

export const JERKBAITS = {
  'glide-bait': {
    summary:
      'A heavy, lipless hard lure that does little until you work it. It imitates a [roach](fish:roach) or small [bream](fish:bream) that has lost its balance.',
    action:
      'Each tap sends it gliding to the opposite side, showing its flank. It sinks slowly in between.',
    shines:
      'For [pike](fish:pike) over weed beds and in shallow bays in spring and autumn. It draws them from far off in clear water.',
    leave: 'In muddy water or strong current, and when fish lie deep.',
    rigging:
      'It needs a short, stiff rod, a [baitcaster](term:baitcaster) and a rigid [wire trace](rig:wire-trace). A limp [trace](term:trace) folds back into the hooks.',
    mistake:
      'Keeping the line tight. It can glide only on slack, so point the rod back at it after each tap.',
    instead:
      'A [tail bait](lure:tail-bait) if fish keep missing it, or a [pull bait](lure:pull-bait) to get deeper.',
  },
  'pull-bait': {
    summary:
      'A long, buoyant jerkbait with a sloping face or a metal tail plate. It acts like a dying fish that dives and drifts up again.',
    action:
      'A sweep of the rod drives it down and forwards. In the pause it backs up towards the surface.',
    shines:
      'Along deep weed edges and in gaps in the weed, for [muskellunge](fish:muskellunge) and [pike](fish:pike) in late summer and autumn.',
    leave: 'In very shallow water, and on any rod not built for its weight.',
    rigging:
      'Use a rigid [wire trace](rig:wire-trace) and heavy [braid](term:braid). Weighted models rise more slowly, which suits colder water.',
    mistake:
      'Striking softly. Teeth sink into the body, so strike hard enough to move it in the fish’s grip.',
    instead:
      'A [glide bait](lure:glide-bait) over shallow weed, or a [soft swimbait](lure:soft-swimbait) for a straighter, easier target.',
  },
  'tail-bait': {
    summary:
      'A hard jerkbait body with a big, soft curly tail. It suggests a large, slow fish with no fight left.',
    action: 'The body glides a little while the tail ripples, and goes on rippling as it sinks.',
    shines:
      'For sluggish [pike](fish:pike) in cold, shallow water, when the take comes in a long pause.',
    leave: 'When you must cover water quickly, or when small fish keep biting the tail off.',
    rigging:
      'Use a rigid [wire trace](rig:wire-trace). Screw the tail on straight and carry spares, stored apart from hard lures, whose paint they can melt.',
    mistake: 'Jerking it hard. Two turns of the reel and a stop are all that it needs.',
    instead:
      'A [soft swimbait](lure:soft-swimbait) for deeper fish, or a [glide bait](lure:glide-bait) when they are lively.',
  },
  'hard-swimbait': {
    summary:
      'A lifelike hard lure in three or more hinged sections. It is a close copy of a [roach](fish:roach), [perch](fish:perch) or small [trout](fish:brown-trout).',
    action:
      'It snakes along in a smooth S on a plain retrieve, and turns half round if you twitch it.',
    shines:
      'In clear, calm water, for big [pike](fish:pike) and [largemouth bass](fish:largemouth-bass) that have seen every noisy lure.',
    leave: 'In murky water, where its looks are wasted, and in weed.',
    rigging:
      'Clip it to a [wire trace](rig:wire-trace) with a strong [snap](term:snap), and check that your rod’s [casting weight](term:casting-weight) covers it.',
    mistake:
      'Slowing down when a fish follows. Real prey bolts, so give two fast turns and then stop.',
    instead:
      'A [soft swimbait](lure:soft-swimbait) to go deeper, or a [bucktail spinner](lure:bucktail-spinner) in choppy water.',
  },
  'soft-swimbait': {
    summary:
      'A big, soft fish with a paddle tail, carrying its hooks under the belly. It imitates a full-grown [roach](fish:roach) or [whitefish](fish:whitefish).',
    action: 'The body rolls from flank to flank and the tail thumps slowly, even at a crawl.',
    shines:
      'For the largest [pike](fish:pike) from autumn to spring, above weed and along the first [drop-off](term:drop-off).',
    leave: 'On light tackle, or when fish are feeding on [fry](term:fry).',
    rigging:
      'Mount it on a screw-in harness with one or two [trebles](term:treble) and a [wire trace](rig:wire-trace). Clip on weight at the nose to reach more depth.',
    mistake:
      'Adding so much weight that you must wind fast. [Pike](fish:pike) look up, so keep it slow and above them.',
    instead:
      'A smaller [paddle-tail shad](lure:paddle-tail-shad) if they only nudge it, or a [tail bait](lure:tail-bait) for longer pauses.',
  },
} satisfies Record<string, LureText>;
