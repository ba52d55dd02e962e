import type { PlannedRoom } from '@hcs/core/planner/overview';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { deleteRoom } from '../../actions/rooms';
import { useBoard } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../navigation/useGoBack';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Row } from '../ui/Row';
import { RenameRoomSheet } from './RenameRoomSheet';

export function RoomActions({ planned: { room, readOnly } }: { planned: PlannedRoom }): ReactElement {
  const t = useT();
  const board = useBoard();
  const goBack = useGoBack();
  const { run } = useAction();
  const [sheet, setSheet] = useState<'rename' | 'delete' | null>(null);
  const close = (): void => setSheet(null);

  return (
    <>
      <Card>
        {!readOnly && (
          <Row icon="create-outline" title={t('rooms.rename')} onPress={() => setSheet('rename')} />
        )}
        <Row
          icon="trash-outline"
          tone="danger"
          title={t('rooms.delete')}
          onPress={() => setSheet('delete')}
        />
      </Card>
      {sheet === 'rename' && <RenameRoomSheet room={room} onClose={close} />}
      {sheet === 'delete' && (
        <ConfirmSheet
          destructive
          title={t('rooms.deleteTitle', { name: room.name })}
          message={t(room.householdId ? 'rooms.deleteShared' : 'rooms.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => run(() => deleteRoom(board, room.id).then(goBack))}
          onClose={close}
        />
      )}
    </>
  );
}
