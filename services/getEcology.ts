import { FISH_GUIDES } from '@/data/guide/fish';
import { INSECTS } from '@/data/guide/insects';
import { LURES } from '@/data/guide/lures';
import { PREY } from '@/data/guide/prey';
import { SPECIES } from '@/data/species';
import { modelAt } from '@/domain/bite/modelAt';
import {
  getAvailability,
  listAvailabilityPeriods,
  type Availability,
  type AvailabilityPeriod,
} from '@/domain/ecology/forageAvailability';
import { getSpawningStatus } from '@/domain/ecology/getSpawningStatus';
import { createSeasonalCalendar, getContinent } from '@/domain/ecology/seasonalCalendar';
import { listPredators } from '@/domain/guide/fishRelations';
import { listLureOfferings } from '@/domain/lures/lureOfferings';
import { northernMonthOf } from '@/domain/sky/season';
import type { Place } from '@/domain/water/waterTemperature';
import type { DayPart, Forage } from '@/types/forage';
import { GUIDE_IDS, type FishId, type GuideRef, type PreyId } from '@/types/guideIds';
import type { LureFamily } from '@/types/lure';
import type { Instant, LocalDate, Month } from '@/types/measures';
import type { WaterKind } from '@/types/water';
import { listDates } from '@/utils/dateRange';
import { localDateOf } from '@/utils/localTime';

type FoodRef = GuideRef<'fish' | 'prey' | 'insect'>;
type ForageRef = GuideRef<'prey' | 'insect'>;

/** These weights are model-estimated. */
const AVAILABILITY_WEIGHTS: Record<Availability, number> = { peak: 2, present: 1, scarce: 0.05 };
/** A food's weight is divided by 1 plus this for each food that the guide lists before it. */
const DIET_RANK_PENALTY = 0.35;
const MAX_DIET_ITEM_COUNT = 4;
const MAX_IMITATION_COUNT = 4;
const MAX_FOOD_WEB_WIDTH = 3;
const MAX_ICE_LURE_TEMP_C = 4;
const BAITFISH_IDS: PreyId[] = ['minnow', 'bleak', 'smelt', 'sprat', 'menhaden'];
const BAITFISH_LURE_FAMILIES: LureFamily[] = ['plug', 'jerkbait', 'spoon'];
/** The water in which the adults of a species do not feed. */
const FASTING_WATERS: Partial<Record<FishId, WaterKind>> = { salmon: 'river' };

export interface DietItem {
  food: FoodRef;
  availability: Availability;
  dayParts: readonly DayPart[];
  imitations: GuideRef<'lure' | 'bait'>[];
}

export interface CalendarRow {
  entry: ForageRef;
  isInDiet: boolean;
  availability: Availability;
  /** They cover the calendar year. */
  periods: AvailabilityPeriod[];
}

export interface FoodWebNode {
  entry: FoodRef;
  /** Indexes into the next lower level. */
  foodIndexes: number[];
}

/** The water for which a diet is estimated. */
interface Habitat {
  water: WaterKind;
  waterTempC: number | null;
  getGuideMonth(date: LocalDate): Month;
  hasSpecies(entry: FoodRef): boolean;
}

function getForage(entry: ForageRef): Forage {
  return entry.kind === 'prey' ? PREY[entry.id] : INSECTS[entry.id];
}

function livesInWater(entry: FoodRef, water: WaterKind): boolean {
  return (entry.kind === 'fish' ? SPECIES[entry.id] : getForage(entry)).waters.includes(water);
}

function livesAt(entry: FoodRef, place: Place): boolean {
  if (!livesInWater(entry, place.water)) return false;
  if (entry.kind === 'fish') {
    const species = SPECIES[entry.id];
    return species.model === null || modelAt(species, place) !== null;
  }
  const continent = getContinent(place);
  return continent === null || getForage(entry).foundIn[continent] !== undefined;
}

