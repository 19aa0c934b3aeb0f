import type { FishText } from '@/types/fishGuide';

export const crucianCarp: FishText = {
  summary:
    'A round, butter-gold pond fish with the shyest bite in fresh water. It can live for months without oxygen under ice, so it thrives where nothing else does.',
  fieldMarks: [
    'A small, upturned mouth without [barbels](term:barbel).',
    'A long [dorsal fin](term:dorsal-fin) whose edge bulges outwards.',
    'Golden flanks, orange lower fins and a blunt, barely notched tail.',
    'Wild goldfish and gibel carp are greyer, with a straight or hollow fin edge and a deeper fork.',
  ],
  lookAlikes: {
    carp: 'A young [carp](fish:carp) has whiskers, a forked tail and a dip in the outline of its back fin. The crucian is clean-lipped and rounded everywhere.',
    tench:
      'Both have rounded fins, but a crucian’s scales are large and easy to count. A [tench](fish:tench) looks scaleless and has a red eye.',
  },
  habitat:
    'Small, weedy ponds and the reedy bays of rich lakes. Alone it breeds into swarms of dwarfs; the big, deep-bodied ones come from waters with [pike](fish:pike).',
  seasons: {
    spring: 'It wakes late. Wait for a warm week, then try the shallowest reed-fringed corner.',
    summer:
      'Small groups work along the lilies. A splashy roll at sunset or a few pinhead bubbles marks their route.',
    autumn: 'Sport holds until the first frosts, a little further down the near slope.',
    winter: 'In most ponds it lies dormant on the mud and is not worth pursuing.',
  },
  rhythm:
    'The hour either side of sunset is best, with early morning next. Large ones carry on through sultry nights.',
  diet: 'Very small fare, picked up one piece at a time: [midge](insect:midge) larvae, [water fleas](prey:water-flea), baby [snails](prey:pond-snail) and scraps of plant.',
  setups: {
    float: {
      summary:
        'Use the slimmest float you own, close in, and add shot until only a speck shows. Measure the depth so that the bait just touches bottom.',
      leaderNote:
        'Put one tiny [shot](term:split-shot) {5-8 cm} from the hook to show when a fish lifts the bait.',
      cold: 'Offer a single [maggot](bait:maggot) on a size 18 late on a sunny day, with next to no feed.',
      mild: 'Drop in an egg-sized ball of fine, sweet [groundbait](term:groundbait) and a few [casters](bait:caster). Raise and lower the hook bait a little every minute.',
      warm: 'Fish a small grain of [corn](bait:sweetcorn) or a soft [pellet](bait:pellet) against the lily stems until you can no longer see the float.',
      bite: 'The tip sinks or rises by a hair, or creeps to one side. That is the whole bite, so lift gently.',
      mistake:
        'Laying line on the bottom. A crucian then eats the bait without moving the float at all.',
    },
    feeder: {
      summary:
        'A small [method feeder](rig:method-feeder) hooks the fish whose bites you cannot hit. It suits larger lakes, wind and darkness.',
      leaderNote: 'The shorter it is the better, for a feeding crucian hardly moves.',
      cold: 'Load it with plain dark crumb, put one [caster](bait:caster) on the hook and allow forty minutes a cast.',
      mild: 'Swing it underarm to the base of the near slope and renew it every quarter of an hour.',
      warm: 'Change to a hard [pellet](bait:pellet) or tiny [boilie](bait:boilie) that [rudd](fish:rudd) cannot strip, and fish on into the night.',
      bite: 'A jiggling that does not stop. Wind in softly while the fish circles, as the hook pulls out easily.',
      mistake: 'Casting to the middle. They are usually less than three rod lengths out.',
    },
  },
  handling:
    'Net even modest ones, because the lips tear. Never move fish between ponds: goldfish and [carp](fish:carp) interbreed with crucians and wipe them out.',
  rules:
    'Seldom regulated in the north, but it is declining further south and protected in some German and Austrian states. Small ponds are nearly always private, so ask first.',
};
