import type { EnergyChip } from '@hcs/core/planner/agenda';
import type { PlannedTask } from '@hcs/core/planner/overview';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePickedWork } from '../../context/pickedWork';
import { useT } from '../../context/preferences';
import { radius, size, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Box } from '../ui/hosts';
import { IconButton } from '../ui/IconButton';
import { StartButton } from './StartButton';

interface Props {
  /** The tasks that Home shows. */
  tasks: readonly PlannedTask[];
  minutes: EnergyChip | null;
}

/** Start takes everything shown. Choosing is beside it and never in the way. */
export function StartBar({ tasks, minutes }: Props): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const navigation = useNavigation();
  if (tasks.length === 0) return null;

  const choose = (): void => {
    usePickedWork.setState({ offeredIds: tasks.map(({ task }) => task.id), minutes });
    navigation.navigate('ChooseWork');
  };
  return (
    <Box style={styles.bar}>
      <StartButton tasks={tasks} open={() => navigation.navigate('Session')} style={styles.start} />
      {tasks.length > 1 && (
        <IconButton
          icon="options-outline"
          tone="green"
          label={t('session.choose.open')}
          onPress={choose}
          style={styles.choose}
        />
      )}
    </Box>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { flexDirection: 'row', gap: space.xs },
  start: { flex: 1 },
  choose: {
    width: size.button,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: palette.greenText,
    backgroundColor: palette.card,
  },
}));
