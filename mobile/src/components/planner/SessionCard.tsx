import type { Session } from '@hcs/core/records/model';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBoardState } from '../../context/BoardContext';
import { useWording } from '../../context/preferences';
import { useMemberName } from '../../hooks/useMemberName';
import { space } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { Box } from '../ui/hosts';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { describeDay, describeDuration } from './describe';

export const SessionCard = memo(function SessionCard({ session }: { session: Session }): ReactElement {
  const wording = useWording();
  const today = useBoardState((state) => state.today);
  const doer = useMemberName()(session.memberId);
  const { t, formatDay } = wording;
  const { day, startedAt, activeSeconds, stepsTicked, tasks } = session;
  const facts = [
    describeDuration(activeSeconds, t),
    tasks.length > 0 ? t('common.tasks', { count: tasks.length }) : t('history.noneDone'),
    stepsTicked > 0 && t('common.steps', { count: stepsTicked }),
  ];

  return (
    <Card style={styles.card}>
      <Row
        icon={doer ? 'person-outline' : 'sparkles-outline'}
        tone={tasks.length > 0 ? 'green' : 'second'}
        title={[describeDay(day, today, wording), formatDay(new Date(startedAt), 'time'), doer]
          .filter(Boolean)
          .join(' · ')}
        subtitle={facts.filter(Boolean).join(' · ')}
      />
      {tasks.length > 0 && (
        <Box style={styles.tasks}>
          {tasks.map(({ completionId, name, roomName }) => (
            <Box key={completionId} style={styles.task}>
              <Icon name="checkmark" size={16} tone="green" />
              <Text variant="small" style={styles.name}>
                {name}
                <Text variant="small" tone="second">{` · ${roomName}`}</Text>
              </Text>
            </Box>
          ))}
        </Box>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: space.sm },
  tasks: { paddingHorizontal: space.md, paddingVertical: space.sm, gap: space.xs },
  task: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flex: 1 },
});
