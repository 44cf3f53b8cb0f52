import type { Position } from '@/features/places/domain/place';

type GridCell = Readonly<{ nx: number; ny: number }>;

// KMA's grid is a Lambert conformal conic projection of a sphere, cut into 5 km cells.
const EARTH_RADIUS_IN_CELLS = 6371.00877 / 5;
const SOUTH_PARALLEL = 30;
const NORTH_PARALLEL = 60;
const ORIGIN = { lat: 38, lon: 126, nx: 43, ny: 136 };

const radians = (degrees: number): number => (degrees * Math.PI) / 180;
const girth = (lat: number): number => Math.cos(radians(lat));
const stretch = (lat: number): number => Math.tan(radians(45 + lat / 2));

const CONE =
  Math.log(girth(SOUTH_PARALLEL) / girth(NORTH_PARALLEL)) /
  Math.log(stretch(NORTH_PARALLEL) / stretch(SOUTH_PARALLEL));

function cellsFromPole(lat: number): number {
  const atSouthParallel = (EARTH_RADIUS_IN_CELLS * girth(SOUTH_PARALLEL)) / CONE;
  return atSouthParallel * (stretch(SOUTH_PARALLEL) / stretch(lat)) ** CONE;
}

export function gridCellOf({ lat, lon }: Position): GridCell {
  const radius = cellsFromPole(lat);
  const angle = CONE * radians(lon - ORIGIN.lon);
  return {
    nx: Math.round(ORIGIN.nx + radius * Math.sin(angle)),
    ny: Math.round(ORIGIN.ny + cellsFromPole(ORIGIN.lat) - radius * Math.cos(angle)),
  };
}
