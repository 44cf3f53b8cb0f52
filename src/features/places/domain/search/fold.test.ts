import { fold, foldWords } from '@/features/places/domain/search/fold';

test.each([
  ['Białystok', 'bialystok'],
  ['Ísafjörður', 'isafjordur'],
  ['Meißen', 'meissen'],
  ['İzmir', 'izmir'],
  ['ＯＳＬＯ', 'oslo'],
  ['ΒΌΛΟΣ', 'βολοσ'],
  ['괌', 'ㄱㅗㅏㅁ'],
  ['ㅄ', 'ㅂㅅ'],
  ['なら', 'ナラ'],
])('%s folds to %s', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test('punctuation parts words, but an apostrophe does not', () => {
  expect(foldWords(' Val-d’Isère,  France ')).toEqual(['val', 'disere', 'france']);
});
