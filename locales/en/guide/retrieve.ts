import type { RetrieveId } from '@/types/guideIds';
import type { RetrieveText } from '@/types/retrieve';

export const TEXT: Record<RetrieveId, RetrieveText> = {
  steady: {
    summary:
      'Cast, let the lure sink to the fish, and wind at one even speed. The lure’s own action does the rest.',
    steps: [
      {
        title: 'Count it down',
        detail:
          'Count as it sinks, so that you can find the same depth again. A floating plug needs no [countdown](term:countdown): it dives as you wind.',
      },
      {
        title: 'Wind evenly',
        detail:
          'Keep the rod low and a little to one side. Turn the handle about once a second, or just fast enough to feel the lure work.',
      },
      {
        title: 'Finish the cast',
        detail: 'Fish it right to your feet, and look behind it before you lift it out.',
      },
    ],
    when: 'For searching new water, and whenever fish are willing to chase.',
    take: 'The rod pulls round, or the lure’s beat suddenly stops. Keep winding and sweep the rod to the side.',
    mistake:
      'Making every cast to the same place at the same depth. Fan them out, and count a little longer each time round.',
  },
  'slow-roll': {
    summary: 'Wind as slowly as the lure will still work, just above the weed or the bottom.',
    steps: [
      {
        title: 'Let it get down',
        detail:
          'Let the lure sink on a tight line until it is close to the weed tops or the bottom.',
      },
      {
        title: 'Crawl it',
        detail:
          'Turn the handle about once in two seconds. You should barely feel the tail or blade beating.',
      },
      {
        title: 'Ease it over',
        detail:
          'When it touches something, raise the rod tip a little, then let it settle back to its depth.',
      },
    ],
    when: 'In cold or coloured water and after dark, when fish need time to find a lure and will not hurry.',
    take: 'Often no more than a growing weight, like weed. Strike at anything that feels different.',
    mistake:
      'Speeding up without noticing. If it hits bottom at this pace, use a lighter lure rather than a faster hand.',
  },
  'fast-burn': {
    summary: 'Wind so fast that a fish must strike at once or lose its meal.',
    steps: [
      {
        title: 'Cast beyond them',
        detail: 'Land the lure well past any feeding fish, and start winding as it touches down.',
      },
      {
        title: 'Wind flat out',
        detail:
          'Keep the rod tip low and turn the handle three times a second, so that the lure races just under the surface.',
      },
      {
        title: 'Do not ease off',
        detail: 'Hold the speed to the very end. A following fish turns away when its prey slows.',
      },
    ],
    when: 'In warm, clear water, for [asp](fish:asp), [mackerel](fish:mackerel), [bluefish](fish:bluefish) and anything else that is chasing [fry](term:fry) at the top. From a boat, wind a [pirk](lure:pirk) up just as fast for [saithe](fish:saithe).',
    take: 'A violent wrench. The fish hooks itself, so set the [drag](term:drag) to give line.',
    mistake: 'Using a lure that rolls over or skips out at speed. Try it close in first.',
  },
  'stop-and-go': {
    summary: 'Wind a few turns, then stop. The change makes a following fish decide.',
    steps: [
      {
        title: 'Wind five turns',
        detail: 'Swim the lure at its normal speed, with the rod pointing almost along the line.',
      },
      {
        title: 'Stop dead',
        detail:
          'Wait for one to three seconds, or longer in cold water. Keep the line just tight while the lure sinks, hangs or rises.',
      },
      {
        title: 'Start sharply',
        detail: 'Set off again with one quick turn, and vary the count before the next stop.',
      },
    ],
    when: 'When fish follow without taking. It is the standard retrieve for [pike](fish:pike) and coastal [sea trout](fish:sea-trout).',
    take: 'A tick in the pause, or a weight that is simply there when you start again.',
    mistake: 'Letting the line fall slack in the pause, so that the take goes unnoticed.',
  },
  'twitch-and-pause': {
    summary:
      'Flick the lure so that it darts and flashes, then leave it hanging like a stunned fish.',
    steps: [
      {
        title: 'Wind it down',
        detail:
          'Make five or six quick turns to bring a plug to its depth. Let a soft lure sink there instead.',
      },
      {
        title: 'Twitch twice',
        detail:
          'Flick the rod tip down about {20 cm} on a slightly slack line, and return it at once.',
      },
      {
        title: 'Pause',
        detail:
          'Wait two seconds in mild water and up to ten in cold. Use the reel only to gather slack.',
      },
    ],
    when: 'In clear water, for [perch](fish:perch), [pike](fish:pike), [trout](fish:brown-trout) and [smallmouth bass](fish:smallmouth-bass) that hunt by sight.',
    take: 'The line jumps in the pause, or the next twitch meets something solid.',
    mistake: 'Twitching on a tight line, which only drags the lure forwards.',
  },
  'jerk-and-glide': {
    summary:
      'Tap a big, lipless lure and give it slack, so that it swings from side to side or dives and rises.',
    steps: [
      {
        title: 'Jerk down',
        detail:
          'With the rod pointing at the water, make one crisp downward stroke of about {30 cm}.',
      },
      {
        title: 'Give slack',
        detail:
          'Bring the tip straight back and let the lure glide, while you take half a turn on the reel.',
      },
      {
        title: 'Let it hang',
        detail: 'After four or five strokes, stop for a count of three.',
      },
    ],
    when: 'For [pike](fish:pike) and [muskellunge](fish:muskellunge) in shallow, fairly clear water.',
    take: 'A thud, a flash or a line that moves sideways, nearly always in the pause. Strike hard.',
    mistake: 'Jerking again before the glide has ended. Watch the lure until you have its rhythm.',
  },
  'lift-and-drop': {
    summary: 'Hop a sinking lure along the bottom. Fish take it as it falls.',
    steps: [
      {
        title: 'Let it sink',
        detail: 'Tighten the line after the cast and watch it. It goes slack when the lure lands.',
      },
      {
        title: 'Lift it',
        detail: 'Make two quick turns of the handle, or lift the rod from ten o’clock to eleven.',
      },
      {
        title: 'Pause',
        detail:
          'Hold still while it glides down on a tight line. Aim for a fall of two or three seconds, and change the weight until you get it.',
      },
    ],
    when: 'Whenever fish are near the bottom. It is the first retrieve to learn for [zander](fish:zander), [perch](fish:perch) and [cod](fish:cod).',
    take: 'A sharp tick, or a line that slackens too early. Strike at once.',
    mistake:
      'Letting it fall on a loose line. A fish can suck the lure in and blow it out without your knowing.',
  },
  'bottom-drag': {
    summary:
      'Inch the lure along the bottom, like a [crayfish](prey:crayfish) or [goby](prey:goby) going about its business.',
    steps: [
      {
        title: 'Find the bottom',
        detail: 'Let the lure land, and leave it there for a few seconds.',
      },
      {
        title: 'Drag it',
        detail: 'Draw the rod slowly sideways for about {50 cm}, feeling every stone.',
      },
      {
        title: 'Let it lie',
        detail: 'Wind in the slack as you move the rod back, and wait for three to ten seconds.',
      },
    ],
    when: 'In cold water and bright, still weather, and for any fish that feeds with its nose down.',
    take: 'A light tap or two, then weight. Wind down until the line is tight before you strike.',
    mistake: 'Hurrying past a stone or stump. When you feel one, stop beside it.',
  },
  'shake-in-place': {
    summary: 'Hold a small lure in front of the fish and make it tremble without going anywhere.',
    steps: [
      {
        title: 'Set the depth',
        detail: 'Lower or cast to the spot, and tighten until you just feel the weight.',
      },
      {
        title: 'Shake gently',
        detail:
          'Tremble the rod tip for a few seconds. Move the lure but not the sinker, if there is one.',
      },
      {
        title: 'Hold still',
        detail: 'Do nothing for five seconds or more. Then shift it a little and begin again.',
      },
    ],
    when: 'For fish that you have already found and that will not chase: beside a wall, under a boat or through the ice.',
    take: 'A faint pluck, or a tip that feels heavy or suddenly light. Lift firmly rather than strike.',
    mistake: 'Shaking too hard and too long. Small prey spends most of its time keeping still.',
  },
  'vertical-jig': {
    summary: 'Work a lure straight below a boat, a quay or a hole in the ice.',
    steps: [
      {
        title: 'Drop to the fish',
        detail:
          'Lower it to the bottom and wind it just clear, or stop it slightly above fish on the sounder.',
      },
      {
        title: 'Lift',
        detail:
          'Raise the rod smoothly: a hand’s width for [zander](fish:zander) or under the ice, and up to {1 m} at sea.',
      },
      {
        title: 'Follow it down',
        detail:
          'Lower the tip as fast as the lure falls, then hold it still. Feel for the bottom again every few lifts.',
      },
    ],
    when: 'In deep water, and whenever fish are gathered beneath you.',
    take: 'A thump on the drop or in the pause, or extra weight as you lift.',
    mistake:
      'Fishing on while the line streams away at an angle. Wind in and drop again, or use more weight.',
  },
  'walk-the-dog': {
    summary: 'Tap a floating lure in rhythm so that it zigzags across the surface.',
    steps: [
      {
        title: 'Let it settle',
        detail: 'Wait until the rings have spread, with the rod tip close to the water.',
      },
      {
        title: 'Tap and slacken',
        detail: 'Tap the tip down and let it straight back. The lure’s nose swings to one side.',
      },
      {
        title: 'Keep the beat',
        detail:
          'Tap about twice a second, with a quarter turn of the reel each time, so that it swings left and right in turn.',
      },
    ],
    when: 'In warm, calm or lightly rippled water, above all at dawn and dusk.',
    take: 'A swirl or a crash, and often several misses first. Strike only when you feel the fish.',
    mistake: 'Winding in all the slack, which makes the lure plough straight ahead.',
  },
  'pop-and-pause': {
    summary: 'Make one splash to call a fish up, then leave the lure lying for it to take.',
    steps: [
      {
        title: 'Wait',
        detail:
          'Cast close to cover and let the rings fade. Many takes come before the lure has moved.',
      },
      {
        title: 'Pop it',
        detail: 'Flick the rod tip down once or twice: gently in a calm, harder in a ripple.',
      },
      {
        title: 'Pause',
        detail: 'Leave it for two to five seconds while you gather the slack.',
      },
    ],
    when: 'In warm water, when you know roughly where a fish is lying.',
    take: 'Anything from an explosion to a quiet sip. Wait for the weight, then sweep the rod sideways.',
    mistake: 'Popping all the way back without a rest.',
  },
  troll: {
    summary:
      'Tow the lure behind a slowly moving boat, so that it stays at one depth over a long distance.',
    steps: [
      {
        title: 'Check the action',
        detail:
          'Hold the lure beside the boat and adjust your speed until it swims well: about {2-3 km/h} for [zander](fish:zander), and {3-5 km/h} for [pike](fish:pike) or [salmon](fish:salmon).',
      },
      {
        title: 'Let out line',
        detail:
          'Pay out {20-50 m} and note the length. Put the rod in a holder, with the [drag](term:drag) set to slip.',
      },
      {
        title: 'Follow a contour',
        detail:
          'Steer lazy curves along the edge of the deep water. Each turn changes the lure’s speed and depth.',
      },
    ],
    when: 'On large waters where fish are scattered. Check first that trolling is allowed, and with how many rods.',
    take: 'The rod bends back and the reel gives line. Keep the boat moving until the rod is in your hand.',
    mistake:
      'Ploughing straight across the middle at one speed. After a take, turn and cover the same place again.',
  },
  'dead-drift': {
    summary: 'Let a fly or a light lure travel with the water, as if it were tied to nothing.',
    steps: [
      {
        title: 'Cast upstream',
        detail: 'Land it well above the fish. On a lake, cast across the wind.',
      },
      {
        title: 'Mend the line',
        detail: 'Flip any belly of line upstream without moving the fly.',
      },
      {
        title: 'Follow it down',
        detail:
          'Track it with the rod tip and gather slack as it comes. Lift off when it starts to drag.',
      },
    ],
    when: 'For [trout](fish:brown-trout) and [grayling](fish:grayling) feeding on insects, at the surface or below it.',
    take: 'A [rise](term:rise) at a dry fly, or a check in the line or indicator with a sunken one. Lift the rod at once.',
    mistake: 'Casting too far. A short line crosses fewer currents and drifts more truly.',
  },
  swing: {
    summary: 'Cast across a current and let it carry the lure round in an arc on a tight line.',
    steps: [
      {
        title: 'Cast across',
        detail:
          'Aim across and a little downstream. The further downstream you aim, the slower the lure comes round.',
      },
      {
        title: 'Let it come round',
        detail: 'Follow the line with the rod, and wind only if the lure stops working.',
      },
      {
        title: 'Let it hang',
        detail:
          'Leave it straight below you for a few seconds. Then take a step downstream and cast again.',
      },
    ],
    when: 'For [salmon](fish:salmon), [sea trout](fish:sea-trout) and [brown trout](fish:brown-trout) in rivers, and for [sea bass](fish:sea-bass) in a tidal current.',
    take: 'A slow, heavy draw. Let the fish turn before you lift the rod.',
    mistake:
      'Casting again and again from one place. Keep moving, so that each fish sees the lure afresh.',
  },
  strip: {
    summary: 'Swim a fly by pulling in the line by hand.',
    steps: [
      {
        title: 'Count it down',
        detail: 'Put the rod tip at the water, pull the line straight and let the fly sink.',
      },
      {
        title: 'Pull',
        detail:
          'Trap the line under a finger of your rod hand and draw in {10-50 cm} from behind it.',
      },
      {
        title: 'Pause',
        detail:
          'Let the fly hover while you reach for the next pull. Vary the length and pace until fish respond.',
      },
    ],
    when: 'For streamers, shrimps and [nymphs](term:nymph) in lakes, slow rivers and the sea. Behind a [bombarda](rig:bombarda), do the same with the reel.',
    take: 'The line tightens in your fingers. Strike with another long pull, and only then raise the rod.',
    mistake: 'Holding the rod tip high. The sagging line hides takes and softens the strike.',
  },
};
