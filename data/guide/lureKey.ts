import type { LureId } from '@/types/guideIds';
import type { KeyAnswer, KeyAnswerId, KeyQuestion, KeyQuestionId } from '@/types/lureKey';

function createLeaf(id: KeyAnswerId, ...lures: [LureId, ...LureId[]]): KeyAnswer {
  return { id, picture: lures[0], next: { lures } };
}

function createBranch(
  id: KeyAnswerId,
  asks: KeyQuestionId,
  answers: [KeyAnswer, ...KeyAnswer[]],
): KeyAnswer {
  return { id, picture: answers[0].picture, next: { asks, answers } };
}

/**
 * "What is this lure?" asks only what can be seen in the hand. A lure that could fairly be
 * described in two ways is found both ways.
 */
export const LURE_KEY: KeyQuestion = {
  asks: 'material',
  answers: [
    createBranch('metal', 'metalShape', [
      createBranch('plate', 'plate', [
        createLeaf('broadPlate', 'casting-spoon', 'trout-spoon'),
        createLeaf('narrowPlate', 'slender-spoon', 'trolling-spoon', 'coastal-spoon', 'ice-spoon'),
        createLeaf('guardedHook', 'weedless-spoon'),
        createLeaf('trailingHook', 'flatfish-spoon', 'ice-flasher'),
      ]),
      createBranch('spins', 'spins', [
        createLeaf(
          'straightWire',
          'inline-spinner',
          'weight-forward-spinner',
          'bucktail-spinner',
          'sleeved-spinner',
        ),
        createLeaf('bentWire', 'spinnerbait', 'buzzbait'),
        createLeaf('bladeOnBody', 'tail-spinner', 'underspin'),
        createLeaf('finnedBody', 'devon-minnow'),
      ]),
      createBranch('lump', 'lump', [
        createLeaf('largeBar', 'pirk', 'slow-jig', 'casting-jig'),
        createLeaf('smallBar', 'jigging-spoon', 'casting-jig', 'coastal-spoon', 'ice-spoon'),
        createLeaf('eyeOnBack', 'blade-bait', 'balance-jig', 'tail-spinner'),
        createLeaf('bead', 'mormyshka'),
      ]),
    ]),
    createBranch('hard', 'nose', [
      createBranch('shortLip', 'body', [
        createLeaf('slim', 'floating-minnow', 'suspending-minnow', 'sinking-minnow', 'sea-minnow'),
        createLeaf('fat', 'squarebill-crankbait', 'micro-crankbait'),
        createLeaf('hinged', 'jointed-minnow', 'hard-swimbait'),
      ]),
      createLeaf('longLip', 'deep-crankbait', 'deep-diving-minnow'),
      createLeaf('splasher', 'popper', 'prop-bait', 'surface-crawler', 'devon-minnow'),
      createBranch('noLip', 'body', [
        createLeaf('bulky', 'glide-bait', 'pull-bait'),
        createLeaf('slim', 'walking-bait', 'coastal-wobbler'),
        createLeaf('eyeOnBack', 'lipless-crankbait', 'balance-jig'),
        createLeaf('hinged', 'hard-swimbait'),
        createLeaf('softTail', 'tail-bait'),
      ]),
    ]),
    createBranch('soft', 'softShape', [
      createBranch('fish', 'tail', [
        createLeaf('paddle', 'paddle-tail-shad', 'soft-swimbait', 'soft-sand-eel', 'giant-shad'),
        createLeaf('pointed', 'pin-tail', 'soft-jerkbait'),
        createLeaf('curly', 'curly-tail-grub', 'tail-bait'),
      ]),
      createBranch('worm', 'tail', [
        createLeaf('curly', 'ribbon-worm', 'curly-tail-grub'),
        createLeaf('blunt', 'stick-worm', 'finesse-stick', 'soft-larva'),
        createLeaf('bentTube', 'rubber-eel'),
      ]),
      createLeaf('legs', 'soft-craw', 'hollow-frog', 'soft-larva'),
      createLeaf('tentacles', 'soft-tube', 'octopus-skirt'),
    ]),
    createBranch('dressed', 'blade', [
      createLeaf('noBlade', 'bucktail-jig', 'skirted-jig', 'marabou-jig'),
      createLeaf('bentWire', 'spinnerbait', 'buzzbait'),
      createLeaf('straightWire', 'bucktail-spinner', 'inline-spinner'),
      createLeaf('bladeOnNose', 'bladed-jig', 'underspin'),
    ]),
    createBranch('fly', 'fly', [
      createLeaf('bushy', 'parachute-dun', 'deer-hair-sedge', 'foam-beetle'),
      createBranch('sparse', 'flyShape', [
        createLeaf('straightHook', 'pheasant-tail-nymph', 'soft-hackle-spider'),
        createLeaf('beadHead', 'gold-head-nymph', 'caddis-grub', 'woolly-bugger'),
        createLeaf('curvedHook', 'caddis-grub', 'buzzer'),
      ]),
      createBranch('long', 'flyShape', [
        createLeaf('eyes', 'baitfish-streamer', 'pike-streamer'),
        createLeaf('shaggy', 'woolly-bugger', 'shrimp-fly'),
        createLeaf('hairWing', 'hairwing-salmon-fly', 'tube-fly'),
      ]),
    ]),
    createBranch('string', 'dressing', [
      createLeaf('feathers', 'mackerel-feathers'),
      createLeaf('fishSkin', 'sabiki'),
      createLeaf('bentTube', 'rubber-eel'),
      createLeaf('tentacles', 'octopus-skirt'),
    ]),
  ],
};
