import type { FishText } from '@/types/fishGuide';

export const grayling: FishText = {
  summary:
    'A silver-grey fish of clean, quick rivers, with a fin like a sail. It lives in [shoals](term:shoal), forgives a clumsy approach and feeds in the hardest frost.',
  fieldMarks: [
    'A very tall, long [dorsal fin](term:dorsal-fin), chequered and edged with red or violet.',
    'A small mouth set under the snout.',
    'A pear-shaped pupil that points forwards.',
    'Neat rows of scales, a few black freckles and an [adipose fin](term:adipose-fin).',
  ],
  lookAlikes: {
    whitefish:
      'Raise the back fin. On a [whitefish](fish:whitefish) it is short and plain, and the flanks have no black freckles.',
  },
  habitat:
    'Even-flowing gravel runs, out in the open current instead of under cover. In the Nordic north it also lives along stony lake shores, and the largest hold where a lake empties.',
  seasons: {
    spring:
      'They spawn on fine gravel, from March in the south to June in Lapland. Dark fish on the shallows should be left to it.',
    summer:
      'Small groups spread through the quick, shallow water. This is the high season in the north.',
    autumn:
      'Grayling are at their strongest, and will [rise](term:rise) to tiny flies among the falling leaves.',
    winter:
      'They bunch in smooth, waist-deep runs. Long stretches are empty, so keep walking until you catch.',
  },
  rhythm:
    'A daytime fish, best from late morning to mid-afternoon in the cold months. On northern summer nights it feeds till long after midnight.',
  diet: 'It grubs [shrimps](prey:freshwater-shrimp) and the larvae of [sedges](insect:grannom) and [blackflies](insect:blackfly) from the gravel. It also climbs all the way from the bottom for [olives](insect:large-dark-olive), [midges](insect:midge) and [ants](insect:flying-ant).',
  setups: {
    nymph: {
      summary:
        'That low-slung mouth takes most of its food within a hand of the gravel. Fish a weighted fly there on a short line, hardly beyond the rod tip.',
      leaderNote:
        'A thin [tippet](term:tippet) cuts down through the current faster than a thick one.',
      cold: 'Roll a heavy pink [grub](lure:caddis-grub) down the deepest [glide](term:glide). Cover it in lanes {30 cm} apart.',
      mild: 'Lob a [gold-head](lure:gold-head-nymph) upstream and track it past you with the line held off the water. Stop the rod at the end and let the fly climb.',
      warm: 'Search knee-deep [riffles](term:riffle) early with a slim [pheasant tail](lure:pheasant-tail-nymph). Grayling suffer above about {18 C}, so stop there.',
      bite: 'The least hesitation of the indicator. They eject a fly in an instant, so end every run with a small [strike](term:strike) on trust.',
      mistake: 'Moving on after one fish. Its companions are lying in the very same lane.',
    },
    'dry-fly': {
      summary:
        'A grayling comes up steeply from the bed and takes the fly downstream of where it lies. It wants the fly exactly on its line.',
      leaderNote: 'A long, limp tip lands in curves and buys a longer free float.',
      cold: 'Look for dimples on the flats in the mildest hour, and offer a size 20 [parachute](lure:parachute-dun).',
      mild: 'Stand above and across, and land the fly {2-3 m} ahead of the ring so that it arrives before the line does.',
      warm: 'Ride a [sedge](lure:deer-hair-sedge) down the rapids late in the evening. On a lake, leave a [beetle](lure:foam-beetle) bobbing off a stony point.',
      bite: 'A quick, neat swirl that often leaves a bubble. Tighten sooner than you would for a [trout](fish:brown-trout).',
      mistake:
        'Giving up on a fish that missed. It will come again, above all to a fly one size smaller.',
    },
    trotting: {
      summary:
        'Running a float down a long [glide](term:glide) is the winter way in Britain. It finds a [shoal](term:shoal) much faster than a fly can.',
      leaderNote: 'Change it when it kinks, as a hooked grayling corkscrews.',
      cold: 'Group the shot {30 cm} from the hook and let a small red [worm](bait:earthworm) trip along the gravel, slowed with a finger on the spool.',
      mild: 'Throw in six [maggots](bait:maggot) before every run. Check the float now and then so that the bait flutters up.',
      warm: 'Bait mostly hooks young [trout](fish:brown-trout) and [salmon](fish:salmon) in summer. Try one grain of [corn](bait:sweetcorn), or better, take the fly rod.',
      bite: 'A brisk dip. Sweep the rod sideways, then go gently while the fish hangs its fin across the flow.',
      mistake: 'Feeding by the handful. The fish chase it downstream and out of reach.',
    },
  },
  handling:
    'It writhes when gripped, and squeezing kills it, so slip the hook out while it lies in the net. Hold it upright in gentle flow for as long as it needs; one let go too soon turns belly up.',
  rules:
    'The closed season falls in spring, unlike that for [trout](fish:brown-trout). Size limits are usual, and in parts of central Europe and around the Baltic none may be kept. Ask whether bait is allowed.',
};