function isEatenBy(food: FoodRef, eater: FoodRef): boolean {
  if (eater.kind !== 'fish') return false;
  return FISH_GUIDES[eater.id].eats.some(({ kind, id }) => kind === food.kind && id === food.id);
}

/** Returns the imitations of `food`, starting with those that the guide recommends for the species. */
function listImitations(food: FoodRef, speciesId: FishId): DietItem['imitations'] {
  const lureIds = [...new Set(listLureOfferings(FISH_GUIDES[speciesId]).map(({ id }) => id))];
  if (food.kind !== 'fish') {
    const isRecommended = (imitation: GuideRef) =>
      imitation.kind === 'lure' && lureIds.includes(imitation.id);
    return [...getForage(food).imitatedBy].sort(
      (a, b) => Number(isRecommended(b)) - Number(isRecommended(a)),
    );
  }
  // A prey fish has no imitations of its own in the guide, so those of the baitfish serve.
  const baitfishImitations = BAITFISH_IDS.flatMap((id) => PREY[id].imitatedBy);
  const recommendedIds = lureIds.filter(
    (id) =>
      BAITFISH_LURE_FAMILIES.includes(LURES[id].family) ||
      baitfishImitations.some((imitation) => imitation.id === id),
  );
  if (recommendedIds.length > 0) return recommendedIds.map((id) => ({ kind: 'lure', id }));
  return [...PREY[livesInWater(food, 'lake') ? 'minnow' : 'sprat'].imitatedBy];
}

function isUsable(imitation: GuideRef<'lure' | 'bait'>, { water, waterTempC }: Habitat): boolean {
  if (imitation.kind === 'bait') return true;
  const { waters, family } = LURES[imitation.id];
  const isIcePossible = waterTempC !== null && waterTempC <= MAX_ICE_LURE_TEMP_C;
  return waters.includes(water) && (family !== 'ice' || isIcePossible);
}

/** Returns the likeliest foods first. Scarce foods are listed only if there is nothing else. */
function estimateDiet(speciesId: FishId, habitat: Habitat, today: LocalDate): DietItem[] {
  if (FASTING_WATERS[speciesId] === habitat.water) return [];
  const guideMonth = habitat.getGuideMonth(today);
  function getFoodAvailability(food: FoodRef): Availability {
    if (food.kind !== 'fish')
      return getAvailability(getForage(food), guideMonth, habitat.waterTempC);
    return FISH_GUIDES[food.id].spawningMonths.includes(guideMonth) ? 'peak' : 'present';
  }
  const foods = FISH_GUIDES[speciesId].eats
    .filter(habitat.hasSpecies)
    .map((food, index) => {
      const availability = getFoodAvailability(food);
      const weight = AVAILABILITY_WEIGHTS[availability] / (1 + DIET_RANK_PENALTY * index);
      return { food, availability, weight };
    })
    .sort((a, b) => b.weight - a.weight);
  const availableFoods = foods.filter(({ availability }) => availability !== 'scarce');
  return (availableFoods.length > 0 ? availableFoods : foods)
    .slice(0, MAX_DIET_ITEM_COUNT)
    .map(({ food, availability }) => ({
      food,
      availability,
      dayParts: food.kind === 'fish' ? [] : getForage(food).dayParts,
      imitations: listImitations(food, speciesId)
        .filter((imitation) => isUsable(imitation, habitat))
        .slice(0, MAX_IMITATION_COUNT),
    }));
}

