import type { FishText } from '@/types/fishGuide';

export const ling: FishText = {
  summary:
    'The longest of the [cod](fish:cod) family, built like an eel and toothed like a [pike](fish:pike). It lurks in deep wrecks and broken rock, and seldom refuses a fresh fillet.',
  fieldMarks: [
    'Two [dorsal fins](term:dorsal-fin), the first short and the second very long.',
    'White edges to the fins, and a dark spot at the back of the first dorsal.',
    'A chin [barbel](term:barbel) longer than the width of the eye.',
    'A marbled, bronze-green body ending in a separate, rounded tail.',
  ],
  lookAlikes: {
    tusk: 'A [tusk](fish:tusk) is stouter and has one unbroken fin along its back. On a ling there is a clear gap after the first short fin.',
    conger:
      'A [conger](fish:conger) has no [barbel](term:barbel), and its fins run together round a pointed tail. The ling has a proper tail fin.',
    burbot:
      'The [burbot](fish:burbot) is its freshwater relative, with a flatter head and a tube on each nostril. Ling need full-strength sea water, so the two never meet.',
  },
  habitat:
    'Wrecks from about {50 m} down, and the terraces and feet of steep rock slopes. A hard shelf beside much deeper water is worth several drifts.',
  seasons: {
    spring:
      'Large females collect on offshore plateaus before [spawning](term:spawning). May gives the best odds of one over {20 kg}.',
    summer:
      'Settled weather lets boats reach distant wrecks. On one that is seldom fished, ling are first to the bait.',
    autumn:
      'They scatter along the deep edges and feed well. Freeze some [mackerel](fish:mackerel) now for the months without it.',
    winter:
      'The fish are still there if you can get to them. Deep fjord walls offer shelter from the wind.',
  },
  rhythm:
    'Little light reaches them, so the hour counts for less than the current. Choose [neap tides](term:neap-tide) and light winds, when the line hangs straight.',
  diet: 'Almost wholly fish: [whiting](fish:whiting), pouting, small [cod](fish:cod), [herring](fish:herring) and [mackerel](fish:mackerel), with some [squid](prey:squid).',
  setups: {
    'boat-bait': {
      summary:
        'A whole side of [mackerel](fish:mackerel) drifted just above the [snags](term:snag). Use only one hook over a wreck, and tie the lead on with weaker line so that it breaks away.',
      leaderNote:
        'Very thick [monofilament](term:monofilament) withstands the fangs without the kinks of wire.',
      cold: 'Hold the bait steady {1 m} off the bottom and give it ten minutes. Slide luminous tube over the [dropper](term:dropper).',
      mild: '[Drift](term:drift) from the top of the slope towards the deep, touching down every half minute and winding up two turns.',
      warm: 'Surface warmth does not reach them, but it brings fresh bait. Catch [mackerel](fish:mackerel) on the way out and fish one with its backbone removed.',
      bite: 'Several rough tugs as it works along the bait. Lower the tip, wait for a solid pull, then wind hard for the first {10 m}.',
      mistake: 'Letting the lead trail along the ground. It finds the wreck before a ling does.',
    },
    pirking: {
      summary:
        'A baited [pirk](lure:pirk) stays under the boat when the [drift](term:drift) is too quick for a bait rig. Put a strip on its hook and another on the [octopus skirt](lure:octopus-skirt).',
      leaderNote: 'A ling rolls as it comes up and drags the line across its teeth.',
      cold: 'Knock the [pirk](lure:pirk) on the rock twice, raise it {50 cm} and hold it there for a slow count of fifteen.',
      mild: 'Lift gently and lower under control, always within {3 m} of the bottom.',
      warm: 'Drop fast and without stopping, to get past the [saithe](fish:saithe) in midwater. Work the scour on the downtide side of the wreck.',
      bite: 'A crunch during the pause, followed by heavy writhing. [Strike](term:strike) once, firmly.',
      mistake:
        'Jigging as briskly as for [cod](fish:cod). Ling aim slowly and miss a lure that will not wait.',
    },
  },
  handling:
    'Never put a hand in the mouth or deep under the gills; use long pliers. [Barotrauma](term:barotrauma) pushes the stomach out of nearly every ling, and few survive release. Catch what you will eat and then fish for something else.',
  rules:
    'EU and British waters have a minimum size, and the species is red-listed in Sweden. The slimmer, big-eyed blue ling of very deep water is depleted and may have rules of its own. Some wrecks and coral reefs are closed to fishing.',
};
