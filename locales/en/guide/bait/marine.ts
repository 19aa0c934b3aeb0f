import type { BaitText } from '@/types/bait';

export const MARINE_BAIT_TEXT = {
  lugworm: {
    summary:
      'The worm that leaves coiled casts on the beach. Its juices draw [cod](fish:cod), [whiting](fish:whiting), [sea bass](fish:sea-bass) and every flatfish from far downtide.',
    getting:
      'Order it from a tackle shop, or dig between the cast and the dimple beside it at low water. Check that digging is allowed, fill your holes and watch the tide.',
    keeping:
      'Lay whole worms apart on dry newspaper in the fridge. Only the big black kind, gutted and rolled in paper, is worth freezing.',
    steps: [
      'Use a long-shanked hook, from size 4 for flatfish to 4/0 for [cod](fish:cod).',
      'Pinch off the thin, sandy tail.',
      'Feed the point in at that end and down the middle of the body.',
      'Slide the worm round the bend and up the shank, and bring the point out at the head.',
      'For a larger bait, push it up the line and add another.',
    ],
    mistake: 'Piercing it again and again, so that the juice is gone before it lands.',
  },
  ragworm: {
    summary:
      'A lively worm that attracts by movement as well as scent. It is first choice for [flounder](fish:flounder), [sole](fish:sole), [wrasse](fish:ballan-wrasse) and small [pollack](fish:pollack).',
    getting:
      'Shops sell farmed and dug worms by weight, and {150-250 g} lasts a tide. Small ones can be forked out of firm estuary mud.',
    keeping:
      'Keep them at {5-8 C} in sea peat or paper just damp with sea water. Tap water kills them.',
    steps: [
      'Hold it firmly just behind the head, since the pincers can nip.',
      'Put the point of a size 4 to 2/0 long-shanked hook into the mouth.',
      'Thread it on until the head covers the eye of the hook.',
      'Bring the point out, leaving {2-5 cm} of tail to wave. Hook small ones through the head only, in a bunch.',
    ],
    mistake: 'Leaving a long tail for a hard cast. It snaps off in the air.',
  },
  'peeler-crab': {
    summary:
      'A [shore crab](prey:shore-crab) that is about to shed its shell, with a soft new skin underneath. In spring and summer, [sea bass](fish:sea-bass), [smooth-hounds](fish:smooth-hound) and [cod](fish:cod) want little else.',
    getting:
      'Buy them, or feel under weed and stones at low water, turning each stone back. Twist off the tip of a leg: soft new flesh beneath means a peeler. Leave egg-bearing females and young edible crabs.',
    keeping:
      'Keep them in the fridge under seaweed, and wet them with sea water daily. Peel and wrap any that you freeze.',
    steps: [
      'Kill the crab with a firm spike through the underside.',
      'Take off the legs and claws, and lift away all the shell.',
      'Cut the body partly through to open it out, or halve a large one.',
      'Pass a wide-gaped hook in and out through the leg sockets.',
      'Bind it to the shank with fine bait elastic, keeping the point clear.',
    ],
    mistake:
      'Using one that is not ready. The best have a shell that is already cracking along the back edge.',
  },
  'mackerel-strip': {
    summary:
      'Oily, silver and cut to any size, from a sliver for [garfish](fish:garfish) to a whole side for [ling](fish:ling). [Herring](fish:herring) can be used in the same way.',
    getting:
      'Catch your own [mackerel](fish:mackerel) on [feathers](lure:mackerel-feathers), or buy blast-frozen bait. Fish from a shop counter is often too soft.',
    keeping:
      'Put it on ice at once. Salting the fillets overnight before freezing makes them much firmer.',
    steps: [
      'Slice off a fillet and lay it skin down on a board.',
      'Pare the flesh to about {5 mm} and cut long, tapering strips on the slant.',
      'Pass the hook through one end, entering on the skin side.',
      'For casting, go through a second time and whip the top to the shank with elastic.',
    ],
    mistake: 'Letting it slump into a lump on the bend, where it spins and hides the point.',
  },
  squid: {
    summary:
      'Tough, white and cheap, it stays on when other baits are stripped. Strips catch [black bream](fish:black-bream) and [whiting](fish:whiting), and whole ones catch [cod](fish:cod), [sea bass](fish:sea-bass) and [conger](fish:conger).',
    getting:
      'Buy a frozen box of small, unwashed squid. Cleaned kitchen tubes have lost most of their scent.',
    keeping:
      'Split the box into session-sized bags while it is still frozen. Flesh that has turned pink is past its best.',
    steps: [
      'For a whole bait, pass the hook twice through the body, starting at the pointed end.',
      'Finish through the head, between the eyes, so that it cannot fly off.',
      'Hold the top up with a second, sliding hook or with elastic.',
      'For strips, slit and skin the body, cut narrow pennants and hook each once or twice at the wide end.',
    ],
    mistake:
      'Too small a hook in a whole squid. The rubbery flesh folds over the point, so use a 4/0 or larger.',
  },
  'sand-eel': {
    summary:
      'The natural food of [turbot](fish:turbot), rays, [sea bass](fish:sea-bass) and [pollack](fish:pollack), in a shape that casts like a dart.',
    getting:
      'Buy blast-frozen packs, and look for silver flanks with no yellowing or burst bellies. The larger kind can be caught on a [sabiki](lure:sabiki) over sandbanks.',
    keeping:
      'Carry them frozen in a wide vacuum flask and thaw one at a time. They turn to mush if frozen twice.',
    steps: [
      'For bottom fishing, snip off the head and tail to let the scent out.',
      'Thread a long-shanked hook down through the body as if it were a worm.',
      'Bring the point out of the belly near the lower end, and bind the bait with elastic.',
      'To drift or retrieve one, leave it whole. Go in at the mouth, out at the gills and once through the belly.',
    ],
    mistake: 'Mounting it with a curve. A bent bait twirls and twists the [trace](term:trace).',
  },
  mussel: {
    summary:
      'A free bait with a powerful scent, good for [cod](fish:cod), [haddock](fish:haddock) and flatfish after rough weather. [Tench](fish:tench) and [carp](fish:carp) like it too.',
    getting:
      'Pull large ones from rocks and piles at low tide, or buy a net of live ones. Cooked mussels are firmer and suit fresh water.',
    keeping:
      'They live for days in a cool place under a wet sack, but die in a bucket of still water. Shelled and salted, they freeze well.',
    steps: [
      'Slide a blunt knife between the shells, away from your hand, and scoop the flesh out whole.',
      'Pass a wide-gaped hook through the tough, dark foot.',
      'Wind the rest round the shank, piercing it at each turn.',
      'Add more to make up the size, and wrap it all in plenty of fine elastic.',
    ],
    mistake: 'Leaving it out too long. It is washed clean or picked off within ten minutes.',
  },
  prawn: {
    summary:
      'A supermarket bait that catches nearly anything, from [haddock](fish:haddock), [wrasse](fish:ballan-wrasse) and rays to [perch](fish:perch) and [Arctic char](fish:arctic-char).',
    getting:
      'Raw prawns grip the hook best, while cooked ones in the shell have more smell. Many [salmon](fish:salmon) rivers ban them.',
    keeping:
      'Take a handful from the freezer for each trip. A night in salt and sugar makes them leathery enough to cast.',
    steps: [
      'Pull off the head, and peel the body if the fish are small.',
      'Enter at the tail end with a hook whose bend matches the curl.',
      'Feed the body round until the shank is hidden and the point comes out underneath.',
      'Add a few turns of elastic for distance. Under a float or through the ice, a small piece is enough.',
    ],
    mistake:
      'Hurling a cooked, peeled one with nothing to hold it. It breaks up as it hits the water.',
  },
} satisfies Record<string, BaitText>;
