declare module '*.ttf' {
  /** An asset number on a phone, an address on the web. */
  const source: number | string;
  export default source;
}
