import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { Eyebrow } from './Eyebrow';

interface Props {
  title: string;
  children?: ReactNode;
}

export function Section({ title, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Eyebrow tone="second" level={2}>
        {title}
      </Eyebrow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.xs } });
