import type { TFunction } from 'i18next';

import { describeCallout } from '@/components/rigs/describeCallout';
import { formatHook, formatReel, formatRod, formatRodRating } from '@/components/rigs/formatTackle';
import { getEntry } from '@/data/guide/entries';
import { RIGS } from '@/data/guide/rigs';
import { stripLinks } from '@/domain/guide/parseProse';
import { getMinLinkStrengthKg, listPartsToBuy } from '@/domain/guide/shoppingList';
import type { Format } from '@/hooks/useFormat';
import type { FishGuide } from '@/types/fishGuide';
import type { RigPart } from '@/types/rig';
import type { Setup } from '@/types/tackle';
import { dotted } from '@/utils/dotted';

import { formatOfferingSize } from './formatOfferingSize';

interface ShoppingItem {
  name: string;
  detail?: string;
}

export interface ShoppingSection {
  title: string;
  items: ShoppingItem[];
}

/** Keeps the notes of a rig label that say what to buy, and drops those that say how to tie it. */
function describePart(part: RigPart, setup: Setup, t: TFunction, format: Format): ShoppingItem {
  const { title: name, notes } = describeCallout({ part }, t, format);
  switch (part.kind) {
    case 'line':
    case 'branch':
      return { name, detail: notes[0] };
    case 'weight':
      return { name, detail: part.hanger && notes[0] };
    case 'hook': {
      const hook = formatHook(part.hook, t);
      return { name, detail: name === hook ? undefined : hook };
    }
    case 'link': {
      const strength = format.measure('strengthKg', getMinLinkStrengthKg(setup));
      return { name, detail: t('guide.shopping.minStrength', { strength }) };
    }
    default:
      return { name };
  }
}

export function buildShoppingList(
  { hazards }: FishGuide,
  setup: Setup,
  t: TFunction,
  format: Format,
): ShoppingSection[] {
  const { rod, reel, hook, offerings } = setup;
  const needsPliers =
    hazards.includes('teeth') || hazards.includes('crushing-bite') || hook.type === 'treble';
  return [
    {
      title: t('guide.shopping.rodAndReel'),
      items: [
        { name: formatRod(rod, t, format), detail: stripLinks(formatRodRating(rod, t, format)) },
        { name: stripLinks(formatReel(reel, t)) },
      ],
    },
    {
      title: t('guide.shopping.rig'),
      items: listPartsToBuy(RIGS[setup.rig], setup).map((part) =>
        describePart(part, setup, t, format),
      ),
    },
    {
      title: t('guide.shopping.offerings'),
      items: offerings.map((offering) => ({
        name: format.name(getEntry(offering)),
        detail: formatOfferingSize(offering, t, format),
      })),
    },
    {
      title: t('guide.shopping.unhooking'),
      items: [{ name: t(needsPliers ? 'guide.shopping.pliers' : 'guide.shopping.forceps') }],
    },
  ];
}

/** Formats `sections` as plain text for the share sheet. */
export function formatShoppingList(heading: string, sections: readonly ShoppingSection[]): string {
  const paragraphs = sections.map(({ title, items }) =>
    [title, ...items.map(({ name, detail }) => `- ${dotted(name, detail)}`)].join('\n'),
  );
  return [heading, ...paragraphs].join('\n\n');
}
