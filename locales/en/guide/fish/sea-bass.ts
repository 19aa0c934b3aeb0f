import type { FishText } from '@/types/fishGuide';

export const seaBass: FishText = {
  summary:
    'A silver hunter of surf, reefs and estuaries that often feeds in knee-deep water. It grows slowly: a northern fish of {70 cm} may be fifteen years old.',
  fieldMarks: [
    'Two [dorsal fins](term:dorsal-fin) of about the same length, the first with eight or nine spines.',
    'A dark smudge and two flat spines on the [gill cover](term:gill-cover).',
    'Plain silver flanks with firm scales, under a slate-grey back.',
    'A large mouth that reaches back to the eye.',
  ],
  lookAlikes: {
    'thicklip-mullet':
      'A [mullet](fish:thicklip-mullet) has a small mouth, grey stripes and only four spines in its front fin. The bass’s two back fins almost touch, while the mullet’s stand far apart.',
    'striped-bass':
      'The American [striped bass](fish:striped-bass) carries seven or eight black lines along its side. An adult sea bass has none, and the two live on opposite sides of the Atlantic.',
  },
  habitat:
    'Look for moving water beside cover: a tide pouring over a reef, a [gully](term:gully) between boulders, the mouth of a creek. Walk the shore at low water to see the routes they will use.',
  seasons: {
    spring:
      'They return as the sea passes {10 C}, first to estuaries where [crabs](prey:shore-crab) are moulting over warm mud.',
    summer:
      '[Shoals](term:shoal) spread along the whole coast and far up tidal rivers. Diving terns show where they have [sand eels](prey:sand-eel) trapped.',
    autumn:
      'The heaviest fish of the year feed hard before leaving. Try a surf beach just after an onshore blow.',
    winter:
      'Most adults move south and west into deep water. Young fish stay on in harbours and by warm outfalls.',
  },
  rhythm:
    'Bass pass a given rock at much the same stage of each tide, often for only half an hour. The first of the [flood](term:flood) at dawn or dusk is the classic time, and calm, clear water fishes best at night.',
  diet: '[Crabs](prey:shore-crab) are the staple along the shore, with [shrimps](prey:brown-shrimp) and [gobies](prey:goby). In open water bass herd [sand eels](prey:sand-eel) and [sprats](prey:sprat), and big ones take [mackerel](fish:mackerel) and [squid](prey:squid).',
  setups: {
    spinning: {
      summary:
        'Travel light and cover a shallow, rocky shore with a [sea minnow](lure:sea-minnow). You need to see at least {50 cm} into the water. Clip on metal when the wind is in your face.',
      leaderNote:
        '[Fluorocarbon](term:fluorocarbon) takes the rub of barnacles, and bass have no cutting teeth.',
      cold: 'Fish an afternoon tide over sun-warmed rock. Twitch a [suspending minnow](lure:suspending-minnow) and let it hang for four seconds.',
      mild: 'Cast across the current and wind just fast enough to feel the lure roll. Keep it in the white water behind each wave.',
      warm: 'Be there before sunrise and speed up, with a sharp twitch every few turns. After dark, wind slowly and dead straight.',
      bite: 'A hard bang, often right under the rod tip. Keep winding, sweep the rod sideways and let the [drag](term:drag) absorb the first run.',
      mistake:
        'Wading straight in and casting for the horizon. The bass were lying where you now stand.',
    },
    surfcasting: {
      summary:
        'For a beach with steady lines of breakers, or water too coloured for lures. Hold the rod and feel the line.',
      leaderNote: 'A flowing [trace](term:trace) lets the bait wash about like dislodged food.',
      cold: 'Leave a whole [squid](bait:squid) just beyond the shingle step at night. It draws the few large fish that linger.',
      mild: 'Lob [lugworm](bait:lugworm) between the second and third breaker. A plain lead will roll into the hollows where food collects.',
      warm: 'When there is no surf, move to a creek mouth and lay [peeler crab](bait:peeler-crab) beside the weed as the tide covers it.',
      bite: 'A tap and a lunge, or the line falls slack as the fish runs inshore. Walk backwards, winding, and [strike](term:strike) when it tightens.',
      mistake: 'Shining a headlamp on the water. Turn your back to the sea when you bait up.',
    },
    jigging: {
      summary:
        '[Drift](term:drift) over sandbanks, reefs and wrecks with a [soft sand eel](lure:soft-sand-eel). Allow about {20 g} of [jig head](term:jig-head) for every {10 m} of depth.',
      leaderNote:
        'Clear offshore water calls for a long [leader](term:leader) between the [braid](term:braid) and the lure.',
      cold: 'Hold the lure {1 m} above deep ground, straight under the boat, and barely move it. Leave tightly packed [spawning](term:spawning) [shoals](term:shoal) alone.',
      mild: 'Hop it up the face of the bank and let out line as you cross the crest. Bass wait in the shelter behind.',
      warm: 'Cast to the edge of the diving birds and let the lure sink on a tight line. The larger fish lie below the splashing.',
      bite: 'A crisp tick on the fall. Answer it instantly, because a bass spits out a heavy head fast.',
      mistake:
        'Motoring back over the fish. Go round in a wide arc and cut the engine well uptide.',
    },
    surface: {
      summary:
        'The most exciting way to fish a calm dawn. A floating lure also crosses ground too shallow and weedy for anything else.',
      leaderNote: '[Monofilament](term:monofilament) hardly sinks, so it keeps the lure’s nose up.',
      cold: 'Bass seldom come up now. Give it ten minutes over the shallowest dark mud, then change to a lure that dives.',
      mild: 'Zigzag a [walking bait](lure:walking-bait) slowly past boulders and stop it beside each one. In a chop, a [popper](lure:popper) is easier for them to find.',
      warm: 'Work briskly across the current over weed beds. If a fish swirls and misses, keep the same rhythm and it will often come again.',
      bite: 'A bulge behind the lure and then a crash. Do nothing until the rod pulls round.',
      mistake:
        '[Striking](term:strike) at the splash, which sends two [trebles](term:treble) flying back at your face.',
    },
    fly: {
      summary:
        'Best in estuaries and sheltered coves when bass are on tiny prey. Wear a line tray to keep loose coils out of the wash.',
      leaderNote: 'A short, steep taper turns over a weighted fly in a sea breeze.',
      cold: 'Count a [shrimp fly](lure:shrimp-fly) down in the channel at low water and creep it back along the sand.',
      mild: 'Stand where a creek drains on the [ebb](term:ebb) and swing a [baitfish streamer](lure:baitfish-streamer) through the [seam](term:seam).',
      warm: 'Tuck the rod under your arm and strip with both hands past scattering [fry](term:fry).',
      bite: 'The line is snatched from your fingers. Set the hook with a pull of the line hand before you raise the rod.',
      mistake:
        'Standing on a sandbar with the tide filling in behind you. Know your way back before you wade out.',
    },
  },
  handling:
    'The [gill covers](term:gill-cover) cut like blades and the fins prick. Grip the lower lip, cradle the belly and unhook it in the shallows. Big bass are nearly all females and are worth most alive.',
  rules:
    'Bass rules are reset every year in both the EU and Britain. Look up the minimum size, the daily limit and the release-only months, and whether catches must be reported. Some estuaries are protected nurseries.',
};
