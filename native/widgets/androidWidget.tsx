import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';

import { ANDROID_WIDGET_NAMES } from '@/constants/widget';
import type { PublishWidgetTimeline, WidgetEntry } from '@/types/widget';
import { findCurrentEntry } from '@/utils/findCurrentEntry';

import { AndroidWidgetLayout } from './AndroidWidgetLayout';
import { readTimelineFile, writeTimelineFile } from './timelineFile';

function renderEntry(entry: WidgetEntry, { width, height }: WidgetInfo) {
  return {
    light: <AndroidWidgetLayout entry={entry} theme="daylight" width={width} height={height} />,
    dark: <AndroidWidgetLayout entry={entry} theme="night" width={width} height={height} />,
  };
}

export const publishAndroidTimeline: PublishWidgetTimeline = async (entries) => {
  await writeTimelineFile(entries);
  const entry = findCurrentEntry(entries, Date.now());
  if (!entry) return;
  for (const widgetName of Object.values(ANDROID_WIDGET_NAMES)) {
    await requestWidgetUpdate({ widgetName, renderWidget: (info) => renderEntry(entry, info) });
  }
};

/** Draws a widget when it is added or resized, and on the system's 30-minute timer. */
export function registerAndroidWidgetTask(refresh: () => Promise<void>): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    const entry = findCurrentEntry(await readTimelineFile(), Date.now());
    if (entry) renderWidget(renderEntry(entry, widgetInfo));
    // expo-background-task requires a network, so offline this timer is the only refresh.
    if (!entry || widgetAction === 'WIDGET_UPDATE') await refresh();
  });
}
