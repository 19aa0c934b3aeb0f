import type { FishText } from '@/types/fishGuide';

export const barbel: FishText = {
  summary:
    'A bronze wedge of muscle, shaped to hug the bed of a strong river. Its bite can pull a rod off the bank, and it does not stop fighting until it is spent.',
  fieldMarks: [
    'Four fleshy [barbels](term:barbel) round a thick-lipped mouth under a long snout.',
    'A long body with a flat belly and small, high-set eyes.',
    'A short, tall [dorsal fin](term:dorsal-fin) and large, coral-tinted lower fins.',
    'The little gudgeon is similar, but has two whiskers and a row of dark blotches.',
  ],
  lookAlikes: {},
  habitat:
    'Well-aerated rivers with a gravel bed. It shelters under streaming weed, trees and ledges, and prefers smooth, pushing water to boils.',
  seasons: {
    spring:
      'Barbel travel a long way upstream to the shallows where they spawn. Many rivers are closed meanwhile.',
    summer:
      'Find the fastest, best-aerated water. A golden flash on the bottom is a fish twisting to feed.',
    autumn:
      'The peak of the year. Every rise of warm, brown water sets them foraging, often close to the bank.',
    winter:
      'The trend matters more than the reading: water climbing through {7 C} is good, and snowmelt is hopeless.',
  },
  rhythm:
    'In a low, clear river it waits for dusk. With colour in the water it feeds round the clock.',
  diet: 'It turns stones with its snout for [shrimps](prey:freshwater-shrimp), [caddis](insect:grannom) larvae and [snails](prey:pond-snail), and takes small [crayfish](prey:crayfish) and [bullheads](prey:bullhead) too.',
  setups: {
    feeder: {
      summary:
        'On a big river a heavy feeder sends a trail of scent that draws barbel up from far below. Mount a [pellet](bait:pellet) on a hair with the [knotless knot](knot:knotless).',
      leaderNote: 'Use the full length by day, when they hang back from the feeder.',
      cold: 'Fish [maggots](bait:maggot) in a steady, deep run and leave oily pellets at home. One cast in forty minutes is enough.',
      mild: 'Plug small pellets in with [groundbait](term:groundbait) and cast every five minutes for the first hour, then every twenty. Let out a bow of line so that less weight holds.',
      warm: 'Begin at sunset in the stream below a weir. Above about {21 C} they may not survive the fight, so leave them.',
      bite: 'The rod hoops over, or springs back as the feeder is dislodged. Sharp raps are only [chub](fish:chub).',
      mistake:
        'Too light a feeder. It rolls in to the bank and spreads your bait along a line where no fish are.',
    },
    ledger: {
      summary:
        'A big, smelly bait and a plain lead suit small rivers and floods. Move often and fish close in.',
      leaderNote:
        '[Fluorocarbon](term:fluorocarbon) lies flat on the gravel and resists being rubbed over it.',
      cold: 'Wait for mild rain. Then anchor a torn chunk of [meat](bait:luncheon-meat) in smooth water just off the main push.',
      mild: 'Put hemp and [corn](bait:sweetcorn) above a sunken tree and leave it for an hour. Lower the bait in only when they are feeding confidently.',
      warm: 'With the lightest lead, cast upstream and let meat trundle between the weed beds. Hold the line over a finger.',
      bite: 'A rasping tremble on the line, then a pull that keeps going. Clamp down before it reaches the [snag](term:snag).',
      mistake:
        'A taut line slanting through the [swim](term:swim). Barbel that touch it leave, so keep the rod low and the line slack.',
    },
    trotting: {
      summary:
        'In quick water {1-2 m} deep, a moving bait catches on bright days when a still one fails. You need a powerful float rod and a thick-topped float.',
      leaderNote: 'Pair it with a forged hook, because a fine one will open.',
      cold: 'They will not move to intercept. Hold the float back hard, well over depth, or change to a lead.',
      mild: 'Feed a generous pinch of hemp and [casters](bait:caster) every run, and let the bait drag {15 cm} along the bed.',
      warm: 'Wade at the head of a fast run early in the day and send cubes of [meat](bait:luncheon-meat) down the main flow.',
      bite: 'The float buries and you seem to have hooked the bottom. Then the bottom moves upstream.',
      mistake:
        'Losing faith too soon. It can take two hours of regular feeding before the first one moves in.',
    },
  },
  handling:
    'Rest it in the net in flowing water both before and after unhooking. Keep its head upstream until it holds itself upright and pushes off, which may take ten minutes. Never use a keepnet, and do not eat the roe, which is poisonous.',
  rules:
    'Most countries close it in late spring and set a minimum size or require release. Check whether you may fish after dark.',
};
