import { fold } from '@/features/places/domain/search/fold';
import { weightOfPopulation } from '@/features/places/domain/search/place-index';

import type { Town } from './town';

/** One way to reach a town. */
export type NameRow = Readonly<{
  town: Town;
  key: string;
  weight: number;
  isOwn?: boolean;
  name?: string;
  hangulTitle?: string;
}>;

export function nameRows(towns: readonly Town[]): NameRow[] {
  return towns.map((town) => ({
    town,
    key: fold(town.name),
    name: town.name,
    weight: weightOfPopulation(Math.max(500, town.population)),
    isOwn: true,
  }));
}
