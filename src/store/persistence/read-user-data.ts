import { z } from 'zod';

import { overrideSchema } from '@/features/advice/domain/situation';
import { savedPlacesSchema } from '@/features/places/application/places-slice';
import { settingsSchema } from '@/features/settings/domain/settings';
import { KEYS, readField, STORED_VERSION, versionOf } from '@/store/persistence/stored-format';
import type { RootState } from '@/store/reducers';
import type { TextStorage } from '@/store/services';

export const USER_SLICES = ['settings', 'places', 'overrides'] as const;

type UserData = Partial<Pick<RootState, (typeof USER_SLICES)[number]>>;

export type StorageTrouble = 'unreadable' | 'damaged' | 'newer';

export class StorageFailure extends Error {
  constructor(readonly trouble: StorageTrouble) {
    super(`Stored data is ${trouble}`);
    this.name = 'StorageFailure';
  }
}

/**
 * Each slice from the first row in which it is whole. Rejects rather than return less than was
 * stored, unless the user has agreed to go on with what is left.
 */
export async function readUserData(storage: TextStorage, acceptsLoss: boolean): Promise<UserData> {
  const both = await Promise.all([storage.getItem(KEYS.user), storage.getItem(KEYS.userCopy)]);
  const rows = both.filter((row) => row !== null);
  if (rows.some((row) => (versionOf(row) ?? 0) > STORED_VERSION)) throw new StorageFailure('newer');

  const firstWhole = <Slice>(name: keyof UserData, schema: z.ZodType<Slice>): Slice | undefined =>
    rows.map((row) => schema.safeParse(readField(row, name)).data).find(Boolean);
  const data = {
    settings: firstWhole('settings', settingsSchema),
    places: firstWhole('places', savedPlacesSchema),
    overrides: firstWhole('overrides', z.array(overrideSchema)),
  };

  if (rows.length > 0 && USER_SLICES.some((name) => !data[name])) {
    if (!acceptsLoss) throw new StorageFailure('damaged');
    await storage.setItem(KEYS.damaged, JSON.stringify(rows));
  }
  return data;
}
