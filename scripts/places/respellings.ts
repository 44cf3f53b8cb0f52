import { foldWords } from '@/features/places/domain/search/fold';

const WITHOUT_ACCENT: Readonly<Record<string, string>> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ø: 'oe',
  å: 'aa',
};
// Elsewhere, as in Turkey and Hungary, people only leave the dots off.
const COUNTRIES_THAT_SPELL_OUT = ['AT', 'CH', 'DE', 'DK', 'FI', 'LI', 'NO', 'SE'];

// prettier-ignore
const OTHER_FORMS = new Map([
  ['saint', ['st']], ['sainte', ['ste']], ['sankt', ['st']], ['sint', ['st']], ['mount', ['mt']],
  ['fort', ['ft']], ['st', ['saint', 'sankt']], ['ste', ['sainte']], ['mt', ['mount']],
  ['ft', ['fort']],
]);

/** Keys for the other ways to type a name: "koeln" for Köln, "ftworth" for Fort Worth. */
export function respellingsOf(name: string, country: string): string[] {
  const words = foldWords(name);
  const respelt = words.flatMap((word, at) =>
    (OTHER_FORMS.get(word) ?? []).map((form) => words.with(at, form)),
  );
  if (COUNTRIES_THAT_SPELL_OUT.includes(country)) {
    respelt.push(
      foldWords(name.toLowerCase().replace(/[äöüøå]/g, (letter) => WITHOUT_ACCENT[letter]!)),
    );
  }
  return respelt.map((spelling) => spelling.join(''));
}
