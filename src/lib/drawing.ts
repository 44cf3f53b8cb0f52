export type Shape = Readonly<{
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
}>;

/** Plain data, so that screens, widgets and scripts share one drawing. Later shapes lie on top. */
export type Drawing = Readonly<{ width: number; height: number; shapes: readonly Shape[] }>;

/** What every shape inherits, whichever renderer draws it. */
export const PEN = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export function filled(d: string, fill: string): Shape {
  return { d, fill };
}

export function stroked(d: string, stroke: string, strokeWidth: number): Shape {
  return { d, stroke, strokeWidth };
}

/** A fill with its corners rounded, which makes it one unit larger all round. */
export function softened(d: string, color: string): Shape {
  return { ...stroked(d, color, 2), fill: color };
}

export function faded(shape: Shape, opacity: number): Shape {
  return { ...shape, opacity };
}

export function transformed(transform: string, shapes: readonly Shape[]): Shape[] {
  return shapes.map((shape) => ({
    ...shape,
    transform: shape.transform ? `${transform} ${shape.transform}` : transform,
  }));
}

/** A computed point as short path text. */
export function coordinates(x: number, y: number): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** The point at a distance from a centre, in degrees clockwise from straight up. */
export function around(x: number, y: number, distance: number, degrees: number): string {
  const angle = (degrees * Math.PI) / 180;
  return coordinates(x + distance * Math.sin(angle), y - distance * Math.cos(angle));
}

export function oval(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `A${radiusX} ${radiusY} 0 0 1`;
  const left = coordinates(x - radiusX, y);
  return `M${left}${arc} ${coordinates(x + radiusX, y)}${arc} ${left}Z`;
}

/** Evenly spaced lines that point away from a centre. */
export function rays(x: number, y: number, count: number, inner: number, outer: number): string {
  return Array.from({ length: count }, (_, index) => {
    const degrees = (index * 360) / count;
    return `M${around(x, y, inner, degrees)}L${around(x, y, outer, degrees)}`;
  }).join('');
}

function attributes(values: Readonly<Record<string, string | number>>): string {
  return Object.entries(values)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`)
    .join(' ');
}

export function toSvgText({ width, height, shapes }: Drawing): string {
  const root = attributes({ xmlns: 'http://www.w3.org/2000/svg', width, height, ...PEN });
  const paths = shapes.map((shape) => `<path ${attributes(shape)}/>`).join('');
  return `<svg ${root} viewBox="0 0 ${width} ${height}">${paths}</svg>`;
}
