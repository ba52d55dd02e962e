import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

export function ReadOnlyNote(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Card>
      <Row
        icon="eye-outline"
        tone="second"
        title={t('common.readOnly')}
        subtitle={t('rooms.readOnlyNote')}
        onPress={() => navigation.navigate('Paywall', { reason: 'rooms' })}
      />
      <Row
        icon="swap-horizontal"
        title={t('chooseRooms.title')}
        onPress={() => navigation.navigate('ChooseRooms')}
      />
    </Card>
  );
}
