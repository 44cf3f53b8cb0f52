import { romanize } from 'es-hangul';

// The sound changes between syllables that official place names spell out.
const SOUND_CHANGES: readonly (readonly [RegExp, string])[] = [
  [/(ng|k)-r/g, 'ngn'], // 종로 Jongno, 상록 Sangnok
  [/k-(?=[nm])/g, 'ng'], // 복내 Bongnae
  [/[ln]-r|l-n/g, 'll'], // 울릉 Ulleung, 신림 Sillim
  [/l-(?=[aeiouwy])/g, 'r'], // 밀양 Miryang
  [/k-(?=[aeiouwy])/g, 'g'], // 낙월 Nagwol
];

/** es-hangul spells words as spoken (안양 as Annyang), so it gets one syllable at a time. */
export function romanise(hangul: string): string {
  const syllables = Array.from(hangul, (syllable) => romanize(syllable)).join('-');
  const word = SOUND_CHANGES.reduce((text, [from, to]) => text.replace(from, to), syllables);
  return word.charAt(0).toUpperCase() + word.slice(1).replaceAll('-', '');
}
