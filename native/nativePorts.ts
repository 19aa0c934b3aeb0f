import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { Share } from 'react-native';

import type { Ports } from '@/types/ports';

import { commonPorts } from './commonPorts';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { NativeMapView } from './NativeMapView';
import { createApiTransport, watchConnectivity } from './network';
import { PdfViewer } from './PdfViewer';
import { photos } from './photos';
import { secureStore } from './secureStore';
import { shareFile } from './shareFile';
import { ShareReceiver } from './ShareReceiver';
import { trackRecorder } from './trackRecorder';
import { watchAccessNeeds } from './watchAccessNeeds';

export const nativePorts: Ports = {
  ...commonPorts,
  apiTransport: createApiTransport(process.env.EXPO_PUBLIC_API_URL),
  billing: null,
  crashes: { record: (error) => console.error(error) },
  files: fileStore,
  haptics,
  MapView: NativeMapView,
  // JSI would need manual linking on Android.
  openDatabase: (spec) => new SQLiteAdapter({ ...spec, jsi: false }),
  PdfViewer,
  photos,
  secureStore,
  shareFile,
  async shareText(message) {
    await Share.share({ message });
  },
  ShareReceiver,
  trackRecorder,
  watchAccessNeeds,
  watchConnectivity,
};
