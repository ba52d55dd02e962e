import type { PlannedTask } from '@hcs/core/planner/overview';
import { minutesOf } from '@hcs/core/session/choosing';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { pickToStart } from '../../context/pickedWork';
import { useT } from '../../context/preferences';
import { useCramped } from '../../hooks/useCramped';
import { Button } from '../ui/Button';

interface Props {
  tasks: readonly PlannedTask[];
  /** Opens the Session screen. */
  open: () => void;
  style?: ViewStyle;
}

/** "Start · 3 tasks, 30 min". */
export function StartButton({ tasks, open, style }: Props): ReactElement {
  const t = useT();
  const cramped = useCramped();
  const detail = `${t('common.tasks', { count: tasks.length })}, ${t('common.minutes', { count: minutesOf(tasks) })}`;
  const start = (): void => {
    pickToStart(tasks);
    open();
  };
  return (
    <Button
      icon={cramped ? undefined : 'play'}
      label={t('session.start')}
      detail={tasks.length > 0 ? detail : undefined}
      disabled={tasks.length === 0}
      onPress={start}
      style={style}
    />
  );
}
