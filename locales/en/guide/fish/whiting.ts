import type { FishText } from '@/types/fishGuide';

export const whiting: FishText = {
  summary:
    'A slim, greedy little predator that floods on to sandy coasts in autumn. On a frosty night it is the surest bite on the beach.',
  fieldMarks: [
    'A small black spot at the top of the pectoral fin’s base.',
    'A pointed snout and a mouthful of needle teeth.',
    'A sandy or pinkish back, silver sides and a brown [lateral line](term:lateral-line).',
    'Three [dorsal fins](term:dorsal-fin) set close together, and no [barbel](term:barbel) that you would notice.',
  ],
  lookAlikes: {
    haddock:
      '[Haddock](fish:haddock) are darker and deeper, with a high pointed fin and a tiny mouth. Their [lateral line](term:lateral-line) is black where the whiting’s is golden brown.',
    cod: 'A codling is pot-bellied and speckled, and wears a long whisker on its chin. Whiting are narrow, pale and clean-shaven.',
    pollack:
      'Look at the mouth from the side. The top jaw leads on a whiting, and the bottom jaw on a [pollack](fish:pollack).',
  },
  habitat:
    'Open sand and mud, including outer estuaries and dredged harbours. They swim a little above the bed, and the largest gather on the clean ground near wrecks.',
  seasons: {
    spring: 'The adults have gone offshore to breed, leaving finger-length fish on the beaches.',
    summer: 'A boat fish now, found in {30 m} or more over muddy hollows.',
    autumn:
      'They arrive after the [shrimps](prey:brown-shrimp) in September and peak with the first frosts.',
    winter:
      'Numbers hold up until about January. When [sprats](prey:sprat) come in, whiting rise after them and ignore bottom baits.',
  },
  rhythm:
    'An empty beach can fill with whiting within minutes of nightfall. They like a calm sea and a rising tide.',
  diet: '[Brown shrimps](prey:brown-shrimp) above all when young, then [sprats](prey:sprat), [sand eels](prey:sand-eel) and [gobies](prey:goby). They readily eat smaller whiting.',
  setups: {
    surfcasting: {
      summary:
        'An ideal first night on the beach or pier. A [two-hook flapper](rig:two-hook-flapper) cast {40-70 m} is all it takes.',
      leaderNote: 'Their teeth roughen a [snood](term:snood), so feel it after each fish.',
      cold: 'Head for a pier or steep shingle and use oily [mackerel strip](bait:mackerel-strip). Add a floating bead to the top hook.',
      mild: 'Thread on a [lugworm](bait:lugworm) and tip it with a stamp-sized piece of fish. Tighten to a grip lead and recast every ten minutes.',
      warm: 'They stay out until it is fully dark, so fish a late high water at long range.',
      bite: 'An unmistakable rattle of the tip. Leave it for a count of ten, then lift and wind.',
      mistake:
        'Leaving a long tail of bait below the hook. They nip it off and never touch the point.',
    },
    'boat-bait': {
      summary:
        'The way to plate-sized whiting. Baited [feathers](lure:mackerel-feathers) do the same job as a plain [paternoster](rig:boat-paternoster).',
      leaderNote: 'Stiff [droppers](term:dropper) stay untangled when a fish spins on the way up.',
      cold: 'Anchor on the edge of a bank and keep the lead just touching, with the line taut.',
      mild: 'Find the bottom and come up two turns. The better fish usually take the upper hook, so give it the longer strip.',
      warm: 'Make slow [drifts](term:drift) over deep mud, lifting and lowering the baits by an arm’s length.',
      bite: 'Fast, tugging snatches. Raise the rod slowly and the fish will chase the bait and hang on.',
      mistake: 'Waiting for a second fish to climb on. Meanwhile the first swallows the hook.',
    },
  },
  handling:
    'The teeth scratch, and hooks are often well down, so carry a sea [disgorger](term:disgorger). Whiting are frail: return small ones at once. Ice the rest, because the flesh bruises and softens fast.',
  rules:
    'Many beach-caught whiting fall short of the minimum size, so bring a measure. An undersized fish may not be kept for bait either.',
};
