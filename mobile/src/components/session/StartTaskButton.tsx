import type { PlannedTask } from '@hcs/core/planner/overview';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { pickToStart } from '../../context/pickedWork';
import { useT } from '../../context/preferences';
import { Button } from '../ui/Button';

/** Starts a session of one task, due or not. */
export function StartTaskButton({ planned }: { planned: PlannedTask }): ReactElement | null {
  const t = useT();
  const navigation = useNavigation();
  if (planned.readOnly) return null;
  const start = (): void => {
    pickToStart([planned]);
    navigation.navigate('Session');
  };
  return <Button icon="play" label={t('session.start')} onPress={start} />;
}
