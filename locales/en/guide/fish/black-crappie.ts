import type { FishText } from '@/types/fishGuide';

export const blackCrappie: FishText = {
  summary:
    'A speckled, sweet-fleshed panfish that hovers in groups around sunken wood. Its eyes look upwards, so the right depth matters more than the right lure.',
  fieldMarks: [
    'Black flecks scattered without pattern over silver-green.',
    'Seven or eight spines in the [dorsal fin](term:dorsal-fin). The barred white crappie has five or six.',
    'An [anal fin](term:anal-fin) as large as the fin on its back.',
    'A dished forehead and a big, papery mouth.',
  ],
  lookAlikes: {
    bluegill:
      'A [bluegill](fish:bluegill) could barely take your fingertip in its mouth, and has a black tab behind the cheek and a coloured breast.',
  },
  habitat:
    'Clear lakes, reservoirs and river backwaters across most of the United States and southern Canada. Brush piles, bridge pillars and tall weed all gather it.',
  seasons: {
    spring:
      'Warm afternoons pull crowds into canals, reeds and flooded bushes, where they nest at about {15 C}. A cold snap sends them back to the first drop.',
    summer:
      'They hang over deep brush or under large docks, and visit the weed edge in the evening.',
    autumn: 'Tight groups form along creek channels and feed steadily.',
    winter:
      'They wander slowly over the deep holes of bays, often halfway between bottom and surface.',
  },
  rhythm: 'Twilight is the peak, and it goes on feeding after dark, especially under lights.',
  diet: 'Small [minnows](prey:minnow) and other [fry](term:fry). Even adults strain a lot of [water fleas](prey:water-flea) and [midge](insect:midge) larvae from open water.',
  setups: {
    'light-spinning': {
      summary:
        'A jig of about {2 g}, swum slowly and level, is the only lure you really need. Count it down and remember the number that gets a bite.',
      leaderNote: 'It is just strong enough to bend a light jig hook out of a branch.',
      cold: 'Hold a [marabou jig](lure:marabou-jig) motionless over deep brush. The tremor of your hand is all the action it needs.',
      mild: 'Cast a [tube](lure:soft-tube) past the cover and let it swing down towards you like a pendulum, skimming the top twigs.',
      warm: 'Wind an [underspin](lure:underspin) along the outside of the weed at sunset. At noon, flick a jig far under a dock.',
      bite: 'One light thump, or the line goes limp as the fish rises with it. Lift, do not jerk.',
      mistake:
        'Letting the jig sink below them. A crappie will rise {1 m} for it, but hardly ever goes down.',
    },
    float: {
      summary:
        'A float keeps a jig at one depth and lets you fish it more slowly than any retrieve. The long rod drops it into gaps among the branches.',
      leaderNote: 'Keep it short so that the jig does not swing into the brush on the way in.',
      cold: 'Add a small dead [minnow](bait:minnow) to the jig and let the ripple rock it at {2-3 m} off the mouth of a bay.',
      mild: 'Set it {40-80 cm} deep beside reeds or a bush. Slide it a hand’s width and wait five seconds.',
      warm: 'Fish the edge of the light by a bridge or marina at night, a little above the level of the baitfish.',
      bite: 'The float eases under, or tips over on its side. Both mean that the jig is in a mouth.',
      mistake: 'Too buoyant a float. It should only just carry the jig.',
    },
    ice: {
      summary:
        'Drill a grid over a basin and look down each hole with a sounder before you fish. The best of it is after sunset, so learn a safe way off the ice first.',
      leaderNote:
        'Pull the knot round towards the hook point after each fish, to keep the jig level.',
      cold: 'Stop a glowing [soft larva](lure:soft-larva) {50 cm} over the highest echo, and swim it gently upwards as the fish comes.',
      mild: 'In late autumn they are already in these basins. Drop a small [spoon](lure:ice-spoon) to them from a boat.',
      warm: 'The deep holes lack oxygen in summer and hold nothing. Use the casting outfit along the weed.',
      bite: 'The bend goes out of the rod tip. Wind and raise it in one smooth movement.',
      mistake:
        'Sorting through fish from deeper than about {8 m}. Most of those put back die, so keep what you catch and stop.',
    },
  },
  handling:
    'The membrane round the mouth tears, so net the large ones instead of swinging them. A thumb on the lower lip keeps you clear of the spines.',
  rules:
    'Black and white crappie normally count towards one daily limit. Many reservoirs add a minimum length, and states differ on how many rods you may use.',
};
