import { disassemble } from 'es-hangul';

const NOT_PLAIN = /[^a-z0-9 ]/gu;
const HANGUL = /[ㄱ-ㅣ가-힣]/;
const HIRAGANA = /[ぁ-ゖ]/;
const HIRAGANA_TO_KATAKANA = 0x60;
// Accents, apostrophes, invisible joiners and the optional vowels of Hebrew and Arabic.
const SILENT = /['`‘’\u00ad\u02b9-\u036f\u0591-\u05bd\u05c1\u05c2\u0640\u064b-\u065f\u200b-\u200f]/;
const PART_OF_WORD = /[\p{L}\p{N}\p{M}]/u;

// Letters that Unicode does not decompose, and letters that differ between keyboards.
// prettier-ignore
const PLAIN_LETTERS: Readonly<Record<string, string>> = {
  ø: 'o', ł: 'l', ı: 'i', đ: 'd', ð: 'd', ħ: 'h', ə: 'a', ǝ: 'a', æ: 'ae', œ: 'oe', ß: 'ss', þ: 'th',
  ς: 'σ', '\u06cc': '\u064a', '\u0649': '\u064a', '\u06a9': '\u0643', '\u0629': '\u0647',
};

// `normalize` is slow on Hermes, so each character is worked out once.
const foldedCharacters = new Map<string, string>();

function foldPart(part: string): string {
  if (SILENT.test(part)) return '';
  if (HIRAGANA.test(part)) return String.fromCharCode(part.charCodeAt(0) + HIRAGANA_TO_KATAKANA);
  return PART_OF_WORD.test(part) ? (PLAIN_LETTERS[part] ?? part) : ' ';
}

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = hasHangul(character)
      ? disassemble(character)
      : Array.from(character.normalize('NFKD').toLowerCase(), foldPart).join('');
    foldedCharacters.set(character, folded);
  }
  return folded;
}

function foldKeepingSpaces(text: string): string {
  return text.toLowerCase().replace(NOT_PLAIN, foldCharacter);
}

export function hasHangul(text: string): boolean {
  return HANGUL.test(text);
}

/**
 * The words of composed (NFC) text without case, accents or punctuation. Hangul becomes its
 * keystrokes, which makes a syllable that is still being composed an ordinary prefix.
 */
export function foldWords(text: string): string[] {
  return foldKeepingSpaces(text).split(' ').filter(Boolean);
}

/** The form in which names and queries are compared. It has no spaces, so they never matter. */
export function fold(text: string): string {
  return foldKeepingSpaces(text).replaceAll(' ', '');
}
