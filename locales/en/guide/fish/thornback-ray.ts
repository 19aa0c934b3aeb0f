import type { FishText } from '@/types/fishGuide';

export const thornbackRay: FishText = {
  summary:
    'The commonest ray of north-west Europe, and for many shore anglers the first fish over {4 kg}. It has no sting, but it is well named.',
  fieldMarks: [
    'A diamond-shaped disc with pointed wing tips and a short snout.',
    'Rows of thorns down the back and tail, and others on button-like bases scattered over the wings.',
    'Light and dark bands across the tail.',
    'Marbled grey-brown skin, prickly all over. Dark wavy lines edged with white dots mean an undulate ray.',
  ],
  lookAlikes: {},
  habitat:
    'Mud, sand and gravel in big estuaries, bays and sea lochs. Rays travel along [gullies](term:gully) and settle at the foot of a bank, where the current drops its load.',
  seasons: {
    spring:
      'Females come into very shallow water from March to lay their egg cases, with the males close behind.',
    summer:
      'They spread out over mixed ground and turn to [crabs](prey:shore-crab). Close, thundery nights fish well.',
    autumn: 'There is a second run inshore, when they are hunting fish.',
    winter: 'Most lie in {20 m} or more, though the larger estuaries keep some in a mild year.',
  },
  rhythm:
    'Dusk and darkness bring them close in, but in muddy water they feed all day. They come in small groups, so one ray often means another within minutes.',
  diet: '[Shrimps](prey:brown-shrimp) when young, then [crabs](prey:shore-crab), [sand eels](prey:sand-eel), [herring](fish:herring), [sprats](prey:sprat) and small [dabs](fish:dab). It flops over its prey and shuffles until the mouth finds it.',
  setups: {
    surfcasting: {
      summary:
        'A [sand eel](bait:sand-eel) wrapped in [squid](bait:squid), clipped down on a [pulley rig](rig:pulley-pennell) and anchored in a calm sea.',
      leaderNote: 'Flat, grinding teeth and a raspy hide both wear at the [snood](term:snood).',
      cold: 'Use oily [herring](fish:herring) or [mackerel](fish:mackerel), and reach the main channel by fishing over low water.',
      mild: 'Cast a little uptide, let the grip lead dig in and leave it for twenty-five minutes. Rays are slow to track a scent.',
      warm: 'Switch to [peeler crab](bait:peeler-crab) or raw [prawn](bait:prawn) and fish the [flood](term:flood) over mud after sunset.',
      bite: 'The tip trembles as it lands on the bait, then pulls slowly over or springs straight. Act only on that second movement.',
      mistake: '[Striking](term:strike) at the tremble, which hooks the ray in the wing.',
    },
    'boat-bait': {
      summary:
        'A plain ledger from an anchored boat. In less than {15 m}, [uptiding](term:uptiding) with a grip lead puts the bait outside the noise of the hull.',
      leaderNote:
        'A good length of heavy [monofilament](term:monofilament) keeps the tail thorns off your [braid](term:braid).',
      cold: 'Fish a matchbox-sized chunk in the deepest hole, through the slower half of the tide.',
      mild: 'Position the boat so that the baits lie where the bank meets the flat. Use enough lead that nothing rolls.',
      warm: 'If dogfish seize every fish bait, put on crab and try the edge of rougher ground.',
      bite: 'Some soft bumps, and then the rod bends by degrees. Wind steadily, and hold the pressure if the ray clamps itself to the bottom.',
      mistake:
        'Pumping hard when it spreads its wings in the tide. Even pressure brings it up without tearing the hook free.',
    },
  },
  handling:
    'Wear a glove, hold it by the front of the disc and support the body with your other hand. Never lift a ray by the tail or the gill slits. The mouth pushes outwards and can crush a finger.',
  rules:
    'Local minimum sizes are usually measured across the wings. Several other rays and skates are protected or tightly limited, so release any that you cannot name for certain.',
};
