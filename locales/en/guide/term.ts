import type { TermId } from '@/types/guideIds';
import type { Prose } from '@/types/prose';

export const TEXT: Record<TermId, Prose> = {
  'adipose-fin':
    'A small, fleshy fin without rays on the back, just ahead of the tail, typical of the [salmon](fish:salmon) family. Hatcheries often clip it off to mark stocked fish.',
  'lateral-line':
    'A row of pores along each flank with which a fish feels movement in the water. Its shape and colour help to tell similar species apart.',
  barbel:
    'A whisker beside the mouth or under the chin, used to taste and feel for food. [The river fish](fish:barbel) of the same name has four.',
  'gill-cover':
    'The bony flap on each side of the head that shields the gills. Its edge can be sharp, and the red gills beneath should never be touched.',
  'dorsal-fin':
    'A fin on the midline of the back. A fish may have one, two or three, held up by soft rays or by spines.',
  'anal-fin':
    'The unpaired fin on the underside, between the vent and the tail. [Cod](fish:cod) and their closest relatives have two.',
  'pelvic-fin':
    'One of the pair of fins on the belly or throat. The other pair, on the sides just behind the gills, are the pectorals.',
  'swim-bladder':
    'A gas-filled sac that lets a fish hang at one depth without effort. [Mackerel](fish:mackerel), sharks and adult flatfish have none.',
  barotrauma:
    'Injury caused when gas in the [swim bladder](term:swim-bladder) expands as a fish is brought up, often from as little as {10 m}. The signs are bulging eyes, a swollen belly or the stomach pushed into the mouth.',
  kelt: 'A [salmon](fish:salmon) or [sea trout](fish:sea-trout) that has spawned and not yet recovered at sea. It is thin, with ragged fins and a large-looking head, and should go back gently.',
  smolt:
    'A young [salmon](fish:salmon) or [sea trout](fish:sea-trout), usually {12-20 cm} long, that has turned silver for its first journey to the sea.',
  fry: 'Fish in their first months of life. Anglers use the word for any mass of tiny fish that predators are chasing.',
  shoal:
    'A group of fish that swim together, also called a school. Its members tend to be of one size.',
  spawning:
    'The laying and fertilising of eggs. Fish are crowded and vulnerable then, which is the reason for most closed seasons.',
  hatch:
    'The time when many water insects of one kind come to the surface and take wing. Fish may ignore all other food while it lasts.',
  rise: 'The ring or splash that a fish makes when it takes food at the surface. The word also means a spell when many are doing so.',
  nymph:
    'The underwater young of a mayfly, stonefly or [damselfly](insect:damselfly). Any sunken fly that imitates a small water creature goes by the same name.',
  dun: 'The first winged stage of a mayfly, with dull, upright wings. It floats while they dry, then flies off to moult once more.',
  'spinner-fall':
    'The return of adult mayflies, called spinners, to lay their eggs and die on the water. It usually comes on calm evenings and brings quiet, steady [rises](term:rise).',
  pupa: 'The stage between larva and adult in sedges and [midges](insect:midge). It is easy prey as it swims up to emerge.',
  structure:
    'Any feature that breaks up an even bottom, such as a slope, reef, wreck or sunken tree. Fish gather by it for shelter and ambush.',
  'drop-off':
    'A place where shallow water falls away quickly into deep. Predators patrol along it.',
  thermocline:
    'The thin layer where warm surface water meets the cold water below, often {5-12 m} down in a summer lake. In rich lakes there may be too little oxygen for fish beneath it.',
  margin:
    'The strip of water nearest the bank. Large fish feed there when it is quiet, above all at dusk.',
  eddy: 'A patch of water that circles back against the main current, behind an obstacle or on a bend. Food collects in it and fish can rest.',
  seam: 'The line where fast and slow currents run side by side, often marked by foam. Fish hold on the slow side and pick food from the fast.',
  riffle:
    'A shallow, quick stretch of river with a choppy surface over gravel or stones. It is rich in oxygen and insects.',
  glide: 'A stretch of river with even depth, steady pace and a smooth surface.',
  gully:
    'A trough in the sea bed, between sandbars or rocks. Food washes into it, and fish use it as a road when the tide comes in.',
  'tide-race':
    'Fast, broken water where the tide is squeezed past a headland or over a reef, known in America as a rip. It concentrates fish, and can be dangerous for small boats when the wind opposes it.',
  flood:
    'The rising tide, from low water to high. The current does not always turn at the moment the level does.',
  ebb: 'The falling tide, from high water to low. It draws food out of creeks and off the flats.',
  'spring-tide':
    'The largest tides, with the strongest currents, which come a day or two after each new and full moon. The name has nothing to do with the season.',
  'neap-tide': 'The smallest tides, with the weakest currents, which come around each half moon.',
  brackish:
    'Partly salt and partly fresh, as in estuaries and most of the Baltic. Sea fish and freshwater fish may live in it side by side.',
  swim: 'The piece of water that a bank angler fishes from one position.',
  snag: 'Anything under water that catches your hook or line, such as a branch, rock or rope. To pull free, wrap the line round a stick, never your hand, and turn your face away.',
  braid:
    'Line woven from polyethylene fibres. It is very thin for its strength and hardly stretches, so you feel everything, but it frays on rock and slips in some knots.',
  monofilament:
    'Ordinary single-strand nylon line, or mono. It is cheap, easy to knot and stretchy enough to forgive mistakes, but sunlight weakens it, so renew it yearly.',
  fluorocarbon:
    'A hard, clear, single-strand line that sinks and resists scuffing, used mostly for [leaders](term:leader). Wet its knots and tighten them slowly.',
  leader:
    'A length of different line between the main line and the hook or lure. It is there to be less visible, or to stand up to teeth and rocks.',
  trace:
    'A short, tough [leader](term:leader) of wire or heavy nylon. Sea anglers also use the word for any line that carries the hook.',
  tippet:
    'The fine last section of a fly [leader](term:leader), to which the fly is tied. It is sold by diameter or by an X number, where a higher number is thinner.',
  'shock-leader':
    'Strong line that takes the force of casting a heavy lead, long enough to put several turns on the reel. Allow about {4.5 kg} of strength for each {28 g} cast, because a lead that breaks off can kill.',
  hooklink:
    'The short piece of line tied to the hook in a bait rig. It is usually weaker than the main line, so that a break loses only the hook.',
  dropper:
    'A short branch standing out from a [leader](term:leader), to carry an extra hook, fly or lure.',
  snood: 'The sea angler’s word for a hook length that branches from the body of a rig.',
  'casting-weight':
    'The range of weights that a rod is built to cast, printed above its handle. Count the lead and bait together, and expect it to work best near the middle.',
  'test-curve':
    'The pull, given in pounds, that bends a rod’s tip to a right angle with its butt. [Carp](fish:carp) and specimen rods are sold by it, and a higher figure means a more powerful rod.',
  'line-class':
    'The strength of line, given in pounds, that a boat rod is designed for. Class 12 is light, 20 is all-round and 50 is for the heaviest fish and leads.',
  'fly-weight':
    'The number that matches a fly line to a rod. Sizes 3 to 5 suit river trout, 6 and 7 lakes and coasts, and 8 to 10 [pike](fish:pike) and [salmon](fish:salmon).',
  drag: 'The adjustable brake that lets a reel give line before it breaks. Set it to slip at a quarter to a third of the weakest line’s strength.',
  freespool:
    'A setting that lets a fish take line with almost no resistance. A freespool reel has a lever for it, and returns to the normal drag when you turn the handle.',
  multiplier:
    'A reel with a revolving drum, used on top of the rod and called conventional in America. It winches heavy weights well, but needs a thumb on the spool to prevent overruns.',
  baitcaster:
    'A small [multiplier](term:multiplier) with casting brakes, made for lure fishing. It pairs with a rod that has a trigger grip.',
  quivertip:
    'A very fine, brightly painted rod tip that shows bites when you are [ledgering](term:ledgering). Feeder rods come with several, of different stiffness.',
  swivel:
    'Two metal eyes that turn independently. It joins lines, stops a sliding weight and keeps twist out of the main line.',
  snap: 'A small wire clip for changing lures or leads without retying. Choose one that is stronger than your line, and replace it once it has been bent.',
  'split-shot':
    'Small, soft metal balls with a slit, pinched on the line to cock a float or sink a bait. Lead ones are restricted in several countries, so buy the non-toxic kind.',
  'jig-head':
    'A hook with a weight moulded behind its eye, on to which a soft lure is threaded. It swims with the point upwards.',
  treble:
    'A hook with three points on one shank. It grips well but is slow to remove, and can often be swapped for a single.',
  'circle-hook':
    'A hook whose point turns in towards the shank, so that it slides out of the throat and catches in the corner of the jaw. Tighten steadily, because a [strike](term:strike) pulls it out.',
  'offset-hook':
    'A hook with a step behind the eye that holds the nose of a soft lure. The point lies against the lure’s back, so it passes through weed.',
  stinger:
    'An extra hook on a short link, set near the tail of a long lure to catch fish that nip short.',
  barbless:
    'A hook without the small backward spur behind its point, or with the spur squeezed flat. It comes out of fish and fingers easily, and holds well on a tight line.',
  'unhooking-mat': 'A padded mat that protects a fish from the ground or deck. Wet it first.',
  disgorger:
    'A slim, slotted stick for freeing a hook that fingers cannot reach. Slide it down the taut line to the bend, and push.',
  strike:
    'The quick, firm movement of the rod that sets the hook. Americans call that the hookset, and use this word for the fish’s attack.',
  countdown:
    'Counting the seconds while a lure sinks, so that you can search one depth after another and return to the one that works.',
  mend: 'To flip a loop of floating line upstream or downstream after casting. It stops the current from pulling the fly or float off course.',
  trotting:
    'Letting a float carry the bait down a river while you pay out line under light control.',
  ledgering:
    'Fishing a bait on the bottom with a weight or feeder and no float. Bites show on the rod tip or an indicator.',
  groundbait:
    'A dampened mix of crumb and meal, thrown in as balls or packed in a feeder. It draws fish to the hook bait without filling them.',
  'loose-feed':
    'Free samples of bait, thrown or catapulted round the hook. Little and often is the rule.',
  chum: 'Mashed oily fish, hung in a mesh bag or spooned into the sea to lay a trail of scent. British anglers call it rubby dubby.',
  drift:
    'One pass over the fishing ground in a boat carried by wind or tide. On a river it is the path of a fly or bait that travels freely with the current.',
  uptiding:
    'Casting a wired lead up the current from an anchored boat, then letting out a bow of line so that it digs in. A bite shows as the rod tip springing straight.',
  'figure-of-eight':
    'Sweeping a lure in wide loops beside the boat on a short line, to provoke a following [pike](fish:pike) or [muskellunge](fish:muskellunge). Fly fishers use the same words for a slow retrieve that bunches the line in the hand.',
};
