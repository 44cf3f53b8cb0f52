import { buildWidgetModel } from '@/features/widgets/domain/widget-model';

import { at, hoursOf, OSLO, situationOf, ZONE } from '../../../../test/situations';

const situation = situationOf(
  hoursOf((hour) => ({ tempC: hour + 2, precipMm: hour === 15 ? 1 : 0 })),
);
const modelAt = (now, followed = { place: OSLO, situation }) =>
  buildWidgetModel(followed, { now, phoneZone: ZONE });

test('carries Home’s advice, and five outfits three hours apart from now', () => {
  const model = modelAt(at(7, 10));
  expect(model).toMatchObject({
    place: 'Oslo',
    temperature: '9°',
    outfit: 'Trench coat',
    rain: 'Rain from 3 PM',
    bring: 'Bring: Umbrella',
    updated: 'Updated 06:00',
  });
  expect(model.slots.map(({ time, level }) => `${time} L${level}`).join(', ')).toBe(
    'Now L3, 10 AM L4, 1 PM L4, 4 PM L5, 7 PM L6',
  );
});

test('during the out hours, distinguishes the head-out outfit from the current one', () => {
  expect(modelAt(at(16))).toMatchObject({
    outfitTime: 'Wear at 8 AM',
    outfit: 'Trench coat',
    note: 'Now: Cardigan',
  });
});

test('reports a missing rain value as unknown', () => {
  const incompleteSituation = situationOf(hoursOf((hour) => (hour === 12 ? null : 14)));

  const model = modelAt(at(7), { place: OSLO, situation: incompleteSituation });

  expect(model).toMatchObject({ note: 'Rain unknown', rain: '' });
});

test('gives no advice from a forecast that is 12 hours old', () => {
  expect(modelAt(at(17, 59)).kind).toBe('advice');
  expect(modelAt(at(18))).toMatchObject({ message: 'Open to update', updated: 'Updated 06:00' });
});

test('says what to do without a place or a forecast', () => {
  expect(modelAt(at(7), null).message).toBe('Open to add a place');
  expect(modelAt(at(7), { place: OSLO })).toMatchObject({
    place: 'Oslo',
    message: 'Open to update',
  });
});
