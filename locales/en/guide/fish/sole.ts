import type { FishText } from '@/types/fishGuide';

export const sole: FishText = {
  summary:
    'The Dover sole of the menu spends its days buried and its nights feeling for worms. Catching one is a matter of tiny hooks and warm, dark evenings.',
  fieldMarks: [
    'A long oval body, fringed with fin from the snout to the tail.',
    'A rounded nose that reaches past a small, crooked mouth.',
    'A black tip to the pectoral fin on the eyed side.',
    'A beard of short white feelers under the head.',
  ],
  lookAlikes: {
    dab: 'A [dab](fish:dab)’s mouth is at the very front of its head, and its body is wider and paler. The sole’s mouth is tucked beneath, like a downturned comma.',
  },
  habitat:
    'Muddy sand rich in worms, in bays and outer estuaries. Sole use the same few patches year after year, often the strip where a shingle beach levels out.',
  seasons: {
    spring:
      'Adults come in to [spawn](term:spawning) off river mouths from April, once the sea is near {10 C}.',
    summer: 'Sultry, windless nights bring them within {20-50 m} of the shore.',
    autumn:
      'September and October tend to give the longest fish, before the first frosts send them out.',
    winter: 'Sole cannot stand hard cold, and huddle in deep offshore pits where they barely feed.',
  },
  rhythm:
    'Strongly nocturnal, with a flurry at dusk and another around the turn of the tide. By day they move only where the water is thick with silt.',
  diet: '[Ragworms](prey:ragworm) and other bristle worms make up most of it, with small [shrimps](prey:brown-shrimp) and thin-shelled clams. All are found by smell and touch, so lures are useless.',
  setups: {
    surfcasting: {
      summary:
        'A short cast after dark with worm baits nailed to the bottom. Pinch a large [split shot](term:split-shot) on each [snood](term:snood) to keep it there.',
      leaderNote: 'Soft line folds into that awkward little mouth.',
      cold: 'Try low water at longer range, with [lugworm](bait:lugworm) and plenty of patience.',
      mild: 'Thread on just enough [ragworm](bait:ragworm) to cover the hook, and leave a slight bow in the line. Do not move it for a quarter of an hour.',
      warm: 'Drop one rig at the very foot of the shingle. Bait a spare while you wait, since [crabs](prey:shore-crab) work fast on such nights.',
      bite: 'One or two rattles, a long silence, then a stronger pull. Sit on your hands until that pull comes.',
      mistake:
        'Ordinary beach hooks. Anything bigger than a size 4 is a struggle even for a large sole.',
    },
    'boat-bait': {
      summary:
        'Anchor on the side of a muddy channel. In coloured estuaries this catches sole in broad daylight.',
      leaderNote: 'Kept short, the [trace](term:trace) cannot lift and wave in the tide.',
      cold: 'Fish the floor of the channel on a small tide, and expect more [dabs](fish:dab) than sole.',
      mild: 'Lob the rig away from the hull with more lead than you need. Let out spare line so that the boat’s swing does not shift it.',
      warm: 'Move up on to the bank in {5-8 m} as the sun sets, and stay for the first hours of darkness.',
      bite: 'A slight shiver that is easily blamed on a crab. Give it a minute, then raise the rod and feel for weight.',
      mistake:
        'Adding the beads and blades that [plaice](fish:plaice) like. They raise the bait, and a sole never sees them.',
    },
  },
  handling:
    'A sole is all muscle and arches out of a bare hand, so hold it in a wet cloth over a bucket. If it is going back and the hook is hidden, snip the line close.',
  rules:
    'A minimum size applies throughout EU and British seas. Some coasts add a catch limit, and France has each kept fish marked by clipping its tail.',
};
