import type { Condition } from '@/features/forecast/domain/condition';
import {
  filled,
  oval,
  rays,
  softened,
  stroked,
  transformed,
  type Drawing,
  type Shape,
} from '@/lib/drawing';
import type { Scheme } from '@/theme/palette';

const GRID = 48;

const SKY_PAINTS = {
  light: {
    sun: '#F0A020',
    moon: '#DDA435',
    cloud: '#9FB5C5',
    darkCloud: '#627E94',
    rain: '#2672C4',
    snow: '#3A93B8',
  },
  dark: {
    sun: '#FBBF45',
    moon: '#F5DC94',
    cloud: '#D5E1E8',
    darkCloud: '#839DB0',
    rain: '#6FB2FA',
    snow: '#E4F5FF',
  },
};

type Sky = Readonly<(typeof SKY_PAINTS)[Scheme] & { isNight: boolean }>;
type Part = (sky: Sky) => Shape[];

const CLOUD = 'M12.5 31A7.6 7.6 0 0 1 11.6 15.9A11 11 0 0 1 32.9 13.2A9 9 0 1 1 34.5 31Z';
const CRESCENT = 'M21 9A15.5 15.5 0 1 0 39 28A13.3 13.3 0 0 1 21 9Z';
const BOLT = 'M24 24L19 36H24L22.5 45L30 32.5H25.5L28.5 24Z';

function placed(transform: string, part: Part): Part {
  return (sky) => transformed(transform, part(sky));
}

function rain(columns: readonly number[], length = 7): Part {
  const streaks = columns.map((x) => `M${x + 1} 35.5l${-length / 4} ${length}`);
  return (sky) => [stroked(streaks.join(''), sky.rain, 3.2)];
}

function snow(columns: readonly number[], y = 39.5): Part {
  const flakes = columns.map((x) => rays(x, y, 6, 0, 4));
  return (sky) => [stroked(flakes.join(''), sky.snow, 2)];
}

const sun: Part = (sky) => [
  filled(oval(24, 24, 10.5), sky.sun),
  stroked(rays(24, 24, 8, 15.5, 19.5), sky.sun, 3.4),
];
const moon: Part = (sky) => [softened(CRESCENT, sky.moon)];
const sunOrMoon: Part = (sky) => (sky.isNight ? moon(sky) : sun(sky));
const cloud: Part = (sky) => [filled(CLOUD, sky.cloud)];
const darkCloud: Part = (sky) => [filled(CLOUD, sky.darkCloud)];
const bolt: Part = (sky) => [softened(BOLT, sky.sun)];
const mist: Part = (sky) => [
  stroked('M7 36H29M35 36H41M12 42.5H17M23 42.5H37', sky.darkCloud, 3.2),
];

const SHOWER_SKY = [
  placed('translate(0 -0.5) scale(0.62)', sunOrMoon),
  placed('translate(7 4.4) scale(0.86)', cloud),
];

/** Each scene lists its parts from back to front. */
const SCENES: Readonly<Record<Condition, readonly Part[]>> = {
  clear: [sunOrMoon],
  fair: [
    placed('translate(0 1) scale(0.92)', sunOrMoon),
    placed('translate(15.5 20.5) scale(0.7)', cloud),
  ],
  partlyCloudy: [
    placed('translate(-1 1) scale(0.78)', sunOrMoon),
    placed('translate(7.5 13) scale(0.88)', cloud),
  ],
  mostlyCloudy: [
    placed('translate(0 2.5) scale(0.62)', sunOrMoon),
    placed('translate(18 11) scale(0.66)', darkCloud),
    placed('translate(0 12) scale(0.92)', cloud),
  ],
  cloudy: [
    placed('translate(14 5.5) scale(0.74)', darkCloud),
    placed('translate(-2 9.5) scale(0.96)', cloud),
  ],
  fog: [cloud, mist],
  lightRain: [cloud, rain([19, 29], 4)],
  rainShowers: [...SHOWER_SKY, rain([19, 27, 35])],
  rain: [cloud, rain([15, 24, 33])],
  heavyRain: [darkCloud, rain([13, 20.5, 28, 35.5], 10)],
  rainThunder: [darkCloud, rain([13, 35]), bolt],
  sleetShowers: [...SHOWER_SKY, rain([21]), snow([32])],
  sleet: [cloud, rain([14, 34]), snow([24])],
  sleetThunder: [darkCloud, rain([13]), snow([36.5]), bolt],
  lightSnow: [cloud, snow([24])],
  snowShowers: [...SHOWER_SKY, snow([21, 33])],
  snow: [cloud, snow([18, 30])],
  heavySnow: [darkCloud, snow([12.5, 35.5], 38.5), snow([24], 41.5)],
  snowThunder: [darkCloud, snow([11.5, 36.5]), bolt],
};

export function drawCondition(condition: Condition, isNight: boolean, scheme: Scheme): Drawing {
  const sky = { ...SKY_PAINTS[scheme], isNight };
  return { width: GRID, height: GRID, shapes: SCENES[condition].flatMap((part) => part(sky)) };
}
