import type { FishText } from '@/types/fishGuide';

export const smoothHound: FishText = {
  summary:
    'A small, crab-eating shark that hunts in packs off summer beaches. Nothing else in reach of a northern shore angler runs so fast.',
  fieldMarks: [
    'A slim grey shark, usually sprinkled with white star-like spots.',
    'Two large [dorsal fins](term:dorsal-fin) of similar size. On a tope the second is tiny.',
    'Flat, paved crushing plates in place of pointed teeth.',
    'It has an [anal fin](term:anal-fin) and no spines. The white-spotted spurdog lacks that fin and has a venomous spine before each dorsal.',
  ],
  lookAlikes: {},
  habitat:
    'Shallow, tide-washed sand, gravel and clay ledges, wherever [crabs](prey:shore-crab) are thick. The Bristol Channel, the Solent, the Thames and the Zeeland coast are strongholds.',
  seasons: {
    spring:
      'The packs arrive with the first big moult of [shore crabs](prey:shore-crab), in late April or May.',
    summer:
      'Females give birth to live pups in the shallows. Sport peaks in June and moves along the coast with the food.',
    autumn: 'Smaller fish linger until October and become less choosy about bait.',
    winter: 'Tagged fish have been traced to the western Channel and Biscay, in much deeper water.',
  },
  rhythm:
    'They want a strong current and fading light, so an evening [spring tide](term:spring-tide) is perfect. A pack passes in twenty hectic minutes; have a second rig baited.',
  diet: 'Crustaceans and little else: [shore crabs](prey:shore-crab), hermit crabs, swimming crabs and [shrimps](prey:brown-shrimp). [Squid](prey:squid) is an occasional extra.',
  setups: {
    surfcasting: {
      summary:
        'A whole [peeler crab](bait:peeler-crab) cast well out into the tide. Flatten the barbs, and leave off the upper hook when the bait is small.',
      leaderNote: 'No wire is needed, only enough thickness to resist the skin.',
      cold: 'Before the packs come in, try [ragworm](bait:ragworm) or [squid](bait:squid) at long range for a lone early fish.',
      mild: 'Bind the crab on with elastic and renew it every fifteen minutes, while it is still leaking juice.',
      warm: 'Fish into darkness and shorten the cast, since they come right into the first [gully](term:gully).',
      bite: 'One nod, and the rod is hauled flat. Pick it up, let the fish run, and tighten the [drag](term:drag) by stages.',
      mistake:
        'Baiting with fish. Hounds swim straight past [mackerel](fish:mackerel) to reach a crab.',
    },
    'boat-bait': {
      summary:
        'Light tackle at anchor over a shallow bank. Keep quiet on deck, because they shy away from thumps.',
      leaderNote: 'It should be longer than the fish, which rolls up in it.',
      cold: 'Start in {20-30 m} outside the estuary with a small whole [squid](bait:squid).',
      mild: 'Trot a crab far astern on the least lead that will hold, and set the [freespool](term:freespool).',
      warm: 'When the moult is over, hard [crabs](prey:shore-crab) and hermit crabs work as well as [peelers](bait:peeler-crab). Anchor on top of the bank for the evening.',
      bite: 'Line suddenly streams off the spool. Turn the handle and let the rod load up, then be ready for it to circle the boat.',
      mistake:
        'Netting it while it is still fresh. It will bolt under the hull and through the other lines.',
    },
  },
  handling:
    'Hold one pectoral fin and the wrist of the tail, and keep the body level with the belly supported. A shark has no ribs, so hanging it by the tail injures it. Long sleeves save you from a graze.',
  rules:
    'Few places set limits, but hounds breed slowly and the custom is to release them. Tope and spurdog, which can be mistaken for them, are protected from landing in several countries.',
};
