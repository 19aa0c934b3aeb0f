import type { FishText } from '@/types/fishGuide';

export const arcticChar: FishText = {
  summary:
    'No freshwater fish lives further north. Char move in [shoals](term:shoal) and are famously moody: a lake that seems empty all day can be covered in rings an hour later.',
  fieldMarks: [
    'Pale pink or cream spots on a plain, dark back and flank.',
    'White leading edges on the lower fins.',
    'An orange to blood-red belly, brightest in autumn. Sea-run fish are silver.',
    'Scales so small that the skin feels smooth.',
  ],
  lookAlikes: {
    'brook-trout':
      'A char has a plain back and a forked tail. A [brook trout](fish:brook-trout) has a marbled back, a square tail and a black stripe behind each white fin edge.',
    'lake-trout':
      'Char spots are round, few and often pink. A [lake trout](fish:lake-trout) is densely mottled with cream, on its head and fins too.',
  },
  habitat:
    'Cold, clear lakes in the mountains and the far north, and a few very deep ones in Britain, Ireland and the Alps. In the Arctic some feed at sea and run the rivers in late summer.',
  seasons: {
    spring:
      'Returning light draws them into the shallows under the last ice. At the thaw they patrol the edge of the open water.',
    summer:
      'In high lakes they [rise](term:rise) on calm evenings. In lowland lakes they stay below the [thermocline](term:thermocline), out of reach from the bank.',
    autumn:
      'Red-bellied fish collect over stony shoals and shores to spawn. They are easy to overfish there.',
    winter:
      'Bites are few in the darkest months. Try the slopes off points in the short midday light.',
  },
  rhythm:
    'Mornings are best on the ice. Under the midnight sun it comes shallow when the wind drops, often in the small hours.',
  diet: '[Water fleas](prey:water-flea), [midges](insect:midge), [shrimps](prey:freshwater-shrimp) and [snails](prey:pond-snail). In some lakes a few turn to [sticklebacks](prey:stickleback), [smelt](prey:smelt) or their own kind, and grow huge.',
  setups: {
    'light-spinning': {
      summary:
        'A compact [spoon](lure:casting-spoon) cuts through mountain wind and reaches the edge where pale water turns dark. Copper or silver with a touch of red is the old favourite.',
      leaderNote: 'Make it long, for these lakes are as clear as tap water.',
      cold: 'Cast along the ice edge or the sunniest shore and wind a light spoon as slowly as it will wobble.',
      mild: 'Let the lure sink beyond the [drop-off](term:drop-off), then bring it up the slope with a short stop every three turns.',
      warm: 'Go to where a snow-fed stream comes in, or count the heaviest spoon down for twenty seconds over deep water.',
      bite: 'Repeated small nips at the tail of the lure. Drop it back for a moment and tighten when the line goes heavy.',
      mistake:
        'Winding at [trout](fish:brown-trout) speed. Char follow a long way and want time to decide.',
    },
    ice: {
      summary:
        'A bright [flasher](lure:ice-flasher) calls them in, and a [maggot](bait:maggot) on a small hook below it catches them. Stay away from inlets, outlets and the cracked shores of regulated lakes.',
      leaderNote:
        'Hang the hook {10-25 cm} under the flasher on the same line, longer for shy fish.',
      cold: 'Give three or four flicks, then keep perfectly still for ten seconds. Begin right under the ice and work down {1 m} at a time.',
      mild: 'Once the lake opens, take the hook off a casting spoon and tow the baited [dropper](term:dropper) behind that.',
      warm: 'From an anchored boat, lower the flasher to {15-25 m}, where the water is still wintry.',
      bite: 'So slight that many anglers lie on a mat and watch down the hole. Lift the instant the bait disappears.',
      mistake:
        'Jigging on when a fish has arrived. It cannot catch a hook that keeps leaping about.',
    },
    fly: {
      summary:
        'When char are sipping [midges](insect:midge), a small fly beats any metal. Walk the shore and look before you cast.',
      leaderNote:
        'Length matters more than fineness, since the fly line’s shadow scatters a whole group.',
      cold: 'Let a [gold-head](lure:gold-head-nymph) settle on the sand and hop it along in tiny pulls, like a [shrimp](prey:freshwater-shrimp).',
      mild: 'Work out which way a riser is heading and put a [buzzer](lure:buzzer) {3 m} in front. Draw it once as the fish arrives.',
      warm: 'Wait for night and fish the current at an inlet. For sea-run fish, twitch a pink [woolly bugger](lure:woolly-bugger) through the slowest part of the pool.',
      bite: 'The [leader](term:leader) slides forward without any pull. Tighten gently and expect a deep, rolling fight.',
      mistake: 'Casting at the ring. The fish that made it is already several lengths further on.',
    },
  },
  handling:
    'Char twist hard in the hand, so unhook them in the net or in the hole. The flesh softens quickly: gut and chill what you keep. Large fish in cold lakes can be twenty years old and are best returned.',
  rules:
    'Mountain waters need a local permit and may close at [spawning](term:spawning) time. Sea-run char often come under [salmon](fish:salmon) rules, and several southern lakes protect their char completely.',
};
