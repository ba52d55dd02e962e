import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';
import { Chip } from './Chip';
import { Box } from './hosts';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  value: Value | null;
  labelOf: (option: Value) => string;
  onChange: (option: Value) => void;
}

/** A labelled form field that takes one of a few options. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  labelOf,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Box style={styles.field}>
      <Text variant="smallStrong" tone="second">
        {label}
      </Text>
      <Box role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option}
            label={labelOf(option)}
            chosen={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
