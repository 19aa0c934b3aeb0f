import type { FishText } from '@/types/fishGuide';

export const thicklipMullet: FishText = {
  summary:
    'The grey shape cruising under the boats in every summer harbour. It is said to be uncatchable, but [bread](bait:bread), light line and stealth will do it, and the fight goes on and on.',
  fieldMarks: [
    'A swollen upper lip with rows of tiny warts. The thin-lipped mullet lacks them.',
    'Two short [dorsal fins](term:dorsal-fin) with a wide gap, the first with four spines.',
    'Grey stripes along large-scaled silver sides.',
    'A broad, flat-topped head. A bright gold cheek spot means a golden grey mullet.',
  ],
  lookAlikes: {
    'sea-bass':
      'A [bass](fish:sea-bass) has a gaping mouth, sharp [gill covers](term:gill-cover) and no stripes. Fish that idle at the surface in full view and ignore your lure are nearly always mullet.',
  },
  habitat:
    'Marinas, creeks, tidal rivers and coves with rotting weed. At low water, look for the paired scrapes that their lips leave on the mud.',
  seasons: {
    spring:
      'They reappear in April in the warmest backwaters, and take a week or two to show interest in bait.',
    summer:
      'Groups bask and graze in the thinnest water, as far north as southern Norway and the western Baltic.',
    autumn:
      'They feed with less caution now. Big tides wash [maggots](bait:maggot) out of the weed heaps and draw them to the beach.',
    winter:
      'Northern fish leave for the south-west, where some feed all year along sheltered rocks.',
  },
  rhythm:
    'Mullet keep a timetable, passing the same spot at the same state of each tide. Early morning is best, before feet and engines disturb them.',
  diet: 'Mostly algae and the living film on mud, stones and hulls, along with tiny [ragworms](prey:ragworm), mud shrimps and [midge](insect:midge) larvae. Harbour fish learn to eat scraps.',
  setups: {
    float: {
      summary:
        'River tackle in salt water. Feed mashed [bread](bait:bread) a spoonful at a time, and do not cast until they are eating it.',
      leaderNote: 'They inspect everything, so go as fine as the mooring ropes allow.',
      cold: 'Fish a small flake just off the bottom beside the wall, and feed very sparingly.',
      mild: 'Pinch flake round the shank, leaving the edges fluffy, and set it {0.5-1.5 m} deep in the cloud of feed.',
      warm: 'When they are sucking at the surface, push all the shot up to the [waggler](rig:waggler) and offer a floating piece of crust.',
      bite: 'The float dithers and dips as they mouth the [bread](bait:bread). [Strike](term:strike) when it holds under or travels steadily.',
      mistake: 'Throwing in whole slices. That brings the gulls, and the mullet leave.',
    },
    feeder: {
      summary:
        'For windy days and running water, and often for the larger fish. Pack a [cage feeder](rig:cage-feeder) with liquidised [bread](bait:bread).',
      leaderNote: 'A short [hooklink](term:hooklink) keeps the flake among the crumbs.',
      cold: 'Cast to a deep pool that holds water at low tide, and refill only every twenty minutes.',
      mild: 'Lay a bed of feed on their route before the [flood](term:flood) arrives. Keep hitting the same place.',
      warm: 'Swing the feeder into the [margins](term:margin), in no more than knee depth, and sit well back from the edge.',
      bite: 'The [quivertip](term:quivertip) flickers for a while and then sweeps round. Pick up the rod only for the sweep.',
      mistake:
        'Bullying a fish that seems beaten. It always has another run, and the lip hold tears.',
    },
    fly: {
      summary:
        'Stalk wild mullet on sand flats with a tiny, red-tagged [shrimp fly](lure:shrimp-fly). Cast only to groups that are splashing and turning, since cruisers will not eat.',
      leaderNote: 'A long taper keeps the fly line’s shadow away from the [shoal](term:shoal).',
      cold: 'Wait for an afternoon tide to cover sun-heated sand, and look where a stream enters.',
      mild: 'Land the fly {2 m} up the current and let it wash into the fish with no pull at all.',
      warm: 'In slack water, twitch it past their noses in finger-length strips.',
      bite: 'The tip of the line stabs forward, and it is over in an instant. Draw it tight with your hand and be ready to see your backing.',
      mistake: 'Wading after them. Stand still and the tide will bring them round you.',
    },
  },
  handling:
    'Bring a long-handled net or a drop net, because light line will not lift one. The scales come away easily, so lay it on a wet [unhooking mat](term:unhooking-mat). A fish of {50 cm} is over ten years old and deserves to go back.',
  rules:
    'Minimum sizes are regional and often cover all grey mullets together. Ask before fishing in a marina, and check whether [groundbait](term:groundbait) is allowed there.',
};
