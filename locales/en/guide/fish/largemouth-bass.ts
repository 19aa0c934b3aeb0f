import type { FishText } from '@/types/fishGuide';

export const largemouthBass: FishText = {
  summary:
    'North America’s favourite sport fish, now settled in southern Europe too. It lurks in the thickest cover of any warm pond and engulfs whatever fits.',
  fieldMarks: [
    'With the mouth shut, the jaw reaches beyond the eye.',
    'A ragged black stripe along a green side.',
    'A deep notch almost splits the [dorsal fin](term:dorsal-fin) in two.',
  ],
  lookAlikes: {
    'smallmouth-bass':
      'A [smallmouth](fish:smallmouth-bass) is brown, with upright bars instead of a stripe, and its jaw ends under the eye.',
  },
  habitat:
    'Ponds, reservoirs and sluggish rivers with weed, wood or docks. The best spot is where two kinds of cover meet close to deeper water.',
  seasons: {
    spring:
      'They pause on points, then move into sheltered coves to nest at about {16 C}. The weeks just before give the year’s largest fish.',
    summer:
      'Some bury themselves under pads and docks. The rest group up along the deep weed line and on offshore ledges.',
    autumn: 'Bass trail baitfish into the creek arms. Cover water quickly until you find the food.',
    winter:
      'They settle by steep banks and deep brush, and slide up to sun-warmed rock after a few mild days.',
  },
  rhythm:
    'It prowls at daybreak and sunset. High sun pins it to shade, which at least tells you where to cast.',
  diet: '[Bluegill](fish:bluegill), [crayfish](prey:crayfish), [minnows](prey:minnow) and, in reservoirs, threadfin and gizzard shad. [Frogs](prey:frog) and [damselflies](insect:damselfly) are snatched from the top.',
  setups: {
    spinning: {
      summary:
        'An unweighted [stick worm](lure:stick-worm) shimmies as it sinks and needs no skill to work. With the hook point tucked into the plastic, it can be thrown into anything.',
      leaderNote:
        'It sinks with the worm, while the floating [braid](term:braid) above acts as your bite signal.',
      cold: 'Let the worm lie beside wood on the sunny bank for a slow count of fifteen before you move it.',
      mild: 'Cast right against a stump or weed clump and let it fall on slack line. Lift once, let it fall again, then wind in and pick a new target.',
      warm: 'Skip it far back under docks and branches. Early on, dart a [soft jerkbait](lure:soft-jerkbait) over the weed.',
      bite: 'The line jumps or starts swimming off. Reel until you feel the fish, then pull firmly to drive the point through the plastic.',
      mistake: 'Doing too much. The fall is the whole trick, and a tight line spoils it.',
    },
    jigging: {
      summary:
        'The [Texas rig](rig:texas) takes a soft bait down through brush and weed where the better fish live, on tackle that can drag them out.',
      leaderNote:
        'Heavy [fluorocarbon](term:fluorocarbon) slides over bark and dock posts that [braid](term:braid) digs into.',
      cold: 'Pull a compact [craw](lure:soft-craw) down a steep, rocky bank a hand’s length at a time.',
      mild: 'Swing the craw underarm into each bush with as little splash as you can. Hop it twice and go on to the next.',
      warm: 'Work a long [ribbon worm](lure:ribbon-worm) along the outer weed edge in {3-5 m}, raising it with the rod and letting it glide down.',
      bite: 'One tap, or a mushy weight. Drop the tip, take up the slack and set hard overhead.',
      mistake: 'Feeling for a second tap to be sure. That one is the bass spitting it out.',
    },
    jerkbait: {
      summary:
        'Hard baits search a lot of bank quickly and provoke fish that are not hungry. They work best with wind on the water.',
      leaderNote: 'Its stiffness keeps the front hook from catching the line between twitches.',
      cold: 'Snap a [suspending minnow](lure:suspending-minnow) twice beside a point and leave it for five to ten seconds.',
      mild: 'Run a [squarebill](lure:squarebill-crankbait) into stumps and rocks on purpose, and hesitate as it bounces off. Over young weed, rip a [lipless crankbait](lure:lipless-crankbait) free each time it catches.',
      warm: 'Crank fast along stone embankments in stained water, or wherever bass break the surface after bait.',
      bite: 'The wobble stops or the rod simply loads. Sweep to the side and play it gently, as small [trebles](term:treble) pull out.',
      mistake:
        'Keeping the lure safely in open water. A crankbait that touches nothing catches little.',
    },
    surface: {
      summary:
        'Once the water is above about {16 C}, nothing is more exciting. Fish it in low light, or all day over matted weed.',
      leaderNote:
        'Use nylon for open-water plugs, but tie a [frog](lure:hollow-frog) or [buzzbait](lure:buzzbait) straight to the [braid](term:braid).',
      cold: 'Bass will not climb for it. A [suspending minnow](lure:suspending-minnow) is the nearest thing that works.',
      mild: 'Give a [popper](lure:popper) one chug beside cover and wait for the ripples to die. Walk a [stick bait](lure:walking-bait) across the points.',
      warm: 'Buzz the bank at first light. When the sun is up, twitch a [frog](lure:hollow-frog) across the pads and stop it in every opening.',
      bite: 'A hole opens in the water. Count one, make sure the lure has gone, and then heave.',
      mistake:
        'Leaving after a missed blow-up. Drop a [stick worm](lure:stick-worm) on the same spot and the fish usually takes it.',
    },
    finesse: {
      summary:
        'A light [Carolina rig](rig:carolina) trails a small bait well behind the weight. It suits clear, hard-fished lakes with little cover.',
      leaderNote:
        'Nylon lets the bait settle slowly, and being the weakest link it saves the sinker.',
      cold: 'Cut the [leader](term:leader) to {45 cm} and inch the weight along the base of a point in {5-8 m}.',
      mild: 'Drag a [craw](lure:soft-craw) across the gravel flats outside the nesting coves with slow, sideways pulls.',
      warm: 'Comb offshore humps with a slim worm. Stop whenever the sinker starts to tick over rock or shell.',
      bite: 'It feels like a rubber band or a wet leaf. Wind fast and make a long, level sweep.',
      mistake:
        'Moving it with the reel. Pull with the rod, so that you feel the bottom and the bait gets its rests.',
    },
  },
  handling:
    'Grip the lower lip with your thumb inside and let the fish hang straight, or add a hand under the belly. Levering it level by the jaw alone can injure it. Put a nesting male back where you hooked him, at once.',
  rules:
    'Length and daily limits vary from lake to lake. Northern states, Canada and France often close it or require release while it nests; in Spain and elsewhere it is listed as invasive.',
};
