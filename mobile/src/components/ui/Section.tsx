import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';
import { Eyebrow } from './Eyebrow';
import { Box } from './hosts';

interface Props {
  title: string;
  children?: ReactNode;
}

export function Section({ title, children }: Props): ReactElement {
  return (
    <Box style={styles.section}>
      <Eyebrow tone="second" level={2}>
        {title}
      </Eyebrow>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({ section: { gap: space.xs } });
