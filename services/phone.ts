import type { Db } from '@/db/openDb';
import type { Ports } from '@/types/ports';

/** What every use case works with: the device, and the data of whoever is using it. */
export interface Phone extends Ports {
  db: Db;
}
