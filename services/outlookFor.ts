import { GENERAL_MODELS } from '@/data/bite/general';
import { modelAt } from '@/domain/bite/modelAt';
import type { Site } from '@/domain/bite/site';
import { scoreTimeline, type Timeline } from '@/domain/bite/timeline';
import type { BiteModel } from '@/types/bite';
import type { LocalDate } from '@/types/measures';
import type { Species } from '@/types/species';

export interface Scoring {
  model: BiteModel;
  timeline: Timeline;
}

export interface Outlook {
  /** The target's own scores, for everyone. `null` where it has no local model. */
  own: Scoring | null;
  /** Whose windows the angler gets: the target's with Pro, and otherwise those of fish in general. */
  windowed: Scoring & { isGeneral: boolean };
}

/** Covers the forecast's days from today, unless `dayCount` and `startDate` are given. */
export function outlookFor(
  site: Site,
  target: Species,
  isPro: boolean,
  dayCount?: number,
  startDate?: LocalDate,
): Outlook {
  const scoreModel = (model: BiteModel) => ({
    model,
    timeline: scoreTimeline(site, model, dayCount, startDate),
  });
  const model = modelAt(target, site.place);
  const own = model && scoreModel(model);
  if (own && isPro) return { own, windowed: { ...own, isGeneral: false } };
  return { own, windowed: { ...scoreModel(GENERAL_MODELS[site.mode]), isGeneral: true } };
}
