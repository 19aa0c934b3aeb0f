// npm run -s catalog prints the entries of the guide as JSON.
import { existsSync } from 'node:fs';

import { getEntry, listRefs } from '@/data/guide/entries';
import { FISH_GUIDES } from '@/data/guide/fish';
import { TEXT as FISH_TEXT } from '@/locales/en/guide/fish';
import type { FishId, GuideKind, GuideRef } from '@/types/guideIds';

function serializeEntry(entry: GuideRef) {
  const { id, names, scientificNames, aliases } = getEntry(entry);
  const imagePath = `assets/guide/${entry.kind}/${id}.webp`;
  return {
    id,
    names,
    scientificNames,
    aliases,
    image: existsSync(imagePath) ? imagePath : undefined,
  };
}

function serializeKind(kind: GuideKind) {
  return listRefs(kind).map(serializeEntry);
}

function serializeSetups(fishId: FishId) {
  return FISH_GUIDES[fishId].setups.map((setup, index) => ({
    ...setup,
    startHere: index === 0,
    text: FISH_TEXT[fishId].setups[setup.method],
  }));
}

const catalog = {
  fish: listRefs('fish').map((entry) => ({
    ...serializeEntry(entry),
    setups: serializeSetups(entry.id),
  })),
  prey: serializeKind('prey'),
  insects: serializeKind('insect'),
  rigs: serializeKind('rig'),
  knots: serializeKind('knot'),
  baits: serializeKind('bait'),
  lures: serializeKind('lure'),
  retrieves: serializeKind('retrieve'),
};

console.log(JSON.stringify(catalog, null, 2));
