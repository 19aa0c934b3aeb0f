import type { FishText } from '@/types/fishGuide';

export const turbot: FishText = {
  summary:
    'A broad, perfectly camouflaged flatfish that lies in wait for other fish. It is among the most prized catches in the sea, for the kitchen more than for the fight.',
  fieldMarks: [
    'An almost circular body, with both eyes on the left side.',
    'No scales, but scattered bony studs on the back. The similar brill is oval and smooth.',
    'A large, curved mouth that extends like a tube.',
    'Fine speckles that match the sand and continue over the tail.',
  ],
  lookAlikes: {
    flounder:
      'A [flounder](fish:flounder)’s prickles run in rows beside the fins, and its mouth ends in front of the eye. The turbot’s studs are dotted anywhere, and its jaw is much longer.',
    halibut:
      'A young [halibut](fish:halibut) has a big mouth too, but it is long, smooth and right-eyed, with a hollowed tail. A turbot’s tail is rounded.',
  },
  habitat:
    'The flanks of tide-swept banks of sand or shell, and the scour beside wrecks. Smaller ones lie off surf beaches, on the line where gravel meets sand.',
  seasons: {
    spring:
      'They follow the [sand eels](prey:sand-eel) on to the banks in April. In Denmark and southern Sweden they are within a cast of the beach by May.',
    summer:
      '[Spawning](term:spawning) goes on over gravel. Fish the offshore banks on [neap tides](term:neap-tide), when the boat moves slowly enough.',
    autumn: 'A second good spell, with fish feeding in the breakers until the end of October.',
    winter: 'They withdraw to deep water and become a chance catch.',
  },
  rhythm:
    'A sight hunter, busy from dawn to dusk. It feeds as the current builds and fades, and buries itself during the hardest run.',
  diet: '[Sand eels](prey:sand-eel) first, then [sprats](prey:sprat), [gobies](prey:goby) and small [whiting](fish:whiting) or [herring](fish:herring). Only the young bother with [shrimps](prey:brown-shrimp).',
  setups: {
    'boat-bait': {
      summary:
        'Trail a long, tapered [mackerel strip](bait:mackerel-strip) across a sandbank. Hook it once through the narrow end so that it swims.',
      leaderNote: 'The small teeth cannot cut it, but they do graze it during a long haul.',
      cold: 'Anchor uptide of a deep bank and let a half-length strip flutter at its base.',
      mild: 'Feel the lead climb the bank, then release line as it tumbles over the top. Most turbot lie on that back slope.',
      warm: 'Catch greater [sand eels](prey:sand-eel) on a [sabiki](lure:sabiki) and fish a fresh fillet of one. Renew it after every drift.',
      bite: 'The tip drags down as if the lead had doubled in weight. Let line run for ten seconds, then wind until the rod bends.',
      mistake: 'A bait that spins. Try it beside the boat, and trim it until it ripples.',
    },
    spinning: {
      summary:
        'The Danish beach method: walk the shore, winding a dead [sand eel](bait:sand-eel) behind a sliding weight. A strip of [garfish](fish:garfish) belly is just as good and lasts longer.',
      leaderNote: 'This length keeps the bait gliding a hand above the bottom.',
      cold: 'Pick a steep beach and pause for ten seconds after every few turns.',
      mild: 'Retrieve slowly enough to feel the weight scratch along. Make three casts in a fan, then move ten paces.',
      warm: 'Go at daybreak and search the gaps in the bar, where the backwash runs out. Stay on the beach, since those currents are dangerous to wade.',
      bite: 'A sudden dead weight, like a wet towel. Stop, point the rod at it for five seconds and [strike](term:strike).',
      mistake:
        'Hurrying the last few turns. Turbot often lie on the step right at the water’s edge.',
    },
  },
  handling:
    'Net it head first, as it can kite off the hook at the surface. Carry it flat on both hands. The largest are all females, and worth returning in the breeding months.',
  rules:
    'Minimum sizes vary widely from coast to coast. The Baltic has a summer closed season in many areas, and brill may be counted separately.',
};
