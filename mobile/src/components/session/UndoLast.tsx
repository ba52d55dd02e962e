import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../context/preferences';
import { useLive, useSessionKit } from '../../context/SessionContext';
import { Button } from '../ui/Button';
import { Box } from '../ui/hosts';
import { Shield } from './Shield';

export function UndoLast(): ReactElement | null {
  const t = useT();
  const { controls } = useSessionKit();
  const taskId = useLive(({ session }) => session.done.at(-1)?.taskId);
  if (!taskId) return null;
  return (
    <Box style={styles.holder}>
      <Button
        kind="plain"
        icon="arrow-undo"
        label={t('session.undoLast')}
        onPress={() => controls.undo(taskId)}
      />
      <Shield />
    </Box>
  );
}

const styles = StyleSheet.create({ holder: { maxWidth: '100%' } });
