import type { FishText } from '@/types/fishGuide';

export const ide: FishText = {
  summary:
    'A stout, wandering fish of big northern rivers and their lakes. Its run up small streams is one of the first events of the angling spring.',
  fieldMarks: [
    'A thick, fairly deep body with a small, blunt head.',
    'Small scales, silver when young and brassy with age.',
    'Wine-red lower fins, with a straight or hollow edge to the [anal fin](term:anal-fin).',
    'A pale yellow eye.',
  ],
  lookAlikes: {
    chub: 'A [chub](fish:chub) has a far wider mouth, large dark-rimmed scales and an [anal fin](term:anal-fin) that bulges.',
    roach:
      'Many a record [roach](fish:roach) has turned out to be an ide. The true roach has a red eye and noticeably coarser scales.',
    asp: 'The mouth of an ide stops short of the eye. That of an [asp](fish:asp) runs back beneath it, and the lower jaw sticks out.',
  },
  habitat:
    'Broad lowland rivers, connected lakes and the freshest Baltic bays. It cruises where moderate current meets slack, off groynes, bridges and stream mouths.',
  seasons: {
    spring:
      'Soon after the thaw, large [shoals](term:shoal) ascend tributaries and queue below weirs. The run may be over in two weeks.',
    summer: 'Ide swim high, picking off insects along stone banks and beneath willows.',
    autumn:
      'They hunt [fry](term:fry) along the edge of the main flow, then work gradually downstream.',
    winter:
      'They rest in the lowest, deepest reaches and in harbours, and still feed during a thaw.',
  },
  rhythm:
    'The spring fish bite best on sunny afternoons. In summer they come to the bank at dusk and stay into the night.',
  diet: '[Shrimps](prey:freshwater-shrimp), [snails](prey:pond-snail), [sedges](insect:cinnamon-sedge) and [mayflies](insect:green-drake), with more small [bleak](prey:bleak) as it grows.',
  setups: {
    trotting: {
      summary:
        'A float run from well upstream reaches these wary fish before they know you are there.',
      leaderNote: 'It has to survive the heavy splashing that follows the hook going in.',
      cold: 'Inch a [worm](bait:earthworm) along the bottom of the resting pools below the first rapids.',
      mild: 'Throw in a walnut of mashed [bread](bait:bread) every few runs, and follow it with flake set {20 cm} off the bed.',
      warm: 'Keep [maggots](bait:maggot) going in until you see flashes, then fish only {60-100 cm} deep.',
      bite: 'The float is pulled under decisively. Hold the rod tip down afterwards to stop the fish thrashing on top.',
      mistake: 'Standing over a visible group. They stay where they are but stop eating.',
    },
    'light-spinning': {
      summary:
        'From late spring ide take very small lures. They like them slower and steadier than [perch](fish:perch) do.',
      leaderNote:
        'Ide inspect a lure closely, so use a long, clear one and a tiny [snap](term:snap).',
      cold: 'They hardly chase. Let a little [spoon](lure:trout-spoon) tumble through a deep [eddy](term:eddy), or change to bait.',
      mild: 'Hold a [micro crankbait](lure:micro-crankbait) in the flow off the tip of a groyne and let it wander into the slack.',
      warm: 'At dusk, cast a [spinner](lure:inline-spinner) well past rising fish and bring it back just under the surface.',
      bite: 'A soft push, then weight. Keep turning the handle and let a light [drag](term:drag) protect the hold.',
      mistake: 'Twitching the lure. Sudden darts frighten more ide than they attract.',
    },
    feeder: {
      summary: 'The practical choice on a wide shipping river, or where a stream enters a lake.',
      leaderNote: 'A long tail lets the bait wave about, and ide like to take it moving.',
      cold: 'Leave a [worm](bait:earthworm) or a bit of peeled [prawn](bait:prawn) in a harbour mouth, with very little crumb.',
      mild: 'Drop the feeder on the line between current and slack. Fill it with coarse [groundbait](term:groundbait) and [corn](bait:sweetcorn) every five minutes.',
      warm: 'Fish close to the stones after sunset. Many takes come in the first seconds, while the bait is still sinking.',
      bite: 'One hard wrench with little warning. Have the rod butt secure.',
      mistake:
        'Waiting all day in an empty place. Ide travel, so try the next groyne after an hour.',
    },
  },
  handling:
    'It rolls wildly at the net, so wait until it lies on its side. Spring fish are full of spawn and should go straight back.',
  rules:
    'Some countries give it a spring closure or a minimum size. The streams it runs may be shut for [sea trout](fish:sea-trout), and fishing close to fish passes is usually forbidden.',
};
