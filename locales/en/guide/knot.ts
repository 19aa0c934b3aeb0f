import type { KnotId } from '@/types/guideIds';
import type { TyingText } from '@/types/knot';

export const TEXT: Record<KnotId, TyingText> = {
  palomar: {
    summary:
      'The first knot to learn for a hook, [swivel](term:swivel) or [snap](term:snap). The line goes through the eye twice, so it grips even in slippery [braid](term:braid). Whatever you tie on has to pass through a loop, which makes it awkward with a long lure or a finished rig.',
    steps: [
      'Double about {15 cm} of line and push the loop through the eye. If the eye is tiny, thread the end through and back again.',
      'Tie a loose overhand knot with the doubled line, so that the hook hangs from the bottom of it.',
      'Open the end loop and pass the whole hook through it.',
      'Slide the loop up past the eye until it sits round the line. Wet the knot.',
      'Pull the line and the short end together until the knot closes on the eye. Trim the end to {3 mm}.',
    ],
    mistake:
      'Tightening while the loop is still caught below the eye, or with the two strands twisted. Crossed strands cut each other, above all in [fluorocarbon](term:fluorocarbon).',
  },
  'improved-clinch': {
    summary:
      'A quick, small knot for flies, hooks and [snaps](term:snap) on [monofilament](term:monofilament) or [fluorocarbon](term:fluorocarbon) up to about {0.45 mm}. It uses little line, so a [leader](term:leader) lasts through many changes. In thicker line use the [uni knot](knot:uni).',
    steps: [
      'Thread about {15 cm} of line through the eye and bring the end back.',
      'Wrap the end five times round the line, working away from the eye. Make it seven in line under {0.2 mm}.',
      'Bring the end back and pass it through the small gap next to the eye. This forms a large loop.',
      'Turn the end back and pass it through that large loop.',
      'Wet the knot, hold the end and pull the line until the turns lie in a neat coil against the eye. Trim the end.',
    ],
    mistake:
      'Tying it in [braid](term:braid), where it slips. Use the [Palomar knot](knot:palomar) there. A curly end after a lost fish means that the knot slid undone.',
  },
  uni: {
    summary:
      'Also called the grinner. It ties almost any line to any eye, closes well in thick nylon and needs nothing passed through a loop, so it suits a [swivel](term:swivel) with a rig already on it. The same turns make the [double uni](knot:double-uni), the [snell](knot:snell) and the [stop knot](knot:stop-knot).',
    steps: [
      'Thread about {20 cm} of line through the eye and lay the end back alongside the line.',
      'Turn the end towards the eye again to form a loop, and lay it across both strands.',
      'Wrap the end round both strands and through the loop five times, working away from the eye. Three or four turns suit thick nylon, and [braid](term:braid) needs eight to ten.',
      'Wet the turns and pull the end until they close into a barrel.',
      'Pull the line to slide the barrel down to the eye. Tighten it hard and trim the end.',
    ],
    mistake:
      'Locking the barrel tight before sliding it down. It scores the line just above the eye, where the strain is greatest. Close it gently, wet it, then slide.',
  },
  'non-slip-loop': {
    summary:
      'Leaves a small fixed loop in which a fly or lure swings freely, even on a stiff [leader](term:leader). Use it for streamers, small plugs and jigs. With fewer turns it also holds in knottable wire.',
    steps: [
      'Tie a loose overhand knot {15 cm} from the end, then thread the end through the eye.',
      'Pass the end back through the overhand knot, going in on the side where it came out. Slide the knot along to set the size of the loop.',
      'Wrap the end round the line above the knot: five times in fine line, four in medium, three in thick and twice in wire.',
      'Pass the end through the overhand knot once more, again going in on the side where it last came out.',
      'Wet it and pull the end to close the turns, then pull the line against the hook to seat it. Trim the end.',
    ],
    mistake:
      'Leaving the loop so long that the hook can catch in it. About {5-10 mm} gives all the movement you need.',
  },
  snell: {
    summary:
      'Whips the line to the shank, so that the pull turns the point inwards. It is the best knot for a [circle hook](term:circle-hook). On a small spade-end hook, tie it in the same way with the line lying against the front of the spade.',
    steps: [
      'Thread {20 cm} of line through the eye from the side of the point, and lay it along the back of the shank.',
      'Turn the end back towards the eye to form a loop, and lay it across the line and the shank.',
      'Wrap the end round the shank and the line, through the loop, six times. Work towards the bend.',
      'Wet the turns and pull the end until they close side by side.',
      'Slide the turns up to the eye, pull the line hard and trim the end.',
    ],
    mistake:
      'Letting the line leave from the back of the eye or spade. The pull then tips the point away from the fish’s jaw.',
  },
  knotless: {
    summary:
      'Ties on an eyed hook and leaves a short hair behind it to carry the bait, as on the [hair rig](rig:hair-rig). It is only a whipping, and grips harder as the fish pulls. Tie it before anything else goes on the [hooklink](term:hooklink).',
    steps: [
      'Tie a tiny loop in one end and fix a bait on it with a stop. Thread the other end through the eye from the back, until the bait lies about {5 mm} beyond the bend.',
      'Hold the hair along the shank and wrap the long end round both, six to eight times, towards the bend. Make the first turn away from the join in the eye.',
      'Take the end back over the turns and through the eye again from the back, so that it comes out on the side of the point.',
      'Wet the turns and pull the hooklink until they lie tight and side by side.',
    ],
    mistake:
      'Making the last pass from the side of the point. The hook then turns away from the lip as the hooklink tightens.',
  },
  'double-uni': {
    summary:
      'The everyday join between [braid](term:braid) and a [leader](term:leader) thinner than about {0.4 mm}. Each line ties a [uni knot](knot:uni) round the other. With a thicker leader the [Albright knot](knot:albright) runs through the rings more smoothly.',
    steps: [
      'Overlap the lines by {25 cm}. Turn the end of the main line back to form a loop, and lay it across both lines.',
      'Wrap that end round both lines and through the loop: five times in nylon, eight to ten in braid. Pull it gently closed.',
      'Do the same with the end of the leader, in the opposite direction, with four or five turns.',
      'Wet both knots and pull each short end until its turns are snug.',
      'Pull the main line and the leader apart, so that the knots slide together and lock. Trim both ends close.',
    ],
    mistake:
      'Giving braid no more turns than nylon. It is thin and slippery, and pulls through under load.',
  },
  albright: {
    summary:
      'A slim join for very unequal lines: [braid](term:braid) to a thick [leader](term:leader), reel line to a [shock leader](term:shock-leader), or nylon to knottable wire. The thick or stiff line is only folded, and the thin one does all the wrapping.',
    steps: [
      'Fold back {8 cm} of the thick line or wire. Pass {25 cm} of the thin line through the fold and lay it along both legs.',
      'Pinch all three strands and wrap the thin line round them, back towards the fold. Make ten tight turns, or fifteen in braid.',
      'Pass the end out through the fold on the same side as it went in, so that it lies beside its own line.',
      'Wet the turns and ease them towards the fold without pushing them off. Pull the thin end, then both long lines, and trim close.',
    ],
    mistake:
      'Bringing the end out on the opposite side of the fold. The knot looks right, and then unwinds after a few casts.',
  },
  surgeons: {
    summary:
      'The quickest way to add a [tippet](term:tippet) to a [leader](term:leader), and one that cold hands can tie at dusk. It joins nylon and [fluorocarbon](term:fluorocarbon) of similar thickness. One line must be short enough to pull through a loop.',
    steps: [
      'Lay the leader and the tippet side by side, pointing opposite ways and overlapping by {15 cm}.',
      'Treat the two as one line and form a loop in the overlap.',
      'Pass the end of the leader and the whole tippet through the loop.',
      'Pass both through a second time. In very fine line, add a third.',
      'Wet the knot and pull all four ends at once. Trim the two short ones.',
    ],
    mistake:
      'Pulling only the two long ends. One strand stays slack inside the knot, which then breaks early.',
  },
  'figure-eight-loop': {
    summary:
      'A fixed loop at the end of a line, which lies straight and is stronger than a plain overhand loop. Use it at the top of a [hooklink](term:hooklink) or fly [leader](term:leader) to join it [loop to loop](knot:loop-to-loop), or to loop on a lead.',
    steps: [
      'Fold back about {12 cm} of line.',
      'Bring the folded end back over the doubled line to form a loop.',
      'Carry it on round behind the doubled line.',
      'Bring it to the front and pass it down through the first loop. The knot now looks like an eight.',
      'Set the size of the loop, wet the knot and pull it tight. Trim the short end.',
    ],
    mistake:
      'Going through the loop half a turn too early, which gives a weaker overhand loop. Look for the eight before you tighten.',
  },
  'loop-to-loop': {
    summary:
      'Joins two loops, so that a [hooklink](term:hooklink) or fly [leader](term:leader) can be changed in seconds with nothing cut. To undo it, push the loops towards each other. Do not use it with thin [braid](term:braid), which cuts nylon.',
    steps: [
      'Tie a [figure-of-eight loop](knot:figure-eight-loop) in each line. Most fly lines come with a loop.',
      'Pass the loop of the main line through the loop of the leader.',
      'Pass the far end of the leader through the loop of the main line, and draw it all the way through.',
      'Pull the lines apart. The loops should sit together flat, like a reef knot.',
    ],
    mistake:
      'Letting one loop fold back into a hitch round the other. It hinges and bites into the line, so nudge it flat before you pull.',
  },
  'dropper-loop': {
    summary:
      'Makes a stiff loop that stands out from the middle of a line, to carry a hook, a feather or a [snood](term:snood). It works best in nylon of {0.35 mm} and thicker. To add a hook, push the loop through its eye and over the bend.',
    steps: [
      'Form a loop the size of your palm where you want the [dropper](term:dropper), with the line overlapping itself at the top.',
      'Put a finger or a match between the overlapping strands and turn it over five times. Keep the gap in the middle open.',
      'Push the bottom of the loop through that gap.',
      'Hold the loop, wet the twists and pull both ends of the line until the coils close on each side of it.',
    ],
    mistake:
      'Pulling the loop to tighten it. The coils seat only when the two ends of the line are pulled apart, and a half-seated knot slips.',
  },
  'stop-knot': {
    summary:
      'Sets the depth of a sliding float. It grips the line hard enough to stop a bead, slides when you push it, and is small enough to wind through the rings.',
    steps: [
      'Lay {20 cm} of nylon or stop-knot thread along the main line. Turn one end back to form a loop, and lay it across both.',
      'Wrap that end round both lines and through the loop five times.',
      'Wet the knot and pull both ends until it grips but can still be pushed along.',
      'Trim the ends to about {2.5 cm}. Wet the line whenever you slide the knot to a new depth.',
    ],
    mistake:
      'Trimming the ends short. Stubs are stiff and catch in the rings, while longer ends fold flat and let you tighten the knot again.',
  },
};
