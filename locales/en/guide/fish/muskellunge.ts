import type { FishText } from '@/types/fishGuide';

export const muskellunge: FishText = {
  summary:
    'The largest of the pikes, thinly spread even in its best waters. It is famous for following a lure to the boat and sinking away; one fish makes a good day.',
  fieldMarks: [
    'Dark bars or spots on a pale green, silver or tan side. Some are plain.',
    'Pointed tips to the tail.',
    'Six to nine pores under each side of the lower jaw.',
    'No scales on the lower half of the cheek.',
  ],
  lookAlikes: {
    pike: 'A [pike](fish:pike) has pale spots, a fully scaled cheek and no more than five jaw pores a side. Their hybrid, the tiger muskie, is boldly striped with rounded fins.',
  },
  habitat:
    'Clear lakes and rivers around the Great Lakes, the St Lawrence and the upper Mississippi and Ohio. Big fish claim big features, such as a broad weed bed or reef next to open water.',
  seasons: {
    spring:
      'It spawns later than [pike](fish:pike), then rests on warm flats with new weed. Smaller lures do best when the season opens.',
    summer: 'It ranges over weed tops, reefs and open water and will run down a fast lure.',
    autumn:
      'The first cool nights send it very shallow. Later it follows ciscoes to steep rock, and reaches its greatest weight.',
    winter:
      'Northern waters are closed. In southern rivers it goes on feeding in the slow, deep pools.',
  },
  rhythm:
    'Feeding comes in short bursts, at dusk or ahead of a storm. Mark any fish that follows and return when the light changes.',
  diet: 'Suckers, ciscoes and other [whitefish](fish:whitefish), and a great many [yellow perch](fish:yellow-perch). Ducklings and muskrats are rarer than the stories say.',
  setups: {
    spinning: {
      summary:
        'A [bucktail](lure:bucktail-spinner) covers water fast and hooks better than any other muskie lure. The long rod is for steering it beside the boat.',
      leaderNote:
        'Buy solid wire with a ball-bearing [swivel](term:swivel) and a [snap](term:snap) that locks.',
      cold: 'Roll a heavy [spinnerbait](lure:spinnerbait) along the base of the weed, with the blades barely turning.',
      mild: 'Have the blades spinning as the lure lands and keep it just above the weed. Speed up if a shadow appears behind it.',
      warm: 'Burn it so that it bulges the surface, or wind a [prop bait](lure:prop-bait) at nightfall. Stop fishing at about {26 C}, when many released fish die.',
      bite: 'Many take at your feet, on the outside of a turn. Set back towards the fish’s tail.',
      mistake:
        'Ending a cast without a figure of eight. Push the tip under and lead the lure through wide, deep turns every time.',
    },
    jerkbait: {
      summary:
        'Big stop-start lures move fish that will not chase, after a cold front and all through autumn.',
      leaderNote:
        'A straight, rigid wire without a [swivel](term:swivel) keeps the nose of a glider light.',
      cold: 'Count a big [swimbait](lure:soft-swimbait) down beside a rock wall. Pull it the length of the rod and let it fall.',
      mild: 'Make a [pull bait](lure:pull-bait) dive into gaps in the weed, then give slack so that it backs up and out.',
      warm: 'Rip a soft bait hard through the top {3 m} over baitfish in open water, early in the day.',
      bite: 'It strikes in the pause and clamps so tightly that the lure cannot slide. Reel down and hit it with your whole body.',
      mistake:
        'Blunt hooks. File each point until it catches on a thumbnail, and again after every rock.',
    },
    trolling: {
      summary:
        'On huge waters, and when it is too cold to cast, towing big plugs keeps a lure at the right depth all day.',
      leaderNote: 'The extra length guards against rocks and a fish that rolls up in the line.',
      cold: 'Pull a [deep diver](lure:deep-diving-minnow) at about {5 km/h} so that it knocks the ends of the reefs now and then.',
      mild: 'Follow the outer weed line at {6 km/h}, with one [jointed plug](lure:jointed-minnow) on a short line in the propeller wash.',
      warm: 'Keep lures high over the basin. A muskie dragged from cool depths into hot surface water may not go down again.',
      bite: 'The clicker howls as though you had hooked the bottom. Hold your course for a few seconds before slowing.',
      mistake:
        'Locking the [drag](term:drag) as you would for casting. At this speed something has to give.',
    },
  },
  handling:
    'Leave it in a deep net over the side while you work with long pliers, and cut any awkward hook with bolt cutters. Lift it once, level and supported, for no longer than you can hold your own breath.',
  rules:
    'Minimum lengths are very high and nearly all are released by custom. Seasons open late to protect [spawning](term:spawning), and some waters restrict trolling under power.',
};
