import { commonPorts } from '@/native/commonPorts';
import type { Ports } from '@/types/ports';

import { sandboxBilling } from '../sandboxBilling';
import { openBrowserDatabase } from './openBrowserDatabase';
import { watchMediaQueries } from './watchMediaQueries';

export const browserPorts: Ports = {
  ...commonPorts,
  billing: sandboxBilling,
  crashes: { record: (error) => console.error(error) },
  haptics: { play: async (feel) => console.info(`Haptics: ${feel}`) },
  openDatabase: openBrowserDatabase,
  watchAccessNeeds: watchMediaQueries,
};
