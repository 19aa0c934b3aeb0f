import type { FishText } from '@/types/fishGuide';

export const brownTrout: FishText = {
  summary:
    'Europe’s native trout, at home in anything from a moorland trickle to a great lake. It holds a station, watches what the current brings and bolts at a careless footstep.',
  fieldMarks: [
    'Black and red spots, many in pale rings, on golden-brown flanks.',
    'A square tail with few spots or none.',
    'An [adipose fin](term:adipose-fin), often edged with orange.',
    'A jaw that reaches past the back of the eye.',
  ],
  lookAlikes: {
    'sea-trout':
      'They are one species. The resident fish keeps its yellow belly and red spots, while a [sea trout](fish:sea-trout) comes back silver with black ones and darkens only after weeks in the river.',
    salmon:
      'Small trout are easily confused with young [salmon](fish:salmon), which must go back. The trout has a blunter tail, a longer jaw and an orange-tipped [adipose fin](term:adipose-fin).',
    'rainbow-trout':
      'Look at the tail: nearly plain on a brown trout, covered in black spots on a [rainbow](fish:rainbow-trout).',
    'brook-trout':
      'A brown trout has dark spots on a lighter body. The [brook trout](fish:brook-trout) has no black spots, and its back is marbled with pale lines.',
  },
  habitat:
    'Cool, clean rivers and lakes with gravel streams to breed in. A good lie has slow water to rest in, fast water close by to bring food, and a root or rock to hide under.',
  seasons: {
    spring:
      'Lean fish feed in slower water around midday, when [large dark olives](insect:large-dark-olive) and [March browns](insect:march-brown) come off. In lakes they patrol the stony shallows.',
    summer:
      'After the [mayfly](insect:green-drake), sport moves to the evening. By day they lie in broken water and shade, or go deep in lakes.',
    autumn:
      'They turn aggressive and start upstream towards the gravel. Most seasons close now, before [spawning](term:spawning).',
    winter:
      'Spent fish rest in the deep pools. Do not wade on patches of clean gravel, where the eggs lie buried until spring.',
  },
  rhythm:
    'It feeds when its food moves: the warmest hours in spring, dusk in summer. The largest hunt after dark, or as the river clears after rain.',
  diet: 'Mostly [shrimps](prey:freshwater-shrimp), [nymphs](term:nymph) and [midges](insect:midge) taken below the surface, and winged flies during a [hatch](term:hatch). Big trout switch to [minnows](prey:minnow) and [bullheads](prey:bullhead).',
  setups: {
    'light-spinning': {
      summary:
        'The quickest way to learn where trout lie. Walk upstream with a few small lures and give each likely spot three casts.',
      leaderNote:
        'A long, clear length keeps the visible [braid](term:braid) away from sharp eyes.',
      cold: 'Cast a [spoon](lure:casting-spoon) across the deepest part of the pool, let it sink and allow it to flutter round with hardly any winding.',
      mild: 'Cast a [spinner](lure:inline-spinner) up and across, and wind just faster than the current so that the blade turns. On a lake, work along the shore that the wind blows on to.',
      warm: 'Twitch a [sinking minnow](lure:sinking-minnow) through white water and under trees at daybreak. Stop when the water passes about {19 C}.',
      bite: 'A sudden rap, and the fish is on or gone. Keep the rod low and bent, because a jumping trout throws a lure easily.',
      mistake:
        'Walking up to the edge to look. Make the first cast from well back, at the water by your own bank.',
    },
    'dry-fly': {
      summary:
        'For fish that you can see [rising](term:rise). Match the size of the insect first, its outline second and its colour last.',
      leaderNote:
        'Rub the shine and grease off the last {30 cm} so that it does not glint on calm water.',
      cold: 'Wait beside a smooth run between noon and three. Cover any rising fish with an olive [parachute dun](lure:parachute-dun) in size 14.',
      mild: 'From below and to one side, drop the fly {1 m} above the fish with a little slack. Let it float well past before you lift off.',
      warm: 'Plop a [beetle](lure:foam-beetle) under the branches in the morning. At nightfall, skate a [sedge](lure:deer-hair-sedge) across the tail of the pool.',
      bite: 'The fly disappears in a ring. Let the trout turn down, then lift: at once for small fish, after a full second for large ones.',
      mistake:
        'Changing flies when the trouble is the line towing the fly across the current. Move your feet or [mend](term:mend) first.',
    },
    nymph: {
      summary:
        'When nothing shows on top, trout are still eating near the stones. A weighted [nymph](term:nymph) below an indicator goes down to them.',
      leaderNote: 'Set the indicator at one and a half times the depth of the water.',
      cold: 'Trundle a heavy [caddis grub](lure:caddis-grub) through slow, deep water. Repeat each line several times, as a cold trout will not move far.',
      mild: 'Cast a [gold-head](lure:gold-head-nymph) up the [seam](term:seam) and gather line as it returns. Let it lift at the end, like an insect swimming up.',
      warm: 'Change to a small [pheasant tail](lure:pheasant-tail-nymph) and a tuft of wool. Pick the pockets behind stones in the fastest [riffles](term:riffle).',
      bite: 'The indicator dips, stalls or slips sideways. Flick the rod downstream every time, even when you suspect a stone.',
      mistake: 'Fishing over their heads. If the fly never ticks the bottom, add depth or weight.',
    },
    fly: {
      summary:
        'A streamer tempts the old fish-eaters that ignore insects. Choose it in high or tinted water, at dusk, and in a good wave on a lake.',
      leaderNote: 'Keep it short, or the fly rides up above the sunken tip of the line.',
      cold: '[Swing](retrieve:swing) a black [woolly bugger](lure:woolly-bugger) slowly through the belly of the pool, taking a step down after each cast.',
      mild: 'Hit the far bank within a hand’s width and pull the fly away in sharp strips, like a [minnow](prey:minnow) flushed from cover.',
      warm: 'Go out before sunrise and draw a dark fly across the shallows, where big trout have been hunting overnight.',
      bite: 'A wrench, or a nip and then a second hit. Keep stripping until the weight is there.',
      mistake: 'Slowing down for a following fish. Real prey flees, so speed up.',
    },
    trotting: {
      summary:
        'Where bait is allowed, a [worm](bait:earthworm) under a float is the method for a river coloured by rain. Use it when you mean to keep a fish for the table.',
      leaderNote: 'Slightly lighter nylon at the hook gives way first among rocks and roots.',
      cold: 'Set the bait to brush the bottom of the slowest pool, and hold the float back to half the speed of the stream.',
      mild: 'Run the float from the neck of the pool down the line of bubbles. In a spate, try the slack by your feet instead.',
      warm: 'In low water use one small worm and the least shot that will sink it. Kneel well upstream and fish only the rough runs.',
      bite: 'The float stabs under. Tighten immediately, to hook the trout in the lip.',
      mistake:
        'Carrying on among undersized fish. They swallow worms and die of it, so move or change to a lure.',
    },
  },
  handling:
    'Wet your hands, use a rubber net and keep the fish in the water while you slip the hook out. Never squeeze it behind the gills. Single [barbless](term:barbless) hooks make release a matter of seconds.',
  rules:
    'Nearly all rivers close from autumn to spring. Permits often set a size and bag limit, and many allow only fly or ban natural bait.',
};
