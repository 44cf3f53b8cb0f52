import { fold } from '@/features/places/domain/search/fold';
import { packSpelling, unpackSpelling } from '@/features/places/domain/search/spelling';

test.each([
  'San José',
  'McAllen',
  "'s-Hertogenbosch",
  'Gießen',
  'İzmir',
  '25 de Mayo',
  'Йошкар-Ола',
  'Βόλος',
  'ジャカルタ',
  '워싱턴 DC',
  'Llanfairpwllgwyngyllgogerychwyrndrobwll',
])('%s survives packing', (name) => {
  expect(unpackSpelling(packSpelling(name), fold(name))).toBe(name);
});
