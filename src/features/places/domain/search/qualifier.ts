import { foldWords } from '@/features/places/domain/search/fold';

// A qualifier is the region or country typed beside a name: the "tx" of "paris tx".

export type QualifierFit = 'whole' | 'partial' | 'none';

// Any word may begin with the letters of a code such as CA or USA.
const MAX_CODE_LENGTH = 3;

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

export function startsATerm(text: string, terms: string): boolean {
  return terms.includes(` ${text}`);
}

function isWholeTerm(text: string, terms: string): boolean {
  return startsATerm(`${text}.`, terms);
}

/** Korean addresses run areas together: of 경기도성남시, this leaves 성남시. */
function afterWholeTerms(word: string, terms: string): string {
  let rest = word;
  for (let end = 1; startsATerm(word.slice(0, end), terms); end += 1) {
    if (end === word.length) return word;
    if (end > MAX_CODE_LENGTH && isWholeTerm(word.slice(0, end), terms)) rest = word.slice(end);
  }
  return rest === word ? word : afterWholeTerms(rest, terms);
}

/** The words may name several areas, as in "new south wales australia". */
export function fitQualifier(words: readonly string[], terms: string): QualifierFit {
  let term = '';
  for (const word of words) {
    term = startsATerm(term + word, terms) ? term + word : afterWholeTerms(word, terms);
    if (!startsATerm(term, terms)) return 'none';
  }
  return isWholeTerm(term, terms) ? 'whole' : 'partial';
}
