export const RADIANS = Math.PI / 180;

/** Web Mercator's northing, in units the size of a degree of longitude. */
export function mercatorY(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS)) / RADIANS;
}

export function latitudeOf(y: number): number {
  return Math.atan(Math.sinh(y * RADIANS)) / RADIANS;
}
