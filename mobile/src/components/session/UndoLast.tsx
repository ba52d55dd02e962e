import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../context/preferences';
import { useLive, useSessionKit } from '../../context/SessionContext';
import { Button } from '../ui/Button';
import { Shield } from './Shield';

export function UndoLast(): ReactElement | null {
  const t = useT();
  const { controls } = useSessionKit();
  const taskId = useLive(({ session }) => session.done.at(-1)?.taskId);
  if (!taskId) return null;
  return (
    <View style={styles.holder}>
      <Button
        kind="plain"
        icon="arrow-undo"
        label={t('session.undoLast')}
        onPress={() => controls.undo(taskId)}
      />
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({ holder: { maxWidth: '100%' } });
