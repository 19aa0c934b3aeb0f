import type { FishText } from '@/types/fishGuide';

export const mackerel: FishText = {
  summary:
    'A small, tireless relative of the tunas, and many an angler’s first sea fish. On a light rod it pulls harder than anything else of its size.',
  fieldMarks: [
    'Wavy black bars across a shining blue-green back.',
    'About five little finlets above and below the wrist of the tail.',
    'Two widely spaced [dorsal fins](term:dorsal-fin) and a deeply forked tail.',
    'A smooth, spindle-shaped body with an unspotted pearly belly.',
  ],
  lookAlikes: {
    'horse-mackerel':
      'A [horse mackerel](fish:horse-mackerel) has a much bigger eye, no bars and a ridge of sharp plates along its side. A true mackerel feels like silk from head to tail.',
  },
  habitat:
    '[Shoals](term:shoal) roam open, clear water and come within reach at piers, headlands and steep shingle beaches. They leave when a storm muddies the sea.',
  seasons: {
    spring:
      'The first scattered fish show in May, deep and still sifting plankton. Small lures do best.',
    summer:
      'On still evenings they drive [fry](term:fry) against the shore until the surface seethes. Watch for gulls.',
    autumn: 'September fish are the fattest of the year. They thin out with each gale.',
    winter:
      'Nearly all lie far offshore in deep water and eat little. Boats find a few in the western Channel.',
  },
  rhythm:
    'They hunt by sight, high in the water early and late and deeper under a bright sun. High tide at dusk is the pick of the day from the shore.',
  diet: 'In spring they strain [krill](prey:krill) and smaller plankton through their gills. From midsummer they chase [sprats](prey:sprat), young [herring](fish:herring) and [sand eels](prey:sand-eel).',
  setups: {
    spinning: {
      summary:
        'One small [casting jig](lure:casting-jig) gives the best sport and flies a long way. Swap its [treble](term:treble) for a single hook to make unhooking quick.',
      leaderNote:
        'Their teeth are tiny, so the [leader](term:leader) is only there for rocks and hard casting.',
      cold: 'Let the jig sink almost to the bottom off the deepest point. Bring it up in slow sweeps with long falls.',
      mild: 'Use a [countdown](term:countdown) of five, then ten, then fifteen until you are hit. Repeat that count, as the whole [shoal](term:shoal) swims at one level.',
      warm: 'Cast beyond any splashing and wind fast as soon as the lure lands. No reel is too quick for a mackerel.',
      bite: 'A jolt and then a buzzing, sideways run. The fish hooks itself; just keep the line tight.',
      mistake:
        'Fishing only the top {2 m}. With nothing showing, they are usually well below that.',
    },
    feathering: {
      summary:
        'The quick way to gather supper or bait. Three [feathers](lure:mackerel-feathers) are plenty, and a bought string must be tied on line strong enough to cast your lead.',
      leaderNote:
        'The string carries the whole force of the cast, so it matches the [shock leader](term:shock-leader).',
      cold: 'From a boat, lower right to the sea bed and jig up in stages. Change to a small [sabiki](lure:sabiki) if the sounder shows fish that will not take.',
      mild: 'From the shore, draw the rod back, then wind in the slack as the lead sinks. Afloat, stop wherever the line checks on its way down.',
      warm: 'Use the lightest lead and begin working at once, so that the [feathers](lure:mackerel-feathers) stay in the top {5 m}.',
      bite: 'A rattle that grows heavier as others join in. Slack line means that they are carrying the lead upwards, so wind.',
      mistake:
        'Casting without looking behind you. A string of hooks on a crowded pier is a real danger.',
    },
    float: {
      summary:
        'Restful fishing from a harbour wall or rock ledge. It picks off scattered fish that ignore lures.',
      leaderNote: 'Fine, clear line lets the sliver of bait flutter.',
      cold: 'Slide the [stop knot](knot:stop-knot) up to {6-8 m} and fish off the very end of the pier.',
      mild: 'Set a silver [belly strip](bait:mackerel-strip) at {3-4 m} and pay out line so that the tide carries it away from you.',
      warm: 'Shallow up to {2 m} as the sun drops. Give the float a short pull every half minute.',
      bite: 'The float shoots under, or lies flat when a fish swims up with the bait. Tighten straight away in either case.',
      mistake:
        'Using a chunk. Cut the strip as thin as a little fish and hook it once through one end.',
    },
    fly: {
      summary:
        'A stout trout outfit turns a mackerel into a miniature tuna. Choose a calm evening on low rocks, with room behind you.',
      leaderNote: 'They hit at full speed and break a trout-strength [tippet](term:tippet).',
      cold: 'Few come within fly range yet. Try from a boat with a weighted pattern, and give it thirty seconds to sink.',
      mild: 'Cast along the edge of the tide run, count to ten and strip in sharp pulls of {50 cm}.',
      warm: 'Wait with line ready until the [shoal](term:shoal) breaks the surface, then drop a sparse [baitfish streamer](lure:baitfish-streamer) in its path.',
      bite: 'Several nips, and then everything goes tight. Keep stripping through the nips and let the loose line run clear.',
      mistake: 'Slowing down when you see one following. Speed up, or it turns away.',
    },
  },
  handling:
    'Handling damages the skin so badly that a mackerel may die a day or two later. Shake unwanted fish off a [barbless](term:barbless) hook without touching them. Kill the others at once and put them on ice, as they spoil within hours.',
  rules:
    'Some countries set a minimum size, and it can differ between neighbouring seas. The stock has fallen, so check for a daily limit, which is usual in North America. Many piers ban [feathers](lure:mackerel-feathers) or overhead casting.',
};
