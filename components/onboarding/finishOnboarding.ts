import { router } from 'expo-router';

import { changeSettings } from '@/hooks/useSettings';

export function finishOnboarding(): void {
  changeSettings({ onboarded: true });
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}
