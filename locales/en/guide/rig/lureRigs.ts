import type { TyingText } from '@/types/knot';

export const LURE_RIGS = {
  'leader-and-snap': {
    summary:
      'The standard way to cast spoons, spinners and plugs for fish that cannot bite through line. The [leader](term:leader) is harder to see than [braid](term:braid) and stands up to rocks, and the [snap](term:snap) lets you change lures in seconds. Where [pike](fish:pike) are likely, use a [wire trace](rig:wire-trace).',
    steps: [
      'Join the leader to the main line with a [double uni knot](knot:double-uni), or an [Albright knot](knot:albright) if the leader is {0.4 mm} or thicker.',
      'Cut it to length. For long casts, keep the knot off the spool when the lure hangs ready.',
      'Tie on a small snap that is stronger than the leader. For a lure that spins, choose one with a [swivel](term:swivel).',
      'Clip on the lure and check that the snap has closed.',
    ],
    mistake:
      'A snap too big for the lure. Its weight drags the nose down and kills the action of a small plug.',
  },
  'wire-trace': {
    summary:
      'For any lure cast where [pike](fish:pike), [muskellunge](fish:muskellunge) or [bluefish](fish:bluefish) swim. Their teeth cut [braid](term:braid) and ordinary nylon at a touch, and leave the fish with hooks in its mouth. A ready-made [trace](term:trace) with a strong [snap](term:snap) is all you need.',
    steps: [
      'Choose a trace clearly longer than the lure, with a [swivel](term:swivel) at one end and a locking snap at the other. A jerkbait needs a stiff one.',
      'To make your own, pass the wire through a crimp sleeve, round the eye and back through the sleeve, then close it with crimping pliers.',
      'Tie the main line to the swivel with a [Palomar knot](knot:palomar), passing the whole trace through the loop.',
      'Clip on the lure, close the snap and test it all with a hard pull.',
    ],
    mistake:
      'Fishing on with a kinked or frayed trace. Wire breaks at a kink far below its rating, so check it after every fish and every snag.',
  },
  'wire-jig-head': {
    summary:
      'A large soft lure on a [jig head](term:jig-head), made safe for [pike](fish:pike). The head sets the depth, the wire [trace](term:trace) stops bite-offs, and a [stinger](term:stinger) catches fish that grab behind the main hook.',
    steps: [
      'Tie the main line to the [swivel](term:swivel) of the trace with a [Palomar knot](knot:palomar).',
      'Hold the jig head beside the [shad](lure:paddle-tail-shad) and mark where the bend comes. Thread the body on straight and bring the point out of its back at the mark.',
      'On a lure over about {14 cm}, fix a short wire stinger to the head and press one point of the [treble](term:treble) into the belly, well ahead of the tail.',
      'Clip the [snap](term:snap) to the eye of the jig head.',
    ],
    mistake:
      'A head that is too heavy. Pike like a slow fall, and over weed or in less than {3 m} of water {5-10 g} is plenty.',
  },
  'jig-head': {
    summary:
      'The simplest way to fish a soft lure at any depth. The hook rides point up, so it hops over the bottom without snagging much, and [braid](term:braid) passes every touch to your hand. In still water, start with about {2 g} of [jig head](term:jig-head) for each {1 m} of depth.',
    steps: [
      'Join the [leader](term:leader) to the main line with a [double uni knot](knot:double-uni), or an [Albright knot](knot:albright) for a thick leader.',
      'Tie the leader straight to the eye of the jig head.',
      'Hold the hook beside the lure and mark where the bend comes. It should lie a third to half of the way back.',
      'Thread the lure on along its centre line, bring the point out of its back at the mark, and push the nose up to the head.',
    ],
    mistake:
      'Threading the body on crooked or bunched. It then swims on its side or spins, so take it off and start again.',
  },
  'drop-shot': {
    summary:
      'The weight sits on the bottom and the lure hovers above it, so you can keep it quivering in one place. Choose it for [perch](fish:perch), [zander](fish:zander) and bass that you have already found, or that will not chase in cold or clear water.',
    steps: [
      'Tie the hook to the [leader](term:leader) with a [Palomar knot](knot:palomar), leaving an end of about {50 cm}.',
      'Hold the hook point up and pass that end down through the eye, so that the hook stands out from the line.',
      'Join the top of the leader to the main line with a [double uni knot](knot:double-uni).',
      'Pinch the weight on to the long end by its clip, and hook the lure through the nose.',
    ],
    mistake:
      'Jigging so hard that the weight leaves the bottom. Shake a slightly slack line, so that only the lure moves.',
  },
  texas: {
    summary:
      'A soft lure with its hook point hidden, behind a pointed sliding weight. It slips through weed, reeds and sunken timber that would catch a [jig head](rig:jig-head) on every cast.',
    steps: [
      'Join the [leader](term:leader) to the main line. Thread on the bullet weight, point first, and then the bead.',
      'Tie on an [offset hook](term:offset-hook) with a [Palomar knot](knot:palomar).',
      'Push the point {5 mm} into the nose of the lure and out of its belly. Slide the nose up over the step in the shank, turning the hook to face the body.',
      'Pass the point straight through the body where the bend lies, and tuck its tip just under the skin of the back.',
    ],
    mistake:
      'A hook with too narrow a gape. The plastic has nowhere to go on the [strike](term:strike), so choose a gape at least twice as deep as the body is thick.',
  },
  carolina: {
    summary:
      'The weight drags along the bottom while the lure drifts freely well behind it. It covers open flats, [drop-offs](term:drop-off) and thin weed quickly, and a wary fish can pick up the lure without feeling the weight.',
    steps: [
      'Thread the bullet weight on to the main line, point first, and then the bead.',
      'Tie a [swivel](term:swivel) to the main line with a [uni knot](knot:uni).',
      'Tie the [leader](term:leader) to the other eye. Make it weaker than the main line, and longer in clear water.',
      'Tie on an [offset hook](term:offset-hook) and mount the lure with its point hidden, as on the [Texas rig](rig:texas). For a dead bait, use a long-shanked hook and leave its point showing.',
    ],
    mistake:
      'Striking straight up, which only lifts the weight. Wind down until you feel the fish, then sweep the rod to the side.',
  },
  bombarda: {
    summary:
      'A weighted, streamlined float that lets a spinning rod cast a fly or a small bait a long way. Floating, slow-sinking and sinking models set the depth. It is a favourite for coastal [sea trout](fish:sea-trout), [garfish](fish:garfish) and stillwater trout that refuse larger lures.',
    steps: [
      'Thread the main line down through the stem of the bombarda and out of its thick end.',
      'Add a soft bead, then tie on a triple [swivel](term:swivel) with a [uni knot](knot:uni).',
      'Tie on a [leader](term:leader) up to about as long as the rod.',
      'Tie on a fly with a [non-slip loop](knot:non-slip-loop), or a small hook for bait.',
    ],
    mistake:
      'Letting the cast land unchecked, so that the leader wraps round the float. Brake the line with a finger just before it lands, and the fly turns over ahead of it.',
  },
  trolling: {
    summary:
      'For towing a lure behind a slow boat to search open water. A diving plug finds its own depth, while a light spoon needs a lead well ahead of it. Check that trolling is allowed on the water.',
    steps: [
      'If the lure needs help to get down, thread a trolling lead and a bead on to the main line.',
      'Tie on a ball-bearing [swivel](term:swivel) with a [uni knot](knot:uni).',
      'Add the [leader](term:leader), with a [snap](term:snap) at its end, and clip on the lure.',
      'Watch the lure beside the boat and set your speed so that it swims well, usually {3-5 km/h}. Let out {20-40 m} and set the [drag](term:drag) to slip on a take.',
    ],
    mistake: 'Towing a fouled lure. If the rod tip stops throbbing, wind in and clear the weed.',
  },
  'ice-jigging': {
    summary:
      'A short rig for working a lure straight down through a hole. The [swivel](term:swivel) takes out the twist that would make the lure spin at rest. Go only on ice that you have tested, with ice picks round your neck and with company.',
    steps: [
      'Tie a very small swivel to the main line. With a tiny [mormyshka](lure:mormyshka), use a [surgeon’s knot](knot:surgeons) in its place.',
      'Add the [leader](term:leader): wire for [pike](fish:pike), and otherwise a line no stronger than the main line, so that a snag costs only the lure.',
      'Fasten the lure by its top eye. A [balance jig](lure:balance-jig) should hang level.',
      'Lower it until the line goes slack, then wind up about {30 cm} and start there.',
    ],
    mistake:
      'Line too thick for the lure. It hangs in cold coils that hide the bite, so go thin enough for the lure to pull it straight.',
  },
} satisfies Record<string, TyingText>;
