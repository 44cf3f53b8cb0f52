import { getPlaceLabel } from '@/features/places/domain/place';

test('a label includes the region only when another saved place has the same name', () => {
  const savedPlaces = [
    { id: '1', name: 'Portland', region: 'Oregon' },
    { id: '2', name: 'Portland', region: 'Maine' },
    { id: '3', name: 'Bergen', region: 'Vestland' },
  ];

  const labels = savedPlaces.map((place) => getPlaceLabel(place, savedPlaces));

  expect(labels).toEqual(['Portland, Oregon', 'Portland, Maine', 'Bergen']);
});
