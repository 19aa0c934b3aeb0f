import type { ForageText } from '@/types/forage';

export const MARINE_PREY_TEXT = {
  'sand-eel': {
    summary:
      'A pencil-thin fish, no relation of the true eels, that dives into sand to hide. From spring to autumn nearly every predator in northern seas is eating it.',
    fieldMarks: [
      'A long silver body with an olive or blue-green back.',
      'A pointed lower jaw, used as a spade.',
      'One low [dorsal fin](term:dorsal-fin) along most of the back, and a small forked tail.',
    ],
    habitat:
      'Clean, coarse sand, from surf beaches and estuary bars to offshore banks. Terns hovering and dipping mark the [shoals](term:shoal).',
    stages: {
      egg: 'Glued to sand grains, in winter offshore and in spring or autumn along the beaches.',
      fry: 'Needle-like young of {3-6 cm} swarm in early summer, and fish may then refuse anything larger.',
      adult:
        'It feeds in the current by day, and buries itself at night and for most of the winter.',
    },
    matching:
      'Length and slimness matter more than colour. Swim a [soft sand eel](lure:soft-sand-eel) with the tide just above the sand, especially at dawn and dusk when the real ones are leaving or entering it.',
  },
  sprat: {
    summary:
      'A small, oily relative of the [herring](fish:herring) that moves in enormous [shoals](term:shoal). [Mackerel](fish:mackerel), [sea bass](fish:sea-bass), [whiting](fish:whiting) and Baltic [salmon](fish:salmon) follow wherever it goes.',
    fieldMarks: [
      'A sharp, saw-edged keel along the belly.',
      'A blue-grey back and plain silver sides.',
      'The [pelvic fins](term:pelvic-fin) start level with or ahead of the [dorsal fin](term:dorsal-fin); on a young [herring](fish:herring) they start behind it.',
    ],
    habitat:
      'Midwater in bays, fjords and estuaries. The [shoals](term:shoal) pack deep by day and spread towards the surface at night.',
    stages: {
      egg: 'They float freely at sea through spring and summer.',
      fry: 'These are the whitebait that get driven on to beaches in August and September.',
      adult: 'Full-grown fish move close inshore in late autumn and winter.',
    },
    matching:
      'Let a silver [casting jig](lure:casting-jig) of the same length flutter down beneath the [shoal](term:shoal), as a stunned fish would. A lure in the middle of ten thousand real ones goes unnoticed.',
  },
  menhaden: {
    summary:
      'Known as bunker or pogy, this filter feeder fuels the fishing of America’s east coast. The largest [striped bass](fish:striped-bass), [bluefish](fish:bluefish) and [red drum](fish:red-drum) are rarely far from it.',
    fieldMarks: [
      'A deep, flat, brassy body and a big, toothless head.',
      'A black spot behind the [gill cover](term:gill-cover), trailed by smaller ones.',
      'Yellowish forked tails that flick the surface with a sound like rain.',
    ],
    habitat:
      'Bays, tidal rivers and the sea just outside the surf, from Nova Scotia to Texas. A [shoal](term:shoal) looks like a dark, purplish cloud shadow.',
    stages: {
      larva: 'Hatched at sea and carried into estuaries by the currents.',
      young:
        'Peanut bunker of {5-12 cm} pour out of the creeks in autumn and set off frenzies along the beach.',
      adult:
        'They travel north in spring and south in late autumn. A tight, nervous ball has hunters under it.',
    },
    matching:
      'Sink a broad [paddle-tail shad](lure:paddle-tail-shad) of {15-23 cm} under the [shoal](term:shoal), or splash a [walking bait](lure:walking-bait) away from its edge. Halve the size when the young are running.',
  },
  'shore-crab': {
    summary:
      'The common crab of every European shore, and an invader in America, where it is called the green crab. Its moult is one of the great events of the sea angler’s year.',
    fieldMarks: [
      'Five sharp teeth on the shell’s edge behind each eye.',
      'Three rounded bumps between the eyes.',
      'Mottled green or brown above, and yellow-green to red below.',
    ],
    habitat:
      'Under weed and stones, on mud flats and around harbour walls. It walks up the shore with each [flood](term:flood) and retreats to deeper water in winter.',
    stages: {
      larva: 'Spiky specks that spend a month or two in the plankton.',
      moulting:
        'As the sea passes about {10 C}, great numbers shed their shells together. Their scent brings [sea bass](fish:sea-bass) and [smooth-hounds](fish:smooth-hound) inshore.',
      adult:
        'Even hard ones are swallowed by [cod](fish:cod) and crunched by [wrasse](fish:ballan-wrasse) and rays.',
    },
    matching:
      'During the moult, nothing equals [peeler crab](bait:peeler-crab) fished close to weedy rocks. With lures, shuffle a brown [soft craw](lure:soft-craw) across the bottom and let it sit.',
  },
  'brown-shrimp': {
    summary:
      'The everyday food of sandy coasts. It is what draws [whiting](fish:whiting), young [cod](fish:cod) and flatfish to the beach, and it sustains [sea trout](fish:sea-trout) through the winter.',
    fieldMarks: [
      'A slightly flattened body, peppered to match the sand.',
      'No long spike between the eyes, unlike the glassy prawns of weed and rock.',
      'It lies buried with only its eyes and feelers showing.',
    ],
    habitat:
      'Sand and mud from the water’s edge down to about {20 m}, with the greatest numbers near estuaries. Hard frosts drive it deeper.',
    stages: {
      larva: 'Released from eggs carried under the female, they float for about five weeks.',
      young: 'They carpet the tidal flats in early summer.',
      adult:
        'It emerges to feed in dim light, and shoots backwards when alarmed. Surf washes many out of the sand.',
    },
    matching:
      'Glide a sandy or pale pink [shrimp fly](lure:shrimp-fly) over the bottom, then give one sharp pull and stop. Bait anglers can offer a small raw [prawn](bait:prawn) in the [gullies](term:gully).',
  },
  krill: {
    summary:
      'Shrimp-like plankton that swarms in cold, deep seas. It feeds [herring](fish:herring), [mackerel](fish:mackerel), [saithe](fish:saithe) and [redfish](fish:redfish), and they in turn bring the larger hunters.',
    fieldMarks: [
      'A clear body flecked with red, and large black eyes.',
      'Feathery gills that show outside the shell.',
      'Rows of tiny organs that glow blue in the dark.',
    ],
    habitat:
      'Fjords and the edge of the shelf, below {100 m} by day and near the top at night. Currents pile it against banks and headlands.',
    stages: {
      larva: 'They hatch with the spring bloom of algae and grow through a dozen moults.',
      adult:
        'Upwelling sometimes forces a swarm to the surface in daylight, staining it pink under a crowd of gulls.',
    },
    matching:
      'If your catch coughs up pink mush, scale down to a [sabiki](lure:sabiki) with pink or luminous dressing. Lift it gently through the level of the swarm.',
  },
  ragworm: {
    summary:
      'A burrowing bristle worm, standing here for the many kinds that live in the sea bed. Flatfish eat them all year, and their spring swarming sends [sea trout](fish:sea-trout) into a frenzy.',
    fieldMarks: [
      'A flattened body fringed with paddle-like legs.',
      'Red-brown or orange, with a green sheen on large ones.',
      'A pair of black pincers that it can push out of its mouth.',
    ],
    habitat:
      'Muddy sand and gravel in estuaries, fjords and sheltered bays. Related worms live offshore at every depth.',
    stages: {
      larva: 'They stay on or near the bottom and soon start to dig.',
      young:
        'For a year or more they reach out of their burrows to feed, and fish crop them as the tide covers the flats.',
      adult:
        'Ripe worms leave the mud and swim, often around a new or full moon as the sea reaches {6-8 C}. They die after [spawning](term:spawning).',
    },
    matching:
      'Watch for gulls picking at a calm bay in spring, and snake a long brown [woolly bugger](lure:woolly-bugger) slowly through it. At other times, fish [the worm itself](bait:ragworm) on the bottom.',
  },
  'blue-mussel': {
    summary:
      'The shellfish whose beds are the larders of the coast. [Plaice](fish:plaice), [wrasse](fish:ballan-wrasse), [gilthead bream](fish:gilthead-bream) and [wolffish](fish:wolffish) eat the mussels, and other fish come for the [crabs](prey:shore-crab) and worms among them.',
    fieldMarks: [
      'A blue-black, teardrop-shaped pair of shells.',
      'Tough threads that tie it to rock and to its neighbours.',
      'Orange or cream flesh.',
    ],
    habitat:
      'Rocks, piles, ropes and firm banks in moving water, from mid-tide level down to about {20 m}. In the Baltic it stays thumbnail-sized.',
    stages: {
      larva: 'They float for about a month in spring before settling.',
      young:
        'Seed of {5-20 mm} forms thin-shelled carpets, and this is the size that most fish graze.',
      adult:
        'Too hard for any but the strongest jaws, until a storm tears them loose and breaks them.',
    },
    matching:
      'No lure copies it. Put [mussel flesh](bait:mussel) on the clean ground just downtide of a bed, above all in the days after a gale.',
  },
  squid: {
    summary:
      'A fast, soft-bodied hunter that is itself all meat. When squid come inshore, the biggest [sea bass](fish:sea-bass), [striped bass](fish:striped-bass) and [congers](fish:conger) turn to them.',
    fieldMarks: [
      'A tube-shaped body with a diamond of fins at the tip.',
      'Eight arms, two longer tentacles and very large eyes.',
      'Its colour flickers from clear white to pink and rust.',
    ],
    habitat:
      'Clear, fully salt water over reefs, wrecks and eelgrass. It stays low by day and rises to pier lights at night.',
    stages: {
      egg: 'Bunches of white fingers, fixed to weed, rock and pot ropes.',
      young:
        'Thumb-sized by late summer, when [mackerel](fish:mackerel) and [pollack](fish:pollack) snap them up.',
      adult: 'It lives about a year. Runs reach the coast in late spring and again in autumn.',
    },
    matching:
      'Work a white or pink [octopus skirt](lure:octopus-skirt) or [bucktail jig](lure:bucktail-jig) in long surges with a hover between them. At night, lay [a whole one](bait:squid) on the bottom near the lights.',
  },
} satisfies Record<string, ForageText>;
