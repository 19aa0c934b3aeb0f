import type { ForageText } from '@/types/forage';

export const MAYFLY_TEXT = {
  'green-drake': {
    summary:
      'The big mayfly of early summer. For two or three weeks it brings up trout that never otherwise feed at the surface.',
    fieldMarks: [
      'A cream body with brown dashes towards the rear. The lake species is darker.',
      'Upright, yellow-green wings with dark patches.',
      'Three long tails.',
    ],
    habitat:
      'Clean rivers and lakes with beds of sand or silt. In the far north it comes a month later.',
    stages: {
      nymph: 'It burrows for a year or two, and is exposed only when it wriggles up to emerge.',
      dun: 'It rides the surface like a little sailing boat, mostly from noon to late afternoon.',
      spinner:
        'White-bodied females lay their eggs in the evening and die with their wings spread flat.',
    },
    matching:
      'Fish a pale [gold-head nymph](lure:gold-head-nymph) in the first days, then a size 8 to 12 [parachute dun](lure:parachute-dun) on a [tippet](term:tippet) of at least {0.2 mm}. Stay for the [spinner fall](term:spinner-fall), which moves the heaviest fish.',
  },
  'blue-winged-olive': {
    summary:
      'The fly behind most summer evening [rises](term:rise) on European rivers. Americans give the same name to several other small olives.',
    fieldMarks: [
      'Tall, smoky blue wings, with a hind pair large enough to see.',
      'Three tails, where other small olives have two.',
      'A body that ranges from bright green-olive to rusty brown.',
    ],
    habitat: 'Streams and rivers with a lively flow and plenty of moss or weed.',
    stages: {
      nymph: 'A stocky crawler with banded legs and tails, and a feeble swimmer.',
      dun: 'It emerges towards sunset in high summer, and in the afternoon by autumn.',
      spinner:
        'The sherry-coloured female flies upstream at dusk with a green ball of eggs under her tail.',
    },
    matching:
      'Begin with a size 16 olive [parachute dun](lure:parachute-dun). When the swirls turn to quiet sips in the last light, change to a rusty one that lies flat in the film.',
  },
  'large-dark-olive': {
    summary:
      'The first mayfly of the trout season, and the last for [grayling](fish:grayling). It comes off best on raw, grey, drizzly days.',
    fieldMarks: [
      'Slate-grey upright wings, with a minute hind pair.',
      'A drab olive-brown body.',
      'Two tails.',
    ],
    habitat:
      'Stony [riffles](term:riffle) in nearly every clean river. Fish wait for it in the smoother water just below.',
    stages: {
      nymph: 'Slim and quick, it darts among the stones and often lets go into the current.',
      dun: 'Expect it for an hour or so around midday. Cold air keeps it on the water for a long ride.',
      spinner:
        'The red-brown female crawls down a stone to lay, so she is usually eaten below the surface.',
    },
    matching:
      'Search with a [pheasant-tail nymph](lure:pheasant-tail-nymph) in the morning. Once flies appear, cast a size 14 olive [soft-hackle spider](lure:soft-hackle-spider) or [parachute dun](lure:parachute-dun) upstream to each [rise](term:rise).',
  },
  'march-brown': {
    summary:
      'A large, early mayfly of big stony rivers, now scarce in much of Europe. It appears in sudden flushes that wake a lifeless pool for ten minutes.',
    fieldMarks: [
      'Fawn wings with heavy dark veins and a clear patch in the middle.',
      'A dull brown body with pale rings, and two tails.',
      'A dark dash on each thigh.',
    ],
    habitat:
      'Fast, cold, very clean water over cobbles. Close relatives fill the same place in Scandinavia and the American West.',
    stages: {
      nymph: 'Flat and broad-headed, it clings to stones too tightly for fish to get many.',
      dun: 'Fleets of them come down from the rough water between late morning and mid-afternoon.',
      spinner: 'Dark red, and too scattered to be of much interest to trout.',
    },
    matching:
      'Wait at the head of a pool with a size 12 brown [parachute dun](lure:parachute-dun) already tied on. Between flushes, swing a partridge-hackled [soft-hackle spider](lure:soft-hackle-spider) through the run.',
  },
  'pond-olive': {
    summary:
      'The common mayfly of small, weedy still waters. It has two broods a year, and the late one is noticeably smaller.',
    fieldMarks: [
      'A single pair of grey wings, with no hind wings at all.',
      'Two tails, finely ringed with brown.',
      'An olive body marked with reddish streaks.',
    ],
    habitat:
      'Ponds, canals and the shallow bays of lakes. It stands warmer water than most of its kind.',
    stages: {
      nymph: 'It flits from plant to plant like a tiny fish.',
      dun: 'It emerges around the middle of the day and leaves quickly unless the weather is damp.',
      spinner:
        'The apricot-coloured female returns late in the evening, and her eggs hatch as they touch the water.',
    },
    matching:
      'Sink a size 14 or 16 [pheasant-tail nymph](lure:pheasant-tail-nymph) beside the weed and draw it smoothly upwards. On dull days, let a [parachute dun](lure:parachute-dun) ride the ripple.',
  },
  'claret-dun': {
    summary:
      'A small, very dark mayfly of peaty lakes. On Nordic forest tarns and Irish bog loughs it gives the first dry-fly fishing of the year.',
    fieldMarks: [
      'A nearly black body with a wine-red tinge.',
      'Dark grey forewings and much paler hind wings.',
      'Three widely spread tails.',
    ],
    habitat: 'Acid, tea-coloured lakes and slow streams with mossy or leafy bottoms.',
    stages: {
      nymph:
        'Slow and red-brown, with tufted gills. It creeps into the shallows in the weeks after the thaw.',
      dun: 'It comes off near the bank in the warmest hours, some in open water and some up stems.',
      spinner:
        'Swarms dance over the shore on calm afternoons, and the spent flies gather along sheltered edges.',
    },
    matching:
      'Keep back from the water, as trout cruise within a rod’s length of it. Inch a dark [pheasant-tail nymph](lure:pheasant-tail-nymph) towards the shore, or set a size 14 claret [parachute dun](lure:parachute-dun) in a fish’s path.',
  },
  caenis: {
    summary:
      'The angler’s curse: a mayfly so small and so numerous that fish gulp it by the dozen and overlook your fly.',
    fieldMarks: [
      'A cream body the size of a grain of rice, with a dark thorax.',
      'One pair of broad, milky wings and three tails.',
      'It settles on your clothes and leaves its white skin there.',
    ],
    habitat: 'Silty bays of lakes and the slowest reaches of rivers, in warm and windless weather.',
    stages: {
      nymph: 'It crawls in the top layer of mud, dusted with silt.',
      dun: 'This stage lasts only minutes, at dusk in some species and at dawn in others.',
      spinner:
        'Mating and death follow within an hour or two, leaving a scum of bodies on the water.',
    },
    matching:
      'Drop a size 20 or 22 cream [parachute dun](lure:parachute-dun) exactly in line with a feeding fish. Failing that, pull a small [pheasant-tail nymph](lure:pheasant-tail-nymph) across its nose, or move to a breezier bank.',
  },
} satisfies Record<string, ForageText>;
