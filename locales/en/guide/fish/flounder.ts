import type { FishText } from '@/types/fishGuide';

export const flounder: FishText = {
  summary:
    'The flatfish of muddy creeks and town harbours, at home even in fresh water. It feeds a short lob from the bank and needs no special tackle.',
  fieldMarks: [
    'A line of small prickles along the bases of the [dorsal fin](term:dorsal-fin) and [anal fin](term:anal-fin).',
    'A rough patch behind the head, at the start of the [lateral line](term:lateral-line).',
    'A drab olive or mud-brown back, sometimes with faint rusty spots.',
    'A chalk-white underside. Most have their eyes on the right, but up to a third are reversed.',
  ],
  lookAlikes: {
    plaice:
      '[Plaice](fish:plaice) are brighter spotted and slick all over, apart from a few blunt knobs on the head. If the edges of the body scratch your thumb, it is a flounder.',
    dab: 'Hold it to the light: a [dab](fish:dab) is thin enough to glow, and evenly rough. A flounder is thick, opaque and rough only in patches.',
    turbot:
      'A small [turbot](fish:turbot) is nearly circular, with a mouth that opens wide enough for a fish. Even a left-eyed flounder has a diamond outline and a little mouth.',
  },
  habitat:
    'Estuaries, [brackish](term:brackish) lagoons and beaches where a stream runs out. They travel along the smallest drains in the mud, in water that scarcely covers them. Soft mud can trap you, so fish from firm ground.',
  seasons: {
    spring:
      'They straggle back from the sea in April, thin and keen on the first soft [crabs](prey:shore-crab).',
    summer: 'Many push upriver or lie on sunlit sand flats, where they will chase a moving bait.',
    autumn:
      'Plump fish crowd the estuaries and Baltic beaches. Sport improves as the cold slows the bait robbers.',
    winter:
      'The heaviest are caught around the turn of the year, near the river mouth. By February most have left to [spawn](term:spawning) in deeper water.',
  },
  rhythm:
    'They ride in on the very front of the [flood](term:flood) and drop back with the last of the [ebb](term:ebb), often going quiet at the top. Where there is no tide, fish from dusk into the night.',
  diet: '[Ragworms](prey:ragworm), [shrimps](prey:brown-shrimp), small [mussels](prey:blue-mussel) and soft [crabs](prey:shore-crab), with the odd [goby](prey:goby). In fresh water they turn to [midge](insect:midge) larvae.',
  setups: {
    ledger: {
      summary:
        'A light [running ledger](rig:running-ledger) for creeks and quays. Use a flat, unwired lead and swing it out gently.',
      leaderNote: 'Supple line lets a bunch of worms wave in the current.',
      cold: 'Put [ragworm](bait:ragworm) on the slope of the main channel and move it only every five minutes. Avoid days when snow water is coming down.',
      mild: 'Drop the bait in a side [gully](term:gully) as it fills. Give the reel a turn each minute to stir the mud.',
      warm: '[Crabs](prey:shore-crab) will strip a worm in moments. Bind on half a [peeler crab](bait:peeler-crab), or lift the hook with a floating bead.',
      bite: 'A tremble as it settles on the bait, then a slow double pull. Tighten on that pull.',
      mistake:
        'Leaving the rod to fish by itself. A flounder lies still and swallows, and is then hard to unhook alive.',
    },
    surfcasting: {
      summary:
        'For open sandy beaches with a gentle swell. Fish one rod close and one farther out until you find them.',
      leaderNote:
        'Medium [snoods](term:snood) are a fair trade between movement and tangles in the wash.',
      cold: 'Reach past the outer bar, where the water is a degree or two milder. Tip the worm with fish.',
      mild: 'Place [lugworm](bait:lugworm) in the trough just behind the first wave, and step back with the tide.',
      warm: 'Come after the bathers have gone home and fish beside a groyne or freshwater outflow.',
      bite: 'Short knocks out of time with the waves, or a little slack. Wind down and bring it in on a breaker.',
      mistake: 'Casting over them. Most are within {30 m} of your boots.',
    },
    'light-spinning': {
      summary:
        'Flounder chase a puff of sand, perhaps taking it for a rival that has found food. Trail a scrap of [ragworm](bait:ragworm) behind a small [flatfish spoon](lure:flatfish-spoon).',
      leaderNote: 'A short length is enough to take the scuffing of the sand.',
      cold: 'Fish straight down beside a quay, tilting the spoon up and laying it back without moving it on.',
      mild: 'Draw it along the bed in the same direction as the current, stopping after every two turns.',
      warm: 'Wade the flats and fan your casts. Keep the spoon ticking over the ripples in the sand.',
      bite: 'Repeated taps that follow the spoon along. Stop, count to three and lift.',
      mistake: 'Winding so fast that the spoon lifts off. No trail of silt means no followers.',
    },
  },
  handling:
    'Flounder are hardy and go back well if you do not tug at a deep hook. Fine wire hooks with the barb flattened come out most easily. Let the fish swim off your hand in the shallows.',
  rules:
    'Size limits are mostly local, and parts of the Baltic have a spring closure. Upstream of a set line in an estuary you may need a freshwater licence.',
};
