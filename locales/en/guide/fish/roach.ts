import type { FishText } from '@/types/fishGuide';

export const roach: FishText = {
  summary:
    'The everyday silver fish of Europe, willing in every month. Anyone can catch a small one, while a roach of {1 kg} is the fish of a lifetime.',
  fieldMarks: [
    'A red iris, brightest at the top.',
    'Silver flanks, a blue-green back and orange-red lower fins.',
    'The [dorsal fin](term:dorsal-fin) starts directly above the [pelvic fins](term:pelvic-fin).',
    'A small, level mouth with the top lip slightly ahead.',
  ],
  lookAlikes: {
    rudd: 'A [rudd](fish:rudd) has an upturned mouth, a yellow eye and a back fin set well behind the [pelvic fins](term:pelvic-fin). Fish that fall between the two are often hybrids.',
    ide: 'An [ide](fish:ide) is thicker, with a yellowish eye and much smaller scales: 55 or more along the side, against about 43.',
    dace: 'A [dace](fish:dace) is slimmer, and has no red in its eye or fins.',
    'silver-bream':
      'A [silver bream](fish:silver-bream) is flatter, with a large, colourless eye and a long, grey [anal fin](term:anal-fin).',
  },
  habitat:
    'Nearly any still or slow water, from town canals to Baltic bays. The better fish like clean gravel, a steady flow and a tinge of colour.',
  seasons: {
    spring:
      'They swarm into inlets and reedy shallows to spawn. The males feel like sandpaper for a few weeks.',
    summer:
      'Roach are everywhere and at every depth. The puzzle is getting a bait past the tiny ones.',
    autumn:
      'The weed thins, the [shoals](term:shoal) tighten and the fish are in fine condition. It is the best time for a big catch.',
    winter:
      'They pack into boatyards and sheltered town reaches. A mild day on a river clearing after a spate is the moment for a giant.',
  },
  rhythm: 'It feeds all day under cloud. The largest wait until you can hardly see your float.',
  diet: 'A little of everything: [midge](insect:midge) larvae, [water fleas](prey:water-flea), algae and seeds. Big roach crack [snails](prey:pond-snail) and small mussels.',
  setups: {
    float: {
      summary:
        'A [waggler](rig:waggler) and a tub of [maggots](bait:maggot) teach most of what there is to know about bait fishing. Cast, sink the line, feed, and keep up that rhythm.',
      leaderNote: 'Roach notice a bait that falls differently from the free ones, so keep it fine.',
      cold: 'Punch a disc from fresh sliced [bread](bait:bread) and hang it just off the bottom. One small ball of crumbs will last an hour.',
      mild: 'Throw ten [maggots](bait:maggot) round the float on every cast. Space the small shot out so that the hook bait sinks slowly among them.',
      warm: 'They climb to meet the feed, so come up to half depth. A [caster](bait:caster) with the hook buried in it finds better fish.',
      bite: 'A very fast dip, or a float that fails to settle. Reply with a short turn of the wrist.',
      mistake:
        'Leaving too much float showing. Shot it down to the last {5-10 mm}, or they feel it and let go.',
    },
    trotting: {
      summary:
        'A [stick float](rig:stick-float) carries the bait down the river among your [loose feed](term:loose-feed). Pick smooth water at walking pace, just beyond the rod tip.',
      leaderNote: 'Leave it nearly free of shot so that the bait can waft.',
      cold: 'Edge a flake of [bread](bait:bread) along the slow side of the [seam](term:seam), touching bottom and held well back.',
      mild: 'Feed a pinch of hemp and [casters](bait:caster) on each run. Keep the line behind the float and check it for a second every so often.',
      warm: 'Move to quicker water between the weed beds and let a [maggot](bait:maggot) travel at full speed, a hand off the gravel.',
      bite: 'The tip vanishes, usually at the same point in each run. Trap the spool with a finger and sweep upstream.',
      mistake:
        'Letting a bow of line get ahead of the float and drag it off course. Lift it back often.',
    },
    feeder: {
      summary:
        'For deep lakes, windy days and swollen rivers. Old roach often prefer a bait that is lying still.',
      leaderNote: 'Lengthen it when you get taps that you cannot hit.',
      cold: 'Squeeze liquidised [bread](bait:bread) into a small cage, with flake on a size 12, and fish the last hour. In muddy water use the tail of a [worm](bait:earthworm).',
      mild: 'Cast dark [groundbait](term:groundbait) with crushed hemp every three minutes until bites begin, with two [maggots](bait:maggot) on the hook.',
      warm: 'Mix the crumb dry so that it bursts out on the way down. Hook a grain of [corn](bait:sweetcorn) and be ready as it falls.',
      bite: 'Sharp jabs of {2-3 cm} on the tip. Leave it nearly slack and go for the one that holds a moment longer.',
      mistake:
        'Using a stiff [quivertip](term:quivertip). The fish feels it before you see anything.',
    },
    ice: {
      summary:
        'Roach go on biting in midwinter when [perch](fish:perch) sulk. On sound ice, bait three holes over {3-6 m} and go round them in turn.',
      leaderNote: 'Anything thicker hangs in coils and hides the bite.',
      cold: 'Sprinkle in a little crumb. Raise a [mormyshka](lure:mormyshka) with [bloodworm](bait:bloodworm) from the bottom in a slow sway, stopping every {10 cm}.',
      mild: 'From a pontoon in spring or autumn, the same tiny jig is as sensitive as any float.',
      warm: 'Summer [fry](term:fry) strip it before it gets down, so go back to the float rod.',
      bite: 'The spring tip straightens as the fish takes the weight of the jig. A twitch of the hand is enough.',
      mistake: 'Overfeeding. A spoonful holds them, but a handful fills them up.',
    },
  },
  handling:
    'Its scales come away on dry hands or a cloth. Keep a small [disgorger](term:disgorger) behind your ear, and net anything that stretches the line.',
  rules:
    'An ordinary permit covers it, subject to any spring closure on rivers. There may be a cap on how many you can take as [deadbait](bait:deadbait), and on moving them between waters.',
};
