import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { usePalette } from '../../theme/themed';
import { Box } from './hosts';
import { Row } from './Row';
import type { RowProps } from './Row';

interface Props extends Omit<RowProps, 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the drawn one is too small for a thumb. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Row
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Box aria-hidden inert style={styles.picture}>
          <Switch value={value} color={palette.accent} theme={{ dark: palette.scheme === 'dark' }} />
        </Box>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
