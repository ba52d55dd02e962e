import type { ReactElement } from 'react';
import { unstable_createElement } from 'react-native-web';

/** Classes from index.html, in the form in which a style names them. */
const BASES = {
  box: { $$css: true, base: 'box' },
  tap: { $$css: true, base: 'box tap' },
  words: { $$css: true, base: 'words' },
};

/**
 * A plain element with React Native's styles and roles. For the web only, where each View and Text would otherwise
 * set up measuring and touch handling.
 */
export function elementFor<Props extends { style?: unknown }>(
  base: keyof typeof BASES,
  props: Props,
): ReactElement {
  return unstable_createElement(base === 'words' ? 'span' : 'div', {
    ...props,
    style: [BASES[base], props.style],
  });
}
