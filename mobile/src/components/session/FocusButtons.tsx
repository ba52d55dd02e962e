import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { workInHand } from '../../actions/session/runner';
import { useT } from '../../context/preferences';
import { useSessionKit } from '../../context/SessionContext';
import { size, space } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Box } from '../ui/hosts';

export function FocusButtons(): ReactElement {
  const t = useT();
  const { controls } = useSessionKit();
  const press = (action: 'skip' | 'done'): void => {
    const work = workInHand(controls.runner.state);
    if (work) controls[action](work);
  };
  return (
    <Box style={styles.pair}>
      <Button kind="outline" label={t('session.skip')} onPress={() => press('skip')} style={styles.skip} />
      <Button label={t('session.done')} onPress={() => press('done')} style={styles.done} />
    </Box>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  skip: { flexGrow: 1, minHeight: size.row },
  done: { flexGrow: 3, minHeight: size.row },
});
