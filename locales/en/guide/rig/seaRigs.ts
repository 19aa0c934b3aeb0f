import type { TyingText } from '@/types/knot';

export const SEA_RIGS = {
  'flying-collar': {
    summary:
      'A long boom holds a very long [trace](term:trace) clear of the lead, so that a light lure swims naturally in deep water. It is the classic rig for [pollack](fish:pollack), [saithe](fish:saithe) and [sea bass](fish:sea-bass) from a boat drifting over wrecks and reefs.',
    steps: [
      'Thread the main line through the boom, starting at the end with the clip, and hang the lead on the clip.',
      'Add a bead, then tie on a [swivel](term:swivel) with a [uni knot](knot:uni).',
      'Tie on the trace and the hook, and mount the lure or bait straight, so that it does not spin.',
      'Put the lure in the water first and lower the rig steadily. When it touches bottom, wind up slowly and count the turns to each take.',
    ],
    mistake:
      'Letting it fall freely. The trace streams up and wraps round the main line, so keep a thumb on the spool.',
  },
  'feather-string': {
    summary:
      'A row of small [feathers](lure:mackerel-feathers) or [sabiki](lure:sabiki) flies that looks like a shoal of [fry](term:fry). It takes [mackerel](fish:mackerel) and [herring](fish:herring) several at a time from a pier or a boat. Three hooks are easier to handle than six, and some waters limit the number.',
    steps: [
      'Buy a string ready made, or tie three [dropper loops](knot:dropper-loop) in stiff nylon, far enough apart that the hooks cannot meet.',
      'Push each loop through the eye of a feathered hook and over its bend.',
      'Tie a [swivel](term:swivel) to the top. At the bottom, loop on the lead with a [figure-of-eight loop](knot:figure-eight-loop).',
      'Tie the swivel to the main line. For hard casting, use a [shock leader](term:shock-leader) and a string that is just as strong.',
    ],
    mistake:
      'Casting a heavy lead on a light string made for lowering from a boat. It snaps, and the lead flies off along the pier.',
  },
  'pirk-and-dropper': {
    summary:
      'A heavy [pirk](lure:pirk) gets down fast, and a light lure above it looks like the prey that it is chasing. Use it from a drifting boat for [cod](fish:cod), [saithe](fish:saithe) and [ling](fish:ling). Take the [dropper](term:dropper) off among very large fish, as two at once can break the line.',
    steps: [
      'Tie a [dropper loop](knot:dropper-loop) about {10 cm} long near the middle of a thick nylon [leader](term:leader).',
      'Push the loop through the eye of a [rubber eel](lure:rubber-eel) and over its hook.',
      'Tie a [swivel](term:swivel) to the top and a strong [snap](term:snap) to the bottom, with [uni knots](knot:uni).',
      'Clip on the lightest pirk that keeps the line near vertical.',
    ],
    mistake:
      'Setting the dropper so low that the pirk can reach it. They hook each other on the drop, and you fish a tangle without knowing.',
  },
  'two-hook-flapper': {
    summary:
      'The everyday beach rig for flatfish, [whiting](fish:whiting) and whatever else is passing. Two baits swing freely above the lead and lie along the sand once you tighten up. It suits clean ground at short and medium range.',
    steps: [
      'Tie a lead link to a rig body that is as strong as your [shock leader](term:shock-leader).',
      'Thread on a crimp, a bead, a small [swivel](term:swivel), a bead and a crimp. Repeat for the second hook, then tie a strong swivel to the top.',
      'Close the crimps gently, one set near the top and one below the middle, leaving each swivel free to turn.',
      'Tie a [snood](term:snood) and a hook to each, short enough that the hooks cannot meet.',
      'Tie the rig to the shock leader. For a full cast, allow {4.5 kg} of strength for every {28 g} of lead.',
    ],
    mistake:
      'Crushing the crimps. They only need to grip, and a crimp that bites into the body makes it snap in the cast.',
  },
  'pulley-pennell': {
    summary:
      'Casts a large bait a long way, for [cod](fish:cod), rays and [smooth-hound](fish:smooth-hound). The bait is clipped behind the lead in flight and comes free on landing. A hooked fish pulls the lead up, clear of the rocks.',
    steps: [
      'Tie a bait clip to one end of a rig body that is as strong as your [shock leader](term:shock-leader), and hang the lead on it.',
      'Thread the body through the pulley and a bead, then tie a [swivel](term:swivel) to its other end.',
      'Tie a [snood](term:snood), a little shorter than the body, to the swivel. Slide one hook on to it and tie the second to the end.',
      'Thread the bait on the lower hook. Wrap the snood three times round the shank of the upper one, and nick it into the top of the bait.',
      'Tie the shock leader to the eye of the pulley, and hang the lower hook on the bait clip to cast.',
    ],
    mistake:
      'Burying the hook points in a big bait. Bind it into a slim sausage with bait elastic and leave both points standing clear.',
  },
  'boat-paternoster': {
    summary:
      'The lead is at the bottom and two baits stand out above it, clear of [snags](term:snag) and crabs. Bites come straight up the line. Use it at anchor or on a slow [drift](term:drift) for [haddock](fish:haddock), [whiting](fish:whiting) and [black bream](fish:black-bream), or tied heavier for [ling](fish:ling).',
    steps: [
      'Tie two [dropper loops](knot:dropper-loop) of {10-15 cm} in a stiff nylon [leader](term:leader), far enough apart that the baits cannot meet.',
      'Tie a [swivel](term:swivel) to the top. At the bottom, loop on the lead with a [figure-of-eight loop](knot:figure-eight-loop).',
      'Push each loop through the eye of a hook and over its bend. If the doubled line is too thick, loop on a short [snood](term:snood) and tie the hook to that.',
      'Over rough ground, hang the lead from a short piece of weaker line, so that a snag costs only the lead.',
    ],
    mistake:
      'Letting the line go slack once the lead is down. The rig collapses in a heap, so keep it just taut as the boat rises and falls.',
  },
  'sliding-boom': {
    summary:
      'A heavy [running ledger](rig:running-ledger) for the sea. The boom keeps the lead away from the [trace](term:trace), and lets a fish take line without lifting it. It pins a large bait to the bed for rays, [conger](fish:conger), [cod](fish:cod) and [sea bass](fish:sea-bass).',
    steps: [
      'Thread the line through the boom, and then through a large bead.',
      'Tie on a strong [swivel](term:swivel) with a [uni knot](knot:uni).',
      'Add the trace and the hook. Use a [snell knot](knot:snell), or crimps in wire and the thickest nylon.',
      'Clip on enough lead to hold bottom. From a boat, lower it slowly so that the tide carries the trace clear.',
    ],
    mistake:
      'Striking with a [circle hook](term:circle-hook), which pulls it out of the mouth. Let the rod bend, then just start winding.',
  },
} satisfies Record<string, TyingText>;
