import type { ReactElement } from 'react';
import { StyleSheet, Text, TextInput } from 'react-native';
import { Box } from '../ui/hosts';
import type { GrowingInputProps } from './GrowingInput';

/** A textarea does not grow with its text, so it lies over an unseen copy that does. */
export function GrowingInput({ style, ...input }: GrowingInputProps): ReactElement {
  return (
    <Box>
      <Text aria-hidden style={[style, styles.copy]}>
        {`${input.value || input.placeholder}\u200b`}
      </Text>
      <TextInput multiline blurOnSubmit style={[style, StyleSheet.absoluteFill, styles.input]} {...input} />
    </Box>
  );
}

const styles = StyleSheet.create({ copy: { opacity: 0, userSelect: 'none' }, input: { overflow: 'hidden' } });
