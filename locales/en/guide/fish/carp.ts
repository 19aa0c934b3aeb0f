import type { FishText } from '@/types/fishGuide';

export const carp: FishText = {
  summary:
    'Big, long-lived and quick to learn, the carp has a whole branch of angling to itself. Time spent looking for it is worth more than any bait.',
  fieldMarks: [
    'Four [barbels](term:barbel): a long pair at the corners of the mouth and a short pair above.',
    'A long [dorsal fin](term:dorsal-fin) with a hollow edge and a saw-toothed first ray.',
    'A thick, bronze body and rubbery lips.',
    'Commons are fully scaled, mirrors have a few huge scales and leathers almost none. All are one species.',
  ],
  lookAlikes: {
    'crucian-carp':
      'Check the mouth: even a tiny carp has [barbels](term:barbel), and a [crucian](fish:crucian-carp) has none.',
    'grass-carp':
      'A [grass carp](fish:grass-carp) is shaped like a torpedo, with a short back fin and a bare mouth. The carp’s back fin runs almost to the tail.',
  },
  habitat:
    'Warm ponds, gravel pits, canals and slow rivers. It rests in weed and sunken branches, and patrols islands and [margins](term:margin). Watch for leaping fish, sheets of bubbles and twitching reeds.',
  seasons: {
    spring:
      'The first sunny days bring them to sheltered shallows. They feed more each week until the water reaches about {18 C} and they spawn.',
    summer:
      'They bask by day and follow a fresh, warm wind to the far bank. In the evening they come right in to the edge.',
    autumn:
      'Carp put on weight over deeper silt and beside dying weed. A mild gale often brings the biggest of the year.',
    winter:
      'They huddle in one or two places, often in midwater near branches. The same spots serve every year.',
  },
  rhythm:
    'Daybreak to mid-morning is the most reliable spell, then dusk and night. In winter it may feed for a single hour in the afternoon.',
  diet: 'It digs deep in silt for [bloodworm](bait:bloodworm), and crushes [snails](prey:pond-snail), mussels and small [crayfish](prey:crayfish) with teeth in its throat. Seeds and anglers’ bait make up the rest.',
  setups: {
    feeder: {
      summary:
        'The easiest start, on a well-stocked pond with fish up to about {6 kg}. Mould damp {2 mm} [pellets](bait:pellet) round a [method feeder](rig:method-feeder) and bury the hook bait on top.',
      leaderNote:
        'Buy these short [hooklinks](term:hooklink) ready tied, with a band or spike to hold the bait.',
      cold: 'Use the smallest feeder and one grain of [corn](bait:sweetcorn). Try a new part of the lake every half hour until the line twitches.',
      mild: 'Drop the feeder close to an island or reed bed and refill it every ten minutes, always on the same spot.',
      warm: 'Cast every five minutes, since the splash itself attracts them. For the last hour, lower it beside your own bank.',
      bite: 'The rod is dragged round without warning. Keep a hand on it, or the [drag](term:drag) loose, and just pick it up.',
      mistake:
        'Moving the feeder while you tighten the line. That pulls the hook bait out of its pile.',
    },
    ledger: {
      summary:
        'The outfit for large carp and long waits. The bait hangs behind a bare hook on a [hair rig](rig:hair-rig), and the lead drives the point in.',
      leaderNote:
        'Coated [braid](term:braid) resists tangles; use a clip that sheds the lead if the line breaks.',
      cold: 'Cast one bright [boilie](bait:boilie) at any sign of a fish, with no more than a walnut of crumbs beside it.',
      mild: 'Drag a bare lead to find a firm, clean patch. Scatter thirty [boilies](bait:boilie) on it and add as many after each fish.',
      warm: 'Fish the tops of bars and holes in the weed from evening to breakfast, over [corn](bait:sweetcorn) and [pellets](bait:pellet). The deepest water may be short of oxygen.',
      bite: 'Line pours from the [freespool](term:freespool), or the indicator drops as the fish swims at you. Turn the handle and bend into it.',
      mistake: 'Setting up near the car. Walk round first and fish where you have seen carp.',
    },
    float: {
      summary:
        'Carp feed within a rod’s length of a quiet bank. Bait three or four spots, then visit each with a strong float rod and a net.',
      leaderNote: 'There is little line out to stretch, so do not fish finer than this.',
      cold: 'Lay [corn](bait:sweetcorn) at the base of the near shelf beside dead reeds, with six loose grains around it.',
      mild: 'Wait until the water clouds over your feed. Lower in a cube of [meat](bait:luncheon-meat) with {10 cm} of line on the bottom.',
      warm: 'Look for waving tails in the shallows at dusk, and ease a [worm](bait:earthworm) in ahead of the best fish.',
      bite: 'The float sways and dips as bodies brush past. Do nothing until it goes right under and stays.',
      mistake:
        'Heavy feet and a tall outline. Sit well back, with only the rod tip over the water.',
    },
    surface: {
      summary:
        'When carp cruise with their backs out, they ignore baits on the bottom. A [controller float](rig:surface-controller) carries a floating bait to them.',
      leaderNote: 'Grease clear nylon so that it floats, because a sunken loop warns them off.',
      cold: 'They seldom take off the top now. On a freak sunny day, try slow-sinking [bread](bait:bread) flake in front of a fish that you can see.',
      mild: 'Let floating [pellets](bait:pellet) blow into a sunlit corner in the afternoon, and put a crust against the reeds there.',
      warm: 'Feed little and often until several fish compete. Cast well beyond them and draw the bait back into their path.',
      bite: 'Watch the bait, not the float. [Strike](term:strike) when the lips have closed and the head goes down.',
      mistake:
        'Casting at the first fish that rises. Give them twenty minutes to grow careless, and wind in whenever birds come near.',
    },
  },
  handling:
    'Have a large net and a wet, padded [mat](term:unhooking-mat) ready before you cast. Fold the fins flat before lifting, watch the serrated spine, and kneel while you hold the fish.',
  rules:
    'Most carp waters have their own rules on hooks, baits, mats and night fishing, and many require release, though some countries restrict it. In parts of North America it counts as invasive, and baiting an area may be illegal.',
};
