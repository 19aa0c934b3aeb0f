import type { BaitText } from '@/types/bait';

export const FRESHWATER_BAIT_TEXT = {
  earthworm: {
    summary:
      'The one bait that every freshwater fish knows. Big lobworms suit [perch](fish:perch), [tench](fish:tench) and [chub](fish:chub), and small red worms suit [bream](fish:bream); all are at their best in coloured water.',
    getting:
      'Pick lobworms off a short lawn on a mild, wet night, using a dim torch. Dig red worms from compost, or buy a tub.',
    keeping:
      'Store them in damp moss or torn newspaper at {5-12 C}, with air holes. Remove any damaged worm, as one dead one kills the rest.',
    steps: [
      'Match the hook to the worm: size 4 to 8 for a lobworm, 12 to 16 for a red worm.',
      'Push the point through the body near the thick collar.',
      'For a long cast, pass it through once more, {1 cm} farther along.',
      'Leave the tail free and the point showing. On a [barbless](term:barbless) hook, add a sliver of rubber band as a stop.',
    ],
    mistake: 'Stitching it into a ball. It can no longer wriggle, and it blocks the hook.',
  },
  maggot: {
    summary:
      'The larva of the bluebottle, and the surest way to get a bite from [roach](fish:roach), [dace](fish:dace), [perch](fish:perch) or [grayling](fish:grayling). It does not select for size.',
    getting:
      'Tackle shops sell them white or dyed. About {300 g} covers hook bait and [loose feed](term:loose-feed) for a short session.',
    keeping:
      'Refrigerate them in maize meal, in a ventilated box. Keep the rain out, because wet maggots climb the sides.',
    steps: [
      'Take a fine hook of size 16 to 20 for one, or 12 to 14 for a bunch.',
      'Squeeze gently until a little frill stands out at the blunt end, by the two dark spots.',
      'Nick the point through that frill only.',
      'Check that it still wriggles. If it has burst, the hook is blunt or went too deep.',
    ],
    mistake:
      'Casting out a sucked, stretched skin after a missed bite. Put on a new one every time.',
  },
  caster: {
    summary:
      'A [maggot](bait:maggot) that has just turned into a chrysalis. Its crisp shell picks out the larger [roach](fish:roach), [chub](fish:chub) and [bream](fish:bream).',
    getting:
      'Order them fresh from a shop. Or let [maggots](bait:maggot) turn in damp sawdust and sieve them twice a day.',
    keeping:
      'Seal them in a bag in the fridge, and cover them with water on the bank. In the air they darken and begin to float.',
    steps: [
      'Pick a golden one and a fine hook of size 16 or 18.',
      'Pierce the blunt end without crushing it.',
      'Turn the shell round the bend until most of the hook is inside.',
      'When fish are bold, hook one or two lightly by the tip instead.',
    ],
    mistake:
      'Throwing in the dark floaters, which lead the [shoal](term:shoal) away. Save them for the hook, where they offset its weight.',
  },
  bloodworm: {
    summary:
      'The thin red larva of a [midge](insect:midge), not the marine worm sold under this name in America. It tempts [roach](fish:roach), [perch](fish:perch) and [whitefish](fish:whitefish) in the coldest water and through the ice.',
    getting:
      'Buy it from a match-fishing or aquarium shop. Some fisheries ban it, and it gives some people a rash.',
    keeping: 'Spread it thinly in damp newspaper at {2-5 C}.',
    steps: [
      'Use the finest wire hook, in size 20 to 24, or a tiny [mormyshka](lure:mormyshka).',
      'Lay one larva on a wet fingertip.',
      'Slip the point through the darker segment just behind the head.',
      'Lower it into the water instead of casting.',
    ],
    mistake: 'Using an ordinary hook. Thick wire drains the larva to a colourless thread.',
  },
  sweetcorn: {
    summary:
      'Cheap, bright and too big for the smallest fish. It is a warm-water favourite for [tench](fish:tench), [carp](fish:carp) and [crucian carp](fish:crucian-carp).',
    getting:
      'Any tinned or frozen corn will do. Dried maize is different and must be soaked and boiled first.',
    keeping:
      'Tip it into a tub at home and keep it wet, so that the grains stay plump. Freeze what is left.',
    steps: [
      'Choose an unbroken grain and a size 12 to 16 hook.',
      'Go in at the rounded end and follow the bend round.',
      'Bring the point out through the side.',
      'For [carp](fish:carp), put two or three grains on a [hair rig](rig:hair-rig).',
    ],
    mistake:
      'Feeding the whole tin. Corn fills fish quickly, and a dozen grains at a time is enough.',
  },
  bread: {
    summary:
      'Soft, white and easy to see, it sinks slowly as flake and floats as crust. [Chub](fish:chub), [roach](fish:roach), [rudd](fish:rudd), [carp](fish:carp) and [mullet](fish:thicklip-mullet) all take it.',
    getting:
      'Buy the freshest sliced white loaf for flake, and an unsliced one for crust. Stale slices can be soaked and mashed as feed.',
    keeping: 'Leave it in its bag, out of the sun, and take out one slice at a time.',
    steps: [
      'Tear a coin-sized piece from the middle of a slice.',
      'Fold it round the shank of a size 6 to 12 hook.',
      'Pinch hard at the eye only, leaving the rest fluffy over the bend.',
      'For crust, pass the hook in through the brown side, turn it and bring it back out. Dip it once for casting weight.',
    ],
    mistake: 'Squeezing all of it into a pellet, which turns to hard dough and masks the point.',
  },
  boilie: {
    summary:
      'A ball of egg paste, boiled to give it a skin that small fish cannot break. It waits all night for a [carp](fish:carp), [tench](fish:tench) or [barbel](fish:barbel).',
    getting:
      'Start with a bag of {15 mm} shelf-life baits, in a fishmeal or a sweet flavour. Buoyant pop-ups are for fishing over weed and silt.',
    keeping:
      'Shelf-life baits last for months if sealed and dry. The frozen kind goes mouldy about three days after thawing.',
    steps: [
      'Push a baiting needle through the centre.',
      'Catch the loop of a [hair rig](rig:hair-rig) on the needle and slide the bait on to the hair.',
      'Put a plastic stop in the loop and pull the bait back against it.',
      'Check for a gap of about {5 mm} between the bait and the bend of the hook.',
    ],
    mistake: 'Putting it on the hook itself. It is too hard for the point to pull through.',
  },
  pellet: {
    summary:
      'Compressed fish feed that leaks an oily scent as it softens. Stocked [carp](fish:carp) are reared on it, and [barbel](fish:barbel), [bream](fish:bream) and [wels](fish:wels) soon learn.',
    getting:
      'Buy {2-4 mm} pellets as feed and {6-14 mm} ones for the hook, or larger for catfish. Some fisheries allow only their own.',
    keeping: 'Keep them dry, cool and away from mice. Throw them out when they smell rancid.',
    steps: [
      'Tie a [hair rig](rig:hair-rig) with a small latex band in its loop.',
      'Stretch the band open with a banding tool or fine tweezers.',
      'Seat it round the middle of a hard pellet, so that the bait hangs just below the bend.',
      'Thread large, drilled pellets on the hair with a stop. Only soft ones go straight on the hook.',
    ],
    mistake: 'Piling in oily pellets in winter, when fish can hardly digest them.',
  },
  'luncheon-meat': {
    summary:
      'Fatty tinned pork with a strong smell. A big lump is the classic bait for [barbel](fish:barbel) and [chub](fish:chub) in a warm, brown river.',
    getting:
      'Choose a firm kind from the grocer. Frying the cubes briefly with curry powder toughens them.',
    keeping: 'Chill the tin before cutting it, and keep the pieces covered and in the shade.',
    steps: [
      'Cut a cube of {1-3 cm}, or tear off a ragged piece.',
      'Push a size 4 to 8 hook right through, bend first.',
      'Give the hook a quarter turn and draw it back into a corner of the meat.',
      'Slip a short piece of grass stem under the bend to stop it cutting through.',
    ],
    mistake: 'Punching out the cast. The meat flies off unseen, and you sit behind a bare hook.',
  },
  'cheese-paste': {
    summary:
      'A pungent, home-made bait for winter [chub](fish:chub). They track it down in the dark and in water too cold for much else.',
    getting:
      'Knead equal weights of shortcrust pastry, grated mature cheese and blue cheese until smooth.',
    keeping:
      'Wrap it and refrigerate it, or freeze it between trips. It only improves as it gets smellier.',
    steps: [
      'Work a walnut-sized piece in your fingers until it is soft.',
      'Put a scrap of crust or cork on the bend of a size 4 to 8 hook, for grip.',
      'Mould the paste round that and the shank.',
      'Press it back from the point.',
    ],
    mistake:
      'Mixing it stiff in a warm kitchen. Cold water sets it like soap, so test it in the river and soften it with margarine.',
  },
  deadbait: {
    summary:
      'A dead fish, whole or cut, for predators that hunt by smell. Use [roach](fish:roach) or [smelt](prey:smelt) for [pike](fish:pike) and [zander](fish:zander), and [mackerel](fish:mackerel), [herring](fish:herring) or [menhaden](prey:menhaden) at sea.',
    getting:
      'Buy them frozen from a tackle shop or fresh from a fishmonger. Many waters allow freshwater fish as bait only if caught there, and size limits still apply.',
    keeping: 'Freeze them straight and singly wrapped. Carry only what you need, in a cool bag.',
    steps: [
      'Pierce the flanks to let out scent and to empty the [swim bladder](term:swim-bladder).',
      'For casting with two [trebles](term:treble), fix the upper one firmly in the root of the tail.',
      'Nick the lower one into the flank, no farther forward than the middle.',
      'With one large hook, go up through both lips of a whole fish, or once through the skin of a chunk.',
      'Clear any scales from the points.',
    ],
    mistake:
      'Waiting for the fish to swallow it. With [trebles](term:treble), tighten as soon as the line moves steadily.',
  },
  minnow: {
    summary:
      'A finger-length dead fish, worked to look injured or left on the bottom. It singles out large trout, [perch](fish:perch) and [chub](fish:chub).',
    getting:
      'Where the rules allow, trap a few [minnows](prey:minnow) from the water you are fishing and kill each with a sharp tap. Otherwise buy them preserved.',
    keeping:
      'Use fresh ones the same day or the next. Packed in coarse salt, they toughen and last for months.',
    steps: [
      'Take a size 4 to 8 single hook, or a light [jig head](term:jig-head).',
      'Pass the point up through the chin and out of the top of the skull.',
      'With a plain hook, pinch a large [split shot](term:split-shot) on the line just ahead of the nose.',
      'Draw it through the water to see that it darts and flutters.',
    ],
    mistake:
      'Carrying bait fish from one water to another. Even dead ones spread parasites and disease.',
  },
} satisfies Record<string, BaitText>;
