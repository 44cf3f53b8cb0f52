import {
  DIGITS,
  ROWS_PER_BLOCK,
  type PlaceIndex,
} from '@/features/places/domain/search/place-index';

/** From `start` up to, and without, `end`. */
export type RowRange = Readonly<{ start: number; end: number }>;

// These sort before and after every character of a key.
const LOWEST = '!';
const HIGHEST = '\uffff';

function countBelow(sorted: readonly string[], text: string): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle]! < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

// A block starts with its first key, so whole blocks sort as those keys do.
function blockBefore({ keys }: PlaceIndex, spacedText: string): number {
  return Math.max(0, countBelow(keys, spacedText) - 1);
}

function keysIn({ keys }: PlaceIndex, block: number): string[] {
  return keys[block]!.trim().split(' ');
}

function firstRowFrom(index: PlaceIndex, text: string): number {
  const block = blockBefore(index, ` ${text}`);
  return block * ROWS_PER_BLOCK + countBelow(keysIn(index, block), text);
}

export function keyAt(index: PlaceIndex, row: number): string {
  return keysIn(index, Math.floor(row / ROWS_PER_BLOCK))[row % ROWS_PER_BLOCK]!;
}

/** Splits no block, so it is cheap enough to ask about every possible typo. */
export function hasPrefix(index: PlaceIndex, prefix: string): boolean {
  const spaced = ` ${prefix}`;
  const block = blockBefore(index, spaced);
  return index.keys[block]!.includes(spaced) || !!index.keys[block + 1]?.startsWith(spaced);
}

export function hasKey(index: PlaceIndex, key: string): boolean {
  return hasPrefix(index, `${key} `);
}

export function rowsNamed(index: PlaceIndex, key: string): RowRange {
  return { start: firstRowFrom(index, key), end: firstRowFrom(index, key + LOWEST) };
}

/** The rows whose key starts with the prefix and goes on. */
export function rowsContinuing(index: PlaceIndex, prefix: string): RowRange {
  return {
    start: firstRowFrom(index, prefix + LOWEST),
    end: firstRowFrom(index, prefix + HIGHEST),
  };
}

/** Heaviest first. `indexOf` runs natively, so thousands of light rows cost next to nothing. */
export function* byWeight(
  index: PlaceIndex,
  { start, end }: RowRange,
  minWeight: number,
): Generator<Readonly<{ row: number; weight: number }>> {
  const weights = index.weights.slice(start, end);
  let left = weights.length;
  for (let weight = DIGITS.length - 1; weight >= minWeight && left > 0; weight -= 1) {
    const digit = DIGITS.charAt(weight);
    for (let at = weights.indexOf(digit); at >= 0; at = weights.indexOf(digit, at + 1)) {
      left -= 1;
      yield { row: start + at, weight };
    }
  }
}
