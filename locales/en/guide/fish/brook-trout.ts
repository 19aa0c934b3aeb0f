import type { FishText } from '@/types/fishGuide';

export const brookTrout: FishText = {
  summary:
    'A small, jewelled char from eastern North America, planted in European headwaters too. It eats almost anything, provided that it has not seen you first.',
  fieldMarks: [
    'Pale, worm-like squiggles on an olive back and [dorsal fin](term:dorsal-fin).',
    'Red dots in blue rings among yellow spots.',
    'Red lower fins edged with white, then black.',
    'A big mouth and an almost straight tail edge.',
  ],
  lookAlikes: {
    'brown-trout':
      'All of a brook trout’s spots are lighter than its skin. Any black spots on the flank make it a [brown trout](fish:brown-trout).',
    'arctic-char':
      'Both have white-edged fins, but an [Arctic char](fish:arctic-char) lacks the squiggles on the back and the black line behind the white.',
    'lake-trout':
      'A [lake trout](fish:lake-trout) is grey, with a deep fork in the tail and no red dots. Stocked crosses of the two, called splake, fall in between.',
  },
  habitat:
    'Spring-fed brooks, beaver ponds and forest lakes that stay cold all summer. A stream you can step across may hold one behind every log.',
  seasons: {
    spring:
      'Pond fish hunt right against the shore for a few weeks after the ice goes. Streams come good when the snowmelt drops and the [blackflies](insect:blackfly) appear.',
    summer:
      'They retreat upstream into shade, or gather over springs. A thermometer finds them faster than a lure does.',
    autumn:
      'Males turn flame orange and pairs dig nests where groundwater wells up through gravel. Keep out of those places.',
    winter:
      'Stream fish tuck under banks and barely move. In ponds they go on foraging in very shallow water.',
  },
  rhythm:
    'Under a forest roof it takes all day. Open ponds are best early and late, or in drizzle.',
  diet: 'Whatever a poor stream offers: [sedge](insect:cinnamon-sedge) and [blackfly](insect:blackfly) larvae, small [stoneflies](insect:yellow-sally), and fallen [ants](insect:flying-ant) and [grasshoppers](insect:grasshopper). Lake fish add leeches and [minnows](prey:minnow).',
  setups: {
    'light-spinning': {
      summary:
        'A very short rod and an underarm flick get a [spinner](lure:inline-spinner) beneath the alders. Nylon is easier than [braid](term:braid) to pick out of twigs.',
      leaderNote: 'A short piece keeps the joining knot outside the rod tip on close casts.',
      cold: 'Drop a black [marabou jig](lure:marabou-jig) into the slack corner of a plunge pool and bounce it gently.',
      mild: 'Kneel at the tail of each pool and land a gold [spinner](lure:inline-spinner) in the white water at its head. Start winding as it touches.',
      warm: 'Walk upstream until the water reads under {18 C}, then flutter a [spoon](lure:trout-spoon) past log jams. Leave fish that are huddled at a spring.',
      bite: 'A dart from cover and a rattling tug, usually within the first few turns. A firm wrist is enough.',
      mistake:
        'Lingering. After one fish or five casts a little pool is finished, and the next is a few steps away.',
    },
    'dry-fly': {
      summary:
        'Hungry headwater fish look up even when nothing is hatching. Choose a fly for how well it floats and how well you can see it.',
      leaderNote: 'A short taper straightens with only a rod’s length of fly line out.',
      cold: 'Few will come up before afternoon. Hang a small [gold-head](lure:gold-head-nymph) {40 cm} below the floating fly.',
      mild: 'Dab a [sedge](lure:deer-hair-sedge) on every smooth patch the size of a plate. Hold the rod high, so that only the fly touches the water.',
      warm: 'Let a [beetle](lure:foam-beetle) fall off the grass beside a shaded bank in the cool of the morning.',
      bite: 'A quick splash. Lift lightly, or a small fish ends up in the branches behind you.',
      mistake:
        'False casting. It flashes line over the pool and finds every tree; one flick will do.',
    },
    ice: {
      summary:
        'Fish closer to land than feels right, beside fallen trees in {1-2 m}. Beware of thin ice over springs and around beaver lodges.',
      leaderNote: 'Check it for nicks whenever it has touched wood.',
      cold: 'Tip a small [spoon](lure:ice-spoon) with a scrap of [worm](bait:earthworm). Flash it at half depth, then let it rest just clear of the bottom.',
      mild: 'When the pond has opened, lower the baited spoon from a canoe beside the same sunken trees.',
      warm: 'The shallows are deserted in summer. Hang this rod up and head for the brooks.',
      bite: 'They rush in, slash and often miss. Keep the lure where it is and set on the second hit.',
      mistake:
        'Stamping about. With so little water under you, drill every hole first and give them a quarter of an hour’s peace.',
    },
  },
  handling:
    'Cradle it low over the stream in a wet palm. Its large mouth engulfs small hooks, so flatten the barbs and carry forceps.',
  rules:
    'In its native range expect an autumn closure and special rules on wild-fish waters. In Europe it competes with native [trout](fish:brown-trout), and some permits ask you to keep every one.',
};
