import type { FishText } from '@/types/fishGuide';

export const asp: FishText = {
  summary:
    'A member of the [carp](fish:carp) family that hunts like a sea fish. It crashes into prey at the surface, and you cannot wind too fast for it.',
  fieldMarks: [
    'A large, toothless mouth reaching back to the eye.',
    'A jutting lower jaw with a knob that fits a notch in the upper.',
    'A long, silver body with small scales.',
    'Pointed grey fins and a big, deeply forked tail.',
  ],
  lookAlikes: {
    ide: 'An [ide](fish:ide) is stubbier, with a rounded snout, a small mouth and redder fins.',
    chub: 'A [chub](fish:chub) has level jaws, rounded fins and scales about twice the size.',
  },
  habitat:
    'Large rivers from the Rhine eastwards, and lakes joined to them. It patrols wherever fast water tumbles small fish about: groyne heads, weirs, locks and confluences.',
  seasons: {
    spring: 'It spawns in stony rapids soon after the ice, then recovers in the pools below.',
    summer:
      'Splashes like thrown bricks betray it. Each fish tends to repeat a round, so note where and when it shows.',
    autumn:
      'Packs form to harry the year’s [bleak](prey:bleak), with gulls overhead. They feed lower as the nights cool.',
    winter:
      'Asp lie deep and quiet, and are mostly caught by chance on [zander](fish:zander) jigs.',
  },
  rhythm:
    'A sight hunter that is happy in full sun. The wildest spells come soon after sunrise and before sunset.',
  diet: '[Bleak](prey:bleak) first and foremost, then young [roach](fish:roach) and [smelt](prey:smelt). It will also gulp [mayflies](insect:green-drake) in a heavy [hatch](term:hatch).',
  setups: {
    spinning: {
      summary:
        'Compact, silver lures reach fish that keep their distance. Choose a reel that takes in at least {90 cm} of line a turn.',
      leaderNote:
        'It must absorb a collision at full speed. Asp cannot cut it, but add fine wire among pike.',
      cold: 'Hop a [tail spinner](lure:tail-spinner) through the deep hole behind a groyne, slowly for once.',
      mild: 'Let a [sinking minnow](lure:sinking-minnow) drop for three seconds and bring it quickly across the [seam](term:seam).',
      warm: 'Cast {10 m} beyond a splash and start winding flat out as the lure lands. Keep it in the top {30 cm}.',
      bite: 'The rod is nearly torn from your hand. There is no need to [strike](term:strike), only to have a [drag](term:drag) that slips.',
      mistake:
        'Marching out to the end of the groyne. Fish it from the root first, or they will see you and leave.',
    },
    surface: {
      summary: 'In low summer water a skittering lure calls asp up even when none is showing.',
      leaderNote: 'Nylon stays up and lets the nose of the lure swing freely.',
      cold: 'The [bleak](prey:bleak) have left the surface and so have the asp. Go down with metal instead.',
      mild: 'On still afternoons, work a [popper](lure:popper) in quick, small spits where a side stream comes in.',
      warm: 'Zigzag a [walking bait](lure:walking-bait) fast over the smooth water just above a groyne, without a single pause.',
      bite: 'An explosion, and often a miss. Carry on at the same tempo until you feel the fish.',
      mistake: 'Reacting to the splash, which sends the lure flying back at your face.',
    },
    fly: {
      summary: 'The answer when they are fixed on [fry](term:fry) too small for any lure to copy.',
      leaderNote:
        'Tie the fly on with a [loop knot](knot:non-slip-loop) and test it, as the take comes on a tight line.',
      cold: 'Use a sinking tip and let a white fly of {10 cm} come slowly round in the weir pool. Expect few chances.',
      mild: 'Cast straight across and let a belly of line whip the [streamer](lure:baitfish-streamer) through the current.',
      warm: 'Tuck the rod under your arm and pull a small, sparse fly hand over hand along the stones.',
      bite: 'The line is ripped through your fingers. Let the loose coils go and get the fish on the reel.',
      mistake:
        'Chasing every splash up and down the bank. Wait within range of one place, with line ready.',
    },
  },
  handling:
    'For all its violence it is a fragile fish with loose scales. Use a rubber net, never hold it by the jaw or gills, and have it back within a minute.',
  rules:
    'It is a conservation species in much of its native range, with spring closures, size limits and local bans in its [spawning](term:spawning) rivers. Further west, seasonal lure bans still apply.',
};
