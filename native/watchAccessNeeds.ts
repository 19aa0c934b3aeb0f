import { AccessibilityInfo, Platform } from 'react-native';

import type { Ports } from '@/types/ports';

export const watchAccessNeeds: Ports['watchAccessNeeds'] = (onChange) => {
  const onMotion = (reducedMotion: boolean) => onChange({ reducedMotion });
  void AccessibilityInfo.isReduceMotionEnabled().then(onMotion);
  AccessibilityInfo.addEventListener('reduceMotionChanged', onMotion);

  const onContrast = (highContrast: boolean) => onChange({ highContrast });
  if (Platform.OS === 'ios') {
    void AccessibilityInfo.isDarkerSystemColorsEnabled().then(onContrast);
    AccessibilityInfo.addEventListener('darkerSystemColorsChanged', onContrast);
  } else {
    void AccessibilityInfo.isHighTextContrastEnabled().then(onContrast);
    AccessibilityInfo.addEventListener('highTextContrastChanged', onContrast);
  }
};
