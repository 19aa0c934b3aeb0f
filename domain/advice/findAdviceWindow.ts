import type { Instant } from '@/types/measures';
import { DAY_MS } from '@/utils/time';

import { nextWindow, type Timeline } from '../bite/timeline';
import type { Spell } from '../bite/windows';

/** Returns the next window if it starts within 24 hours. `null` means that advice is for `now`. */
export function findAdviceWindow(
  timeline: Pick<Timeline, 'points' | 'windows'>,
  now: Instant,
): Spell | null {
  const next = nextWindow(timeline, now);
  return next.state === 'upcoming' && next.window.start - now < DAY_MS ? next.window : null;
}
