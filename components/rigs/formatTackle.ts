import type { TFunction } from 'i18next';

import type { Format } from '@/hooks/useFormat';
import type { Span } from '@/types/measures';
import type { Prose } from '@/types/prose';
import type { BaitOffering, Hook, Leader, Line, Reel, Rod } from '@/types/tackle';
import { dotted } from '@/utils/dotted';

const NON_CASTING_ROD_TYPES: readonly Rod['type'][] = ['vertical', 'trolling', 'boat', 'ice'];

/** Joins the ends of a range with a dash. Equal ends give a single value. */
export function formatRange(ends: readonly (string | number)[]): string {
  return [...new Set(ends)].join('–');
}

export function formatRod({ type, lengthM }: Rod, t: TFunction, format: Format): string {
  return t('rigs.nameAndSize', {
    name: t(`tackle.rod.${type}`),
    size: format.measure('rodM', lengthM),
  });
}

export function formatRodRating(rod: Rod, t: TFunction, format: Format): Prose {
  if ('flyWeight' in rod)
    return t('tackle.rodRating.flyWeight', { sizes: formatRange(rod.flyWeight) });
  const formatPounds = (pounds: Span) => formatRange(pounds.map((end) => format.number(end, 2)));
  const loadKey = NON_CASTING_ROD_TYPES.includes(rod.type) ? 'load' : 'castingWeight';
  return dotted(
    rod.testCurveLb && t('tackle.rodRating.testCurve', { pounds: formatPounds(rod.testCurveLb) }),
    rod.lineClassLb && t('tackle.rodRating.lineClass', { pounds: formatPounds(rod.lineClassLb) }),
    t(`tackle.rodRating.${loadKey}`, { weight: format.measure('tackleG', rod.loadG) }),
  );
}

export function formatReel({ type, size }: Reel, t: TFunction): Prose {
  const reel = t(`tackle.reel.${type}`);
  return size
    ? t('tackle.reelWithSize', { reel, sizes: formatRange(size) })
    : t('tackle.reelToMatch', { reel });
}

/** Formats the material, diameter and strength of `line`, without its length. */
export function formatLine(line: Line | Leader, t: TFunction, format: Format): string {
  if (line.material === 'fly') return t(`tackle.flyLine.${line.density}`);
  const material = t(`tackle.material.${line.material}`);
  const strength = format.measure('strengthKg', line.strengthKg);
  if (!line.diameterMm) return t('rigs.nameAndSize', { name: material, size: strength });
  const diameter = format.measure('lineMm', line.diameterMm);
  return line.material === 'tapered'
    ? t('rigs.taperedSize', { diameter })
    : t('rigs.lineSize', { material, diameter, strength });
}

export function formatLeader(leader: Leader, t: TFunction, format: Format): string {
  return [
    formatLine(leader, t, format),
    t('tackle.length', { length: format.measure('tackleCm', leader.lengthCm) }),
  ].join('\n');
}

export function formatHook({ type, sizes }: Hook, t: TFunction): string {
  return t(`tackle.hook.${type}`, { sizes: formatRange(sizes) });
}

export function formatBaitAmount({ amount }: BaitOffering, t: TFunction, format: Format): string {
  if ('pieces' in amount) return t('rigs.pieces', { number: formatRange(amount.pieces) });
  return 'lengthCm' in amount
    ? format.measure('tackleCm', amount.lengthCm)
    : format.measure('smallMm', amount.diameterMm);
}
