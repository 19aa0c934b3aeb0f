import type { FishText } from '@/types/fishGuide';

export const seaTrout: FishText = {
  summary:
    'A [brown trout](fish:brown-trout) that has gone to sea and turned silver. It hunts within wading distance of Baltic and North Sea beaches, then runs its home river to spawn.',
  fieldMarks: [
    'Black, often cross-shaped spots both above and below the [lateral line](term:lateral-line).',
    'A straight-edged tail on a thick wrist.',
    'The upper jaw ends behind the eye.',
    'Bright with loose scales at sea; brown with firm scales near [spawning](term:spawning).',
  ],
  lookAlikes: {
    salmon:
      'A sea trout is spotted well down the flank and has a square tail. A [salmon](fish:salmon) has few spots below the [lateral line](term:lateral-line), a slim wrist and a shallow fork.',
    'brown-trout':
      'Fresh from salt water it has none of the red spots or yellow belly of a resident [brown trout](fish:brown-trout). By autumn the two can be impossible to separate without reading a scale.',
    'rainbow-trout':
      'Escaped [rainbows](fish:rainbow-trout) turn just as silver in the sea, but keep rows of small spots right across the tail.',
  },
  habitat:
    'Shallow coast with a patchwork of sand, stones and bladderwrack, best where a current runs past. In rivers it hides by day under trees and hollow banks.',
  seasons: {
    spring:
      'Hungry fish come close in as the sea passes {4 C}. Dark-bottomed bays warm first, and swarming [ragworms](prey:ragworm) start a feast.',
    summer:
      'On the coast, fish by night from points with deep water near. The first runs enter the rivers and stir in the pool tails after dark.',
    autumn:
      'Cooling water brings them back to the beaches in daylight. Each spate draws more coloured fish upstream.',
    winter:
      'Fat, silver fish that skip [spawning](term:spawning) stay in [brackish](term:brackish) fjords and bays, since they bear cold better where there is less salt.',
  },
  rhythm:
    'Midday in the cold months, dawn and dusk in spring and autumn, darkness in summer. Rising water and a lively wave bring it closer.',
  diet: '[Shrimps](prey:brown-shrimp), [sticklebacks](prey:stickleback) and [gobies](prey:goby) along the shore, and [sand eels](prey:sand-eel), [sprats](prey:sprat) and [herring](fish:herring) as it grows. It eats very little once in the river.',
  setups: {
    spinning: {
      summary:
        'Long casts and a lot of walking find fish on an open coast. Cast, take three steps, and change beach after an empty hour.',
      leaderNote:
        'It takes the wear from barnacles and mussels that would part [braid](term:braid).',
      cold: 'Choose a light, slow-sinking [coastal wobbler](lure:coastal-wobbler) in pink or orange. Wind gently and let it hang for three seconds at a time.',
      mild: 'Wind briskly and stop dead two or three times in each cast. Make the last stop a rod’s length out, for the fish that has followed.',
      warm: 'Race a slim [spoon](lure:coastal-spoon) through the current off a point at sunrise. In the dark, draw a black lure evenly just below the surface.',
      bite: 'Often a nudge or two first. Stop winding for a second, and the real take comes as the lure drops or starts again.',
      mistake:
        'Wading straight out to the waist. The trout were in the knee-deep [gully](term:gully) you just walked through.',
    },
    bombarda: {
      summary:
        'A casting float lets a spinning rod fish a small fly far out. Reach for it when trout trail your lures in calm, clear water and turn away.',
      leaderNote:
        'About a rod’s length keeps the fly well behind the float’s wake and can still be cast.',
      cold: 'Use a slow-sinking float and a small pink [shrimp](lure:shrimp-fly). One turn of the handle every two seconds is fast enough.',
      mild: 'Make three quick turns and rest, so that a sandy-coloured fly darts and sinks over the edges of the weed.',
      warm: 'Put on a floating model and a dark [streamer](lure:baitfish-streamer) after sunset, and wind without stops across the reef.',
      bite: 'Light plucks that build to a pull. Do not [strike](term:strike) at the plucks; wind on until the fish has turned.',
      mistake:
        'Letting the cast land in a heap. Brake the line with a finger just before splashdown, and the fly swings out beyond the float.',
    },
    fly: {
      summary:
        'One outfit serves both sheltered shores and the river at night. On the coast, a line basket keeps loose coils out of the waves and weed.',
      leaderNote:
        'Go long in a flat calm, and short and stout in darkness; check often for wind knots.',
      cold: 'Creep a tiny [shrimp fly](lure:shrimp-fly) across a muddy bay in the afternoon. In a river, sink a bright [tube fly](lure:tube-fly) through the slow bends.',
      mild: '[Strip](retrieve:strip) in sharp pulls of {30 cm} with clear pauses. When [ragworms](prey:ragworm) swim, snake a brown [woolly bugger](lure:woolly-bugger) along instead.',
      warm: 'Learn the pool by day, and start only when the colour has gone from the grass. [Swing](retrieve:swing) a black and silver fly across the tail.',
      bite: 'Anything from a leaf-like touch to a snatch that takes line. Tighten with the hand and be ready to give way to the first leap.',
      mistake:
        'Starting too early on a summer river. One cast in the half-light can unsettle the pool for the night.',
    },
    'light-spinning': {
      summary:
        'The daytime method for a river that is dropping after rain and has cleared to the colour of tea.',
      leaderNote: 'Do not go finer: a fresh fish makes straight for the roots.',
      cold: 'Hang a [sinking minnow](lure:sinking-minnow) in the slow water on the inside of bends. Many fish now are thin [kelts](term:kelt), to be slipped back at once.',
      mild: 'Drop a [spinner](lure:inline-spinner) tight to the far bank, let it sink for a moment and bring it round deep with the blade just turning.',
      warm: 'In low water, creep up from below at daybreak and flick the smallest, dullest lure into the neck of each pool.',
      bite: 'A violent hit, commonly as the lure turns at the end of its arc. Have the [drag](term:drag) set to slip beforehand.',
      mistake: 'Treading heavily on a hollow bank. The fish are lying underneath it.',
    },
  },
  handling:
    'Silver fish shed scales at a touch, so unhook them in a rubber net without lifting or beaching them. Return coloured fish, which are about to spawn, and [kelts](term:kelt), which may spawn again. Both are poor eating.',
  rules:
    'Look up the minimum size, the autumn and winter closure, and the no-fishing zones around stream mouths. Rivers often need a migratory fish licence. In some areas only fish with a clipped [adipose fin](term:adipose-fin) may be kept.',
};
