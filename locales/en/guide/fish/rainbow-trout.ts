import type { FishText } from '@/types/fishGuide';

export const rainbowTrout: FishText = {
  summary:
    'A Pacific trout, stocked in ponds and reservoirs all over the world. It cruises instead of hiding and jumps when hooked, which makes a day-ticket lake a fine place to learn.',
  fieldMarks: [
    'A pink or violet band from cheek to tail.',
    'Small black spots over the back, the [dorsal fin](term:dorsal-fin) and the whole tail.',
    'No red spots anywhere.',
    'Newly stocked fish often have worn, rounded fins.',
  ],
  lookAlikes: {
    'brown-trout':
      'A [brown trout](fish:brown-trout) has larger spots, some red or haloed, that stop short of the tail fin. It never has the pink stripe.',
    'sea-trout':
      'A silver rainbow still shows a peppered tail and usually a blush on the cheek. The tail of a [sea trout](fish:sea-trout) is almost clean.',
  },
  habitat:
    'In Europe, mostly stocked lakes, where groups circle the banks and follow the wind. Wild fish in North America and the Alps hold in quicker water than [brown trout](fish:brown-trout) choose.',
  seasons: {
    spring:
      'They feed on [midge](insect:midge) [pupae](term:pupa) in the top {2 m}, within an easy cast. Begin on the bank that faces the breeze.',
    summer:
      'Heat drives them down or towards springs, inlets and aerators. Small, shallow ponds may not be worth fishing.',
    autumn:
      'Grown-on fish charge [fry](term:fry) around weed beds and pontoons, and take [crane flies](insect:crane-fly) blown off the grass.',
    winter:
      'Rainbows keep feeding when most fish have stopped. Under ice they often travel surprisingly close to the shore.',
  },
  rhythm:
    'Active through the day in cool water, higher under cloud and deeper in sun. In hot weather only the first and last hours count.',
  diet: 'Chiefly small things in quantity: [midges](insect:midge), [water fleas](prey:water-flea), [damselfly](insect:damselfly) nymphs and [snails](prey:pond-snail). Fresh stock were raised on pellets and will try anything bright.',
  setups: {
    'light-spinning': {
      summary:
        'Tiny [spoons](lure:trout-spoon) on a very light rod play on a rainbow’s curiosity. Begin with a loud colour and go duller as the takes dry up.',
      leaderNote:
        'Finish it with the smallest [snap](term:snap) you can find, which leaves a light spoon free to wobble.',
      cold: 'Let a [soft larva](lure:soft-larva) sink nearly to the bottom and bring it back at a creep, trembling the rod tip.',
      mild: 'Use a [countdown](term:countdown): two seconds on the first cast, four on the next, until you meet fish. Wind just fast enough to keep the spoon rocking.',
      warm: 'Arrive at opening time and send a heavier spoon to the deepest part or the inlet. Let it flutter down between short spells of winding.',
      bite: 'A tap, or the line twitches sideways. Speed up the reel and sweep the rod low.',
      mistake:
        'Staying with the lure that caught the first two. The rest have seen it by then, so change colour every ten casts.',
    },
    float: {
      summary:
        'An easy way to catch supper, and a good one for children. A sliding float lets you try any depth by moving the [stop knot](knot:stop-knot).',
      leaderNote:
        'Keep all the weight above it, so that the bait sinks the last stretch naturally.',
      cold: 'Hang a piece of [prawn](bait:prawn) {50 cm} above the bottom and leave it for the fish to come round.',
      mild: 'Start with a [worm](bait:earthworm) {1 m} down and let the ripple carry it. Give the reel a turn each minute, as movement draws takes.',
      warm: 'Set the bait at {3-4 m} over the deepest water, and alter it by {50 cm} until you find the cool layer they are using.',
      bite: 'The float runs sideways or shoots under. Take up the slack and lift straight away.',
      mistake:
        'Planning to release bait-caught fish. They are often hooked deep, so keep them and stop at your limit.',
    },
    fly: {
      summary:
        'A floating line and a long [leader](term:leader) cover most days on a stillwater. A breeze from your non-casting side does half the work.',
      leaderNote: 'Cruising rainbows hit at speed and snap a finer [tippet](term:tippet).',
      cold: 'Give a weighted black and green [woolly bugger](lure:woolly-bugger) fifteen seconds to sink, then gather it in finger by finger.',
      mild: 'Cast a [buzzer](lure:buzzer) across the wind and let the line belly round by itself. Only take in the slack.',
      warm: 'Pull an olive [woolly bugger](lure:woolly-bugger) past the weed beds early, like a swimming [damselfly](insect:damselfly) nymph. At dusk lay a [spider](lure:soft-hackle-spider) ahead of rising fish.',
      bite: 'The curve of line below the rod tip lifts, often before you feel a thing. Raise the rod smoothly and let the fish run.',
      mistake:
        'Snatching the fly out to recast. Lift slowly and hold it just under the surface for five seconds first.',
    },
    nymph: {
      summary:
        'River rainbows sit in brisk, thigh-deep water and pick off small [nymphs](term:nymph) all day. Several usually share one run.',
      leaderNote:
        'Pinch any [split shot](term:split-shot) just above the [tippet](term:tippet) knot, where it cannot slide down to the fly.',
      cold: 'Find water moving at a stroll and run a size 18 [pheasant tail](lure:pheasant-tail-nymph) along its floor in the early afternoon.',
      mild: 'Drop a [gold-head](lure:gold-head-nymph) on the shelf where a [riffle](term:riffle) deepens. [Mend](term:mend) upstream once and follow it down with the rod.',
      warm: 'Fish a green [caddis grub](lure:caddis-grub) in the foamiest water in the morning. Leave them alone once the river nears {20 C}.',
      bite: 'A brief check of the indicator is all you get. Set low and towards your own bank.',
      mistake:
        'Casting across several currents. They pull the fly off its line, so wade closer and fish short.',
    },
    ice: {
      summary:
        'Stocked lakes fish well from the first safe ice. Drill two or three holes over {1-3 m} of water, well clear of aerators and inlets, and sit quietly.',
      leaderNote:
        'A running trout saws it against the rim of the hole, so retie after each good fish.',
      cold: 'Tip a [mormyshka](lure:mormyshka) with [prawn](bait:prawn) and jiggle it from just under the ice to half depth, with long rests.',
      mild: 'After the thaw, hang the same baited jig under a small float and let the waves work it.',
      warm: 'This outfit has no use in summer. The fish are deep and far out, where a sliding float reaches them.',
      bite: 'The fish takes in passing and keeps going. Hold on to the rod and let the reel give line.',
      mistake:
        'Fishing on the bottom out of habit. Rainbows pass overhead, often within {1 m} of the ice.',
    },
  },
  handling:
    'Kill a fish for the table at once with a firm blow behind the eyes, and keep it cool. Where release is allowed, do it in the water, and not in hot weather, when few recover.',
  rules:
    'Stocked lakes sell their own tickets with a bag limit, and may forbid release or certain baits. Wild rivers have seasons, and the sea-run form, steelhead, is strictly protected in many of them.',
};
