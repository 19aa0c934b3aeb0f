import type { LureText } from '@/types/lure';

export const SOFT_PLASTICS = {
  'paddle-tail-shad': {
    summary:
      'A soft fish whose tail kicks even at a crawl. The weight of its [jig head](term:jig-head) sets the depth, and it can imitate almost any prey fish.',
    action: 'The tail thumps and the body rolls, both as you wind and as it sinks.',
    shines:
      'Nearly everywhere, and above all for [zander](fish:zander), [perch](fish:perch), [pike](fish:pike) and [cod](fish:cod) near the bottom in cool water.',
    leave: 'In dense weed with an open hook, or when fish are chasing fast at the surface.',
    rigging:
      'Thread it dead straight, with the hook coming out just short of halfway along the back. Add a [stinger](term:stinger) on long bodies, and a [wire trace](rig:wire-trace) for [pike](fish:pike).',
    mistake:
      'Using too heavy a head. Choose the lightest with which you can still tell when it lands.',
    instead:
      'A [pin-tail](lure:pin-tail) when fish are sluggish, or a [curly-tail grub](lure:curly-tail-grub) for a softer action.',
  },
  'curly-tail-grub': {
    summary:
      'A stubby, ribbed soft body with a sickle-shaped tail. It passes for a small fish, a leech or a tadpole.',
    action: 'The tail ripples at the least movement, even on a head too light to work a paddle.',
    shines:
      'For [perch](fish:perch), [walleye](fish:walleye) and [zander](fish:zander) in canals, harbours and slow rivers. It is hard to fish it wrongly.',
    leave: 'When fish want a big meal, or when small ones keep nipping off the tail.',
    rigging:
      'Put it on a round [jig head](term:jig-head) with the tail curling away from the hook point, so that the two do not catch.',
    mistake:
      'Bunching the body on the hook, which makes it spin. Lay the hook alongside first to see where it should come out.',
    instead:
      'A [paddle-tail shad](lure:paddle-tail-shad) for more thump, or a [marabou jig](lure:marabou-jig) in very cold water.',
  },
  'pin-tail': {
    summary:
      'A slim soft fish that tapers to a point or a small fork. It imitates [fry](term:fry) hovering just off the bottom.',
    action:
      'It has no beat of its own. The tail quivers with the current and the tremor of your hand.',
    shines:
      'In cold or clear water and on hard-fished canals, once you know where the [perch](fish:perch) or [zander](fish:zander) are.',
    leave: 'When you still have to find the fish, or in muddy water.',
    rigging:
      'Hook it lightly through the nose on a [drop-shot rig](rig:drop-shot), {20-50 cm} above the weight. From a boat, use a [jig head](term:jig-head).',
    mistake: 'Shaking it too much. Keep the weight still, and at times do nothing at all.',
    instead:
      'A [paddle-tail shad](lure:paddle-tail-shad) to search, or a [finesse stick](lure:finesse-stick) for fish that feed nose down.',
  },
  'soft-jerkbait': {
    summary:
      'A long, slim soft fish, used with little or no weight. It imitates a dying [bleak](prey:bleak) or a drifting [sand eel](prey:sand-eel).',
    action:
      'It darts unpredictably when twitched, then sinks slowly and level with a faint shiver.',
    shines:
      'In calm, clear shallows and over weed, for [sea bass](fish:sea-bass), [largemouth bass](fish:largemouth-bass) and [pike](fish:pike) that shy from noise.',
    leave: 'In strong wind or deep water, where you lose touch with it.',
    rigging:
      'Mount it straight on an [offset hook](term:offset-hook) with the point lying against its back. Use a [wire trace](rig:wire-trace) for [pike](fish:pike).',
    mistake:
      'Fishing it too fast. Most takes come as it sinks, and show only as a twitch of the line.',
    instead:
      'A [suspending minnow](lure:suspending-minnow) in a wind, or a [stick worm](lure:stick-worm) for a slower fall.',
  },
  'stick-worm': {
    summary:
      'A plain, pen-shaped soft worm made heavy with salt. It resembles nothing much, yet [largemouth bass](fish:largemouth-bass) seldom let it reach the bottom.',
    action: 'It sinks level, with both ends shimmying. That fall is its whole action.',
    shines: 'Beside jetties, reeds and fallen trees in calm, shallow water from spring onwards.',
    leave: 'In wind, current or deep water, and when you have a lot of bank to search.',
    rigging:
      'Use no weight. Hook it through the middle in open water, or lengthways on an [offset hook](term:offset-hook) in cover.',
    mistake:
      'Letting it fall on a tight line, which stops the shimmy. Leave slack but watch it, because fish swallow this lure quickly.',
    instead:
      'A [finesse stick](lure:finesse-stick) in deeper water, or a [spinnerbait](lure:spinnerbait) when the wind rises.',
  },
  'ribbon-worm': {
    summary:
      'A long soft worm that ends in a flat, curling ribbon. It suggests a leech, a lamprey or a young [eel](fish:eel).',
    action: 'The tail swims as it falls, and waves gently when the worm is dragged along.',
    shines:
      'For [largemouth bass](fish:largemouth-bass) on deep weed edges and in sunken brush in summer. At sea it takes [pollack](fish:pollack) over wrecks.',
    leave: 'In cold fresh water, where the tail moves more than any living thing does.',
    rigging:
      'Use a [Texas rig](rig:texas) in cover and a [Carolina rig](rig:carolina) on open bottom. At sea, fish it on a [flying collar](rig:flying-collar).',
    mistake:
      'Moving it with the reel. Draw it with the rod, so that you can tell a stone from a bite.',
    instead:
      'A [soft craw](lure:soft-craw) for tight cover, or a [deep crankbait](lure:deep-crankbait) to find the [shoal](term:shoal) first.',
  },
  'soft-craw': {
    summary:
      'A soft body with legs and two broad claws. It imitates a [crayfish](prey:crayfish) in fresh water and a [shore crab](prey:shore-crab) in the sea.',
    action: 'The claws flap as it scoots along, and lift as if in defence when it stops.',
    shines:
      'On stony bottoms and around timber, for [perch](fish:perch), [smallmouth bass](fish:smallmouth-bass) and [ballan wrasse](fish:ballan-wrasse).',
    leave: 'When fish are hunting in midwater, or over deep silt that hides it.',
    rigging:
      'Mount it on a [Texas rig](rig:texas) with the claws trailing, because a [crayfish](prey:crayfish) flees backwards.',
    mistake: 'Hopping it high. Keep it within a hand’s width of the bottom and let it rest often.',
    instead:
      'A [skirted jig](lure:skirted-jig) for more bulk, or a [paddle-tail shad](lure:paddle-tail-shad) if they are eating fish.',
  },
  'soft-tube': {
    summary:
      'A hollow soft cylinder with a fringe of tentacles. It passes for a [goby](prey:goby) or [crayfish](prey:crayfish) on the bottom, and for a dying fish above it.',
    action: 'It spirals down on a slack line, and the fringe flares at each stop.',
    shines:
      'Dragged over rock and sand for [smallmouth bass](fish:smallmouth-bass), or jigged in white over deep water for [lake trout](fish:lake-trout).',
    leave: 'In muddy water, where it makes too little stir, and in weed if the hook is bare.',
    rigging:
      'Push a slim [jig head](term:jig-head) inside it and poke the eye out through the wall. A [swivel](term:swivel) above the [leader](term:leader) takes out the twist.',
    mistake: 'Waiting for a knock. The take often feels only soft and heavy, like a wet leaf.',
    instead:
      'A [finesse stick](lure:finesse-stick) for shy fish, or a [soft craw](lure:soft-craw) among snags.',
  },
  'soft-larva': {
    summary:
      'A tiny ribbed soft grub, often scented. It imitates a [maggot](bait:maggot), a [bloodworm](bait:bloodworm) or a [damselfly](insect:damselfly) [nymph](term:nymph).',
    action: 'It trembles and sinks slowly, with hardly any action of its own.',
    shines:
      'For [rainbow trout](fish:rainbow-trout), [perch](fish:perch) and [bluegill](fish:bluegill) that ignore anything larger, in open water or through the ice.',
    leave: 'In wind, coloured water or strong current.',
    rigging:
      'Thread it on a [jig head](term:jig-head) of {0.5-2 g} with very fine line, or hang it under a small float.',
    mistake: 'Striking hard. Simply lift and wind, or the fine hook tears out.',
    instead:
      'A [marabou jig](lure:marabou-jig) for more movement, or a [trout spoon](lure:trout-spoon) to cover more water.',
  },
  'finesse-stick': {
    summary:
      'A stubby, buoyant soft worm on a light mushroom-shaped head, known as a Ned rig. It looks like a small creature feeding nose down.',
    action: 'It glides to the bottom and stands there on its head, swaying.',
    shines:
      'In clear, cold or hard-fished water, when [perch](fish:perch) and [smallmouth bass](fish:smallmouth-bass) refuse everything else.',
    leave: 'In weed, among jagged rocks, or in a wind that bows the line.',
    rigging:
      'Use a [jig head](term:jig-head) of {2-5 g} with a small open hook, on fine [braid](term:braid) and [fluorocarbon](term:fluorocarbon). Keep stretchy bodies in their own bag, as they melt other plastics.',
    mistake: 'Adding weight in order to feel it. The slow fall is what gets the bite.',
    instead:
      'A [pin-tail](lure:pin-tail) held above silt or debris, or a [soft craw](lure:soft-craw) in cover.',
  },
} satisfies Record<string, LureText>;
