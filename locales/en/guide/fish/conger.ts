import type { FishText } from '@/types/fishGuide';

export const conger: FishText = {
  summary:
    'The heaviest of all eels, thick as a thigh on the deep wrecks. It swims backwards as strongly as forwards, and the fight is a tug of war.',
  fieldMarks: [
    'The [dorsal fin](term:dorsal-fin) starts just behind the tips of the pectorals.',
    'The upper jaw is slightly longer than the lower.',
    'Scaleless grey or charcoal skin, with a black edge to the fins.',
    'Large, oval eyes and a row of pale pores along the side.',
  ],
  lookAlikes: {
    eel: 'The protected [European eel](fish:eel) has a jutting lower jaw, small round eyes and a back fin that begins far behind the pectorals. Check every small one, since both live in harbours.',
    ling: '[Ling](fish:ling) share the wrecks but are mottled, with a [barbel](term:barbel) and two separate fins on the back. A conger is one plain colour and tapers to a point.',
  },
  habitat:
    'Any hole that it can back into: wrecks, reefs, boulder slopes and the gaps in old harbour walls. Steps where fish are gutted usually have one in residence.',
  seasons: {
    spring:
      'Inshore fish are sluggish until May. The deep wrecks produce whenever a boat can anchor.',
    summer:
      'Fresh [mackerel](fish:mackerel) and small tides make for the best wreck trips. Ripe adults leave for the deep ocean, [spawn](term:spawning) once and die.',
    autumn: 'They range more widely over open ground, and the shore gives up its largest fish.',
    winter:
      'Mild, calm nights are still worth a try from deep rock marks. A hard frost ends the fishing in the shallows.',
  },
  rhythm:
    'In shallow water they emerge at nightfall and hunt hardest for the next two hours. On deep wrecks they feed by day, as the tide slackens.',
  diet: 'Pouting, [whiting](fish:whiting), small [pollack](fish:pollack) and any [mackerel](fish:mackerel) or scad that it can ambush, plus [squid](prey:squid), cuttlefish and [crabs](prey:shore-crab). It prefers its food fresh.',
  setups: {
    'boat-bait': {
      summary:
        'The skipper anchors so that your bait lands just short of the wreck. Use a [mackerel](fish:mackerel) with the backbone cut out and the fillets left hanging, and wear a butt pad.',
      leaderNote: 'Crimp it to a strong [swivel](term:swivel), because a conger spins.',
      cold: 'Offer a single fillet or a [squid](bait:squid) and leave it lying for half an hour.',
      mild: 'Keep the lead still and the line just tight. When the current eases, let the bait trundle a little nearer the wreckage.',
      warm: 'Pouting tear soft baits to rags. Change to a [mackerel](fish:mackerel) head or a whole cuttlefish.',
      bite: 'The biggest give the gentlest knocks. When the line starts to move off, wind hard and pump it {10 m} clear before you rest.',
      mistake:
        'Waiting minutes to make sure. The fish ends up gut-hooked, with its tail round a girder.',
    },
    ledger: {
      summary:
        'Night fishing from a breakwater or deep rock ledge. Never go alone, and settle in daylight how you will get a fish up and back.',
      leaderNote: 'Close-set teeth file through anything lighter.',
      cold: 'Fish low water on a [neap tide](term:neap-tide), when you can reach the holes that never get chilled.',
      mild: 'Lower a fresh fillet beside the wall at dusk, with the lead on a weak link. Keep lights off the water and the [drag](term:drag) slack.',
      warm: 'Cast on to the sand just beyond the rocks, where they patrol after midnight. Rebait every twenty minutes.',
      bite: 'A few clicks from the reel, a pause, then a slow draw. Tighten up during the draw and keep it moving towards you.',
      mistake:
        'Shifting the lead about. Once it has landed safely, every move invites a [snag](term:snag).',
    },
  },
  handling:
    'Flatten the barb and release it in the water with a T-bar. The jaws clamp and the body then spins, so keep hands away and never wind the [trace](term:trace) round them. Its raw blood irritates cuts and eyes.',
  rules:
    'Minimum sizes exist in France and in several English and Welsh districts. No conger that you catch has yet bred, which is why most charter boats release them all.',
};
