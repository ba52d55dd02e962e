import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StoreCommand } from '../../../billing/local/commands';
import { radius, space } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/themed';
import { Button } from '../../ui/Button';
import type { IconName } from '../../ui/Icon';
import type { StorePanelProps } from './props';

export interface CommandButton {
  label: string;
  icon?: IconName;
  command: StoreCommand;
}

interface Props extends Pick<StorePanelProps, 'send'> {
  buttons: readonly CommandButton[];
}

export function Commands({ buttons, send }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      {buttons.map(({ command, ...button }) => (
        <Button
          key={button.label}
          kind="plain"
          {...button}
          onPress={() => send(command)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, padding: space.sm },
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: radius.row,
    backgroundColor: palette.greenPalest,
  },
}));
