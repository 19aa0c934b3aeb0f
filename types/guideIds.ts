// Ids are stored in catches, tackle boxes and links, so a released id never changes.

// prettier-ignore
export const FISH_IDS = [
  'pike', 'perch', 'zander', 'brown-trout', 'sea-trout', 'rainbow-trout', 'salmon', 'arctic-char',
  'brook-trout', 'lake-trout', 'grayling', 'whitefish', 'carp', 'crucian-carp', 'grass-carp',
  'tench', 'bream', 'silver-bream', 'roach', 'rudd', 'ide', 'chub', 'dace', 'barbel', 'asp',
  'wels', 'burbot', 'eel', 'largemouth-bass', 'smallmouth-bass', 'walleye', 'muskellunge',
  'bluegill', 'black-crappie', 'channel-catfish', 'yellow-perch',
  'cod', 'pollack', 'saithe', 'haddock', 'whiting', 'ling', 'tusk', 'sea-bass', 'mackerel',
  'horse-mackerel', 'herring', 'garfish', 'plaice', 'flounder', 'dab', 'turbot', 'sole',
  'halibut', 'ballan-wrasse', 'thicklip-mullet', 'gilthead-bream', 'black-bream', 'wolffish',
  'redfish', 'conger', 'thornback-ray', 'smooth-hound', 'striped-bass', 'red-drum', 'bluefish',
] as const;
export type FishId = (typeof FISH_IDS)[number];

// prettier-ignore
export const LURE_IDS = [
  'casting-spoon', 'slender-spoon', 'weedless-spoon', 'trout-spoon', 'trolling-spoon',
  'jigging-spoon',
  'inline-spinner', 'weight-forward-spinner', 'bucktail-spinner', 'sleeved-spinner',
  'devon-minnow', 'spinnerbait', 'buzzbait', 'tail-spinner',
  'floating-minnow', 'suspending-minnow', 'sinking-minnow', 'deep-diving-minnow',
  'jointed-minnow', 'squarebill-crankbait', 'deep-crankbait', 'micro-crankbait',
  'lipless-crankbait',
  'glide-bait', 'pull-bait', 'tail-bait', 'hard-swimbait', 'soft-swimbait',
  'popper', 'walking-bait', 'prop-bait', 'hollow-frog', 'surface-crawler',
  'paddle-tail-shad', 'curly-tail-grub', 'pin-tail', 'soft-jerkbait', 'stick-worm', 'ribbon-worm',
  'soft-craw', 'soft-tube', 'soft-larva', 'finesse-stick',
  'skirted-jig', 'bladed-jig', 'bucktail-jig', 'marabou-jig', 'blade-bait', 'underspin',
  'balance-jig', 'ice-spoon', 'mormyshka', 'ice-flasher',
  'pirk', 'slow-jig', 'casting-jig', 'mackerel-feathers', 'sabiki', 'soft-sand-eel', 'rubber-eel',
  'giant-shad', 'octopus-skirt', 'coastal-spoon', 'coastal-wobbler', 'sea-minnow',
  'flatfish-spoon',
  'parachute-dun', 'deer-hair-sedge', 'foam-beetle', 'pheasant-tail-nymph', 'gold-head-nymph',
  'caddis-grub', 'buzzer', 'soft-hackle-spider', 'woolly-bugger', 'pike-streamer',
  'baitfish-streamer', 'hairwing-salmon-fly', 'tube-fly', 'shrimp-fly',
] as const;
export type LureId = (typeof LURE_IDS)[number];

// prettier-ignore
export const RETRIEVE_IDS = [
  'steady', 'slow-roll', 'fast-burn', 'stop-and-go', 'twitch-and-pause', 'jerk-and-glide',
  'lift-and-drop', 'bottom-drag', 'shake-in-place', 'vertical-jig', 'walk-the-dog',
  'pop-and-pause', 'troll', 'dead-drift', 'swing', 'strip',
] as const;
export type RetrieveId = (typeof RETRIEVE_IDS)[number];

// prettier-ignore
export const RIG_IDS = [
  'leader-and-snap', 'wire-trace', 'wire-jig-head', 'jig-head', 'drop-shot', 'texas', 'carolina',
  'bombarda', 'trolling', 'ice-jigging', 'flying-collar', 'feather-string', 'pirk-and-dropper',
  'dry-fly-leader', 'nymph-indicator', 'wet-fly-leader', 'bite-tippet-leader',
  'freeline', 'waggler', 'stick-float', 'slip-float', 'pike-float', 'surface-controller',
  'running-ledger', 'cage-feeder', 'method-feeder', 'hair-rig', 'deadbait-ledger',
  'two-hook-flapper', 'pulley-pennell', 'boat-paternoster', 'sliding-boom',
] as const;
export type RigId = (typeof RIG_IDS)[number];

