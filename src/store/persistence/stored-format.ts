import { z } from 'zod';

/** Raise this with any change to what is stored, and migrate the older rows in `readUserData`. */
export const STORED_VERSION = 1;

export const KEYS = {
  /** Settings, places and overrides. */
  user: 'coatcheck:user',
  /** The same again, written after it, so that one torn write loses nothing. */
  userCopy: 'coatcheck:user-copy',
  /** The text of rows that could not be read, kept before anything is written over them. */
  damaged: 'coatcheck:user-damaged',
  forecasts: 'coatcheck:forecasts',
} as const;

/** A redux-persist row is a JSON object whose values are JSON again, so each can fail alone. */
export function readField(row: string | null, field: string): unknown {
  try {
    return JSON.parse(JSON.parse(row ?? '')[field]);
  } catch {
    return undefined;
  }
}

export function versionOf(row: string | null): number | undefined {
  return z.object({ version: z.number() }).safeParse(readField(row, '_persist')).data?.version;
}
