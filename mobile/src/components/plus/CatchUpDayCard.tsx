import type { CatchUpDay } from '@hcs/core/vacation/ending';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../context/preferences';
import { space } from '../../theme/metrics';
import { ROOM_ICONS } from '../planner/roomIcons';
import { Card } from '../ui/Card';
import { Box } from '../ui/hosts';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

export function CatchUpDayCard({ day, tasks }: CatchUpDay): ReactElement {
  const { t, formatDay } = useWording();
  const navigation = useNavigation();
  return (
    <Box style={styles.day}>
      <Section title={formatDay(day, 'long')}>
        <Card>
          {tasks.map(({ task, room }) => (
            <Row
              key={task.id}
              icon={ROOM_ICONS[room.kind]}
              title={task.name}
              subtitle={`${room.name} · ${t('common.minutes', { count: task.minutes })}`}
              onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
            />
          ))}
        </Card>
      </Section>
    </Box>
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: space.xs } });
