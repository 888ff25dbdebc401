/** Metro gives a bundled file a number on a phone, and an address in a browser. */
declare module "*.ttf" {
  const file: number | string;
  export default file;
}
