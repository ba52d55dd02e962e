import { createElement } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Called as a function, react-native-web's StyleSheet gives the classes of the styles that it made, and the rest inline. */
const resolve = StyleSheet as unknown as (style: unknown) => [string, CSSProperties | null];

/**
 * A plain element with React Native's styles, over a base class from index.html. For the web only, where each View and
 * Text would otherwise set up measuring and touch handling, and sort through a hundred props that it was not given.
 */
export function elementFor<Props extends { style?: unknown; testID?: string }>(
  tag: string,
  base: string,
  { style, testID, ...attributes }: Props,
): ReactElement {
  const [classes, inline] = resolve(style);
  return createElement(tag, {
    ...attributes,
    className: `${base} ${classes}`,
    style: inline,
    'data-testid': testID,
  });
}
