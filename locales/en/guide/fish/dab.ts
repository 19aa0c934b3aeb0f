import type { FishText } from '@/types/fishGuide';

export const dab: FishText = {
  summary:
    'The smallest flatfish that anglers set out to catch, and the most plentiful in the North Sea. It has saved many a winter day, and is sweet in the pan.',
  fieldMarks: [
    'The [lateral line](term:lateral-line) loops in a high half circle over the pectoral fin.',
    'The back rasps when rubbed towards the head.',
    'Pale sandy brown, with a scatter of small darker or yellowish freckles.',
    'A thin, right-eyed body, almost see-through from below.',
  ],
  lookAlikes: {
    plaice:
      'A young [plaice](fish:plaice) has vivid spots, silky skin and a bony ridge behind the eyes. The dab’s head is free of knobs.',
    flounder:
      'A [flounder](fish:flounder) is darker and meatier, and its [lateral line](term:lateral-line) runs nearly straight. Only the dab has the hoop.',
    sole: 'A [sole](fish:sole) is rough too, but shaped like a tongue, with a round snout and hardly any wrist to its tail. Dabs have a pointed head and a distinct tail stalk.',
  },
  habitat:
    'Level, fine sand from just below the low-water mark out to about {50 m}. Unlike [flounder](fish:flounder), they keep out of the upper estuary.',
  seasons: {
    spring: 'Good catches continue into March, after which they shift offshore to breed.',
    summer:
      'Beaches hold mostly postage stamps. Better fish lie under boats and off the longest piers.',
    autumn:
      'They move in from October as the sea cools, in company with the [whiting](fish:whiting).',
    winter:
      'Dabs feed on when little else will. Go on the first quiet day after a storm has smashed shellfish along the beach.',
  },
  rhythm:
    'They bite by day and by night, best as the current eases either side of high water. Daylight gives them a chance to beat the [whiting](fish:whiting) to your hook.',
  diet: 'Anything small: [shrimps](prey:brown-shrimp), brittle stars, worm tails, seed [mussels](prey:blue-mussel) and tiny [gobies](prey:goby). They are ready scavengers.',
  setups: {
    surfcasting: {
      summary:
        'Small hooks and small baits on any clean beach or pier. Last week’s sticky [lugworm](bait:lugworm) often beats fresh.',
      leaderNote: 'Dabs are not line-shy, so choose a thickness that stays straight.',
      cold: 'Slacken off until both hooks lie on the sand, and tip the worm with a speck of fish.',
      mild: 'Try {50 m}, then farther, until you get a bite. They live in groups, so put the next cast on the same spot.',
      warm: 'Lower the rig from the deep end of a pier early in the morning.',
      bite: 'A sharp little chatter, surprising for the size of the fish. It will be hooked by the time you pick up the rod.',
      mistake: 'Offering a cod-sized bait. They peck at it for ages and cannot get it in.',
    },
    'boat-bait': {
      summary:
        'Easy fishing for children and a good use of slack water. Tie the lower [dropper](term:dropper) right next to the lead.',
      leaderNote: 'A short rig keeps even the top hook within a dab’s reach.',
      cold: 'From an anchored boat, cast downtide so that the [paternoster](rig:boat-paternoster) lies over along the bed.',
      mild: 'Raise the lead a few fingers and let it thud back twice a minute. One yellow bead per hook is decoration enough.',
      warm: 'Let the boat slide over sand in {20-30 m}, using [squid](bait:squid) because it survives several fish.',
      bite: 'A light, rapid jiggle felt clearly through [braid](term:braid). Raise the tip and reel without jerking.',
      mistake: 'Holding the line so tight that the baits dangle in midwater.',
    },
  },
  handling:
    'They gulp small hooks, and a long shank gives you something to hold. Fish shorter than your hand have no meat on them, so slip those straight back.',
  rules:
    'Most countries have no limit for dab, though a few districts set a minimum size. Make sure that it is not a small [plaice](fish:plaice), which does have one.',
};
