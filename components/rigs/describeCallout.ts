import type { TFunction } from 'i18next';

import { BAITS } from '@/data/guide/baits';
import { KNOTS } from '@/data/guide/knots';
import { LURES } from '@/data/guide/lures';
import { knotOf } from '@/domain/rigs/rigParts';
import type { Format } from '@/hooks/useFormat';
import type { GuideRef, KnotId } from '@/types/guideIds';
import type { HookPart, LinePart, RigOffering, RigPart } from '@/types/rig';

import type { CalloutSubject } from './art/glyph';
import { formatBaitAmount, formatHook, formatLine } from './formatTackle';

export interface LabelWords {
  title: string;
  notes: string[];
  /** Where the label leads. Without a name of its own, the title is the link. */
  link?: { to: GuideRef; name?: string };
}

export function describeCallout(callout: CalloutSubject, t: TFunction, format: Format): LabelWords {
  const sized = (name: string, size: string) => t('rigs.nameAndSize', { name, size });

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
    return {
      title: 'lengthCm' in line ? sized(name, format.measure('tackleCm', line.lengthCm)) : name,
      notes: [formatLine(line, t, format)],
    };
  }

  function hook(part: HookPart): LabelWords {
    const notes = part.mount ? [t(`rigs.mount.${part.mount}`)] : [];
    const headG = part.offering.kind === 'lure' && part.offering.jigHeadG;
    return headG
      ? tied(part, sized(t('rigs.jigHead'), format.measure('tackleG', headG)), [
          formatHook(part.hook, t),
          ...notes,
        ])
      : tied(part, formatHook(part.hook, t), notes);
  }

  function amountOf(offering: RigOffering): string {
    if (offering.kind === 'lure') {
      const length = format.measure('lengthCm', offering.lengthCm);
      return offering.weightG && !offering.jigHeadG
        ? sized(length, format.measure('tackleG', offering.weightG))
        : length;
    }
    return formatBaitAmount(offering, t, format);
  }

  const offered = ({ offering }: HookPart, ...notes: string[]): LabelWords => ({
    title: format.name(offering.kind === 'lure' ? LURES[offering.id] : BAITS[offering.id]),
    notes: [amountOf(offering), ...notes],
    link: { to: offering },
  });

  if (callout.about === 'offering') return offered(callout.part);
  if (callout.about === 'hooked-lure')
    return offered(callout.part, formatHook(callout.part.hook, t));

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
