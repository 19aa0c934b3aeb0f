import type { FishText } from '@/types/fishGuide';

export const ballanWrasse: FishText = {
  summary:
    'A burly, colourful rock dweller that pulls like a fish twice its weight. All begin life as females, and some turn male after many years.',
  fieldMarks: [
    'Thick, rubbery lips over a row of stout, peg-like teeth.',
    'One long [dorsal fin](term:dorsal-fin), spiny in front and soft behind.',
    'A deep body with large scales and a rounded paddle of a tail.',
    'Green, brown or red, often netted with pale spots. The small corkwing differs in having a dark spot on the tail stalk.',
  ],
  lookAlikes: {
    redfish:
      'A red wrasse can be taken for a young [redfish](fish:redfish) in Norway. The redfish has a huge eye, a wide mouth and spikes on its cheek, where the wrasse is smooth and small-mouthed.',
  },
  habitat:
    'Weedy boulders, kelp-filled [gullies](term:gully) and the footings of breakwaters, frequently straight below your feet. Wet rock and swell make these risky places, so wear grippy boots and a lifejacket.',
  seasons: {
    spring: 'They wake up as the sea reaches about {10 C}, starting on the deeper ledges.',
    summer: 'Males guard nests in the shallows until July. Put each fish back where you caught it.',
    autumn: 'The best time for a really big one, feeding up in the calm spells between gales.',
    winter:
      'They wedge themselves into deep crevices and lie torpid. Only the mildest Atlantic coasts fish on.',
  },
  rhythm:
    'Strictly a day fish: it sleeps at night. It follows the [flood](term:flood) into ground that was dry an hour before, and dislikes murky, heaving water.',
  diet: '[Crabs](prey:shore-crab), [mussels](prey:blue-mussel) and limpets, wrenched off the rock and ground up in the throat. [Ragworms](prey:ragworm) and [gobies](prey:goby) are taken when they show themselves.',
  setups: {
    float: {
      summary: 'The simplest way to show a bait along a rock face without losing tackle.',
      leaderNote: 'Short and tough, it leaves the fish little slack to reach its hole.',
      cold: 'Find the deepest sheltered corner and hold half a [ragworm](bait:ragworm) almost on the bottom.',
      mild: 'Set the hook to ride {30-50 cm} above the boulders and let the swell wash it along the wall.',
      warm: 'Follow the rising water into narrow [gullies](term:gully). Change to crab if small fish shred the worm.',
      bite: 'Two or three bobs, then the float is gone. [Strike](term:strike) as it disappears and wind at once.',
      mistake: 'Staying put. If ten minutes bring nothing, the next hole along is a better bet.',
    },
    jigging: {
      summary:
        'Wrasse attack a small soft lure that trespasses on their patch. A [Texas rig](rig:texas) slides through the weed and nearly always hooks them in the lip.',
      leaderNote: 'Make it long, and cut back the scraped end after every fish.',
      cold: 'Leave a [finesse stick](lure:finesse-stick) standing on one spot for ten seconds, with the odd shiver.',
      mild: 'Crawl a [soft craw](lure:soft-craw) over each boulder and let it drop down the far side. Green and brown are the colours to begin with.',
      warm: 'Hop a little [shad](lure:paddle-tail-shad) through the shallows, pausing for two seconds each time it lands.',
      bite: 'Machine-gun taps as it nips the lure. Wait until the tip is pulled down, then hit it and give no line.',
      mistake: 'Reacting to the first tap, which gets you half a lure back.',
    },
    ledger: {
      summary:
        'For the biggest fish, in water too deep or rough for a float. Lower the rig instead of casting, with the lead on a weak link.',
      leaderNote: 'Any longer and the surge would sweep the hook into the kelp.',
      cold: 'Drop [ragworm](bait:ragworm) down a sheer face into {10 m} or more, in the warmest hours.',
      mild: 'Settle a whole crab on a clear patch between rocks and hold the rod with the line just taut.',
      warm: 'Use a hard-backed [shore crab](prey:shore-crab) as wide as a bottle top. Only a large wrasse can deal with it.',
      bite: 'A crunching knock followed by a savage lunge. Lift as it lunges and haul the fish’s head up.',
      mistake: 'Putting the rod in a rest. The fight is lost in the first second.',
    },
  },
  handling:
    'Use a net, smooth the back spines down and keep the fish off dry rock. Ballans can live for over twenty-five years and seldom leave home, so a mark is soon emptied. Most anglers return them all.',
  rules:
    'Few limits apply to anglers, but wrasse are trapped for [salmon](fish:salmon) farms and some districts now protect them. Rocky coasts often include no-take zones.',
};
