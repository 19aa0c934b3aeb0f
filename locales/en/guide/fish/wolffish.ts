import type { FishText } from '@/types/fishGuide';

export const wolffish: FishText = {
  summary:
    'A cold-water shell crusher with a face that nobody forgets. It is curious rather than fierce on the sea bed, but bites anything within reach once landed.',
  fieldMarks: [
    'A big, round head with dog-like fangs showing at the front.',
    'A blue-grey, tapering body crossed by about ten dark bars. The spotted wolffish has blotches instead.',
    'One even [dorsal fin](term:dorsal-fin) from the neck to a very small tail.',
    'Large, fan-shaped pectorals and no [pelvic fins](term:pelvic-fin) at all.',
  ],
  lookAlikes: {
    tusk: 'A [tusk](fish:tusk) is browner, with a chin [barbel](term:barbel), white-rimmed fins and unremarkable teeth. Be sure which you have before your hand goes near.',
  },
  habitat:
    'Stony and shelly ground with a good current and holes to hide in. Rock grazed bare by sea urchins is a sure sign, and so is the outfall of a fish quay.',
  seasons: {
    spring:
      'With a new set of teeth and months of fasting behind them, they move shallow and feed greedily.',
    summer:
      'Reliable in northern Norway and Iceland. Where you catch one, go over the spot again, as they often live in pairs or colonies.',
    autumn: 'They pair up and go deeper to [spawn](term:spawning), and lose interest in food.',
    winter: 'The male guards a ball of eggs in a den. Both sexes shed their teeth and hardly eat.',
  },
  rhythm:
    'The time of day matters little in the Arctic summer. Slack water is best, because this slow swimmer needs time to reach the bait.',
  diet: 'Sea urchins, [mussels](prey:blue-mussel), whelks, scallops and [crabs](prey:shore-crab), all ground up whole. It rarely catches fish but gladly scavenges them.',
  setups: {
    pirking: {
      summary:
        'Knock on the door with a baited [pirk](lure:pirk). Wolffish come to the sound of metal on stone, and an orange or luminous [octopus skirt](lure:octopus-skirt) gives them a target.',
      leaderNote: 'The teeth mash line instead of slicing it, so thickness is what counts.',
      cold: 'Thump the bottom three times, then let the [pirk](lure:pirk) lie there for as long as the boat allows.',
      mild: 'Keep up a steady tapping, lifting no more than {20-30 cm}. Pay out a little line each time, to knock on the same spot.',
      warm: 'Leave the sunlit shallows and pound shell beds at {50-80 m}.',
      bite: 'A grinding heaviness, much like a [snag](term:snag) that nods. Wait three seconds and [strike](term:strike) very hard, as the mouth is nearly all bone.',
      mistake: 'Working the lure high, which only catches [cod](fish:cod).',
    },
    'boat-bait': {
      summary:
        'Shellfish on a short [trace](term:trace), for calm days when the boat scarcely moves. Bind the bait into a firm sausage with elastic.',
      leaderNote: 'Sleeve the last {10 cm} in plastic tube against the chewing.',
      cold: 'Anchor on the edge of the stones and let the scent do the searching for twenty minutes.',
      mild: 'Bump the lead twice, rest it for ten seconds, and repeat as you creep along.',
      warm: 'Seek out a sound where cold water wells up. Wrap the [mussel](bait:mussel) in [squid](bait:squid) so that small [haddock](fish:haddock) cannot pick it apart.',
      bite: 'Slow, deliberate chomps with no run. Lift when you feel the third, and keep the fish coming so that it cannot curl into a crevice.',
      mistake:
        'Hoisting it in on the line. Often it is only holding on, and lets go at the surface.',
    },
    surfcasting: {
      summary:
        'In the Arctic, wolffish live within a short cast of many quays and breakwaters. Fish the lead on a weak link.',
      leaderNote: 'Urchin-covered rock is as hard on the [snood](term:snood) as the fish is.',
      cold: 'Cast down the slope to where the boulders end, and wait half an hour.',
      mild: 'Drop a fish and [mussel](bait:mussel) cocktail {10-30 m} out, by the base of the harbour wall.',
      warm: 'Change to an exposed headland with {20 m} or more beneath it.',
      bite: 'A few modest nods, after which it sits still with the bait. Wind down and heave without waiting for more.',
      mistake: 'Dismissing the bite as a [dab](fish:dab), and finding the fish back in its lair.',
    },
  },
  handling:
    'It can twist round to its own tail and sink its teeth into a boot, and the jaws still snap after death. Hold it firmly behind the head and use the longest pliers you have. Cut the line sooner than reach for a deep hook.',
  rules:
    'Wolffish may not be kept in United States waters and are a species of concern in Canada. They are scarce in the North Sea and off Sweden, so return them there. Northern Norway and Iceland have healthier stocks and fewer limits.',
};
