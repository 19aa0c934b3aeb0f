import type { FishText } from '@/types/fishGuide';

export const silverBream: FishText = {
  summary:
    'A small, bright, big-eyed fish that is usually taken for a young [bream](fish:bream). It bites freely, and one of {500 g} is a real specimen.',
  fieldMarks: [
    'A large eye, about as wide as the snout is long.',
    'Paired fins that are pink or orange at the base.',
    'Big, mirror-bright scales that stay silver for life.',
    'A flat body with little slime.',
  ],
  lookAlikes: {
    bream:
      'Count the scale rows from the front of the back fin down to the [lateral line](term:lateral-line). A silver bream has about nine to eleven, and a [bream](fish:bream) twelve or more.',
    roach:
      'A [roach](fish:roach) is rounder, with a red eye and a short [anal fin](term:anal-fin). On a silver bream that fin is about twice as long.',
  },
  habitat:
    'Cloudy canals, drains, slow rivers and shallow lakes in the lowlands. It stays nearer the bank and the weed than adult [bream](fish:bream) do.',
  seasons: {
    spring:
      'Dense [shoals](term:shoal) push into side channels and stream mouths. The plumpest fish are caught now.',
    summer:
      'It spawns in several bouts among the weed, and feeds greedily in between on the first ledge.',
    autumn: 'It mixes with [roach](fish:roach) along the boat channel or the bottom of the slope.',
    winter: 'Look in basins and behind lock gates, where it still takes a small bait on mild days.',
  },
  rhythm: 'Small ones bite from morning to night. The better fish turn up as the light goes.',
  diet: 'It picks [midge](insect:midge) larvae, [snails](prey:pond-snail) and [shrimps](prey:freshwater-shrimp) off the surface of the mud instead of digging for them.',
  setups: {
    float: {
      summary:
        'Light float tackle just past the weed is all it takes. Most of the shot goes low down, to get the bait through the [bleak](prey:bleak).',
      leaderNote: 'Fine line brings more bites, and nothing this fish does will break it.',
      cold: 'Hold [bloodworm](bait:bloodworm) or one [maggot](bait:maggot) still on the bottom over a nugget of crumb mixed with soil.',
      mild: 'Fish {3 cm} over depth and toss in a small ball of sweet [groundbait](term:groundbait) after every few fish.',
      warm: 'Put [corn](bait:sweetcorn) on the hook and place it at the far edge of the feed, where the larger ones hang back.',
      bite: 'Quick bobs and a short sideways run. Hit the run.',
      mistake: 'Too large a mouthful. It tugs at a big bait endlessly without getting hooked.',
    },
    feeder: {
      summary:
        'Better than a float in a deep river, or a canal that tows whenever a lock opens. Fit the softest [quivertip](term:quivertip) that the flow allows.',
      leaderNote:
        'Go shorter than for [bream](fish:bream), as these fish come right up to the feeder.',
      cold: 'Cast a thimble-sized feeder into the slack of a basin and give two [maggots](bait:maggot) ten minutes.',
      mild: 'Pack in crumb with finely chopped [worm](bait:earthworm), hook a worm’s head and recast every four minutes.',
      warm: 'A soft [pellet](bait:pellet) at dusk sorts out bigger fish from the swarm.',
      bite: 'A fast rattle soon after the feeder settles. Keep your hand on the rod and lift on the second pull.',
      mistake:
        'Waiting on after a missed rattle. The bait is already sucked flat, so wind in and renew it.',
    },
  },
  handling:
    'Swing small ones to a wet hand and use a [disgorger](term:disgorger). For a record claim, photograph the fish side-on so that its scales can be counted, because hybrids are common.',
  rules:
    'It rarely has rules of its own. The general permit and any closed season for coarse fish apply.',
};
