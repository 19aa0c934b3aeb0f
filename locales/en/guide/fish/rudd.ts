import type { FishText } from '@/types/fishGuide';

export const rudd: FishText = {
  summary:
    'A golden, scarlet-finned fish that feeds at the top among reeds and lilies. You can usually see your quarry, and it can see you.',
  fieldMarks: [
    'A steeply upturned mouth with a jutting lower lip.',
    'Blood-red fins and brassy flanks.',
    'A yellow or orange eye.',
    'The [dorsal fin](term:dorsal-fin) starts clearly behind the [pelvic fins](term:pelvic-fin).',
  ],
  lookAlikes: {
    roach:
      'A [roach](fish:roach) is more silver, with a red eye and a mouth that points ahead. Run a finger behind the [pelvic fins](term:pelvic-fin): only the rudd has a sharp keel there.',
  },
  habitat:
    'Clear, shallow, plant-filled lakes, fen drains and the stillest parts of rivers. Farm ponds hold hordes of small ones, and big reedy waters the few large.',
  seasons: {
    spring: 'They collect among last year’s reed stems wherever the sun strikes.',
    summer:
      'Groups wander just beneath the surface and give themselves away with swirls and sucking noises among the pads.',
    autumn:
      'They sink to midwater beside the remaining weed, and come up again on warm afternoons.',
    winter: 'Rudd hide in thick reeds, dykes and boatyards, and feed mainly after dark.',
  },
  rhythm:
    'One of the few fish that enjoys bright, hot days. A calm sunset is better still for the large ones.',
  diet: 'Hatching [midges](insect:midge) and [pond olives](insect:pond-olive), fallen [ants](insect:flying-ant) and a good deal of tender weed. Old rudd also snap up [fry](term:fry).',
  setups: {
    float: {
      summary:
        'Put all the shot around the base of a short [waggler](rig:waggler). It then flies far enough to keep you out of sight, and the bait sinks by its own weight.',
      leaderNote:
        'Nylon sinks more slowly than [fluorocarbon](term:fluorocarbon), which is what you want here.',
      cold: 'Add one small shot and fish [maggots](bait:maggot) near the bottom against the deepest reeds as night falls.',
      mild: 'Set the float at {1 m} and catapult a few [casters](bait:caster) every minute. Recast as soon as the bait has finished sinking.',
      warm: 'Shallow up to {30-50 cm} and land a fluffy flake of [bread](bait:bread) as near the reeds as you dare.',
      bite: 'The float skates across the surface instead of going under. [Strike](term:strike) low, against its direction.',
      mistake: 'Fishing beneath them. A rudd looks up and seldom follows a bait down.',
    },
    surface: {
      summary:
        'The way to find the biggest fish on a large water. Set a few [crusts](bait:bread) adrift and walk or row after them until something swirls.',
      leaderNote: 'It needs enough strength to bully a fish away from the rest at once.',
      cold: 'Crust goes untouched in the cold months, except by gulls. Use the sunken bait instead.',
      mild: 'Squeeze the bread lightly so that it hangs just below the film. Wary fish take that before a floating piece.',
      warm: 'Cast upwind of the swirls in the evening and let the crust sail in to the edge of the lilies.',
      bite: 'Small fish jostle the bread about. Wait for the single heavy boil that makes it vanish.',
      mistake:
        'Releasing a fish into the group you are working. It takes the others away with it, so carry it along the bank in the net.',
    },
    'dry-fly': {
      summary:
        'Rudd [rise](term:rise) freely and are not fussy about pattern, so they make ideal practice for a new fly fisher.',
      leaderNote: 'Sink the tip with a smear of mud, as floating nylon shows badly on a flat calm.',
      cold: 'Nothing will come to a floating fly. A [spider](lure:soft-hackle-spider) left to sink for ten seconds has a slim chance at noon.',
      mild: 'Drop a wetted black [spider](lure:soft-hackle-spider) ahead of cruising fish and let it fall without any pull.',
      warm: 'Land a [beetle](lure:foam-beetle) with a small plop in a gap in the pads. Twitch it once if nothing turns.',
      bite: 'A confident gulp, or a flash of gold where the sunken fly should be. Pause for a heartbeat and lift.',
      mistake:
        'Casting into the middle of the [shoal](term:shoal), where the smallest gets there first. Aim at the large ones on its fringe.',
    },
  },
  handling:
    'Hot weather and shallow water leave little oxygen in a keepnet, so let rudd go as you catch them. Rest a big one in the landing net first.',
  rules:
    'Few limits apply in Europe, though reed beds are often closed for nesting birds. In North America it is invasive, and may not be used as bait or moved alive in many places.',
};
