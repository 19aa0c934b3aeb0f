import type { FishText } from '@/types/fishGuide';

export const giltheadBream: FishText = {
  summary:
    'The royal bream of France, now spreading north into British and Irish estuaries. It cracks oysters for a living, and its first run can pull a rod off the rest.',
  fieldMarks: [
    'A golden bar across the forehead, between the eyes.',
    'A large black blotch where the [lateral line](term:lateral-line) begins, with a rusty patch below it.',
    'A steep, blunt head on a deep silver body.',
    'Conical front teeth backed by rows of flat molars.',
  ],
  lookAlikes: {
    'black-bream':
      'A [black bream](fish:black-bream) has a smaller, sharper head and fine teeth. It shows neither the gold brow nor the dark shoulder mark.',
  },
  habitat:
    'Warm, salty estuaries and lagoons with worm flats, [mussel](prey:blue-mussel) beds or oyster racks. Crushed shell on the sand at low water gives their feeding places away.',
  seasons: {
    spring:
      'Small groups enter the creeks when the water gets to about {13 C}. The first arrivals are often large.',
    summer: 'They forage over the flats on every tide, and on quiet sandy beaches too.',
    autumn:
      '[Shoals](term:shoal) mass in the channels and lagoon mouths as they leave, which gives the heaviest catches of the year.',
    winter: 'They breed at sea over deeper rough ground, beyond the reach of northern shores.',
  },
  rhythm:
    'Happy to feed in full sun. They sweep through quickly on the early [flood](term:flood), so be set up at low water and expect the bites in one short spell.',
  diet: '[Mussels](prey:blue-mussel), clams, young oysters and [crabs](prey:shore-crab), shell and all. They also dig for [ragworms](prey:ragworm) and [shrimps](prey:brown-shrimp).',
  setups: {
    ledger: {
      summary:
        'One neat bait on the edge of an estuary channel. Use a short, thick hook, since they flatten fine wire.',
      leaderNote:
        'Hard [fluorocarbon](term:fluorocarbon) stands up to shell and is discreet in clear shallows.',
      cold: 'Fish [lugworm](bait:lugworm) on the afternoon [ebb](term:ebb), when water warmed on the flats drains into the channel.',
      mild: 'Bind on half a [peeler crab](bait:peeler-crab) with the point well clear, and put it where the tide first spills over the bank.',
      warm: 'Small fish demolish soft baits now. Try a whole [mussel](bait:mussel) in its shell or a small hard crab.',
      bite: 'Sometimes a tap, more often just a flying run. Engage the [freespool](term:freespool) reel and lift; no more is needed.',
      mistake:
        'Trusting the same hook all day. Test the point after every bite, because those molars turn it over.',
    },
    surfcasting: {
      summary:
        'The Biscay and Mediterranean approach for open beaches. Thin line and a tapered [shock leader](term:shock-leader) carry a worm a long way.',
      leaderNote: 'A very long [trace](term:trace) lets a wary fish chew without feeling the lead.',
      cold: 'Aim for the deepest water off a rocky end of the beach, with a single slim worm.',
      mild: 'Thread [lugworm](bait:lugworm) up the line with a baiting needle and cast to the back of the outer bar. Loosen the [drag](term:drag).',
      warm: 'Fish from first light until the beach gets busy, on sand patches close to reef or seagrass.',
      bite: 'Two or three sharp nods as it crushes the bait. Hold off until the tip stays over.',
      mistake: 'Forcing it through the last wave. Let the water carry it up the sand.',
    },
  },
  handling:
    'Keep fingers out of the mouth, which can crack a nail, and unhook with pliers. Hold the fish under the belly, clear of the raised [dorsal fin](term:dorsal-fin). They fight to exhaustion, so support it in the current until it kicks.',
  rules:
    'France, Spain and Portugal set minimum sizes, and France has kept fish marked by a tail clip. Shellfish farms are usually out of bounds, and [bass](fish:sea-bass) nursery rules may cover the same estuary.',
};
