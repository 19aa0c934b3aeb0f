import type { TyingText } from '@/types/knot';

export const BOTTOM_RIGS = {
  freeline: {
    summary:
      'A hook and nothing else, so that the offering sinks and drifts as if it were loose. Use it at close range for fish that you can see or stalk, with a bait or a soft lure that is heavy enough to cast on its own.',
    steps: [
      'Join a [leader](term:leader) to the main line. With clear nylon on the reel and no teeth to fear, you can leave it out.',
      'Tie on the hook with a [Palomar knot](knot:palomar).',
      'Hook the bait with the point showing. Mount a soft lure straight on an [offset hook](term:offset-hook), or hook a [stick worm](lure:stick-worm) once through its middle.',
      'Swing it out gently and let it sink on a slightly slack line.',
    ],
    mistake:
      'Waiting to feel the bite. Watch the line where it enters the water and [strike](term:strike) when it twitches or draws away, before the fish swallows the hook.',
  },
  'running-ledger': {
    summary:
      'The basic rig for [ledgering](term:ledgering) in lakes and rivers. The lead holds the bait on the bottom, and the line runs through its ring, so a fish pulls on the rod tip before it feels the weight.',
    steps: [
      'Thread the main line through a run ring and clip the lead to it.',
      'Add a soft bead, then tie on a [swivel](term:swivel) with a [uni knot](knot:uni).',
      'Tie on the [hooklink](term:hooklink) and the hook.',
      'Cast, let the lead settle, and tighten until the rod tip just bends.',
    ],
    mistake:
      'Tightening so hard that the lead drags, pulling the hook into weed or leaves. Take up the slack gently and then leave it alone.',
  },
  'cage-feeder': {
    summary:
      'Puts a small heap of [groundbait](term:groundbait) beside the hook at every cast. It draws [bream](fish:bream), [roach](fish:roach) and [tench](fish:tench) to one spot beyond float range, and bites show on a [quivertip](term:quivertip).',
    steps: [
      'Thread the main line through a run ring and clip the feeder to it.',
      'Add a soft bead, then tie on a small [swivel](term:swivel).',
      'Attach the [hooklink](term:hooklink) and bait the hook.',
      'Fill the cage with damp groundbait, squeezed just enough to survive the cast.',
      'Aim at a mark on the far bank and cast the same distance each time, every five minutes at first.',
    ],
    mistake:
      'Casting to a different place each time. The feed ends up scattered, and so do the fish.',
  },
  'method-feeder': {
    summary:
      'The hookbait lies in a small mound of feed moulded on to a flat, weighted frame. A fish sucks it in with the rest and hooks itself against the weight. It is at its best for [carp](fish:carp), [tench](fish:tench) and [bream](fish:bream) in still water with a firm bed.',
    steps: [
      'Thread the main line through the feeder, stem first, and tie on a [swivel](term:swivel). The feeder must be able to slide off if the line breaks.',
      'Tie a very short [hooklink](term:hooklink) with a [knotless knot](knot:knotless) and attach it to the swivel.',
      'Put a [pellet](bait:pellet), a small [boilie](bait:boilie) or a grain of [sweetcorn](bait:sweetcorn) on the hair.',
      'Press damp pellets or [groundbait](term:groundbait) on to the frame, with the hookbait just under the top.',
    ],
    mistake:
      'Moving the feeder after it lands, or striking at every tap. Leave it until the rod pulls round, then simply lift.',
  },
  'hair-rig': {
    summary:
      'The bait hangs on a short hair behind a bare hook, which catches the lip as a [carp](fish:carp) tries to blow it out. The heavy lead drives the point home. It suits hard baits such as [boilies](bait:boilie) and [pellets](bait:pellet), for [barbel](fish:barbel) and [tench](fish:tench) too.',
    steps: [
      'Tie a tiny loop in the end of the [hooklink](term:hooklink). Pull a bait on to it with a baiting needle and hold it with a stop.',
      'Tie on the hook with a [knotless knot](knot:knotless), leaving about {5 mm} between the bait and the bend.',
      'Tie the hooklink to a [swivel](term:swivel) of the size that fits your lead clip.',
      'Thread the tail rubber and the clip on to the main line, tie it to the swivel, and pull the swivel into the clip until it clicks.',
      'Hang the lead on the clip. Wet the rubber and push it on lightly.',
    ],
    mistake:
      'Jamming the tail rubber on hard. The lead must pull free in a [snag](term:snag), or a lost fish is left tethered to it.',
  },
  'deadbait-ledger': {
    summary:
      'Lays a [deadbait](bait:deadbait) on the bottom, at a range or in a current where a float is hard to use. A heavy lead stays put while the line runs freely through a large ring, so [pike](fish:pike) and [zander](fish:zander) feel little as they move off.',
    steps: [
      'Thread the main line through a large run ring and clip the lead to it.',
      'Add a soft bead, then tie on the [swivel](term:swivel) of the [trace](term:trace) with a [uni knot](knot:uni).',
      'With two [trebles](term:treble), fix the upper one in the root of the tail and the lower one in the flank. A single hook goes through the root of the tail.',
      'Tighten to the lead, hang an indicator on the line, and leave the bail arm open or the [freespool](term:freespool) on.',
    ],
    mistake:
      'Leaving the rod, or fishing without an indicator that also shows slack line. An unnoticed run means a deeply hooked fish, so [strike](term:strike) at the first steady movement.',
  },
} satisfies Record<string, TyingText>;
