import type { FishText } from '@/types/fishGuide';

export const zander: FishText = {
  summary:
    'A fanged relative of the [perch](fish:perch) with eyes built for gloom. It hunts when its prey can no longer see, and rewards anglers who keep in touch with the bottom.',
  fieldMarks: [
    'Large, glassy eyes that shine in torchlight.',
    'Long fangs at the front of both jaws.',
    'Two [dorsal fins](term:dorsal-fin) with rows of dark spots, the first one spiny.',
    'A slim, grey-green body with faint bars that fade with age.',
  ],
  lookAlikes: {
    perch:
      'Even a small zander shows fangs, a pointed head and pale lower fins. A [perch](fish:perch) of the same length is deeper, with bold bars and red fins.',
    walleye:
      'Zander have rows of spots across the spiny fin. The North American [walleye](fish:walleye) has one dark patch at the back of that fin and a clear white tip to the lower tail.',
  },
  habitat:
    'Big, cloudy lakes, lowland rivers, shipping canals and the inner bays of the Baltic. It prefers a hard, clean bottom of sand, stone or mussels to weed and soft mud.',
  seasons: {
    spring:
      'They move into warm, murky shallows to nest at about {12 C}. The dark males guard the eggs and snap at anything, so leave them in peace.',
    summer:
      'On warm nights zander come right in to stone banks, or climb after [smelt](prey:smelt) in open water. By day they lie in the current or down the slope.',
    autumn:
      'Groups feed hard along channel edges and the sides of humps. Follow them a little deeper every few weeks.',
    winter:
      'They crowd into deep holes and harbour basins out of the flow, and feed for a short spell around dusk.',
  },
  rhythm:
    'Dusk, the first hours of dark and dawn are the times in clear water. Where you cannot see a lure {50 cm} down, it may feed at noon.',
  diet: 'Slim fish that suit its narrow throat, mostly {6-14 cm} long: [smelt](prey:smelt), [bleak](prey:bleak), small [roach](fish:roach) and [perch](fish:perch). In the big rivers [gobies](prey:goby) are now a staple.',
  setups: {
    jigging: {
      summary:
        'Hopping a slim [shad](lure:paddle-tail-shad) along the bottom is the standard daytime method. A stiff rod and bright [braid](term:braid) let you feel and see each touchdown.',
      leaderNote:
        'Zander fangs do not cut line, but [pike](fish:pike) teeth do: fit wire where both are found.',
      cold: 'Use the lightest head that still finds bottom. Move it with one slow turn of the reel and let it lie for a moment before the next.',
      mild: 'Hold the rod still, make two brisk turns and wait for the line to fall slack. Aim for a drop of two to three seconds.',
      warm: 'Go up a head size and snap the lure off the bottom along the current [seam](term:seam). A fast fall makes resting fish react.',
      bite: 'One hard tock as the lure falls, or the line slackens too early. [Strike](term:strike) instantly and hard, against a tight [drag](term:drag).',
      mistake:
        'Letting the lure drop on a loose line. A zander sucks it in and blows it out before you know it was there.',
    },
    spinning: {
      summary:
        'After sunset zander hunt in knee-deep water along stone banks and under lamps. A shallow [minnow plug](lure:floating-minnow) passes over the rocks that would swallow a jig.',
      leaderNote:
        'Feel it for scuffs from the stones every few casts, and use wire if [pike](fish:pike) turn up.',
      cold: 'Try lit harbour walls in the first hour of darkness. Creep a [suspending minnow](lure:suspending-minnow) along and stop it for five seconds at a time.',
      mild: 'Cast downstream, nearly parallel to the bank and {1-3 m} out. Wind so slowly that the plug only just rocks.',
      warm: 'Wait for full dark and listen for [bleak](prey:bleak) scattering. Bring the plug evenly through that spot, just under the surface.',
      bite: 'A solid bang, often right under the rod tip. The fish mostly hooks itself, so lean into it and let the reel give a little line.',
      mistake:
        'Sweeping a head torch over the shallows. Turn away from the water before you switch it on.',
    },
    vertical: {
      summary:
        'Find fish on the sounder and hold a lure in front of them from a boat moving at under {1 km/h}. Add a [stinger](term:stinger) to the longer bodies.',
      leaderNote:
        'Stout [fluorocarbon](term:fluorocarbon) survives mussel beds; add a short wire tip among [pike](fish:pike).',
      cold: 'Touch bottom, raise a [pin-tail](lure:pin-tail) {10 cm} and hold it dead still for ten seconds. Lower it slowly to check the depth again.',
      mild: 'Zigzag up and down the slope. Lift {30 cm}, hold for three seconds and follow the lure down on a tight line.',
      warm: 'Look for big single echoes in midwater. Stop the lure {50-100 cm} above the fish and ease it upwards if she comes to look.',
      bite: 'Anything from a jolt to a slight extra weight. Hit it with a short upward snap of the forearm.',
      mistake:
        'Fishing too deep for release. Zander brought up from below about {10 m} often die, even when they swim off.',
    },
    deadbait: {
      summary:
        'A small, fresh [deadbait](bait:deadbait) on a free-running lead suits canals and drains at night. Zander much prefer freshwater fish to sea baits.',
      leaderNote:
        'Fine, supple wire does not put zander off, and a [pike](fish:pike) will find the bait sooner or later.',
      cold: 'Use only the tail half of a small [roach](fish:roach), placed in the deepest slack water. Recast every half hour to a new spot.',
      mild: 'Slash the flanks to let out scent and lay the bait where the near shelf meets the channel. Leave the hook point well clear.',
      warm: 'Fish on top of the shelf in {1-2 m} after dark. Change the bait often, since it soon washes out.',
      bite: 'A few twitches, then line peels off steadily. Engage the reel and [strike](term:strike) within a few seconds.',
      mistake:
        'Too much resistance. Zander drop a bait when they feel a check, so use a light indicator and the slackest [freespool](term:freespool) setting.',
    },
    ice: {
      summary:
        'Jig the edges of the deep basin in the last two hours of daylight. Drill your holes beforehand, and keep away from narrows and inflows, where ice is thin.',
      leaderNote:
        'A small [swivel](term:swivel) above it takes out the twist that a circling jig puts in.',
      cold: 'Raise a [balance jig](lure:balance-jig) smoothly by {40 cm}, let it settle a hand above the bottom and wait up to fifteen seconds.',
      mild: 'In open water, take the same jigs out by boat and work them more sharply along the [drop-off](term:drop-off).',
      warm: 'Summer fish are too scattered for this. [Troll](retrieve:troll) a [deep-diving minnow](lure:deep-diving-minnow) at about {3 km/h} at dusk instead.',
      bite: 'A dull knock on a motionless lure. Drive the hook in with your whole arm, since nylon stretches at this depth.',
      mistake:
        'Jigging at [perch](fish:perch) tempo. Zander approach slowly and back away from a lure that never rests.',
    },
  },
  handling:
    'Support it under the belly, away from the fin spines and the edge of the [gill cover](term:gill-cover), and unhook with pliers. Zander tolerate air badly, so have the camera ready first. Bulging eyes or a stomach in the throat mean [barotrauma](term:barotrauma): move shallower.',
  rules:
    'Expect a minimum size, a small daily limit and a spring closure in most of Europe. Night fishing is banned on some waters. In Britain it is not native, so ask the fishery what to do with one.',
};
