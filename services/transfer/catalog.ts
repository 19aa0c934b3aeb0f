import { STOCK_LIST } from '@/data/guide/lures';
import { RETRIEVES } from '@/data/guide/retrieves';
import { SPECIES } from '@/data/species';
import type { Catalog } from '@/domain/transfer/ImportContext';

export const CATALOG: Catalog = {
  species: SPECIES,
  lures: STOCK_LIST,
  retrieves: Object.values(RETRIEVES),
};
