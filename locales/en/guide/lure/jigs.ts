import type { LureText } from '@/types/lure';

export const JIGS = {
  'skirted-jig': {
    summary:
      'A heavy hook and head with a rubber skirt and a bristle guard. With a soft trailer it imitates a [crayfish](prey:crayfish) or a [bluegill](fish:bluegill).',
    action: 'It drops straight into cover, and the skirt slowly flares open when it rests.',
    shines:
      'For big [largemouth bass](fish:largemouth-bass) and [perch](fish:perch) in timber, under jetties and on rocky ledges, all year round.',
    leave: 'When fish are chasing in open water, or in slimy weed that clings to the skirt.',
    rigging:
      'Thread a [soft craw](lure:soft-craw) on the hook. Choose a pointed head for weed and a wide one for rock, and a rod stiff enough to drive the hook past the guard.',
    mistake:
      'Letting it swing away from the cover on a tight line. Feed slack so that it falls where it landed.',
    instead:
      'A [soft craw](lure:soft-craw) alone slips through thicker weed, and a [finesse stick](lure:finesse-stick) gets more bites.',
  },
  'bladed-jig': {
    summary:
      'A skirted hook and head with a six-sided blade hinged to its nose. It imitates a small fish bolting through weed.',
    action:
      'The blade slams from side to side and shakes the whole rod. Now and then the lure veers off its line.',
    shines:
      'Over sunken weed in stained water, for [pike](fish:pike), [perch](fish:perch) and [largemouth bass](fish:largemouth-bass) in spring and autumn.',
    leave: 'Among branches, where it rolls over and snags, and in very clear, calm water.',
    rigging:
      'Add a slim soft trailer and tie to the clip on the blade. Use a [wire trace](rig:wire-trace) wherever there are [pike](fish:pike).',
    mistake:
      'Winding so fast that it climbs. Keep it ticking the weed tops, and strike if the vibration stops.',
    instead:
      'A [spinnerbait](lure:spinnerbait) in timber, or an [underspin](lure:underspin) in clear water.',
  },
  'bucktail-jig': {
    summary:
      'A weighted hook dressed with deer hair. It imitates any slim fish, a [squid](prey:squid) or a shrimp, and outlasts soft plastic among toothy fish.',
    action:
      'The hair slims down on the pull and breathes on the pause. A full dressing makes it glide rather than drop.',
    shines:
      'In inlets, surf and river current, for [striped bass](fish:striped-bass), [red drum](fish:red-drum) and [walleye](fish:walleye).',
    leave: 'In still, muddy water, where it gives off too little vibration.',
    rigging:
      'Tie it to the [leader](term:leader) with a [non-slip loop](knot:non-slip-loop), and add a soft tail or a strip of [squid](bait:squid).',
    mistake:
      'Keeping one weight on all through the tide. Change it as the flow changes, so that it swims just above the bottom.',
    instead:
      'A [paddle-tail shad](lure:paddle-tail-shad) for more thump, or a [casting jig](lure:casting-jig) for more distance.',
  },
  'marabou-jig': {
    summary:
      'A small [jig head](term:jig-head) dressed with downy feather. It imitates a leech, a large [nymph](term:nymph) or [fry](term:fry).',
    action:
      'The feather pulses even when the jig is held still, and stays supple in water that stiffens plastic.',
    shines:
      'In cold, clear water, for [black crappie](fish:black-crappie), [trout](fish:rainbow-trout) and [smallmouth bass](fish:smallmouth-bass).',
    leave: 'In wind or deep, fast water. It is too light to control.',
    rigging:
      'Tie it to fine line with a small loop so that it hangs level. A float lets you hold it at one depth.',
    mistake: 'Jigging it sharply. Swim it slowly and let the feather do the work.',
    instead:
      'A [curly-tail grub](lure:curly-tail-grub) in warmer water, or a [soft larva](lure:soft-larva) for a still smaller mouthful.',
  },
  'blade-bait': {
    summary:
      'A thin, fish-shaped metal plate with a weighted belly and holes along its back. It imitates a small fish dying of cold.',
    action: 'It buzzes hard as you lift and drops straight back down.',
    shines:
      'From late autumn to early spring, for [perch](fish:perch), [zander](fish:zander) and [walleye](fish:walleye) lying deep on a clean bottom.',
    leave: 'In weed, timber or shallow water.',
    rigging:
      'Always use a [snap](term:snap), as the holes cut line. The front hole gives a tighter buzz and the rear one a wider beat.',
    mistake:
      'Ripping it high. Lift only until you feel it vibrate, about {30 cm}, then follow it down.',
    instead:
      'A [jigging spoon](lure:jigging-spoon) for more flutter, or a [pin-tail](lure:pin-tail) if the buzz is too much for them.',
  },
  underspin: {
    summary:
      'A [jig head](term:jig-head) with a small blade turning under its chin and a soft fish on the hook. It imitates one straggler from a [shoal](term:shoal) of [fry](term:fry).',
    action: 'It swims level and quietly, with a flicker underneath.',
    shines:
      'In clear, cool water, for [perch](fish:perch), [black crappie](fish:black-crappie) and [smallmouth bass](fish:smallmouth-bass) that hang off the bottom near prey.',
    leave: 'In weed, which stops the blade, and in muddy water.',
    rigging:
      'Thread on a slim [paddle-tail shad](lure:paddle-tail-shad) and check that the blade clears its belly. Tie it straight to [fluorocarbon](term:fluorocarbon).',
    mistake:
      'Winding it up out of the fish’s depth. Count it down, then turn the handle as slowly as the blade allows.',
    instead:
      'A [spinnerbait](lure:spinnerbait) in coloured water, or a [tail spinner](lure:tail-spinner) to sink faster.',
  },
} satisfies Record<string, LureText>;
