export const MAX_QUERY_LENGTH = 100;

/** Text with the part that the query matched, as UTF-16 offsets. */
export type MarkedText = Readonly<{ text: string; mark?: readonly [start: number, end: number] }>;

export type PlaceMatch = Readonly<{
  /** The list's own name for the place, in Latin script. */
  name: string;
  /** The name to show and save: Hangul when the place was found in Hangul. */
  title: MarkedText;
  /** Another name of the place, when that is what the query matched. */
  otherName?: MarkedText;
  region?: string;
  /** ISO 3166 two-letter code. */
  country: string;
  countryName: string;
  lat: number;
  lon: number;
  timeZone: string;
}>;

export type SearchOutcome =
  | Readonly<{ kind: 'tooShort' | 'tooLong' | 'none' }>
  | Readonly<{ kind: 'found'; matches: readonly PlaceMatch[]; hasMoreNamesakes: boolean }>;

export type SearchPlaces = (query: string) => SearchOutcome;
