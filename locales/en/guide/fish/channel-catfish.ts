import type { FishText } from '@/types/fishGuide';

export const channelCatfish: FishText = {
  summary:
    'North America’s commonest catfish can taste with its whole skin. It finds a bait in the muddiest water, pulls hard and asks for only simple tackle.',
  fieldMarks: [
    'Eight [barbels](term:barbel) and an overhanging upper jaw.',
    'A deeply forked tail, unlike the flathead and the small bullhead catfishes.',
    'Grey or olive skin with scattered dark dots, which old fish lose.',
    'A rounded [anal fin](term:anal-fin). On a blue catfish its edge is straight.',
  ],
  lookAlikes: {
    wels: 'The [wels](fish:wels) tapers like a tadpole to a small, round tail, and lacks the fleshy [adipose fin](term:adipose-fin).',
  },
  habitat:
    'Rivers with a mix of shallows and holes, as well as reservoirs and stocked town ponds. A log jam at the top of a hole is the classic lie.',
  seasons: {
    spring:
      'After the thaw they scavenge winter-killed fish on windward shores. Rising water then draws them up the creeks.',
    summer:
      'Bites slacken while the males guard eggs in hollow banks and rocks. Afterwards they roam the flats every night.',
    autumn: 'They work downstream from hole to hole, feeding on fish and [frogs](prey:frog).',
    winter: 'Hundreds may share the deepest slow pool, and will still pick up a small bait.',
  },
  rhythm:
    'Sunset to midnight is the time in hot weather. Rain that lifts and stains the water starts it at any hour.',
  diet: 'More hunter than scavenger: [minnows](prey:minnow), small [sunfish](fish:bluegill) and [crayfish](prey:crayfish), along with insects, [snails](prey:pond-snail) and fallen mulberries.',
  setups: {
    ledger: {
      summary:
        'A sliding sinker and a chunk of fresh [cut fish](bait:deadbait) catch the better ones. Nick the bait through one corner so that the gap of the hook stays open.',
      leaderNote: 'Thicker nylon here stands up to raspy jaws and sunken logs.',
      cold: 'Put a thumbnail of fish in the heart of the hole and give it half an hour.',
      mild: 'Cast just upstream of a log jam so that the scent washes into it. Move on if fifteen minutes bring nothing.',
      warm: 'After dark, fish the shallow run above the hole or a flat beside the creek channel. Put on a new piece every twenty minutes.',
      bite: 'Leave the rod in its holder through the first knocks. When it stays bent, just start winding.',
      mistake:
        'Striking with a [circle hook](term:circle-hook). A jerk pulls it clean out of the mouth.',
    },
    float: {
      summary:
        'A float carries the bait above rocks, weed and thieving [crayfish](prey:crayfish). It is ideal for ponds and stone-faced dams.',
      leaderNote:
        'A shade weaker than the reel line, it costs you only a hook when it jams in the rocks.',
      cold: 'Let a crushed dead [minnow](bait:minnow) drag bottom in a shallow bay with the sun and wind on it.',
      mild: 'Walk a piece of raw [shrimp](bait:prawn) along the stones, {30 cm} above them, where the fish are looking for nest holes.',
      warm: 'Pond bottoms run short of oxygen, so hang [worms](bait:earthworm) only {1-1.5 m} down in the evening.',
      bite: 'The float ploughs off and goes under. Tighten and set firmly to the side.',
      mistake:
        'Believing that bait must be rotten. Fresh catches bigger fish and stays on the hook.',
    },
  },
  handling:
    'The whiskers are harmless, but the back fin and both side fins each hide a barbed spine, sharpest on small fish. Grip from below with your fingers behind the side spines. Clean any stab well and soak it in hot water, short of scalding.',
  rules:
    'Limits are mostly liberal, though some states allow only one large fish. Check which species may be cut for bait, and the advice on eating fish from industrial rivers.',
};
