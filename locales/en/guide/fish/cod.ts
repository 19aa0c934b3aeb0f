import type { FishText } from '@/types/fishGuide';

export const cod: FishText = {
  summary:
    'The great bottom hunter of cold northern seas, with a mouth that takes almost anything. It is easy to tempt once found, but many southern stocks have collapsed.',
  fieldMarks: [
    'One long [barbel](term:barbel) under the chin, and an upper jaw that overhangs the lower.',
    'A pale [lateral line](term:lateral-line) that arches over the pectoral fin.',
    'Three [dorsal fins](term:dorsal-fin), two [anal fins](term:anal-fin) and a square tail.',
    'Freckled olive or sandy flanks over a white belly. Fish that live in kelp turn brick red.',
  ],
  lookAlikes: {
    haddock:
      'A [haddock](fish:haddock) has a black [lateral line](term:lateral-line) and a dark thumbprint on the shoulder. The cod’s line is pale and its flank is freckled all over.',
    pollack:
      'A [pollack](fish:pollack)’s lower jaw juts out and carries no [barbel](term:barbel). On a cod the upper jaw is the longer one.',
    whiting:
      'A [whiting](fish:whiting) is slim and silvery, with a dark spot at the root of the pectoral fin. Even a tiny cod has freckles and an obvious [barbel](term:barbel).',
  },
  habitat:
    'Cod keep within a few rod lengths of rough bottom: stones, [mussel](prey:blue-mussel) beds, kelp, reefs and wrecks. The biggest leave it to follow [herring](fish:herring) or [saithe](fish:saithe) in midwater.',
  seasons: {
    spring:
      'Lean after [spawning](term:spawning), they come inshore for moulting [crabs](prey:shore-crab). Off northern Norway the run of big migratory cod lasts into April.',
    summer:
      'Warm shallows push them out to wrecks and deep reefs. In the far north they stay within a cast of the rocks.',
    autumn:
      'The first gales bring them back to the beaches. Go as the sea settles and still holds its colour.',
    winter:
      'Long nights give the shore angler the best chance of a heavy one. After the new year the adults gather offshore to [spawn](term:spawning).',
  },
  rhythm:
    'Coastal cod lie deep by day and move into the shallows from dusk to dawn. Offshore, and in muddy water, they feed through the daylight too.',
  diet: 'Small cod root out [crabs](prey:shore-crab), [shrimps](prey:brown-shrimp) and worms. From about {50 cm} they turn more and more to [herring](fish:herring), [sprats](prey:sprat) and [sand eels](prey:sand-eel).',
  setups: {
    pirking: {
      summary:
        'The plain way to catch cod from a drifting boat. A [pirk](lure:pirk) gets down fast, and one [rubber eel](lure:rubber-eel) or [octopus skirt](lure:octopus-skirt) above it offers a smaller mouthful.',
      leaderNote:
        'Stiff [monofilament](term:monofilament) holds the [dropper](term:dropper) clear and survives scraping on rock.',
      cold: 'Touch bottom, wind up one turn and lift only {30 cm}. Hold the [pirk](lure:pirk) still for three seconds between lifts.',
      mild: 'Sweep the rod up {1 m} and follow the [pirk](lure:pirk) down as it flutters. Find the bottom again every few lifts, because the depth keeps changing.',
      warm: 'Look below {40 m}, where the water stays cool. Change to a heavier [pirk](lure:pirk) as soon as the line streams away from the boat.',
      bite: 'The rod stops dead on the lift, or the line goes slack too soon on the drop. Lift firmly and wind without a pause.',
      mistake:
        'Heaving the rod as high as it goes. Violent sweeps hook cod in the flank and foul the [pirk](lure:pirk) on the [leader](term:leader).',
    },
    jigging: {
      summary:
        'Light, lively fishing from a small boat, a pier or steep rocks. In less than {30 m} a hopping [shad](lure:paddle-tail-shad) usually beats metal.',
      leaderNote: 'Mussel shells and kelp stalks would fray bare [braid](term:braid).',
      cold: 'Let the lure rest on the sea bed for a count of three, then shuffle it on with one turn of the handle.',
      mild: 'Cast ahead of the [drift](term:drift) and hop the [shad](lure:paddle-tail-shad) back, two turns and a drop. Try brown or orange where cod are eating [crabs](prey:shore-crab).',
      warm: 'Fish the deep side of the reef at dawn and the kelp edge after sunset. Use the heaviest [jig head](term:jig-head) to stay down.',
      bite: 'One dull knock as the lure sinks, then slow nods of the head. [Strike](term:strike) at once and lift the fish clear of the weed.',
      mistake: 'Too light a head. If you cannot feel it land, the lure is passing above the fish.',
    },
    surfcasting: {
      summary:
        'For autumn and winter nights on a beach or rock mark. The [pulley rig](rig:pulley-pennell) clips a big bait down for the cast and lifts the lead over [snags](term:snag) on the way back.',
      leaderNote: 'A short, thick [snood](term:snood) does not tangle in the breakers.',
      cold: 'Pick the deepest beach you know and give each cast twenty minutes. Frozen black [lugworm](bait:lugworm) tipped with [squid](bait:squid) lasts well.',
      mild: 'Put a hand-long bait of [lugworm](bait:lugworm) into a [gully](term:gully) on the [flood](term:flood). Anchor it with a wired grip lead so that the scent trails from one place.',
      warm: 'Leave the open sand and lob [peeler crab](bait:peeler-crab) into holes in the kelp after dark. Check it every ten minutes, as [crabs](prey:shore-crab) will be at it.',
      bite: 'Two or three heavy thumps, or sudden slack as the lead trips. Wind until you feel the fish, then lean back.',
      mistake:
        'Casting out a washed-out bait again. Cod follow scent, so strip the hooks and start afresh every time.',
    },
    'boat-bait': {
      summary:
        'At anchor in strong, coloured tides, where cod hunt by smell. In shallow water skippers prefer [uptiding](term:uptiding), which needs a longer rod and a grip lead.',
      leaderNote: 'A big cod’s rows of small teeth wear through a thin [trace](term:trace).',
      cold: 'Mount two whole [squid](bait:squid) and pin them hard to the bottom. Expect few bites, and a large fish when one comes.',
      mild: 'Choose a lead that only just holds. Lift it now and then and let out line, so that the bait walks back down the tide.',
      warm: 'Anchor above a deep wreck or ledge and change to [peeler crab](bait:peeler-crab). Dogfish find [squid](bait:squid) before the cod do.',
      bite: 'Ignore the rattles of small fish. When the tip nods slowly and stays down, wind into it.',
      mistake:
        'Hurrying the fish against the current. Its open mouth acts like a bucket and the hook tears out.',
    },
    vertical: {
      summary:
        'For the largest cod of northern Norway and Iceland. A [giant shad](lure:giant-shad) is too much for most of the small ones.',
      leaderNote: 'The whole lure goes in, so the [leader](term:leader) has to bear the teeth.',
      cold: 'Watch the sounder for big echoes well off the bottom and stop the lure at their depth. The roll of the boat gives it action enough.',
      mild: 'Drop through a [shoal](term:shoal) of small [saithe](fish:saithe) and work just beneath it with long, lazy lifts.',
      warm: 'Follow the slope of an offshore bank down towards {90 m}. Wind up ten slow turns, pause, and sink back.',
      bite: 'A few plucks at the tail, then a weight like a sack. [Strike](term:strike) only at the weight.',
      mistake:
        'Going straight to the bottom every time. The best fish often hang halfway up, under their food.',
    },
  },
  handling:
    'Support the belly and keep your fingers off the rough gill rakers. Wind slowly from deep water to limit [barotrauma](term:barotrauma), and send a bloated fish back down on a release weight.',
  rules:
    'Expect a minimum size, and in many places a bag limit or closed [spawning](term:spawning) grounds. Keeping cod has been banned in much of the Baltic and in parts of southern Norway and New England. Norway also limits what visitors take home.',
};
