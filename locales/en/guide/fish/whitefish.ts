import type { FishText } from '@/types/fishGuide';

export const whitefish: FishText = {
  summary:
    'A silvery cold-water cousin of the [salmon](fish:salmon), with a tiny, tender mouth. It bites delicately, fights better than it looks and is superb smoked.',
  fieldMarks: [
    'Plain silver sides with no spots.',
    'An [adipose fin](term:adipose-fin), which no [roach](fish:roach) or [dace](fish:dace) has.',
    'A small, toothless mouth, usually under a fleshy snout.',
    'Grey fins and a sharply forked tail.',
  ],
  lookAlikes: {
    grayling:
      'A [grayling](fish:grayling) carries a huge, coloured [dorsal fin](term:dorsal-fin) and dark specks behind the head. The whitefish has a small, grey triangle of a fin.',
  },
  habitat:
    'Deep, clear lakes from the Alps to Lapland, big northern rivers and the Baltic shore. One lake may hold several forms; those that feed on sand and silt bottoms are the ones to catch.',
  seasons: {
    spring:
      'Around the thaw, Baltic fish come on to sandy beaches for a few weeks. In lakes they follow the first [midge](insect:midge) [hatches](term:hatch) up the slopes.',
    summer:
      'Most withdraw to cool depths. In the north they dimple slow river pools on still evenings.',
    autumn: 'They gather off gravel shores and run up rivers, to spawn shortly before the freeze.',
    winter:
      'Groups wander over level, clean bottom. Late in the ice season they may swim directly beneath your boots.',
  },
  rhythm:
    'It finds small food by eye, so fish in daylight. Bites come in flurries as each [shoal](term:shoal) passes.',
  diet: '[Midge](insect:midge) larvae and [pupae](term:pupa) above all, with [shrimps](prey:freshwater-shrimp), little [snails](prey:pond-snail) and fish eggs. Open-water forms sieve [water fleas](prey:water-flea).',
  setups: {
    ledger: {
      summary:
        'A piece of [worm](bait:earthworm) on clean sand is the spring method around the Baltic. Thread a small red or pearl bead just above the hook.',
      leaderNote: 'Keep it short so that a tiny nibble reaches the rod tip.',
      cold: 'Cast well out on a sunny afternoon and leave the bait for ten minutes. Cover the hook and let only a stub of worm dangle.',
      mild: 'Try near and far until you find their path. Every few minutes draw the lead a little way to puff up the sand.',
      warm: 'The beaches are empty now. Only a deep quay or a cold river pool is worth a bait.',
      bite: 'A series of fine trembles on the [quivertip](term:quivertip). Wait for them to become steady nods, then lift without a jerk.',
      mistake: 'A whole worm. The fish nips off the loose end and never meets the hook.',
    },
    ice: {
      summary:
        'Fine tackle over sand in {2-5 m}, with a soft spring tip to show the bite. The best weeks are the last, when ice rots from within, so go early in the day and test each step.',
      leaderNote: 'It has to be thin for so light a jig to pull it straight.',
      cold: 'Tap a gold [mormyshka](lure:mormyshka) on the bottom, then raise it {5 cm} and barely shiver it. One [maggot](bait:maggot) is plenty.',
      mild: 'In open water, suspend the same jig under a slim float from a jetty.',
      warm: 'They lie too deep for such a light lure in summer. Use a weighted string of flies from a boat.',
      bite: 'The tip lifts as often as it dips. Raise your hand at either.',
      mistake:
        'Hoisting the fish out by the line. The lip tears at the hole, so scoop it up with your free hand.',
    },
    vertical: {
      summary:
        'The Alpine way: [buzzers](lure:buzzer) above a small weight, lifted like hatching [midges](insect:midge). Start with one fly; shops there sell strings of up to five, called a Hegene.',
      leaderNote: 'Tie the lowest fly about {15 cm} above the weight, where most fish feed.',
      cold: 'Anchor over {15-30 m}, rest the weight on the bottom and do little more than tighten and slacken. Red is the first colour to try.',
      mild: 'Take ten seconds to raise the rod {40 cm}, and as long to lower it. Change between black, red and purple.',
      warm: 'Read the depth of the echoes near the [thermocline](term:thermocline), mark your line and work the flies at that level.',
      bite: 'The fine tip moves by a finger’s width, up or down. Answer immediately, then play the fish on a very light [drag](term:drag).',
      mistake: 'Jigging. A [pupa](term:pupa) rises very slowly, and anything quicker is ignored.',
    },
  },
  handling:
    'Always use a net, since the hook hold is slight. The scales fall off easily and handled fish seldom do well, so take what you will eat and then stop.',
  rules:
    'Autumn closures and sanctuaries protect [spawning](term:spawning) fish, and Alpine lakes limit the number of flies. The rare whitefishes of Britain and the North Sea houting are fully protected.',
};
