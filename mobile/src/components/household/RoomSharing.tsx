import type { Room } from '@hcs/core/records/model';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { shareRoom } from '../../actions/sharing';
import { useBoard, useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { useAction } from '../../hooks/useAction';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Row } from '../ui/Row';

export function RoomSharing({ room }: { room: Room }): ReactElement | null {
  const t = useT();
  const board = useBoard();
  const { run } = useAction();
  const inHousehold = useBoardState((state) => state.docs.household !== null);
  const [asking, setAsking] = useState(false);
  if (!inHousehold) return null;

  return (
    <>
      <Card>
        {room.householdId ? (
          <Row icon="people" title={t('household.room.shared')} subtitle={t('household.room.sharedHint')} />
        ) : (
          <Row icon="people-outline" title={t('rooms.share')} onPress={() => setAsking(true)} />
        )}
      </Card>
      {asking && (
        <ConfirmSheet
          title={t('household.room.shareTitle', { name: room.name })}
          message={t('household.room.shareMessage')}
          confirmLabel={t('household.code.share')}
          onConfirm={async () => (await run(() => shareRoom(board, room.id))) && setAsking(false)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
