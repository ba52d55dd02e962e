import { ENERGY_CHIPS } from '@hcs/core/planner/agenda';
import type { PlannedTask } from '@hcs/core/planner/overview';
import { fitInto, justOne } from '@hcs/core/session/choosing';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../context/preferences';
import { space } from '../../theme/metrics';
import { Chip } from '../ui/Chip';
import { Box } from '../ui/hosts';
import { Text } from '../ui/Text';

interface Props {
  tasks: readonly PlannedTask[];
  chosen: string | null;
  onPick: (shortcut: string, tasks: readonly PlannedTask[]) => void;
}

/** One tap for all, for just one, or for a set that fits a total. A total that no task fits is not offered. */
export function ChoiceShortcuts({ tasks, chosen, onPick }: Props): ReactElement {
  const t = useT();
  const shortcuts = [
    { key: 'all', label: t('session.choose.all'), picks: tasks },
    { key: 'one', label: t('session.choose.justOne'), picks: justOne(tasks) },
    ...ENERGY_CHIPS.map((count) => ({
      key: String(count),
      label: t('session.choose.fit', { count }),
      picks: fitInto(tasks, count),
    })),
  ].filter(({ picks }) => picks.length > 0);

  return (
    <>
      <Box style={styles.chips}>
        {shortcuts.map(({ key, label, picks }) => (
          <Chip
            key={key}
            role="button"
            label={label}
            chosen={key === chosen}
            onPress={() => onPick(key, picks)}
            style={styles.chip}
          />
        ))}
      </Box>
      <Text variant="small" tone="second">
        {t('session.choose.hint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  chip: { flexGrow: 1, minWidth: '30%' },
});
