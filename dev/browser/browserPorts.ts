import { lazy } from 'react';

import { commonPorts } from '@/native/commonPorts';
import type { Ports } from '@/types/ports';

import { ShareControls } from '../controls/ShareControls';
import { sandboxBilling } from '../sandboxBilling';
import { browserFileStore } from './browserFileStore';
import { browserNetwork } from './browserNetwork';
import { BrowserPdfViewer } from './BrowserPdfViewer';
import { browserPhotos } from './browserPhotos';
import { browserSecureStore } from './browserSecureStore';
import { browserSystemPorts } from './browserSystemPorts';
import { browserTrackRecorder } from './browserTrackRecorder';
import { downloadFile } from './downloadFile';
import { openBrowserDatabase } from './openBrowserDatabase';
import { runBrowserModel } from './runBrowserModel';
import { watchMediaQueries } from './watchMediaQueries';

export const browserPorts: Ports = {
  ...commonPorts,
  ...browserNetwork,
  ...browserSystemPorts,
  billing: sandboxBilling,
  crashes: { record: (error) => console.error(error) },
  files: browserFileStore,
  haptics: { play: async (feel) => console.info(`Haptics: ${feel}`) },
  MapView: lazy(() => import('./map/LeafletMapView')),
  openDatabase: openBrowserDatabase,
  PdfViewer: BrowserPdfViewer,
  photos: browserPhotos,
  secureStore: browserSecureStore,
  runModel: runBrowserModel,
  shareFile: downloadFile,
  shareText: (text) =>
    downloadFile({
      name: 'shared.txt',
      mimeType: 'text/plain',
      chunks: [new TextEncoder().encode(text)],
    }),
  ShareReceiver: ShareControls,
  trackRecorder: browserTrackRecorder,
  watchAccessNeeds: watchMediaQueries,
};
