const KEYBOARDS = [
  'abcdefghijklmnopqrstuvwxyz',
  'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎㅏㅐㅑㅒㅓㅔㅕㅖㅗㅛㅜㅠㅡㅣ',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяіє',
  'αβγδεζηθικλμνξοπρστυφχψω',
].map((letters) => [...letters]);

/** The names and starts of names that are one extra, swapped, missing or wrong letter away. */
export function correctionsOf(typed: string, startsAName: (text: string) => boolean): string[] {
  const letters = KEYBOARDS.find((keys) => keys.some((letter) => typed.includes(letter))) ?? [];
  const corrections = new Set<string>();
  const consider = (text: string): void => {
    if (text !== typed && startsAName(text)) corrections.add(text);
  };

  // What comes before the typo is right, so the typo is no later than the first dead end.
  for (let at = 0; at <= typed.length && startsAName(typed.slice(0, at)); at += 1) {
    const before = typed.slice(0, at);
    const suspect = typed.charAt(at);
    const after = typed.slice(at + 1);
    consider(before + after);
    consider(before + after.charAt(0) + suspect + after.slice(1));
    for (const letter of letters) {
      consider(before + letter + suspect + after);
      consider(before + letter + after);
    }
  }
  return [...corrections];
}
