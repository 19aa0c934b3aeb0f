import type { FishText } from '@/types/fishGuide';

export const burbot: FishText = {
  summary:
    'The only freshwater relative of the [cod](fish:cod). It comes alive on the darkest, foulest nights of winter, when every other fish has stopped.',
  fieldMarks: [
    'One [barbel](term:barbel) in the middle of the chin.',
    'Two [dorsal fins](term:dorsal-fin), the second running almost to the tail.',
    'A long, soft body marbled in brown and yellow.',
    'A rounded tail, and [pelvic fins](term:pelvic-fin) up under the throat.',
  ],
  lookAlikes: {
    wels: 'A small [wels](fish:wels) has two long feelers on its upper lip and only a tuft of a fin on its back.',
    ling: 'The [ling](fish:ling) is built to the same plan but lives only in the sea. It has large, sharp teeth and white-edged fins.',
  },
  habitat:
    'Cold lakes and rivers right round the north of the world. By day it wedges itself among boulders, roots and bank stones.',
  seasons: {
    spring:
      'It feeds well for some weeks after breeding, often behind the [smelt](prey:smelt) run, then retreats as the shallows warm.',
    summer: 'It lies nearly dormant in the coldest water it can find.',
    autumn:
      'The first frosts bring it in to stony shores at night. Sleet and wind only improve things.',
    winter:
      'Burbot spawn under the ice in writhing balls, on the same sand and gravel banks each year.',
  },
  rhythm: 'Strictly a night fish. The first three hours after sunset are usually the best.',
  diet: 'It creeps up on sleeping [perch](fish:perch), ruffe and [bullheads](prey:bullhead), and also eats [crayfish](prey:crayfish), fish eggs and carrion.',
  setups: {
    ledger: {
      summary:
        'A smelly bait pinned to the bottom on a raw night. Clip a small light to the rod tip and dress for sitting still.',
      leaderNote:
        'Its teeth are harmless to nylon, but use wire with fish baits in [pike](fish:pike) water.',
      cold: 'Put a piece of [fish](bait:deadbait) just where the bank stones end, often under {10 m} out. Shift it a little every twenty minutes.',
      mild: 'Cast [worms](bait:earthworm) further, to the deep end of the slope or the [eddy](term:eddy) below a weir, and stay later.',
      warm: 'It is hardly feeding and far out of reach. Come back when there is frost on the grass.',
      bite: 'A few slow nods, then nothing, because it swallows where it lies. Lift at the second nod.',
      mistake:
        'Waiting for a run that never comes. Meanwhile the fish has backed under a rock with the hook deep inside.',
    },
    ice: {
      summary:
        'Thump a glowing, baited lure on the bottom after dark. Check the ice and mark your route in daylight, and bring a companion and a spare lamp.',
      leaderNote: 'Burbot are not line-shy, so choose it to withstand gravel and ice.',
      cold: 'Tip a [spoon](lure:jigging-spoon) with fish and knock it on the bed in lifts of {5-10 cm}. Keep an even beat, and rest it after every ten.',
      mild: 'Before the freeze, the same knocking works at night from a boat anchored on a stony bank.',
      warm: 'Only the floor of a very deep lake stays cold enough, and fish hauled from there cannot be released.',
      bite: 'The lure feels glued down, or fails to hit bottom. Raise it steadily and keep the fish coming.',
      mistake:
        'Big sweeps of the rod. They take the lure away from a slow fish and foul-hook the ones nearby.',
    },
  },
  handling:
    'It curls round your wrist but cannot hurt you; a thumb in the lower jaw holds it. The firm white flesh is excellent, and must be cooked through because of tapeworm.',
  rules:
    'It is declining as winters warm. Several countries protect it entirely or close its midwinter season, while in the far north it is often unregulated. Deliberate foul-hooking is illegal.',
};
