import type { FishText } from '@/types/fishGuide';

export const chub: FishText = {
  summary:
    'Greedy and suspicious in equal parts. A chub will eat nearly anything in any weather, but one shadow on the water and it fades from sight.',
  fieldMarks: [
    'A broad, blunt head with a big, white-lipped mouth.',
    'Large, brassy scales with dark edges, like netting.',
    'An orange [anal fin](term:anal-fin) with a rounded, outward-curving edge.',
    'A dark tail that shows from far off.',
  ],
  lookAlikes: {
    dace: 'On a young chub the back fin and [anal fin](term:anal-fin) curve outwards. On a [dace](fish:dace) they curve in.',
    ide: 'An [ide](fish:ide) is deeper in the body and finer in the scale, with a neat little mouth.',
    asp: 'Both have large mouths, but an [asp](fish:asp) has a pointed head, small scales and a sickle-shaped [anal fin](term:anal-fin).',
    'grass-carp':
      'A giant chub in a pond is probably a [grass carp](fish:grass-carp). Look for its low-set eyes and grey lower fins.',
  },
  habitat:
    'The middle reaches of rivers, and the shores of some lakes and pits. It wants a roof: trailing willows, a raft of rubbish, a bridge or a hollow bank.',
  seasons: {
    spring: 'Chub move up to quick, gravelly shallows, where they spawn in late spring.',
    summer:
      'They hang beneath branches and in weir streams, waiting for things to fall in. Polarised glasses are half the tackle.',
    autumn: 'The first high water moves them to steadier runs beside sunken trees.',
    winter:
      'They lie just on the slow side of a crease in the current, and feed even with ice in the [margins](term:margin).',
  },
  rhythm:
    'It can be tempted at noon if it is undisturbed. The old ones leave cover in the first two hours of darkness.',
  diet: '[Sedge](insect:cinnamon-sedge) larvae, [minnows](prey:minnow) and [crayfish](prey:crayfish), plus whatever drops from the bank: [grasshoppers](insect:grasshopper), slugs, [frogs](prey:frog), even elderberries.',
  setups: {
    ledger: {
      summary:
        'Carry one rod and a loaf, and give each likely place twenty minutes. Use only just enough lead to hold.',
      leaderNote: 'Shorten it to {8 cm} when you use buoyant crust, to keep the bait near the bed.',
      cold: 'Settle a lump of soft [cheese paste](bait:cheese-paste) on the edge of the [seam](term:seam) towards dusk, and leave it be.',
      mild: 'Drop mashed [bread](bait:bread) into several spots as you walk up. Fish them on the way back, letting flake roll in under the cover.',
      warm: 'Bounce [meat](bait:luncheon-meat) or a [worm](bait:earthworm) down the gravel lanes between the weed by lifting the rod now and then.',
      bite: 'A pluck, then a steady pull. Push the rod forward at the pluck to give slack, and hit the pull.',
      mistake:
        'Giving line after the [strike](term:strike). A chub dives for the nearest roots, including those under your own feet.',
    },
    freeline: {
      summary:
        'Nothing on the line but a hook and a big bait, cast to a fish you have crept up on.',
      leaderNote: 'Plain nylon lets crust float and a worm sink slowly.',
      cold: 'Lower a [worm](bait:earthworm) or a dead [minnow](bait:minnow) into the slack under your own bank when the river is up.',
      mild: 'Squeeze [bread](bait:bread) flake so that it barely sinks, and pay out line as it goes beneath the branches.',
      warm: 'Plop a worm just behind the fish’s head, and it will spin round and grab without thinking. Or float crusts down until one is taken, and send yours next.',
      bite: 'White lips open and close, or the slack line shoots tight. Let it turn before you lift.',
      mistake:
        'Hurrying the approach. You get one cast, so spend five minutes getting into place on your knees.',
    },
    'light-spinning': {
      summary:
        'A fat little [crankbait](lure:micro-crankbait) passes for a beetle or a small fish. Because it floats, the current can take it where you cannot cast.',
      leaderNote:
        'Chub have no teeth in the jaws, but use fine wire if the stretch holds [pike](fish:pike).',
      cold: 'Lures are a long shot. Hang a [sinking minnow](lure:sinking-minnow) in a slow, deep run during the mildest hour.',
      mild: 'Let the plug ride down under a bush, close the reel and allow it to wobble out across the stream.',
      warm: 'Land a small [crawler](lure:surface-crawler) hard against the leaves and leave it until the rings have spread. Then give it one shiver.',
      bite: 'A smash within a second or two of the splash. Have the line under control as the lure lands.',
      mistake: 'Showing them the same lure again and again. After two refusals, rest the spot.',
    },
  },
  handling:
    'Keep your fingers out of its throat, where the teeth can crush a [crayfish](prey:crayfish), and use forceps. Release it a little way upstream so that it does not alarm the others.',
  rules:
    'The spring closure for coarse fish covers it on English and Welsh rivers. In [trout](fish:brown-trout) water the trout season and bait rules usually apply to chub anglers too.',
};
