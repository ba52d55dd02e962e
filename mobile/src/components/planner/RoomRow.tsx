import type { PlannedRoom } from '@hcs/core/planner/overview';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { ROOM_ICONS } from './roomIcons';
import { ScoreRing } from './ScoreRing';

interface Props {
  planned: PlannedRoom;
  /** Adds how many tasks the room has and how many are overdue. */
  counted?: boolean;
}

export const RoomRow = memo(function RoomRow({ planned, counted }: Props): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const { room, tasks, score, overdueCount, readOnly } = planned;
  const notes = [
    counted && t('common.tasks', { count: tasks.length }),
    room.householdId && t('common.shared'),
    readOnly && t('common.readOnly'),
  ];
  return (
    <Row
      icon={ROOM_ICONS[room.kind]}
      title={room.name}
      titleVariant="subheading"
      subtitle={notes.filter(Boolean).join(' · ')}
      badges={
        counted &&
        overdueCount > 0 && <Pill tone="danger" label={t('rooms.overdue', { count: overdueCount })} />
      }
      trailing={<ScoreRing score={score} />}
      onPress={() => navigation.navigate('RoomDetail', { roomId: room.id })}
    />
  );
});
