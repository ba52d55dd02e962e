import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { closeDeparture } from '../../actions/sharing';
import { useBoard, useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { useAction } from '../../hooks/useAction';
import { usePlusGate } from '../../hooks/usePlusGate';
import { sharingFor } from '../../sync/service';
import { space } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { ButtonPair } from '../ui/ButtonPair';
import { Card } from '../ui/Card';
import { Box } from '../ui/hosts';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Notice } from '../ui/Notice';
import { useEntryObstacle } from './useEntryObstacle';

/** The Household tab of someone who has none. */
export function Welcome(): ReactElement {
  const t = useT();
  const board = useBoard();
  const navigation = useNavigation();
  const passGate = usePlusGate();
  const obstacle = useEntryObstacle();
  const { run } = useAction();
  const reason = useBoardState((state) => state.docs.departure?.reason);
  useFocusEffect(useCallback(() => sharingFor(board)?.loop.check(), [board]));

  const dismiss = (): Promise<boolean> => run(() => closeDeparture(board));
  const create = async (): Promise<void> => {
    if (!(await passGate('household', (access) => access.canCreateHousehold))) return;
    // The room picker must see the rooms under the ids that they will keep.
    if (!reason || (await dismiss())) navigation.navigate('CreateHousehold');
  };

  return (
    <>
      {reason && reason !== 'left' && (
        <Card padded>
          <Text variant="subheading" level={2}>
            {t('household.gone.title')}
          </Text>
          <Text tone="second">{t(`household.gone.${reason}`)}</Text>
          <Button kind="outline" label={t('common.dismiss')} onPress={dismiss} />
        </Card>
      )}
      <Card padded style={styles.card}>
        <Box style={styles.picture}>
          <IconTile name="people-outline" large />
        </Box>
        <Text variant="heading" level={2} centred>
          {t('household.intro.title')}
        </Text>
        <Text tone="second" centred style={styles.message}>
          {t('household.intro.message')}
        </Text>
        {obstacle && <Notice icon="cloud-offline-outline" message={obstacle} />}
        <ButtonPair>
          <Button
            kind="outline"
            label={t('household.intro.join')}
            disabled={obstacle !== null}
            onPress={() => navigation.navigate('JoinHousehold')}
          />
          <Button label={t('household.intro.create')} disabled={obstacle !== null} onPress={create} />
        </ButtonPair>
        <Text variant="small" tone="second" centred>
          {t('household.intro.price')}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xxl, paddingBottom: space.lg, paddingHorizontal: space.lg },
  picture: { alignItems: 'center' },
  message: { marginBottom: space.xs },
});
