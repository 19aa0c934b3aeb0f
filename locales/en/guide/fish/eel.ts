import type { FishText } from '@/types/fishGuide';

export const eel: FishText = {
  summary:
    'Born in the Sargasso Sea, it spends decades in our waters before swimming back to breed once. It is critically endangered, and best left alone; know it so that you can release one well.',
  fieldMarks: [
    'A snake-like body with one continuous fin round the tail.',
    'The lower jaw is longer than the upper.',
    'The [dorsal fin](term:dorsal-fin) begins far behind the small, round pectoral fins.',
    'Olive and yellow while growing; black and silver, with large eyes, when ready to leave.',
  ],
  lookAlikes: {
    conger:
      'On a [conger](fish:conger) the top jaw is the longer, and the back fin starts just behind the tips of the pectoral fins. Check every small one from a harbour or estuary.',
  },
  habitat:
    'Anywhere that it can reach from the sea, including ponds with no visible inlet. It spends the day in mud, stonework and roots.',
  seasons: {
    spring:
      'Eels stir at about {10 C} and raid the shallows for other fishes’ eggs. Tiny young ones climb the rivers.',
    summer:
      'Close, thundery nights are when one is most likely to take a bait meant for something else.',
    autumn:
      'Mature silver eels stop eating and go downstream on dark, wet nights. They spawn far out in the Atlantic, never here.',
    winter: 'Those that remain lie buried in the bottom.',
  },
  rhythm: 'It emerges at nightfall and avoids moonlight. Muddy floodwater brings it out by day.',
  diet: 'Narrow-headed eels live on [midge](insect:midge) larvae, [shrimps](prey:freshwater-shrimp) and [snails](prey:pond-snail). Broad-headed ones hunt small fish, [crayfish](prey:crayfish) and, in estuaries, [crabs](prey:shore-crab).',
  setups: {
    ledger: {
      summary:
        'Only where eel fishing is lawful, which rules out the sea in the EU. A [barbless](term:barbless) [circle hook](term:circle-hook) and strong line give the best chance of a quick, clean release.',
      leaderNote: 'Short and stiff, it shows the bite early and resists being tied in knots.',
      cold: 'Eels are not feeding, so a [worm](bait:earthworm) left for other fish is safe from them.',
      mild: 'Lay a worm near reeds or stonework at dusk and sit with your hand by the rod.',
      warm: 'They roam open bottom all night. If you would sooner avoid them, change to [corn](bait:sweetcorn) or [bread](bait:bread).',
      bite: 'Jerky tugs and then a run. Wind at the first steady movement, and keep the tail from finding a hold.',
      mistake: 'Leaving a rod to fish by itself. The hook ends up beside the heart.',
    },
    float: {
      summary:
        'On still waters that allow it, a lit float signals sooner than a lead does, so more eels are hooked in the lip.',
      leaderNote:
        'Let only a finger’s length lie on the bottom, or the bait can be swallowed unseen.',
      cold: 'The float will not move. Wait for early summer.',
      mild: 'Place the bait a rod’s length out, where [roach](fish:roach) or [bream](fish:bream) have lately spawned.',
      warm: 'On airless nights they swim well off the bottom, so try the [worm](bait:earthworm) at half depth by the lilies.',
      bite: 'The light wanders, then sinks at a slant. Tighten at once without a jerk.',
      mistake:
        'Trying to swing it ashore. Use a deep, fine-meshed net and get the whole tail in first.',
    },
  },
  handling:
    'Lay it on its back on a wet [mat](term:unhooking-mat) and stroke it straight, and it will go quiet. If you cannot see the hook, cut the line at the lips and never probe. Keep its blood out of your eyes and any cuts.',
  rules:
    'Angling for eel, or keeping one, is banned in many countries and throughout EU seas. A few inland waters still allow it under tight limits. Unless you have checked, assume that it must go back at once.',
};
