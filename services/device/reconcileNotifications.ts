import { resolveDeliveryTime } from '@/domain/notifications/deliveryRules';
import type { DeliveryTimes } from '@/types/notifications';
import type { Ports } from '@/types/ports';
import { DAY_MS } from '@/utils/time';

import type { PlannedNotification } from './planNotifications';

/** iOS keeps at most 64 pending notifications. */
const MAX_NOTIFICATION_COUNT = 60;
/** How long a delivery is remembered, so that a changed forecast cannot repeat it. */
const HISTORY_RETENTION_MS = 3 * DAY_MS;

/**
 * Makes the system's notifications match `planned`, without repeating a delivered one. Pass the
 * result as `previousTimes` to the next call.
 */
export async function reconcileNotifications(
  { notifications, clock, crashes }: Pick<Ports, 'notifications' | 'clock' | 'crashes'>,
  planned: PlannedNotification[],
  previousTimes: DeliveryTimes,
): Promise<DeliveryTimes> {
  const obsoleteIds = new Set(await notifications.listIds());
  const now = clock.now();
  const deliveryTimes = Object.fromEntries(
    Object.entries(previousTimes).filter(([, at]) => at <= now && at > now - HISTORY_RETENTION_MS),
  );

  for (const { formatText, deadline, ...fields } of planned.slice(0, MAX_NOTIFICATION_COUNT)) {
    const deliverAt = resolveDeliveryTime(fields.deliverAt, previousTimes[fields.id], now);
    if (deliverAt === null) {
      // A delivered notification stays displayed, and a late Android alarm stays pending.
      obsoleteIds.delete(fields.id);
    } else if (deliverAt < deadline) {
      obsoleteIds.delete(fields.id);
      deliveryTimes[fields.id] = deliverAt;
      await notifications
        .scheduleNotification({ ...fields, ...formatText(deliverAt), deliverAt })
        .catch(crashes.record);
    }
  }
  await Promise.all([...obsoleteIds].map((id) => notifications.removeNotification(id)));
  return deliveryTimes;
}
