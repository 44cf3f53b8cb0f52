import { foldWords } from '@/features/places/domain/search/fold';

// A qualifier is the region or country typed beside a name: the "tx" of "paris tx".

export type QualifierFit = 'whole' | 'partial' | 'none';

/**
 * The text in which qualifiers are looked up. A space starts a term and a full stop ends a whole
 * name: West Virginia gives " westvirginia. virginia", which "virginia" fits only in part.
 */
export function qualifierTerms(names: readonly string[]): string {
  const terms = names
    .map(foldWords)
    .flatMap((words) => words.map((_, at) => ` ${words.slice(at).join('')}${at ? '' : '.'}`));
  return [...new Set(terms)].join('');
}

/** The words may name several areas, as in "new south wales australia". */
export function fitQualifier(words: readonly string[], terms: string): QualifierFit {
  let term = '';
  for (const word of words) {
    term = terms.includes(` ${term}${word}`) ? term + word : word;
    if (!terms.includes(` ${term}`)) return 'none';
  }
  return terms.includes(` ${term}.`) ? 'whole' : 'partial';
}
