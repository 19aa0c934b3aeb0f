import type { FishText } from '@/types/fishGuide';

export const pollack: FishText = {
  summary:
    'A bronze ambusher of kelp, reefs and wrecks. It rises behind its prey, takes it gently and then dives for cover with startling force.',
  fieldMarks: [
    'The lower jaw juts well past the upper, and the chin has no [barbel](term:barbel).',
    'A dark [lateral line](term:lateral-line) with a clear bend above the pectoral fin.',
    'A brown or olive back, with flanks netted in copper and gold.',
    'Large eyes, three [dorsal fins](term:dorsal-fin) and a barely notched tail.',
  ],
  lookAlikes: {
    saithe:
      'Go by the [lateral line](term:lateral-line), which is dark and bent on a pollack but pale and straight on a [saithe](fish:saithe). The pollack also has the longer underbite.',
    cod: 'Kelp [cod](fish:cod) can be just as coppery, but they have a chin [barbel](term:barbel) and a whitish [lateral line](term:lateral-line). A pollack has neither.',
    whiting:
      'A [whiting](fish:whiting)’s snout overhangs its mouth, and its sides are silver. A young pollack of the same size is browner and leads with its chin.',
  },
  habitat:
    'Pollack hover head to the current just above kelp and beside anything steep. From land, choose a headland with at least {6 m} of water close in. Wear a lifejacket there and stay off the ledges in a swell.',
  seasons: {
    spring:
      'Adults [spawn](term:spawning) around deep wrecks, then follow the [sand eels](prey:sand-eel) in to the reefs during May.',
    summer:
      'Every kelp-fringed point holds some. The better fish take the places where the tide runs hardest.',
    autumn:
      'They are in peak condition and closest to the rocks, raiding passing [sprats](prey:sprat) until the storms set in.',
    winter: 'Small ones stay around piers. The large ones withdraw to wrecks in {50 m} or more.',
  },
  rhythm:
    'They sulk in the weed under a high sun and climb towards the surface as the light goes. Sport fades when the current stops.',
  diet: 'Mostly fish seized from below: [sand eels](prey:sand-eel), [sprats](prey:sprat) and young [herring](fish:herring). Small pollack pick [gobies](prey:goby) and prawns from the kelp.',
  setups: {
    jigging: {
      summary:
        'Swim a [soft sand eel](lure:soft-sand-eel) just over the kelp from rocks or a small boat. Bring spares, and choose a weedless pattern where the ground is worst.',
      leaderNote:
        'It resists the ledge, yet breaks before the [braid](term:braid) when you are stuck fast.',
      cold: 'Cast to the foot of the [drop-off](term:drop-off) and wind so slowly that the tail only just kicks.',
      mild: 'Count the lure down until it touches weed. Next cast, start two seconds sooner and wind evenly all the way to the rock face.',
      warm: 'Search the shaded side of the point by day. At sunset fit a lighter head and a black lure, and fish the top {3 m}.',
      bite: 'Soft plucks, a growing heaviness, then a plunge. Wind on through the plucks and hold hard when it dives.',
      mistake:
        'A loose [drag](term:drag). Give a pollack {3 m} of line and it is in the kelp for good.',
    },
    vertical: {
      summary:
        'The standard way to drift a wreck. The long boom of the [flying collar](rig:flying-collar) keeps a light lure away from the lead on the way down.',
      leaderNote: 'Length lets the lure swim freely, far behind the ironmongery.',
      cold: 'Wind twenty slow turns up from the bottom and drop again. Dark red and black [plastic worms](lure:ribbon-worm) show well from below.',
      mild: 'Retrieve smoothly for up to fifty turns, counting as you go. Takes tend to come at the same number on each [drift](term:drift).',
      warm: 'Go down a size and wind faster, right up to midwater over the top of a pinnacle.',
      bite: 'It feels as if the lure has picked up weed. Never [strike](term:strike): keep the same pace until the rod is dragged over.',
      mistake:
        'Letting the lead plummet, which wraps the [trace](term:trace) round the main line. Brake the spool with your thumb.',
    },
    float: {
      summary:
        'Hangs a bait above ground that swallows lures. Use a cigar-shaped sea float that you can see in a swell.',
      leaderNote:
        'With a weaker [hooklink](term:hooklink), a [snag](term:snag) costs the hook and spares the float.',
      cold: 'Fish a head-hooked [ragworm](bait:ragworm) deep against a harbour wall. Expect small fish.',
      mild: 'Set a [sand eel](bait:sand-eel) to pass {1 m} above the weed and let the current take it round the point.',
      warm: 'Start deep in the afternoon and fish an arm’s length shallower every half hour as the light goes.',
      bite: 'The float goes down and keeps going. Close the bail arm, wind tight and lift hard.',
      mistake:
        'Letting a great bow of line form. By the time you have gathered it, the fish has gone to ground.',
    },
    fly: {
      summary:
        'Hard pulling at close quarters, in up to {12 m} of water. Buy the fastest-sinking line that the rod will cast.',
      leaderNote: 'A short, level [leader](term:leader) keeps the fly down with the line.',
      cold: 'Only a boat will reach them. Cast well up the [drift](term:drift), feed out slack and draw the fly up from the reef in slow pulls.',
      mild: 'Sink a chartreuse and white [baitfish streamer](lure:baitfish-streamer) to the kelp tops, then strip in long, even strokes.',
      warm: 'Save your effort for the last hour of light, when they slash at [fry](term:fry) beside the rocks.',
      bite: 'The line draws heavy and the rod tip is pulled under. Clamp down and give as little as the [leader](term:leader) allows.',
      mistake:
        'Lifting off too early. Pollack follow from the depths and often grab as the fly comes into sight.',
    },
  },
  handling:
    'Pollack suffer badly from [barotrauma](term:barotrauma), and many brought up from below {20 m} cannot get down again unaided. Over deep wrecks, stop when you have what you may keep. Shore fish go back well if you slip them in head first without delay.',
  rules:
    'Stocks in the Channel, the Celtic Sea and Biscay are low, and anglers there have been given bag limits and a closed [spawning](term:spawning) season. These change from year to year and by country, as does the minimum size.',
};
