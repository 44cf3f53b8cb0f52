import { fold } from '@/features/places/domain/search/fold';

import { groupBy } from './group-by';
import { koreanTowns } from './korean-towns';
import type { TableEntry } from './name-table';
import { separateNamesakes } from './namesakes';
import { EVERYDAY_NAMES } from './tables/everyday-names';
import { HANGUL_SPELLINGS } from './tables/hangul-spellings';
import { largestFirst, nearest, type Town } from './town';
import { readWorldTowns } from './world-towns';

const MIN_POPULATION_OF_NEIGHBOUR = 10_000;
const MAX_KM_TO_NEIGHBOUR = 40;

/** An entry means its country's largest town of that name, or of that `Name/Region`. */
function namesByTown(
  table: readonly TableEntry[],
  townsByName: Map<string, Town[]>,
): Map<Town, readonly string[]> {
  const named = new Map<Town, readonly string[]>();
  for (const { scope, subject, names } of table) {
    const [name = '', region] = subject.split('/');
    const town = townsByName
      .get(scope + fold(name))
      ?.find(({ regionNames }) => !region || regionNames.includes(region));
    if (!town) throw new Error(`${scope} has no town called ${subject}.`);
    named.set(town, names);
  }
  return named;
}

function isNeighbour(town: Town, named: readonly Town[] = []): boolean {
  const towns = named.filter(
    (other) => other !== town && other.population >= MIN_POPULATION_OF_NEIGHBOUR,
  );
  return nearest(town, towns, MAX_KM_TO_NEIGHBOUR) !== undefined;
}

/** The whole list, largest first. */
export function listTowns(): Town[] {
  const world = readWorldTowns();
  const korea = koreanTowns(world.filter(({ country }) => country === 'KR'));
  const elsewhere = world.filter(({ country }) => country !== 'KR');
  const towns = largestFirst(separateNamesakes([...korea, ...elsewhere]));

  const byName = groupBy(towns, ({ country, name }) => country + fold(name));
  const hangul = namesByTown(HANGUL_SPELLINGS, byName);
  const everyday = namesByTown(EVERYDAY_NAMES, byName);
  return towns.map((town) => ({
    ...town,
    // GeoNames lists some neighbours as a town's other names: New Delhi for Delhi.
    otherNames: town.otherNames.filter(
      (name) => !isNeighbour(town, byName.get(town.country + fold(name))),
    ),
    hangulNames: [...(hangul.get(town) ?? []), ...town.hangulNames],
    everydayNames: [...(everyday.get(town) ?? []), ...town.everydayNames],
  }));
}
