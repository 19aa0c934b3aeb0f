import type { FishText } from '@/types/fishGuide';

export const perch: FishText = {
  summary:
    'A bold, striped pack hunter, and the first fish of countless childhoods. Small ones are easy; one of {40 cm} may be ten years old or more, and takes some finding.',
  fieldMarks: [
    'Five to nine dark bars down green flanks.',
    'Two [dorsal fins](term:dorsal-fin), the first spiny with a black spot at its rear.',
    'Red or orange lower fins and tail edge.',
    'Rough scales, and a humped back in old fish.',
  ],
  lookAlikes: {
    zander:
      'A perch is deep-bodied, with red fins and teeth like sandpaper. A [zander](fish:zander) is long and grey-finned, and has fangs.',
    'yellow-perch':
      'The European fish is greener, with redder fins and a sharp black spot on the spiny fin. The [yellow perch](fish:yellow-perch) is golden and lives in North America.',
  },
  habitat:
    'Lakes, canals, slow rivers and the [brackish](term:brackish) Baltic. Perch like something hard or upright to hunt against: piles, walls, moored boats, boulders and sunken branches.',
  seasons: {
    spring:
      'They drape ribbons of eggs over reed stems and branches as the water passes about {8 C}. The heaviest fish of the year wait on the nearest slope just before.',
    summer:
      'Packs herd [fry](term:fry) to the surface. Diving terns and showers of tiny fish show you where to cast.',
    autumn:
      'The [shoals](term:shoal) grow and slide deeper, on to points and sunken humps. One fish now usually means twenty.',
    winter:
      'Perch pack into harbours, deep bends and the bottom of slopes. First and last ice fish far better than the dark weeks between.',
  },
  rhythm:
    'It hunts by sight and rests on the bottom at night. Morning and evening are best in summer, and the last hour of light picks out the big ones in winter.',
  diet: 'Young perch eat [shrimps](prey:freshwater-shrimp) and [midge](insect:midge) larvae. From about {15 cm} they turn to small [roach](fish:roach), [bleak](prey:bleak), [gobies](prey:goby) and their own young, and they grow fat on [crayfish](prey:crayfish).',
  setups: {
    'light-spinning': {
      summary:
        'A small [shad](lure:paddle-tail-shad) on a [jig head](term:jig-head) finds perch at any depth. Pick a head that takes about two seconds to fall back after each hop.',
      leaderNote:
        '[Fluorocarbon](term:fluorocarbon) is enough for perch, but change to fine wire wherever [pike](fish:pike) live too.',
      cold: 'Crawl a [soft craw](lure:soft-craw) along the bottom and leave it lying for five seconds at a time. Perch stare at it, then pick it up as it moves off.',
      mild: 'Let the lure touch down, give two quick turns and let it fall on a tight line. After a fish, cast straight back to the same place.',
      warm: 'Throw a [spinner](lure:inline-spinner) or [tail spinner](lure:tail-spinner) beyond scattering [fry](term:fry) and wind it fast through them, high in the water.',
      bite: 'A sharp tick on the fall, or a run of pecks as you wind. Lift at the tick; through pecks, keep winding until the rod loads.',
      mistake:
        'Playing them too hard. The sides of the mouth are paper-thin, so set a light [drag](term:drag) and net the good ones.',
    },
    finesse: {
      summary:
        'A [drop shot](rig:drop-shot) holds a lure in one place for as long as you like. Use it beside walls, locks and pontoons, and when perch follow without taking.',
      leaderNote:
        'Tie the hook in with a [Palomar knot](knot:palomar), point up, {20-50 cm} above the weight.',
      cold: 'Slide the weight up to {15 cm} below the hook and hold the rod nearly still. Half a [worm](bait:earthworm) often beats plastic now.',
      mild: 'Keep the weight on the bottom and tremble a slightly slack line for ten seconds. Move it a short step along the wall and repeat.',
      warm: 'Lengthen the drop so that a [pin-tail](lure:pin-tail) rides above the weed, and work it through the shade of boats and bridges.',
      bite: 'A pluck, or a spongy feeling when you raise the tip. Wind and lift smoothly; the fine hook needs no more.',
      mistake: 'Shaking so hard that the weight hops. Only the lure should move.',
    },
    float: {
      summary:
        'A [worm](bait:earthworm) under a float is the simplest way to catch perch, and it still accounts for many of the biggest.',
      leaderNote:
        'A [hooklink](term:hooklink) weaker than the main line saves your float when the hook finds a branch.',
      cold: 'Rest a worm’s tail or a piece of [prawn](bait:prawn) on the bottom in the deepest slack. Feed a pinch of chopped worm every half hour.',
      mild: 'Set the bait {10 cm} off the bottom, tight to cover. Trickle in red [maggots](bait:maggot): they draw small fish, and small fish draw perch.',
      warm: 'Fish at half depth beside a jetty or lily bed. Draw the float towards you now and then, so that the bait lifts and flutters down.',
      bite: 'Two or three bobs, then the float slants away. [Strike](term:strike) as soon as it travels.',
      mistake:
        'Letting a bite develop. Perch gulp a bait right down, so stay by the rod and carry a [disgorger](term:disgorger).',
    },
    ice: {
      summary:
        'The classic northern winter sport. Drill a line of holes from shallow to deep and give each five minutes. Go in company, with ice picks, on ice you have tested.',
      leaderNote:
        'Use the thick end of the range for jigs and the thin end for a [mormyshka](lure:mormyshka).',
      cold: 'Flick a [balance jig](lure:balance-jig) up {30 cm} from just off the bottom, then hold still for five seconds. When bites fade, quiver a [mormyshka](lure:mormyshka) tipped with a [maggot](bait:maggot).',
      mild: 'With the ice gone, the same short rod works over the side of a boat or from a deep quay.',
      warm: 'Summer perch on a sunken hump will still hit an [ice spoon](lure:ice-spoon) jigged under the boat. Make the lifts quick and the pauses brief.',
      bite: 'A knock during the pause, or the tip straightens as a fish lifts the lure. Answer with the wrist.',
      mistake:
        'Dawdling over a caught fish. The [shoal](term:shoal) wanders off unless the lure goes straight back down.',
    },
  },
  handling:
    'Stroke the spiny fin flat from the head backwards as you grip, and mind the point on each [gill cover](term:gill-cover). Perch wound up from below about {8 m} suffer [barotrauma](term:barotrauma), so fish shallower if you mean to release them.',
  rules:
    'Often free of size limits, but some countries close perch in spring along with lure fishing. More and more waters cap the bag or ask for large fish to go back.',
};
