// Screens that show the same spot share its site and outlook, so only the first one scores them.
import { surveySite, type Site } from '@/domain/bite/site';
import type { Forecast } from '@/types/forecast';
import type { LocalDate } from '@/types/measures';
import type { Species } from '@/types/species';

import { outlookFor, type Outlook } from './outlookFor';

const siteEntries = new WeakMap<Site['place'], { forecast: Forecast | null; site: Site }>();
const outlookEntries = new WeakMap<Site, { target: Species; isPro: boolean; outlook: Outlook }>();

/** Like `surveySite`, but returns the last result for `place` if the arguments are identical. */
export function getCachedSite(
  place: Site['place'],
  forecast: Forecast | null,
  today: LocalDate,
): Site {
  const entry = siteEntries.get(place);
  if (entry?.forecast === forecast && entry.site.today === today) return entry.site;
  const site = surveySite(place, forecast, today);
  siteEntries.set(place, { forecast, site });
  return site;
}

/** Like `outlookFor`, but returns the last result for `site` if the arguments are identical. */
export function getCachedOutlook(site: Site, target: Species, isPro: boolean): Outlook {
  const entry = outlookEntries.get(site);
  if (entry?.target === target && entry.isPro === isPro) return entry.outlook;
  const outlook = outlookFor(site, target, isPro);
  outlookEntries.set(site, { target, isPro, outlook });
  return outlook;
}
