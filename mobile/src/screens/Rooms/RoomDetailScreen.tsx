import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RoomSharing } from '../../components/household/RoomSharing';
import { MissingScreen } from '../../components/layout/MissingScreen';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { TopBar } from '../../components/layout/TopBar';
import { ReadOnlyNote } from '../../components/planner/ReadOnlyNote';
import { RoomActions } from '../../components/planner/RoomActions';
import { ScoreRing } from '../../components/planner/ScoreRing';
import { TaskRow } from '../../components/planner/TaskRow';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CardSlice } from '../../components/ui/CardSlice';
import { EmptyState } from '../../components/ui/EmptyState';
import { Box } from '../../components/ui/hosts';
import { Row } from '../../components/ui/Row';
import { Section } from '../../components/ui/Section';
import { useT } from '../../context/preferences';
import { useCramped } from '../../hooks/useCramped';
import { usePlannedRoom } from '../../hooks/usePlannedRoom';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/metrics';

export function RoomDetailScreen({ route, navigation }: ScreenProps<'RoomDetail'>): ReactElement {
  const t = useT();
  const { roomId } = route.params;
  const planned = usePlannedRoom(roomId);
  const cramped = useCramped();
  if (!planned) return <MissingScreen />;

  const { room, tasks, score, overdueCount, readOnly } = planned;
  const ring = <ScoreRing large score={score} />;
  const addTask = (): void =>
    navigation.navigate(room.kind === 'custom' ? 'TaskEditor' : 'AddTask', { roomId });

  return (
    <Screen
      scrolls={false}
      header={<TopBar title={room.name} />}
      footer={!readOnly && <Button icon="add" label={t('suggestions.title')} onPress={addTask} />}
    >
      <ScreenList
        data={tasks}
        keyExtractor={({ task }) => task.id}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === tasks.length - 1}>
            <TaskRow planned={item} />
          </CardSlice>
        )}
        header={
          <>
            <Card>
              {cramped && <Box style={styles.ringAbove}>{ring}</Box>}
              <Row
                leading={cramped ? undefined : ring}
                title={overdueCount > 0 ? t('rooms.overdue', { count: overdueCount }) : t('rooms.allFine')}
                titleVariant="subheading"
                subtitle={t('rooms.scoreHint')}
              />
            </Card>
            {readOnly && <ReadOnlyNote />}
            <Section title={t('rooms.tasks')} />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="list-outline"
            title={t('home.noTasks.title')}
            message={t('home.noTasks.message')}
          />
        }
        footer={
          <Section title={t('rooms.manage')}>
            <RoomSharing room={room} />
            <RoomActions planned={planned} />
          </Section>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ ringAbove: { alignItems: 'center', padding: space.md } });
