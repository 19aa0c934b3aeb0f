import type { FishText } from '@/types/fishGuide';

export const wels: FishText = {
  summary:
    'Europe’s giant catfish, which can outweigh the angler. It hunts by vibration and scent, and calls for tackle and a plan made for the purpose.',
  fieldMarks: [
    'Six [barbels](term:barbel): two very long ones above the mouth and four short below.',
    'A wide, flat head with tiny eyes.',
    'A very small [dorsal fin](term:dorsal-fin), and an [anal fin](term:anal-fin) more than half the body long.',
    'Marbled, slimy skin without scales.',
  ],
  lookAlikes: {
    burbot:
      'A [burbot](fish:burbot) has a single whisker on the chin and a long fin along its back.',
    'channel-catfish':
      'American catfishes, the [channel catfish](fish:channel-catfish) among them, have eight whiskers and an [adipose fin](term:adipose-fin). The wels has six and no such fin.',
  },
  habitat:
    'Large, warm rivers, reservoirs and pits. It lies up in scour holes and under sunken trees, and leaves them to hunt in the shallows.',
  seasons: {
    spring:
      'From about {10 C} it follows [bream](fish:bream) and [roach](fish:roach) into warm backwaters and feeds heavily.',
    summer:
      'After nesting among tree roots it hunts at night, often at the surface. Thunder and rising, muddy water bring it out by day.',
    autumn: 'It fattens along the deep edges of the channel, wherever the prey has gathered.',
    winter: 'Groups lie piled together in the deepest slack holes and eat very seldom.',
  },
  rhythm:
    'Dusk to a little after midnight is the main spell in summer. In the cool months the few takes come in daylight.',
  diet: 'Mainly [bream](fish:bream), [roach](fish:roach) and [crayfish](prey:crayfish). It also takes [eels](fish:eel), [frogs](prey:frog) and now and then a water bird.',
  setups: {
    ledger: {
      summary:
        'A writhing bunch of [worms](bait:earthworm) catches wels of every size. Stand the rod in a steel holder driven well in, and do not fish alone.',
      leaderNote:
        'The tooth pads act like a file, so use very thick nylon and replace it when rough.',
      cold: 'Lay a small, fresh [deadbait](bait:deadbait) at the lip of a wintering hole through the afternoon.',
      mild: 'Thread a small underwater float on the [trace](term:trace) to lift the worms {50 cm} clear. Place them where the shallows meet the channel.',
      warm: 'Fish close to the bank at night. If small fish steal the worms, change to [squid](bait:squid) or large [pellets](bait:pellet) on a hair.',
      bite: 'A knock or two, and then the whole rod bends slowly over. Set the hook hard and keep your footing.',
      mistake:
        'Making do with [carp](fish:carp) tackle. The fight lasts an hour and usually ends with a fish towing line.',
    },
    spinning: {
      summary:
        'Choose lures that push a lot of water, and fit the strongest hooks and rings you can buy.',
      leaderNote: 'Make it long, since the fish slaps and scrapes the line with its body.',
      cold: 'Drag a [shad](lure:paddle-tail-shad) gently round a warm outflow. Avoid packed winter holes, where you will only foul-hook them.',
      mild: 'When the river rises, wobble a broad [spoon](lure:casting-spoon) slowly through each slack along the bank.',
      warm: 'Let the lure land with a smack beside overhanging trees at dusk. Most attacks come in the first three turns.',
      bite: 'Often only a small tick as it inhales. Hit it twice, with all the rod will give.',
      mistake: 'Hooking one where you cannot land it. Find a shelving bank before the first cast.',
    },
    vertical: {
      summary:
        '[Drift](term:drift) over the holes with a lure or [worms](bait:earthworm) on a heavy head, watching the sounder. Wear a life jacket and keep a knife within reach.',
      leaderNote: 'Stiff nylon does not wrap round the jig as it is lowered.',
      cold: 'Hold a [grub](lure:curly-tail-grub) {50 cm} above the bed and slow the boat to less than the current.',
      mild: 'Follow the edge of the channel, lifting and lowering lazily so that the tail never stops.',
      warm: 'Hang worms at half depth and give a few strokes with a clonk, the cupped stick whose plop calls them up. Keep the bait just above any rising echo.',
      bite: 'A heavy pluck directly below you. [Strike](term:strike) upwards, and be sure the [drag](term:drag) yields before your balance does.',
      mistake:
        'Dropping the bait towards a fish that is coming up. Prey never does that, and it turns away.',
    },
  },
  handling:
    'Wear gloves, see where the hooks are, and grip the lower jaw with both hands. Slide it on to a large wet sheet instead of lifting it. Never wrap [braid](term:braid) round your hand.',
  rules:
    'The rules run to both extremes. It is fully protected in Sweden, has seasons and size limits further east, and may not be returned in parts of the south and west. Night fishing and the clonk are restricted in places.',
};
