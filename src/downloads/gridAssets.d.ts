declare module "*.grid" {
  /** Metro gives a number in its asset registry on phones, and a URL in the browser. */
  const asset: number | string;
  export default asset;
}
