import type { Db } from '@/db/openDb';
import type { Ports } from '@/types/ports';

import type { ApiClient } from './api/apiClient';

/** What every use case works with: the device, and the data of whoever is using it. */
export interface Phone extends Ports {
  db: Db;
  /** `null` for a local-only user, and after a 401 until the next sign-in. */
  api: ApiClient | null;
}

export type SignedInPhone = Phone & { api: ApiClient };

export function isSignedIn(phone: Phone): phone is SignedInPhone {
  return phone.api !== null;
}
