import { Converter } from 'opencc-js';

import type { GeoName } from './geonames';

// GeoNames has a million other names. These sizes keep those that people type, within the budget.
const MIN_POPULATION_FOR_OWN_SCRIPT = 5_000;
const MIN_POPULATION_FOR_LATIN = 30_000;
const MIN_POPULATION_FOR_WORLD_SCRIPTS = 1_000_000;
const MAX_NAME_LENGTH = 24;

const COUNTRIES_BY_SCRIPT = {
  Arabic: 'AE AF BH DZ EG IQ IR JO KW LB LY MA MR OM PK PS QA SA SD SY TN YE IL',
  Armenian: 'AM',
  Bengali: 'BD IN',
  Cyrillic: 'BA BG BY KG KZ MD ME MK MN RS RU TJ UA UZ',
  Devanagari: 'IN NP',
  Ethiopic: 'ER ET',
  Georgian: 'GE',
  Greek: 'CY GR',
  Gujarati: 'IN',
  Han: 'CN HK JP KR MO SG TW',
  Hebrew: 'IL',
  Hiragana: 'JP',
  Kannada: 'IN',
  Katakana: 'JP',
  Khmer: 'KH',
  Lao: 'LA',
  Malayalam: 'IN',
  Myanmar: 'MM',
  Sinhala: 'LK',
  Tamil: 'IN LK',
  Telugu: 'IN',
  Thai: 'TH',
};

const OWN_SCRIPTS = Object.entries(COUNTRIES_BY_SCRIPT).map(([script, countries]) => ({
  start: new RegExp(`^\\p{Script=${script}}`, 'u'),
  countries,
}));
const WORLD_SCRIPT = /^[\p{sc=Arabic}\p{sc=Cyrillic}\p{sc=Han}\p{sc=Katakana}]/u;
const HAN = /^\p{sc=Han}+$/u;
const HANGUL = /^[가-힣 ]+$/;
// Airport codes are all in capitals, and machine transliterations all in lower case.
const WELL_FORMED_LATIN = /^(?=\p{Lu}.*\p{Ll})[\p{sc=Latin} .'’-]+$/u;

const toTraditional = Converter({ from: 'cn', to: 'tw' });
const toSimplified = Converter({ from: 'jp', to: 'cn' });

/** With and without 市 ("city"), in both ways of writing Chinese. */
function hanSpellings(name: string): string[] {
  const forms = [name, name.replace(/(?<=..)市$/, '')];
  return forms.flatMap((form) => [form, toSimplified(form), toTraditional(toSimplified(form))]);
}

export function chooseOtherNames({ alternates, country, feature, population }: GeoName): string[] {
  const size = feature === 'PPLC' ? Infinity : population;
  if (size < MIN_POPULATION_FOR_OWN_SCRIPT) return [];
  const wanted = [
    ...OWN_SCRIPTS.filter(({ countries }) => countries.includes(country)).map(({ start }) => start),
    ...(size >= MIN_POPULATION_FOR_LATIN ? [WELL_FORMED_LATIN] : []),
    ...(size >= MIN_POPULATION_FOR_WORLD_SCRIPTS ? [WORLD_SCRIPT] : []),
  ];
  // Reversed, an accented spelling comes before its plain twin, and is the one that is kept.
  return alternates
    .toReversed()
    .filter((name) => name.length <= MAX_NAME_LENGTH && wanted.some((form) => form.test(name)))
    .flatMap((name) => (HAN.test(name) ? hanSpellings(name) : name));
}

export function chooseHangulNames({ alternates, country }: GeoName): string[] {
  // 시 means "city". Only East Asian names carry it without a space; elsewhere it is a sound (낭시).
  const citySuffix = ['CN', 'JP', 'KP', 'TW'].includes(country) ? /(?<=\S.) ?시$/ : / 시$/;
  return alternates
    .filter((name) => HANGUL.test(name))
    .flatMap((name) => [
      name.replace(citySuffix, '').trim(),
      ...(name.endsWith(' 시') ? [] : [name]),
    ]);
}
