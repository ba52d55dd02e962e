import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { AccessibilityProps, TextProps, ViewProps } from 'react-native';

type Aria = Pick<AccessibilityProps, Extract<keyof AccessibilityProps, 'role' | `aria-${string}`>>;

export type BoxProps = Aria & Pick<ViewProps, 'style' | 'children' | 'testID' | 'accessible' | 'inert'>;

export type WordsProps = Aria &
  Pick<TextProps, 'style' | 'children' | 'id' | 'selectable' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** A `View` that is neither measured nor touched, which lets the web draw it for far less. */
export const Box = View as unknown as (props: BoxProps) => ReactElement;

/** The same for `Text`. Screens use `Text` and `Icon` from this folder, which draw with it. */
export const Words = Text as unknown as (props: WordsProps) => ReactElement;
