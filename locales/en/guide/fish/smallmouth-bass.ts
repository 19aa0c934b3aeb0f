import type { FishText } from '@/types/fishGuide';

export const smallmouthBass: FishText = {
  summary:
    'The bronze bass of rock and current. It is inquisitive, hunts in gangs and leaps again and again when hooked.',
  fieldMarks: [
    'Brown or bronze sides with thin, dark, upright bars.',
    'Three dark streaks fanning back from a reddish eye.',
    'The jaw ends below the eye, not behind it.',
    'Only a shallow dip between the spiny and soft parts of the [dorsal fin](term:dorsal-fin).',
  ],
  lookAlikes: {
    'largemouth-bass':
      'A [largemouth](fish:largemouth-bass) is green, with one dark band from head to tail and a back fin cut nearly in two.',
  },
  habitat:
    'Clear, cool lakes and stony rivers of the northern and central United States and southern Canada. Look for a change in the bottom, such as one boulder on gravel.',
  seasons: {
    spring:
      'They come up on to gravel flats as the water nears {10 C}, and later fan out nests beside rocks and logs.',
    summer:
      'River fish wait below [riffles](term:riffle), ideal for wading. Lake fish live on offshore reefs and raid the tops of them.',
    autumn:
      'They leave [crayfish](prey:crayfish) for baitfish and feed in packs on wind-beaten points.',
    winter: 'A whole stretch’s population may share one deep, still hole, and scarcely eats.',
  },
  rhythm:
    'It feeds by sight and, unlike most predators, often bites better in sunshine. Surface sport belongs to early and late.',
  diet: '[Crayfish](prey:crayfish) above all, and [gobies](prey:goby) in the Great Lakes. It also eats [minnows](prey:minnow), young [perch](fish:yellow-perch) and big [stonefly](insect:large-stonefly) nymphs.',
  setups: {
    jigging: {
      summary:
        'A [stubby worm](lure:finesse-stick) or [tube](lure:soft-tube) in the colour of the bottom passes for both [crayfish](prey:crayfish) and [goby](prey:goby). It catches smallmouth everywhere.',
      leaderNote:
        'Rocks fray the end, so run it through your fingers after every fish or [snag](term:snag).',
      cold: 'Let it stand on the floor of a slow pool for twenty seconds, nudge it and wait again.',
      mild: 'Scoot a tube over the gravel in short pulls. In a river, cast upstream and let it tick down past the boulders.',
      warm: 'Swim a [grub](lure:curly-tail-grub) through the quick water at the head of a pool, or crack a tube sharply off a deep reef.',
      bite: 'A crisp tick, or you lose touch with the jig. Reel into the fish and lean; a hard jerk bends the light hook.',
      mistake: 'Too heavy a head. It wedges in every crack, where a light one glides over.',
    },
    finesse: {
      summary:
        'The [drop shot](rig:drop-shot) is the tool for deep, clear lakes. Hook a small bait through the nose and put it beside fish seen on the sounder.',
      leaderNote: 'These fish may see {6 m} or more, so keep the [braid](term:braid) far away.',
      cold: 'Set the hook just {15 cm} above the weight and let the boat’s movement do all the work.',
      mild: 'Pitch to each dark boulder or patch on a pale flat. Give it ten seconds and try the next.',
      warm: 'Raise the bait {50 cm}, above the [gobies](prey:goby), and [drift](term:drift) it over humps in {6-9 m}.',
      bite: 'The fish is just there when you lift. Push the rod tip down if the line starts rising for a jump.',
      mistake: 'Parking on top of them in calm, shallow water. Stay a long cast away.',
    },
    spinning: {
      summary:
        'Smallmouth will come up a long way for a darting plug. Use these to find active fish fast.',
      leaderNote:
        'Nylon suits both diving and floating lures, and cushions a lunge beside the boat.',
      cold: 'Give a [suspending minnow](lure:suspending-minnow) small taps and long rests over the first drop outside the flats.',
      mild: 'Slash the same lure hard and erratically, stopping only for a second. In stained rivers, grind a [squarebill](lure:squarebill-crankbait) over the stones.',
      warm: 'Work a [popper](lure:popper) across the glassy tail of a pool or the crown of a reef at sunrise.',
      bite: 'It hits on the stop, hard enough to jolt slack line. Your next twitch sets the hook.',
      mistake:
        'Ignoring the followers. Others swim with a hooked fish, and a partner’s jig dropped beside it takes one.',
    },
  },
  handling:
    'It never stops shaking, so net a fish wearing [trebles](term:treble) before you reach for its lip. Release deep-caught ones immediately, while they can still swim down.',
  rules:
    'It usually shares its limits with the [largemouth](fish:largemouth-bass). Where the nesting season is closed, even fishing for it and releasing may be an offence.',
};
