import type { FishText } from '@/types/fishGuide';

export const horseMackerel: FishText = {
  summary:
    'Also called scad, this is a small member of the jack family and no true [mackerel](fish:mackerel). It comes into lit harbours after dark and is great fun on the lightest rod you own.',
  fieldMarks: [
    'A row of bony plates along the whole [lateral line](term:lateral-line), which dips sharply halfway.',
    'A very large eye and a papery mouth that shoots forward.',
    'A black spot on the edge of the [gill cover](term:gill-cover).',
    'Two sharp spines ahead of the [anal fin](term:anal-fin).',
  ],
  lookAlikes: {
    mackerel:
      '[Mackerel](fish:mackerel) have tiger stripes and a row of finlets before the tail. Scad are plain grey-green and rough to the touch.',
    herring:
      'A [herring](fish:herring) has one soft fin on its back and sheds scales on your hand. Scad have two, and the first is spiny.',
  },
  habitat:
    'By day they hang in tight [shoals](term:shoal) over reefs and wrecks. At night they patrol quays and marinas, just on the dark side of the lamplight.',
  seasons: {
    spring:
      'Still well offshore in the north. Biscay and the western Channel see the first of them.',
    summer:
      'They reach the North Sea and Skagerrak by July, often swimming underneath the [mackerel](fish:mackerel).',
    autumn:
      'Mild, dark evenings bring the biggest [shoals](term:shoal) of the year into the harbours.',
    winter:
      'They leave as the sea drops below about {10 C}. A few big ones hang on in deep southern ports.',
  },
  rhythm:
    'The hour after sunset is the busiest, with a second flurry before dawn. A bright moon spreads them out and weakens the pull of the lamps.',
  diet: '[Krill](prey:krill), small [shrimps](prey:brown-shrimp) and the [fry](term:fry) of [sprats](prey:sprat) and [sand eels](prey:sand-eel), sucked in one at a time. Larger scad also take baby [squid](prey:squid).',
  setups: {
    finesse: {
      summary:
        'A tiny [pin-tail](lure:pin-tail) sinking slowly through the edge of the light. Clear, pink and luminous bodies all work.',
      leaderNote: 'Anything thicker stops so small a lure from falling naturally.',
      cold: 'Use a {3 g} head, count it nearly to the harbour floor and inch it back.',
      mild: 'Give two flicks of the tip, then hold still for five seconds while the lure swings down on a taut line.',
      warm: 'When they dimple the surface, go down to {1 g} and wind just under it as slowly as you can.',
      bite: 'A single faint tick, or the lure’s weight disappears. Set the hook with a quick turn of the wrist.',
      mistake:
        'Screwing the [drag](term:drag) down. The sides of the mouth are thin as tissue and rip under a firm pull.',
    },
    feathering: {
      summary:
        'A [sabiki](lure:sabiki) lowered to daytime [shoals](term:shoal). A soft rod loses far fewer on the way up.',
      leaderNote:
        'Those big eyes notice the heavy line of ordinary [feathers](lure:mackerel-feathers).',
      cold: 'Tip each hook with a crumb of fish and hold the string almost still beside a deep wreck.',
      mild: 'Stop {3-5 m} above the reef, shiver the rod tip and wait. Come up one turn and shiver it again.',
      warm: 'Add lead to get through the [mackerel](fish:mackerel) quickly, and fish the lower half of the echo.',
      bite: 'A trembling pull, gentler than a [mackerel](fish:mackerel)’s. Wind slowly and do not lift the rod.',
      mistake:
        'Swinging a full string aboard against your legs. Every fish on it is armed with spines.',
    },
    float: {
      summary:
        'For nights when they follow a lure without taking it. Fit a small chemical light to the float.',
      leaderNote: 'Leave it free of shot so that the bait wafts down.',
      cold: 'Set the depth to fish {1 m} off the bottom in the deepest berth, with a piece of [ragworm](bait:ragworm).',
      mild: 'Begin at {3 m} and let the float wander from the light into the shadow.',
      warm: 'Fish at {1.5 m} and flick in a spoonful of minced fish every few minutes to hold the [shoal](term:shoal).',
      bite: 'The light slides sideways and blurs as it sinks. A gentle lift is enough.',
      mistake:
        'Casting into the brightest patch. The [fry](term:fry) are there, but the scad attack from outside it.',
    },
  },
  handling:
    'Hold it from the head end with a damp cloth, smoothing the fins back. The plates near the tail and the spines by the vent both draw blood. It is good grilled on the day.',
  rules:
    'A minimum size applies in EU and British waters. The likelier obstacle is the harbour itself, as many forbid fishing from pontoons or at night.',
};
