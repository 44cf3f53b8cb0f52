import { fold } from '@/features/places/domain/search/fold';

// A name mostly repeats its key, so the nth of these stands for "the next n letters of the key".
const RUNS = '!#$%*+;<=>?@^_{}';
const LOWER_CASE_RUN = new RegExp(`[a-z]{1,${RUNS.length}}`, 'g');

export function packSpelling(name: string): string {
  return name.replace(LOWER_CASE_RUN, (run) => RUNS.charAt(run.length - 1));
}

/** Restores a name from its packed spelling and its folded form. */
export function unpackSpelling(packed: string, key: string): string {
  let name = '';
  let at = 0;
  for (const character of packed) {
    const run = RUNS.indexOf(character) + 1;
    name += run > 0 ? key.slice(at, at + run) : character;
    at += run || fold(character).length;
  }
  return name;
}
