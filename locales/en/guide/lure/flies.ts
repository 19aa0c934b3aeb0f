import type { LureText } from '@/types/lure';

export const FLIES = {
  'parachute-dun': {
    summary:
      'A dry fly with its hackle wound flat around an upright post. It imitates a newly hatched [dun](term:dun), such as a [blue-winged olive](insect:blue-winged-olive).',
    action: 'It sits low in the surface film and drifts, while the post lets you see it.',
    shines:
      'When [brown trout](fish:brown-trout) or [grayling](fish:grayling) are rising steadily during a [hatch](term:hatch). Match the size first and the colour second.',
    leave: 'In high, coloured water, or when nothing has risen for an hour.',
    rigging:
      'Use a tapered [leader](term:leader) of at least {2.7 m} with a fine [tippet](term:tippet), and work in floatant before the fly gets wet.',
    mistake:
      'Letting the line tow it across the current. Cast with some slack and [mend](term:mend) early.',
    instead:
      'A [soft-hackle spider](lure:soft-hackle-spider) if the rises are only bulges, or a [pheasant tail nymph](lure:pheasant-tail-nymph) before the [hatch](term:hatch).',
  },
  'deer-hair-sedge': {
    summary:
      'A buoyant dry fly with a roof-shaped wing of hollow hair. It imitates an adult caddis, such as the [cinnamon sedge](insect:cinnamon-sedge).',
    action: 'It rides high through rough water, and skates with a small wake when pulled.',
    shines:
      'On summer evenings when rises are splashy, and for searching a [riffle](term:riffle) when nothing shows.',
    leave: 'On glassy water where fish are sipping tiny flies.',
    rigging:
      'Use a slightly stronger [tippet](term:tippet) than for other dry flies, since takes are violent. It will also hold up a small [nymph](term:nymph).',
    mistake:
      'Going home at sunset. The best of the sedge fishing comes in the last light and after it.',
    instead:
      'A [soft-hackle spider](lure:soft-hackle-spider) for fish taking the rising [pupa](term:pupa), or a [parachute dun](lure:parachute-dun) on smooth water.',
  },
  'foam-beetle': {
    summary:
      'A dry fly with a humped foam back and a bright spot to see it by. It imitates a beetle, a [flying ant](insect:flying-ant) or any land insect that has fallen in.',
    action: 'It lands with a plop and floats low, with no need of floatant.',
    shines:
      'Under trees and along windward banks on warm afternoons, for [brown trout](fish:brown-trout), [chub](fish:chub) and [bluegill](fish:bluegill).',
    leave: 'In the cold months, and in a heavy [hatch](term:hatch) when fish want one insect only.',
    rigging: 'Use a short tapered [leader](term:leader) that will turn it over under branches.',
    mistake:
      'Landing it on the fish’s nose. Drop it a little to one side, and let the fish turn to the sound.',
    instead:
      'A [deer-hair sedge](lure:deer-hair-sedge) towards dusk, or a [gold-head nymph](lure:gold-head-nymph) if nothing looks up.',
  },
  'pheasant-tail-nymph': {
    summary:
      'A slim brown [nymph](term:nymph) of feather fibre and copper wire. It imitates the young of the [large dark olive](insect:large-dark-olive) and its relatives.',
    action:
      'It slips in quietly and drifts below the surface. A lift of the rod makes it rise as if to hatch.',
    shines:
      'In clear streams and lakes, for [brown trout](fish:brown-trout) and [grayling](fish:grayling) that you can see feeding.',
    leave: 'In deep, fast or muddy water, where it is too light and too small.',
    rigging:
      'Use a long, fine [tippet](term:tippet), with a small indicator or a dry fly above it.',
    mistake: 'Casting too close to the fish. Land it far enough upstream to sink to their level.',
    instead:
      'A [gold-head nymph](lure:gold-head-nymph) to get deeper, or a [parachute dun](lure:parachute-dun) once fish begin to rise.',
  },
  'gold-head-nymph': {
    summary:
      'A shaggy fur [nymph](term:nymph) with a metal bead at its head. It could be a [freshwater shrimp](prey:freshwater-shrimp), a caddis [pupa](term:pupa) or the young of a [march brown](insect:march-brown).',
    action: 'It sinks quickly and tumbles along near the bottom with a glint.',
    shines:
      'As the first fly on an unknown river when nothing is rising, and for [rainbow trout](fish:rainbow-trout) in lakes.',
    leave: 'In low, clear water where wary fish shy from the bead.',
    rigging: 'Set an indicator above it at one and a half times the depth of the water.',
    mistake: 'Waiting for a pull. Strike whenever the indicator hesitates.',
    instead:
      'A [pheasant tail nymph](lure:pheasant-tail-nymph) for shy fish, or a [caddis grub](lure:caddis-grub) in the deepest runs.',
  },
  'caddis-grub': {
    summary:
      'A heavily weighted fly on a curved hook, with a smooth back. It imitates a caseless caddis larva or a [freshwater shrimp](prey:freshwater-shrimp).',
    action: 'It drops straight to the river bed and trundles along with the current.',
    shines:
      'In fast runs close to you, above all for [grayling](fish:grayling) in autumn and winter.',
    leave: 'In still or slow water, where it simply lies on the bottom.',
    rigging:
      'Fish it under the rod tip on thin, level [fluorocarbon](term:fluorocarbon), with a length of coloured line to watch and the fly line off the water.',
    mistake: 'Fishing too light. If it never ticks the stones, change to a heavier one.',
    instead:
      'A [gold-head nymph](lure:gold-head-nymph) under an indicator for more range, or a [pheasant tail nymph](lure:pheasant-tail-nymph) in the shallows.',
  },
  buzzer: {
    summary:
      'A thin, ribbed, varnished fly on a curved hook. It imitates the [pupa](term:pupa) of a [midge](insect:midge), the staple food of lake fish.',
    action:
      'It sinks slowly and hangs. The drift of the line in a breeze is all the movement that it needs.',
    shines:
      'On lakes from early spring, for [rainbow trout](fish:rainbow-trout) and [brown trout](fish:brown-trout) cruising in a light ripple.',
    leave: 'In fast rivers and muddy water, or when fish are chasing [fry](term:fry).',
    rigging:
      'Where the rules allow, fish two or three on [droppers](term:dropper), on a long [fluorocarbon](term:fluorocarbon) [leader](term:leader) and a floating line, with the heaviest at the end.',
    mistake: 'Pulling it. Only gather the slack, and wait for the line to draw away.',
    instead:
      'A [pheasant tail nymph](lure:pheasant-tail-nymph) near weed beds, or a [woolly bugger](lure:woolly-bugger) if they want to chase.',
  },
  'soft-hackle-spider': {
    summary:
      'A sparse wet fly: a silk body and a turn or two of game-bird feather. It imitates a hatching or drowned insect.',
    action: 'The soft fibres open and close like legs, just under the surface.',
    shines:
      'In a [riffle](term:riffle) or a brisk [glide](term:glide) at the start of a [hatch](term:hatch), for [brown trout](fish:brown-trout) and [grayling](fish:grayling).',
    leave: 'In cold floods and deep, slow pools.',
    rigging:
      'Where the rules allow, fish two or three on [droppers](term:dropper) about {80 cm} apart, on a floating line.',
    mistake:
      'Pointing the rod down a tight line, so that fish pluck and are gone. Hold the tip up and let the line sag.',
    instead:
      'A [parachute dun](lure:parachute-dun) when noses break the surface, or a [gold-head nymph](lure:gold-head-nymph) when nothing moves.',
  },
  'woolly-bugger': {
    summary:
      'A hackled fly with a long marabou tail. It can be a leech, a [damselfly](insect:damselfly) [nymph](term:nymph), a [bullhead](prey:bullhead) or a small [crayfish](prey:crayfish).',
    action: 'The tail undulates at each pull, and a weighted head makes it dip in between.',
    shines:
      'When you have no idea what they are eating. It takes [trout](fish:rainbow-trout), [perch](fish:perch) and [smallmouth bass](fish:smallmouth-bass) in any season.',
    leave: 'When fish are rising to small insects in calm water.',
    rigging:
      'Tie it with a [non-slip loop](knot:non-slip-loop) to a [tippet](term:tippet) of at least {0.20 mm}, since takes come on a tight line.',
    mistake:
      'Using the same pull all day. Change the depth first, then the speed, and only then the colour.',
    instead:
      'A [baitfish streamer](lure:baitfish-streamer) for fish that hunt [fry](term:fry), or a [buzzer](lure:buzzer) for those that only follow.',
  },
  'pike-streamer': {
    summary:
      'A hand-long fly of hair, feather and tinsel. It has the outline of a [roach](fish:roach) or [perch](fish:perch) and almost no weight.',
    action: 'It surges and slims on the pull, then hangs and swells in the pause.',
    shines:
      'In shallow bays once spawning is over, and whenever cold [pike](fish:pike) want something that hardly sinks.',
    leave: 'In strong wind or deep water, and on a rod lighter than an 8-weight.',
    rigging:
      'Use a short, stout [leader](term:leader) ending in {40 cm} of wire. Flatten the barb, and wear glasses when you cast.',
    mistake: 'Lifting the rod to strike. Point it at the fish and pull hard with your line hand.',
    instead:
      'A [tail bait](lure:tail-bait) on a casting rod in a wind, or a [baitfish streamer](lure:baitfish-streamer) when they are eating [fry](term:fry).',
  },
  'baitfish-streamer': {
    summary:
      'A slim fly with a dark back, a pale belly and eyes. It imitates a [minnow](prey:minnow), a [smelt](prey:smelt) or a [sand eel](prey:sand-eel).',
    action:
      'It darts with each pull. With weighted eyes it dips in the pause and swims point upwards.',
    shines:
      'Wherever fish are chasing [fry](term:fry) within a fly cast: [sea trout](fish:sea-trout) and [sea bass](fish:sea-bass) on the coast, [perch](fish:perch) and big [brown trout](fish:brown-trout) inland.',
    leave: 'When fish are feeding on insects, or lie deeper than your line will sink.',
    rigging:
      'Tie it on with a loop. Use a short [leader](term:leader) on a sinking line and a long one on a floating line, or cast it with a [bombarda](rig:bombarda).',
    mistake: 'Slowing down for a following fish. Pull faster instead.',
    instead:
      'A [shrimp fly](lure:shrimp-fly) over coastal shallows, or a [woolly bugger](lure:woolly-bugger) for a slower swim.',
  },
  'hairwing-salmon-fly': {
    summary:
      'A small, sleek wet fly with a wing of hair, on a single or double hook. It imitates nothing, but stirs a resting [salmon](fish:salmon) to take.',
    action: 'It swims across the current just below the surface, with the wing flickering.',
    shines:
      'In summer and early autumn once the river is above {10 C}. The lower and warmer the water, the smaller the fly.',
    leave: 'In cold or high water, when fish will not come up for it.',
    rigging:
      'Use a floating line and a tapered [leader](term:leader) at least as long as the rod. Check that the fly sits straight on its knot.',
    mistake: 'Striking at the pull. Let the fish turn and take line, then lift.',
    instead:
      'A [tube fly](lure:tube-fly) to go deeper, or a [sleeved spinner](lure:sleeved-spinner) in a spate where spinning is allowed.',
  },
  'tube-fly': {
    summary:
      'A long, soft wing tied on a plastic or metal tube, with a separate short hook. It suggests a small fish or a prawn.',
    action:
      'The wing swims sinuously as it crosses the current. The tube slides up the line in the fight, so it cannot lever the hook out.',
    shines:
      'For [salmon](fish:salmon) in cold or high water, and for [sea trout](fish:sea-trout) late at night.',
    leave: 'In low, warm, clear water by day, unless it is a very small one.',
    rigging:
      'Thread the [leader](term:leader) through the tube, tie on the hook and seat it in the soft sleeve. Keep the leader short on a sinking tip.',
    mistake:
      'Letting it race round in cold water. Cast further downstream and [mend](term:mend) to slow it.',
    instead:
      'A [hairwing salmon fly](lure:hairwing-salmon-fly) as the river warms, or a [Devon minnow](lure:devon-minnow) when it is too high for the fly.',
  },
  'shrimp-fly': {
    summary:
      'A translucent fly with eyes and feelers at the bend of the hook. It imitates a [brown shrimp](prey:brown-shrimp) or a prawn fleeing backwards.',
    action: 'It shoots ahead on a short pull, then hovers with its fibres waving.',
    shines:
      'Over eelgrass and bladderwrack for coastal [sea trout](fish:sea-trout). Pink is the winter colour, and sandy grey suits the rest of the year.',
    leave: 'In heavy surf or muddy water, where fish cannot find it.',
    rigging:
      'Tie it with a loop to a long [fluorocarbon](term:fluorocarbon) [leader](term:leader). With a spinning rod, fish it behind a [bombarda](rig:bombarda).',
    mistake: 'Leaving out the pauses. That is when a following fish takes it.',
    instead:
      'A [baitfish streamer](lure:baitfish-streamer) when [sand eels](prey:sand-eel) are about, or a [coastal wobbler](lure:coastal-wobbler) to reach further.',
  },
} satisfies Record<string, LureText>;
