import { z } from 'zod';

export const MAX_PLACES = 3;

/** A saved place. Its order is its position in the saved list. */
export const placeSchema = z
  .object({
    id: z.string().min(1),
    name: z.string().min(1),
    region: z.string().optional(),
    country: z.string().length(2),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    timeZone: z.string().min(1),
    isKorea: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .readonly();

export type Place = z.infer<typeof placeSchema>;
export type Position = Pick<Place, 'lat' | 'lon'>;

/** Position is a place's identity: its name depends on the script it was found in. */
export function isSameSpot(a: Position, b: Position): boolean {
  return a.lat === b.lat && a.lon === b.lon;
}

export function getFullPlaceName({ name, region }: Place): string {
  return region && region !== name ? `${name}, ${region}` : name;
}

/** The name of `place`, with its region if another of `savedPlaces` has the same name. */
export function getPlaceLabel(place: Place, savedPlaces: readonly Place[]): string {
  const isAmbiguous = savedPlaces.some(({ id, name }) => id !== place.id && name === place.name);
  return isAmbiguous ? getFullPlaceName(place) : place.name;
}
