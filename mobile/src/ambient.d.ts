declare module '*.ttf' {
  /** An asset number on a phone, an address on the web. */
  const source: number | string;
  export default source;
}

declare module 'react-native-web' {
  import type { ReactElement } from 'react';

  export function unstable_createElement(tag: string, props: object): ReactElement;
}
