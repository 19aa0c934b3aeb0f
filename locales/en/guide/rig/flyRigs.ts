import type { TyingText } from '@/types/knot';

export const FLY_RIGS = {
  'dry-fly-leader': {
    summary:
      'A long tapered [leader](term:leader) that lands a floating fly gently, well clear of the fly line. The limp [tippet](term:tippet) lets the fly drift as freely as a real insect. Use it when you see fish [rise](term:rise).',
    steps: [
      'Join the thick end of the leader to the fly line, [loop to loop](knot:loop-to-loop). Draw it through your fingers to straighten the coils.',
      'Add a nylon tippet with a [surgeon’s knot](knot:surgeons). It should be as thick as the tip of the leader, or a size thinner.',
      'Tie on the fly with an [improved clinch knot](knot:improved-clinch).',
      'Treat the fly with floatant, and keep the grease off the tippet next to it.',
    ],
    mistake:
      'A tippet that is too short or too thick. It pulls the fly across the current, and a fly that leaves a wake is refused.',
  },
  'nymph-indicator': {
    summary:
      'Drifts a weighted [nymph](term:nymph) close to the river bed, where trout and [grayling](fish:grayling) do most of their feeding. The indicator holds the depth and shows takes that you would never feel.',
    steps: [
      'Join a tapered [leader](term:leader) to a floating line, [loop to loop](knot:loop-to-loop).',
      'Add the [tippet](term:tippet) with a [surgeon’s knot](knot:surgeons), and tie on the nymph.',
      'Fix the indicator on the leader, about one and a half times the depth of the water above the fly.',
      'If the fly never touches bottom, move the indicator up or pinch a small [split shot](term:split-shot) above the tippet knot.',
    ],
    mistake:
      'Waiting for the indicator to go under. Lift the rod at any pause or twitch, because a fish spits out a nymph at once.',
  },
  'wet-fly-leader': {
    summary:
      'For flies that are swung or pulled below the surface: wet flies, streamers, shrimps and salmon flies. Takes come on a tight line, so the [tippet](term:tippet) is stronger than for a dry fly. On a sinking line, a short level [leader](term:leader) does better than a tapered one.',
    steps: [
      'Join the leader to the fly line, [loop to loop](knot:loop-to-loop). A level leader needs a [figure-of-eight loop](knot:figure-eight-loop) first.',
      'On a tapered leader, add the tippet with a [surgeon’s knot](knot:surgeons).',
      'Tie on the fly with a [non-slip loop](knot:non-slip-loop), so that it swims freely. With a [tube fly](lure:tube-fly), thread the tube on first and tie the hook behind it.',
      'Feel along the leader now and then, and replace any length that casting has knotted.',
    ],
    mistake:
      'A long leader on a sinking line. The fly rides high above the depth that the line has reached, so keep it to {1-2 m}.',
  },
  'bite-tippet-leader': {
    summary:
      'A short, stiff [leader](term:leader) that turns over a large fly, with a wire [tippet](term:tippet) that [pike](fish:pike) and [bluefish](fish:bluefish) cannot cut. Buy supple, coated wire that is sold as knottable.',
    steps: [
      'Tie a [figure-of-eight loop](knot:figure-eight-loop) in the nylon and join it to the fly line, [loop to loop](knot:loop-to-loop).',
      'Join the wire with an [Albright knot](knot:albright). Fold the wire and make the turns with the nylon.',
      'Tie on the fly with a [non-slip loop](knot:non-slip-loop) of two turns, and seat it with pliers.',
      'Cut the wire back when it kinks, and replace it once it is under {30 cm}.',
    ],
    mistake:
      'Nylon that is stronger than the core of the fly line. In a solid snag it is then the fly line that breaks.',
  },
} satisfies Record<string, TyingText>;
