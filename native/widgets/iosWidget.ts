import { createWidget, type Widget } from 'expo-widgets';

import { IOS_WIDGET_NAME } from '@/constants/widget';
import type { PublishWidgetTimeline } from '@/types/widget';

import { createIosWidgetProps, type IosWidgetProps } from './iosProps';
import { IosWidgetLayout } from './IosWidgetLayout';
import { writeTimelineFile } from './timelineFile';

let widget: Widget<IosWidgetProps> | undefined;

export const publishIosTimeline: PublishWidgetTimeline = async (entries) => {
  // Creating the widget writes its layout to the app group, so it is deferred until first use.
  widget ??= createWidget(IOS_WIDGET_NAME, IosWidgetLayout);
  widget.updateTimeline(
    entries.map((entry) => ({ date: new Date(entry.at), props: createIosWidgetProps(entry) })),
  );
  await writeTimelineFile(entries);
};
