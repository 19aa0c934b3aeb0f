import type { FishText } from '@/types/fishGuide';

export const pike: FishText = {
  summary:
    'An ambush hunter that lies still beside cover and takes its prey in one lunge. It lives in almost any water and hits lures readily, so it is many anglers’ first big fish.',
  fieldMarks: [
    'A long, flat snout like a duck’s bill, full of teeth.',
    'One [dorsal fin](term:dorsal-fin), set far back above the [anal fin](term:anal-fin).',
    'Pale, bean-shaped spots on green flanks. Young fish have slanting pale bars.',
    'Rusty fins with dark blotches and rounded tips.',
  ],
  lookAlikes: {
    muskellunge:
      'Pike have light marks on a dark ground and rounded tail lobes. A [muskellunge](fish:muskellunge) has dark marks on a light ground, or none, and a pointed tail.',
  },
  habitat:
    'Weedy lakes, canals and slow rivers across Europe and North America, and the [brackish](term:brackish) bays of the Baltic. Look for an edge with small fish near it: weed, reed, a fallen tree or a slope.',
  seasons: {
    spring:
      'Pike gather in the shallow bays that warm first, and spawn in flooded grass and reed. Leave paired fish alone; they feed hard a fortnight later.',
    summer:
      'Small pike stay in the weed. The big ones want cooler water and move to deep edges, or hang under prey in open water.',
    autumn:
      'The best lure fishing of the year. Fish the last green weed and any point that the wind has blown on for a day or two.',
    winter:
      'Find the packed [shoals](term:shoal) of [roach](fish:roach) and [bream](fish:bream) in deep holes, marinas and backwaters. The pike lie just outside them.',
  },
  rhythm:
    'A daylight hunter with peaks at dawn and dusk. Cloud and a good ripple keep it feeding; in winter the whole day’s sport may come in half an hour.',
  diet: 'Fish of up to a third of its own length and sometimes more: [roach](fish:roach), [perch](fish:perch), young [bream](fish:bream), [smelt](prey:smelt) and smaller pike. Baltic fish follow [herring](fish:herring), and a swimming [frog](prey:frog) is seldom refused.',
  setups: {
    spinning: {
      summary:
        'One rod and five lures cover most pike water. Spoons and plugs clip to the same [trace](term:trace) as the [jig head](term:jig-head). Fan out a dozen casts, then move.',
      leaderNote: 'Pike teeth cut through ordinary line.',
      cold: 'Let a [shad](lure:paddle-tail-shad) sink almost to the bottom and wind just fast enough to make its tail kick. Stop for three seconds every few turns.',
      mild: 'Cast along the weed edge, not into it. Wind slowly and stop every five turns: most takes come as the lure sinks.',
      warm: 'Go at dawn and run a [spinnerbait](lure:spinnerbait) or [weedless spoon](lure:weedless-spoon) briskly over the weed tops. Above about {21 C} pike recover badly, so fish for something else.',
      bite: 'A thump, or the lure just stops. [Strike](term:strike) hard at once, because the jaw is mostly bone, and keep the rod bent.',
      mistake:
        'Lifting the lure out too soon. Pike follow to the bank, so finish every cast with a pause and a sweep along the edge.',
    },
    jerkbait: {
      summary:
        'Big, slow lures that draw pike from a distance over water less than {3 m} deep. They need a short, stiff rod and a [baitcaster](term:baitcaster).',
      leaderNote:
        'Stiff single-strand wire stops a gliding lure from overrunning and fouling its hooks.',
      cold: 'Give a [tail bait](lure:tail-bait) one soft pull and let it hang for five seconds. The tail keeps moving while the body rests.',
      mild: 'Tap the rod tip down and give slack at once, so that a [glide bait](lure:glide-bait) swings from side to side. Break the rhythm with a stop twice in each cast.',
      warm: 'Work a [pull bait](lure:pull-bait) down the outside of deep weed in sharp sweeps, early in the day. Play fish hard and unhook them in the water.',
      bite: 'You often see a flash or a jump in the line before you feel anything. Wind down to the weight and sweep the rod sideways.',
      mistake:
        'Using thin [braid](term:braid). One overrun in mid-cast snaps it and leaves a lure full of hooks in the lake.',
    },
    deadbait: {
      summary:
        'A [dead fish](bait:deadbait) under a float catches the big, idle pike of winter and coloured water. Put the upper [treble](term:treble) in the tail root and the lower one in the flank.',
      leaderNote:
        'Long wire keeps the line clear of the teeth when a pike rolls; replace it once it kinks.',
      cold: 'Set the float {50 cm} deeper than the water and lay a [smelt](prey:smelt) or half a [mackerel](fish:mackerel) at the bottom of the slope. Twitch it every quarter of an hour.',
      mild: 'Hang a dead [roach](fish:roach) level, {50-100 cm} off the bottom, and let the breeze carry it along the [drop-off](term:drop-off).',
      warm: 'Put the bait rod away and use lures. Summer pike swallow a bait in seconds, and [eels](fish:eel) often reach it first.',
      bite: 'The float bobs, lies flat or slides away. Wind down until you feel the fish and [strike](term:strike) straight away.',
      mistake:
        'Waiting for a second run. That old advice hooks pike in the stomach; a fish missed by being early was a small one.',
    },
    fly: {
      summary:
        'A big [streamer](lure:pike-streamer) hangs and breathes where other lures sink into the weed. It is at its best in bays under {2 m} deep.',
      leaderNote:
        'Join knottable wire to {1.2 m} of {0.55 mm} [monofilament](term:monofilament), which turns over a bulky fly.',
      cold: 'Fish the sunny side of the bay after midday. Draw in an arm’s length of line slowly, then let the fly hover for a count of four.',
      mild: 'Land the fly against the reeds and [strip](retrieve:strip) in pulls of {40 cm}, with a beat between them so that it turns side-on.',
      warm: 'Change to a sinking line and search the deep side of the weed at first light, with quick, long pulls.',
      bite: 'The line draws tight or the fly vanishes in a swirl. Pull hard with your line hand, rod pointing at the fish, and only then lift.',
      mistake:
        'Raising the rod as you would for [trout](fish:brown-trout). The soft tip cannot drive a big hook home.',
    },
    ice: {
      summary:
        'Jigging lets you search a frozen bay hole by hole. Drill at least {20 cm} wide, test the ice as you go and wear ice picks round your neck.',
      leaderNote:
        'A pike takes a hanging lure whole, so wire matters as much here as in open water.',
      cold: 'Hold a [balance jig](lure:balance-jig) {1 m} above the bottom or the weed. Sweep it up, let it circle back and wait ten seconds.',
      mild: 'Water this mild means the ice has gone. Lower the same lures from a drifting boat along the first slope outside the bay.',
      warm: 'Keep the short rod for winter. The [lipless crankbait](lure:lipless-crankbait) still earns its place, cast over weed on the spinning outfit.',
      bite: 'A dead weight as you start the next lift. Hit it firmly, and ease the [drag](term:drag) for the lunge under the hole.',
      mistake:
        'Laying the fish on the ice for a photograph. Its eyes and gills freeze quickly in frost and wind.',
    },
  },
  handling:
    'Carry a big net, long pliers and cutters that will go through a hook. Lay the fish on a wet [mat](term:unhooking-mat), slide your fingers under the [gill cover](term:gill-cover) to the chin, clear of the gills, and lift gently to open the mouth. Hold it level, never by the eyes.',
  rules:
    'Many countries close pike fishing in late winter or spring, and some ban lures and fish baits then too. Look up the minimum size, the daily limit and any maximum size that protects big females.',
};
