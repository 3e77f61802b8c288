export type Position = { lat: number; lon: number };

export type Bounds = { west: number; south: number; east: number; north: number };

export const REGION: Bounds = { west: -96, south: 0, east: -76.5, north: 19 };

/** Edges count as inside. */
export function contains(bounds: Bounds, { lat, lon }: Position): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

export function intersect(a: Bounds, b: Bounds): Bounds | null {
  const shared = {
    west: Math.max(a.west, b.west),
    south: Math.max(a.south, b.south),
    east: Math.min(a.east, b.east),
    north: Math.min(a.north, b.north),
  };
  return shared.west < shared.east && shared.south < shared.north ? shared : null;
}

export function encloses(outer: Bounds, { west, south, east, north }: Bounds): boolean {
  return contains(outer, { lat: south, lon: west }) && contains(outer, { lat: north, lon: east });
}
