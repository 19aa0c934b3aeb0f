import type { FishText } from '@/types/fishGuide';

export const stripedBass: FishText = {
  summary:
    'The great game fish of America’s east coast, born in rivers and migrating along the beaches each spring and autumn. It also thrives in California and in many large reservoirs.',
  fieldMarks: [
    'Seven or eight unbroken black stripes from gill to tail.',
    'Two separate [dorsal fins](term:dorsal-fin), the front one spiny.',
    'A long silver body under an olive or steel-blue back. Stocked hybrids are deeper, with broken stripes.',
    'A big mouth with a slightly projecting lower jaw and no cutting teeth.',
  ],
  lookAlikes: {
    'sea-bass':
      'The European [sea bass](fish:sea-bass) is its smaller cousin, alike in shape but plain-sided. Stripes settle it.',
    bluefish:
      '[Bluefish](fish:bluefish) feed in the same frenzies, and are unstriped, sea green and fork-tailed. Look before you reach for the lip, because they have razors.',
  },
  habitat:
    'Stripers hold where current sweeps food past an edge: inlets, bars, boulder fields, bridge piers and the races below dams. In reservoirs they roam open water after their prey.',
  seasons: {
    spring:
      'Adults run up rivers to [spawn](term:spawning) at about {14-18 C}, then head north along the coast. Dark-bottomed bays wake first.',
    summer:
      'Coastal fish settle off New England and the Maritimes and feed by night. Lake fish are squeezed into the cool layer near the [thermocline](term:thermocline).',
    autumn:
      'The run south brings wild daytime feeding under clouds of gulls. A north-east wind pushes it on to the beach.',
    winter:
      'Most lie off Virginia and the Carolinas. Others sit in deep river holes, while reservoir fish keep feeding in the creek arms.',
  },
  rhythm:
    'Low light and moving water are what they need, and the largest are mostly caught in the dark. Below a dam, the start of a water release acts like a tide.',
  diet: '[Menhaden](prey:menhaden), [herring](fish:herring), [sand eels](prey:sand-eel), [mackerel](fish:mackerel) and [squid](prey:squid) at sea, with [crabs](prey:shore-crab) and worms in the bays. In fresh water they live on threadfin and gizzard shad, [smelt](prey:smelt) and [minnows](prey:minnow).',
  setups: {
    spinning: {
      summary:
        'A white [bucktail jig](lure:bucktail-jig) catches stripers anywhere, and a [sea minnow](lure:sea-minnow) covers the shallows at night. Fit plugs with inline single hooks.',
      leaderNote:
        'It withstands rocks and raspy jaws, and gives you something to grab in the wash.',
      cold: 'Creep a small [shad](lure:paddle-tail-shad) along the bottom on an afternoon [ebb](term:ebb), or through the slowest part of a pool.',
      mild: 'Cast up and across the flow and let the jig swing just above the bed. The right weight touches only now and then.',
      warm: 'Go after midnight and wind a black plug so slowly that it barely wobbles.',
      bite: 'One solid thump as the lure is inhaled. [Strike](term:strike) hard and keep a deep bend in the rod.',
      mistake: 'Retrieving too quickly. Big stripers are lazy and want a meal that comes to them.',
    },
    surfcasting: {
      summary:
        'A chunk of fresh [menhaden](prey:menhaden) on what Americans call a fish-finder rig, with a pyramid sinker. Shops there sell [ragworm](bait:ragworm) as sandworm.',
      leaderNote: 'Keeping it short stops the chunk from cartwheeling in flight.',
      cold: 'Use worms on the smallest hook, over a mud flat near a river mouth. Early fish cannot face a large meal.',
      mild: 'Put the bait in the cut through the outer bar, and replace it every twenty minutes.',
      warm: 'Fish the head of the baitfish in an inlet at night. It outlasts the [crabs](prey:shore-crab) and skates.',
      bite: 'A bump, then line peels away steadily. Count to three, put the reel in gear and wind until it is tight.',
      mistake:
        'Burying the [circle hook](term:circle-hook) in the bait. With its gap filled, it cannot turn into the jaw.',
    },
    vertical: {
      summary:
        'For fish that show on the sounder in {8 m} or more. Use a slim [pirk](lure:pirk), the diamond jig of the party boats, at sea and a [jigging spoon](lure:jigging-spoon) in lakes. Off the Atlantic coast, stay inside state waters.',
      leaderNote:
        'Choose the thin end of the range for clear reservoirs and the thick end for reefs.',
      cold: 'Hold the lure almost motionless just above the marks. Stripers feed upwards and will not go down for it.',
      mild: '[Drift](term:drift) into the rip, tapping a [bucktail](lure:bucktail-jig) up the face of the reef. Over sand, wind a [pirk](lure:pirk) ten turns up and drop it back.',
      warm: 'Flutter the lure down through the [shoal](term:shoal) and reel quickly up again. In a hot lake, stop at your limit, since deep fish seldom survive release.',
      bite: 'The lure fails to sink, or is knocked sideways. Gather the slack fast and lift.',
      mistake: 'Fishing on when the line has swept far from upright. Wind in and drop afresh.',
    },
    surface: {
      summary:
        'At first light, a big [walking bait](lure:walking-bait) calls fish up from boulders, flats and reservoir points.',
      leaderNote:
        'Stiff [monofilament](term:monofilament) keeps a zigzagging plug from catching its own line.',
      cold: 'Wait until you actually see a swirl. Then use the smallest plug, with lazy sweeps and long rests.',
      mild: 'Walk it in wide, even strokes across the current. In white water, throw a [popper](lure:popper) and make it spit.',
      warm: 'There may be only twenty minutes at dawn. Cast to the outside of the bait [shoal](term:shoal) and thrash the lure like a straggler.',
      bite: 'They often slap the plug with the tail first. Leave it, twitch once, and set the hook when you feel the fish.',
      mistake: 'Driving the boat into breaking fish, which ends it for everyone.',
    },
    fly: {
      summary:
        'Deadly in salt marshes and on flats, where the prey is too slight for a plug to match. Olive over white is the pattern to start with.',
      leaderNote: 'A strong [tippet](term:tippet) lets you land the fish before it is spent.',
      cold: 'Let a weighted [baitfish streamer](lure:baitfish-streamer) sink into the channel and move it in short pulls, well spaced.',
      mild: 'Cast across an outflow, [mend](term:mend) once and let the fly come round, then strip it back up the slack edge.',
      warm: 'After dark, let a [shrimp fly](lure:shrimp-fly) ride the tide along the shadow of a lit dock or bridge.',
      bite: 'The line simply stops. Pull it sharply with the rod pointing at the fish.',
      mistake: 'Lifting the rod as for trout. The soft tip cannot drive a large hook home.',
    },
  },
  handling:
    'Hold the lower jaw and support the belly; never hang a heavy fish upright. Keep it in the water, clear of dry sand, and watch the spines and [gill covers](term:gill-cover). Many released fish die once the water is above about {21 C}.',
  rules:
    'Atlantic states use a narrow slot size and a small bag, require inline [circle hooks](term:circle-hook) with bait, and close some [spawning](term:spawning) rivers. Fishing for them is banned in federal waters offshore. Reservoirs, California and Canada each have their own rules.',
};
