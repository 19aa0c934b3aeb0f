import type { FishText } from '@/types/fishGuide';

export const tench: FishText = {
  summary:
    'The fish of misty summer dawns and lily pads. It dithers over a bait for minutes, then pulls harder than anything else of its size in the lake.',
  fieldMarks: [
    'Smooth, olive-green skin with minute scales.',
    'A small red or orange eye.',
    'Dark, paddle-shaped fins. Males have big, cupped [pelvic fins](term:pelvic-fin).',
    'One tiny [barbel](term:barbel) at each corner of the mouth.',
  ],
  lookAlikes: {
    'crucian-carp':
      'A [crucian](fish:crucian-carp) is shorter and rounder, with obvious golden scales and a long back fin. The tench’s back fin is short, and its skin feels like wet soap.',
  },
  habitat:
    'Weedy lakes, old canals, gravel pits and river backwaters. Patches of very fine, fizzing bubbles show where one has its nose in the silt.',
  seasons: {
    spring:
      'They begin to roam when new weed sprouts on the bars and shallows. Late spring gives the heaviest fish and the boldest bites.',
    summer:
      'Tench keep to lilies and weed channels. They break off to spawn in the first real heat and are fussier afterwards.',
    autumn: 'Feeding spells shorten, and the fish drop to the deep side of the weed.',
    winter: 'Mostly torpid. A run of mild, wet days may stir one or two in a shallow pond.',
  },
  rhythm:
    'Be fishing by first light; in ponds it is often over by nine. Clear gravel pits run later into the morning, and dusk gives a second chance.',
  diet: 'It stands on its head to dig out [midge](insect:midge) larvae and pea mussels, and picks [snails](prey:pond-snail) and [damselfly](insect:damselfly) nymphs from the stems.',
  setups: {
    float: {
      summary:
        'Fish a gap beside lilies, a rod or two out. Where it is allowed, rake the spot and bait it the evening before: the stirred mud draws them.',
      leaderNote: 'It must be able to turn a fish that is boring into lily roots.',
      cold: 'Wait for the afternoon and lay red [maggots](bait:maggot) on the sunny shelf, with only a pinch of feed.',
      mild: 'Put in three balls of dark [groundbait](term:groundbait) with chopped [worm](bait:earthworm). Rest one large [shot](term:split-shot) on the bottom, {5-10 cm} from the hook.',
      warm: 'Start before sunrise with [corn](bait:sweetcorn) or [bread](bait:bread) flake. As the sun climbs, move the bait into the shade of the pads.',
      bite: 'After much wobbling the float rises and topples, or glides off. [Strike](term:strike) then, and pull sideways away from the weed.',
      mistake:
        'Adding more feed when the water fizzes without bites. They are busy with crumbs already; show them a big worm instead.',
    },
    feeder: {
      summary:
        'In large, clear pits tench patrol bars beyond float range. A feeder on a short link presents a small bait neatly among the weed.',
      leaderNote: 'Stiffish nylon kicks the bait away from the feeder and stands up to gravel.',
      cold: 'Find the first patch of fresh weed in about {2 m} and leave two pieces of [worm](bait:earthworm) beside it for an hour.',
      mild: 'Lay a bed of hemp and [casters](bait:caster) on the near side of a bar. Recast to it every half hour through the morning.',
      warm: 'When small fish wreck soft baits, hair-rig a little [boilie](bait:boilie) and place it in a clear channel overnight.',
      bite: 'A couple of lifts of the indicator, then a stuttering run. Keep the fish moving or it will bury itself.',
      mistake:
        'Casting blind into weed. Pull a bare lead through first, and fish only where it comes back clean.',
    },
  },
  handling:
    'It is very slippery and flips without warning, so hold it low over a [mat](term:unhooking-mat). The lips are tough, and forceps help. Return egg-heavy females straight away.',
  rules:
    'Several countries set a minimum size, and some close it for early summer. Ask before raking or cutting any weed.',
};
