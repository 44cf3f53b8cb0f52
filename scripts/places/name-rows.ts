import { getChoseong } from 'es-hangul';

import { fold, foldWords, hasHangul } from '@/features/places/domain/search/fold';
import { weightOfPopulation } from '@/features/places/domain/search/place-index';

import { countryNames } from './countries';
import { respellingsOf } from './respellings';
import type { Town } from './town';

type Way = Readonly<{
  key: string;
  weight: number;
  /** Absent where the key is only another way to type the title. */
  name?: string;
  hangulTitle?: string;
}>;

/** One way to reach a town. */
export type NameRow = Way & Readonly<{ town: Town; isOwn: boolean }>;

const ROLE_BONUS = { capital: 3, regionSeat: 0, town: 0, section: -5 };

// What each kind of name weighs less than the town's own.
const RESPELLING_PENALTY = 5;
const EVERYDAY_NAME_PENALTY = 5;
const OTHER_NAME_PENALTY = 21;
const INNER_WORD_PENALTY = 26;
// Typed in Hangul, a Korean county comes before a metropolis abroad.
const HANGUL_ABROAD_PENALTY = 26;

// A resort is far better known than its head count suggests.
const MIN_EVERYDAY_WEIGHT = weightOfPopulation(500_000);
// Below every district, since some share a name: 평창 is the county before Seoul's 평창동.
const NEIGHBOURHOOD_WEIGHT = weightOfPopulation(50_000);
const ROMANISED_NEIGHBOURHOOD_WEIGHT = weightOfPopulation(5_000);
// Whoever types "Victoria" means a town of that name before the state's capital.
const MAX_REGION_WEIGHT = weightOfPopulation(2_000);

const MIN_POPULATION_FOR_INNER_WORDS = 30_000;
const MIN_INNER_WORD_LENGTH = 4;
const MIN_POPULATION_FOR_INITIALS_ABROAD = 1_000_000;

function shownName(town: Town, name: string, weight: number): Way {
  const hangulTitle = hasHangul(name) ? (town.hangulNames[0] ?? name) : undefined;
  return { key: fold(name), weight, name, hangulTitle };
}

function hangulWays(town: Town, townWeight: number): Way[] {
  const isKorean = town.country === 'KR';
  const weight = isKorean ? townWeight : townWeight - HANGUL_ABROAD_PENALTY;
  // A Korean place has one title and longer forms of it. Abroad, each spelling is its own title.
  const spelt = town.hangulNames.map((name) =>
    isKorean ? shownName(town, name, weight) : { key: fold(name), weight, hangulTitle: name },
  );
  if (!isKorean && town.population < MIN_POPULATION_FOR_INITIALS_ABROAD) return spelt;
  const initials = town.hangulNames.map((name, at) => ({
    key: fold(getChoseong(name)),
    weight,
    hangulTitle: spelt[at]!.hangulTitle,
  }));
  return [...spelt, ...initials];
}

/** "Janeiro" finds Rio de Janeiro. */
function innerWordKeys({ name, population }: Town): string[] {
  if (population < MIN_POPULATION_FOR_INNER_WORDS) return [];
  const words = foldWords(name);
  return words.flatMap((word, at) =>
    at > 0 && word.length >= MIN_INNER_WORD_LENGTH && word !== 'city'
      ? words.slice(at).join('')
      : [],
  );
}

/** Each half of "Biel/Bienne", and "Halle (Saale)", "Cebu City" or "Mapo-gu" without its ending. */
function shortNames({ name }: Town): string[] {
  return name
    .replace(/( \(.*| City|-shi|-gun?)$/, '')
    .split('/')
    .filter((part) => part !== name);
}

/** A country leads to its capital, and a region to its seat. */
function areaWays(town: Town, weight: number): Way[] {
  if (town.role === 'capital')
    return countryNames(town.country).map((name) =>
      shownName(town, name, Math.max(weight, MAX_REGION_WEIGHT)),
    );
  if (town.role !== 'regionSeat') return [];
  return town.regionNames
    .filter((name) => !/^[A-Z]+$/.test(name))
    .map((name) => shownName(town, name, Math.min(weight, MAX_REGION_WEIGHT)));
}

function everydayWeight({ country }: Town, name: string, townWeight: number): number {
  if (country !== 'KR') return Math.max(townWeight, MIN_EVERYDAY_WEIGHT) - EVERYDAY_NAME_PENALTY;
  return hasHangul(name) ? NEIGHBOURHOOD_WEIGHT : ROMANISED_NEIGHBOURHOOD_WEIGHT;
}

function waysTo(town: Town): Way[] {
  const weight = weightOfPopulation(town.population) + town.renown + ROLE_BONUS[town.role];
  const respellings = [...respellingsOf(town.name, town.country), ...shortNames(town).map(fold)];
  return [
    shownName(town, town.name, weight),
    ...hangulWays(town, weight),
    ...town.everydayNames.map((name) => shownName(town, name, everydayWeight(town, name, weight))),
    ...respellings.map((key) => ({ key, weight: weight - RESPELLING_PENALTY })),
    ...town.otherNames.map((name) => shownName(town, name, weight - OTHER_NAME_PENALTY)),
    ...areaWays(town, weight - OTHER_NAME_PENALTY),
    ...innerWordKeys(town).map((key) => ({ key, weight: weight - INNER_WORD_PENALTY })),
  ];
}

/** Of a town's names that fold alike, the first is kept. */
export function nameRows(town: Town): NameRow[] {
  const rows = new Map<string, NameRow>();
  for (const { key, weight, name, hangulTitle } of waysTo(town)) {
    if (!rows.has(key))
      rows.set(key, { key, weight, name, hangulTitle, town, isOwn: rows.size === 0 });
  }
  return [...rows.values()];
}
