import type { FishText } from '@/types/fishGuide';

export const blackBream: FishText = {
  summary:
    'A plate-shaped reef fish that jabs and dives all the way to the net. The male sweeps a nest in the gravel and guards the eggs until they hatch.',
  fieldMarks: [
    'A deep, oval, silver-grey body with broken golden lines.',
    'A small head and mouth, with bands of fine, sharp teeth.',
    'A single long, spiny [dorsal fin](term:dorsal-fin) and a dark-edged tail.',
    'Nesting males turn nearly black, with pale bars and an electric-blue brow.',
  ],
  lookAlikes: {
    'gilthead-bream':
      'A [gilthead](fish:gilthead-bream) is heavier in the face, with crushing teeth and a black patch behind the head. Any band between a black bream’s eyes is blue or dusky, never gold.',
  },
  habitat:
    'Low reefs, chalk ledges and wrecks from the Channel southwards. For nesting they need a thin layer of gravel over flat rock.',
  seasons: {
    spring:
      '[Shoals](term:shoal) arrive on their traditional nesting grounds in April. A male taken now leaves his eggs to be eaten.',
    summer: 'When the young have hatched, the adults scatter over inshore reefs and round piers.',
    autumn:
      'Well-conditioned fish pack on to deeper wrecks and [mussel](prey:blue-mussel) beds. This is the right time to take one home.',
    winter: 'They retire westwards into {50-100 m}, keeping to water above about {9 C}.',
  },
  rhythm:
    'They feed in daylight and clear water. A running tide holds them near the bed, and they lift several rod lengths as it slackens.',
  diet: 'A nibbler of many things: worms, small [shrimps](prey:brown-shrimp), seaweed, hydroids and scraps of [squid](prey:squid) or cuttlefish.',
  setups: {
    'boat-bait': {
      summary:
        'Anchor uptide of a reef with a light [paternoster](rig:boat-paternoster) and slivers of [squid](bait:squid). A bag of [chum](term:chum) on the anchor rope gathers the [shoal](term:shoal).',
      leaderNote: 'Bream are sharp-eyed, and clear line brings more bites.',
      cold: 'Keep the lead still on deeper ground, with [ragworm](bait:ragworm) on the bottom hook.',
      mild: 'Use a lead light enough to bounce astern each time you lift, until it reaches the fish.',
      warm: 'If bites stop at slack water, wind up three turns at a time to find the level they have risen to.',
      bite: 'A hard, drumming rattle. Lower the tip a little, and lift firmly when the rattle becomes a pull.',
      mistake: 'Cutting baits too wide. A strip should be no broader than a pencil.',
    },
    surfcasting: {
      summary:
        'From shingle beaches and piers that have broken ground within range. A fixed grip lead helps these quick biters to hook themselves.',
      leaderNote: 'It is light enough for a floating bead to raise the bait.',
      cold: 'The first fish stay far out, so streamline the baits and clip them down for distance.',
      mild: 'Tip [ragworm](bait:ragworm) with [squid](bait:squid) and pop it up clear of the spider crabs. Fish the strongest part of the tide.',
      warm: 'Come closer in towards evening, and reel in to check after any bite that you miss.',
      bite: 'The tip bangs violently several times. If it keeps on banging, the fish is there.',
      mistake:
        'Long, soft worm hooks. A short, strong pattern fits the mouth and does not spring open.',
    },
    float: {
      summary:
        'The most sporting way, when the current is gentle and the reef is less than {10 m} down.',
      leaderNote: 'A long drop below the weight lets the bait sink like a free scrap.',
      cold: 'Plumb the depth and fish within {50 cm} of the rock, holding the float back to slow it.',
      mild: 'Run the bait down the tide {1-2 m} off the bottom, with a pinch of chopped [squid](bait:squid) thrown in each time.',
      warm: 'Steady feeding draws them to half depth. Keep shortening the drop until [garfish](fish:garfish) become a nuisance.',
      bite: 'The float stabs under without ceremony. Be quick, for the bait is gone in a second.',
      mistake:
        'Feeding by the handful, so that the [shoal](term:shoal) follows the food away downtide.',
    },
  },
  handling:
    'The fin spines are needle sharp, so fold them back with a wet hand from the head. In spring, return dark males and plump females straight away over the same spot.',
  rules:
    'Several nesting grounds in southern England are conservation zones with seasonal rules or codes for anglers. Check the local minimum size and any bag limit on both sides of the Channel.',
};
