import type { FishText } from '@/types/fishGuide';

export const walleye: FishText = {
  summary:
    'The prized table fish of the northern states and Canada. Its mirror-backed eyes give it the edge in dim light, so a grey, choppy day is a good one.',
  fieldMarks: [
    'A big, milky eye.',
    'A white tip on the lower lobe of the tail.',
    'One black blotch at the rear of the spiny [dorsal fin](term:dorsal-fin). The related sauger has rows of dots there.',
    'Olive and gold flanks, and pointed teeth.',
  ],
  lookAlikes: {
    zander:
      'Europe’s [zander](fish:zander) is greyer, with barred sides and spotted back fins. The two do not share any water.',
    'yellow-perch':
      'A [yellow perch](fish:yellow-perch) has crisp, dark bars, an ordinary eye and no fangs.',
  },
  habitat:
    'Large, windswept lakes and rivers with sand, gravel and rock. It rests in deep water or weed and moves up the nearest slope to feed.',
  seasons: {
    spring:
      'Right after ice-out they spawn on rubble shores and below dams. The males linger there and bite for weeks.',
    summer:
      'They spread to reefs, weed lines and open basins. Waves that muddy a shoreline pull them shallow even at noon.',
    autumn:
      'Look on the steepest drops by day. At night big fish come in to piers, narrows and river mouths.',
    winter:
      'First ice is best, off shoreline points. Later they shift to humps in the middle of the lake.',
  },
  rhythm:
    'There is a sharp peak around sunset and another at dawn. In very clear lakes most feeding is done at night.',
  diet: 'Young [yellow perch](fish:yellow-perch), [minnows](prey:minnow) and [smelt](prey:smelt). It gorges on burrowing [mayflies](insect:green-drake) when they emerge, and is hard to catch that week.',
  setups: {
    jigging: {
      summary:
        'A jig with a soft tail or a salted [minnow](bait:minnow) works all year. Allow about {3.5 g} of head for every {3 m} of depth, and more in current.',
      leaderNote:
        'Walleye teeth are round and will not cut it, though a stray [pike](fish:pike) will.',
      cold: 'Tip a [bucktail](lure:bucktail-jig) with a dead [minnow](bait:minnow) and hover it a few fingers off the bottom, straight below the boat.',
      mild: 'Cast a [grub](lure:curly-tail-grub) on to the windward side of a point. Lift it {30 cm} and let it swing down, all the way back.',
      warm: 'Pop a [paddle tail](lure:paddle-tail-shad) sharply out of the edge of the weed and let it crash to the sand.',
      bite: 'A light tick, or a feeling that the jig has picked up a leaf. Snap the rod up without waiting.',
      mistake:
        'Staying where they were last week. If the sounder or ten minutes of casting shows nothing, go to the next point.',
    },
    float: {
      summary:
        'When they are bunched on a small reef, a [slip float](rig:slip-float) dangles bait over rocks that would eat jigs. Anchor upwind before the evening bite.',
      leaderNote: 'A small glowing bead above the hook helps them find it at dusk.',
      cold: 'Hook a dead [minnow](bait:minnow) through the back and hang it {15 cm} up, near a stream mouth.',
      mild: 'Set half a [nightcrawler](bait:earthworm) {30 cm} above the rocks and let the waves bob it across the top of the reef.',
      warm: 'Move to humps in {6-8 m} and drop the float only where you mark fish. Keep the bait well above them.',
      bite: 'The float sinks slowly and hangs just under. Wind until the line is straight, then sweep.',
      mistake: 'Setting the hook into a bow of slack line, which only moves the float.',
    },
    trolling: {
      summary:
        'The way to find roaming fish on big water. A reel with a line counter lets you repeat whatever depth has just worked.',
      leaderNote:
        'The [swivel](term:swivel) at its head also catches bits of weed before they reach the lure.',
      cold: 'Tow a slim [floating minnow](lure:floating-minnow) at about {2 km/h}, with a light lead, after dark.',
      mild: 'Trace the edge of a flat with [deep divers](lure:deep-diving-minnow) at {3 km/h}. Leave off the lead if they reach the fish without it.',
      warm: 'Speed up to {4 km/h} over the basin, and weight [spoons](lure:trolling-spoon) to run {1-2 m} above the echoes.',
      bite: 'The rod sags back and stays there. Bring the fish in with even winding and no pumping.',
      mistake:
        'Not checking the lure beside the boat. One that pulls to the side never gets to its depth.',
    },
    spinning: {
      summary:
        'Night casting from piers, dams and wadeable points gives a shore angler a real chance of a trophy.',
      leaderNote: 'A [snap](term:snap) on the end saves tying knots with cold fingers in the dark.',
      cold: 'Draw a large [suspending minnow](lure:suspending-minnow) forward with the rod, then leave it for four seconds while you gather the slack.',
      mild: 'Wind a [floating minnow](lure:floating-minnow) lazily across the current where a river or channel enters.',
      warm: 'Go after midnight and yo-yo a [lipless crankbait](lure:lipless-crankbait) off the deep end of the breakwater.',
      bite: 'A single soft bump, less than you expect from the size of the fish. Answer with a smooth pull.',
      mistake:
        'Forgetting a long-handled net. Big walleye are lost, and anglers fall in, at the foot of wet rocks.',
    },
    ice: {
      summary:
        'Be set up on a point an hour before sunset, with holes at several depths. You need at least {10 cm} of clear, hard ice to walk on.',
      leaderNote:
        'Keep the [swivel](term:swivel) high enough that it does not confuse the picture on your sounder.',
      cold: 'Put a [minnow](bait:minnow) head on a [spoon](lure:ice-spoon) and rip it to call fish in. When one shows, just jiggle it and creep upwards.',
      mild: 'A [balance jig](lure:balance-jig) is deadly in open water too. Snap it along the bottom from a boat in autumn.',
      warm: 'Cast that same jig to fish on deep reefs with a longer rod, and work it as hard as you like.',
      bite: 'A distinct tunk as the echo meets the lure. Lift at once and do not let the line go slack at the hole.',
      mistake:
        'Drilling during the best half hour. The noise pushes them off the spot just as they arrive.',
    },
  },
  handling:
    'Hold it across the back behind the head with the spines folded; the [gill covers](term:gill-cover) cut like a blade. Fish from deeper than about {9 m} seldom survive, so count them in your limit.',
  rules:
    'Many waters are closed in early spring and have a protected size range that differs by lake. There are often rules on bait fish, dead ones included, and on the number of lines.',
};
