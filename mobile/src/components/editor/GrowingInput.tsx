import type { ReactElement, Ref } from 'react';
import { TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';

export interface GrowingInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** One paragraph that is as tall as its text. Return submits it. */
export function GrowingInput(props: GrowingInputProps): ReactElement {
  return <TextInput multiline scrollEnabled={false} submitBehavior="blurAndSubmit" {...props} />;
}
