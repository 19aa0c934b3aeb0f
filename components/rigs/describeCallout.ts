import type { TFunction } from 'i18next';

import { BAITS } from '@/data/guide/baits';
import { KNOTS } from '@/data/guide/knots';
import { LURES } from '@/data/guide/lures';
import { knotOf } from '@/domain/rigs/rigParts';
import type { Format } from '@/hooks/useFormat';
import type { GuideRef, KnotId } from '@/types/guideIds';
import type { HookPart, LinePart, RigOffering, RigPart } from '@/types/rig';

import type { Callout } from './art/glyph';

export interface LabelWords {
  title: string;
  notes: string[];
  /** Where the label leads. Without a name of its own, the title is the link. */
  link?: { to: GuideRef; name?: string };
}

const range = (ends: readonly (string | number)[]) => [...new Set(ends)].join('–');

export function describeCallout(callout: Callout, t: TFunction, format: Format): LabelWords {
  const sized = (name: string, size: string) => t('rigs.nameAndSize', { name, size });
  const hookName = ({ hook }: HookPart) =>
    t(`tackle.hook.${hook.type}`, { sizes: range(hook.sizes) });

  const knot = (id: KnotId): LabelWords => ({
    title: format.name(KNOTS[id]),
    notes: KNOTS[id].purpose === 'eye' ? [] : [t(`knots.purpose.${KNOTS[id].purpose}`)],
    link: { to: { kind: 'knot', id } },
  });

  function tied(part: RigPart, title: string, notes: string[] = []): LabelWords {
    const id = knotOf(part);
    if (id)
      return { title, notes, link: { to: { kind: 'knot', id }, name: format.name(KNOTS[id]) } };
    return { title, notes: 'tie' in part && part.tie ? [...notes, t('rigs.crimped')] : notes };
  }

  function line({ role, line }: LinePart): LabelWords {
    if (line.material === 'fly') return { title: t(`tackle.flyLine.${line.density}`), notes: [] };
    const name = t(`rigs.role.${role}`);
    const material = t(`tackle.material.${line.material}`);
    const strength = format.measure('strengthKg', line.strengthKg);
    const diameter = line.diameterMm && format.measure('lineMm', line.diameterMm);
    const size = line.material === 'tapered' ? 'rigs.taperedSize' : 'rigs.lineSize';
    return {
      title: 'lengthCm' in line ? sized(name, format.measure('tackleCm', line.lengthCm)) : name,
      notes: [diameter ? t(size, { material, diameter, strength }) : sized(material, strength)],
    };
  }

  function hook(part: HookPart): LabelWords {
    const notes = part.mount ? [t(`rigs.mount.${part.mount}`)] : [];
    const headG = part.offering.kind === 'lure' && part.offering.jigHeadG;
    return headG
      ? tied(part, sized(t('rigs.jigHead'), format.measure('tackleG', headG)), [
          hookName(part),
          ...notes,
        ])
      : tied(part, hookName(part), notes);
  }

  function amountOf(offering: RigOffering): string {
    if (offering.kind === 'lure') {
      const length = format.measure('lengthCm', offering.lengthCm);
      return offering.weightG && !offering.jigHeadG
        ? sized(length, format.measure('tackleG', offering.weightG))
        : length;
    }
    const { amount } = offering;
    if ('pieces' in amount) return t('rigs.pieces', { number: range(amount.pieces) });
    return 'lengthCm' in amount
      ? format.measure('lengthCm', amount.lengthCm)
      : format.measure('smallMm', amount.diameterMm);
  }

  const offered = ({ offering }: HookPart, ...notes: string[]): LabelWords => ({
    title: format.name(offering.kind === 'lure' ? LURES[offering.id] : BAITS[offering.id]),
    notes: [amountOf(offering), ...notes],
    link: { to: offering },
  });

  if (callout.about === 'offering') return offered(callout.part);
  if (callout.about === 'hooked-lure') return offered(callout.part, hookName(callout.part));

  const { part } = callout;
  if (part.kind === 'line') return line(part);
  if (part.kind === 'knot') return knot(part.knot);
  if (part.kind === 'hook') return hook(part);
  const name = t(`rigs.part.${part.type}.name`);
  if (part.kind === 'link') return tied(part, name);

  const notes = [
    'hanger' in part && part.hanger
      ? t(`rigs.hanger.${part.hanger}`)
      : t(`rigs.part.${part.type}.note`),
  ];
  if (part.kind === 'branch') {
    const title = part.count > 1 ? t('rigs.nameAndCount', { name, number: part.count }) : name;
    return part.type === 'dropper-loop'
      ? { ...knot(part.type), title, notes }
      : tied(part, title, notes);
  }
  const weightG = part.kind !== 'bead' && part.weightG;
  return tied(part, weightG ? sized(name, format.measure('tackleG', weightG)) : name, notes);
}
