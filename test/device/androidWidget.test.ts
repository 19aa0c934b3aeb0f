import { renderToStaticMarkup } from 'react-dom/server';
import { expect, it, vi } from 'vitest';

import { AndroidWidgetLayout } from '@/native/widgets/AndroidWidgetLayout';

import { createTestDevice } from './createTestDevice';

vi.mock('react-native-android-widget', () => ({
  FlexWidget: ({ children }) => children,
  TextWidget: ({ text }) => text,
}));

it.each([140, 320])("draws the species but not the spot's name at %i dp", async (width) => {
  const { spot, publishState } = await createTestDevice();
  const [entry] = (await publishState()).widgetTimeline;

  const drawnText = renderToStaticMarkup(
    AndroidWidgetLayout({ entry, theme: 'night', width, height: 160 }),
  );

  expect(drawnText).toContain('Pike');
  expect(drawnText).not.toContain(spot.name);
});
