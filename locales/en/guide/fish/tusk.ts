import type { FishText } from '@/types/fishGuide';

export const tusk: FishText = {
  summary:
    'A thickset, leathery fish of deep northern rock, known in America as cusk. It fights little, but its firm flesh is often compared to lobster.',
  fieldMarks: [
    'A single [dorsal fin](term:dorsal-fin) runs the whole length of the back.',
    'The fins are banded in black and rimmed with white.',
    'A small round tail, joined at its base to the fins above and below.',
    'A yellowish-brown body, thick lips and one [barbel](term:barbel).',
  ],
  lookAlikes: {
    ling: 'Count the fins on the back: [ling](fish:ling) have two and tusk only one. Ling are also far longer for their weight.',
    wolffish:
      'A [wolffish](fish:wolffish) has a similar outline, but with dark bars, a blunt face and protruding fangs. It lacks the tusk’s [barbel](term:barbel) and [pelvic fins](term:pelvic-fin).',
  },
  habitat:
    'Boulder fields, ledges and fjord walls, mostly deeper than {100 m}. North of the Arctic Circle it is common at half that. Each fish keeps to a small patch.',
  seasons: {
    spring:
      '[Spawning](term:spawning) begins in April at about {200 m}, with no great migration beforehand.',
    summer: 'Smaller tusk spread up on to stony banks. The heaviest stay far down the slope.',
    autumn:
      'They remain on the same ledges, so rest any mark that was fished hard in the holidays.',
    winter:
      'Their water hardly cools and their appetite holds. A calm day in a fjord can be as good as July.',
  },
  rhythm:
    'Tusk find food by smell at any time of day or night. They swim slowly, so bites dry up when the boat moves faster than about {1.5 km/h}.',
  diet: 'Squat lobsters, deep-water prawns and [krill](prey:krill), together with small [redfish](fish:redfish) and whatever dead [herring](fish:herring) or [squid](prey:squid) sinks their way.',
  setups: {
    'boat-bait': {
      summary:
        'Two oily baits held close to the rock. [Circle hooks](term:circle-hook) set themselves at depths where a [strike](term:strike) would never arrive.',
      leaderNote: 'Sharp stone does more damage here than the fish’s short teeth.',
      cold: 'Slow the boat with a drogue and let the lead sit on each ledge for as long as you dare.',
      mild: 'Step the rig down the slope, giving line whenever you lose touch. Keep the lower bait within {50 cm} of the ground.',
      warm: 'Keep the bait on ice, since a soft fillet washes off during the long drop. Back it with tough [squid](bait:squid).',
      bite: 'Slow, blunt knocks in one place. Begin winding steadily and do not stop once the weight comes on.',
      mistake: 'Giving it time. A tusk backs into its hole with the bait and cannot be shifted.',
    },
    pirking: {
      summary:
        'On banks shallower than {120 m}, your [cod](fish:cod) tackle will do. Take off the [treble](term:treble) and hang a baited single hook from the [pirk](lure:pirk).',
      leaderNote: 'The bottom stretch scrapes over boulders on every lift.',
      cold: 'Treat the [pirk](lure:pirk) as a shiny sinker and hold it motionless, a hand above the stones.',
      mild: 'Bump the bottom every five seconds with short lifts. The noise brings them out and the strip does the rest.',
      warm: 'Try the deep rim of the bank with a luminous [octopus skirt](lure:octopus-skirt), tied low on the [leader](term:leader).',
      bite: 'The [pirk](lure:pirk) turns spongy, as though caught in weed. Raise the rod high and gain a few turns at once.',
      mistake: 'Fishing bare metal. Without scent, most tusk let it pass.',
    },
  },
  handling:
    'It is very slimy, so use a wet glove and pliers. Tusk surface with bulging eyes and a burst [swim bladder](term:swim-bladder) and will not recover. Keep each one, and move when you have enough.',
  rules:
    'Few countries set a size for tusk, though it counts towards Norway’s export allowance. It matures late and has declined steeply off North America, where you should check before keeping one.',
};
