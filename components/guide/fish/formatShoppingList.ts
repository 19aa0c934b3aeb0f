import type { TFunction } from 'i18next';

import { describeCallout } from '@/components/rigs/describeCallout';
import { formatHook, formatReel, formatRod, formatRodRating } from '@/components/rigs/formatTackle';
import { getEntry } from '@/data/guide/entries';
import { RIGS } from '@/data/guide/rigs';
import { stripLinks } from '@/domain/guide/parseProse';
import { listPartsToBuy } from '@/domain/guide/shoppingList';
import type { Format } from '@/hooks/useFormat';
import type { FishGuide } from '@/types/fishGuide';
import type { RigPart } from '@/types/rig';
import type { Setup } from '@/types/tackle';
import { dotted } from '@/utils/dotted';

import { formatOfferingSize } from './formatOfferingSize';

export interface ShoppingSection {
  title: string;
  items: string[];
}

/** Keeps the notes of a rig label that say what to buy, and drops those that say how to tie it. */
function formatPart(part: RigPart, t: TFunction, format: Format): string {
  const { title, notes } = describeCallout({ part }, t, format);
  if (part.kind === 'hook') return dotted(...new Set([title, formatHook(part.hook, t)]));
  const hasPurchaseNote =
    part.kind === 'line' ||
    part.kind === 'branch' ||
    (part.kind === 'weight' && part.hanger !== undefined);
  return hasPurchaseNote ? dotted(title, ...notes) : title;
}

export function buildShoppingList(
  { hazards }: FishGuide,
  setup: Setup,
  t: TFunction,
  format: Format,
): ShoppingSection[] {
  const { rod, reel, offerings } = setup;
  const needsPliers =
    hazards.includes('teeth') || hazards.includes('crushing-bite') || setup.hook.type === 'treble';
  return [
    {
      title: t('guide.shopping.rodAndReel'),
      items: [
        dotted(formatRod(rod, t, format), formatRodRating(rod, t, format)),
        formatReel(reel, t),
      ].map(stripLinks),
    },
    {
      title: t('guide.shopping.rig'),
      items: [
        ...new Set(
          listPartsToBuy(RIGS[setup.rig], setup).map((part) => formatPart(part, t, format)),
        ),
      ],
    },
    {
      title: t('guide.shopping.offerings'),
      items: offerings.map((offering) =>
        dotted(format.name(getEntry(offering)), formatOfferingSize(offering, t, format)),
      ),
    },
    {
      title: t('guide.shopping.unhooking'),
      items: [t(needsPliers ? 'guide.shopping.pliers' : 'guide.shopping.forceps')],
    },
  ];
}

/** Formats `sections` as plain text for the share sheet. */
export function formatShoppingList(heading: string, sections: readonly ShoppingSection[]): string {
  const paragraphs = sections.map(({ title, items }) =>
    [title, ...items.map((item) => `- ${item}`)].join('\n'),
  );
  return [heading, ...paragraphs].join('\n\n');
}
