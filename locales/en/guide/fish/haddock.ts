import type { FishText } from '@/types/fishGuide';

export const haddock: FishText = {
  summary:
    'A small-mouthed cousin of the [cod](fish:cod) that grazes soft ground in deep, cold water. It is a skilled bait thief and one of the best fish on the table.',
  fieldMarks: [
    'A black thumbprint above the pectoral fin.',
    'A black [lateral line](term:lateral-line) on a purplish-grey flank.',
    'The first of three [dorsal fins](term:dorsal-fin) is tall and pointed like a sail.',
    'A small, underslung mouth with a stub of a [barbel](term:barbel).',
  ],
  lookAlikes: {
    cod: '[Cod](fish:cod) are mottled and wide-mouthed, with a rounded first fin and a light [lateral line](term:lateral-line). Haddock are plain grey with the line drawn in black.',
    whiting:
      'The [whiting](fish:whiting)’s spot is small and sits right at the base of the pectoral fin, and its teeth are sharp. The haddock’s blotch is out on the flank.',
  },
  habitat:
    'Try the level sand, shell grit and clay between the reefs that [cod](fish:cod) anglers favour. From land they are seldom within range except in fjords and sea lochs.',
  seasons: {
    spring:
      'They [spawn](term:spawning) on offshore banks at around {100 m}, and bite greedily once it is over.',
    summer:
      '[Shoals](term:shoal) move into sounds and fjord mouths. Mark the place where you catch one and cover it again.',
    autumn:
      'The flesh is at its firmest and the fish at their shallowest, which makes this the shore angler’s season.',
    winter:
      'Most settle in deep basins. Sheltered fjords still give good catches when the open sea is too rough.',
  },
  rhythm:
    'Haddock browse through the day and bite best in a gentle current. After dark they edge up the slope towards the shore.',
  diet: 'Bristle worms such as [ragworms](prey:ragworm), brittle stars, small shellfish and [shrimps](prey:brown-shrimp), all picked from the sea bed. They gorge on [sand eels](prey:sand-eel), [krill](prey:krill) and [herring](fish:herring) eggs when those are to be had.',
  setups: {
    'boat-bait': {
      summary:
        'Two small baits on a [paternoster](rig:boat-paternoster), with the lower one brushing the ground. A luminous bead by each hook helps in the gloom.',
      leaderNote: 'Short [droppers](term:dropper) pass every nibble straight up the line.',
      cold: 'Rest the lead on the bottom and feed out line to keep it there for half a minute at a time.',
      mild: 'Tap the lead along on a slow [drift](term:drift) to raise puffs of silt. Lock the [mussel](bait:mussel) on with a tab of [squid](bait:squid).',
      warm: 'Move out beyond {60 m}. Take off anything shiny, or [mackerel](fish:mackerel) will stop the rig on the way down.',
      bite: 'A burst of quick pecks. Lift smartly at the second or third, and rebait if it all goes quiet.',
      mistake:
        'Pumping the rod on the way up. The mouth is soft, and only smooth winding keeps the hook in.',
    },
    surfcasting: {
      summary: 'For quays and rock ledges where a cast finds {20 m} or more over clean ground.',
      leaderNote: 'It is heavier than a haddock needs, since [cod](fish:cod) share the same marks.',
      cold: 'Cast your farthest and leave the bail arm open until the lead lands, so that it does not swing back inshore.',
      mild: 'Bind [lugworm](bait:lugworm) and a sliver of [mackerel](fish:mackerel) into a finger-sized bait. Draw it {2 m} nearer every five minutes.',
      warm: 'Fish the late evening, with a floating bead on each [snood](term:snood) to raise the bait above starfish and [crabs](prey:shore-crab).',
      bite: 'The tip jabs and shivers without pulling over. Pick up the rod, wind tight and sweep it back.',
      mistake:
        'Retrieving slowly. The rig must plane up over the rock ledge that lines most fjords.',
    },
  },
  handling:
    'The scales rub off easily, and fish from deep water arrive with a swollen [swim bladder](term:swim-bladder). Move away from undersized ones instead of sorting through them. Gut your catch soon, as the stomach contents taint it.',
  rules:
    'There is a minimum size nearly everywhere. The Gulf of Maine has seasons and bag limits too, and areas closed to protect [cod](fish:cod) may bar all bottom fishing.',
};
