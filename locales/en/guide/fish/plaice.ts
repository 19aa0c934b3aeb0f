import type { FishText } from '@/types/fishGuide';

export const plaice: FishText = {
  summary:
    'The handsome, orange-spotted flatfish of clean sand and clear water. It hunts by sight and will cross the sea bed to inspect anything that glitters.',
  fieldMarks: [
    'Bold orange or red spots on a brown back, carrying on into the fins.',
    'Skin that is smooth whichever way you stroke it.',
    'A row of four to seven bony knobs running back from the eyes.',
    'Both eyes on the right side, and a clear, pearly underside.',
  ],
  lookAlikes: {
    flounder:
      '[Flounder](fish:flounder) can have dull orange spots too, so trust your fingers: they are prickly along the fin bases and plaice are not. The two interbreed in the Baltic.',
    dab: 'A [dab](fish:dab) feels like sandpaper from tail to head, and its [lateral line](term:lateral-line) makes a half circle over the pectoral fin. On a plaice the line hardly curves.',
  },
  habitat:
    'Sand and shell grit, above all next to beds of young [mussels](prey:blue-mussel). They lie on the slopes of banks and in the troughs, where the tide brings food to them.',
  seasons: {
    spring:
      'Thin, hungry fish reach the beaches from March. A few calm days that clear the sea are the signal to go.',
    summer:
      'They fatten on the seed [mussel](prey:blue-mussel) a little farther out, and boats do better than the shore.',
    autumn:
      'Plaice are now at their thickest. In the Kattegat and the Danish belts this is the prime season.',
    winter:
      'The adults travel to offshore [spawning](term:spawning) grounds and almost stop eating.',
  },
  rhythm:
    'A daytime feeder that likes sunshine and a moderate run of tide. In the nearly tideless Baltic it comes closest to the beach at dusk.',
  diet: 'Small [mussels](prey:blue-mussel) and clams, crushed by teeth in the throat, and worms nipped from their burrows. Large plaice add [shrimps](prey:brown-shrimp) and [sand eels](prey:sand-eel).',
  setups: {
    surfcasting: {
      summary:
        'Worm baits at long range on a bright, settled day. Put five or six green and black beads above each hook to suggest baby [mussels](prey:blue-mussel).',
      leaderNote: 'Longish [snoods](term:snood) let both baits settle flat on the sand.',
      cold: 'Cast as far as you can with a single small [lugworm](bait:lugworm), and leave it a full twenty minutes.',
      mild: 'Use a plain lead that creeps round in the tide. If it stays put, wind in {1 m} every couple of minutes.',
      warm: 'Choose a pier or steep beach with {8 m} of water in reach. Check the hooks often for the work of [crabs](prey:shore-crab).',
      bite: 'A few soft nods, a rest, then firmer tugs. Lift into the second set.',
      mistake: 'Going after a blow. Plaice all but stop feeding in cloudy water.',
    },
    'boat-bait': {
      summary:
        '[Drift](term:drift) the banks with [ragworm](bait:ragworm) and a thin ribbon of [squid](bait:squid) trailing from the bend. A studded watch lead kicks up sand ahead of the bait.',
      leaderNote: 'The bait should follow well behind, arriving as the fish comes to look.',
      cold: 'Anchor instead, and cast around the boat. Chilled plaice will not chase.',
      mild: 'Aim for a [drift](term:drift) of about {1-2 km/h}, with enough line out that the lead never leaves the ground.',
      warm: 'Work the deeper foot of the bank. Add a small, flashing blade and a longer row of beads.',
      bite: 'Plucks that differ from the regular bump of sand ripples. Give slack for five to ten seconds, then tighten slowly.',
      mistake: 'Holding on at the first touch, so that the boat tows the bait out of its mouth.',
    },
    spinning: {
      summary:
        'An active method for a dinghy or kayak in {5-15 m}. The [flatfish spoon](lure:flatfish-spoon) is both weight and attractor, with a piece of [ragworm](bait:ragworm) on a hook {20-30 cm} behind it.',
      leaderNote: 'Broken shell soon wears through unprotected [braid](term:braid).',
      cold: 'Slide the spoon a hand’s length and wait fifteen seconds. They take only when it lies still.',
      mild: 'Cast out and return it in low hops, resting for five seconds after each cloud of sand.',
      warm: 'Search the pale patches between weed and [mussel](prey:blue-mussel) beds quickly, and anchor when you find a group.',
      bite: 'The next lift meets a rubbery resistance. Drop the tip for a moment, then sweep it up.',
      mistake: 'Leaving the hook bare. The metal calls the fish over, but it is the worm they eat.',
    },
  },
  handling:
    'Lay it on a wet palm and mind the small spike in front of the [anal fin](term:anal-fin). Use a slim [disgorger](term:disgorger) in the little mouth, or cut the line if the hook is out of sight. Wasted spring fish are poor eating and best returned.',
  rules:
    'Minimum sizes differ between the North Sea, the Kattegat and the Baltic. Some waters protect egg-bearing females in winter.',
};
