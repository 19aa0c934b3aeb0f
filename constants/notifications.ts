import type { NotificationSettings } from '@/types/notifications';
import { HOUR_MS } from '@/utils/time';

export const LEAD_TIMES_MS = [HOUR_MS / 2, HOUR_MS, 2 * HOUR_MS, 3 * HOUR_MS];

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  enabledKinds: [],
  minimumBand: 'good',
  leadTimeMs: HOUR_MS,
  quietHours: { isEnabled: true, startHour: 22, endHour: 7 },
  showsSessionOnLockScreen: true,
};
