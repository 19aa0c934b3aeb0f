import type { DatabaseAdapter } from '@nozbe/watermelondb';
import type { AppSchema } from '@nozbe/watermelondb/Schema';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { ComponentType } from 'react';

import type { SecureStore } from './account';
import type { Billing } from './billing';
import type { ExternalFile, FileStore, OutgoingFile, ShareReceiverProps } from './files';
import type { LockScreen } from './lockScreen';
import type { MapViewProps } from './map';
import type { Instant, Position } from './measures';
import type { ApiTransport, WatchConnectivity } from './network';
import type { Notifications, WatchRouteRequests } from './notifications';
import type { PdfViewerProps } from './pdf';
import type { RunModel } from './photoAnalysis';
import type { Photos } from './photos';
import type { TrackRecorder } from './trackRecorder';
import type { PublishWidgetTimeline } from './widget';

export interface Clock {
  now(): Instant;
}

export interface DatabaseSpec {
  dbName: string;
  schema: AppSchema;
  migrations: SchemaMigrations;
}

export type PositionFix = { position: Position } | { failure: 'denied' | 'unavailable' };

export interface Locator {
  /** Shows the system's permission question only if `ask` is set. */
  locate(options: { ask: boolean }): Promise<PositionFix>;
}

export interface Haptics {
  play(feel: 'tick' | 'saved' | 'cup'): Promise<void>;
}

export interface CrashReporter {
  /** For an error that the app survived. */
  record(error: unknown): void;
}

export interface AccessNeeds {
  highContrast: boolean;
  reducedMotion: boolean;
}

/** What the app needs from the device. Each entry point hands in its own set. */
export interface Ports {
  /** `null` in a build that has no API address. Use cases call `phone.api`, not this. */
  apiTransport: ApiTransport | null;
  /** `null` in a build that has no store. */
  billing: Billing | null;
  clock: Clock;
  crashes: CrashReporter;
  files: FileStore;
  haptics: Haptics;
  locator: Locator;
  lockScreen: LockScreen;
  MapView: ComponentType<MapViewProps>;
  newId(): string;
  notifications: Notifications;
  openDatabase(spec: DatabaseSpec): DatabaseAdapter;
  /** Shows a stored PDF without a network, filling its parent. */
  PdfViewer: ComponentType<PdfViewerProps>;
  photos: Photos;
  /** Opens the system's file picker. Resolves to `null` if the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<ExternalFile | null>;
  publishWidgetTimeline: PublishWidgetTimeline;
  /** Asks the system to call `refresh` every 15 minutes while the app is not in the foreground. */
  registerBackgroundRefresh(refresh: () => Promise<void>): Promise<void>;
  secureStore: SecureStore;
  runModel: RunModel;
  /** Opens the system's share sheet. */
  shareFile(file: OutgoingFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** While mounted, reports each file shared from another app, including one that launched it. */
  ShareReceiver: ComponentType<ShareReceiverProps>;
  trackRecorder: TrackRecorder;
  /** Reports the system's settings now, and again whenever they change. */
  watchAccessNeeds(onChange: (needs: Partial<AccessNeeds>) => void): void;
  watchConnectivity: WatchConnectivity;
  watchRouteRequests: WatchRouteRequests;
}
