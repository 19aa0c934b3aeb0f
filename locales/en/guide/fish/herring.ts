import type { FishText } from '@/types/fishGuide';

export const herring: FishText = {
  summary:
    'The silver plankton-eater on which half the sea depends. Its spring run lines the quays and bridges of the Baltic and the North Sea with anglers.',
  fieldMarks: [
    'One short, soft [dorsal fin](term:dorsal-fin) in the middle of the back.',
    'Large, loose scales and no visible [lateral line](term:lateral-line).',
    'An upturned mouth and a [gill cover](term:gill-cover) without ridges or spots.',
    'The belly is fairly smooth when stroked forwards; a [sprat](prey:sprat)’s feels like a saw.',
  ],
  lookAlikes: {
    'horse-mackerel':
      '[Horse mackerel](fish:horse-mackerel) come up on the same tiny hooks, but are armoured with spines and a hard ridge down each side. Nothing on a herring can prick you.',
  },
  habitat:
    'Open water for most of the year. [Shoals](term:shoal) come within casting range where they funnel through sounds, canals and harbour mouths on the way to breed.',
  seasons: {
    spring:
      'The run starts at about {5 C} and lasts a few weeks in each place. It is usually over once the [garfish](fish:garfish) arrive.',
    summer:
      'They feed offshore in cool water. In the northern Baltic, deep sounds with a current still produce on light evenings.',
    autumn:
      'Fat fish gather again, notably in the Øresund, and the North Sea stocks [spawn](term:spawning) on gravel banks.',
    winter:
      'Dense, sluggish [shoals](term:shoal) lie in deep fjords and harbour basins, and visit Channel piers.',
  },
  rhythm:
    'Herring follow plankton up at dusk and down at dawn. They need some light to see a hook, so the first and last two hours of the day are best.',
  diet: 'Copepods, [krill](prey:krill) and the larvae of [sand eels](prey:sand-eel) and other fish. In the [brackish](term:brackish) Baltic they also eat [water fleas](prey:water-flea).',
  setups: {
    feathering: {
      summary:
        'A [sabiki](lure:sabiki) with real fish-skin wings and a flat, red and white herring lead. No bait is needed.',
      leaderNote:
        'Buy the finest string that will stand your cast, as thick line halves the catch.',
      cold: 'Let the lead reach the bottom, then bring it home in small lifts with long, sinking pauses.',
      mild: 'Raise the rod slowly and let the rig glide down on a tight line. Try each level in turn, and copy whoever is catching.',
      warm: 'Fish at sunset from a bridge or pier over the deepest channel. Bare gold hooks can beat dressed ones in clear water.',
      bite: 'A light flutter as the rig sinks. Wait three seconds for its neighbours, then reel in gently.',
      mistake:
        'Using [mackerel feathers](lure:mackerel-feathers). Their hooks are several sizes too big for a plankton feeder.',
    },
    vertical: {
      summary:
        'Find a [shoal](term:shoal) on the sounder and drop straight into it. A morning’s catch fills the pickling jars and the bait freezer.',
      leaderNote: 'A slightly stronger string lifts five fish over the side together.',
      cold: 'Lower into the thick band near the bottom and let the swell move the hooks.',
      mild: 'Halt at the top of the [shoal](term:shoal) and sink through it {1 m} at a time, nodding the rod.',
      warm: 'Look underneath the [thermocline](term:thermocline), often {20 m} down or more.',
      bite: 'The tip quivers and the lead feels oddly light. Take up the slack before they knit the [droppers](term:dropper) together.',
      mistake:
        'Too small a lead. It must be heavy enough to keep a string of swimming fish straight.',
    },
  },
  handling:
    'A herring that has lost scales rarely lives, so keep those you catch and stop in good time. Kill each with a tap on the head. Hold the lead while you unhook, to keep the spare hooks out of your fingers.',
  rules:
    'The number of hooks on a line is often capped, and popular harbours may need their own permit or set a daily limit. Twaite and allis shad and American river herring look similar and are widely protected.',
};
