import type { FishText } from '@/types/fishGuide';

export const garfish: FishText = {
  summary:
    'A living silver needle that hunts at the surface and dances on its tail when hooked. Its bones are bright green and quite harmless.',
  fieldMarks: [
    'Both jaws are drawn out into a thin beak lined with fine teeth.',
    'A very long, narrow body, sea green above and silver below.',
    'The [dorsal fin](term:dorsal-fin) and [anal fin](term:anal-fin) sit opposite each other, far back by the forked tail.',
  ],
  lookAlikes: {},
  habitat:
    'The top {2 m} of clear water, whatever the depth beneath. They breed in eelgrass and wrack in shallow bays, then patrol piers and tide lines.',
  seasons: {
    spring:
      'Baltic anglers expect them when the rapeseed flowers. For a few weeks in May they are within wading range almost everywhere.',
    summer:
      'After [spawning](term:spawning) they break into small groups and mix with the [mackerel](fish:mackerel) along the open coast.',
    autumn:
      'Well-fed fish pass the headlands and narrows in September on their way out to the Atlantic.',
    winter:
      'They spend the winter in the open ocean west of the British Isles. Only the mildest coasts keep a few.',
  },
  rhythm:
    'One of the few fish that bite best at noon under a blue sky. Cloud, cold wind and darkness all put them down.',
  diet: 'Small [sand eels](prey:sand-eel), [sprats](prey:sprat), [sticklebacks](prey:stickleback) and [herring](fish:herring) [fry](term:fry), caught crosswise in the beak and then turned. They also sip [flying ants](insect:flying-ant) blown out to sea.',
  setups: {
    float: {
      summary:
        'Bait hooks far more garfish than lures do, because it gets past the bony beak. A sliver from the belly of your first fish is the toughest bait of all.',
      leaderNote: 'Check it often, as a hooked garfish twists and scuffs it.',
      cold: 'Early fish lie lower, so set the bait at {2-3 m} in a bay that catches the sun.',
      mild: 'Fish {1 m} deep and let the breeze push the float along the edge of the weed.',
      warm: 'Hang a bag of mashed fish from the pier or boat as [chum](term:chum), and run the float down the slick.',
      bite: 'The float skates, lifts or topples more often than it sinks. Allow about five seconds before you tighten.',
      mistake: 'Hitting the first movement, while the bait is still held in the tip of the beak.',
    },
    spinning: {
      summary:
        'Wade out and cover water with a slim [coastal spoon](lure:coastal-spoon). Mount the hook on a {4-5 cm} loop of strong line behind it, and many more will stay on.',
      leaderNote:
        'Garfish leap and wrap themselves in the line, which would shred thin [braid](term:braid).',
      cold: 'Cast over the outer reef and wind at an easy pace, with a short stop every ten turns.',
      mild: 'Retrieve briskly with the rod low, keeping the spoon about {50 cm} down.',
      warm: 'Look for fish jumping along a line of drifting weed, and make the lure skip past them.',
      bite: 'A series of taps, with a wake behind the lure. Pause for a heartbeat, then wind on without a [strike](term:strike).',
      mistake:
        'Using a hookless silk loop on fish that you mean to release. It holds well, but leftover threads tie the beak shut.',
    },
    bombarda: {
      summary:
        'A floating [bombarda](rig:bombarda) carries a weightless strip or fly a long way. It is the answer when they chase spoons and turn off.',
      leaderNote: 'The length puts the hook well behind the wake of the float.',
      cold: 'Change to a slow-sinking float and move the strip a single turn at a time.',
      mild: 'Wind three slow turns and rest for two seconds, so that the bait swims and then wavers down.',
      warm: 'Tie on an orange [shrimp fly](lure:shrimp-fly) and keep it moving just beneath the ripples.',
      bite: 'The line plucks and grows heavy. With bait, open the bail arm for a count of five; with a fly, keep winding.',
      mistake:
        'Dropping the bait on top of the float. Brake the line just before splashdown to throw the [leader](term:leader) straight.',
    },
  },
  handling:
    'Grip it firmly behind the head and point the beak away from your face. It sheds sticky green scales at a touch, so free unwanted fish in the water with forceps.',
  rules:
    'Garfish seldom have a size or bag limit, but Denmark and Germany require a licence on the coast. [Sea trout](fish:sea-trout) take the same lures, and their rules and closed river mouths still apply.',
};
