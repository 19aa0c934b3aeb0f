import type { FishText } from '@/types/fishGuide';

export const saithe: FishText = {
  summary:
    'The athlete of the [cod](fish:cod) family, also called coalfish and, in America, pollock. Youngsters swarm round northern piers, while adults of {10 kg} hunt in packs far above the bottom.',
  fieldMarks: [
    'A cream [lateral line](term:lateral-line), ruled almost straight from gill to tail.',
    'A bottle-green or charcoal back over dull silver sides.',
    'Jaws of nearly equal length, the lower slightly ahead in old fish.',
    'A round, torpedo body and a clearly forked tail.',
  ],
  lookAlikes: {
    pollack:
      'A [pollack](fish:pollack) is browner and bigger-eyed, with a jutting chin and a dark, kinked [lateral line](term:lateral-line). If the line is a straight white thread, you have a saithe.',
  },
  habitat:
    'Current matters more to saithe than the kind of bottom. They stack up in narrow sounds and on the side of a pinnacle that faces the flow.',
  seasons: {
    spring:
      'Spent adults leave the edge of the shelf and trail the [herring](fish:herring) towards the coastal banks.',
    summer:
      'The peak in Norway. Acres of fish may churn the surface for [krill](prey:krill), with the large ones {20-40 m} beneath.',
    autumn:
      'Packs roam open water and can vanish between one drift and the next. Search with the sounder before you drop.',
    winter:
      'Breeding fish go down to {150 m} and beyond. Half-grown ones keep shore anglers busy in Scottish and Norwegian harbours.',
  },
  rhythm:
    'Feeding comes in frantic bursts when the tide is at its strongest. The [shoals](term:shoal) rise with the plankton in the evening and sink again after sunrise.',
  diet: '[Krill](prey:krill) all through life, sieved out with long gill rakers. Grown fish add [herring](fish:herring), [sand eels](prey:sand-eel) and [sprats](prey:sprat).',
  setups: {
    pirking: {
      summary:
        'Big saithe want a fleeing target. Fish one slim [pirk](lure:pirk) alone and reel it up through the [shoal](term:shoal).',
      leaderNote: 'Its stretch cushions a take at full speed.',
      cold: 'Send a [slow jig](lure:slow-jig) down to the echoes and lift it in half turns, letting it flutter after each.',
      mild: 'Sink {15 m} past the fish, then crank as hard as you can for thirty turns. Drop and repeat.',
      warm: 'Use the heaviest [pirk](lure:pirk) to punch through the small fish on top. Start winding only once it is well below them.',
      bite: 'The handle stops as if you had hit a wall, and line pours off towards the bottom. Let that dive end before you pump.',
      mistake:
        'Adding [droppers](term:dropper). Two large saithe pulling opposite ways will break any rig.',
    },
    spinning: {
      summary:
        'From a quay, breakwater or rocky point with a good run of tide. Fish of {1-3 kg} give a fine fight on this tackle.',
      leaderNote: 'It protects the last stretch when a fish bores down beside the wall.',
      cold: 'Work a small [casting jig](lure:casting-jig) deep along the edge of the harbour lights, with a pause after every lift.',
      mild: 'Throw up the current, let the lure sink for ten seconds and race it back along the [seam](term:seam).',
      warm: 'Wait for late evening, when they ring the surface like trout. Skim a [coastal spoon](lure:coastal-spoon) through the rings.',
      bite: 'A sharp slam with no warning. If that one drops off, keep going, because another is right behind it.',
      mistake: 'Staying among the tiddlers. Cast farther and sink deeper to get under them.',
    },
    feathering: {
      summary:
        'The Nordic way to catch pan-sized saithe, or bait for [ling](fish:ling) and [halibut](fish:halibut). Use two or three [rubber eels](lure:rubber-eel) above a lead.',
      leaderNote: 'Heavy line copes with several fish twisting at once.',
      cold: 'Lower to the foot of the slope and wind the string slowly up it, so that each tube spins.',
      mild: 'Stop at the depth where the sounder shows a cloud and make smooth, full-length lifts. Red and black are the usual colours.',
      warm: '[Drift](term:drift) quietly up to a [shoal](term:shoal) on the surface and let the string down only {5-10 m}.',
      bite: 'The lead seems to land in midwater and then the rod starts bucking. Put the reel in gear and bring them up evenly.',
      mistake:
        'Filling the box in ten minutes. Saithe soften quickly, so take only what you can clean that day.',
    },
  },
  handling:
    'They have no spines and only small teeth, but thrash hard with a [pirk](lure:pirk) swinging from the jaw. Unhook over the side and spear them back head down. Bleed and chill any that you keep.',
  rules:
    'A minimum size applies in most EU and British waters. In Norway saithe count towards the visitor’s export allowance, and in New England they come under the groundfish rules.',
};
