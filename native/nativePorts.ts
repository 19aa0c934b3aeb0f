import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import type { Ports } from '@/types/ports';

import { commonPorts } from './commonPorts';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { photos } from './photos';
import { shareFile } from './shareFile';
import { ShareReceiver } from './ShareReceiver';
import { watchAccessNeeds } from './watchAccessNeeds';

export const nativePorts: Ports = {
  ...commonPorts,
  billing: null,
  crashes: { record: (error) => console.error(error) },
  files: fileStore,
  haptics,
  // JSI would need manual linking on Android.
  openDatabase: (spec) => new SQLiteAdapter({ ...spec, jsi: false }),
  photos,
  shareFile,
  ShareReceiver,
  watchAccessNeeds,
};
