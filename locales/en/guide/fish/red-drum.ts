import type { FishText } from '@/types/fishGuide';

export const redDrum: FishText = {
  summary:
    'The copper-coloured redfish of marshes and beaches from Virginia to Texas. Young fish grub about with their tails in the air, and the old bulls of the surf can top {20 kg}.',
  fieldMarks: [
    'A black spot, sometimes several, at the top of the tail’s base.',
    'Bronze or copper sides that fade to white beneath.',
    'A blunt nose above a downturned mouth.',
    'A bare chin. The deeper-bodied black drum has a fringe of [barbels](term:barbel) there.',
  ],
  lookAlikes: {},
  habitat:
    'For their first four years they live among seagrass, oyster bars, docks and marsh creeks. Adults move out to inlets, jetties and the open beach. Shuffle your feet when you wade, to warn stingrays.',
  seasons: {
    spring:
      'Winter groups break up and spread over the flats as [shrimps](prey:brown-shrimp) and small mullet return.',
    summer: 'They feed in the cool of the morning and retire under docks or into channels by noon.',
    autumn:
      'Bulls mass at the inlets to [spawn](term:spawning), the males drumming loudly. The highest tides let smaller fish tail in the flooded grass.',
    winter:
      'Hundreds may pack together in clear creeks and over dark mud that soaks up the sun. They are easy to see and easy to scare.',
  },
  rhythm:
    'The tide sets their day. They push into the grass as it rises, and wait at the mouths of the drains as it falls.',
  diet: 'Blue crabs and fiddler crabs, which take the place of the northern [shore crab](prey:shore-crab), along with [shrimps](prey:brown-shrimp) and worms. Large drum eat mostly [menhaden](prey:menhaden) and mullet.',
  setups: {
    jigging: {
      summary:
        'A [paddle-tail shad](lure:paddle-tail-shad) on a light head works in every month, from a bank, a kayak or a skiff.',
      leaderNote: 'Oyster shell parts tight [braid](term:braid) at a touch.',
      cold: 'Inch a scented [soft craw](lure:soft-craw) through the deepest bend of a creek, from late morning on.',
      mild: 'Cast into a marsh drain on the [ebb](term:ebb) and bounce the lure out with the current.',
      warm: 'Skip it far under a shady dock and let it fall beside the posts.',
      bite: 'A distinct thud, as the fish pins the lure to the mud. Reel down and set the hook firmly into the rubbery lip.',
      mistake:
        'Working it above their heads. That mouth points down, so stay in touch with the bottom.',
    },
    spinning: {
      summary:
        'A gold [weedless spoon](lure:weedless-spoon) searches wide grass flats faster than anything else. Put a small [swivel](term:swivel) ahead of the [leader](term:leader) to stop twist.',
      leaderNote:
        '[Monofilament](term:monofilament) sinks slowly, which helps to hold a lure above the grass.',
      cold: 'Change to a [suspending minnow](lure:suspending-minnow) and let it hover over sandy potholes between twitches.',
      mild: 'Make long casts down the wind and wind so that the spoon wobbles and ticks the grass tips.',
      warm: 'Work a [walking bait](lure:walking-bait) along the marsh edge at sunrise. Keep it slow and regular, because a drum has to lunge over it to take.',
      bite: 'A hump of water closes in and the rod is wrenched down. Do not slow up while it follows.',
      mistake: 'Reeling until the spoon spins. It should rock from side to side.',
    },
    surfcasting: {
      summary:
        'Heavy tackle for bull drum at capes and inlets. Bait with the head or a thick slice of a fresh [menhaden](prey:menhaden).',
      leaderNote: 'A very short [trace](term:trace) casts farther and prevents deep hooking.',
      cold: 'The bulls have gone offshore. Cut smaller pieces and try the trough at your feet for young fish.',
      mild: 'Fish a rough, rising sea at dusk, placing the bait where white water spills off the end of a bar.',
      warm: 'Soak half a blue crab in the inlet channel during the night.',
      bite: 'Either the rod doubles over or the sinker comes loose and moves towards you. Wind fast until the weight is solid.',
      mistake:
        'Using light gear for sport. A long fight in warm water can kill a forty-year-old fish.',
    },
    fly: {
      summary:
        'Sight fishing in water that hardly covers their backs. You need polarised glasses, a weed guard and one accurate cast of {15 m}.',
      leaderNote: 'A stout taper pushes a heavy-eyed fly between the stems.',
      cold: 'Lead the edge of the [shoal](term:shoal) by {3 m}, let the fly lie, and nudge it as they arrive.',
      mild: 'Wait for a tailing fish to lift its head, then drop a [shrimp fly](lure:shrimp-fly) {50 cm} in front and give two short strips.',
      warm: 'Look for backs and wakes along muddy banks at a dawn low tide. Use black or purple in stained water.',
      bite: 'You will see the gills flare and the fish tip down. Make one long strip to set the hook.',
      mistake: 'Pulling the fly towards the fish. Prey never attacks, and the drum bolts.',
    },
  },
  handling:
    'The lips are safe to hold, but there are crushers in the throat, so use pliers for a deep hook. Cradle big fish level and never by the gills. Face them into the current until they swim off strongly.',
  rules:
    'Every state has a slot size and a daily limit, and the big breeders must generally go back. None may be kept from federal waters. Some sounds require [circle hooks](term:circle-hook) and short rigs at certain times.',
};