/** Returns the non-empty levels from the top: predators, the species, its food, and its food's food. */
function buildFoodWeb(
  target: GuideRef<'fish'>,
  diet: DietItem[],
  habitat: Habitat,
): FoodWebNode[][] {
  const foods = diet.slice(0, MAX_FOOD_WEB_WIDTH).map(({ food }) => food);
  const isUnlisted = (entry: FoodRef) =>
    habitat.hasSpecies(entry) && ![target, ...foods].some(({ id }) => id === entry.id);
  const predators = listPredators(Object.values(FISH_GUIDES), target)
    .map((id): FoodRef => ({ kind: 'fish', id }))
    .filter(isUnlisted);
  // Ordered by diet rank, so that every prey fish gets its main food before any gets a second.
  const lowerFoods = foods
    .flatMap((food) =>
      food.kind === 'fish' ? [...FISH_GUIDES[food.id].eats.filter(isUnlisted).entries()] : [],
    )
    .sort(([firstRank], [secondRank]) => firstRank - secondRank)
    .map(([, food]) => food)
    .filter((food, index, all) => all.findIndex(({ id }) => id === food.id) === index);

  const levels = [predators, [target], foods, lowerFoods]
    .map((entries) => entries.slice(0, MAX_FOOD_WEB_WIDTH))
    .filter((entries) => entries.length > 0);
  return levels.map((entries, levelIndex) =>
    entries.map((entry) => ({
      entry,
      foodIndexes: (levels[levelIndex + 1] ?? []).flatMap((food, index) =>
        isEatenBy(food, entry) ? [index] : [],
      ),
    })),
  );
}

/** Returns every insect and prey animal of `habitat`, with the foods of `target` first. */
function buildCalendarRows(
  target: GuideRef<'fish'>,
  habitat: Habitat,
  today: LocalDate,
): CalendarRow[] {
  const year = today.slice(0, 4);
  const days = listDates(`${year}-01-01`, `${year}-12-31`).map((date) => ({
    date,
    guideMonth: habitat.getGuideMonth(date),
  }));
  const entries = [
    ...GUIDE_IDS.insect.map((id): ForageRef => ({ kind: 'insect', id })),
    ...GUIDE_IDS.prey.map((id): ForageRef => ({ kind: 'prey', id })),
  ];
  return entries
    .filter(habitat.hasSpecies)
    .map((entry) => ({
      entry,
      isInDiet: isEatenBy(entry, target),
      availability: getAvailability(
        getForage(entry),
        habitat.getGuideMonth(today),
        habitat.waterTempC,
      ),
      periods: listAvailabilityPeriods(getForage(entry), days),
    }))
    .sort((a, b) => Number(b.isInDiet) - Number(a.isInDiet));
}

/**
 * Estimates the food and spawning of a species at `place`, whose water is `waterTempC` at `now`.
 * A species that does not live there is described for its usual water and the guide's own months.
 */
export function getEcology(speciesId: FishId, place: Place, now: Instant, waterTempC: number) {
  const target = { kind: 'fish', id: speciesId } as const;
  const today = localDateOf(now, place.timeZone);
  const calendar = createSeasonalCalendar(place, now, waterTempC);
  const localHabitat: Habitat = {
    water: place.water,
    waterTempC,
    getGuideMonth: calendar.getGuideMonth,
    hasSpecies: (entry) => livesAt(entry, place),
  };
  const [usualWater] = SPECIES[speciesId].waters;
  const usualHabitat: Habitat = {
    water: usualWater,
    waterTempC: null,
    getGuideMonth: (date) => northernMonthOf(date, place.lat),
    hasSpecies: (entry) => livesInWater(entry, usualWater),
  };
  const isLocal = localHabitat.hasSpecies(target);
  const habitat = isLocal ? localHabitat : usualHabitat;
  const diet = estimateDiet(speciesId, habitat, today);
  return {
    today,
    isLocal,
    isCoveredByGuide: getContinent(place) !== null,
    referenceTempC: calendar.getReferenceTempC(today),
    shiftDays: calendar.getShiftDays(today),
    diet,
    spawning: getSpawningStatus(
      FISH_GUIDES[speciesId].spawningMonths,
      today,
      habitat.getGuideMonth,
    ),
    foodWeb: buildFoodWeb(target, diet, habitat),
    calendarRows: buildCalendarRows(target, localHabitat, today),
  };
}

export type Ecology = ReturnType<typeof getEcology>;
