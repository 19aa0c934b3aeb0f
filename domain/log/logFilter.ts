import type { FishId } from '@/types/guideIds';
import type { LocalDate } from '@/types/measures';
import { foldText } from '@/utils/foldText';
import { addDays } from '@/utils/localTime';

export const CATCH_CATEGORIES = ['released', 'kept', 'withPhoto', 'noPlace'] as const;
export const TRIP_CATEGORIES = ['withFish', 'blank'] as const;
export type CatchCategory = (typeof CATCH_CATEGORIES)[number];
export type TripCategory = (typeof TRIP_CATEGORIES)[number];

/** A number is a calendar year. */
export type Period = 'today' | 'week' | 'month' | number;
const PERIOD_DAY_COUNTS = { today: 1, week: 7, month: 30 };

/** `null` matches everything. */
export interface LogFilter<Category> {
  text: string;
  period: Period | null;
  speciesId: FishId | null;
  spotId: string | null;
  category: Category | null;
}

export const EMPTY_FILTER: LogFilter<never> = {
  text: '',
  period: null,
  speciesId: null,
  spotId: null,
  category: null,
};

/** A search word, with the ids of the species, spots and stock lures whose names contain it. */
export interface SearchTerm {
  word: string;
  speciesIds: string[];
  spotIds: string[];
  stockLureIds: string[];
}

/** A filter with its text and period resolved for the database. */
export interface LogQuery<Category> extends Omit<LogFilter<Category>, 'text' | 'period'> {
  terms: SearchTerm[];
  dateRange: [from: LocalDate, to: LocalDate] | null;
}

export const EMPTY_LOG_QUERY: LogQuery<never> = {
  terms: [],
  dateRange: null,
  speciesId: null,
  spotId: null,
  category: null,
};

type NamedItems = readonly { id: string; name: string }[];
export type SearchableNames = Record<'species' | 'spots' | 'stockLures', NamedItems>;

export function isFilterActive({ text, ...choices }: LogFilter<unknown>): boolean {
  return text.trim() !== '' || Object.values(choices).some((choice) => choice !== null);
}

export function getDateRange(period: Period, today: LocalDate): [from: LocalDate, to: LocalDate] {
  if (typeof period === 'number') return [`${period}-01-01`, `${period}-12-31`];
  return [addDays(today, 1 - PERIOD_DAY_COUNTS[period]), today];
}

function createSearchTerm(word: string, names: SearchableNames): SearchTerm {
  const findIds = (items: NamedItems) =>
    items.filter(({ name }) => foldText(name).includes(word)).map(({ id }) => id);
  return {
    word,
    speciesIds: findIds(names.species),
    spotIds: findIds(names.spots),
    stockLureIds: findIds(names.stockLures),
  };
}

export function createLogQuery<Category>(
  { text, period, ...choices }: LogFilter<Category>,
  names: SearchableNames,
  today: LocalDate,
): LogQuery<Category> {
  const words = foldText(text).split(' ').filter(Boolean);
  return {
    ...choices,
    terms: words.map((word) => createSearchTerm(word, names)),
    dateRange: period === null ? null : getDateRange(period, today),
  };
}
