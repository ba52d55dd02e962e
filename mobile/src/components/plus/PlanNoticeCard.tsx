import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { dismissPlanNotice } from '../../actions/planNotice';
import { useBoard, useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { useAction } from '../../hooks/useAction';
import { space } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { ButtonPair } from '../ui/ButtonPair';
import { Card } from '../ui/Card';
import { Box } from '../ui/hosts';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { LapseChanges } from './LapseChanges';

/** Says once, on Home, that Plus arrived from a relative or ended. It is a card so that it interrupts nothing. */
export function PlanNoticeCard(): ReactElement | null {
  const t = useT();
  const board = useBoard();
  const navigation = useNavigation();
  const { run } = useAction();
  const notice = useBoardState((state) => state.docs.planNotice);
  const roomsToChoose = useBoardState((state) => state.overview.access.readOnlyRoomIds.size > 0);
  if (!notice) return null;

  const lapsed = notice.kind === 'lapsed';
  const reason = lapsed && t(`endReason.${notice.reason ?? 'notListed'}`);
  return (
    <Card padded>
      <Box style={styles.heading}>
        <IconTile name={lapsed ? 'leaf-outline' : 'people'} />
        <Text variant="subheading" level={2} style={styles.title}>
          {t(lapsed ? 'standing.ended.title' : 'standing.family.title')}
        </Text>
      </Box>
      <Text variant="small" tone="second">
        {reason ? `${reason} ${t('planNotice.nothingDeleted')}` : t('standing.family.message')}
      </Text>
      {lapsed && <LapseChanges vacation={notice.vacation} />}
      {lapsed && notice.vacation && (
        <Button kind="plain" label={t('vacation.plan')} onPress={() => navigation.navigate('CatchUp')} />
      )}
      <ButtonPair>
        <Button
          kind="outline"
          label={t('planNotice.ok')}
          onPress={() => run(() => dismissPlanNotice(board))}
        />
        {roomsToChoose ? (
          <Button label={t('chooseRooms.title')} onPress={() => navigation.navigate('ChooseRooms')} />
        ) : (
          <Button label={t('yourPlan.title')} onPress={() => navigation.navigate('YourPlan')} />
        )}
      </ButtonPair>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
