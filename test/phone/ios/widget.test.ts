import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';

import appConfig from '../../../app.config';
import { at } from '../../situations';
import { createPhone } from '../fake-phone';
import { storedUser } from '../stored-user';

const LIBRARY = 'node_modules/expo-widgets';
let widget;
let extension;

// The extension runs the layout in a bare JavaScript context, on a runtime that Xcode builds so.
beforeAll(async () => {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync('node', [`${LIBRARY}/scripts/build-bundle.mjs`], { env, stdio: 'pipe' });
  const phone = createPhone(storedUser());
  await phone.runBackgroundTask();
  widget = phone.iosWidget;
  extension = createContext();
  runInContext(readFileSync(`${LIBRARY}/bundle/build/ExpoWidgets.bundle`, 'utf8'), extension);
  runInContext(`globalThis.__expoWidgetLayout = ${widget.layout}`, extension);
}, 300_000);

function draw(props, widgetFamily, colorScheme = 'light') {
  const tree = JSON.stringify(extension.__expoWidgetRender(props, { widgetFamily, colorScheme }));
  return { tree, texts: [...tree.matchAll(/"text":"(.*?)"/g)].map((match) => match[1]) };
}

test('the timeline runs hour by hour and ends by asking to be opened', () => {
  const [, { widgets }] = appConfig.plugins.find(([name]) => name === 'expo-widgets');
  expect(widget.name).toBe(widgets[0].name);
  const times = widget.entries.map(({ timestamp }) => timestamp);
  expect([times.length, times[0], times[1], times.at(-1)]).toEqual([14, at(6, 30), at(7), at(19)]);
  expect(draw(widget.entries.at(-1).props, 'systemLarge').texts).toEqual([
    'Oslo',
    'Open to update',
    'Updated 06:30',
  ]);
});

test('no entry holds a null or an undefined', () => {
  const leaves = (value) =>
    value && typeof value === 'object' ? Object.values(value).flatMap(leaves) : [value];
  expect(leaves(widget.entries).filter((leaf) => leaf === null || leaf === undefined)).toEqual([]);
});

test('each size adds to the one before', () => {
  const [small, medium, large] = ['Small', 'Medium', 'Large'].map((size) =>
    draw(widget.entries[0].props, `system${size}`),
  );
  expect(small.texts).toEqual(['Oslo', '8°', 'Wear at 8 AM', 'Trench coat', 'Updated 06:30']);
  expect(small.tree).toContain('umbrella.fill');
  expect(medium.texts.slice(4, -1)).toEqual(['Feels like 6°', 'Rain from 3 PM', 'Bring: Umbrella']);
  expect(large.texts.filter((text) => /^(Now|\d+ [AP]M)$/.test(text))).toEqual([
    'Now',
    '9 AM',
    '12 PM',
    '3 PM',
    '6 PM',
  ]);
  expect(large.tree).toContain('"destination":"coatcheck:///widget"');
});

test('it follows dark mode, and draws the gallery’s placeholder without props', () => {
  expect(draw(widget.entries[0].props, 'systemSmall', 'dark').tree).toContain('#162836');
  expect(draw({}, 'systemSmall').tree).toContain('umbrella.fill');
});

test('the placeholder sets the container background that iOS 17 requires', () => {
  expect(draw({}, 'systemSmall').tree).toContain('containerBackground');
});
