import type { LureText } from '@/types/lure';

export const PLUGS = {
  'floating-minnow': {
    summary:
      'A slim, buoyant plug with a small lip. It imitates a [bleak](prey:bleak), [minnow](prey:minnow) or any slender fish near the surface.',
    action: 'It dives a little and swims with a gentle roll, then rises when you stop.',
    shines:
      'Over shallows and weed at dusk and after dark. On a river you can float it down under branches that no cast could reach.',
    leave: 'When fish are deep, or into a wind, in which it tumbles and falls short.',
    rigging:
      'Tie it on with a [non-slip loop](knot:non-slip-loop) or use a light [snap](term:snap). A heavy [swivel](term:swivel) or [trace](term:trace) pulls its nose down, so for [pike](fish:pike) choose the thinnest wire.',
    mistake:
      'Pulling harder when its lip jams in a [snag](term:snag). Give slack and it usually floats free.',
    instead:
      'A [sinking minnow](lure:sinking-minnow) in fast or deep water, or a [jointed minnow](lure:jointed-minnow) for more movement at night.',
  },
  'suspending-minnow': {
    summary:
      'A slim plug weighted to hang level, neither rising nor sinking. It looks like a dazed fish that cannot get away.',
    action:
      'A tap of the rod makes it dart aside and flash. Then it stops dead in front of the fish.',
    shines:
      'In clear, cool water in spring and late autumn, for [perch](fish:perch), [pike](fish:pike) and [smallmouth bass](fish:smallmouth-bass) that follow but will not chase.',
    leave: 'In muddy water, since fish must see it, and in weed that reaches the surface.',
    rigging:
      'Test it beside the bank with your [leader](term:leader) and [snap](term:snap) on. A [wire trace](rig:wire-trace) may sink it; lighter hooks restore the balance.',
    mistake:
      'Cutting the pause short. In cold water wait five to ten seconds, and watch the line for a jump.',
    instead:
      'A [soft jerkbait](lure:soft-jerkbait) among weed, or a [lipless crankbait](lure:lipless-crankbait) when the water colours up.',
  },
  'sinking-minnow': {
    summary:
      'A compact, weighted plug with a short lip. It imitates a [minnow](prey:minnow) or young [trout](fish:brown-trout) struggling in the current.',
    action:
      'It shimmies as it sinks, about {30 cm} a second, and keeps a tight wiggle in fast water.',
    shines:
      'In plunge pools and quick, deep runs, where a floating plug is swept away before it gets down.',
    leave: 'Over shallow weed or sunken branches, because it sinks into them whenever you pause.',
    rigging:
      'Use thin [braid](term:braid), a [fluorocarbon](term:fluorocarbon) [leader](term:leader) and a loop or tiny [snap](term:snap). Inline single hooks snag less and are kinder to small fish.',
    mistake:
      'Walking downstream towards the fish. They face the current, so work upstream and cast ahead of you.',
    instead:
      'A [floating minnow](lure:floating-minnow) in shallow water, or an [inline spinner](lure:inline-spinner) if the stream is coloured.',
  },
  'deep-diving-minnow': {
    summary:
      'A slim plug with a long, nearly level lip. It imitates a [smelt](prey:smelt) or small [whitefish](fish:whitefish) in open water.',
    action:
      'The lip drives it steeply down, and it holds that depth with a steady throb. It goes about twice as deep trolled as cast.',
    shines:
      'Trolled along a [drop-off](term:drop-off) at {3-4 km/h}, for summer [zander](fish:zander), [walleye](fish:walleye) and [pike](fish:pike).',
    leave: 'From a shelving bank or over weed. It ploughs in well before it reaches you.',
    rigging:
      'It dives deeper on thinner line and with more line out, so note how much is out when a fish takes. Use a [wire trace](rig:wire-trace) for [pike](fish:pike).',
    mistake: 'Towing a fouled lure. If the rod tip stops trembling, wind in and clear the hooks.',
    instead:
      'A [paddle-tail shad](lure:paddle-tail-shad) to work one spot, or a [trolling spoon](lure:trolling-spoon) on a weight to go deeper still.',
  },
  'jointed-minnow': {
    summary: 'A floating plug hinged in the middle. It looks like a sick fish labouring along.',
    action: 'The tail swings widely even at a crawl, and the joint clicks.',
    shines:
      'After dark for [zander](fish:zander) and [sea trout](fish:sea-trout), and behind a rowing boat or kayak.',
    leave: 'In fast current, which rolls it over, or when you need a long cast.',
    rigging:
      'Give it a loop or a round [snap](term:snap). Brake the line just before it lands so that the tail hook does not catch the [leader](term:leader). Add wire where there are [pike](fish:pike).',
    mistake:
      'Fishing it at the speed of a one-piece plug. Wind only just fast enough to feel the tail.',
    instead:
      'A [floating minnow](lure:floating-minnow) for a quieter action, or a [soft swimbait](lure:soft-swimbait) for a bigger mouthful.',
  },
  'squarebill-crankbait': {
    summary:
      'A fat, very buoyant plug with a short square lip. It stands in for a [crayfish](prey:crayfish) or a small, deep-bodied fish.',
    action:
      'It wobbles widely, nose down. The corners of the lip kick it away from wood and stone and shield the hooks.',
    shines:
      'Along rocky banks, stumps and jetties in stained water, for [largemouth bass](fish:largemouth-bass) and [perch](fish:perch).',
    leave: 'In soft, stringy weed, and in clear, calm water with no cover.',
    rigging:
      'Tie it to a [fluorocarbon](term:fluorocarbon) [leader](term:leader) by its split ring. Feel the end of the line for scuffs every so often and retie.',
    mistake:
      'Steering it clear of everything. Run it into the cover, pause as it glances off, and expect the take then.',
    instead:
      'A [spinnerbait](lure:spinnerbait) in weed, or a [deep crankbait](lure:deep-crankbait) when the fish move out.',
  },
  'deep-crankbait': {
    summary:
      'A round-bodied plug with a long, broad lip. It imitates a [crayfish](prey:crayfish) or small fish grubbing along the bottom.',
    action: 'It digs down hard, rattles, and kicks up silt wherever the lip strikes.',
    shines:
      'On points, humps and gravel bars in summer, to find a [shoal](term:shoal) and stir it into feeding.',
    leave:
      'In cold water, or where you can make only short casts. It needs a long run to reach its depth.',
    rigging:
      'Choose one rated about {1 m} deeper than the water. Thin [fluorocarbon](term:fluorocarbon) helps it down, and a soft rod keeps the hooks in.',
    mistake: 'Never touching bottom. In midwater it catches far less.',
    instead:
      'A [skirted jig](lure:skirted-jig) once the [shoal](term:shoal) goes quiet, or a [lipless crankbait](lure:lipless-crankbait) for fish off the bottom.',
  },
  'micro-crankbait': {
    summary:
      'A tubby floating plug no longer than the top of your thumb. Fish take it for a fallen beetle, a tadpole or [fry](term:fry).',
    action: 'It lands with a plop and wiggles busily at the slightest pull.',
    shines:
      'Under overhanging trees in summer for [chub](fish:chub) and [ide](fish:ide), and in ponds and streams for [trout](fish:brown-trout) and [perch](fish:perch).',
    leave: 'On big, deep or windy water.',
    rigging:
      'Use an ultralight rod, a fine [fluorocarbon](term:fluorocarbon) [leader](term:leader) and a small loop. Its hooks bend easily, so ease off the [drag](term:drag).',
    mistake:
      'Winding as soon as it lands. [Chub](fish:chub) often turn at the plop, so let it drift for a count of three.',
    instead:
      'An [inline spinner](lure:inline-spinner) in deeper runs, or a [foam beetle](lure:foam-beetle) for fish that are sipping at the surface.',
  },
  'lipless-crankbait': {
    summary:
      'A flat-sided sinking plug with the eye on its back and rattles inside. It imitates a small, panicking fish.',
    action:
      'It vibrates fast and tightly, nose down, and shimmies as it falls. A [countdown](term:countdown) sets its depth.',
    shines:
      'Over flats and new weed in spring and autumn, and in coloured water. Rip it free when it touches weed.',
    leave:
      'Among timber and boulders, and on calm, hard-fished water where the noise puts fish off.',
    rigging:
      'Clip a [snap](term:snap) to the eye on its back. [Braid](term:braid) rips it out of weed more cleanly than [monofilament](term:monofilament); add wire for [pike](fish:pike).',
    mistake:
      'Only ever winding it straight. In cold water lift it just enough to feel it buzz, then let it fall.',
    instead:
      'A [bladed jig](lure:bladed-jig) in thicker weed, or a [suspending minnow](lure:suspending-minnow) for wary fish.',
  },
} satisfies Record<string, LureText>;
