import type { Work } from '@hcs/core/session/work';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../context/preferences';
import { useSessionKit } from '../../context/SessionContext';
import { size, space } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Box } from '../ui/hosts';

export function FocusButtons({ work }: { work: Work }): ReactElement {
  const t = useT();
  const { controls } = useSessionKit();
  return (
    <Box style={styles.pair}>
      <Button
        kind="outline"
        label={t('session.skip')}
        onPress={() => controls.skip(work)}
        style={styles.skip}
      />
      <Button label={t('session.done')} onPress={() => controls.done(work)} style={styles.done} />
    </Box>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  skip: { flexGrow: 1, minHeight: size.row },
  done: { flexGrow: 3, minHeight: size.row },
});
