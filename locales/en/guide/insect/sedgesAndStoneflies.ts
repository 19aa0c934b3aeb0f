import type { ForageText } from '@/types/forage';

export const SEDGE_AND_STONEFLY_TEXT = {
  grannom: {
    summary:
      'The first sedge, or caddis fly, of the year. On mild April mornings it blows upriver in clouds like brown snow.',
    fieldMarks: [
      'Grey-fawn wings folded like a roof over a dark body.',
      'No tails, and a fluttering, moth-like flight.',
      'Females carry a bright green egg sac.',
    ],
    habitat:
      'Steady, medium to large rivers with beds of trailing weed. The season lasts about ten days on any one stretch.',
    stages: {
      larva: 'It lives in a slim, tapered case anchored to weed, and sieves food with its legs.',
      pupa: 'Green-bodied [pupae](term:pupa) ascend in midstream from mid-morning, and these are what the fish mostly take.',
      adult:
        'It flies off the instant it emerges, but spent females float down in the following days.',
    },
    matching:
      'Splashy [rises](term:rise) tempt you to fish dry, yet a size 14 green [soft-hackle spider](lure:soft-hackle-spider) just under the surface does better. Keep the [deer-hair sedge](lure:deer-hair-sedge) for the egg layers.',
  },
  'cinnamon-sedge': {
    summary:
      'A typical medium-sized caddis fly of late summer evenings. Its cased larva is eaten by almost every freshwater fish.',
    fieldMarks: [
      'Narrow, cinnamon-brown wings with a pale crescent on the rear edge.',
      'Feelers as long as the body, held straight forward.',
      'A green or tan body without tails.',
    ],
    habitat: 'Weedy lake shores and gentle rivers. The adults hide in bankside plants by day.',
    stages: {
      larva:
        'It trundles over the bottom in a tube of leaf pieces and sand, and fish swallow it case and all.',
      pupa: 'After cutting its way out, it rows to the surface or to a reed stem.',
      adult: 'Females skitter over the water near the bank as the light fails.',
    },
    matching:
      'Twitch a size 12 [deer-hair sedge](lure:deer-hair-sedge) along the reeds at dusk. By day, crawl a [gold-head nymph](lure:gold-head-nymph) over the bed, or offer a [caster](bait:caster) to [roach](fish:roach) and [chub](fish:chub).',
  },
  'great-red-sedge': {
    summary:
      'Europe’s largest caddis fly, the murrough of Ireland. It runs across lakes on midsummer nights, and big trout chase it down.',
    fieldMarks: [
      'As long as the top joint of your thumb.',
      'Mottled red-brown wings, with a black stripe on the female.',
      'It leaves a V-shaped wake on calm water.',
    ],
    habitat: 'Lakes and very slow rivers, over weed and silt in {1-5 m}.',
    stages: {
      larva: 'A hunter in a case up to {5 cm} long, made from a neat spiral of cut leaves.',
      pupa: 'It swims up strongly in open water around sunset.',
      adult: 'Newly emerged, it scurries towards land instead of flying.',
    },
    matching:
      'Grease a size 6 or 8 [deer-hair sedge](lure:deer-hair-sedge) and [strip](retrieve:strip) it so that it furrows the surface. Takes are violent, so use a [tippet](term:tippet) of {3.5 kg} or more.',
  },
  'large-stonefly': {
    summary:
      'A big, clumsy insect of tumbling rivers, and a sign of very clean water. Fish see far more of the [nymph](term:nymph) than of the adult.',
    fieldMarks: [
      'Four hard, glossy, veined wings laid flat along the back.',
      'Two stout tails and two long feelers.',
      'Males often have stunted wings and can only run.',
    ],
    habitat:
      'Boulder-strewn [riffles](term:riffle) in upland rivers. Empty skins on dry stones show that emergence has begun.',
    stages: {
      nymph:
        'The creeper hunts under rocks for up to three years, then walks ashore at night to shed its skin.',
      adult:
        'It hides among the shingle. Females return to scramble across the current as they lay.',
    },
    matching:
      'Tumble a heavy, dark [gold-head nymph](lure:gold-head-nymph) in size 6 to 10 through the pockets near the bank. At dusk, skate a large [deer-hair sedge](lure:deer-hair-sedge) over the rough water.',
  },
  'yellow-sally': {
    summary:
      'A small, bright stonefly that is on the wing in summer daylight. Trout and [grayling](fish:grayling) turn to it when few mayflies are about.',
    fieldMarks: [
      'A slim yellow body with two tails.',
      'Yellow-green wings held flat at rest, never upright.',
      'A slow, whirring flight in which all four wings show.',
    ],
    habitat: 'Gravelly and stony rivers, from the hills down to the lowlands.',
    stages: {
      nymph: 'A patterned, amber crawler that makes for the edges in late spring.',
      adult:
        'Females dip on to [riffles](term:riffle) in the afternoon and evening to wash off their eggs, and many drown.',
    },
    matching:
      'Let a yellow [soft-hackle spider](lure:soft-hackle-spider) in size 14 or 16 sweep through the tail of the broken water. A pale, slim [deer-hair sedge](lure:deer-hair-sedge) serves as the dry fly.',
  },
} satisfies Record<string, ForageText>;
