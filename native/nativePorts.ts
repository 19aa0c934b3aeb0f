import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { createElement } from 'react';
import { Platform, Share } from 'react-native';

import type { Ports } from '@/types/ports';

import { registerBackgroundRefresh } from './backgroundRefresh';
import { commonPorts } from './commonPorts';
import { consoleReporter } from './crashReporter';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { NativeMapView } from './NativeMapView';
import { createApiTransport, watchConnectivity } from './network';
import { notifications } from './notifications';
import { ongoingNotification } from './ongoingNotification';
import { PdfViewer } from './PdfViewer';
import { photos } from './photos';
import { secureStore } from './secureStore';
import { runModel } from './runModel';
import { shareFile } from './shareFile';
import { ShareReceiver } from './ShareReceiver';
import { trackRecorder } from './trackRecorder';
import { watchAccessNeeds } from './watchAccessNeeds';
import { watchRouteRequests } from './watchRouteRequests';
import { publishAndroidTimeline } from './widgets/androidWidget';
import { publishIosTimeline } from './widgets/iosWidget';
import { liveActivity } from './widgets/liveActivity';

// Wrapping an adapter in a function lets inline requires defer its library to the first call.
export const nativePorts: Ports = {
  ...commonPorts,
  apiTransport: createApiTransport(process.env.EXPO_PUBLIC_API_URL),
  billing: null,
  crashes: consoleReporter,
  files: fileStore,
  haptics,
  lockScreen: Platform.OS === 'ios' ? liveActivity : ongoingNotification,
  MapView: (props) => createElement(NativeMapView, props),
  notifications,
  // JSI would need manual linking on Android.
  openDatabase: (spec) => new SQLiteAdapter({ ...spec, jsi: false }),
  PdfViewer: (props) => createElement(PdfViewer, props),
  photos,
  publishWidgetTimeline: Platform.OS === 'ios' ? publishIosTimeline : publishAndroidTimeline,
  registerBackgroundRefresh,
  secureStore,
  runModel: (name, input) => runModel(name, input),
  shareFile,
  async shareText(message) {
    await Share.share({ message });
  },
  ShareReceiver,
  trackRecorder,
  watchAccessNeeds,
  watchConnectivity,
  watchRouteRequests,
};
