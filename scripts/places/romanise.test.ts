import { romanise } from './romanise';

test.each([
  ['안양', 'Anyang'],
  ['밀양', 'Miryang'],
  ['종로', 'Jongno'],
  ['울릉', 'Ulleung'],
  ['상록', 'Sangnok'],
  ['구리', 'Guri'],
  ['의정부', 'Uijeongbu'],
])('%s is %s', (hangul, latin) => {
  expect(romanise(hangul)).toBe(latin);
});
