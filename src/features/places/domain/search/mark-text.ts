import { getChoseong } from 'es-hangul';

import type { MarkedText } from '@/features/places/domain/search-outcome';
import { fold, hasHangul } from '@/features/places/domain/search/fold';

/** Marks the characters whose letters, laid end to end, cover `from` up to `to`. */
function markLetters(text: string, letters: string[], from: number, to: number): MarkedText {
  const characters = [...text];
  const owners = letters.flatMap((folded, at) => Array<number>(folded.length).fill(at));
  const offsetOf = (character: number): number => characters.slice(0, character).join('').length;
  return { text, mark: [offsetOf(owners[from]!), offsetOf(owners[to - 1]! + 1)] };
}

/** Marks where the folded text, or its Hangul initials, hold `matched`; nothing if they don't. */
export function markText(text: string, matched: string): MarkedText {
  const keystrokes = Array.from(text, fold);
  const initials = hasHangul(text) ? Array.from(text, (part) => getChoseong(part).trim()) : [];
  for (const letters of [initials, keystrokes]) {
    const from = letters.join('').indexOf(matched);
    if (from >= 0) return markLetters(text, letters, from, from + matched.length);
  }
  return { text };
}

/** For text typed another way ("st lou", "koel"): marks all but the letters left to type. */
export function markAllBut(text: string, lettersLeft: number): MarkedText {
  const letters = Array.from(text, fold);
  return markLetters(text, letters, 0, Math.max(1, letters.join('').length - lettersLeft));
}
