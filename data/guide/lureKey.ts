import type { LureId } from '@/types/guideIds';
import type { KeyAnswer, KeyAnswerId, KeyQuestion, KeyQuestionId } from '@/types/lureKey';

function ends(id: KeyAnswerId, ...lures: [LureId, ...LureId[]]): KeyAnswer {
  return { id, picture: lures[0], next: { lures } };
}

function leads(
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
    leads('metal', 'metalShape', [
      leads('plate', 'plate', [
        ends('broadPlate', 'casting-spoon', 'trout-spoon'),
        ends('narrowPlate', 'slender-spoon', 'trolling-spoon', 'coastal-spoon', 'ice-spoon'),
        ends('guardedHook', 'weedless-spoon'),
        ends('trailingHook', 'flatfish-spoon', 'ice-flasher'),
      ]),
      leads('spins', 'spins', [
        ends(
          'straightWire',
          'inline-spinner',
          'weight-forward-spinner',
          'bucktail-spinner',
          'sleeved-spinner',
        ),
        ends('bentWire', 'spinnerbait', 'buzzbait'),
        ends('bladeOnBody', 'tail-spinner', 'underspin'),
        ends('finnedBody', 'devon-minnow'),
      ]),
      leads('lump', 'lump', [
        ends('largeBar', 'pirk', 'slow-jig', 'casting-jig'),
        ends('smallBar', 'jigging-spoon', 'casting-jig', 'coastal-spoon', 'ice-spoon'),
        ends('eyeOnBack', 'blade-bait', 'balance-jig', 'tail-spinner'),
        ends('bead', 'mormyshka'),
      ]),
    ]),
    leads('hard', 'nose', [
      leads('shortLip', 'body', [
        ends('slim', 'floating-minnow', 'suspending-minnow', 'sinking-minnow', 'sea-minnow'),
        ends('fat', 'squarebill-crankbait', 'micro-crankbait'),
        ends('hinged', 'jointed-minnow', 'hard-swimbait'),
      ]),
      ends('longLip', 'deep-crankbait', 'deep-diving-minnow'),
      ends('splasher', 'popper', 'prop-bait', 'surface-crawler', 'devon-minnow'),
      leads('noLip', 'body', [
        ends('bulky', 'glide-bait', 'pull-bait'),
        ends('slim', 'walking-bait', 'coastal-wobbler'),
        ends('eyeOnBack', 'lipless-crankbait', 'balance-jig'),
        ends('hinged', 'hard-swimbait'),
        ends('softTail', 'tail-bait'),
      ]),
    ]),
    leads('soft', 'softShape', [
      leads('fish', 'tail', [
        ends('paddle', 'paddle-tail-shad', 'soft-swimbait', 'soft-sand-eel', 'giant-shad'),
        ends('pointed', 'pin-tail', 'soft-jerkbait'),
        ends('curly', 'curly-tail-grub', 'tail-bait'),
      ]),
      leads('worm', 'tail', [
        ends('curly', 'ribbon-worm', 'curly-tail-grub'),
        ends('blunt', 'stick-worm', 'finesse-stick', 'soft-larva'),
        ends('bentTube', 'rubber-eel'),
      ]),
      ends('legs', 'soft-craw', 'hollow-frog'),
      ends('tentacles', 'soft-tube', 'octopus-skirt'),
    ]),
    leads('dressed', 'blade', [
      ends('noBlade', 'bucktail-jig', 'skirted-jig', 'marabou-jig'),
      ends('bentWire', 'spinnerbait', 'buzzbait'),
      ends('straightWire', 'bucktail-spinner', 'inline-spinner'),
      ends('bladeOnNose', 'bladed-jig', 'underspin'),
    ]),
    leads('fly', 'fly', [
      ends('bushy', 'parachute-dun', 'deer-hair-sedge', 'foam-beetle'),
      ends(
        'sparse',
        'pheasant-tail-nymph',
        'gold-head-nymph',
        'caddis-grub',
        'buzzer',
        'soft-hackle-spider',
      ),
      leads('long', 'longFly', [
        ends('eyes', 'baitfish-streamer', 'pike-streamer'),
        ends('shaggy', 'woolly-bugger', 'shrimp-fly'),
        ends('hairWing', 'hairwing-salmon-fly', 'tube-fly'),
      ]),
    ]),
    ends('string', 'mackerel-feathers', 'sabiki', 'rubber-eel', 'octopus-skirt'),
  ],
};
