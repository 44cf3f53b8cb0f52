import { drawIcon } from '@/components/ui/icon-drawings';
import { toSvgText } from '@/lib/drawing';
import { palettes } from '@/theme/palette';

import appConfig from '../../../app.config';
import { at } from '../../situations';
import { createPhone } from '../fake-phone';
import { storedUser } from '../stored-user';

const nodesOf = (node) => [node, ...(node.children ?? []).flatMap(nodesOf)];
const textsOf = (tree) => nodesOf(tree).flatMap(({ props }) => props.text || []);

async function place(widgetName, phone = createPhone(storedUser())) {
  phone.placed.push({ widgetName, widgetId: 1 });
  await phone.boot();
  await phone.wakeWidget({ ...phone.placed[0], widgetAction: 'WIDGET_ADDED' });
  return phone;
}

const [, { widgets }] = appConfig.plugins.find(([name]) => name === 'react-native-android-widget');
const [SMALL, MEDIUM, LARGE] = widgets.map(({ name }) => name);

test('the small widget draws what is held at once, and the advice when it has fetched', async () => {
  const { drawn } = await place(SMALL);
  const { light, dark } = drawn.at(-1);
  expect(textsOf(drawn[0].light)).toEqual(['Oslo', 'Open to update']);
  expect(textsOf(light)).toEqual(['Oslo', '8°', 'Wear at 8 AM', 'Trench coat', 'Updated 06:30']);
  expect(light.props).toMatchObject({
    clickActionData: { uri: 'coatcheck:///widget' },
    accessibilityLabel: expect.stringContaining('Bring: umbrella. Rain from 3 PM.'),
  });
  expect(dark.props.backgroundColor).not.toBe(light.props.backgroundColor);
});

test('the small widget shows the umbrella icon when rain is forecast', async () => {
  const { drawn } = await place(SMALL);

  const svgStrings = nodesOf(drawn.at(-1).light).map(({ props }) => props.svgString);

  expect(svgStrings).toContain(toSvgText(drawIcon('umbrella', palettes.light.rain)));
});

test('the medium widget adds feels-like, the rain and what to bring', async () => {
  const texts = textsOf((await place(MEDIUM)).drawn.at(-1).light);
  expect(texts.slice(4, -1)).toEqual(['Feels like 6°', 'Rain from 3 PM', 'Bring: Umbrella']);
});

test('the large widget adds five outfits, and its button fetches with the app closed', async () => {
  const phone = await place(LARGE);
  const button = nodesOf(phone.drawn.at(-1).light).find(
    ({ props }) => props.accessibilityLabel === 'Refresh',
  );
  await phone.boot(at(7, 5));
  await phone.wakeWidget({
    ...phone.placed[0],
    widgetAction: 'WIDGET_CLICK',
    clickAction: button.props.clickAction,
  });

  const texts = textsOf(phone.drawn.at(-1).light);
  expect(texts.filter((text) => /^(Now|\d+ [AP]M)$/.test(text))).toEqual([
    'Now',
    '10 AM',
    '1 PM',
    '4 PM',
    '7 PM',
  ]);
  expect([texts.at(-1), phone.requests.length]).toEqual(['Updated 07:05', 2]);
});

test('before setup the widget asks for a place', async () => {
  const { drawn } = await place(SMALL, createPhone());
  expect(textsOf(drawn.at(-1).light)).toEqual(['Coatcheck', 'Open to add a place']);
});

test('with no widget and no alert, the background task fetches nothing', async () => {
  const phone = createPhone(storedUser());
  await phone.runBackgroundTask();
  expect(phone.requests).toEqual([]);
});

test('with no widget and notifications denied, the background task fetches nothing', async () => {
  const phone = createPhone(storedUser({ alertEnabled: true }));
  phone.permission = 'denied';

  await phone.runBackgroundTask();

  expect(phone.requests).toEqual([]);
});
