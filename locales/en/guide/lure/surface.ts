import type { LureText } from '@/types/lure';

export const SURFACE_LURES = {
  popper: {
    summary:
      'A floating plug with a cupped face. It sounds like a fish snatching prey at the surface, and then lies there like the victim.',
    action: 'A short tap makes it spit and gulp while hardly moving forwards.',
    shines:
      'On warm dawns and dusks beside one likely spot, or wherever [perch](fish:perch) or [sea bass](fish:sea-bass) are scattering [fry](term:fry).',
    leave: 'In cold water, and in waves big enough to drown its sound.',
    rigging:
      'Use a [monofilament](term:monofilament) [leader](term:leader) and a loop. [Fluorocarbon](term:fluorocarbon) sinks and drags the nose under. For [pike](fish:pike) use short, light wire.',
    mistake: 'Striking at the splash. Wait until the line pulls tight.',
    instead:
      'A [walking bait](lure:walking-bait) to cover more water, or a [soft jerkbait](lure:soft-jerkbait) for fish that swirl without taking.',
  },
  'walking-bait': {
    summary:
      'A cigar-shaped floating plug with no lip, weighted at the tail. It imitates a small fish skittering along the top.',
    action: 'Worked in rhythm, it zigzags across the surface and clicks at each turn.',
    shines:
      'Over shallow reefs and flats in a light ripple, for [sea bass](fish:sea-bass), [perch](fish:perch) and [asp](fish:asp). In clear water it calls fish up from well below.',
    leave: 'In rough, cold or muddy water, and among floating weed.',
    rigging:
      'Use [braid](term:braid), a short [monofilament](term:monofilament) [leader](term:leader) and a loop, so that the nose can swing freely.',
    mistake:
      'Stopping when a fish misses it. Keep the rhythm and the fish will usually come again.',
    instead:
      'A [popper](lure:popper) in choppier water, or a [soft jerkbait](lure:soft-jerkbait) just below it.',
  },
  'prop-bait': {
    summary:
      'A floating plug with a propeller or a revolving tail. It could be a crippled fish, a duckling or a swimming vole.',
    action: 'It sputters and plops along a straight line, so fish find it easy to hit.',
    shines:
      'In a ripple or coloured water in summer, for [pike](fish:pike), [muskellunge](fish:muskellunge) and [smallmouth bass](fish:smallmouth-bass). It takes no skill to work.',
    leave: 'Among floating leaves and weed, which jam the propeller, and in cold water.',
    rigging:
      'Use [braid](term:braid) and a short [wire trace](rig:wire-trace) with a [swivel](term:swivel). Check before each cast that the propeller turns freely.',
    mistake: 'Winding until the whole body rolls. Listen for the deepest plop and hold that speed.',
    instead:
      'A [buzzbait](lure:buzzbait) among stems, or a [walking bait](lure:walking-bait) in a flat calm.',
  },
  'hollow-frog': {
    summary:
      'A soft, hollow [frog](prey:frog) with a double hook lying snug against its back. The body collapses when a fish bites.',
    action: 'It slides over pads and matted weed, and nods or zigzags in the gaps.',
    shines:
      'In high summer, when [largemouth bass](fish:largemouth-bass) and [pike](fish:pike) shelter under cover too thick for any other lure.',
    leave: 'In open water, where lures with bare hooks land far more of the fish that strike.',
    rigging:
      'Use heavy [braid](term:braid) and a stiff rod, with a short [wire trace](rig:wire-trace) where there are [pike](fish:pike). Squeeze the water out every few casts.',
    mistake:
      'Striking as the water erupts. Wait until the lure has gone and you feel weight, then strike hard upwards.',
    instead:
      'A [weedless spoon](lure:weedless-spoon) where the weed thins, or a [popper](lure:popper) along its open edge.',
  },
  'surface-crawler': {
    summary:
      'A plump floating plug with hinged wings or a wide cupped plate. It imitates a mouse, [frog](prey:frog) or big moth paddling for the shore.',
    action: 'It waddles from side to side with a regular gurgle, at a very low speed.',
    shines:
      'On still, warm nights, when [largemouth bass](fish:largemouth-bass), [chub](fish:chub) and [wels](fish:wels) hunt by sound.',
    leave: 'In waves or fast current, which trip it over.',
    rigging:
      'Tie it to stout [monofilament](term:monofilament), or to wire where there are [pike](fish:pike). Have a head torch and pliers ready before you unhook a fish in the dark.',
    mistake: 'Varying the pace at night. An even beat is what lets a fish home in on it.',
    instead:
      'A [prop bait](lure:prop-bait) in a breeze, or a [jointed minnow](lure:jointed-minnow) wound slowly enough to leave a wake.',
  },
} satisfies Record<string, LureText>;
