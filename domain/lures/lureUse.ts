import type { LureId } from '@/types/guideIds';
import type { Language } from '@/types/language';
import type { Lure } from '@/types/lure';
import type { BoxLure, LureUse } from '@/types/records';
import { foldText } from '@/utils/foldText';

export const fromStock = (stockId: LureId): LureUse => ({ stockId, boxId: null, name: null });

export const fromBox = ({ stockId, id, name }: BoxLure): LureUse => ({ stockId, boxId: id, name });

/** Equal for lures that go by one name, whatever its case and spacing. */
export function lureIdentity({ name, stockId }: Pick<LureUse, 'name' | 'stockId'>): string {
  return name === null ? `stock ${stockId}` : `name ${foldText(name).replaceAll(' ', '')}`;
}

export function findInBox(lure: LureUse, box: readonly BoxLure[]): BoxLure | null {
  const identity = lureIdentity(lure);
  return (
    box.find(({ id }) => id === lure.boxId) ??
    box.find((owned) => lureIdentity(owned) === identity) ??
    null
  );
}

/** Each lure once, in the order given, and as the box now names it. */
export function distinctLures(used: readonly LureUse[], box: readonly BoxLure[]): LureUse[] {
  const distinct = new Map<string, LureUse>();
  for (const lure of used) {
    const owned = findInBox(lure, box);
    const key = owned?.id ?? lureIdentity(lure);
    if (!distinct.has(key)) distinct.set(key, owned ? fromBox(owned) : { ...lure, boxId: null });
  }
  return [...distinct.values()];
}

/** A typed name keeps the stock type that it begins with, as in "Popper, the red one". */
export function readTypedLure(
  typed: string,
  box: readonly BoxLure[],
  stock: readonly Lure[],
  language: Language,
): LureUse | null {
  const name = typed.trim();
  if (name === '') return null;
  const folded = foldText(name);
  const type = stock.find(({ names }) => {
    const stockName = foldText(names[language]);
    return folded.startsWith(stockName) && !/[a-z]/.test(folded.charAt(stockName.length));
  });
  if (type && foldText(type.names[language]) === folded) return fromStock(type.id);

  const lure = { stockId: type?.id ?? null, boxId: null, name };
  const owned = findInBox(lure, box);
  return owned ? fromBox(owned) : lure;
}
