import type { TyingText } from '@/types/knot';

export const FLOAT_RIGS = {
  waggler: {
    summary:
      'The all-round float rig for lakes, canals and slow rivers. The float is held by its bottom end only, so it casts cleanly and the line can be sunk out of the wind. It suits water that is shallower than the rod is long.',
    steps: [
      'Thread the line through the eye of the float. Lock it with [split shot](term:split-shot) on both sides, using about four fifths of its load.',
      'Pinch two tiny shot on to the lower half of the line. Add more by the float until only its tip shows.',
      'Join on the [hooklink](term:hooklink), [loop to loop](knot:loop-to-loop). Buy hooks ready tied, or use a [snell knot](knot:snell).',
      'Find the depth with a plummet on the hook, and slide the float until the bait just touches the bottom.',
      'Cast past your spot, dip the rod tip and wind a few quick turns to sink the line.',
    ],
    mistake:
      'Too much float showing. A shy fish feels it and lets go, so shot it down to about {1 cm}.',
  },
  'stick-float': {
    summary:
      'For [trotting](term:trotting) a bait down a steady river. The float is fixed at top and bottom, so you can slow it with the rod and let the bait swing up ahead of it. In fast or broken water use a fatter float and group the shot low down.',
    steps: [
      'Thread three float rubbers on to the line and push the float into them.',
      'Space [split shot](term:split-shot) evenly down the line like shirt buttons, with the smallest nearest the hook.',
      'Join on the [hooklink](term:hooklink), [loop to loop](knot:loop-to-loop).',
      'Set the float deeper on each run until it drags under, then shallow it a little. Throw in some [loose feed](term:loose-feed) at every cast.',
    ],
    mistake:
      'Letting a bow of line get ahead of the float and tow it off course. [Mend](term:mend) the line so that it stays upstream.',
  },
  'slip-float': {
    summary:
      'The float slides on the line as far as a knot, so you can fish deeper than the rod is long and still cast easily. It hangs a bait over weed, rocks or a harbour floor, in fresh water or salt.',
    steps: [
      'Thread on a small bead, the float, a drilled weight that matches the float, and a second bead.',
      'Tie on a [swivel](term:swivel), then the [hooklink](term:hooklink) and the hook.',
      'Tie a [stop knot](knot:stop-knot) on the main line above the top bead.',
      'Slide the knot to set the depth. After the cast, leave the line slack until the float stands up.',
    ],
    mistake:
      'Fishing on when the float lies flat. The weight is on the bottom or the rig is tangled, so wind in and set it shallower.',
  },
  'pike-float': {
    summary:
      'A sliding float that shows at once when a [pike](fish:pike) picks up a [deadbait](bait:deadbait). Hang the bait above weed and let the wind carry it, or set it a little over depth to hold it on the bottom. Have long forceps, cutters and an [unhooking mat](term:unhooking-mat) ready.',
    steps: [
      'Thread on a small bead, the float, the drilled weight and a soft bead.',
      'Tie the main line to the [swivel](term:swivel) of the [trace](term:trace) with a [uni knot](knot:uni).',
      'Tie a [stop knot](knot:stop-knot) above the top bead and slide it to set the depth.',
      'With two [trebles](term:treble), fix the upper one in the root of the tail and the lower one in the flank. To drift the bait level, put the upper one in its back.',
    ],
    mistake:
      'Giving the fish time. Wind down and [strike](term:strike) as soon as the float moves off, or the pike will swallow the hooks.',
  },
  'surface-controller': {
    summary:
      'Casts a floating bait to [carp](fish:carp), [rudd](fish:rudd) or mullet that are feeding on top. The controller is only a casting weight, so watch the bait and not the float.',
    steps: [
      'Thread a rubber stop and then the controller on to a floating main line.',
      'Tie on a [swivel](term:swivel) with a [uni knot](knot:uni), and slide the stop down to hold the float against it.',
      'Add a long nylon [hooklink](term:hooklink), lightly greased so that it floats, and tie on the hook.',
      'Hook a piece of [bread](bait:bread) crust. Cast well past the fish and draw it back slowly, and wind in if water birds come near.',
    ],
    mistake:
      'Casting too soon. Feed free pieces until the fish compete for them, and only then offer the one with a hook in it.',
  },
} satisfies Record<string, TyingText>;
