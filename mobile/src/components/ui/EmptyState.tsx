import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; run: () => void };
  /** 1 when it is all that the screen shows. */
  level?: 1 | 2;
}

export function EmptyState({ icon, title, message, action, level = 2 }: Props): ReactElement {
  return (
    <Card padded style={styles.card}>
      <IconTile name={icon} large />
      <Text variant="heading" level={level} centred style={styles.wide}>
        {title}
      </Text>
      <Text tone="second" centred style={styles.wide}>
        {message}
      </Text>
      {action && <Button label={action.label} onPress={action.run} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.lg },
  wide: { alignSelf: 'stretch' },
  action: { alignSelf: 'stretch', marginTop: space.xs },
});
