import type { FishText } from '@/types/fishGuide';

export const bluegill: FishText = {
  summary:
    'The hand-sized sunfish on which most Americans learn. It bites all day beside any dock, and fights in tight circles with its flat side against you.',
  fieldMarks: [
    'A solid black flap on the [gill cover](term:gill-cover). A red spot there means a pumpkinseed or redear.',
    'A dark smudge at the back of the [dorsal fin](term:dorsal-fin).',
    'A saucer-shaped body with a very small mouth.',
    'A blue jaw line, faint bars and a yellow to rust-red breast.',
  ],
  lookAlikes: {
    'black-crappie':
      'A [crappie](fish:black-crappie) is speckled black on silver, with a big mouth and no ear flap.',
  },
  habitat:
    'Warm, quiet, weedy water of any size. Little ones crowd the bank, while the best fish stay a step deeper.',
  seasons: {
    spring:
      'They enter canals and dark-bottomed bays first. At about {20 C} the males dig colonies of nests that look like a honeycomb.',
    summer:
      'Nesting repeats in waves. Between them, the large fish hang off the deep side of the weed.',
    autumn: 'Groups collect round brush and whichever plants are still green.',
    winter: 'They stay in standing weed until it rots, then move out over soft mud.',
  },
  rhythm:
    'A daylight feeder that suits family hours. The last two before sunset bring bigger ones to the top.',
  diet: 'It sucks in [midge](insect:midge) larvae, [water fleas](prey:water-flea) and [damselfly](insect:damselfly) nymphs one by one, and any [ant](insect:flying-ant) or cricket that lands.',
  setups: {
    float: {
      summary:
        'A scrap of [worm](bait:earthworm) under a pencil-thin float seldom waits long. The long hook shank gives you something to hold when unhooking.',
      leaderNote: 'Bluegill study a bait from close up, and thin line gets more of them.',
      cold: 'Suspend two [maggots](bait:maggot) just off the bottom by deep brush and keep them still.',
      mild: 'Set the bait {50-100 cm} down and begin at the outer edge of a colony or weed bed, so as not to scare the rest.',
      warm: 'Slide the stop up to {3-4 m} and fish outside the weed, or in the darkest shade of a dock.',
      bite: 'The float jiggles, then goes down or sideways. A small lift hooks it.',
      mistake:
        'A big round bobber and a whole worm. They peck the hook bare without ever sinking it.',
    },
    'dry-fly': {
      summary:
        'A rubber-legged [foam bug](lure:foam-beetle) on a summer evening often outfishes bait. Short, untidy casts are good enough.',
      leaderNote: 'A stout tip pulls flies back out of lily pads and does not twist.',
      cold: 'Tie on a [gold-head](lure:gold-head-nymph), let it sink well and crawl it back along the sunniest bank.',
      mild: 'Let a [wet spider](lure:soft-hackle-spider) sink over sandy shallows, with a tiny pull every few seconds.',
      warm: 'Splat the bug under overhanging branches and count to ten. Wiggle its legs once and count again.',
      bite: 'A sound like a kiss. Wait until the fly is really under before you raise the rod.',
      mistake:
        'Moving the fly too soon. A good bluegill hangs beneath it, staring, for longer than you would think.',
    },
    ice: {
      summary:
        'Tiny tungsten jigs and a very soft tip make this the most popular fish on the ice. Ice is weaker near reeds and docks, so test it there.',
      leaderNote:
        'Stretch it between your hands first, as a jig that spins on twisted line is refused.',
      cold: 'Quiver a [jig](lure:mormyshka) and [maggot](bait:maggot) down into a pocket in the weed. Stop just above the fish and make it come up.',
      mild: 'After ice-out the same jigs work well beneath a small float in the bays.',
      warm: 'Lower a [soft larva](lure:soft-larva) over the side of a boat to fish suspended off the weed line.',
      bite: 'The rhythm of the tip changes, nothing more. Lift quickly, before it blows the jig out.',
      mistake:
        'Staying on a hole full of small ones. Big bluegill keep their own company, so drill on.',
    },
  },
  handling:
    'Slide your hand back from the head to fold the spines, and show children how before they grab. Keep middling fish for the pan and return the big males, whose presence stops a pond from stunting.',
  rules:
    'Usually open all year with a generous combined limit for sunfish. Some lakes set a much lower one to grow larger fish.',
};
