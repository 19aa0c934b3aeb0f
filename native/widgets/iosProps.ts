import { createDeepLink } from '@/constants/links';
import type { LockScreenSession } from '@/types/lockScreen';
import type { WidgetEntry } from '@/types/widget';

import { getWidgetColors, listBandBars } from './widgetColors';

// The iOS layouts cannot import anything, so their colors and links are passed as props.

export type IosWidgetProps = ReturnType<typeof createIosWidgetProps>;
export type LiveActivityProps = ReturnType<typeof createLiveActivityProps>;

export function createIosWidgetProps({
  content,
  spokenSummary,
}: Pick<WidgetEntry, 'content' | 'spokenSummary'>) {
  const summary = content.kind === 'forecast' ? content : null;
  return {
    content,
    spokenSummary,
    bandBars: listBandBars(summary),
    lightColors: getWidgetColors('daylight', summary),
    darkColors: getWidgetColors('night', summary),
    url: createDeepLink('/'),
  };
}

/** Always the night theme, because the Dynamic Island is black in either appearance. */
export function createLiveActivityProps(session: LockScreenSession) {
  const { summary } = session;
  return {
    session,
    bandBars: listBandBars(summary),
    colors: getWidgetColors('night', summary),
    staleColors: getWidgetColors('night', summary && { ...summary, isStale: true }),
  };
}
