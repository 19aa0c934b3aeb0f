import type { FishText } from '@/types/fishGuide';

export const salmon: FishText = {
  summary:
    'It grows at sea and returns to the river of its birth, where it stops eating yet sometimes seizes a lure. Wild stocks are in steep decline, and days without a touch are normal.',
  fieldMarks: [
    'Sparse black spots, nearly all above the [lateral line](term:lateral-line).',
    'A slightly forked tail on a narrow wrist.',
    'The upper jaw ends level with the back of the eye.',
    'Silver on arrival. Later the males turn red-brown and grow a hooked jaw.',
  ],
  lookAlikes: {
    'sea-trout':
      'A salmon’s tail is concave and flares from a slender wrist. A [sea trout](fish:sea-trout) is thicker there, with a straight tail edge and many more spots low on the side.',
    'brown-trout':
      'A young salmon has blue-grey thumb marks, a forked tail, long pectoral fins and a plain [adipose fin](term:adipose-fin). A small [brown trout](fish:brown-trout) is stouter and more heavily spotted.',
  },
  habitat:
    'Clean, fast rivers around the North Atlantic and Baltic, and a few great lakes. It rests in steady flow beside boulders and at the necks and tails of pools, using the same lies year after year.',
  seasons: {
    spring:
      'A few large fish enter and pause in the lower pools, held back by cold rapids. Baltic and lake fish feed near the surface.',
    summer:
      'The main run, joined by small grilse that have spent one winter at sea. Be on the river as it falls and clears after rain.',
    autumn:
      'Fish are spread to the headwaters and the males grow quarrelsome. Most are coloured and close to [spawning](term:spawning).',
    winter:
      'Nearly all rivers are shut. Where they open early, most fish hooked are [kelts](term:kelt) on their way back to sea.',
  },
  rhythm:
    'Water height matters more than the hour. Fish the afternoon in cold weather and the two ends of the day in summer.',
  diet: '[Sprats](prey:sprat), [herring](fish:herring), [sand eels](prey:sand-eel) and [krill](prey:krill) at sea, and [smelt](prey:smelt) in lakes. Adults live on their fat in the river.',
  setups: {
    spinning: {
      summary:
        'The simplest way to cover a big or high river. Start at the head of the pool and take two paces downstream between casts.',
      leaderNote:
        'Use a [snap](term:snap) with a ball-bearing [swivel](term:swivel), or revolving lures will twist the line.',
      cold: 'Cast a [Devon minnow](lure:devon-minnow) or heavy [spoon](lure:slender-spoon) down and across. Let it come round without winding, deep enough to touch a stone now and then.',
      mild: 'Throw a [sleeved spinner](lure:sleeved-spinner) square across and wind only enough to feel the blade. Let it hang below you before you bring it in.',
      warm: 'Cast upstream into the fast neck and wind back quicker than the flow. Give up at about {18 C}, when released fish begin to die.',
      bite: 'The lure stops and the rod is drawn heavily down. Lift into the weight and hold it there.',
      mistake:
        'Winding all the way as if on a lake. The current already works the lure, and extra speed lifts it away from the lies.',
    },
    fly: {
      summary:
        'The traditional method, and the only one allowed on many stretches. A double-handed rod casts without room behind; wade with a staff and a life jacket.',
      leaderNote:
        'Short and thick turns over a heavy tube, while longer and finer lets a small fly swim.',
      cold: 'Fit the fastest-sinking tip and a [tube fly](lure:tube-fly) of {6-10 cm}. [Mend](term:mend) upstream so that it crosses as slowly as possible.',
      mild: 'Cast a size 8 [hairwing](lure:hairwing-salmon-fly) diagonally downstream and let it [swing](retrieve:swing) at an even pace to your own bank. Take a long step and repeat.',
      warm: 'Use a floating tip and a size 12 in the streamy water at dawn. If that fails, strip a long black-winged tube fast across the same lies.',
      bite: 'A slow, heavy draw. Do nothing until line is leaving the reel, then raise the rod towards the bank.',
      mistake:
        'Lifting at the first pluck or swirl, which pulls the fly out before the salmon has turned.',
    },
    'light-spinning': {
      summary:
        'For summer grilse in small rivers that rise and fall in a day. Short, accurate casts matter more than distance.',
      leaderNote: 'It must be strong enough to stop a fish from leaving a small pool.',
      cold: 'Float a [jointed minnow](lure:jointed-minnow) down to the deepest lie, tighten, and let it wriggle there on the spot.',
      mild: 'As the spate drops, fan a [floating minnow](lure:floating-minnow) over the tails of the pools, where running fish pause above rough water.',
      warm: 'Stay low and pitch a small copper [spinner](lure:inline-spinner) up into each pot and pocket. The first cast has much the best chance.',
      bite: 'You may see a bow wave or a grey shape behind the lure. Hold the same speed until the rod goes over.',
      mistake:
        'Arriving a day late. On a small river the taking time may last only a few hours, so watch the level gauge.',
    },
    trolling: {
      summary:
        'Feeding salmon roam far offshore in the Baltic and the largest lakes. A lead covers the top {10 m}, and deeper fish need a downrigger. Go with a skipper first.',
      leaderNote: 'Keep it shorter than the rod, so that the fish can be drawn over the net.',
      cold: 'Run [spoons](lure:trolling-spoon) {2-8 m} down and far out to the sides on planer boards, at about {3.5 km/h}.',
      mild: 'Find clouds of [sprats](prey:sprat) or a sharp change in temperature, and cross it in wide curves at {4-5 km/h}. Stagger the depths until one rod scores.',
      warm: 'Lower a spoon, or a dead [herring](fish:herring) in a bait holder, to just under the [thermocline](term:thermocline). Fish hauled up through warm water seldom survive release.',
      bite: 'The rod kicks and the ratchet screams. Keep the boat moving and clear the nearest lines.',
      mistake:
        'Too little line on the reel. A big salmon can take {150 m} in one run, so load at least {300 m}.',
    },
  },
  handling:
    'Play it firmly, net it and keep its gills under water throughout. Never lift one by the tail or drag it on to stones. Hold it facing the flow until it kicks away.',
  rules:
    'Rules differ for each river and can change in mid-season: licence, quota, hook type, compulsory release and closure in heat. At sea, often only fin-clipped fish may be kept. Some countries require tackle to be disinfected against parasites.',
};
