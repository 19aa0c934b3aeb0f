import type { FishText } from '@/types/fishGuide';

export const yellowPerch: FishText = {
  summary:
    'The fish of the Great Lakes fish fry. It travels in big, restless [shoals](term:shoal) sorted by size, and anything over {28 cm} is called a jumbo.',
  fieldMarks: [
    'Six to eight dark saddles tapering down golden sides.',
    'Amber to orange lower fins.',
    'Two separate [dorsal fins](term:dorsal-fin), the front one spiny and dusky.',
    'No long teeth.',
  ],
  lookAlikes: {
    perch:
      'The [European perch](fish:perch) grows twice as heavy and has scarlet in its tail. Where you are standing is the safest guide.',
    walleye:
      'A young [walleye](fish:walleye) is slimmer and blotched instead of barred, with fangs and a white corner to its tail.',
  },
  habitat:
    'Clear lakes across Canada and the northern states, slow rivers, and the tidal creeks of the east coast. It favours sand or mud with low, patchy weed.',
  seasons: {
    spring:
      'They run into creeks, canals and marinas just after the ice, within easy reach from land.',
    summer: 'Small ones stay round the docks, while jumbos move out to deep flats and rock piles.',
    autumn:
      'Big fish return to shallow, sparse weed to hunt [minnows](prey:minnow) and little [crayfish](prey:crayfish).',
    winter: 'They graze larvae from deep mud, then head shorewards as the ice ages.',
  },
  rhythm:
    'It sees poorly in the dark and stops at sunset. Mid-morning and late afternoon are usually best.',
  diet: '[Midge](insect:midge) and mayfly larvae and [scuds](prey:freshwater-shrimp) from the bottom, with [minnows](prey:minnow) and small [gobies](prey:goby) for the larger fish.',
  setups: {
    finesse: {
      summary:
        'A weight on the end and a baited hook just above it, lowered from a pier or boat. It gets down fast and shows every nibble.',
      leaderNote:
        'Tie the hook only {15-25 cm} above the sinker, since they feed with their noses down.',
      cold: 'Rest the weight on the bottom with a salted [minnow](bait:minnow) and keep the line barely taut.',
      mild: 'Bump the sinker to stir the silt, then hold a bit of [worm](bait:earthworm) still in the cloud.',
      warm: '[Drift](term:drift) across deep flats until you catch two in a row, and anchor there.',
      bite: 'A rapid rat-a-tat. Raise the rod slowly, and if there is weight, keep going.',
      mistake:
        'Leaving a long tail of bait. They are expert thieves, so use a piece no longer than the hook.',
    },
    ice: {
      summary:
        'Perch bite through the middle of a winter day, but you must keep up with them. On big lakes, ask about cracks and stay off in an offshore wind.',
      leaderNote:
        'It is light enough for perch and will still land the odd [walleye](fish:walleye) with care.',
      cold: 'Pound a [spoon](lure:ice-spoon) tipped with [maggots](bait:maggot) into the mud, lift it {15 cm} and shake it. Change to a [tungsten jig](lure:mormyshka) for fish that only look.',
      mild: 'The same spoon is a quick way to fill a bucket from a harbour wall in autumn.',
      warm: 'Over a deep summer group, a small [balance jig](lure:balance-jig) picks out the largest.',
      bite: 'A peck or a slight sag of the tip. Hook it with a flick and get back down before they leave.',
      mistake:
        'Waiting for them to come back. After ten quiet minutes, move {30 m} and drill again.',
    },
    'light-spinning': {
      summary:
        'Casting a small jig searches shallow flats faster than bait, and avoids most of the tiddlers.',
      leaderNote: 'An arm’s length is plenty, for these fish are not shy.',
      cold: 'Shuffle a little [tube](lure:soft-tube) along the floor of a marina or a deep creek bend.',
      mild: 'Hop a yellow [grub](lure:curly-tail-grub) through the bare patches among the weed, letting it land each time.',
      warm: 'Swim a [paddle tail](lure:paddle-tail-shad) low along the deepest weed you can find.',
      bite: 'Several taps as they nip at the tail. Let the jig drop, and one will pin it to the bottom.',
      mistake: 'Working it too high. They seldom rise more than {50 cm} unless they are competing.',
    },
  },
  handling:
    'It flares its fins and sharp cheeks when lifted, so take it from the belly side. Put keepers on ice at once. Those from deep water come up bloated and cannot be returned.',
  rules:
    'Daily limits differ widely, even between zones of one Great Lake, and a few waters close in spring. Check how many hooks a line may carry.',
};
