import type { FishText } from '@/types/fishGuide';

export const bream: FishText = {
  summary:
    'A deep, bronze bottom feeder that grazes in herds along regular routes. You lay a table and wait; when the [shoal](term:shoal) arrives, you can catch for hours.',
  fieldMarks: [
    'A very deep, narrow body with a small head.',
    'Dark grey fins, and a long [anal fin](term:anal-fin).',
    'A mouth that extends downwards like a tube.',
    'Adults are bronze. The young, called skimmers, are silver and very slimy.',
  ],
  lookAlikes: {
    'silver-bream':
      'A young bream has a small eye, fine scales and grey fins all round. A [silver bream](fish:silver-bream) has a big eye, coarser scales and a reddish base to the paired fins.',
  },
  habitat:
    'Rich lowland lakes, canals and the wide, slow reaches of rivers. It likes open, level bottom away from weed. Rolling backs, patches of bubbles and muddied water give it away.',
  seasons: {
    spring:
      'Bream come within float range as the bays warm. The males grow white pimples on the head before [spawning](term:spawning) noisily in the weed.',
    summer:
      'They feed heavily on the flats beyond the first slope. Fish into a warm wind on a dull day.',
    autumn:
      'The fish are further out and deeper, and at their best weight. Rivers fish well when the first rains colour them.',
    winter:
      'They hang almost still in the deepest water or move into marinas. A few mild days start them feeding again.',
  },
  rhythm:
    'Dusk to early morning is best, above all in clear water. Wind, cloud or colour can keep them grazing through the day.',
  diet: 'It sucks up silt and sifts out [midge](insect:midge) larvae, worms and small [snails](prey:pond-snail). In summer it also strains [water fleas](prey:water-flea) in midwater.',
  setups: {
    feeder: {
      summary:
        'A [cage feeder](rig:cage-feeder) lays [groundbait](term:groundbait) beside the hook at {25-50 m}, where bream feel safe. Put the line in the spool clip and aim at one mark on the far bank.',
      leaderNote:
        'Begin with {75 cm}; shorten it if baits come back chewed without a bite showing.',
      cold: 'Use a small feeder of dark crumb with hardly any food in it, and two dead [maggots](bait:maggot). Leave each cast for twenty minutes.',
      mild: 'Start with six feeders of crumb, [casters](bait:caster) and chopped [worm](bait:earthworm). Then fish a piece of worm and recast every five to eight minutes.',
      warm: 'Double the opening feed and add [sweetcorn](bait:sweetcorn), which small fish leave alone. Keep it going in, or the herd clears up and moves on.',
      bite: 'Sharp twitches are fish brushing the line. Wait until the [quivertip](term:quivertip) pulls round slowly and stays there, then simply lift.',
      mistake: 'Casting to a different place each time. Scattered feed scatters the fish.',
    },
    float: {
      summary:
        'On canals and in lakes less than {3 m} deep, a [waggler](rig:waggler) lands more quietly than a feeder. Plumb the depth and find where the near slope levels out.',
      leaderNote:
        'Lay at least half of it on the bottom, so that a tilting bream does not touch upright line.',
      cold: 'Put in one small ball of [groundbait](term:groundbait) and fish [maggots](bait:maggot) on a size 18 over it through the last two hours of light.',
      mild: 'Throw in four balls at the start and set the float {20 cm} too deep. Sink the line to keep the bait from being towed.',
      warm: 'Bait a spot in the evening and come back at dawn with [corn](bait:sweetcorn) or a pinch of [bread](bait:bread) flake.',
      bite: 'The float often climbs as the fish rights itself, then sails off. Sweep the rod sideways once it is moving.',
      mistake:
        'Throwing balls of feed on top of feeding bream. Top up with loose [casters](bait:caster) until the bites stop.',
    },
    ledger: {
      summary:
        'The few, very large bream of gravel pits and reservoirs are used to [carp](fish:carp) baits. A [method feeder](rig:method-feeder) hooks them by its own weight during a long night’s wait.',
      leaderNote:
        'Kept this short, it holds the bait in the heap of feed and pricks the fish as it lifts its head.',
      cold: 'Cast one feeder with a small, bright [boilie](bait:boilie) to deep water and leave it for an hour. Add nothing else.',
      mild: 'Spread {1-2 kg} of [pellets](bait:pellet), [corn](bait:sweetcorn) and crumb over a weed-free patch the size of a room. Finish well before dusk.',
      warm: 'Watch where they roll at sunset and bait that line. Use a hard bait that will outlast the [roach](fish:roach) until morning.',
      bite: 'The indicator jigs up and down or drops back; there is seldom a run. Pick up the rod and wind.',
      mistake:
        'Fishing with a bowstring line. Tall bodies bump into it and the whole group takes fright, so slacken off.',
    },
    trotting: {
      summary:
        'In a steady river up to {3 m} deep, a bait eased along the bottom can outfish a still one. Choose a float with a fat body and group the shot low.',
      leaderNote: 'One small shot at its top keeps the bait down when you check the float.',
      cold: 'Find the slowest deep water, add {30 cm} to the depth and hold the float almost stationary with a piece of [worm](bait:earthworm).',
      mild: 'Drop firm balls of [groundbait](term:groundbait) a little downstream. Ease a bunch of [maggots](bait:maggot) over them at half the pace of the surface.',
      warm: 'Look below weirs early in the day and let [bread](bait:bread) flake run through with the flow, just touching bottom.',
      bite: 'The float sinks slowly, as if caught on weed. Lift firmly and steer the fish out of the group before it flaps.',
      mistake: 'Too light a float. It rides up when held back and lifts the bait over their heads.',
    },
  },
  handling:
    'Net it and unhook it on a wet [mat](term:unhooking-mat), never in a towel, because the slime is its protection. Wipe the slime off your line before the next cast. Large bream do badly in keepnets.',
  rules:
    'Size limits are rare. Rivers in England and Wales close for coarse fish in spring, and some waters restrict [groundbait](term:groundbait), keepnets or night fishing.',
};
