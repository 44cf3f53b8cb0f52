import {
  DIGITS,
  FIELD_SEPARATOR,
  packNumber,
  ROW_SEPARATOR,
  ROWS_PER_BLOCK,
  STEPS_PER_DEGREE,
  type PlaceIndex,
} from '@/features/places/domain/search/place-index';
import { qualifierTerms } from '@/features/places/domain/search/qualifier';
import { packSpelling } from '@/features/places/domain/search/spelling';

import { countryCodes, countryName, countryNames } from './countries';
import type { NameRow } from './name-rows';
import type { Town } from './town';

function inBlocks(cells: readonly string[], separator: string): string[] {
  return Array.from({ length: Math.ceil(cells.length / ROWS_PER_BLOCK) }, (_, block) =>
    cells.slice(block * ROWS_PER_BLOCK, (block + 1) * ROWS_PER_BLOCK).join(separator),
  );
}

/** Numbers values in the order in which they first come. */
function numberIn(numbers: Map<string, number>, value: string): number {
  if (!numbers.has(value)) numbers.set(value, numbers.size);
  return numbers.get(value)!;
}

/** Position is a place's identity, so a place whose spot is taken moves a step north. */
function claimPosition(taken: Set<string>, { lat, lon }: Town): string {
  const east = packNumber(Math.round((lon + 180) * STEPS_PER_DEGREE));
  let north = Math.round((lat + 90) * STEPS_PER_DEGREE);
  while (taken.has(packNumber(north) + east)) north += 1;
  const position = packNumber(north) + east;
  taken.add(position);
  return position;
}

// By code unit, as the search compares, and never by locale.
function byKeyThenSize(a: NameRow, b: NameRow): number {
  if (a.key === b.key) return b.town.population - a.town.population;
  return a.key < b.key ? -1 : 1;
}

function packNames({ name = '', hangulTitle }: NameRow): string {
  return packSpelling(name) + (hangulTitle ? FIELD_SEPARATOR + hangulTitle : '');
}

function packArea(area: string): string {
  const [country, zone, region, ...regionNames] = area.split(FIELD_SEPARATOR);
  return [country, zone, region, qualifierTerms(regionNames)].join(FIELD_SEPARATOR);
}

function packCountries(rows: readonly NameRow[]): PlaceIndex['countries'] {
  const codes = [...new Set(rows.map(({ town }) => town.country))].sort();
  return Object.fromEntries(
    codes.map((code) => {
      const terms = qualifierTerms([...countryNames(code), ...countryCodes(code)]);
      return [code, { name: countryName(code), terms }];
    }),
  );
}

export function packIndex(nameRows: readonly NameRow[]): PlaceIndex {
  const rows = nameRows.toSorted(byKeyThenSize);
  const ownRows = new Map(rows.flatMap(({ town, isOwn }, row) => (isOwn ? [[town, row]] : [])));
  const areas = new Map<string, number>();
  const timeZones = new Map<string, number>();
  const positions = new Set<string>();

  const facts = rows.map(({ town, isOwn }) => {
    if (!isOwn) return packNumber(ownRows.get(town)!);
    const zone = numberIn(timeZones, town.timeZone);
    const area = [town.country, zone, town.region, ...town.regionNames];
    return claimPosition(positions, town) + packNumber(numberIn(areas, area.join(FIELD_SEPARATOR)));
  });
  const keys = rows.map(({ key }) => key);

  return {
    keys: inBlocks(keys, ' ').map((block) => ` ${block} `),
    facts: inBlocks(facts, ROW_SEPARATOR),
    spellings: inBlocks(rows.map(packNames), ROW_SEPARATOR),
    weights: rows.map(({ weight }) => DIGITS.charAt(Math.max(0, weight))).join(''),
    areas: [...areas.keys()].map(packArea),
    countries: packCountries(rows),
    timeZones: [...timeZones.keys()],
  };
}
