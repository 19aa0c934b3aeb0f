import { ClosedSeasonNotice } from '@/components/rules/ClosedSeasonNotice';
import { nextWindow } from '@/domain/bite/timeline';
import type { SpotOutlook } from '@/hooks/useOutlook';
import { localDateOf } from '@/utils/localTime';

/** Warns if the target is usually closed today, or on the day of the next window. */
export function WindowClosureNotice({ outlook }: { outlook: SpotOutlook }) {
  const { site, spot, target, windowed, now } = outlook;
  const next = nextWindow(windowed.timeline, now);
  const windowDate = localDateOf(
    next.state === 'upcoming' ? next.window.start : now,
    spot.timeZone,
  );
  return <ClosedSeasonNotice place={spot} species={target} dates={[site.today, windowDate]} />;
}
