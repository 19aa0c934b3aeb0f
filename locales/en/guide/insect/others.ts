import type { ForageText } from '@/types/forage';

export const OTHER_INSECT_TEXT = {
  midge: {
    summary:
      'The non-biting midges are the most important insects in still water. Some kind emerges on almost any day that a lake is free of ice.',
    fieldMarks: [
      'Like a mosquito without the needle, in black, olive, red or ginger.',
      'Two clear wings, shorter than the body.',
      'Males have feathery feelers and swarm in columns like smoke.',
    ],
    habitat:
      'Mud and silt in any lake or slow river, most thickly at {2-6 m}. Empty skins collect in the calm lanes between ripples.',
    stages: {
      larva:
        'This is the [bloodworm](bait:bloodworm), which [bream](fish:bream), [tench](fish:tench) and [carp](fish:carp) sift from the mud, sending up bubbles.',
      pupa: 'Comma-shaped, with white gill tufts. It rises slowly and hangs under the film, where trout take it with a lazy roll.',
      adult: 'It matters most on cold or calm days, when it is slow to get clear of the surface.',
    },
    matching:
      'Hang a size 12 to 16 [buzzer](lure:buzzer) on a long [leader](term:leader) and let the breeze move it. The commonest error is to retrieve at all.',
  },
  blackfly: {
    summary:
      'The tiny biting fly that anglers call the reed smut. When river fish sip steadily at nothing you can see, this is often the reason.',
    fieldMarks: [
      'A stout, hump-backed black body no bigger than a pinhead or two.',
      'Short, broad, clear wings lying flat.',
      'The larvae coat weed and stones like dark stubble.',
    ],
    habitat: 'Running water only, with huge numbers below lake outlets and weirs.',
    stages: {
      larva:
        'Club-shaped and fixed by its tail. Trout, [grayling](fish:grayling) and [dace](fish:dace) graze it straight off the weed.',
      pupa: 'It sits in a slipper-shaped cocoon for about a week.',
      adult: 'It shoots to the surface inside a bubble of air and arrives dry.',
    },
    matching:
      'Use a black [soft-hackle spider](lure:soft-hackle-spider) in size 18 to 22 on a [tippet](term:tippet) of {0.1-0.12 mm}. A smutting fish will not move sideways, so the cast has to be exact.',
  },
  'crane-fly': {
    summary:
      'The daddy-long-legs is a land insect and a hopeless flier. September winds tumble it on to lakes, where it brings up the largest trout.',
    fieldMarks: [
      'Six very long, trailing legs.',
      'A thin, grey-brown body.',
      'Two narrow wings, often held out to the sides.',
    ],
    habitat:
      'Damp pasture and moorland beside water. Fish the shore that the wind is blowing from, particularly after rain.',
    stages: {
      larva:
        'The grey leatherjacket eats grass roots, and is sometimes washed into rivers by a spate.',
      pupa: 'It pushes up out of the turf in late summer, beyond the reach of fish.',
      adult: 'Once on the water it struggles, cartwheels and slowly drowns.',
    },
    matching:
      'Let a long-legged tan [foam beetle](lure:foam-beetle) in size 10 bob in the waves. Trout often swamp it first and then turn to eat it, so wait until the line moves.',
  },
  'hawthorn-fly': {
    summary:
      'A black land fly that swarms along hedges for about three weeks as the hawthorn comes into flower. One gusty day can give the best dry-fly sport of the spring.',
    fieldMarks: [
      'A shiny, hairy, jet-black body.',
      'Long hind legs that dangle in flight.',
      'It hovers sluggishly at about head height.',
    ],
    habitat:
      'Meadows and hedgerows next to rivers and lakes. On moors the red-legged heather fly does the same job in August.',
    stages: {
      larva: 'It spends the winter in the soil, feeding on roots and dead leaves.',
      pupa: 'A short rest underground, timed so that all emerge within days of each other.',
      adult: 'Single flies and mating pairs are blown on to the water and cannot take off again.',
    },
    matching:
      'Cast a slim black [foam beetle](lure:foam-beetle) in size 12 downwind of the bushes. If it is refused, try a black [soft-hackle spider](lure:soft-hackle-spider) as a drowned one.',
  },
  damselfly: {
    summary:
      'The slender blue needle of summer lakesides. Its [nymph](term:nymph) has to swim ashore to emerge, past waiting trout, [perch](fish:perch) and [largemouth bass](fish:largemouth-bass).',
    fieldMarks: [
      'Males are bright blue with black bands, and females often dull green.',
      'The wings fold along the body at rest, unlike a dragonfly’s.',
      'The [nymph](term:nymph) is long and olive, with three leaf-shaped gills for a tail.',
    ],
    habitat: 'Weed beds and reed fringes in lakes, ponds and sluggish rivers.',
    stages: {
      nymph:
        'On warm mornings it sculls towards the bank just under the surface, with a strong side-to-side wiggle.',
      adult: 'Fish sometimes leap for egg-laying pairs, but seldom feed on them for long.',
    },
    matching:
      'Cast a slim olive [woolly bugger](lure:woolly-bugger) of about {3 cm} out from the reeds. Bring it back slowly with a shaking rod tip, in the direction that the real ones travel.',
  },
  'water-boatman': {
    summary:
      'A small bug that rows about the shallows and must keep surfacing for air. [Trout in lakes](fish:brown-trout) rely on it early and late in the year, when little is emerging.',
    fieldMarks: [
      'A boat-shaped body, finely barred brown above and cream below.',
      'Two long, fringed hind legs like oars.',
      'It swims the right way up. The backswimmer, which can bite, swims upside down.',
    ],
    habitat: 'Weedy, sheltered water, rarely more than {1 m} deep.',
    stages: {
      nymph: 'A paler, wingless version of the adult, about through the summer.',
      adult:
        'It carries a bubble that shines like silver. On sunny days it flies, and plops back in like a raindrop.',
    },
    matching:
      'Choose a pale size 12 or 14 [gold-head nymph](lure:gold-head-nymph), with a silver bead if you have one. Let it sink by the weed and jerk it upwards in pulls of {10 cm}.',
  },
  'flying-ant': {
    summary:
      'Ants take wing on only a few sultry days each year. When they come down on water, every fish rises and nothing else will do.',
    fieldMarks: [
      'Two round lumps joined by a thread of a waist.',
      'Four clear wings, swept back.',
      'Small and black in gardens; up to {18 mm} and red-brown in northern forests.',
    ],
    habitat:
      'Any water near woods, heath or dry grass, including the sea close to shore. The fallen ants collect in foam lines.',
    stages: {
      larva: 'A white grub, reared deep in the nest where no fish meets it.',
      pupa: 'The cocoon, or ant egg, was once a favourite bait for [roach](fish:roach).',
      adult: 'Queens and males swarm on humid, still afternoons, often before thunder.',
    },
    matching:
      'Carry a narrow-waisted [foam beetle](lure:foam-beetle) in sizes 10 to 18 all summer, and match the size closely. It should sit in the film and not move.',
  },
  grasshopper: {
    summary:
      'A substantial meal that arrives with a splash. Trout and [chub](fish:chub) lie under meadow banks in late summer, listening for it.',
    fieldMarks: [
      'Large, folded jumping legs.',
      'A green, straw or brown body with short feelers.',
      'On the water it kicks like a tiny [frog](prey:frog).',
    ],
    habitat:
      'Long grass at the water’s edge. Most fall in on hot, windy afternoons and when hay is being cut.',
    stages: {
      egg: 'Buried in dry soil from autumn until spring.',
      nymph: 'Small and wingless in early summer, and already able to misjudge a jump.',
      adult: 'It becomes active once the sun has dried the dew.',
    },
    matching:
      'Smack a size 8 or 10 tan [foam beetle](lure:foam-beetle) with rubber legs down within {30 cm} of the bank. Give it one twitch, and then let it float.',
  },
} satisfies Record<string, ForageText>;
