import type { LureText } from '@/types/lure';

export const SPOONS = {
  'casting-spoon': {
    summary:
      'A dished, pear-shaped plate of metal with a hook at its broad end. Its flash suggests a wounded [roach](fish:roach) or any other silver fish.',
    action:
      'It rocks from side to side as you wind and flutters down when you stop. A thick spoon runs deeper than a thin one of the same length.',
    shines:
      'For searching big, open water, above all in a wind that spoils the cast of everything else.',
    leave:
      'In thick weed, or when cold fish want something that hangs still. It has to keep moving or it sinks.',
    rigging:
      'Clip its split ring to a [snap](term:snap) with a [swivel](term:swivel), or it will twist the line. Use a [wire trace](rig:wire-trace) wherever [pike](fish:pike) live.',
    mistake:
      'Winding so fast that it spins. Watch it at your feet and keep to the speed at which it only rocks.',
    instead:
      'A [weedless spoon](lure:weedless-spoon) if it keeps fouling, or a [paddle-tail shad](lure:paddle-tail-shad) to go slower and deeper.',
  },
  'slender-spoon': {
    summary:
      'A long, narrow spoon with a shallow S-bend, shaped like a [smelt](prey:smelt) or [sand eel](prey:sand-eel). It is the classic spinning lure for [salmon](fish:salmon).',
    action:
      'It darts and flickers in a tight wobble, and keeps its course in a current that would spin a broad spoon.',
    shines: 'On wide rivers in high water, and off windy lake shores where distance counts.',
    leave:
      'In low, clear summer water, where its splash and flash alarm fish, and in slow shallows, where it hits bottom.',
    rigging:
      'Put a ball-bearing [swivel](term:swivel) {1 m} up the line. Some rivers require a single hook in place of the [treble](term:treble).',
    mistake:
      'Winding hard against the current, which lifts it over the fish. Let the flow work it and wind only as it slows.',
    instead:
      'A [sleeved spinner](lure:sleeved-spinner) for casting upstream, or a [floating minnow](lure:floating-minnow) over the shallow tail of a pool.',
  },
  'weedless-spoon': {
    summary:
      'A spoon with one hook fixed in its hollow and a springy wire guard over the point. It passes for a small fish slipping through the stems.',
    action: 'It sways lazily with the hook upwards and slides over reeds, pads and branches.',
    shines:
      'In reedy bays from late spring on, when [pike](fish:pike) lie where no [treble](term:treble) can follow.',
    leave: 'In open water. The guard costs you takes, so do not pay that price without need.',
    rigging:
      'Set the guard just above the hook point and keep the point needle sharp. Use a [wire trace](rig:wire-trace) with a small [snap](term:snap), on [braid](term:braid) strong enough to pull a fish out of weed.',
    mistake: 'Striking at the swirl. Wait until you feel the weight, then strike hard.',
    instead:
      'A [hollow frog](lure:hollow-frog) where weed covers the surface, or a [spinnerbait](lure:spinnerbait) along the outer edge.',
  },
  'trout-spoon': {
    summary:
      'A fingernail of painted metal with a fine single hook. Trout take it for [fry](term:fry) or a swimming [nymph](term:nymph), or simply out of curiosity.',
    action: 'It wobbles at a crawl and sinks like a falling leaf.',
    shines:
      'On stocked ponds and small clear streams. Newly stocked [rainbow trout](fish:rainbow-trout) chase bright colours, and turn to dull ones once they have seen a few.',
    leave: 'In wind or heavy current. It weighs too little to cast far or stay down.',
    rigging:
      'It needs an ultralight rod, fine line and the smallest [snap](term:snap) you can open, with no [swivel](term:swivel). Set the [drag](term:drag) lightly.',
    mistake:
      'Fishing one depth all day. Add two seconds to the [countdown](term:countdown) on each cast until you find the fish.',
    instead:
      'A [micro crankbait](lure:micro-crankbait) holds one depth more slowly, and a [soft larva](lure:soft-larva) tempts fish that only nip.',
  },
  'trolling-spoon': {
    summary:
      'A long spoon stamped from very thin sheet, too light to cast. Behind a boat it mimics a [smelt](prey:smelt), [sprat](prey:sprat) or small [herring](fish:herring).',
    action: 'It flutters and kicks out at {3-5 km/h} and has almost no depth of its own.',
    shines:
      'For [salmon](fish:salmon) and [lake trout](fish:lake-trout) scattered over deep water, often close to the [thermocline](term:thermocline) in summer.',
    leave: 'From the bank, or without some way of taking it down and knowing how deep it runs.',
    rigging:
      'Run it behind a downrigger, diving plane or sinker, on at least {2 m} of [leader](term:leader) with a ball-bearing [swivel](term:swivel).',
    mistake:
      'Setting it below the fish on the sounder. They hunt upwards, so run it a little above them.',
    instead:
      'A [deep-diving minnow](lure:deep-diving-minnow) gets down unaided, and a [slender spoon](lure:slender-spoon) can be trolled shallow with no added weight.',
  },
  'jigging-spoon': {
    summary:
      'A thick, nearly flat slab of metal for fishing straight below a boat. It imitates a dying fish falling out of a [shoal](term:shoal).',
    action:
      'It jumps on the lift, then tips over and flashes on the way down. Most takes come as it falls.',
    shines:
      'When the sounder shows [perch](fish:perch), [walleye](fish:walleye) or [lake trout](fish:lake-trout) packed under prey fish in deep water.',
    leave:
      'When fish are shallow or spread out. Also when you mean to release [perch](fish:perch) or [zander](fish:zander) and they lie deeper than about {10 m}, as the change in pressure can kill them.',
    rigging:
      'Join a stiff [fluorocarbon](term:fluorocarbon) [leader](term:leader) to [braid](term:braid) with a [swivel](term:swivel). The stiffness keeps the hook from catching the line.',
    mistake:
      'Lowering it on a tight line, which kills the flutter. Follow it down with just a little slack.',
    instead:
      'A [blade bait](lure:blade-bait) if the water is coloured, or a [pin-tail](lure:pin-tail) if fish look but will not hit.',
  },
} satisfies Record<string, LureText>;
