import { around, oval, rays, stroked, type Drawing } from '@/lib/drawing';

const GRID = 24;
const CENTRE = GRID / 2;
const STROKE_WIDTH = 1.9;
const SIXTHS = [0, 60, 120, 180, 240, 300];

function polar(distance: number, degrees: number): string {
  return around(CENTRE, CENTRE, distance, degrees);
}

function dot(x: number, y: number): string {
  return `M${x} ${y}v0.1`;
}

function gearTooth(turn: number): string {
  const tip = `L${polar(9.4, turn - 11)}L${polar(9.4, turn + 11)}`;
  return `${tip}L${polar(6.9, turn + 20)}A6.9 6.9 0 0 1 ${polar(6.9, turn + 40)}`;
}

function snowflakeFork(turn: number): string {
  return `M${polar(8.3, turn - 17)}L${polar(5.6, turn)}L${polar(8.3, turn + 17)}`;
}

const RING = oval(CENTRE, CENTRE, 8.8);

const PATHS = {
  settings: `M${polar(6.9, -20)}${SIXTHS.map(gearTooth).join('')}Z${oval(12, 12, 2.8)}`,
  add: rays(12, 12, 4, 0, 7.2),
  back: 'M14.8 5.2L8 12L14.8 18.8',
  forward: 'M9.2 5.2L16 12L9.2 18.8',
  up: 'M5.2 15.2L12 8.4L18.8 15.2',
  down: 'M5.2 8.8L12 15.6L18.8 8.8',
  close: 'M6.2 6.2L17.8 17.8M17.8 6.2L6.2 17.8',
  check: 'M4.8 12.8L9.6 17.4L19.2 6.8',
  search: `${oval(10.6, 10.6, 6.6)}M15.5 15.5L20.2 20.2`,
  refresh: 'M19.3 14.8A7.8 7.8 0 1 1 17.9 6.9L19.6 8.8M19.8 4.2V9H15',
  clock: `${RING}M12 7.4V12.2L15.2 14.2`,
  umbrella:
    'M3 12.6A9 8.4 0 0 1 21 12.6Q18 10.4 15 12.6Q12 10.4 9 12.6Q6 10.4 3 12.6ZM12 2.6V4.2M12 11.6V19A2.2 2.2 0 0 1 7.6 19',
  mask: 'M6 8.4Q9.4 8 12 6.4Q14.6 8 18 8.4V14.4Q16 18 12 18Q8 18 6 14.4ZM6 9C0.8 7.4 0.8 14.6 6 14.4M18 9C23.2 7.4 23.2 14.6 18 14.4M9.6 11H14.4M10.2 14.2H13.8',
  offline: `M2.8 9.2Q4.6 7.5 6.8 6.6M11.2 5.5Q17 5.3 21.2 9.2M5.9 12.7Q7.9 10.8 10.5 10.4M15.8 11.1Q17 11.7 18.1 12.7M9 16Q12 13.6 15 16${dot(12, 19.2)}M4 3.8L19.6 19.6`,
  trash:
    'M4.2 6.8H19.8M9 6.6L9.6 3.6H14.4L15 6.6M6 7L6.8 18.6Q7 20.4 8.8 20.4H15.2Q17 20.4 17.2 18.6L18 7M10.2 11V16.2M13.8 11V16.2',
  bell: 'M4.6 17Q6.4 14.8 6.4 12V9.6A5.6 5.8 0 0 1 17.6 9.6V12Q17.6 14.8 19.4 17ZM10 20.2Q12 21.8 14 20.2',
  pin: `M12 21.2C8 17.6 5.2 14 5.2 9.9A6.8 6.8 0 0 1 18.8 9.9C18.8 14 16 17.6 12 21.2Z${oval(12, 10, 2.3)}`,
  list: [6.4, 12, 17.6].map((y) => `${dot(4.6, y)}M9.2 ${y}H20`).join(''),
  external:
    'M10.4 5.6H7Q4.4 5.6 4.4 8.2V17Q4.4 19.6 7 19.6H15.8Q18.4 19.6 18.4 17V13.6M14.4 4H20V9.6M19.8 4.2L11.4 12.6',
  droplet: 'M12 3.2C15.4 7 18.4 10.6 18.4 14.4A6.4 6.4 0 0 1 5.6 14.4C5.6 10.6 8.6 7 12 3.2Z',
  snowflake: rays(12, 12, 6, 0, 5.6) + SIXTHS.map(snowflakeFork).join(''),
  sun: oval(12, 12, 3.9) + rays(12, 12, 8, 7.4, 9.4),
  moon: 'M10.4 3.8A8.5 8.5 0 1 0 20.2 13.8A7.1 7.1 0 0 1 10.4 3.8Z',
  layers: 'M12 3.6L20.4 8L12 12.4L3.6 8ZM3.6 12.2L12 16.6L20.4 12.2M3.6 16.4L12 20.8L20.4 16.4',
  info: `${RING}${dot(12, 8)}M12 11.6V16.2`,
  warning: `M10.4 4.8Q12 2.4 13.6 4.8L20.9 17.4Q22 19.8 19.4 19.8H4.6Q2 19.8 3.1 17.4ZM12 9V12.8${dot(12, 16.2)}`,
  warmer: 'M3.2 17L9 11L13 14.6L20.4 7.2M15.2 6.8H20.8V12.4',
  colder: 'M3.2 7L9 13L13 9.4L20.4 16.8M15.2 17.2H20.8V11.6',
  air: `M3.4 6.6Q6.4 4 9.6 6.4T15.8 6.2M8.2 12.2Q11.2 9.6 14.4 12T20.6 11.8M3.4 17.8Q6.4 15.2 9.6 17.6T15.8 17.4${dot(20, 6)}${dot(4, 12)}${dot(20, 17.6)}`,
};

export type IconName = keyof typeof PATHS;

export function drawIcon(name: IconName, color: string): Drawing {
  return { width: GRID, height: GRID, shapes: [stroked(PATHS[name], color, STROKE_WIDTH)] };
}
