import type { LureId, RetrieveId } from '@/types/guideIds';
import type { CatchFields, LureUse } from '@/types/records';
import { remembered } from '@/utils/remembered';

import { findInBox, fromBox, fromStock } from '../../lures/lureUse';
import { truncateName } from '../cells/cellText';
import type { ImportContext } from '../ImportContext';
import { createLookup } from '../vocabulary';
import type { RowReader } from './RowReader';

/** Returns a function that reads the lure and retrieve of a row. */
export function createTackleReader({ catalog, existing }: ImportContext) {
  const findStockId = createLookup<LureId>(
    Object.fromEntries(catalog.lures.map(({ id, names }) => [id, names])),
  );
  const findRetrieveId = createLookup<RetrieveId>(
    Object.fromEntries(catalog.retrieves.map(({ id, names }) => [id, names])),
  );

  function linkToBox(lure: LureUse): LureUse {
    const boxLure = findInBox(lure, existing.lures);
    return boxLure ? fromBox(boxLure) : lure;
  }

  /** Keeps the stock type that a name starts with, as in "Popper - Red". */
  const matchLureName = remembered((name: string): LureUse => {
    const exactStockId = findStockId(name);
    if (exactStockId) return linkToBox(fromStock(exactStockId));
    const stockId = findStockId(name.replace(/(?: - |[,;(\d]).*/, ''));
    return linkToBox({ stockId, boxId: null, name: truncateName(name) });
  });

  function readLure(row: RowReader): LureUse | null {
    const column = row.findColumn('lure') ?? row.findColumn('lureType');
    if (!column) return null;
    const name = row.getColumnText(column);
    for (const other of row.listColumns(column.field)) {
      if (other !== column || name !== truncateName(name)) row.addDetail(other);
    }
    const stockId = column.field === 'lure' ? row.lookUpField('lureType', findStockId) : null;
    if (!stockId && !row.recordId) return matchLureName(name);
    const ownName = name === row.getText('lureType') && stockId ? null : truncateName(name);
    return linkToBox({ stockId, boxId: null, name: ownName });
  }

  return (row: RowReader): Pick<CatchFields, 'lure' | 'retrieve'> => ({
    lure: readLure(row),
    retrieve: row.lookUpField('retrieve', findRetrieveId),
  });
}
