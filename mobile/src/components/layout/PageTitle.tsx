import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';
import { Eyebrow } from '../ui/Eyebrow';
import { Box } from '../ui/hosts';
import { Text } from '../ui/Text';

interface Props {
  eyebrow?: string;
  title: string;
  /** A tab's title is larger, and has no bar above it. */
  tab?: boolean;
  /** For any other title that has no bar above it. */
  top?: boolean;
  aside?: ReactNode;
}

export function PageTitle({ eyebrow, title, tab, top = tab, aside }: Props): ReactElement {
  return (
    <Box style={[styles.line, top && styles.top]}>
      <Box style={styles.words}>
        {eyebrow ? <Eyebrow>{eyebrow}</Eyebrow> : null}
        <Text variant={tab ? 'display' : 'title'} level={1}>
          {title}
        </Text>
      </Box>
      {aside}
    </Box>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  top: { paddingTop: space.lg },
  words: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
