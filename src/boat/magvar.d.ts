declare module "magvar" {
  /** Degrees that magnetic north lies east of true north today, by the World Magnetic Model. */
  export function magvar(latitude: number, longitude: number): number;
}
