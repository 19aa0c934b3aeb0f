import { useState } from 'react';

import { openDb } from '@/db/openDb';
import type { Ports } from '@/types/ports';

import { createQueryClient } from './createQueryClient';

/** The database and query cache of whoever is using the app. */
export function useOwnerData(ports: Ports) {
  const [owner] = useState(() => {
    const db = openDb(ports, 'guest');
    return { phone: { ...ports, db }, queryClient: createQueryClient(db) };
  });
  return owner;
}
