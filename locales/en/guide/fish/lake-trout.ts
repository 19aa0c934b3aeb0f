import type { FishText } from '@/types/fishGuide';

export const lakeTrout: FishText = {
  summary:
    'The giant among the chars, native to the deep lakes of Canada and the northern United States. It grows slowly, lives for decades and follows cold water up and down through the year.',
  fieldMarks: [
    'Dense cream spots on grey or olive, spreading over head, back and fins.',
    'A deeply forked tail.',
    'No red, pink or black spots.',
    'A long head with strong teeth.',
  ],
  lookAlikes: {
    'arctic-char':
      'An [Arctic char](fish:arctic-char) has an unmarked head and [dorsal fin](term:dorsal-fin), and usually some red on the belly. The lake trout is mottled all over and pale below.',
    'brook-trout':
      'The tail settles it: a deep fork here, nearly square on a [brook trout](fish:brook-trout), which also has blue-ringed red dots.',
  },
  habitat:
    'Large, rocky lakes with plenty of oxygen at depth, including a few in Scandinavia and the Alps where it was introduced. It seeks water near {10 C} or colder.',
  seasons: {
    spring:
      'For a few weeks after the ice leaves, they roam shorelines and can be caught from land.',
    summer:
      'They sink below the [thermocline](term:thermocline) and lie on deep humps or under prey. Only in the far north do they stay shallow.',
    autumn:
      'As the surface cools they climb on to wind-swept rubble reefs, and spawn there at night.',
    winter:
      'The whole lake is cold enough now. They hunt at every level off steep points and bluffs.',
  },
  rhythm:
    'A daytime feeder, at its keenest in the first three hours of light. Deep fish mind sunshine very little.',
  diet: 'Ciscoes and other [whitefish](fish:whitefish), [smelt](prey:smelt) and [sculpins](prey:bullhead). In lakes without such prey it lives on [shrimps](prey:freshwater-shrimp) and plankton, and stays small.',
  setups: {
    trolling: {
      summary:
        'Towing a [spoon](lure:trolling-spoon) is the surest way to find scattered fish in a big lake. Thin [braid](term:braid) and a heavy lead get down without special gear.',
      leaderNote:
        'It puts clear line between the lead and the lure, and gives a little on the take.',
      cold: 'With the lightest lead, pull a [minnow plug](lure:floating-minnow) {40 m} behind the boat along rocky shores.',
      mild: 'Follow the {10-15 m} contour at about {3 km/h}. Weave, so that the spoon speeds up and stalls.',
      warm: 'Put on the heaviest lead, slow down and let out line until it taps bottom in {20-30 m}. Wind up three turns.',
      bite: 'The tip stops pulsing and nods heavily. The boat has set the hook, so just take the rod and wind evenly.',
      mistake:
        'A tight [drag](term:drag). With no stretch in the line, the head shakes tear the hook out.',
    },
    vertical: {
      summary:
        'When the sounder shows fish on a hump, stop and drop a white [tube](lure:soft-tube) on them. You can watch each chase on the screen.',
      leaderNote:
        'Deep, clear water calls for a long one, with a slim knot that runs through the rings.',
      cold: 'The fish are too shallow to sit over. Lob the jig away from the boat and hop it down the side of the reef.',
      mild: 'Thump the bottom a few times to raise a puff of silt, then swim the lure up {5 m} and drop it again.',
      warm: 'When an echo lifts towards the jig, wind fast and do not stop. They will chase it through half the water.',
      bite: 'A jolt on the way up, or sudden slack on the way down. Wind until it is tight and set hard.',
      mistake: 'Pausing to let a chasing fish catch up. It loses interest at once.',
    },
    spinning: {
      summary:
        'The shore angler’s chance, just after the thaw and again late in the year. Pick a point or pier with deep water in reach.',
      leaderNote: 'Rubble and mussels scuff the last part, so cut it back often.',
      cold: 'Cast a [spoon](lure:casting-spoon) as far as you can and retrieve it lazily over the boulders, with a flutter every ten turns.',
      mild: 'Let a [blade bait](lure:blade-bait) reach bottom off the end of the point, and work it home in short rips.',
      warm: 'They have gone beyond casting range. Find a boat, or wait for the autumn frosts.',
      bite: 'It feels like a rock until the rock starts to twist. Lean back and keep steady pressure.',
      mistake:
        'Closing the reel as the lure lands. It then swings in high above the fish, so feed line while it sinks.',
    },
    ice: {
      summary:
        'Lake trout are livelier under ice than any other large fish. Their deep lakes freeze weeks after the small ones, so measure the ice all the way out.',
      leaderNote: 'Join it with a [swivel](term:swivel), because a tube spirals on every drop.',
      cold: 'Jig a [tube](lure:soft-tube) for a minute at each level from the bottom to the ice. When a fish appears, reel away from it.',
      mild: 'After break-up these lures do the same job from a boat, on the longer jigging rod.',
      warm: 'Save the marks of your winter humps. The deepest of them hold trout in high summer too.',
      bite: 'A slam, or the lure goes weightless as the fish overtakes it. Reel down quickly before you lift.',
      mistake:
        'Forcing a fish into the hole while it is still full of fight. Wait for the bubbles it burps up as it tires, then steer the head in.',
    },
  },
  handling:
    'It rolls in the net, so use rubber mesh and keep fingers out of the mouth. It can vent its [swim bladder](term:swim-bladder), but warm surface water harms it: send it down head first without delay.',
  rules:
    'Limits are low because stocks recover slowly, and many lakes close in autumn. In some western American lakes it is invasive and must be killed. Check local advice before eating large ones.',
};
