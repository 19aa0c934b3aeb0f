import { SESSION_PATH } from '@/constants/links';
import { JURISDICTIONS } from '@/data/jurisdictions';
import { cautionsFor } from '@/domain/bite/cautions';
import { BAND_FROM, bandOf } from '@/domain/bite/score';
import type { Spell } from '@/domain/bite/windows';
import {
  getWindowDeliveryTime,
  listLicenceReminderTimes,
  selectDailyWindows,
} from '@/domain/notifications/deliveryRules';
import { deferPastQuietHours, type QuietSchedule } from '@/domain/notifications/quietHours';
import { findClosedSeason } from '@/domain/rules/closedSeasons';
import type { Jurisdiction } from '@/types/jurisdiction';
import type { Instant, LocalDate } from '@/types/measures';
import type { LocalNotification, NotificationSettings } from '@/types/notifications';
import type { Licence } from '@/types/records';
import { dotted } from '@/utils/dotted';
import { joinSentences } from '@/utils/joinSentences';
import { localDateOf } from '@/utils/localTime';
import { DAY_MS } from '@/utils/time';

import { findJurisdiction } from '../findJurisdiction';
import type { DeviceData, Localization, RunningSession, ScoredSpot } from './readDeviceData';

export interface PlanContext extends Localization, NotificationSettings, QuietSchedule {
  now: Instant;
}

/** A notification that is still relevant. `deliverAt` can be in the past. */
export interface PlannedNotification extends Omit<LocalNotification, 'title' | 'body'> {
  /** A pending notification is removed if it cannot be delivered before this instant. */
  deadline: Instant;
  /** The text depends on the final delivery time, which can differ from the planned one. */
  formatText(deliverAt: Instant): Pick<LocalNotification, 'title' | 'body'>;
}

/** Returns a lookup of the target's usual closed season at the spot, for any of `dates`. */
async function createClosureLookup({ spot, target }: ScoredSpot, dates: LocalDate[]) {
  const hasClosure = (jurisdiction: Jurisdiction) =>
    findClosedSeason(jurisdiction, target.id, spot.water, dates) !== null;
  // The border data is loaded only if the result depends on the country.
  const id = Object.values(JURISDICTIONS).some(hasClosure) ? await findJurisdiction(spot) : null;
  return (date: LocalDate) =>
    id && findClosedSeason(JURISDICTIONS[id], target.id, spot.water, [date]);
}

function formatWindowBody(
  { t, format }: Localization,
  { spot: { timeZone }, site, target, forecast, windowed }: ScoredSpot,
  { start, end, peak }: Spell,
  deliverAt: Instant,
): string {
  const [caution] = cautionsFor(site, target, start, end);
  const fetchedAt = forecast?.weather?.fetchedAt ?? deliverAt;
  return joinSentences(
    t(`device.notifications.window.${windowed.isGeneral ? 'generalBody' : 'body'}`, {
      species: format.name(target),
      times: format.timeSpan(start, end, timeZone),
      score: peak.score,
      band: t(`forecast.band.${bandOf(peak.score)}`),
    }),
    caution && t('forecast.cautionNow', { name: t(`forecast.caution.${caution.code}.name`) }),
    deliverAt - fetchedAt > DAY_MS &&
      t('device.notifications.window.oldForecast', {
        date: format.dateAt(fetchedAt, timeZone, 'long'),
      }),
  );
}

async function planWindowNotifications(
  context: PlanContext,
  home: ScoredSpot,
): Promise<PlannedNotification[]> {
  const { t, format, now, minimumBand, leadTimeMs } = context;
  const { spot, target, windowed } = home;
  const windowsByDate = selectDailyWindows(windowed.timeline.windows, {
    now,
    timeZone: spot.timeZone,
    minimumScore: BAND_FROM[minimumBand],
  });
  const findClosure = await createClosureLookup(home, [...windowsByDate.keys()]);

  return [...windowsByDate].map(([date, window]) => ({
    id: `window:${spot.id}:${date}`,
    kind: 'window',
    channelName: t('device.notifications.window.name'),
    path: `/why?at=${window.peak.at}`,
    deliverAt: getWindowDeliveryTime(window.start, leadTimeMs, context),
    deadline: window.start,
    formatText(deliverAt) {
      const duration = format.duration(window.start - deliverAt);
      const closure = findClosure(date);
      return {
        title: t('device.notifications.window.title', { spot: spot.name, duration }),
        body: joinSentences(
          formatWindowBody(context, home, window, deliverAt),
          closure && dotted(format.name(target), t(`planning.rules.scope.${closure.scope}`)),
        ),
      };
    },
  }));
}

function planLicenceNotifications(context: PlanContext, licence: Licence): PlannedNotification[] {
  const { t, format, now, timeZone } = context;
  const { id, title, validTo } = licence;
  if (validTo === null || validTo < localDateOf(now, timeZone)) return [];
  return listLicenceReminderTimes(licence, context).map((deliverAt, index) => ({
    id: `licence:${id}:${validTo}:${index}`,
    kind: 'licence',
    channelName: t('device.notifications.licence.name'),
    path: `/licences/${id}`,
    deliverAt,
    deadline: Infinity,
    formatText: () => ({
      title: t('device.notifications.licence.title'),
      body: t('device.notifications.licence.body', { title, date: format.date(validTo, 'long') }),
    }),
  }));
}

function planSessionNotification(
  context: PlanContext,
  { trip, idleDeadline }: RunningSession,
): PlannedNotification {
  const { t, format } = context;
  return {
    id: `session:${trip.id}:${idleDeadline}`,
    kind: 'session',
    channelName: t('device.notifications.session.name'),
    path: SESSION_PATH,
    deliverAt: deferPastQuietHours(idleDeadline, context),
    deadline: Infinity,
    formatText: (deliverAt) => ({
      title: t('device.notifications.session.title'),
      body: t('device.notifications.session.body', {
        duration: format.duration(deliverAt - trip.start),
      }),
    }),
  };
}

/** Returns the notifications of the enabled kinds, earliest first. */
export async function planNotifications(
  context: PlanContext,
  { home, session, licences }: DeviceData,
): Promise<PlannedNotification[]> {
  const { enabledKinds } = context;
  const planned: PlannedNotification[] = [];
  if (enabledKinds.includes('window') && home?.own) {
    planned.push(...(await planWindowNotifications(context, home)));
  }
  if (enabledKinds.includes('licence')) {
    planned.push(...licences.flatMap((licence) => planLicenceNotifications(context, licence)));
  }
  if (enabledKinds.includes('session') && session) {
    planned.push(planSessionNotification(context, session));
  }
  return planned.sort((a, b) => a.deliverAt - b.deliverAt);
}
