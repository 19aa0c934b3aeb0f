import type { FishText } from '@/types/fishGuide';

export const dace: FishText = {
  summary:
    'A slim, darting fish of bright, shallow rivers. It seldom passes {300 g}, and nothing will sharpen your reflexes faster.',
  fieldMarks: [
    'A slender, silver body with a narrow head.',
    'A small mouth, slightly under the snout, and a yellow eye.',
    'Hollow edges to the [dorsal fin](term:dorsal-fin) and [anal fin](term:anal-fin).',
    'Pale, yellowish lower fins.',
  ],
  lookAlikes: {
    chub: 'A [chub](fish:chub) of the same size has a much bigger mouth, a blackish tail and rounded, orange lower fins.',
    roach:
      'Red in the eye and fins means [roach](fish:roach), which is also deeper through the shoulder.',
  },
  habitat:
    'Clean, lively water over gravel, from [trout](fish:brown-trout) streams down to the top of the tide. Look below weirs and where a shallow starts to deepen.',
  seasons: {
    spring:
      'It is among the first to spawn, at night on stony shallows, and is thin for some weeks after.',
    summer: 'Large [shoals](term:shoal) dimple the fast water, often where it is only shin-deep.',
    autumn: 'They fall back into even runs and compete fiercely for feed.',
    winter:
      'The females grow pigeon-chested and reach their top weight. In a flood, try the mouths of side streams.',
  },
  rhythm: 'Busy throughout daylight, with a burst at the surface on any mild evening.',
  diet: 'Tiny things carried by the stream: [blackfly](insect:blackfly) larvae, [midges](insect:midge), small [olives](insect:blue-winged-olive) and young [shrimps](prey:freshwater-shrimp).',
  setups: {
    trotting: {
      summary:
        'A light float and a steady trickle of [maggots](bait:maggot) can bring a bite on every run. Keep the fish close, where you can hit them.',
      leaderNote: 'A short one puts the last shot near the hook, so bites show sooner.',
      cold: 'Ease one [maggot](bait:maggot) or a disc of [bread](bait:bread) through the deeper, steadier water just above the gravel.',
      mild: 'Feed half a dozen grubs slightly downstream and let the float go through with them unchecked.',
      warm: 'Set it at {40-60 cm} in the quick water. Thread the maggot up the shank so that they cannot nip its tail.',
      bite: 'A flicker, gone in an instant. Keep the line nearly straight to the float and react to anything.',
      mistake: 'Throwing feed upstream. The fish race up to meet it and end up above your hook.',
    },
    'dry-fly': {
      summary:
        'Dace [rise](term:rise) all through hot afternoons when [trout](fish:brown-trout) will not. Hooking one in three is good going.',
      leaderNote: 'Lay it out straight, since slack costs the moment you need.',
      cold: 'Swap to a tiny [pheasant tail](lure:pheasant-tail-nymph) and watch the end of the line in slow water.',
      mild: 'Let a dark [spider](lure:soft-hackle-spider) come round on a tight line across the tail of a pool, and they hook themselves.',
      warm: 'Wade in below the dimples and put a size 18 [parachute](lure:parachute-dun) over them on a short cast.',
      bite: 'A tiny splash. Tighten with the line hand as you see it.',
      mistake:
        'A fly that is too bushy. They knock it about and drown it without getting it into their mouths.',
    },
  },
  handling:
    'It is delicate and wriggles hard, so unhook it over the water. A [barbless](term:barbless) hook can be shaken free without touching the fish.',
  rules:
    'River closed seasons apply, and a few regions protect it during its early [spawning](term:spawning). In Ireland it is an invader and must not be moved.',
};
