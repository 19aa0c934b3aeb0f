import type { FishText } from '@/types/fishGuide';

export const grassCarp: FishText = {
  summary:
    'A huge plant eater from East Asia, stocked to clear weed. It is easy to see and very easy to frighten, and it saves its fight for the net.',
  fieldMarks: [
    'A long, round body with large, dark-edged scales.',
    'A broad, flat head with the eyes set low, about level with the mouth.',
    'A short [dorsal fin](term:dorsal-fin) and no [barbels](term:barbel).',
    'All the fins are grey.',
  ],
  lookAlikes: {
    chub: 'A [chub](fish:chub) has orange lower fins, a much larger mouth and eyes high on the head.',
    carp: 'A [carp](fish:carp) is deeper in the body and has whiskers. Its back fin is about three times as long as a grass carp’s.',
  },
  habitat:
    'Park lakes, ponds, drainage canals and large, warm rivers. Groups lie like logs just under the surface, far from bank noise.',
  seasons: {
    spring:
      'It eats little until the water passes about {15 C}. Then it starts on the young reed shoots.',
    summer:
      'Heat that puts other fish off suits it perfectly. Look for reed leaves being tugged under.',
    autumn: 'As the weed dies back it takes more from the bottom, and a bed of grain works well.',
    winter:
      'It fasts in the deepest water. It breeds only in long, warm rivers in early summer, so northern fish are all stocked.',
  },
  rhythm:
    'It browses from late morning until after dark in hot, settled weather. A cold night can stop it for days.',
  diet: 'Almost entirely soft water plants, reed shoots and trailing grass. [Midge](insect:midge) larvae, [snails](prey:pond-snail) and the odd [grasshopper](insect:grasshopper) go down with the salad.',
  setups: {
    surface: {
      summary:
        'Floating [crust](bait:bread) lets you pick a fish and watch it decide. Stay low, upwind, and let the breeze deliver the bait.',
      leaderNote: 'Make it as long as you can cast, since these fish shy from a float.',
      cold: 'They will not come up. Put off the trip until there has been a week of warm nights.',
      mild: 'Try the calm, sunny end in mid-afternoon, with one small crust resting against the reeds.',
      warm: 'Send a dozen pieces down the wind and wait until they are being taken. Then add yours, and do not move it.',
      bite: 'It may nudge and nibble for a minute. Hold off until the line itself slides across the surface.',
      mistake:
        'Netting a fish that has come in like a sack. It explodes at the sight of the mesh, so slacken the [drag](term:drag) and let it run first.',
    },
    ledger: {
      summary:
        'On big waters, lead them to one place with [corn](bait:sweetcorn) for several days. Add a piece of foam to the hair so that the bait hovers.',
      leaderNote:
        'A short link hooks the lip before the bait reaches the throat teeth, which shear line.',
      cold: 'Expect very little. One fruity [boilie](bait:boilie) in deep water is as likely to find a [carp](fish:carp).',
      mild: 'Spread a few handfuls of grain along the outside of the reeds and pop the bait up {3-5 cm}.',
      warm: 'A group can clear {2 kg} of well-cooked maize in one visit. Feed generously on a shallow plateau and lift the bait {10 cm} above it.',
      bite: 'Odd bleeps and a slack line more often than a run. Wind fast, because it tends to swim towards you.',
      mistake:
        'Recasting over feeding fish. One lead landing among them empties the area for hours.',
    },
  },
  handling:
    'It leaps and thrashes hard enough to hurt you both, and sheds scales easily. Unhook it in the net in the water, never keep it in a sack, and support it until it swims strongly.',
  rules:
    'Where it was stocked for weed control it usually has to go back. In much of North America wild ones must be reported and not released. Moving it needs a permit almost everywhere.',
};
