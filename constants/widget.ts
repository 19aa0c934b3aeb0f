export const IOS_WIDGET_NAME = 'BiteWidget';

/** Both draw the same layout, which adapts to its size. They differ in their initial size. */
export const ANDROID_WIDGET_NAMES = { small: 'BiteSmall', medium: 'BiteMedium' };

/** In the documents directory. The Android widget task and the Siri intents read it. */
export const TIMELINE_FILE_NAME = 'widget-timeline.json';
