import type { FishText } from '@/types/fishGuide';

export const bluefish: FishText = {
  summary:
    'A pack hunter that chops through [shoals](term:shoal) of bait and leaves an oily slick behind. It ranges along America’s Atlantic coast, and from Portugal to the Black Sea.',
  fieldMarks: [
    'One row of flat, triangular, razor-edged teeth in each jaw.',
    'A low, spiny first [dorsal fin](term:dorsal-fin) ahead of a long, tall second one.',
    'A dark blotch at the base of the pectoral fin.',
    'A blue-green back, plain silver sides and a broad forked tail.',
  ],
  lookAlikes: {
    'striped-bass':
      'A [striped bass](fish:striped-bass) has black lines down its flank, a tall front fin and lips like sandpaper. A fish that jumps and bites your lure in half is a blue.',
  },
  habitat:
    'Wherever the bait is: [tide races](term:tide-race), inlets, surf beaches and offshore ridges. Look for wheeling terns, or a smooth patch on the water that smells of melon.',
  seasons: {
    spring: 'Long, lean fish storm into shallow bays in May, once the sea is about {14 C}.',
    summer:
      'The adults [spawn](term:spawning) offshore and hold in deep rips. Their young, called snappers, fill the harbours by August.',
    autumn:
      'Fat and reckless, they pin [menhaden](prey:menhaden) against the beaches on their way south.',
    winter:
      'They are gone from the north. Florida’s surf and the wrecks off the Carolinas have them instead.',
  },
  rhythm:
    'Blues hunt by sight through the day, with the fiercest attacks at sunrise and sunset. A [shoal](term:shoal) can appear and be gone in ten minutes, so keep a rod rigged.',
  diet: '[Menhaden](prey:menhaden), anchovies, [squid](prey:squid), [sand eels](prey:sand-eel), [herring](fish:herring) and [mackerel](fish:mackerel). Prey too large to swallow is simply bitten into pieces.',
  setups: {
    spinning: {
      summary:
        'Solid metal with one hook casts far and survives the teeth. Leave soft plastics at home.',
      leaderNote: 'Only wire is safe from a bluefish.',
      cold: 'Swim a [casting spoon](lure:casting-spoon) at half speed through the warm outflow of a bay.',
      mild: 'Throw a [casting jig](lure:casting-jig) past the commotion and wind it back fast along the edge.',
      warm: 'Let it sink to the bottom on the uptide side of a rip, then race it towards the surface.',
      bite: 'A jarring hit, followed by head shakes and leaps. Keep cranking so that it never gets slack.',
      mistake:
        'A shiny [swivel](term:swivel). Another blue snaps at it and cuts you off above the wire, so use matt black.',
    },
    surface: {
      summary:
        'Noise brings blues from a long way off. Pick a hard plastic [popper](lure:popper) and replace its [trebles](term:treble) with one [barbless](term:barbless) hook at the tail.',
      leaderNote: 'A short piece of wire guards the plug without pulling its nose under.',
      cold: 'Spring fish lazing on the flats will follow a slow [walking bait](lure:walking-bait). Quicken it when a wake appears.',
      mild: 'Chug hard and continuously, throwing as much spray as you can.',
      warm: 'Skitter the plug over the smooth water just ahead of a [tide race](term:tide-race) at sundown.',
      bite: 'Several slashing misses, then a hole in the sea. Never stop the lure until one is on.',
      mistake:
        'Lifting a fish towards you with the plug in its jaws. One shake puts the hook in your arm.',
    },
    surfcasting: {
      summary:
        'Cut bait finds them when nothing is showing or the surf is dirty. Any fresh, oily fish will do.',
      leaderNote: 'Bait is taken deeper than a lure, so the wire is longer.',
      cold: 'Lay a fillet on the bottom inside an inlet during the last of the [ebb](term:ebb).',
      mild: 'Thread a small, bright float next to the hook to lift the chunk into view, and cast behind the breakers.',
      warm: 'Fish from dusk onwards at the end of a jetty, well away from swimmers.',
      bite: 'The rod jerks wildly in its holder. Wind tight and the [circle hook](term:circle-hook) does the rest.',
      mistake:
        'Hooking a whole fish through the head. Blues attack from behind and leave you just that.',
    },
  },
  handling:
    'A bluefish sees well in air and snaps at fingers on purpose. Grip it across the shoulders, never by the lip, and use long pliers. Bleed and ice a kept fish immediately, and eat it fresh.',
  rules:
    'Atlantic states have a low daily limit that includes the little snappers, and some add a minimum size. You will need a state saltwater licence or registration. Turkey and other Mediterranean countries set their own sizes.',
};
