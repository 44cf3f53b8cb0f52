import type { Transport } from '@/features/forecast/data/http';
import { createKoreaProvider } from '@/features/forecast/data/korea/korea-provider';
import { createNorwayProvider } from '@/features/forecast/data/norway/norway-provider';
import type { ForecastProvider } from '@/features/forecast/domain/forecast-provider';
import type { Place } from '@/features/places/domain/place';

export type ProviderAccess = Transport & Readonly<{ koreaKey?: string }>;

/** MET Norway covers the world, so it also serves Korea in a build that has no Korean key. */
export function chooseProvider(place: Place, access: ProviderAccess): ForecastProvider {
  const koreaKey = access.koreaKey?.trim();
  return place.isKorea && koreaKey
    ? createKoreaProvider(access, koreaKey)
    : createNorwayProvider(access);
}
