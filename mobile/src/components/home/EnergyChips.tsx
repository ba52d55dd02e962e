import { ENERGY_CHIPS, minutesAllowedBy } from '@hcs/core/planner/agenda';
import type { EnergyChip } from '@hcs/core/planner/agenda';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../context/preferences';
import { space } from '../../theme/metrics';
import { Chip } from '../ui/Chip';
import { Box } from '../ui/hosts';

interface Props {
  chosen: EnergyChip | null;
  onChange: (chip: EnergyChip | null) => void;
}

export const EnergyChips = memo(function EnergyChips({ chosen, onChange }: Props): ReactElement {
  const t = useT();
  return (
    <Box role="group" aria-label={t('home.chips')} style={styles.chips}>
      {ENERGY_CHIPS.map((count) => (
        <Chip
          key={count}
          role="button"
          label={t(minutesAllowedBy(count) === count ? 'common.minutes' : 'home.chipOpen', { count })}
          chosen={count === chosen}
          onPress={() => onChange(count === chosen ? null : count)}
          style={styles.chip}
        />
      ))}
    </Box>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  chip: { flexGrow: 1, paddingHorizontal: space.xxs },
});
