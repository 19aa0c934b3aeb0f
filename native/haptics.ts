import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Haptics } from '@/types/ports';

export const haptics: Haptics = {
  async play(feel) {
    if (feel === 'tick') return selectionAsync();
    if (feel === 'cup') await impactAsync(ImpactFeedbackStyle.Heavy);
    return notificationAsync(NotificationFeedbackType.Success);
  },
};
