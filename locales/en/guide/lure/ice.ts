import type { LureText } from '@/types/lure';

export const ICE_LURES = {
  'balance-jig': {
    summary:
      'A small, heavy fish that hangs level from an eye on its back, with a plastic tail fin. It imitates [fry](term:fry) darting under the ice.',
    action: 'A flick sends it out to one side, and it swings back in shrinking loops.',
    shines:
      'For larger [perch](fish:perch), [zander](fish:zander) and [walleye](fish:walleye) on early and late ice. It searches well beyond the hole.',
    leave: 'In the dead of winter, when fish will not chase, and among sunken branches.',
    rigging:
      'Hang it from a loop or small [snap](term:snap), with a [swivel](term:swivel) {50 cm} above. Guide fish up the middle of the hole, as the nose hook catches the ice.',
    mistake: 'Never letting it settle. Most takes come after it has hung still for a few seconds.',
    instead:
      'An [ice spoon](lure:ice-spoon) for more flash, or a baited [mormyshka](lure:mormyshka) for fish that only look.',
  },
  'ice-spoon': {
    summary:
      'A slim little spoon that hangs upright, with a hook or short chain below. It flashes like dying [fry](term:fry).',
    action: 'It flutters out sideways as it drops, then swings back under the hole.',
    shines:
      'As the first lure down a new hole, to call in [perch](fish:perch) and catch quickly while the [shoal](term:shoal) is keen.',
    leave: 'In very shallow, clear water, or once the fish have turned wary.',
    rigging:
      'Use a short rod with a firm tip and [monofilament](term:monofilament), which ices up less than [braid](term:braid). Tip the hook with a [maggot](bait:maggot).',
    mistake: 'Staying too long at a dead hole. Give it five minutes, then drill another.',
    instead:
      'A [balance jig](lure:balance-jig) for bigger fish, or a [mormyshka](lure:mormyshka) when the bites dry up.',
  },
  mormyshka: {
    summary:
      'A bead of tungsten or lead fixed on a tiny hook. It imitates a [water flea](prey:water-flea), a [freshwater shrimp](prey:freshwater-shrimp) or a [midge](insect:midge) larva.',
    action: 'It quivers on the spot while you raise it very slowly from the bottom.',
    shines:
      'In midwinter, when [perch](fish:perch), [roach](fish:roach) and [whitefish](fish:whitefish) take nothing larger.',
    leave: 'In deep water with active fish, because it takes so long to get down.',
    rigging:
      'Use [monofilament](term:monofilament) of {0.08-0.14 mm} and a soft bite indicator on the rod tip. Bait it with a [bloodworm](bait:bloodworm) or a [maggot](bait:maggot).',
    mistake:
      'Waiting to feel a bite. Watch the indicator, and strike when it lifts as well as when it dips.',
    instead:
      'An [ice spoon](lure:ice-spoon) to draw fish in, or a [soft larva](lure:soft-larva) if you have no bait.',
  },
  'ice-flasher': {
    summary:
      'A broad, bright spoon with a small baited hook on a short line beneath. The spoon only attracts; the fish eats the bait.',
    action: 'It planes far out to the side when dropped. At rest, the bait sinks slowly after it.',
    shines:
      'For [Arctic char](fish:arctic-char) in clear mountain lakes, best on the long days of late winter.',
    leave: 'When fish circle and bolt at every flash, as they may in very shallow water.',
    rigging:
      'Tie a [dropper](term:dropper) of {10-20 cm} below the spoon, a little weaker than the main line, and bait it with a [maggot](bait:maggot).',
    mistake:
      'Jigging on when a fish has arrived. Hold the spoon still, and if you can, lie down and watch the bait.',
    instead:
      'A lone [mormyshka](lure:mormyshka) in the next hole, or a [balance jig](lure:balance-jig) for big, fish-eating [char](fish:arctic-char).',
  },
} satisfies Record<string, LureText>;
