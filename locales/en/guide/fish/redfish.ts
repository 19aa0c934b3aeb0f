import type { FishText } from '@/types/fishGuide';

export const redfish: FishText = {
  summary:
    'A flame-coloured fish of deep northern slopes that bears live young and can reach sixty years of age. It is no relation of the [red drum](fish:red-drum), which Americans also call redfish.',
  fieldMarks: [
    'Bright orange-red all over, with a dusky patch on the [gill cover](term:gill-cover).',
    'Very large eyes, and five spines round the edge of the cheek.',
    'About fifteen strong spines in the [dorsal fin](term:dorsal-fin).',
    'A blunt knob on the chin. The beaked redfish of deeper water has a pointed one.',
  ],
  lookAlikes: {
    'ballan-wrasse':
      '[Ballan wrasse](fish:ballan-wrasse) may be just as red, but they have small eyes, fat lips and a rounded tail, and live in the kelp. A redfish has a spiky head and a slightly notched tail.',
  },
  habitat:
    '[Shoals](term:shoal) hover {5-30 m} above ledges and humps at {100-300 m}, in fjords and along the shelf. Hand-sized red fish from shallower rock are usually the smaller Norway redfish.',
  seasons: {
    spring:
      'Females gather along the shelf edge to release their larvae, and should not be disturbed.',
    summer:
      'Calm seas make the depth fishable, and the [shoals](term:shoal) stand a little higher. Any open season is likely to fall now.',
    autumn: 'This is when they mate. The same humps hold them from one year to the next.',
    winter:
      'They sink towards the floor of the fjord and turn up mainly by accident on [tusk](fish:tusk) baits.',
  },
  rhythm:
    'They lie near the bottom in the brightest hours and follow the [krill](prey:krill) upwards through the evening. A still, light northern night is ideal.',
  diet: '[Krill](prey:krill) and other large plankton. Older fish also catch capelin and small [herring](fish:herring).',
  setups: {
    'boat-bait': {
      summary:
        'Small strips on a [paternoster](rig:boat-paternoster) dressed with luminous tube. A reel with a line counter lets you return to the exact depth.',
      leaderNote: 'A long rig spreads the hooks through more of the [shoal](term:shoal).',
      cold: 'Find the bottom, wind up {3 m} to escape the [tusk](fish:tusk), and keep the rod still.',
      mild: 'Raise the baits {2 m} every minute until you meet fish. A small flashing lamp above the rig helps them find it.',
      warm: '[Saithe](fish:saithe) in the upper layers are the problem now. Leave off the lamp and use the heaviest lead to get by them.',
      bite: 'Faint, repeated twitches from far below. Wind slowly and evenly; after halfway the fish floats up by itself.',
      mistake: 'Dropping blind. Search until the sounder shows a cloud standing off the slope.',
    },
    pirking: {
      summary:
        'Lighter and more active, for [shoals](term:shoal) at less than about {150 m}. The luminous [pirk](lure:pirk) is mostly a sinker, and the [dropper](term:dropper) takes most of the fish.',
      leaderNote: 'Redfish have no teeth to speak of, but a stray [cod](fish:cod) has.',
      cold: 'Sweeten the hooks with [prawn](bait:prawn) and rock the rod tip gently just above the ledge.',
      mild: 'Make slow lifts of {50 cm} with a five-second hold at the top of each.',
      warm: 'Fish late, and start at the upper edge of the echo, which may be {40 m} clear of the ground.',
      bite: 'A soft bump and a little extra load. Just start reeling, as a hard jerk tears the thin mouth.',
      mistake:
        'Staying on a [shoal](term:shoal) of small ones. None of them can be put back alive.',
    },
  },
  handling:
    'Pricks from the fins and cheeks swell and ache for hours, so hold it by the lower lip. [Barotrauma](term:barotrauma) is always fatal from these depths. Take a few at most.',
  rules:
    'Golden redfish are listed as endangered in Norway, where fishing is closed in the north for much of the year. Find out whether there is an open season for rod and line before you target them.',
};
