import type { LureText } from '@/types/lure';

export const SEA_LURES = {
  pirk: {
    summary:
      'A heavy bar of bright metal with a hook at one end. It imitates a [herring](fish:herring) or a small [saithe](fish:saithe).',
    action: 'It plummets, then leaps and tumbles as you raise and lower the rod.',
    shines:
      'From a drifting boat over reefs and wrecks, for [cod](fish:cod), [saithe](fish:saithe) and [ling](fish:ling). Nothing gets down faster in a strong tide.',
    leave: 'In shallow kelp, or when fish are picking small food off the bottom.',
    rigging:
      'Use [braid](term:braid) and {1 m} of heavy [monofilament](term:monofilament). Allow about {30 g} for every {10 m} of depth, and more on a fast [drift](term:drift).',
    mistake:
      'Letting it drag. Wind up two turns as soon as it touches, and keep the lifts smooth, since wild sweeps foul-hook fish.',
    instead:
      'A [slow jig](lure:slow-jig) on a gentle drift, or a [giant shad](lure:giant-shad) to pick out larger fish.',
  },
  'slow-jig': {
    summary:
      'A leaf-shaped metal jig, flat on one side and keeled on the other, with hooks on short cords. It imitates a crippled fish.',
    action: 'It kicks on to its side at the top of each lift, then rocks and slides down slowly.',
    shines:
      'On a slow [drift](term:drift) over deep ground, when [cod](fish:cod), [pollack](fish:pollack) and [haddock](fish:haddock) ignore a hard-worked lure.',
    leave: 'When wind or tide pulls the line far from upright. It then stops fluttering.',
    rigging:
      'Tie the [leader](term:leader) to the solid ring that holds the hooks. Thin [braid](term:braid) and a springy rod do the work.',
    mistake: 'Holding it on a tight line as it falls. Drop the rod tip and let it go.',
    instead:
      'A [pirk](lure:pirk) when the boat moves fast, or a [soft sand eel](lure:soft-sand-eel) for fish well off the bottom.',
  },
  'casting-jig': {
    summary:
      'A small, slim, dense metal fish made for distance. It matches a [sprat](prey:sprat) or a [sand eel](prey:sand-eel).',
    action: 'It flickers along on a fast retrieve and flutters down when you stop.',
    shines:
      'From rocks, piers and beaches when [mackerel](fish:mackerel), [saithe](fish:saithe) or [sea bass](fish:sea-bass) are chasing far out, and into any headwind.',
    leave: 'In shallow, weedy ground and after dark, when fish want something slow.',
    rigging:
      'Use thin [braid](term:braid) and a [leader](term:leader) strong enough for hard casting. A single hook snags less and makes unhooking quick.',
    mistake: 'Fishing only the top. Count it down to a new depth on each cast.',
    instead:
      'A [soft sand eel](lure:soft-sand-eel) to slow down, or [mackerel feathers](lure:mackerel-feathers) to find a [shoal](term:shoal).',
  },
  'mackerel-feathers': {
    summary:
      'A string of three to six hooks dressed with feather or tinsel, above a sinker. Together they look like a little [shoal](term:shoal) of [fry](term:fry).',
    action: 'They dart up together on the lift and sink together on the drop.',
    shines:
      'From piers, rocks and boats in summer, for [mackerel](fish:mackerel) to eat or to use as bait.',
    leave:
      'Over kelp, on a crowded pier with no room to cast, or when you mean to release what you catch.',
    rigging:
      'Tie the top [swivel](term:swivel) to your line and clip a sinker to the bottom. Casting needs a [shock leader](term:shock-leader), and three hooks are easier to handle than six.',
    mistake:
      'Catching more than you can use. [Mackerel](fish:mackerel) seldom survive being handled, so stop when you have enough.',
    instead:
      'A [sabiki](lure:sabiki) when the prey is tiny, or a [casting jig](lure:casting-jig) for sport with one fish at a time.',
  },
  sabiki: {
    summary:
      'A string of very small, bright hooks with slips of fish skin and glowing beads. It imitates [krill](prey:krill) and the smallest [fry](term:fry).',
    action: 'The wings glint and tremble as the string sinks.',
    shines:
      'For [herring](fish:herring) off quays and bridges in spring and autumn, and for [horse mackerel](fish:horse-mackerel) under harbour lights.',
    leave:
      'Among big [mackerel](fish:mackerel) or [saithe](fish:saithe), which break its fine [droppers](term:dropper).',
    rigging:
      'Use the lightest sinker that keeps the string straight. Tie the string on before you draw the hooks from the packet, and check how many hooks are allowed.',
    mistake:
      'Jerking hard. [Herring](fish:herring) have soft mouths, so lift gently and wind evenly.',
    instead:
      '[Mackerel feathers](lure:mackerel-feathers) for stronger fish, or a single small [pin-tail](lure:pin-tail) for shy ones.',
  },
  'soft-sand-eel': {
    summary:
      'A long, thin soft body on a pointed head, usually with a small paddle. It is a close copy of a [sand eel](prey:sand-eel).',
    action:
      'It swims with a quick, tight shiver and dives head first, as the real one does when it makes for the sand.',
    shines:
      'Over reefs, wrecks and sandbanks in a running tide, for [pollack](fish:pollack) and [sea bass](fish:sea-bass).',
    leave: 'In water churned brown by a storm, where its slim outline goes unseen.',
    rigging:
      'Use a long [fluorocarbon](term:fluorocarbon) [leader](term:leader), and a head just heavy enough for the tide. In kelp choose one with a hidden [offset hook](term:offset-hook).',
    mistake:
      'Striking at the first plucks. Keep winding at the same speed until the rod pulls over.',
    instead:
      'A [casting jig](lure:casting-jig) for distance, or a [sea minnow](lure:sea-minnow) over very shallow reef.',
  },
  'rubber-eel': {
    summary:
      'A length of coloured tube on a long, cranked hook with a [swivel](term:swivel). It suggests a [sand eel](prey:sand-eel) or a swimming [ragworm](prey:ragworm).',
    action: 'The bend makes it twirl and wriggle whenever water flows past.',
    shines:
      'Above a [pirk](lure:pirk) for [cod](fish:cod), [saithe](fish:saithe) and [pollack](fish:pollack), or towed slowly behind a small boat.',
    leave:
      'Where small [saithe](fish:saithe) seize it before it gets down, and over wrecks, where each extra hook is another [snag](term:snag).',
    rigging:
      'Hang one to three on short, stiff [dropper loops](knot:dropper-loop), well apart. A [mackerel strip](bait:mackerel-strip) on the hook also tempts [ling](fish:ling) and [tusk](fish:tusk).',
    mistake:
      'Using too light a [leader](term:leader). Two good fish pulling against each other will break it.',
    instead:
      'An [octopus skirt](lure:octopus-skirt) with bait in deep water, or a [soft sand eel](lure:soft-sand-eel) on lighter tackle.',
  },
  'giant-shad': {
    summary:
      'A soft fish as long as your forearm, on a very heavy head. It imitates the [saithe](fish:saithe) and [herring](fish:herring) that big predators eat.',
    action:
      'The large tail beats slowly and hard. The [drift](term:drift) of the boat alone keeps it swimming.',
    shines:
      'For [halibut](fish:halibut) over sand in a tide, and for big [cod](fish:cod) beneath [shoals](term:shoal) of [saithe](fish:saithe).',
    leave: 'Where the fish are small, or on a rod that cannot work its weight.',
    rigging:
      'Use a [leader](term:leader) of {1-1.2 mm} [monofilament](term:monofilament) and forged rings. Fasten any [stinger](term:stinger) to the head, never just to the rubber.',
    mistake:
      'Pumping it like a [pirk](lure:pirk). Swim it well clear of the bottom, and wind it halfway up now and then, as [halibut](fish:halibut) follow far.',
    instead:
      'A [pirk](lure:pirk) when you cannot hold bottom, or a [soft sand eel](lure:soft-sand-eel) where the prey is small.',
  },
  'octopus-skirt': {
    summary:
      'A soft hood with a fringe of tentacles, slipped over a hook. It imitates a small [squid](prey:squid).',
    action:
      'The fringe opens and closes with each lift. It weighs nothing, so a sinker has to carry it.',
    shines:
      'In deep, dark water with a strip of fish on the hook, for [redfish](fish:redfish), [tusk](fish:tusk), [ling](fish:ling) and [cod](fish:cod).',
    leave: 'In clear shallows, where a slim and natural lure does better.',
    rigging:
      'Put a bead inside the head to keep it off the hook, and hang it from a [dropper loop](knot:dropper-loop) above a [pirk](lure:pirk) or sinker.',
    mistake: 'Burying the hook point in a lump of bait. Use a slim strip, hooked once.',
    instead:
      'A [rubber eel](lure:rubber-eel) in a fast tide, or a [slow jig](lure:slow-jig) fished alone over rough ground.',
  },
  'coastal-spoon': {
    summary:
      'A slim, thick spoon built to fly far from the shore. It imitates a [sand eel](prey:sand-eel) or a small [herring](fish:herring).',
    action: 'It wriggles quickly just below the surface, and spins or flutters when you stop.',
    shines:
      'On open, windy coasts for [sea trout](fish:sea-trout), and for [garfish](fish:garfish) and [mackerel](fish:mackerel) when they arrive.',
    leave: 'In knee-deep bays in winter, where it sinks too fast to be fished slowly.',
    rigging:
      'Use thin [braid](term:braid) and {1 m} of [fluorocarbon](term:fluorocarbon). A model that slides on the line, with a bead before the hook, loses fewer jumping fish.',
    mistake: 'Standing in one place. Fan out a few casts, take ten steps and cast again.',
    instead:
      'A [coastal wobbler](lure:coastal-wobbler) to slow down, or a [shrimp fly](lure:shrimp-fly) for fish that only follow.',
  },
  'coastal-wobbler': {
    summary:
      'A slim, lipless, slow-sinking lure of plastic or wood. It imitates a [sand eel](prey:sand-eel) or a [stickleback](prey:stickleback).',
    action:
      'It snakes lazily and hangs almost level in the pause, so it can be fished slowly over weed and stones.',
    shines:
      'For [sea trout](fish:sea-trout) over shallow, patchy ground, above all in the cold water of winter and early spring.',
    leave: 'Off deep rocks or in heavy surf, where it rides too high.',
    rigging:
      'Use a [fluorocarbon](term:fluorocarbon) [leader](term:leader) and a small [snap](term:snap). A single hook on two split rings holds well and picks up little weed.',
    mistake:
      'Wading straight in. Fish the water by the shore first, and pause once more just before you lift out.',
    instead:
      'A [coastal spoon](lure:coastal-spoon) in wind and waves, or a [shrimp fly](lure:shrimp-fly) in a flat calm.',
  },
  'sea-minnow': {
    summary:
      'A long, slim plug with a small lip and sliding weights for casting. It imitates a [sand eel](prey:sand-eel), a [smelt](prey:smelt) or a young [mullet](fish:thicklip-mullet).',
    action: 'It rolls along just under the surface and grips well in broken water.',
    shines:
      'For [sea bass](fish:sea-bass) and [striped bass](fish:striped-bass) over shallow reef on a rising tide, and wound very slowly after dark.',
    leave: 'When the water is full of loose weed, or the fish are deep.',
    rigging:
      'Use [braid](term:braid), {1 m} of [fluorocarbon](term:fluorocarbon) against the rocks, and a strong [snap](term:snap). Rinse the hooks in fresh water afterwards.',
    mistake:
      'Always casting at the horizon. These fish hunt in the wash, so cast along the shore and through each [gully](term:gully).',
    instead:
      'A [soft jerkbait](lure:soft-jerkbait) among weed, or a [casting jig](lure:casting-jig) in an onshore wind.',
  },
  'flatfish-spoon': {
    summary:
      'A heavy, hookless spoon with a baited hook trailing behind it. It looks like a small flatfish making off with a worm.',
    action: 'It flashes and kicks up puffs of sand, which curious fish come to inspect.',
    shines:
      'On clean sand by day, from a drifting boat or a pier, for [flounder](fish:flounder), [plaice](fish:plaice) and [dab](fish:dab).',
    leave: 'Over rock or weed, and at night, when a still bait does better.',
    rigging:
      'Tie a [snood](term:snood) of {20-40 cm} behind it with a few beads and a long-shanked hook. Bait it with [ragworm](bait:ragworm) or [lugworm](bait:lugworm).',
    mistake:
      'Striking at the first rattle. Stop, give a little line, and lift when the pull is steady.',
    instead:
      'A small scented [curly-tail grub](lure:curly-tail-grub) if you have no bait, or a [soft sand eel](lure:soft-sand-eel) for [turbot](fish:turbot).',
  },
} satisfies Record<string, LureText>;
