import type { FishText } from '@/types/fishGuide';

export const halibut: FishText = {
  summary:
    'The largest flatfish on earth, able to pass {200 kg} and to chase a lure right to the surface. One or two takes make a good day, even in northern Norway.',
  fieldMarks: [
    'A thick, stretched diamond of a body, with the eyes on the right.',
    'A broad tail with a slightly hollow rear edge.',
    'Big jaws with sharp, curved teeth.',
    'Olive to nearly black above and pure white below, with a [lateral line](term:lateral-line) arched at the front.',
  ],
  lookAlikes: {
    turbot:
      'A [turbot](fish:turbot) is as round as a dinner plate, faces the other way and has bony lumps in its skin. Halibut are smooth and far longer than they are broad.',
  },
  habitat:
    'Sand and gravel swept by strong current: sounds between islands, fjord mouths and plateaus next to deep water. Where small [saithe](fish:saithe) gather over such ground, halibut lie beneath.',
  seasons: {
    spring:
      'They climb out of the deeps in late April and May and hunt the first shelves they meet.',
    summer: 'Fish roam sandy bays under the midnight sun, at times in only {5 m}.',
    autumn: 'The season for giants, which feed heavily along the edges before they descend.',
    winter:
      'They [spawn](term:spawning) in fjord basins and on the continental slope at {300-700 m}. Leave them in peace; fishing is generally closed.',
  },
  rhythm:
    'Current switches them on, particularly the two hours either side of a tide change. If the boat has stopped moving, take a break.',
  diet: 'Whatever fish is commonest: [saithe](fish:saithe), [cod](fish:cod), [haddock](fish:haddock), [herring](fish:herring) and, in the deep, [redfish](fish:redfish). Young halibut live on prawns, [sand eels](prey:sand-eel) and [squid](prey:squid).',
  setups: {
    vertical: {
      summary:
        'Cover ground on a long [drift](term:drift) with a [giant shad](lure:giant-shad). Fit a [stinger](term:stinger) under its belly, and have at least {250 m} of line on the reel.',
      leaderNote: 'It must outlast half an hour of sawing across those teeth.',
      cold: 'Swim the lure {2-3 m} above the deeper edge with hardly any lift. The moving boat works the tail.',
      mild: 'Touch down, wind steadily to half depth, pause and drop again. Every third time, carry on to the surface.',
      warm: 'Go shallow, cast ahead of the boat and bring the lure back through midwater. Look behind it before you lift it out.',
      bite: 'Often a nudge or two, then a wrench. Keep winding until the rod is fully bent, [strike](term:strike) hard and expect a second dive at the boat.',
      mistake:
        'A locked [drag](term:drag). Set it with scales to about a quarter of the line’s strength, and leave it.',
    },
    deadbait: {
      summary:
        'A freshly killed [saithe](fish:saithe) or a [herring](fish:herring), hooked through the nose, tempts fish that only follow rubber. Tie the rod to the boat.',
      leaderNote: 'Line this thick is better crimped than knotted.',
      cold: 'Hang the bait {1-2 m} off the bottom and follow the contour at the base of the slope.',
      mild: 'Fish one bait a few turns up and a second at half depth. A [drift](term:drift) of {1-3 km/h} makes them swim.',
      warm: 'Suspend it under a large float {20 m} behind the boat, to cross shallow sand without a shadow.',
      bite: 'The rod bounces, then bows and stays down. Let the [circle hook](term:circle-hook) find the jaw by winding, with no jerk.',
      mistake:
        'Dragging the bait on the sea bed, where [tusk](fish:tusk) and [wolffish](fish:wolffish) ruin it. Halibut look upwards.',
    },
    surfcasting: {
      summary:
        'A waiting game from Norwegian piers and rocks beside a tidal sound. Plan where you will land a fish before you cast, and bring a companion.',
      leaderNote:
        'A whole bait goes well inside the mouth, taking the [snood](term:snood) with it.',
      cold: 'Choose the mark with the deepest water close in, and fish the middle of the day.',
      mild: 'Lob half a [herring](fish:herring) on to sand at the side of the main current. Bind a small float to it to keep it from the [crabs](prey:shore-crab).',
      warm: 'Try a shallow bay near a river mouth on the evening [flood](term:flood), changing the bait every half hour.',
      bite: 'A couple of taps, and then the reel screams. Tighten up as the run steadies and lean into it.',
      mistake:
        'Leaving the rod on its tripod with the [drag](term:drag) tight. A halibut will take the lot out to sea.',
    },
  },
  handling:
    'A big halibut thrashing in a small boat can break bones. Measure and unhook it alongside, and never gaff one that may have to go back. Do not wrap line or rope round your hand.',
  rules:
    'Norway has a minimum size, a maximum size and a closed season in winter and spring, with stricter protection in the south. Iceland bans fishing for halibut and requires live ones to be released. North American limits are tight as well.',
};
