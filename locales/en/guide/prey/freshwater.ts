import type { ForageText } from '@/types/forage';

export const FRESHWATER_PREY_TEXT = {
  minnow: {
    summary:
      'A finger-long shoaling fish of clean, stony water, and the first fish that a growing trout learns to catch. Shiners and dace play the same part in North America.',
    fieldMarks: [
      'A row of dark blotches along a brassy flank, often merging into a stripe.',
      'A blunt nose, a round body and scales too small to see.',
      'One short [dorsal fin](term:dorsal-fin), and no [adipose fin](term:adipose-fin) such as a baby trout has.',
    ],
    habitat:
      'Sunny gravel shallows and the slack edges of pools. In winter they hide under stones in deeper water.',
    stages: {
      egg: 'Laid in sticky clumps between pebbles from May to July.',
      fry: 'Pin-sized clouds of them fill the warmest [margins](term:margin) by late summer.',
      adult:
        'Breeding males turn emerald and scarlet, and crowd the gravel with no thought for safety.',
    },
    matching:
      'Flick a gold or olive [sinking minnow](lure:sinking-minnow) of {4-7 cm} into the pool below a shallow, and bring it back in darts. Never move real minnows between waters: they have ruined many mountain trout lakes.',
  },
  bleak: {
    summary:
      'A restless sliver of silver that lives just under the surface. It is the main summer food of [asp](fish:asp), and of [zander](fish:zander) and [perch](fish:perch) that hunt high.',
    fieldMarks: [
      'A slim, flattened body with a green back and loose, mirror-bright scales.',
      'A mouth that points sharply upwards.',
      'A long [anal fin](term:anal-fin), and no red in any fin.',
    ],
    habitat:
      'The top {1.5 m} of big, slow rivers and lakes, above all near weirs, bridges and windward shores. They winter deep in harbours and backwaters.',
    stages: {
      egg: 'Scattered over shallow stones and roots, with much splashing, once the water passes {15 C}.',
      fry: 'They feed on plankton along the bank and reach {3-5 cm} by autumn.',
      adult:
        '[Shoals](term:shoal) dimple the surface for insects, and spray out of it when attacked.',
    },
    matching:
      'When you see them scatter, put a narrow silver lure of {8-13 cm} there at once. Use a [walking bait](lure:walking-bait) by day and a slow [suspending minnow](lure:suspending-minnow) after dusk.',
  },
  stickleback: {
    summary:
      'A tiny armoured fish that is equally at home in ditches, lakes and the sea. It has become hugely abundant in the Baltic, where [sea trout](fish:sea-trout), [pike](fish:pike) and [perch](fish:perch) all eat it.',
    fieldMarks: [
      'Three separate spines in front of the [dorsal fin](term:dorsal-fin).',
      'A very thin tail stalk, and bony plates instead of scales.',
      'It hovers, sculls forward a little and stops again.',
    ],
    habitat:
      'Weedy shallows and sheltered [brackish](term:brackish) bays. Coastal populations spend the winter offshore and swarm in during spring.',
    stages: {
      egg: 'The male glues a nest together from weed, and fans the eggs in it for a week or so.',
      fry: 'Dense in the [margins](term:margin) from July, where trout make raids on them.',
      adult:
        'Silver at sea and mottled olive inland. Nesting males have a red throat and blue eyes.',
    },
    matching:
      'Go small: a [baitfish streamer](lure:baitfish-streamer) or trout spoon of {3-6 cm}, moved in short spurts beside the weed. A touch of red helps in May and June.',
  },
  smelt: {
    summary:
      'A slender, oily fish of cold, open water that smells of cucumber. Lakes that hold it grow unusually large [zander](fish:zander), trout and [salmon](fish:salmon).',
    fieldMarks: [
      'A half-transparent body with a silver or violet stripe.',
      'A small [adipose fin](term:adipose-fin) near the tail.',
      'A large mouth with surprisingly long teeth.',
    ],
    habitat:
      'The open water of deep lakes, near or below the [thermocline](term:thermocline) in summer, and large estuaries. On a sounder it shows as a band that climbs at dusk.',
    stages: {
      egg: 'Stuck to sand and stones in river mouths during mass night-time runs, soon after the ice goes.',
      fry: 'Glassy threads that live among the plankton in the upper layers.',
      adult: 'Many lake smelt stop growing at {10 cm}, while estuary fish can be twice that.',
    },
    matching:
      'Fish a pearl or smoke-coloured [pin-tail](lure:pin-tail) or a [trolling spoon](lure:trolling-spoon) at the depth of the band, along its edges. In spring, predators wait outside the [spawning](term:spawning) streams, and a smelt [deadbait](bait:deadbait) is hard to beat.',
  },
  bullhead: {
    summary:
      'A squat little sculpin that lives under stones, unrelated to the American catfish of the same name. Big trout, [chub](fish:chub) and [burbot](fish:burbot) hunt it after dark.',
    fieldMarks: [
      'A wide, flat head with the eyes on top.',
      'Pectoral fins spread like fans.',
      'A mottled brown, scaleless body that tapers quickly.',
    ],
    habitat:
      'Cool [riffles](term:riffle) and wave-washed lake shores with loose cobbles. It is protected in parts of Europe, so put back any that you find.',
    stages: {
      egg: 'A yellow clump fixed to the roof of a hollow in early spring, with the male on guard.',
      fry: 'They wash a short way downstream and settle in fine gravel.',
      adult:
        'Having no [swim bladder](term:swim-bladder), it hops from one stone to the next and sinks whenever it stops.',
    },
    matching:
      'Bump a weighted brown [woolly bugger](lure:woolly-bugger) or a [marabou jig](lure:marabou-jig) along the bed in hops of {20-30 cm}. It works best at dusk and as a spate clears.',
  },
  goby: {
    summary:
      'Small bottom fish of coasts and estuaries. The invasive round goby has overrun the Baltic, the Rhine and the Great Lakes, and is now a staple of [perch](fish:perch), [zander](fish:zander), [cod](fish:cod) and [smallmouth bass](fish:smallmouth-bass).',
    fieldMarks: [
      'The [pelvic fins](term:pelvic-fin) are fused into a sucker, unlike those of a [bullhead](prey:bullhead).',
      'High-set, bulging eyes and fat cheeks.',
      'The round goby has a black spot at the rear of its first [dorsal fin](term:dorsal-fin).',
    ],
    habitat:
      'Sand gobies lie on open flats and in tide pools. Round gobies prefer stone embankments, harbours and [mussel](prey:blue-mussel) beds, and go deep for the winter.',
    stages: {
      egg: 'Laid under a shell or stone in several batches from spring to late summer.',
      fry: 'They rise into open water at night for a few weeks before taking to the bottom.',
      adult: 'It perches on its fins and flees in short dashes, each ending in a puff of sand.',
    },
    matching:
      '[Drag](retrieve:bottom-drag) a sand-coloured [soft tube](lure:soft-tube) or [finesse stick](lure:finesse-stick) along the foot of the stones, with frequent stops. Possessing round gobies or using them as bait is illegal in many places.',
  },
  crayfish: {
    summary:
      'A freshwater lobster in miniature. Where it is plentiful, [perch](fish:perch), [chub](fish:chub) and [smallmouth bass](fish:smallmouth-bass) grow to exceptional sizes on it.',
    fieldMarks: [
      'Two large claws and a jointed tail that ends in a fan.',
      'Brown or olive in life, often with red or orange under the claws.',
      'The signal crayfish has a pale patch at the hinge of each claw.',
    ],
    habitat:
      'Rocks, sunken timber and burrows in clay banks, mostly in less than {5 m}. It comes out to forage at nightfall.',
    stages: {
      young:
        'They leave the mother’s tail in early summer. Fish take most of them at {3-7 cm}, before the claws are a threat.',
      moulting: 'For a few days after shedding its shell it is soft, helpless and eagerly sought.',
      adult: 'It walks forwards slowly and escapes backwards with flicks of the tail.',
    },
    matching:
      'Crawl a [soft craw](lure:soft-craw) or [skirted jig](lure:skirted-jig) between the rocks, then give it two sharp hops. Real crayfish spread plague and are widely banned as bait, so dry your nets and boots between waters.',
  },
  'freshwater-shrimp': {
    summary:
      'A small, curled crustacean that Americans call a scud. It is there all year, which makes it the main winter food of [grayling](fish:grayling) and trout.',
    fieldMarks: [
      'An arched body, flattened from side to side, with a fringe of legs.',
      'Translucent grey, olive or tan, sometimes with an orange spot.',
      'It straightens out to swim and often scoots along on its side.',
    ],
    habitat:
      'Weed beds, dead leaves and the undersides of stones. It is thickest in lime-rich streams and clear mountain lakes, and absent from acid water.',
    stages: {
      young: 'Tiny copies of the parent, released from her brood pouch through most of the year.',
      adult:
        'Pairs swim clasped together for days. Many lose their footing after dark and are carried downstream.',
    },
    matching:
      'A curved, weighted [caddis grub](lure:caddis-grub) in size 12 to 16 passes well for one. Roll it along the river bed, or twitch it over weed in a lake; try pink for [grayling](fish:grayling).',
  },
  'water-flea': {
    summary:
      'A pinhead crustacean of the plankton, and the first food of nearly every lake fish. [Roach](fish:roach), [whitefish](fish:whitefish) and [rainbow trout](fish:rainbow-trout) go on eating it as adults.',
    fieldMarks: [
      'Specks that hop about in a jar of lake water.',
      'A clear, oval shell with one black eye.',
      'Swarms tint the water green or rusty orange.',
    ],
    habitat:
      'Open water in lakes and ponds. The clouds sink away from sunshine, come up in dull light and collect along the downwind shore.',
    stages: {
      egg: 'Tough resting eggs lie in the mud through the winter.',
      adult: 'Females breed without mating every few days, so numbers explode in late spring.',
    },
    matching:
      'It is too small to copy, so find the depth of the cloud and offer something that stands out. Pull an orange [woolly bugger](lure:woolly-bugger) through it for trout, or let a single [maggot](bait:maggot) sink slowly for [roach](fish:roach).',
  },
  'pond-snail': {
    summary:
      'A slow but dependable meal for [tench](fish:tench), [carp](fish:carp) and [bream](fish:bream), which crack the shells with their throat teeth. Trout swallow them whole.',
    fieldMarks: [
      'A thin, horn-coloured shell that spirals to a point.',
      'Two flat, triangular tentacles.',
      'No lid to close the opening.',
    ],
    habitat:
      'On weed, lily stems and stones in still or slow water, generally shallower than {3 m}.',
    stages: {
      egg: 'Sausages of clear jelly on the undersides of leaves, from spring onwards.',
      young: 'Peppercorn-sized and soft-shelled, they are grazed in great numbers.',
      adult:
        'It comes up to breathe. In hot, still weather thousands may hang from the surface film and float across the lake.',
    },
    matching:
      'A dark [caster](bait:caster) has the same size and crunch as a young snail, and belongs tight against the weed. When trout are sipping floating snails, leave a [foam beetle](lure:foam-beetle) motionless among them.',
  },
  frog: {
    summary:
      'A large mouthful that has to swim at the surface. [Pike](fish:pike), [largemouth bass](fish:largemouth-bass), [wels](fish:wels) and [chub](fish:chub) all lie in wait for one.',
    fieldMarks: [
      'A green or brown back, and a pale belly, which is all that a fish sees.',
      'Long hind legs that kick together and then trail.',
      'It rests with only its eyes and nose above water.',
    ],
    habitat: 'Lily beds, reed fringes and grassy banks, seldom more than a leap or two from land.',
    stages: {
      egg: 'Rafts of jelly appear in the shallows in spring, and the gathered adults draw [pike](fish:pike).',
      tadpole:
        'Black wrigglers crowd the warm edges until midsummer, and [perch](fish:perch) pick them off.',
      adult: 'Most active on warm, damp evenings. It swims a few strokes and then floats still.',
    },
    matching:
      'Land a [hollow frog](lure:hollow-frog) on a lily pad, slide it off and work it in twos and threes with long rests. Frogs are protected in much of Europe, so use only imitations.',
  },
} satisfies Record<string, ForageText>;
