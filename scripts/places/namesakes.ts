import { fold } from '@/features/places/domain/search/fold';

import { groupBy } from './group-by';
import { largestFirst, nearest, SAME_WEATHER_KM, type Town } from './town';

const MIN_POPULATION_OF_LANDMARK = 15_000;

function tellApart(namesakes: readonly Town[], landmarks: readonly Town[] = []): Town[] {
  const kept = namesakes.slice(0, 1);
  for (const town of namesakes.slice(1)) {
    // Most often, this is one place listed twice.
    if (nearest(town, kept, SAME_WEATHER_KM)) continue;
    const landmark = nearest(
      town,
      landmarks.filter(({ name }) => name !== town.name),
    );
    const regionWith = (hint: string): string => (town.region ? `${hint}, ${town.region}` : hint);
    const hint = [town.county, landmark && `Near ${landmark.name}`].find(
      (text) =>
        text && text !== town.region && kept.every(({ region }) => region !== regionWith(text)),
    );
    if (hint)
      kept.push({ ...town, region: regionWith(hint), regionNames: [...town.regionNames, hint] });
  }
  return kept;
}

/**
 * Of the places that share a name and a region, the largest stays as it is. The others get their
 * county or a nearby town before the region, or are dropped if neither tells them apart.
 */
export function separateNamesakes(towns: readonly Town[]): Town[] {
  const landmarks = groupBy(
    towns.filter(
      ({ population, role }) => population >= MIN_POPULATION_OF_LANDMARK && role !== 'section',
    ),
    ({ country }) => country,
  );
  const groups = groupBy(
    largestFirst(towns),
    (town) => `${town.country} ${town.region} ${fold(town.name)}`,
  );
  return [...groups.values()].flatMap((group) =>
    tellApart(group, landmarks.get(group[0]!.country)),
  );
}
