import countries from 'i18n-iso-countries';

// Where the library's first name is the formal one.
// prettier-ignore
const SHORT_NAMES: Readonly<Record<string, string>> = {
  BN: 'Brunei', BQ: 'Caribbean Netherlands', CC: 'Cocos Islands', CD: 'DR Congo', CI: 'Ivory Coast',
  CN: 'China', CZ: 'Czechia', FK: 'Falkland Islands', FM: 'Micronesia', GM: 'Gambia',
  GS: 'South Georgia', IR: 'Iran', LA: 'Laos', MD: 'Moldova', MF: 'Saint Martin',
  MK: 'North Macedonia', PS: 'Palestine', RU: 'Russia', SX: 'Sint Maarten', SY: 'Syria',
  TW: 'Taiwan', TZ: 'Tanzania', US: 'United States', VA: 'Vatican City',
  VG: 'British Virgin Islands', VI: 'US Virgin Islands',
};

// What people also type, and the library lacks.
// prettier-ignore
const EVERYDAY_NAMES: Readonly<Record<string, readonly string[]>> = {
  AE: ['Emirates'], AU: ['호주'], CV: ['Cabo Verde'], GB: ['Britain'], KP: ['북한'],
  KR: ['Korea', '한국'], MM: ['Burma'], MO: ['Macau'], NL: ['Holland'], SA: ['KSA'],
  SZ: ['Swaziland'], TL: ['East Timor'], TR: ['Turkey', '터키', '튀르키예'], TW: ['대만', '台灣'],
  US: ['America'], ZA: ['남아공'],
};

// prettier-ignore
const LANGUAGES: Readonly<Record<string, string>> = {
  AT: 'de', BE: 'nl', BG: 'bg', BR: 'pt', CH: 'de', CN: 'zh', CZ: 'cs', DE: 'de', DK: 'da',
  EE: 'et', EG: 'ar', ES: 'es', FI: 'fi', GR: 'el', HR: 'hr', HU: 'hu', IL: 'he', IR: 'fa',
  IT: 'it', JP: 'ja', LT: 'lt', LV: 'lv', MA: 'fr', NL: 'nl', NO: 'no', PL: 'pl', RU: 'ru',
  SA: 'ar', SE: 'sv', SI: 'sl', SK: 'sk', TH: 'th', TW: 'zh', UA: 'uk',
};

export function countryName(code: string): string {
  return SHORT_NAMES[code] ?? countries.getName(code, 'en')!;
}

/** What the country is called in English, in Korean and at home. */
export function countryNames(code: string): string[] {
  const translated = ['en', 'ko', LANGUAGES[code] ?? 'en'].flatMap(
    (language) => countries.getName(code, language, { select: 'all' }) ?? [],
  );
  return [countryName(code), ...translated, ...(EVERYDAY_NAMES[code] ?? [])];
}

export function countryCodes(code: string): string[] {
  return [code, countries.alpha2ToAlpha3(code)!];
}
