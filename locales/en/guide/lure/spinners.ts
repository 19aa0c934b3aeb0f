import type { LureText } from '@/types/lure';

export const SPINNERS = {
  'inline-spinner': {
    summary:
      'A blade that turns around a weighted wire shaft. It copies nothing exactly, but flashes and throbs like a small fleeing fish.',
    action:
      'The blade hums and you feel it as a steady pull. Round blades run shallow and slow; narrow ones run deeper and suit fast water.',
    shines:
      'For a first [perch](fish:perch) or [trout](fish:brown-trout), and on any small river or shallow lake in mild water.',
    leave:
      'In deep or very cold water, or into a headwind. It climbs as you wind and casts poorly.',
    rigging:
      'Use a [snap](term:snap) with a good [swivel](term:swivel) against line twist. Add a short [wire trace](rig:wire-trace) if there are [pike](fish:pike), since they love spinners.',
    mistake:
      'Winding it in with the blade stalled. Give a short pull as it lands and make sure that you feel the throb.',
    instead:
      'A [weight-forward spinner](lure:weight-forward-spinner) to get deeper, or a [trout spoon](lure:trout-spoon) to go slower.',
  },
  'weight-forward-spinner': {
    summary:
      'A spinner with a keel-shaped head in front of the blade. It suggests a small fish swimming just off the bottom.',
    action:
      'It sinks head first with the blade turning, and stays down as you wind. The keel resists line twist.',
    shines:
      'Over a [drop-off](term:drop-off) or through a deep pool, for [perch](fish:perch) and [walleye](fish:walleye) that lie below the reach of an ordinary spinner.',
    leave: 'In shallows and over weed, where it dives into trouble before you can start winding.',
    rigging:
      'Clip it to a small [snap](term:snap) on a [fluorocarbon](term:fluorocarbon) [leader](term:leader). For [walleye](fish:walleye), thread half an [earthworm](bait:earthworm) on the hook.',
    mistake:
      'Starting to wind at once. Count it down first, and watch the line, because it is already fishing as it sinks.',
    instead:
      'An [inline spinner](lure:inline-spinner) in shallow water, or a [tail spinner](lure:tail-spinner) for more distance.',
  },
  'bucktail-spinner': {
    summary:
      'A very large spinner with one or two blades ahead of a skirt of deer hair or tinsel. It gives the bulk of a big meal and hooks fish well.',
    action:
      'The blades thump hard and make the skirt pulse. It runs high, just over the weed tops.',
    shines:
      'For [muskellunge](fish:muskellunge) and [pike](fish:pike) on weedy flats in summer and early autumn, when they will chase.',
    leave: 'In near-freezing water, and among floating weed, since one strand stops the blades.',
    rigging:
      'Use a stiff [wire trace](rig:wire-trace) with a ball-bearing [swivel](term:swivel), heavy [braid](term:braid) and a [baitcaster](term:baitcaster) with low gears. Big blades pull hard.',
    mistake:
      'Lifting it out at the boat. Fish follow it closely, so end every cast with a wide [figure-of-eight](term:figure-of-eight).',
    instead:
      'A [spinnerbait](lure:spinnerbait) inside the weed, or a [glide bait](lure:glide-bait) cast back to a fish that followed.',
  },
  'sleeved-spinner': {
    summary:
      'A heavy spinner with a long rubber sleeve over its body, often called a Flying C. Running [salmon](fish:salmon) do not feed, so it is made to provoke them.',
    action: 'It sinks fast, and the blade turns even when it is travelling with the current.',
    shines:
      'On a river that is dropping and clearing after rain. Cast across in high water, and upstream as the level falls.',
    leave: 'In very low, clear water, and on stretches that allow only fly fishing.',
    rigging:
      'Fit a ball-bearing [swivel](term:swivel) {1 m} above it. Fish take it deeply, so change the [treble](term:treble) for a single hook if you will release them; some rivers insist on it.',
    mistake:
      'Dawdling after an upstream cast. Wind a little faster than the current or it lodges in the stones.',
    instead:
      'A small [inline spinner](lure:inline-spinner) in low water, or a [Devon minnow](lure:devon-minnow) when the river is cold.',
  },
  'devon-minnow': {
    summary:
      'A cigar-shaped shell with two angled fins that spins on a wire mount. It is an old imitation of a [minnow](prey:minnow) holding in the stream.',
    action: 'The whole body revolves in the current while it crosses the river very slowly.',
    shines:
      'For early and late [salmon](fish:salmon) in cold, full rivers, in pools of even depth and flow.',
    leave: 'In still water and slack pools, where there is nothing to turn it.',
    rigging:
      'Put a [swivel](term:swivel) and a weight {1 m} above it, just enough to touch bottom now and then. A wooden body rides clear of the stones.',
    mistake:
      'Winding it. Cast across and a little down, hold the rod still, and let it come round.',
    instead:
      'A [slender spoon](lure:slender-spoon) for a longer cast, or a weighted [tube fly](lure:tube-fly) on the same slow arc.',
  },
  spinnerbait: {
    summary:
      'A V of wire with blades on one arm and a skirted single hook on the other. From below it looks like a cluster of small fish.',
    action:
      'The blades flash and thump above the skirt, and the wire fends off reeds and branches.',
    shines:
      'Through reeds, thin weed and sunken timber on windy or dull days, for [pike](fish:pike), [perch](fish:perch) and [largemouth bass](fish:largemouth-bass).',
    leave: 'In calm, very clear water, where fish get too good a look at it.',
    rigging:
      'Fasten the line at the bend of the wire. For a [wire trace](rig:wire-trace) choose a model with a closed eye, as a [snap](term:snap) slides along an open one.',
    mistake:
      'Keeping it safely away from cover. Let it bump the stems and wood, since takes follow the bump.',
    instead:
      'A [bladed jig](lure:bladed-jig) over low weed, or a [soft jerkbait](lure:soft-jerkbait) when the wind drops.',
  },
  buzzbait: {
    summary:
      'A skirted hook under a propeller on a bent wire. It suggests some small creature scrambling across the surface.',
    action: 'It churns, squeaks and leaves a trail of bubbles. It sinks as soon as you stop.',
    shines:
      'On warm mornings and evenings over shallow weed, to find active [largemouth bass](fish:largemouth-bass) and [pike](fish:pike) quickly.',
    leave: 'In cold water or real waves, and over matted weed that winds round the propeller.',
    rigging:
      'Fish it on strong [braid](term:braid) with the rod tip high. Where there are [pike](fish:pike), add a short, light [wire trace](rig:wire-trace).',
    mistake:
      'Letting it sink after the cast. Start winding as it lands, and keep on until you feel the fish.',
    instead:
      'A [hollow frog](lure:hollow-frog) if you need to pause, or a [spinnerbait](lure:spinnerbait) if fish swirl and miss.',
  },
  'tail-spinner': {
    summary:
      'A small, dense metal body with a spinning blade behind it. It is the size of the [fry](term:fry) that [perch](fish:perch) and [asp](fish:asp) hunt in open water.',
    action:
      'It casts like a bullet and sinks fast, with the blade turning both on the drop and on the retrieve.',
    shines:
      'When fish are chasing [fry](term:fry) far from the bank, or lie deep over clean sand and gravel.',
    leave:
      'Over rocks, wood and weed. The [treble](term:treble) under its belly finds every [snag](term:snag).',
    rigging:
      'Use thin [braid](term:braid), a [fluorocarbon](term:fluorocarbon) [leader](term:leader) and a small [snap](term:snap). The blade has its own [swivel](term:swivel), so you need no other.',
    mistake: 'Letting it lie on the bottom. Lift the moment it touches.',
    instead:
      'A [blade bait](lure:blade-bait) in cold water, or an [underspin](lure:underspin) over rougher ground.',
  },
} satisfies Record<string, LureText>;
