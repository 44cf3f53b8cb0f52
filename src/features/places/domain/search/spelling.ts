import { fold } from '@/features/places/domain/search/fold';

// A name mostly repeats its key. So the nth letter stands for "the next n letters of the key", in
// upper case if the first of them is: "San José" packs as "C Cé".
const RUNS = 'abcdefghijklmnopqrstuvwxyz';
const RUN = new RegExp(`[Aa]a{0,${RUNS.length - 1}}`, 'g');

function shapeOf(character: string): string {
  const folded = fold(character);
  if (folded.length !== 1) return character;
  if (folded === character) return 'a';
  return folded.toUpperCase() === character ? 'A' : character;
}

export function packSpelling(name: string): string {
  return name
    .replace(/[a-z]/g, 'a')
    .replace(/[^a ]/gu, shapeOf)
    .replace(RUN, (run) => String.fromCharCode(run.charCodeAt(0) + run.length - 1));
}

/** Restores a name from its packed spelling and its folded form. */
export function unpackSpelling(packed: string, key: string): string {
  let name = '';
  let at = 0;
  for (const character of packed) {
    const length = RUNS.indexOf(character.toLowerCase()) + 1;
    const run = key.slice(at, at + length);
    if (length === 0) name += character;
    else name += RUNS.includes(character) ? run : run.charAt(0).toUpperCase() + run.slice(1);
    at += length || fold(character).length;
  }
  return name;
}
