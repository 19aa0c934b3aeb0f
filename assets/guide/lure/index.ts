// Written by `npm run art`.
export const PICTURES = {
  'casting-spoon': {
    full: require('./casting-spoon.webp'),
    thumb: require('./casting-spoon-thumb.webp'),
  },
  'slender-spoon': {
    full: require('./slender-spoon.webp'),
    thumb: require('./slender-spoon-thumb.webp'),
  },
  'weedless-spoon': {
    full: require('./weedless-spoon.webp'),
    thumb: require('./weedless-spoon-thumb.webp'),
  },
  'trout-spoon': {
    full: require('./trout-spoon.webp'),
    thumb: require('./trout-spoon-thumb.webp'),
  },
  'trolling-spoon': {
    full: require('./trolling-spoon.webp'),
    thumb: require('./trolling-spoon-thumb.webp'),
  },
  'jigging-spoon': {
    full: require('./jigging-spoon.webp'),
    thumb: require('./jigging-spoon-thumb.webp'),
  },
  'inline-spinner': {
    full: require('./inline-spinner.webp'),
    thumb: require('./inline-spinner-thumb.webp'),
  },
  'weight-forward-spinner': {
    full: require('./weight-forward-spinner.webp'),
    thumb: require('./weight-forward-spinner-thumb.webp'),
  },
  'bucktail-spinner': {
    full: require('./bucktail-spinner.webp'),
    thumb: require('./bucktail-spinner-thumb.webp'),
  },
  'sleeved-spinner': {
    full: require('./sleeved-spinner.webp'),
    thumb: require('./sleeved-spinner-thumb.webp'),
  },
  'devon-minnow': {
    full: require('./devon-minnow.webp'),
    thumb: require('./devon-minnow-thumb.webp'),
  },
  spinnerbait: { full: require('./spinnerbait.webp'), thumb: require('./spinnerbait-thumb.webp') },
  buzzbait: { full: require('./buzzbait.webp'), thumb: require('./buzzbait-thumb.webp') },
  'tail-spinner': {
    full: require('./tail-spinner.webp'),
    thumb: require('./tail-spinner-thumb.webp'),
  },
  'floating-minnow': {
    full: require('./floating-minnow.webp'),
    thumb: require('./floating-minnow-thumb.webp'),
  },
  'suspending-minnow': {
    full: require('./suspending-minnow.webp'),
    thumb: require('./suspending-minnow-thumb.webp'),
  },
  'sinking-minnow': {
    full: require('./sinking-minnow.webp'),
    thumb: require('./sinking-minnow-thumb.webp'),
  },
  'deep-diving-minnow': {
    full: require('./deep-diving-minnow.webp'),
    thumb: require('./deep-diving-minnow-thumb.webp'),
  },
  'jointed-minnow': {
    full: require('./jointed-minnow.webp'),
    thumb: require('./jointed-minnow-thumb.webp'),
  },
  'squarebill-crankbait': {
    full: require('./squarebill-crankbait.webp'),
    thumb: require('./squarebill-crankbait-thumb.webp'),
  },
  'deep-crankbait': {
    full: require('./deep-crankbait.webp'),
    thumb: require('./deep-crankbait-thumb.webp'),
  },
  'micro-crankbait': {
    full: require('./micro-crankbait.webp'),
    thumb: require('./micro-crankbait-thumb.webp'),
  },
  'lipless-crankbait': {
    full: require('./lipless-crankbait.webp'),
    thumb: require('./lipless-crankbait-thumb.webp'),
  },
  'glide-bait': { full: require('./glide-bait.webp'), thumb: require('./glide-bait-thumb.webp') },
  'pull-bait': { full: require('./pull-bait.webp'), thumb: require('./pull-bait-thumb.webp') },
  'tail-bait': { full: require('./tail-bait.webp'), thumb: require('./tail-bait-thumb.webp') },
  'hard-swimbait': {
    full: require('./hard-swimbait.webp'),
    thumb: require('./hard-swimbait-thumb.webp'),
  },
  'soft-swimbait': {
    full: require('./soft-swimbait.webp'),
    thumb: require('./soft-swimbait-thumb.webp'),
  },
  popper: { full: require('./popper.webp'), thumb: require('./popper-thumb.webp') },
  'walking-bait': {
    full: require('./walking-bait.webp'),
    thumb: require('./walking-bait-thumb.webp'),
  },
  'prop-bait': { full: require('./prop-bait.webp'), thumb: require('./prop-bait-thumb.webp') },
  'hollow-frog': {
    full: require('./hollow-frog.webp'),
    thumb: require('./hollow-frog-thumb.webp'),
  },
  'surface-crawler': {
    full: require('./surface-crawler.webp'),
    thumb: require('./surface-crawler-thumb.webp'),
  },
  'paddle-tail-shad': {
    full: require('./paddle-tail-shad.webp'),
    thumb: require('./paddle-tail-shad-thumb.webp'),
  },
  'curly-tail-grub': {
    full: require('./curly-tail-grub.webp'),
    thumb: require('./curly-tail-grub-thumb.webp'),
  },
  'pin-tail': { full: require('./pin-tail.webp'), thumb: require('./pin-tail-thumb.webp') },
  'soft-jerkbait': {
    full: require('./soft-jerkbait.webp'),
    thumb: require('./soft-jerkbait-thumb.webp'),
  },
  'stick-worm': { full: require('./stick-worm.webp'), thumb: require('./stick-worm-thumb.webp') },
  'ribbon-worm': {
    full: require('./ribbon-worm.webp'),
    thumb: require('./ribbon-worm-thumb.webp'),
  },
  'soft-craw': { full: require('./soft-craw.webp'), thumb: require('./soft-craw-thumb.webp') },
  'soft-tube': { full: require('./soft-tube.webp'), thumb: require('./soft-tube-thumb.webp') },
  'soft-larva': { full: require('./soft-larva.webp'), thumb: require('./soft-larva-thumb.webp') },
  'finesse-stick': {
    full: require('./finesse-stick.webp'),
    thumb: require('./finesse-stick-thumb.webp'),
  },
  'skirted-jig': {
    full: require('./skirted-jig.webp'),
    thumb: require('./skirted-jig-thumb.webp'),
  },
  'bladed-jig': { full: require('./bladed-jig.webp'), thumb: require('./bladed-jig-thumb.webp') },
  'bucktail-jig': {
    full: require('./bucktail-jig.webp'),
    thumb: require('./bucktail-jig-thumb.webp'),
  },
  'marabou-jig': {
    full: require('./marabou-jig.webp'),
    thumb: require('./marabou-jig-thumb.webp'),
  },
  'blade-bait': { full: require('./blade-bait.webp'), thumb: require('./blade-bait-thumb.webp') },
  underspin: { full: require('./underspin.webp'), thumb: require('./underspin-thumb.webp') },
  'balance-jig': {
    full: require('./balance-jig.webp'),
    thumb: require('./balance-jig-thumb.webp'),
  },
  'ice-spoon': { full: require('./ice-spoon.webp'), thumb: require('./ice-spoon-thumb.webp') },
  mormyshka: { full: require('./mormyshka.webp'), thumb: require('./mormyshka-thumb.webp') },
  'ice-flasher': {
    full: require('./ice-flasher.webp'),
    thumb: require('./ice-flasher-thumb.webp'),
  },
  pirk: { full: require('./pirk.webp'), thumb: require('./pirk-thumb.webp') },
  'slow-jig': { full: require('./slow-jig.webp'), thumb: require('./slow-jig-thumb.webp') },
  'casting-jig': {
    full: require('./casting-jig.webp'),
    thumb: require('./casting-jig-thumb.webp'),
  },
  'mackerel-feathers': {
    full: require('./mackerel-feathers.webp'),
    thumb: require('./mackerel-feathers-thumb.webp'),
  },
  sabiki: { full: require('./sabiki.webp'), thumb: require('./sabiki-thumb.webp') },
  'soft-sand-eel': {
    full: require('./soft-sand-eel.webp'),
    thumb: require('./soft-sand-eel-thumb.webp'),
  },
  'rubber-eel': { full: require('./rubber-eel.webp'), thumb: require('./rubber-eel-thumb.webp') },
  'giant-shad': { full: require('./giant-shad.webp'), thumb: require('./giant-shad-thumb.webp') },
  'octopus-skirt': {
    full: require('./octopus-skirt.webp'),
    thumb: require('./octopus-skirt-thumb.webp'),
  },
  'coastal-spoon': {
    full: require('./coastal-spoon.webp'),
    thumb: require('./coastal-spoon-thumb.webp'),
  },
  'coastal-wobbler': {
    full: require('./coastal-wobbler.webp'),
    thumb: require('./coastal-wobbler-thumb.webp'),
  },
  'sea-minnow': { full: require('./sea-minnow.webp'), thumb: require('./sea-minnow-thumb.webp') },
  'flatfish-spoon': {
    full: require('./flatfish-spoon.webp'),
    thumb: require('./flatfish-spoon-thumb.webp'),
  },
  'parachute-dun': {
    full: require('./parachute-dun.webp'),
    thumb: require('./parachute-dun-thumb.webp'),
  },
  'deer-hair-sedge': {
    full: require('./deer-hair-sedge.webp'),
    thumb: require('./deer-hair-sedge-thumb.webp'),
  },
  'foam-beetle': {
    full: require('./foam-beetle.webp'),
    thumb: require('./foam-beetle-thumb.webp'),
  },
  'pheasant-tail-nymph': {
    full: require('./pheasant-tail-nymph.webp'),
    thumb: require('./pheasant-tail-nymph-thumb.webp'),
  },
  'gold-head-nymph': {
    full: require('./gold-head-nymph.webp'),
    thumb: require('./gold-head-nymph-thumb.webp'),
  },
  'caddis-grub': {
    full: require('./caddis-grub.webp'),
    thumb: require('./caddis-grub-thumb.webp'),
  },
  buzzer: { full: require('./buzzer.webp'), thumb: require('./buzzer-thumb.webp') },
  'soft-hackle-spider': {
    full: require('./soft-hackle-spider.webp'),
    thumb: require('./soft-hackle-spider-thumb.webp'),
  },
  'woolly-bugger': {
    full: require('./woolly-bugger.webp'),
    thumb: require('./woolly-bugger-thumb.webp'),
  },
  'pike-streamer': {
    full: require('./pike-streamer.webp'),
    thumb: require('./pike-streamer-thumb.webp'),
  },
  'baitfish-streamer': {
    full: require('./baitfish-streamer.webp'),
    thumb: require('./baitfish-streamer-thumb.webp'),
  },
  'hairwing-salmon-fly': {
    full: require('./hairwing-salmon-fly.webp'),
    thumb: require('./hairwing-salmon-fly-thumb.webp'),
  },
  'tube-fly': { full: require('./tube-fly.webp'), thumb: require('./tube-fly-thumb.webp') },
  'shrimp-fly': { full: require('./shrimp-fly.webp'), thumb: require('./shrimp-fly-thumb.webp') },
};
