import { useId } from 'react';
import type { ReactElement, Ref } from 'react';
import { TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';
import { radius, size, space } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/themed';
import { typeStyles } from '../../theme/type';
import { Box } from './hosts';
import { Problem } from './Problem';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  problem?: string | null;
  ref?: Ref<TextInput>;
}

/** Takes no `maxLength` on purpose: it counts code units, and would cut an emoji in half. */
export function Field({ label, problem, style, ...input }: Omit<Props, 'maxLength'>): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const problemId = useId();
  return (
    <Box style={styles.field}>
      <Text variant="smallStrong" tone="second">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(problem)}
        aria-describedby={problem ? problemId : undefined}
        placeholderTextColor={palette.secondText}
        style={[styles.input, problem ? styles.invalid : null, style]}
        {...input}
      />
      {problem ? <Problem id={problemId}>{problem}</Problem> : null}
    </Box>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: space.xs },
  input: {
    fontFamily: typeStyles.body.fontFamily,
    fontSize: typeStyles.body.fontSize,
    color: palette.text,
    minHeight: size.button,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.controlEdge,
    backgroundColor: palette.card,
  },
  invalid: { borderColor: palette.dangerText },
}));