// prettier-ignore
export const KNOT_IDS = [
  'palomar', 'improved-clinch', 'uni', 'non-slip-loop', 'snell', 'knotless', 'double-uni',
  'albright', 'surgeons', 'figure-eight-loop', 'loop-to-loop', 'dropper-loop', 'stop-knot',
] as const;
export type KnotId = (typeof KNOT_IDS)[number];

// prettier-ignore
export const BAIT_IDS = [
  'earthworm', 'maggot', 'caster', 'bloodworm', 'sweetcorn', 'bread', 'boilie', 'pellet',
  'luncheon-meat', 'cheese-paste', 'deadbait', 'minnow',
  'lugworm', 'ragworm', 'peeler-crab', 'mackerel-strip', 'squid', 'sand-eel', 'mussel', 'prawn',
] as const;
export type BaitId = (typeof BAIT_IDS)[number];

// prettier-ignore
export const PREY_IDS = [
  'minnow', 'bleak', 'stickleback', 'smelt', 'bullhead', 'goby', 'crayfish', 'freshwater-shrimp',
  'water-flea', 'pond-snail', 'frog',
  'sand-eel', 'sprat', 'menhaden', 'shore-crab', 'brown-shrimp', 'krill', 'ragworm',
  'blue-mussel', 'squid',
] as const;
export type PreyId = (typeof PREY_IDS)[number];

// prettier-ignore
export const INSECT_IDS = [
  'green-drake', 'blue-winged-olive', 'large-dark-olive', 'march-brown', 'pond-olive',
  'claret-dun', 'caenis',
  'grannom', 'cinnamon-sedge', 'great-red-sedge', 'large-stonefly', 'yellow-sally',
  'midge', 'blackfly', 'crane-fly', 'hawthorn-fly', 'damselfly', 'water-boatman', 'flying-ant',
  'grasshopper',
] as const;
export type InsectId = (typeof INSECT_IDS)[number];

/** Angling terms in the glossary. */
// prettier-ignore
export const TERM_IDS = [
  'adipose-fin', 'lateral-line', 'barbel', 'gill-cover', 'dorsal-fin', 'anal-fin', 'pelvic-fin',
  'swim-bladder', 'barotrauma', 'kelt', 'smolt', 'fry', 'shoal', 'spawning',
  'hatch', 'rise', 'nymph', 'dun', 'spinner-fall', 'pupa',
  'structure', 'drop-off', 'thermocline', 'margin', 'eddy', 'seam', 'riffle', 'glide', 'gully',
  'tide-race', 'flood', 'ebb', 'spring-tide', 'neap-tide', 'brackish', 'swim', 'snag',
  'braid', 'monofilament', 'fluorocarbon', 'leader', 'trace', 'tippet', 'shock-leader',
  'hooklink', 'dropper', 'snood',
  'casting-weight', 'test-curve', 'line-class', 'fly-weight', 'drag', 'freespool', 'multiplier',
  'baitcaster', 'quivertip',
  'swivel', 'snap', 'split-shot', 'jig-head', 'treble', 'circle-hook', 'offset-hook', 'stinger',
  'barbless', 'unhooking-mat', 'disgorger',
  'strike', 'countdown', 'mend', 'trotting', 'ledgering', 'groundbait', 'loose-feed', 'chum',
  'drift', 'uptiding', 'figure-of-eight',
] as const;
export type TermId = (typeof TERM_IDS)[number];

export interface GuideIds {
  fish: FishId;
  lure: LureId;
  retrieve: RetrieveId;
  rig: RigId;
  knot: KnotId;
  bait: BaitId;
  prey: PreyId;
  insect: InsectId;
  term: TermId;
}
export type GuideKind = keyof GuideIds;

/** Points at one entry of the guide. Ids are unique within a kind only. */
export type GuideRef<Kind extends GuideKind = GuideKind> = {
  [K in Kind]: { kind: K; id: GuideIds[K] };
}[Kind];

export const GUIDE_IDS: { [K in GuideKind]: readonly GuideIds[K][] } = {
  fish: FISH_IDS,
  lure: LURE_IDS,
  retrieve: RETRIEVE_IDS,
  rig: RIG_IDS,
  knot: KNOT_IDS,
  bait: BAIT_IDS,
  prey: PREY_IDS,
  insect: INSECT_IDS,
  term: TERM_IDS,
};
